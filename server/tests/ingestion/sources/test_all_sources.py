"""Properties that hold for every source."""

from itertools import permutations

import pytest
from apscheduler.triggers.cron import CronTrigger

from placard.areas.catalog import AREA_DEFINITIONS
from placard.ingestion.source import FeedError
from placard.ingestion.sources import import_all_sources
from tests.support import feed_files
from tests.support.feed_files import parse_directory, write_features

# The table, its date column, and rows of one place that tie on the date.
CSV_SOURCES = {
    "nyc": (
        feed_files.NYC,
        "inspection_date",
        [{}, {"violation_code": "04L"}, {"inspection_type": "Trans Fat / Re-inspection"}],
    ),
    "chicago": (
        feed_files.CHICAGO,
        "inspection_date",
        [{}, {"inspection_id": "99", "results": "Fail"}, {"inspection_id": "98", "license_": "5"}],
    ),
    "austin": (feed_files.AUSTIN, "inspection_date", [{}, {"score": "81"}, {"score": ""}]),
    "king-county": (
        feed_files.KING_COUNTY,
        "inspection_date",
        [
            {"violation_description": "0600 - Handwashing"},
            {"violation_description": "3400 - Wiping cloths"},
            {"inspection_serial_num": "PFE-DA0000002"},
        ],
    ),
    "boston": (
        feed_files.BOSTON,
        "resultdttm",
        [
            {},
            {"result": "HE_Filed"},
            {"result": "HE_Fail", "violation": "1", "viol_status": "Fail"},
        ],
    ),
    "los-angeles": (
        feed_files.LOS_ANGELES,
        "ACTIVITY DATE",
        [{}, {"SERIAL NUMBER": "DA9000002"}, {"SERIAL NUMBER": "DA9000000", "SCORE": "91"}],
    ),
}


class CsvSource:
    def __init__(self, source_id, directory):
        self.id = source_id
        self.table, self.date_column, self.rows = CSV_SOURCES[source_id]
        self.path = directory / "inspections.csv"
        write_features(directory / "locations.json", [feed_files.KING_COUNTY_FEATURE])
        write_features(
            directory / "inventory.json", [{"attributes": feed_files.LOS_ANGELES_ATTRIBUTES}]
        )
        feed_files.LOS_ANGELES_VIOLATIONS.write_file(directory / "violations.csv", [{}])

    def parse_rows(self, rows, columns=None, report=None):
        self.table.write_file(self.path, rows, columns)
        return parse_directory(self.id, self.path.parent, report)


@pytest.fixture(params=CSV_SOURCES)
def source(request, tmp_path):
    return CsvSource(request.param, tmp_path)


def test_partitions_cover_each_area_under_its_source():
    assert {
        (source.id, partition.area_id)
        for source in import_all_sources()
        for partition in source.partitions
    } == {(area.publisher.source_id, area.id) for area in AREA_DEFINITIONS}


def test_every_schedule_is_a_valid_trigger():
    for source in import_all_sources():
        assert CronTrigger.from_crontab(source.cron_expression, source.time_zone)


def test_row_order_changes_nothing(source):
    expected_places = source.parse_rows(source.rows)
    for rows in permutations(source.rows):
        assert source.parse_rows(rows) == expected_places


def test_added_and_reordered_columns_change_nothing(source):
    columns = ["added_column", *reversed(source.table.default_row)]
    assert source.parse_rows(source.rows, columns) == source.parse_rows(source.rows)


def test_renamed_required_column_fails(source):
    columns = [name.replace(source.date_column, "renamed") for name in source.table.default_row]
    with pytest.raises(FeedError, match=f"lacks required columns: {source.date_column}"):
        source.parse_rows(source.rows, columns)


def test_file_truncated_inside_a_row_fails(source):
    source.parse_rows(source.rows)
    source.path.write_bytes(source.path.read_bytes()[:-40])
    with pytest.raises(FeedError, match="truncated"):
        parse_directory(source.id, source.path.parent)


def test_changed_date_format_fails(source):
    with pytest.raises(FeedError, match=r"3 of 3 rows are malformed \(invalid date\)"):
        source.parse_rows([{source.date_column: "2 March"}] * 3)


def test_row_with_invalid_date_is_counted_and_skipped(source, report):
    (place,) = source.parse_rows([{}, {source.date_column: "never"}], report=report).values()
    assert len(place.inspections) == 1
    assert report.rejected_rows == {"inspections.csv: invalid date": 1}


@pytest.mark.parametrize("source_id", ["nyc", "chicago", "austin", "boston", "los-angeles"])
def test_row_with_invalid_date_withholds_the_older_grade(source_id, tmp_path):
    source = CsvSource(source_id, tmp_path)
    (place,) = source.parse_rows([{}, {source.date_column: "never"}]).values()
    assert (place.source_grade, place.source_score, place.inspection_date) == (None, None, None)


def test_default_row_has_no_unknown_value_and_no_personal_data(source, report):
    places = source.parse_rows([{}], report=report)
    assert not report.unknown_values
    assert "Private" not in repr(places)
