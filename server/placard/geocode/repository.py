from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import any_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.geocode.models import GeocodeEntry
from placard.geocode.query import Reading
from placard.geocode.schemas import GeocodeKind
from placard.geometry import BoundingBox

# Each key is looked up separately, so that a common word cannot displace a rare name.
# U+10FFFF sorts after any text that can follow a prefix.
SELECT_CANDIDATES = text("""
    SELECT entry.id, entry.kind, entry.key, entry.name, entry.locality, entry.area_id,
        entry.weight, entry.neighborhood_id, entry.west, entry.south, entry.east, entry.north
    FROM unnest(ARRAY(
        SELECT match.id
        FROM unnest(CAST(:prefixes AS text[])) AS prefix, LATERAL (
            SELECT id FROM geocode_entries
            WHERE key >= prefix AND key < prefix || U&'\\+10FFFF'
                OR short_key >= prefix AND short_key < prefix || U&'\\+10FFFF'
            ORDER BY area_id IS DISTINCT FROM :area_id, weight DESC
            LIMIT 24
        ) match
        UNION
        SELECT match.id
        FROM unnest(CAST(:short_keys AS text[])) AS typed_key, LATERAL (
            SELECT id FROM geocode_entries
            WHERE short_key = typed_key
            ORDER BY
                (string_to_array(lower(locality), ' ') && CAST(:words AS text[])) IS NOT TRUE,
                area_id IS DISTINCT FROM :area_id,
                strpos(:query_key, key) = 0,
                weight DESC
            LIMIT 40
        ) match
    )) AS candidate (id)
    JOIN geocode_entries entry USING (id)
    WHERE entry.neighborhood_id IS NULL OR (
        SELECT min_place_count = 0 OR min_place_count <= (
            SELECT sum(clean + mid + cooked + unrated) FROM neighborhood_counts
            WHERE neighborhood_id = neighborhoods.id
        )
        FROM neighborhoods WHERE neighborhoods.id = entry.neighborhood_id
    )
""")
SELECT_POINTS = select(GeocodeEntry.id, GeocodeEntry.points).where(
    GeocodeEntry.id == any_(bindparam("entry_ids"))
)


class Candidate(NamedTuple):
    id: int
    kind: GeocodeKind
    key: str
    name: str
    locality: str | None
    area_id: str
    weight: int
    neighborhood_id: str | None
    bbox: BoundingBox


async def find_candidates(
    connection: AsyncConnection, readings: Sequence[Reading], area_id: str | None
) -> list[Candidate]:
    """Return the entries that may match one of `readings`, favoring those in `area_id`."""
    parameters = {
        "prefixes": [prefix for reading in readings for prefix in reading.list_key_prefixes()],
        "short_keys": [key for reading in readings for key in reading.list_short_keys()],
        "words": [word for reading in readings for word in reading.typed_words],
        "query_key": "".join(f"{word} " for reading in readings for word in reading.words),
        "area_id": area_id,
    }
    rows = await connection.execute(SELECT_CANDIDATES, parameters)
    return [
        Candidate._make((row[0], GeocodeKind(row[1]), *row[2:8], BoundingBox._make(row[8:])))
        for row in rows
    ]


async def get_points(
    connection: AsyncConnection, entry_ids: list[int]
) -> dict[int, dict[str, list[float]]]:
    """Return the house numbers or postcode units of each entry."""
    rows = await connection.execute(SELECT_POINTS, {"entry_ids": entry_ids})
    return {entry_id: points or {} for entry_id, points in rows}
