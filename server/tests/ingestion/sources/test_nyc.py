from datetime import date

import pytest

from tests.support.feed_files import NYC, parse_directory

LATER = {"inspection_date": "2026-06-01T00:00:00.000", "grade": "", "score": "44"}
LATEST = {"inspection_date": "2026-06-09T00:00:00.000"}
REINSPECTION = {"inspection_type": "Cycle Inspection / Re-inspection"}
CLOSURE = LATER | {
    "action": "Establishment Closed by DOHMH. Violations were cited in the following area(s) and "
    "those requiring immediate action were addressed."
}
REOPENING = {
    "action": "Establishment re-opened by DOHMH.",
    "inspection_type": "Cycle Inspection / Reopening Inspection",
    "grade": "C",
    "score": "2",
}
ADMINISTRATIVE = {
    "inspection_type": "Administrative Miscellaneous / Initial Inspection",
    "grade": "",
    "score": "",
}
NO_VIOLATION = {
    "violation_code": "",
    "violation_description": "",
    "critical_flag": "Not Applicable",
}
NO_VIOLATIONS_ACTION = {"action": "No violations were recorded at the time of this inspection."}


@pytest.fixture
def parse_place(tmp_path, report):
    def parse_rows(*rows):
        NYC.write_file(tmp_path / "inspections.csv", rows)
        return parse_directory("nyc", tmp_path, report).get("90000001")

    return parse_rows


def test_reads_place(parse_place):
    place = parse_place({})
    assert (place.name, place.category) == ("MARLOWE NOODLE HALL", "restaurant")
    assert (place.street_address, place.locality) == ("12 EAST 29 STREET", "Manhattan")
    assert (place.postcode, place.coordinates) == ("10016", (40.7447, -73.9853))
    assert (place.source_grade, place.source_score) == ("A", 9)


def test_placeholders_become_none(parse_place):
    place = parse_place({"boro": "0", "building": "0", "latitude": "0", "longitude": "0"})
    assert (place.street_address, place.locality, place.coordinates) == (
        "EAST 29 STREET",
        None,
        None,
    )


def test_out_of_state_zip_code_becomes_none(parse_place):
    assert parse_place({"zipcode": "07302"}).postcode is None


def test_year_1900_means_never_inspected(parse_place):
    blanks = dict.fromkeys(["action", "score", "grade", "inspection_type"], "")
    place = parse_place({"inspection_date": "1900-01-01T00:00:00.000"} | blanks | NO_VIOLATION)
    assert (place.source_grade, place.inspection_date, place.inspections) == (None, None, ())


@pytest.mark.parametrize(
    ("rows", "expected_grade", "expected_date"),
    [
        pytest.param([{}, LATER], "A", "2026-03-02", id="ungraded score keeps the letter"),
        pytest.param([LATER], "N", "2026-06-01", id="score never becomes a letter"),
        pytest.param([{}, LATER | {"grade": "N"}], "A", "2026-03-02", id="N keeps the letter"),
        pytest.param([{}, LATER | REINSPECTION | {"grade": "Z"}], "Z", "2026-06-01", id="pending"),
        pytest.param([{}, LATER | {"grade": "Z"}], "A", "2026-03-02", id="initial above 13"),
        pytest.param(
            [
                {},
                LATER
                | {"inspection_type": "Cycle Inspection / Compliance Inspection", "grade": "B"},
            ],
            "A",
            "2026-03-02",
            id="compliance inspection is not gradable",
        ),
        pytest.param(
            [{}, LATER | ADMINISTRATIVE | {"grade": "B"}], "A", "2026-03-02", id="other program"
        ),
        pytest.param([{}, CLOSURE], "Closed", "2026-06-01", id="closure replaces the letter"),
        pytest.param([CLOSURE, LATEST | REOPENING], "C", "2026-06-09", id="reopened with C at 2"),
        pytest.param(
            [CLOSURE, LATER | REOPENING], "C", "2026-06-01", id="reopened on the same day"
        ),
        pytest.param([CLOSURE, LATEST], "A", "2026-06-09", id="later inspection ends a closure"),
        pytest.param(
            [CLOSURE, LATEST | ADMINISTRATIVE], "Closed", "2026-06-01", id="paperwork does not"
        ),
        pytest.param(
            [CLOSURE, LATEST | REOPENING | {"action": "Establishment re-closed by DOHMH."}],
            "Closed",
            "2026-06-09",
            id="closed again",
        ),
        pytest.param([{}, LATEST | {"grade": "G"}], "G", "2026-06-09", id="unknown letter"),
    ],
)
def test_selects_current_grade(parse_place, rows, expected_grade, expected_date):
    place = parse_place(*rows)
    assert place.source_grade == expected_grade
    assert place.inspection_date == date.fromisoformat(expected_date)


@pytest.mark.parametrize(
    ("row", "field_name"),
    [
        ({"action": "Permit revoked."}, "action"),
        ({"inspection_type": "Annual Program / Re-inspection", "grade": "C"}, "inspection_type"),
    ],
)
def test_unknown_newer_visit_withholds_the_older_grade(parse_place, report, row, field_name):
    assert parse_place({}, LATER | row).source_grade is None
    assert [name for name, _ in report.unknown_values] == [field_name]


def test_closure_and_reopening_are_results_in_the_history(parse_place):
    inspections = parse_place(CLOSURE, LATEST | REOPENING).inspections
    assert [(item.grade, item.result) for item in inspections] == [
        ("C", "Reopened"),
        (None, "Closed"),
    ]


def test_programs_on_one_date_are_separate_inspections(parse_place):
    assert [inspection.type for inspection in parse_place(ADMINISTRATIVE, {}).inspections] == [
        "Initial inspection",
        "Administrative: initial inspection",
    ]


def test_violations_are_distinct_with_critical_first(parse_place):
    critical_row = {"violation_code": "11A", "critical_flag": "Critical"}
    unflagged_row = {"violation_code": "20-01", "critical_flag": "Not Applicable"}
    (inspection,) = parse_place({}, {}, unflagged_row, critical_row).inspections
    assert [(violation.code, violation.critical) for violation in inspection.violations] == [
        ("11A", True),
        ("10F", False),
        ("20-01", None),
    ]


def test_code_counts_even_if_the_action_says_no_violations(parse_place):
    assert len(parse_place(NO_VIOLATIONS_ACTION).inspections[0].violations) == 1


@pytest.mark.parametrize(("action", "expected"), [(NO_VIOLATIONS_ACTION, ()), ({}, None)])
def test_missing_violations_are_empty_only_if_none_were_cited(parse_place, action, expected):
    assert parse_place(NO_VIOLATION | action).inspections[0].violations == expected


@pytest.mark.parametrize(
    ("cuisine", "expected_category"),
    [("Coffee/Tea", "cafe"), ("Sandwiches", "takeaway"), ("Thai", "restaurant"), ("", "cafe")],
)
def test_category_follows_cuisine_and_then_name(parse_place, cuisine, expected_category):
    row = {"cuisine_description": cuisine, "dba": "MARLOWE CAFE"}
    assert parse_place(row).category == expected_category


def test_place_without_name_is_counted_and_skipped(parse_place, report):
    assert parse_place({"dba": ""}) is None
    assert report.rejected_rows.total() == 1
