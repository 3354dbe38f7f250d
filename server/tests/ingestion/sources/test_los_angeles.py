from datetime import date

import pytest

from tests.support.feed_files import (
    LOS_ANGELES,
    LOS_ANGELES_ATTRIBUTES,
    LOS_ANGELES_VIOLATIONS,
    parse_directory,
    write_features,
)

LATER = {"ACTIVITY DATE": " 06/01/2026", "SERIAL NUMBER": "DA8000001"}


@pytest.fixture
def parse_places(tmp_path, report):
    def parse_rows(*rows, violations=({},), attributes=LOS_ANGELES_ATTRIBUTES):
        LOS_ANGELES.write_file(tmp_path / "inspections.csv", rows)
        LOS_ANGELES_VIOLATIONS.write_file(tmp_path / "violations.csv", violations)
        write_features(tmp_path / "inventory.json", [{"attributes": attributes}])
        return parse_directory("los-angeles", tmp_path, report)

    return parse_rows


@pytest.fixture
def parse_place(parse_places):
    return lambda *rows, **options: parse_places(*rows, **options).get("PR9000001")


def test_reads_place_from_windows_1252(parse_place):
    place = parse_place({"PROGRAM NAME": "OSSIAN’S CAFÉ"})
    assert (place.name, place.alternative_names) == ("OSSIAN’S CAFÉ", ("OSSIAN GRILL",))
    assert (place.category, place.locality) == ("cafe", "Los Angeles")
    assert (place.source_grade, place.source_score) == ("A", 96)
    assert place.inspection_date == date(2026, 3, 2)


def test_empty_grade_replaces_the_letter_with_the_score(parse_place):
    place = parse_place({}, LATER | {"GRADE": "", "SCORE": "69"})
    assert (place.source_grade, place.source_score) == (None, 69)


def test_owner_initiated_inspection_replaces_the_grade(parse_place):
    regrade = LATER | {"SERVICE CODE": "401", "SERVICE DESCRIPTION": "OWNER INITIATED INSPECTION"}
    assert parse_place({"GRADE": "C", "SCORE": "71"}, regrade).source_grade == "A"


def test_higher_serial_number_wins_on_one_date(parse_place):
    assert parse_place({"SERIAL NUMBER": "DA9000002", "SCORE": "100"}, {}).source_score == 100


def test_permits_of_one_facility_share_coordinates_but_not_grades(parse_places):
    places = parse_places({}, LATER | {"RECORD ID": "PR9000002", "GRADE": "B", "SCORE": "80"})
    assert [(place.source_grade, place.coordinates) for place in places.values()] == [
        ("A", (34.053, -118.243)),
        ("B", (34.053, -118.243)),
    ]


@pytest.mark.parametrize("change", [{"LATITUDE": 0.0, "LONGITUDE": 0.0}, {"FACILITY_ID": "FA1"}])
def test_place_without_inventory_point_has_no_coordinates(parse_place, change):
    assert parse_place({}, attributes=LOS_ANGELES_ATTRIBUTES | change).coordinates is None


@pytest.mark.parametrize(
    "row",
    [
        {"PROGRAM STATUS": "INACTIVE"},
        {"PROGRAM STATUS": ""},
        {"PE DESCRIPTION": "FOOD WAREHOUSE (5,000 + ) SQ. FT."},
    ],
)
def test_omits_inactive_or_non_public_permit(parse_place, row):
    assert parse_place(row) is None


def test_market_is_a_food_shop(parse_place):
    assert parse_place({"PE DESCRIPTION": "FOOD MKT RETAIL (1-1,999 SF) LOW RISK"}).is_food_shop


def test_joins_distinct_violations_with_their_own_description(parse_place):
    vermin = {"VIOLATION CODE": "F124", "VIOLATION DESCRIPTION": "NO RODENTS", "POINTS": "4.00"}
    place = parse_place({}, violations=[{}, {}, vermin, {"SERIAL NUMBER": "DA0000000"}])
    assert place.inspections[0].violations == (
        ("F124", "NO RODENTS", True),
        ("F044", "FLOORS, WALLS AND CEILINGS CLEAN", False),
    )


def test_permit_suspension_does_not_change_the_grade(parse_place):
    suspension = {"VIOLATION CODE": "F152", "VIOLATION DESCRIPTION": "PERMIT SUSPENSION"}
    assert parse_place({}, violations=[suspension | {"POINTS": "0.00"}]).source_grade == "A"


@pytest.mark.parametrize(("score", "expected"), [("100", ()), ("91", None)])
def test_missing_violations_are_empty_only_at_100(parse_place, score, expected):
    assert parse_place(LATER | {"SCORE": score}).inspections[0].violations == expected


def test_malformed_violation_is_counted_and_skipped(parse_place, report):
    place = parse_place({}, violations=[{}, {"VIOLATION CODE": "F001", "POINTS": "many"}])
    assert len(place.inspections[0].violations) == 1
    assert report.rejected_rows == {"violations.csv: invalid score": 1}
