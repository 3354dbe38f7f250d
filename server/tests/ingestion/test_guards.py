from collections import Counter

import pytest

from placard.ingestion.records import ParseReport, ViolationRecord
from placard.ingestion.source import FeedError
from tests.support.database import fetch_places, fetch_snapshot
from tests.support.places import create_inspection_record, create_place_record, load_places

INSPECTION = create_inspection_record(violations=(ViolationRecord("04A", "No soap", True),))


def create_records(count, **overrides):
    fields = {"inspections": (INSPECTION,)} | overrides
    return [create_place_record(str(index), **fields) for index in range(count)]


def load_guarded(engine, records, report=None):
    return load_places(engine, "us-nyc", records, report=report, allow_shrink=False)


@pytest.fixture
def snapshot(engine):
    load_guarded(engine, create_records(20))
    return fetch_snapshot(engine)


@pytest.mark.parametrize(
    ("records", "message"),
    [
        ([], "no usable records"),
        (create_records(20, name=""), "no usable records: 20 rows were rejected"),
        (create_records(15), "15 places, below 80% of the 20 stored"),
        (create_records(20, source_grade=None), "0 places with a recognized grade"),
        (create_records(20, source_grade="Grade A"), "0 places with a recognized grade"),
        (create_records(20, inspections=()), "0 inspections"),
        (create_records(20, inspections=(create_inspection_record(),)), "0 violations"),
    ],
)
def test_broken_feed_changes_nothing(engine, snapshot, records, message):
    with pytest.raises(FeedError, match=message):
        load_guarded(engine, records)

    assert fetch_snapshot(engine) == snapshot


def test_feed_with_many_rejected_rows_is_refused_on_the_first_load(engine):
    report = ParseReport(rejected_rows=Counter({"invalid date": 30}))

    with pytest.raises(FeedError, match=r"30 rows were rejected \(most often: invalid date\)"):
        load_guarded(engine, create_records(20), report)

    assert fetch_places(engine) == {}


def test_feed_at_80_percent_is_accepted(engine, snapshot):
    assert len(load_guarded(engine, create_records(16)).removed_ids) == 4


def test_one_lost_grade_in_a_small_partition_is_accepted(engine):
    load_guarded(engine, create_records(1))

    assert load_guarded(engine, create_records(1, source_grade=None)).changed_ids == ["nyc-0"]


def test_allow_shrink_accepts_a_shrunken_feed(engine, snapshot):
    load_places(engine, "us-nyc", create_records(2), allow_shrink=True)

    assert list(fetch_places(engine)) == ["nyc-0", "nyc-1"]


def test_allow_shrink_does_not_accept_an_empty_feed(engine, snapshot):
    with pytest.raises(FeedError, match="no usable records"):
        load_places(engine, "us-nyc", [], allow_shrink=True)
