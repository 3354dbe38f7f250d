"""The refresh of data that is computed from places."""

from sqlalchemy import Connection

from placard.ingestion.changes import PlaceChanges


def refresh_derived_data(connection: Connection, changes: PlaceChanges) -> None:
    """Run in the transaction of a load that changed something, after its places are written."""
