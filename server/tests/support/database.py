"""Reads of the stored data, for assertions."""

from sqlalchemy import select

from placard.models import Area, Inspection, Place, Violation


def fetch_rows(engine, model):
    with engine.connect() as connection:
        return connection.execute(select(model).order_by(*model.__table__.primary_key)).all()


def fetch_places(engine):
    return {place.id: place for place in fetch_rows(engine, Place)}


def fetch_snapshot(engine):
    """Return every row that a load writes and the API reads."""
    return [fetch_rows(engine, model) for model in (Area, Place, Inspection, Violation)]
