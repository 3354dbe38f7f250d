"""Reads of the stored data, for assertions."""

from sqlalchemy import select, text

from placard.models import Area, Inspection, Place


def fetch_rows(engine, model):
    with engine.connect() as connection:
        table = model.__table__
        return connection.execute(select(table).order_by(*table.primary_key)).all()


def fetch_places(engine):
    return {place.id: place for place in fetch_rows(engine, Place)}


def fetch_snapshot(engine):
    """Return every row that a load writes and the API reads."""
    return [fetch_rows(engine, model) for model in (Area, Place, Inspection)]


def fetch_lock_pids(engine, condition="locktype = 'advisory'"):
    """Return the server processes with a lock in this database that meets the SQL `condition`."""
    query = f"""
        SELECT DISTINCT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE datname = current_database() AND {condition}
    """
    with engine.connect() as connection:
        return connection.scalars(text(query)).all()
