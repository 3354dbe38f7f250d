import datetime

import pytest
from click.testing import CliRunner

from dev.sample_feeds.generator import write_sample_feeds
from dev.sample_feeds.known_places import KNOWN_PLACES
from dev.sample_feeds.records import Outcome
from placard.areas.catalog import AREA_DEFINITIONS, AREAS_BY_ID
from placard.cli import app
from placard.ingestion.records import ParseReport
from placard.ingestion.sources import SOURCE_IDS, import_source

TODAY = datetime.date(2026, 6, 15)
VERDICTS = {
    Outcome.GOOD: "clean",
    Outcome.FAIR: "mid",
    Outcome.POOR: "cooked",
    Outcome.CLOSED: "cooked",
}
# Boston has no result between pass and fail, and Los Angeles lists only inspected permits.
IMPOSSIBLE_VERDICTS = {"us-boston": {"mid"}, "us-los-angeles": {"unrated"}}


@pytest.fixture(scope="module")
def sample_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("sample-feeds")
    write_sample_feeds(directory, TODAY)
    return directory


@pytest.fixture
def loaded_client(sample_directory, settings, client):
    for command, directory in (
        ("ingest", sample_directory),
        ("ingest-boundaries", sample_directory / "boundaries"),
    ):
        arguments = [command, "--input-directory", str(directory)]
        result = CliRunner().invoke(app, arguments, env={"DATABASE_URL": settings.database_url})
        assert result.exit_code == 0, result.stderr
    return client


def read_files(directory):
    return {path.relative_to(directory): path.read_bytes() for path in directory.glob("*/*")}


def test_output_is_reproducible(sample_directory, tmp_path):
    write_sample_feeds(tmp_path, TODAY)

    assert read_files(tmp_path) == read_files(sample_directory)


@pytest.mark.parametrize("source_id", SOURCE_IDS)
def test_parser_recognizes_every_value(sample_directory, source_id):
    directory, report = sample_directory / source_id, ParseReport()

    records = [
        record
        for partition in import_source(source_id).partitions
        if (directory / partition.file_names[0]).exists()
        for record in partition.parse(directory, report)
    ]

    assert len(records) > 200
    assert (report.rejected_rows, report.unknown_values) == ({}, {})


def test_known_places_have_their_names_and_verdicts(loaded_client):
    for known in KNOWN_PLACES:
        source_id = AREAS_BY_ID[known.area_id].publisher.source_id
        place = loaded_client.get(f"/places/{source_id}-{known.record_id}").json()

        assert place["name"].casefold() == known.name.casefold()
        assert place["verdict"] == VERDICTS.get(known.outcome, "unrated")


def test_every_area_has_nine_neighborhoods_and_every_verdict(loaded_client):
    for area in AREA_DEFINITIONS:
        neighborhoods = loaded_client.get(f"/areas/{area.id}/neighborhoods").json()
        counts = [neighborhood["verdictCounts"] for neighborhood in neighborhoods]
        absent_verdicts = {
            verdict for verdict in counts[0] if not any(item[verdict] for item in counts)
        }

        assert len(neighborhoods) == 9
        assert absent_verdicts == IMPOSSIBLE_VERDICTS.get(area.id, set())


def test_new_york_fills_the_camera_range_and_the_map(loaded_client):
    area = AREAS_BY_ID["us-nyc"]
    params = {"lat": area.center.lat, "lng": area.center.lng, "radius": 150, "limit": 100}

    nearby = loaded_client.get("/places/nearby", params=params).json()["places"]
    in_bounds = loaded_client.get("/places", params={"bbox": ",".join(map(str, area.bbox))}).json()

    assert 15 <= len(nearby) <= 25
    assert {place["verdict"] for place in nearby} == {"clean", "mid", "cooked", "unrated"}
    assert in_bounds["truncated"]
