"""The writes to `geocode_entries`."""

from collections.abc import Iterable

import msgspec
from sqlalchemy import Connection, delete, select, text

from placard.areas.catalog import AREAS_BY_ID
from placard.geocode.entries import Entry, LocatedAddress, create_area_entry
from placard.geocode.models import GeocodeEntry
from placard.ingestion.changes import PlaceChanges
from placard.models import Place

# A longer key is a note in an address field, and could exceed the size limit of a B-tree row.
MAX_KEY_LENGTH = 100

# Each element is an Entry followed by its neighborhood ID.
INSERT_ENTRIES = text("""
    INSERT INTO geocode_entries (
        partition_id, area_id, kind, key, short_key, name, locality, weight,
        west, south, east, north, points, neighborhood_id
    )
    SELECT
        :partition_id, :area_id, entry ->> 0, (entry ->> 1) || ' ', (entry ->> 2) || ' ',
        entry ->> 3, entry ->> 4, (entry -> 5)::int,
        (entry -> 6 -> 0)::float8, (entry -> 6 -> 1)::float8,
        (entry -> 6 -> 2)::float8, (entry -> 6 -> 3)::float8,
        entry -> 7, entry ->> 8
    FROM jsonb_array_elements(CAST(:entries AS jsonb)) AS entry
""")


def fetch_addresses(connection: Connection, partition_id: str) -> list[LocatedAddress]:
    rows = connection.execute(
        select(Place.street_address, Place.locality, Place.postcode, Place.lat, Place.lng)
        .where(Place.partition_id == partition_id)
        # Of equally common names or equally central points, an entry takes the first.
        .order_by(Place.source_record_id)
    )
    return [
        (street_address, locality, postcode, (lat, lng))
        for street_address, locality, postcode, lat, lng in rows.all()
        if lat is not None and lng is not None
    ]


def replace_address_entries(
    connection: Connection, changes: PlaceChanges, entries: Iterable[Entry]
) -> None:
    """Replace the streets, postcodes and towns of the partition in `changes`."""
    connection.execute(
        delete(GeocodeEntry).where(GeocodeEntry.partition_id == changes.partition_id)
    )
    _insert_entries(
        connection, changes.area_id, changes.partition_id, ((None, entry) for entry in entries)
    )


def replace_neighborhood_entries(
    connection: Connection, area_id: str, entries: Iterable[tuple[str | None, Entry]]
) -> None:
    """Replace the names of the area and of its neighborhoods, each paired with its ID."""
    connection.execute(
        delete(GeocodeEntry).where(
            GeocodeEntry.area_id == area_id, GeocodeEntry.partition_id.is_(None)
        )
    )
    area_entry = (None, create_area_entry(AREAS_BY_ID[area_id]))
    _insert_entries(connection, area_id, None, [area_entry, *entries])


def _insert_entries(
    connection: Connection,
    area_id: str,
    partition_id: str | None,
    entries: Iterable[tuple[str | None, Entry]],
) -> None:
    document = msgspec.json.encode(
        [
            (*entry, neighborhood_id)
            for neighborhood_id, entry in entries
            if len(entry.key) <= MAX_KEY_LENGTH
        ]
    ).decode()
    connection.execute(
        INSERT_ENTRIES, {"area_id": area_id, "partition_id": partition_id, "entries": document}
    )
