from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from geoalchemy2 import alembic_helpers
from sqlalchemy import inspect, text, update

from placard.geometry import Coordinates
from placard.ingestion.records import ViolationRecord
from placard.models import Base, Inspection, Place
from placard.search.models import SearchEntry
from tests.support.database import fetch_rows, fetch_snapshot
from tests.support.places import create_inspection_record, create_place_record, load_places
from tests.support.search import load_names


def test_migrations_have_one_head(alembic_config):
    assert len(ScriptDirectory.from_config(alembic_config).get_heads()) == 1


def test_migrated_schema_matches_models(engine):
    options = {"include_object": alembic_helpers.include_object}
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts=options)
        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(engine, alembic_config):
    command.downgrade(alembic_config, "base")
    table_names = set(inspect(engine).get_table_names())
    command.upgrade(alembic_config, "head")

    assert table_names.isdisjoint(Base.metadata.tables)


def test_upgrade_moves_violations_into_their_inspections(engine, alembic_config):
    command.downgrade(alembic_config, "0006")
    with engine.begin() as connection:
        connection.execute(
            text("""
                INSERT INTO inspections (place_id, position, date, are_violations_published) VALUES
                    ('nyc-1', 0, '2026-03-02', true), ('nyc-1', 1, '2025-03-02', true),
                    ('nyc-1', 2, '2024-03-02', false), ('nyc-2', 0, '2026-03-02', true);
                INSERT INTO violations VALUES
                    ('nyc-1', 0, 1, NULL, 'A "café" sign', NULL),
                    ('nyc-1', 0, 0, '04A', 'No soap', true),
                    ('nyc-2', 0, 0, '10F', 'No towels', false)
            """)
        )

    command.upgrade(alembic_config, "head")

    assert [row.violations for row in fetch_rows(engine, Inspection)] == [
        [["04A", "No soap", True], [None, 'A "café" sign', None]],
        [],
        None,
        [["10F", "No towels", False]],
    ]


def test_downgrade_and_upgrade_keep_the_loaded_data(engine, alembic_config):
    histories = [(ViolationRecord("04A", "No soap", True),), (), None]
    inspections = tuple(create_inspection_record(violations=value) for value in histories)
    load_places(engine, "us-nyc", [create_place_record(inspections=inspections)])
    snapshot = fetch_snapshot(engine)

    command.downgrade(alembic_config, "0005")
    command.upgrade(alembic_config, "head")

    assert fetch_snapshot(engine) == snapshot


def test_upgrade_gives_search_entries_the_terms_of_a_new_load(engine, alembic_config):
    point = Coordinates(40.73, -74.001)
    names = ["The Marlow Deli", "Q", "A B Fig", "Quince", "小 龍", "!!"]
    located = [{"name": name, "coordinates": point} for name in names]
    load_names(engine, *located, {"coordinates": point, "is_food_shop": True}, "Unlocated")
    expected = fetch_rows(engine, SearchEntry)
    # The earlier format indexed every place like one without a position.
    load_names(engine, *names, {"is_food_shop": True}, "Unlocated")
    command.downgrade(alembic_config, "0005")
    with engine.begin() as connection:
        statement = update(Place).where(Place.name != "Unlocated").values(**point._asdict())
        connection.execute(statement)

    command.upgrade(alembic_config, "head")

    assert fetch_rows(engine, SearchEntry) == expected
