from datetime import date

import pytest

from tests.support.feed_files import AUSTIN, parse_directory

LATER = {"inspection_date": "2026-06-01T00:00:00.000"}
FOLLOW_UP = {"process_description": "Follow-Up Inspection"}


@pytest.fixture
def parse_place(tmp_path):
    def parse_rows(*rows):
        AUSTIN.write_file(tmp_path / "inspections.csv", rows)
        return parse_directory("austin", tmp_path).get("9000001")

    return parse_rows


def test_has_score_without_grade_or_violations(parse_place):
    place = parse_place({})
    assert (place.source_grade, place.source_score, place.postcode) == (None, 96, "78704")
    assert place.inspections == ((date(2026, 3, 2), "Routine inspection", None, 96, None, None),)


def test_reads_the_portal_export(tmp_path):
    (tmp_path / "inspections.csv").write_text(
        "\ufeffRestaurant Name,Zip Code,Inspection Date,Score,Address,Facility ID,"
        "Process Description,lat,lng,InspectionID,GeoReferenct,InspectionScoreCategory\n"
        "Tamarisk Table,,03/02/2026,69,1 Elm St Austin,9000001,Routine Inspection,,,1,, Under 70\n"
    )
    place = parse_directory("austin", tmp_path)["9000001"]
    assert (place.source_score, place.inspection_date) == (69, date(2026, 3, 2))
    assert (place.postcode, place.coordinates) == (None, None)


@pytest.mark.parametrize(
    ("rows", "expected_score"),
    [
        pytest.param([{"score": "59"}, LATER | FOLLOW_UP], 96, id="later follow-up"),
        pytest.param([{"score": "59"}, FOLLOW_UP], 96, id="follow-up on the same date"),
        pytest.param([{"score": "83"}, {}], 83, id="lower score on the same date"),
        pytest.param([{"score": ""} | FOLLOW_UP, {}], 96, id="empty score on the same date"),
        pytest.param([{}, LATER | {"score": ""}], 96, id="later empty score"),
        pytest.param([{"score": "0.000000"}], None, id="zero is a placeholder"),
        pytest.param([{}, LATER | {"score": "high"}], None, id="later invalid score"),
        pytest.param([{"score": "high"}, LATER], 96, id="earlier invalid score"),
    ],
)
def test_selects_current_score(parse_place, rows, expected_score):
    assert parse_place(*rows).source_score == expected_score


def test_drops_duplicate_row(parse_place):
    assert len(parse_place({}, {}).inspections) == 1


@pytest.mark.parametrize(
    "name",
    [
        "OOB - Tamarisk",
        "oob-Tamarisk",
        "Tamarisk - OOB",
        "Tamarisk Elementary School",
        "Tamarisk Public Schools",
        "Tamarisk Hospital",
    ],
)
def test_omits_closed_or_non_public_business(parse_place, name):
    assert parse_place({"restaurant_name": name}) is None


@pytest.mark.parametrize(
    ("published_name", "expected_name"),
    [
        ("PF - Tamarisk", "Tamarisk"),
        ("BBQ - Tamarisk", "BBQ - Tamarisk"),
        ("Scooby Table", "Scooby Table"),
        ("Tam &amp; Risk&#39;s", "Tam & Risk's"),
        ("Black&copy Table", "Black&copy Table"),
    ],
)
def test_cleans_name(parse_place, published_name, expected_name):
    assert parse_place({"restaurant_name": published_name}).name == expected_name


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("100 Elm Ave Austin, TX 78704-7218", ("100 Elm Ave", "Austin")),
        ("100 ELM LN, BLDG D BEE CAVE, TX", ("100 ELM LN, BLDG D", "Bee Cave")),
        ("100 Manor Rd Manor, 78653", ("100 Manor Rd", "Manor")),
        ("100 Elm Blvd STE 3 , TX", ("100 Elm Blvd STE 3", None)),
    ],
)
def test_splits_town_from_street(parse_place, address, expected):
    place = parse_place({"address": address})
    assert (place.street_address, place.locality) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Old School Bar & Grill", ("restaurant", False)),
        ("Tamarisk Coffee Bar", ("cafe", False)),
        ("Tamarisk To-Go", ("takeaway", False)),
        ("Tamarisk Saloon", ("other", False)),
        ("Tamarisk Food Mart", ("other", True)),
    ],
)
def test_name_sets_category(parse_place, name, expected):
    place = parse_place({"restaurant_name": name})
    assert (place.category, place.is_food_shop) == expected


@pytest.mark.parametrize(
    ("name", "expected_category"),
    [("Tamarisk Academy", "other"), ("Old School Pizza", "restaurant"), ("Hospital Cafe", "cafe")],
)
def test_ambiguous_institution_name_is_kept(parse_place, name, expected_category):
    assert parse_place({"restaurant_name": name}).category == expected_category
