"""The refresh of data that is computed from places."""

from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import Connection

from placard.areas.catalog import AREAS_BY_ID
from placard.geocode.entries import create_address_entries
from placard.geocode.indexer import fetch_addresses, replace_address_entries
from placard.ingestion.changes import PlaceChanges
from placard.neighborhoods.assignment import refresh_neighborhoods
from placard.places.map_points import refresh_map_points
from placard.search.entries import SearchablePlace, create_entry_batch
from placard.search.indexer import update_index


def refresh_derived_data(
    connection: Connection, changes: PlaceChanges, place_batches: Iterable[list[SearchablePlace]]
) -> None:
    """Run in the transaction of a load that changed something, after its places are written.

    `place_batches` holds the added and changed places.
    """
    written_ids = changes.changed_ids + changes.added_ids
    obsolete_ids = changes.changed_ids + changes.removed_ids
    country = AREAS_BY_ID[changes.area_id].country
    addresses = fetch_addresses(connection, changes.partition_id)
    # A second thread computes the entries while this one waits for the database.
    with ThreadPoolExecutor(1) as executor:
        search_entries = executor.map(create_entry_batch, place_batches)
        geocode_entries = executor.submit(create_address_entries, addresses, country)
        refresh_map_points(connection, changes)
        refresh_neighborhoods(connection, changes)
        update_index(connection, obsolete_ids, written_ids, search_entries)
    replace_address_entries(connection, changes, geocode_entries.result())
