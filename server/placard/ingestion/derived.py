"""The refresh of data that is computed from places."""

from sqlalchemy import Connection

from placard.geocode.indexer import refresh_geocode_entries
from placard.ingestion.changes import PlaceChanges
from placard.neighborhoods.assignment import refresh_neighborhoods
from placard.places.map_points import refresh_map_points
from placard.search.indexer import refresh_search_index


def refresh_derived_data(connection: Connection, changes: PlaceChanges) -> None:
    """Run in the transaction of a load that changed something, after its places are written."""
    refresh_neighborhoods(connection, changes)
    refresh_geocode_entries(connection, changes)
    refresh_map_points(connection, changes)
    refresh_search_index(connection, changes)
