from datetime import date

import pytest

from tests.support.feed_files import CHICAGO, parse_directory

LATER = {"inspection_date": "2026-06-01T00:00:00.000", "inspection_id": "9000200"}
SAME_DAY = {"inspection_id": "9000101"}
PESTS = "38. INSECTS, RODENTS, & ANIMALS NOT PRESENT"


@pytest.fixture
def parse_places(tmp_path, report):
    def parse_rows(*rows):
        CHICAGO.write_file(tmp_path / "inspections.csv", rows)
        return parse_directory("chicago", tmp_path, report)

    return parse_rows


@pytest.fixture
def parse_place(parse_places):
    return lambda *rows: parse_places(*rows).get("9000001")


def test_reads_place(parse_place):
    place = parse_place({"city": "CCHICAGO"})
    assert (place.name, place.alternative_names) == ("QUILLON TACOS", ("QUILLON FOODS LLC",))
    assert (place.street_address, place.locality) == ("100 W ELM ST", "Chicago")
    assert (place.source_grade, place.inspection_date) == ("Pass", date(2026, 3, 2))


@pytest.mark.parametrize(
    ("legal_name", "public_name", "expected_name"),
    [
        ("QUILLON TACOS", "", "QUILLON TACOS"),
        ("QUILLON TACOS", "QUILON TACOS", "QUILLON TACOS"),
        ("QUILLON TACOS", "QUILLON TACO", "QUILLON TACO"),
        ("QUIL LON", "QUILLON", "QUILLON"),
    ],
)
def test_shows_legal_name_if_public_name_is_blank_or_misspelled(
    parse_place, legal_name, public_name, expected_name
):
    assert parse_place({"dba_name": legal_name, "aka_name": public_name}).name == expected_name


def test_attributes_come_from_the_latest_row(parse_place):
    place = parse_place(LATER | {"aka_name": "QUILLON CANTINA"}, {})
    assert (place.name, len(place.inspections)) == ("QUILLON CANTINA", 2)


@pytest.mark.parametrize("result", ["No Entry", "Not Ready"])
def test_non_outcome_is_a_result_and_keeps_the_grade(parse_place, result):
    place = parse_place({}, LATER | {"results": result, "violations": PESTS})
    assert (place.source_grade, place.inspection_date) == ("Pass", date(2026, 3, 2))
    assert (place.inspections[0].grade, place.inspections[0].result) == (None, result)


def test_place_without_outcome_is_ungraded(parse_place):
    place = parse_place({"results": "Not Ready"})
    assert (place.source_grade, place.inspection_date) == (None, None)


def test_unknown_newer_result_replaces_a_pass(parse_place):
    assert parse_place({}, LATER | {"results": "Suspended"}).source_grade == "Suspended"


def test_blank_newer_result_withholds_a_pass(parse_place):
    assert parse_place({}, LATER | {"results": ""}).source_grade is None


def test_higher_numeric_id_wins_on_one_date(parse_place):
    assert parse_place({}, {"inspection_id": "99999", "results": "Fail"}).source_grade == "Pass"


@pytest.mark.parametrize("result", ["Out of Business", "Business Not Located"])
@pytest.mark.parametrize("visit", [LATER, {"inspection_id": "1"}], ids=["later", "same day"])
def test_omits_defunct_business(parse_place, result, visit):
    assert parse_place({}, visit | {"results": result}) is None


def test_omits_defunct_business_without_outcome(parse_place):
    assert parse_place({"results": "Out of Business"}) is None


def test_outcome_after_out_of_business_restores_the_place(parse_place):
    assert parse_place({"results": "Out of Business"}, LATER).source_grade == "Pass"


def test_change_of_license_on_one_date_keeps_the_place(parse_place):
    assert parse_place({"license_": "9000002"}, SAME_DAY | {"results": "Out of Business"})


