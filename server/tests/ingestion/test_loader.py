from datetime import date

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from placard.enums import PlaceStatus, Verdict
from placard.geometry import Coordinates
from placard.ingestion import synchronizer
from placard.ingestion.records import ComponentScoreRecord, ParseReport, ViolationRecord
from placard.models import Inspection, PartitionLoad
from tests.support.database import fetch_places, fetch_rows, fetch_snapshot
from tests.support.places import create_inspection_record, create_place_record, load_places

MANHATTAN = Coordinates(40.73, -74.0)
GLASGOW = Coordinates(55.86, -4.25)


def create_record_with_violation(source_record_id="1", description="No soap"):
    inspection = create_inspection_record(violations=(ViolationRecord("04A", description, True),))
    return create_place_record(source_record_id, inspections=(inspection,))


def load_place(engine, area_id="us-nyc", **overrides):
    load_places(engine, area_id, [create_place_record(**overrides)])
    [place] = fetch_places(engine).values()
    return place


class TestStoredValues:
    def test_text_is_stored_verbatim(self, engine):
        name = "Tab\tBack\\slash \\u0000 'Café' \"8½\"\n"

        place = load_place(engine, name=name, alternative_names=(name, "NULL"))

        assert (place.name, place.alternative_names) == (name, [name, "NULL"])

    def test_component_scores_keep_their_order_and_zeros(self, engine):
        scores = (ComponentScoreRecord("Structure", 5), ComponentScoreRecord("Hygiene", 0))

        place = load_place(engine, "gb-london", component_scores=scores)

        assert place.component_scores == [
            {"label": "Structure", "value": 5},
            {"label": "Hygiene", "value": 0},
        ]

    def test_unpublished_violations_differ_from_none_recorded(self, engine):
        inspections = tuple(create_inspection_record(violations=value) for value in (None, ()))

        place = load_place(engine, inspections=inspections)

        rows = fetch_rows(engine, Inspection)
        assert [row.violations for row in rows] == [None, []]
        assert (place.has_history, place.has_violations) == (True, False)

    def test_future_date_is_not_the_newest_inspection(self, engine):
        dates = {"1": date(2026, 3, 2), "2": date(2999, 1, 1)}
        records = [create_place_record(key, inspection_date=value) for key, value in dates.items()]

        load_places(engine, "us-nyc", records)

        assert fetch_rows(engine, PartitionLoad)[0].newest_inspection_date == date(2026, 3, 2)


class TestVerdicts:
    def test_closure_is_cooked(self, engine):
        place = load_place(engine, source_grade="Closed")

        assert (place.verdict, place.status) == (Verdict.COOKED, PlaceStatus.CLOSED_BY_AUTHORITY)

    def test_pending_new_rating_keeps_the_current_verdict(self, engine):
        place = load_place(engine, "gb-london", source_grade="3", is_new_rating_pending=True)

        assert (place.verdict, place.status) == (Verdict.MID, PlaceStatus.NEW_RATING_PENDING)

    def test_unrecognized_grade_is_unrated_and_reported(self, engine):
        report = ParseReport()

        load_places(engine, "us-nyc", [create_place_record(source_grade="A+")], report=report)

        place = fetch_places(engine)["nyc-1"]
        assert (place.source_grade, place.verdict) == ("A+", Verdict.UNRATED)
        assert report.unknown_values == {("grade", "A+"): 1}

    def test_new_verdict_version_keeps_updated_at_of_a_confirmed_verdict(self, engine, monkeypatch):
        before = load_place(engine)
        monkeypatch.setattr("placard.ingestion.loader.VERDICT_VERSION", 99)

        after = load_place(engine)

        assert (after.verdict_version, after.updated_at) == (99, before.updated_at)


