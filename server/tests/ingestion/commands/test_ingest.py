import shutil

import pytest
from sqlalchemy import text

from placard.areas.catalog import AREAS_BY_ID
from placard.ingestion.sources import SOURCE_IDS
from placard.places.models import MapPoint
from tests.support.database import fetch_places, fetch_rows


def test_parent_directory_loads_every_area(engine, run_placard, feed_directory):
    result = run_placard("ingest", "--input-directory", feed_directory)

    assert result.exit_code == 0
    assert {place.area_id for place in fetch_places(engine).values()} == set(AREAS_BY_ID)


def test_second_run_changes_nothing(run_placard, feed_directory):
    run_placard("ingest", "--input-directory", feed_directory)

    result = run_placard("ingest", "--input-directory", feed_directory)

    assert result.stdout.count(": 0 added, 0 changed, 0 removed, 0 rejected") == len(SOURCE_IDS)


def test_directory_of_one_source_is_loaded(engine, run_placard, feed_directory):
    result = run_placard("ingest", "austin", "--input-directory", feed_directory / "austin")

    assert result.stdout.startswith(f"austin: {len(fetch_places(engine))} added, 0 changed")


def test_failed_source_does_not_stop_the_next(engine, run_placard, feed_directory, tmp_path):
    shutil.copytree(feed_directory / "austin", tmp_path / "austin")

    result = run_placard("ingest", "nyc", "austin", "--input-directory", tmp_path)

    assert result.exit_code == 1
    assert f"Error: nyc: {tmp_path / 'nyc'} has no file of this source" in result.stderr
    assert {place.area_id for place in fetch_places(engine).values()} == {"us-austin"}


def test_missing_file_of_a_source_is_named(run_placard, feed_directory, tmp_path):
    shutil.copy(feed_directory / "king-county" / "inspections.csv", tmp_path)

    result = run_placard("ingest", "king-county", "--input-directory", tmp_path)

    assert result.exit_code == 1
    assert "Error: king-county: locations.json is missing" in result.stderr


def test_unknown_source_is_a_usage_error(run_placard):
    result = run_placard("ingest", "paris")

    assert result.exit_code == 2
    assert "unknown source 'paris'" in result.stderr


@pytest.mark.parametrize("arguments", [("ingest", "austin"), ("schedule",)])
def test_absent_database_is_one_line(run_placard, settings, monkeypatch, arguments):
    monkeypatch.setenv("DATABASE_URL", f"{settings.database_url}_absent")

    result = run_placard(*arguments)

    assert result.exit_code == 1
    [message] = result.stderr.splitlines()
    assert "the database at DATABASE_URL failed" in message


@pytest.mark.parametrize(("name", "value"), [("DATABASE_URL", "placard"), ("METRICS_PORT", "x")])
def test_invalid_setting_is_named(run_placard, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    result = run_placard("schedule")

    assert result.exit_code == 1
    assert result.stderr.startswith(f"Error: {name} is invalid")


def test_first_load_analyzes_derived_tables(engine, start_placard, feed_directory):
    with engine.begin() as connection:
        connection.execute(text("ANALYZE places, map_points"))

    start_placard("ingest", "nyc", "--input-directory", feed_directory).wait()

    with engine.connect() as connection:
        query = text("SELECT reltuples FROM pg_class WHERE oid = 'map_points'::regclass")
        assert connection.scalar(query) == len(fetch_rows(engine, MapPoint))
