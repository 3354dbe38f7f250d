"""The refresh of data that is computed from places."""

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import Connection

from placard.areas.catalog import AREAS_BY_ID
from placard.geocode.entries import create_address_entries
from placard.geocode.indexer import fetch_addresses, replace_address_entries
from placard.ingestion.changes import PlaceChanges
from placard.neighborhoods.assignment import refresh_neighborhoods
from placard.places.map_points import refresh_map_points
from placard.search.entries import create_entries
from placard.search.indexer import fetch_place_batches, update_index


def refresh_derived_data(connection: Connection, changes: PlaceChanges) -> None:
    """Run in the transaction of a load that changed something, after its places are written."""
    written_ids = changes.changed_ids + changes.added_ids
    obsolete_ids = changes.changed_ids + changes.removed_ids
    country = AREAS_BY_ID[changes.area_id].country
    place_batches = list(fetch_place_batches(connection, written_ids))
    addresses = fetch_addresses(connection, changes.partition_id)
    # A second thread computes the entries while this one waits for the database.
    with ThreadPoolExecutor(1) as executor:
        search_entries = executor.map(create_entries, place_batches)
        geocode_entries = executor.submit(create_address_entries, addresses, country)
        refresh_map_points(connection, changes)
        refresh_neighborhoods(connection, changes)
        update_index(connection, obsolete_ids, written_ids, search_entries)
    replace_address_entries(connection, changes, geocode_entries.result())
