from datetime import date

import pytest

from placard.ingestion.records import ViolationRecord
from tests.support.places import create_inspection_record

CLOSURE = create_inspection_record(date=date(2026, 5, 29), grade=None, score=70, result="Closed")


def test_notes_a_closure_after_the_graded_inspection(fetch_detail):
    reopening = create_inspection_record(date=date(2026, 6, 2), grade=None, result="Reopened")
    inspections = (reopening, CLOSURE, create_inspection_record())

    place = fetch_detail("us-nyc", source_score=9, inspections=inspections)

    assert place["verdict"] == "clean"
    assert place["notes"][0] == "An inspection on May 29, 2026 closed this place at the time."


def test_closure_before_the_graded_inspection_has_no_note(fetch_detail):
    inspections = (create_inspection_record(), CLOSURE._replace(date=date(2025, 5, 29)))

    assert fetch_detail("us-nyc", source_score=9, inspections=inspections)["notes"] == []


def test_current_closure_is_noted_once(fetch_detail):
    place = fetch_detail(
        "us-nyc", source_grade="Closed", inspection_date=CLOSURE.date, inspections=(CLOSURE,)
    )

    assert len(place["notes"]) == 1


def test_notes_that_a_score_is_from_a_reopening(fetch_detail):
    reopening = create_inspection_record(grade="Z", score=0, result="Reopened")

    place = fetch_detail("us-nyc", source_grade="Z", source_score=0, inspections=(reopening,))

    assert "let this place reopen after a closure" in place["notes"][-1]


@pytest.mark.parametrize(
    "area_id", ["us-chicago", "us-los-angeles", "us-las-vegas", "us-king-county", "us-boston"]
)
def test_source_note_explains_violations_worded_as_rules(fetch_detail, area_id):
    violation = ViolationRecord("38", "Insects not present", None)
    inspections = (create_inspection_record(grade=None, violations=(violation,)),)

    place = fetch_detail(area_id, source_grade=None, inspections=inspections)

    assert "names the rule that was broken" in place["sourceNote"]


def test_unassessed_visit_does_not_imply_unpublished_violations(fetch_detail):
    inspections = (
        create_inspection_record(grade=None, score=None, result="No Entry", violations=None),
        create_inspection_record(grade="Pass", score=None, violations=()),
    )

    place = fetch_detail("us-chicago", source_grade="Pass", inspections=inspections)

    assert place["sourceNote"] == "This source lists no violations for these inspections."
