from datetime import date

import pytest
from sqlalchemy import event

from placard.ingestion.records import ComponentScoreRecord, ViolationRecord
from tests.support.places import create_inspection_record, create_place_record, load_places

VIOLATION = ViolationRecord("10F", "A work surface was not kept clean.", False)


def test_returns_the_published_grade_with_its_meaning(fetch_detail):
    place = fetch_detail(
        "us-nyc", source_grade="B", source_score=21, locality="Queens", postcode="11101"
    )

    expected = {
        "address": "12 Alder Street, Queens, 11101",
        "sourceGrade": "B",
        "gradeLabel": "Grade B",
        "scoreLabel": "21 violation points",
        "verdict": "mid",
        "scaleStepIndex": 1,
        "inspectionDate": "2026-03-02",
        "notes": [],
    }
    assert {key: place[key] for key in expected} == expected


@pytest.mark.parametrize("place_id", ["nyc-404", "%00", "%F0%9F%8D%95", "x" * 5000])
def test_unknown_id_is_not_found(client, place_id):
    response = client.get(f"/places/{place_id}")

    assert (response.status_code, response.json()["error"]) == (404, "place_not_found")


def test_reads_grade_and_history_in_one_statement(client, engine):
    inspections = (create_inspection_record(violations=(VIOLATION,)),)
    load_places(engine, "us-nyc", [create_place_record(inspections=inspections)])
    statements = []
    api_engine = client.app.state.engine.sync_engine
    event.listen(api_engine, "before_execute", lambda _, clause, *rest: statements.append(clause))

    place = client.get("/places/nyc-1").json()

    assert len(place["inspections"][0]["violations"]) == 1
    assert len(statements) == 1


def test_lists_critical_violations_first_and_otherwise_as_published(fetch_detail):
    flags = {"a": False, "b": True, "c": None, "d": True}
    violations = tuple(ViolationRecord(code, "Text.", flag) for code, flag in flags.items())

    place = fetch_detail("us-nyc", inspections=(create_inspection_record(violations=violations),))

    assert [violation["code"] for violation in place["inspections"][0]["violations"]] == [*"bdac"]


def test_distinguishes_no_violations_from_unpublished_violations(fetch_detail):
    inspections = (
        create_inspection_record(date=date(2026, 3, 2), violations=()),
        create_inspection_record(date=date(2025, 3, 2), violations=None),
        create_inspection_record(date=date(2024, 3, 2), violations=(VIOLATION,)),
    )

    place = fetch_detail("us-nyc", inspections=inspections)

    violations = [inspection["violations"] for inspection in place["inspections"]]
    assert violations == [[], None, [VIOLATION._asdict()]]


def test_never_derives_a_letter_from_points(fetch_detail):
    place = fetch_detail("us-nyc", inspections=(create_inspection_record(grade=None, score=44),))

    inspection = place["inspections"][0]
    assert (inspection["badge"], inspection["verdict"]) == (None, "unrated")


def test_shows_a_score_as_the_badge_where_it_is_the_result(fetch_detail):
    inspections = (create_inspection_record(grade=None, score=84, violations=None),)

    place = fetch_detail("us-austin", source_grade=None, source_score=84, inspections=inspections)

    inspection = place["inspections"][0]
    assert (inspection["badge"]["text"], inspection["verdict"]) == ("84", "mid")


def test_describes_component_scores_in_the_agency_words(fetch_detail):
    scores = (ComponentScoreRecord("Hygiene", 0), ComponentScoreRecord("Management", 20))

    place = fetch_detail("gb-london", source_grade="1", component_scores=scores)

    descriptors = [score["descriptor"] for score in place["componentScores"]]
    assert descriptors == ["Very good", "Major improvement necessary"]


def test_official_url_follows_a_reissued_key(client, engine):
    record = create_place_record("100", source_grade="5", postcode="E8 1AA")
    load_places(engine, "gb-london", [record])
    load_places(engine, "gb-london", [record._replace(source_record_id="200")])

    place = client.get("/places/fsa-100").json()

    assert place["officialUrl"] == "https://ratings.food.gov.uk/business/200"


def test_notes_a_newer_inspection_that_left_the_grade_unchanged(fetch_detail):
    inspections = (
        create_inspection_record(date=date(2026, 8, 9), grade=None, score=None),
        create_inspection_record(date=date(2026, 7, 1), grade=None, score=44),
        create_inspection_record(),
    )

    place = fetch_detail("us-nyc", source_score=9, inspections=inspections)

    assert place["notes"] == [
        "A newer inspection, on Jul 1, 2026, scored 44 violation points and did not change this "
        "grade."
    ]


def test_inspection_on_the_day_of_the_grade_is_not_newer(fetch_detail):
    inspections = (create_inspection_record(grade=None, score=None), create_inspection_record())

    assert fetch_detail("us-nyc", source_score=9, inspections=inspections)["notes"] == []


def test_notes_a_letter_that_disagrees_with_its_points(fetch_detail):
    place = fetch_detail("us-nyc", source_grade="C", source_score=2)

    assert place["verdict"] == "cooked"
    assert place["notes"] == [
        "A score of 2 violation points is outside the usual range for grade C. Placard shows the "
        "letter that the authority published."
    ]


@pytest.mark.parametrize(
    ("area_id", "overrides", "expected_text"),
    [
        ("us-nyc", {"source_grade": "Closed", "source_score": 5}, "closed this place"),
        ("us-nyc", {"source_grade": "Z", "source_score": 20}, "not final"),
        ("gb-london", {"source_grade": "Exempt"}, "outside the rating scheme"),
        ("gb-london", {"source_grade": "3", "is_new_rating_pending": True}, "inspected again"),
        (
            "gb-london",
            {"source_grade": "Awaiting Inspection", "is_new_rating_pending": True},
            "is due",
        ),
    ],
)
def test_special_status_has_one_note(fetch_detail, area_id, overrides, expected_text):
    (note,) = fetch_detail(area_id, **overrides)["notes"]

    assert expected_text in note


@pytest.mark.parametrize(
    ("area_id", "inspections", "expected_note"),
    [
        (
            "gb-london",
            (),
            "Inspection history and violation details are not published by this source.",
        ),
        (
            "us-austin",
            (create_inspection_record(grade=None, score=91, violations=None),),
            "Violation details are not published by this source.",
        ),
        ("us-nyc", (), "This source has not published an inspection history for this place."),
        (
            "us-nyc",
            (create_inspection_record(violations=None),),
            "This source has not published any violation details for this place.",
        ),
        (
            "us-nyc",
            (create_inspection_record(violations=()),),
            "This source lists no violations for these inspections.",
        ),
        ("us-nyc", (create_inspection_record(violations=(VIOLATION,)),), None),
    ],
)
def test_source_note_explains_what_is_absent(fetch_detail, area_id, inspections, expected_note):
    place = fetch_detail(area_id, source_grade=None, inspections=inspections)

    assert place["sourceNote"] == expected_note
