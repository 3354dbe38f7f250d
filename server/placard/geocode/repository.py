from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import any_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.enums import GeocodeKind
from placard.geocode.models import GeocodeEntry
from placard.geocode.query import Reading
from placard.geometry import BoundingBox

# Each key is looked up separately, so that a common word cannot displace a rare name.
# U+10FFFF sorts after any text that can follow a prefix. OFFSET 0 keeps the planner from
# flattening the subquery, which would sum the counts twice.
SELECT_CANDIDATES = text("""
    SELECT entry.id, entry.kind, entry.key, entry.name, entry.locality, entry.area_id,
        coalesce(stored.place_count, entry.weight), entry.neighborhood_id,
        entry.west, entry.south, entry.east, entry.north
    FROM unnest(ARRAY(
        SELECT match.id
        FROM unnest(CAST(:prefixes AS text[])) AS prefix, LATERAL (
            SELECT id FROM geocode_entries
            WHERE key >= prefix AND key < prefix || U&'\\+10FFFF'
                OR short_key >= prefix AND short_key < prefix || U&'\\+10FFFF'
            ORDER BY area_id IS DISTINCT FROM :area_id, weight DESC, south, west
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
                weight DESC, south, west
            LIMIT 40
        ) match
    )) AS candidate (id)
    JOIN geocode_entries entry USING (id)
    LEFT JOIN LATERAL (
        SELECT min_place_count, (
            SELECT coalesce(sum(clean + mid + cooked + unrated), 0) FROM neighborhood_counts
            WHERE neighborhood_id = neighborhoods.id
        ) AS place_count
        FROM neighborhoods
        WHERE neighborhoods.id = entry.neighborhood_id
        OFFSET 0
    ) stored ON true
    WHERE (stored.place_count < stored.min_place_count) IS NOT TRUE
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
    is_point: bool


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
        Candidate._make((row[0], GeocodeKind(row[1]), *row[2:8], BoundingBox._make(row[8:]), False))
        for row in rows
    ]


async def get_points(
    connection: AsyncConnection, entry_ids: list[int]
) -> dict[int, dict[str, list[float]]]:
    """Return the house numbers or postcode units of each entry."""
    rows = await connection.execute(SELECT_POINTS, {"entry_ids": entry_ids})
    return {entry_id: points or {} for entry_id, points in rows}