def test_merges_licenses_under_the_lowest_number(parse_places):
    other_license = {
        "license_": "10000000",
        "aka_name": "Quillon  Tacos",
        "address": "100 W ELM ST",
    }
    places = parse_places({}, LATER | other_license | {"results": "Fail"})
    assert {key: place.source_grade for key, place in places.items()} == {"9000001": "Fail"}


def test_pass_of_another_license_does_not_hide_a_failure_on_that_date(parse_place):
    place = parse_place({"results": "Fail"}, SAME_DAY | {"license_": "9000002"})
    assert (place.source_grade, place.inspections[0].grade) == ("Fail", "Fail")


@pytest.mark.parametrize("difference", [{"aka_name": "ORRERY PIZZA"}, {"address": "9 N OAK ST"}])
def test_keeps_different_businesses_apart(parse_places, difference):
    assert len(parse_places({}, {"license_": "9000002"} | difference)) == 2


def test_rows_without_license_are_keyed_by_name_and_address(parse_places):
    places = parse_places(
        {"license_": "0"}, LATER | {"license_": ""}, {"license_": "0", "aka_name": "ORRERY PIZZA"}
    )
    assert sorted(len(place.inspections) for place in places.values()) == [1, 2]
    assert all(key.startswith("0-") for key in places)


def test_drops_report_that_differs_only_in_id(parse_place):
    assert len(parse_place({}, SAME_DAY).inspections) == 1


@pytest.mark.parametrize(
    ("result", "expected"), [("Pass", ()), ("Fail", None), ("Pass w/ Conditions", None)]
)
def test_only_a_pass_without_text_has_no_violations(parse_place, result, expected):
    assert parse_place({"results": result}).inspections[0].violations == expected


def test_keeps_titles_and_drops_comments(parse_place):
    text = f"{PESTS} - Comments: TOLD PRIVATE NAME | AND A COLLEAGUE | {PESTS} – Comments: FLIES"
    expected_violation = ("38", "INSECTS, RODENTS, & ANIMALS NOT PRESENT", False)
    assert parse_place({"violations": text}).inspections[0].violations == (expected_violation,) * 2


@pytest.mark.parametrize(
    ("inspection_date", "text", "expected_critical"),
    [
        ("2018-06-30", "29. PREVIOUS VIOLATION CORRECTED - Comments: NO", True),
        ("2018-06-30", "30. FOOD IN ORIGINAL CONTAINER - Comments: PRIORITY", False),
        ("2018-07-01", f"{PESTS} - Comments: Priority foundation 7-38-020", True),
        ("2018-07-01", "3. PRIORITY OF REPORTING - Comments: NO POLICY", False),
        ("2018-07-01", PESTS, None),
    ],
)
def test_severity_follows_the_code_list_of_its_date(
    parse_place, inspection_date, text, expected_critical
):
    place = parse_place({"inspection_date": inspection_date, "violations": text})
    assert place.inspections[0].violations[0].critical is expected_critical


@pytest.mark.parametrize(
    ("facility_type", "expected"),
    [
        ("GROCERY/RESTAURANT", ("restaurant", False)),
        ("coffee shop", ("cafe", False)),
        ("Mobile Food Preparer", ("other", False)),
        ("TAVERN", ("other", False)),
        ("Grocery Store", ("other", True)),
        ("", ("restaurant", False)),
    ],
)
def test_facility_type_sets_category(parse_place, facility_type, expected):
    place = parse_place({"facility_type": facility_type})
    assert (place.category, place.is_food_shop) == expected


@pytest.mark.parametrize(
    "facility_type",
    [
        "School",
        "Children's Services Facility",
        "Daycare (2 - 6 Years)",
        "Long Term Care",
        "Wholesale",
    ],
)
def test_omits_non_public_facility(parse_place, facility_type):
    assert parse_place({"facility_type": facility_type}) is None


def test_unknown_facility_type_is_other_and_reported(parse_place, report):
    assert parse_place({"facility_type": "AVIARY"}).category == "other"
    assert report.unknown_values == {("facility_type", "AVIARY"): 1}
