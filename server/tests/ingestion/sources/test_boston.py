from datetime import date

import pytest

from tests.support.feed_files import BOSTON, parse_directory

LATER = {"resultdttm": "2026-06-01 14:54:39.71+00"}
CITATION = {
    "result": "HE_Fail",
    "violation": "590.006/6-501.111-PF",
    "viol_level": "**",
    "violdesc": "Floors  Walls and Ceilings (Pf)",
    "viol_status": "Fail",
    "comments": "Spoke to Private Name,\n617-555-0100",
}


@pytest.fixture
def parse_place(tmp_path, report):
    def parse_rows(*rows):
        BOSTON.write_file(tmp_path / "inspections.csv", rows)
        return parse_directory("boston", tmp_path, report).get("900001")

    return parse_rows


def test_reads_place(parse_place):
    place = parse_place({"city": "MISSION HILL/", "zip": "2120", "dbaname": "Wrenfield Inc"})
    assert (place.street_address, place.locality) == ("55 COURT ST", "Mission Hill")
    assert (place.postcode, place.coordinates) == ("02120", (42.359, -71.058))
    assert (place.source_grade, place.source_score) == ("HE_Pass", None)
    assert place.alternative_names == ("Wrenfield Inc",)


def test_reads_the_older_column_names(parse_place, tmp_path):
    expected_place = parse_place(CITATION)
    path = tmp_path / "inspections.csv"
    path.write_text(path.read_text().replace("viol_", "viol"))
    assert parse_directory("boston", tmp_path)["900001"] == expected_place


@pytest.mark.parametrize("status", ["Inactive", "Deleted"])
def test_omits_inactive_license(parse_place, status):
    assert parse_place({"licstatus": status}) is None


def test_unknown_license_status_is_omitted_and_reported(parse_place, report):
    assert parse_place({"licstatus": "Lapsed"}) is None
    assert report.unknown_values == {("licstatus", "Lapsed"): 1}


@pytest.mark.parametrize(
    ("timestamp", "expected_day"), [("2026-03-03 02:30:00+00", 2), ("2026-03-03 02:30:00", 3)]
)
def test_date_is_local_to_boston(parse_place, timestamp, expected_day):
    assert parse_place({"resultdttm": timestamp}).inspection_date == date(2026, 3, expected_day)


@pytest.mark.parametrize(
    "row",
    [LATER | {"result": code} for code in ("HE_NotReq", "HE_Misc", "HE_Hold", "DATAERR")]
    + [{"resultdttm": "", "result": "HE_Fail"}],
)
def test_ignores_row_that_is_not_a_visit(parse_place, row):
    assert parse_place({}, row) == parse_place({})


def test_license_without_visit_is_ungraded(parse_place):
    place = parse_place({"result": "HE_NotReq"})
    assert (place.source_grade, place.inspection_date, place.inspections) == (None, None, ())


@pytest.mark.parametrize(
    ("codes", "expected_code"),
    [
        (["HE_Pass", "HE_Fail"], "HE_Fail"),
        (["HE_TSOP", "HE_Fail"], "HE_TSOP"),
        (["HE_Pass", "HE_Novel"], "HE_Novel"),
        (["HE_Fail", "HE_Novel"], "HE_Fail"),
    ],
)
def test_worst_code_wins_at_one_timestamp(parse_place, codes, expected_code):
    place = parse_place(*({"result": code} for code in codes))
    assert (place.source_grade, len(place.inspections)) == (expected_code, 1)


def test_unknown_newer_code_replaces_a_pass(parse_place):
    assert parse_place({}, LATER | {"result": "HE_Novel"}).source_grade == "HE_Novel"


@pytest.mark.parametrize("code", ["HE_OutBus", "Closed"])
def test_omits_business_that_ended(parse_place, code):
    assert parse_place({}, LATER | {"result": code}) is None


def test_earlier_out_of_business_is_a_result(parse_place):
    inspection = parse_place({"result": "HE_OutBus"}, LATER).inspections[1]
    assert (inspection.grade, inspection.result) == (None, "Out of business")


def test_corrected_violation_is_not_cited_again(parse_place):
    correction = CITATION | LATER | {"result": "HE_Pass", "viol_status": "Pass"}
    assert [
        inspection.violations for inspection in parse_place(CITATION, correction).inspections
    ] == [
        (),
        (("590.006/6-501.111-PF", "Floors, Walls and Ceilings", True),),
    ]


@pytest.mark.parametrize(("level", "expected"), [("*", False), ("***", True), ("-", None)])
def test_level_sets_severity(parse_place, level, expected):
    (inspection,) = parse_place(CITATION | {"viol_level": level}).inspections
    assert inspection.violations[0].critical is expected


def test_failure_without_text_has_unpublished_violations(parse_place):
    assert parse_place({"result": "HE_Fail"}).inspections[0].violations is None


def test_visit_saved_twice_is_one_inspection(parse_place):
    place = parse_place(CITATION, CITATION | {"resultdttm": "2026-03-02 16:04:00+00"})
    assert len(place.inspections) == 1


def test_comments_are_not_kept(parse_place):
    assert "Private" not in repr(parse_place(CITATION))


def test_mobile_vendor_has_no_address_or_coordinates(parse_place):
    place = parse_place({"licensecat": "MFW", "address": "1  CITYWIDE ST"})
    assert (place.category, place.street_address, place.coordinates) == ("other", "", None)


def test_retail_food_is_a_food_shop(parse_place):
    assert parse_place({"licensecat": "RF"}).is_food_shop
