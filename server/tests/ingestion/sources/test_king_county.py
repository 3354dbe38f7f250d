from datetime import date

import pytest

from placard.ingestion.source import FeedError
from tests.support.feed_files import (
    KING_COUNTY,
    KING_COUNTY_FEATURE,
    parse_directory,
    write_features,
)

LATER = {"inspection_date": "2026-06-01T00:00:00.000", "inspection_serial_num": "PFE-DA0000002"}
EDUCATIONAL = {"inspection_type": "Educational Inspection", "inspection_result": "Complete"}
UNSATISFACTORY = {"inspection_score": "30.00", "inspection_result": "Unsatisfactory"}


@pytest.fixture
def parse_places(tmp_path, report):
    write_features(tmp_path / "locations.json", [KING_COUNTY_FEATURE, {"attributes": {}}])

    def parse_rows(*rows):
        KING_COUNTY.write_file(tmp_path / "inspections.csv", rows)
        return parse_directory("king-county", tmp_path, report)

    return parse_rows


@pytest.fixture
def parse_place(parse_places):
    return lambda *rows: parse_places(*rows).get("PFE-PR-9000001")


def test_rating_belongs_to_the_place_and_points_to_the_history(parse_place):
    place = parse_place(UNSATISFACTORY)
    assert (place.source_grade, place.source_score) == ("Excellent", None)
    assert place.inspections[0][2:5] == (None, 30, "Unsatisfactory")


def test_joins_coordinates_by_business_id(parse_places):
    places = parse_places({}, {"business_id": "PFE-PR-9000002"})
    assert [place.coordinates for place in places.values()] == [(47.611, -122.337), None]


def test_educational_visit_has_no_score_and_sets_no_date(parse_place):
    place = parse_place({}, LATER | EDUCATIONAL)
    assert place.inspection_date == date(2026, 3, 2)
    assert (place.inspections[0].score, place.inspections[0].violations) == (None, None)


def test_place_with_only_educational_visits_is_undated(parse_place):
    assert parse_place(EDUCATIONAL | {"grade": "Rating Not Available"}).inspection_date is None


def test_closure_stays_in_the_history_before_the_return_of_that_date(parse_place):
    closure = UNSATISFACTORY | {"inspection_closed_business": "Yes"}
    return_visit = {"inspection_type": "Return Inspection", "inspection_serial_num": "PFE-DA0"}
    place = parse_place(closure, return_visit)
    assert [inspection.result for inspection in place.inspections] == ["Satisfactory", "Closed"]
    assert place.source_grade == "Excellent"


def test_red_violations_are_critical(parse_place):
    (inspection,) = parse_place(
        {"violation_type": "BLUE", "violation_description": "3400 - Wiping cloths - stored"},
        {"violation_type": "RED", "violation_description": "0600 - Handwashing"},
    ).inspections
    assert inspection.violations == (
        ("0600", "Handwashing", True),
        ("3400", "Wiping cloths - stored", False),
    )


@pytest.mark.parametrize(("row", "expected"), [({}, ()), (UNSATISFACTORY, None)])
def test_missing_violations_are_empty_only_without_points(parse_place, row, expected):
    assert parse_place(row).inspections[0].violations == expected


@pytest.mark.parametrize("score", ["-1.00", ""])
def test_placeholder_score_is_none(parse_place, score):
    assert parse_place({"inspection_score": score}).inspections[0].score is None


@pytest.mark.parametrize(
    ("identifier", "expected_name"),
    [
        ("DELI", "FERNHOLLOW DUMPLINGS - DELI"),
        ("FERNHOLLOW BAKERY", "FERNHOLLOW BAKERY"),
        ("FERNHOLLOW DUMPLINGS @ RT. 206-555-0100", "FERNHOLLOW DUMPLINGS"),
    ],
)
def test_identifier_names_one_of_several_permits(parse_place, identifier, expected_name):
    place = parse_place({"program_identifier": identifier}, {"business_id": "PFE-PR-9000002"})
    assert place.name == expected_name


def test_classification_names_a_permit_without_an_identifier(parse_place):
    bakery = {"program_identifier": "", "classification": "Bakery"}
    place = parse_place(bakery, {"business_id": "PFE-PR-9000002"})
    assert place.name == "FERNHOLLOW DUMPLINGS - BAKERY"


def test_identifier_of_a_single_permit_is_an_alternative_name(parse_place):
    place = parse_place({"program_identifier": "NOODLE BAR"})
    assert (place.name, place.alternative_names) == ("FERNHOLLOW DUMPLINGS", ("NOODLE BAR",))


@pytest.mark.parametrize("classification", ["School Lunch Program", "Nonprofit Institution"])
def test_omits_non_public_business(parse_place, classification):
    assert parse_place({"classification": classification}) is None


def test_grocery_store_is_a_food_shop(parse_place):
    assert parse_place({"classification": "Grocery Store"}).is_food_shop


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ('{"error": {"code": 498}}', "ArcGIS error"),
        ('{"features": []}', "no records"),
        ('{"features": [{"attributes": {"ID": "1"}}]}', "required fields: Business_Record_ID"),
        ('{"features": [{"attributes": {"Business_Record_ID": "1"}}]}', "no WGS84 geometry"),
    ],
)
def test_unusable_map_layer_fails(parse_place, tmp_path, content, expected_message):
    (tmp_path / "locations.json").write_text(content)
    with pytest.raises(FeedError, match=expected_message):
        parse_place({})