class TestReload:
    def test_changes_name_the_added_changed_and_removed_places(self, engine):
        load_places(engine, "us-nyc", map(create_place_record, "123"))
        records = [*map(create_place_record, "14"), create_place_record("2", source_grade="B")]

        changes = load_places(engine, "us-nyc", records)

        assert changes.added_ids == ["nyc-4"]
        assert changes.changed_ids == ["nyc-2"]
        assert changes.removed_ids == ["nyc-3"]

    def test_unchanged_place_is_not_rewritten(self, engine):
        def fetch_row_version():
            with engine.connect() as connection:
                return connection.scalar(text("SELECT xmin::text FROM places WHERE id = 'nyc-1'"))

        load_places(engine, "us-nyc", [create_record_with_violation()])
        row_version = fetch_row_version()

        load_places(engine, "us-nyc", [create_record_with_violation(), create_place_record("2")])

        assert fetch_row_version() == row_version

    def test_changed_place_gets_its_new_verdict_and_time(self, engine):
        before = load_place(engine)

        after = load_place(engine, source_grade="C")

        assert after.verdict is Verdict.COOKED
        assert after.updated_at > before.updated_at

    def test_changed_violation_replaces_the_history(self, engine):
        load_places(engine, "us-nyc", [create_record_with_violation()])

        load_places(engine, "us-nyc", [create_record_with_violation(description="No towels")])

        [inspection] = fetch_rows(engine, Inspection)
        assert inspection.violations == [["04A", "No towels", True]]

    def test_removed_place_leaves_no_history(self, engine):
        load_places(engine, "us-nyc", [create_record_with_violation()])

        load_places(engine, "us-nyc", [create_place_record("2")])

        assert fetch_rows(engine, Inspection) == []

    def test_other_partitions_of_the_area_are_untouched(self, engine):
        load_places(engine, "gb-london", [create_place_record("1")], partition_id="fsa-501")

        load_places(engine, "gb-london", [create_place_record("2")], partition_id="fsa-502")

        assert list(fetch_places(engine)) == ["fsa-1", "fsa-2"]

    def test_feed_of_several_batches_is_loaded_completely(self, engine, monkeypatch):
        monkeypatch.setattr(synchronizer, "BATCH_PLACE_COUNT", 2)
        load_places(engine, "us-nyc", map(create_place_record, "123"))

        load_places(engine, "us-nyc", map(create_record_with_violation, "12345"))

        assert len(fetch_places(engine)) == len(fetch_rows(engine, Inspection)) == 5

    def test_failed_write_of_a_batch_undoes_the_load(self, engine, monkeypatch):
        monkeypatch.setattr(synchronizer, "BATCH_PLACE_COUNT", 2)
        records = [*map(create_place_record, "123"), create_place_record("4", category=None)]

        with pytest.raises(IntegrityError):
            load_places(engine, "us-nyc", records)

        assert fetch_places(engine) == {}

    def test_failed_refresh_of_derived_data_undoes_the_load(self, engine, monkeypatch):
        def raise_error(*arguments):
            raise RuntimeError("refresh failed")

        load_place(engine)
        snapshot = fetch_snapshot(engine)
        monkeypatch.setattr("placard.ingestion.loader.refresh_derived_data", raise_error)

        with pytest.raises(RuntimeError, match="refresh failed"):
            load_place(engine, source_grade="C")

        assert fetch_snapshot(engine) == snapshot


class TestCoordinates:
    @pytest.mark.parametrize("point", [GLASGOW, Coordinates(0, 0), Coordinates(float("nan"), -74)])
    def test_point_outside_the_area_is_null(self, engine, point):
        place = load_place(engine, coordinates=point)

        assert (place.lat, place.lng, place.location) == (None, None, None)

    @pytest.mark.parametrize("point", [None, GLASGOW])
    def test_missing_point_leaves_the_place_unchanged(self, engine, point):
        before = load_place(engine, coordinates=MANHATTAN)

        assert load_place(engine, coordinates=point) == before

    def test_missing_point_is_kept_through_a_grade_change(self, engine):
        load_place(engine, coordinates=MANHATTAN)

        place = load_place(engine, source_grade="B", street_address="12 ALDER STREET")

        assert (place.lat, place.lng) == MANHATTAN

    @pytest.mark.parametrize("move", [{"street_address": "9 Birch Road"}, {"postcode": "10002"}])
    def test_point_is_dropped_when_the_address_changes(self, engine, move):
        load_place(engine, coordinates=MANHATTAN, postcode="10001")

        assert load_place(engine, **move).lat is None


class TestRejectedRecords:
    @pytest.mark.parametrize(
        ("record", "cause"),
        [
            (create_place_record("1", name="Second"), "duplicate key"),
            (create_place_record(""), "key is empty"),
            (create_place_record("2", name=""), "name is empty"),
            (create_place_record("2", name="A\0B"), "NUL"),
            (create_place_record("2", name="A\\\0B"), "NUL"),
            (create_record_with_violation("2", "No\0soap"), "NUL"),
            (create_place_record("2", name="\ud83c"), "not valid Unicode"),
            (create_place_record("2", source_score=2**31), "score is out of range"),
            (
                create_place_record("2", inspections=(create_inspection_record(score=-(2**40)),)),
                "score is out of range",
            ),
        ],
    )
    def test_invalid_record_is_counted_and_skipped(self, engine, record, cause):
        report = ParseReport()

        load_places(engine, "us-nyc", [create_place_record("1"), record], report=report)

        assert [place.name for place in fetch_places(engine).values()] == ["Juniper Table 1"]
        [(reported_cause, count)] = report.rejected_rows.items()
        assert cause in reported_cause
        assert count == 1

    def test_rejected_record_leaves_its_stored_place(self, engine):
        load_places(engine, "us-nyc", map(create_place_record, "12"))
        snapshot = fetch_snapshot(engine)

        load_places(engine, "us-nyc", [create_place_record(), create_place_record("2", name="\0")])

        assert fetch_snapshot(engine) == snapshot
