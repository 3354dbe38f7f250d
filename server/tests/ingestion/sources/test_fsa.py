import json
from collections import Counter
from datetime import date

import pytest

from placard.ingestion.source import FeedError
from placard.ingestion.sources import import_source
from placard.ingestion.sources.fsa.address import parse_address
from tests.support.feed_files import (
    FSA_ESTABLISHMENT,
    FSA_FILE_NAME,
    create_fsa_document,
    parse_directory,
)

VALID_TEXT = json.dumps(create_fsa_document([FSA_ESTABLISHMENT]))


@pytest.fixture
def parse_text(tmp_path, report):
    def parse_file(text):
        (tmp_path / FSA_FILE_NAME).write_text(text)
        return parse_directory("fsa", tmp_path, report)

    return parse_file


@pytest.fixture
def parse_place(parse_text):
    def parse_records(*records):
        document = create_fsa_document([FSA_ESTABLISHMENT | record for record in records])
        return parse_text(json.dumps(document)).get("9000001")

    return parse_records


def test_each_of_50_authorities_is_a_partition():
    partitions = {partition.file_names: partition for partition in import_source("fsa").partitions}
    assert Counter(partition.area_id for partition in partitions.values()) == {
        "gb-london": 33,
        "gb-manchester": 10,
        "gb-west-midlands": 7,
    }


def test_reads_place(parse_place):
    place = parse_place({"BusinessName": " Thistlewick  Kitchen", "RightToReply": "&lt;p&gt;Reply"})
    assert (place.name, place.street_address) == ("Thistlewick Kitchen", "14 Station Parade")
    assert (place.source_grade, place.inspection_date) == ("5", date(2026, 3, 2))
    assert place.component_scores == (("Hygiene", 0), ("Structure", 5), ("Management", 0))
    assert (place.coordinates, place.inspections) == ((51.5395, 0.0808), ())
    assert "Reply" not in repr(place)


@pytest.mark.parametrize(
    ("rating", "expected_grade"),
    [
        ("0", "0"),
        (0, "0"),
        ("AwaitingInspection", "Awaiting Inspection"),
        ("Awaiting Inspection", "Awaiting Inspection"),
        ("AwaitingPublication", "Awaiting Publication"),
        ("Exempt", "Exempt"),
        ("Superb", "Superb"),
    ],
)
def test_rating_becomes_its_display_name(parse_place, rating, expected_grade):
    assert parse_place({"RatingValue": rating}).source_grade == expected_grade


@pytest.mark.parametrize("rating_date", [None, "1901-01-01T00:00:00"])
def test_rating_without_date_or_scores_stays_undated(parse_place, rating_date):
    place = parse_place({"RatingDate": rating_date, "Scores": None})
    assert (place.source_grade, place.inspection_date, place.component_scores) == ("5", None, None)


def test_pending_rating_keeps_the_old_one(parse_place):
    place = parse_place({"NewRatingPending": True})
    assert (place.source_grade, place.is_new_rating_pending) == ("5", True)


def test_private_address_has_no_locality_or_coordinates(parse_place):
    place = parse_place({"AddressLine2": "", "AddressLine3": "", "PostCode": ""})
    assert (place.street_address, place.locality, place.coordinates) == ("", None, None)


@pytest.mark.parametrize(
    ("type_id", "name", "expected"),
    [
        (1, "Thistlewick Kitchen", ("restaurant", False)),
        (1, "Thistlewick Café", ("cafe", False)),
        (7844, "Thistlewick Coffee", ("takeaway", False)),
        (7843, "The Thistlewick Arms", ("other", False)),
        (4613, "Thistlewick News", ("other", True)),
    ],
)
def test_business_type_sets_category(parse_place, type_id, name, expected):
    place = parse_place({"BusinessTypeID": type_id, "BusinessName": name})
    assert (place.category, place.is_food_shop) == expected


@pytest.mark.parametrize("type_id", [5, 7, 14, 7838, 7839, 7845])
def test_omits_non_public_business(parse_place, type_id):
    assert parse_place({"BusinessTypeID": type_id}) is None


def test_unknown_business_type_is_other_and_reported(parse_place, report):
    assert parse_place({"BusinessTypeID": 9999}).category == "other"
    assert report.unknown_values == {("BusinessTypeID", "9999"): 1}


def test_trading_names_are_alternative_names(parse_place):
    place = parse_place({"BusinessName": "Orrery Ltd also T/as Thistlewick"})
    assert place.alternative_names == ("Orrery Ltd", "Thistlewick")


@pytest.mark.parametrize(
    "defect", [{"BusinessName": " "}, {"FHRSID": None}, {"RatingDate": "soon"}, {"Scores": [5]}]
)
def test_malformed_record_is_counted_and_skipped(parse_place, report, defect):
    assert parse_place({}, {"FHRSID": 9000002} | defect)
    assert report.rejected_rows.total() == 1


@pytest.mark.parametrize("step", [1, -1])
def test_newer_record_wins_a_repeated_id(parse_place, step):
    records = [{}, {"RatingValue": "1", "RatingDate": "2026-04-01"}]
    assert parse_place(*records[::step]).source_grade == "1"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (json.dumps(create_fsa_document(None)), "has no records"),
        (
            json.dumps(create_fsa_document([FSA_ESTABLISHMENT], 2)),
            "ItemCount is 2, but there are 1",
        ),
        (VALID_TEXT[:-20], "truncated or not valid JSON"),
        (VALID_TEXT.replace("RatingDate", "Date"), "lacks required fields: RatingDate"),
        ("<html><title>504 Gateway Time-out</title></html>", "HTML page"),
        ("[]", "unexpected JSON structure"),
    ],
    ids=lambda value: value[-25:],
)
def test_unusable_file_fails(parse_text, text, expected_message):
    with pytest.raises(FeedError, match=expected_message):
        parse_text(text)


@pytest.mark.parametrize(
    ("lines", "expected_street", "expected_locality"),
    [
        (["28 ELM STREET", "LONDON"], "28 ELM STREET", "London"),
        (["7 Elm Lane", "Wood Green", "London"], "7 Elm Lane", "Wood Green, London"),
        (["Unit 3", "Elm Road", "Erith", "Kent"], "Unit 3, Elm Road", "Erith"),
        (["76", "Elm Road", "London", "London"], "76 Elm Road", "London"),
        (["Orrery", "34 Elm Street", "London", "N1 0PD"], "34 Elm Street", "London"),
        (["ORRERY 165 Elm Road", "Coventry"], "165 Elm Road", "Coventry"),
        (["Orrery", "Coventry"], "Orrery", "Coventry"),
        (["2 Elm Road Manchester M8 8EU", "2 Elm Road", "Manchester"], "2 Elm Road", "Manchester"),
        (["Retail Park  Elm Lane London"], "Retail Park Elm Lane", "London"),
        (["57 Elm Road Barnet"], "57 Elm Road", "Barnet"),
        (["Museum of London"], "Museum of London", "Barnet"),
        (["3 Alder Road", "Hadley", "Barnet Barnet"], "3 Alder Road", "Hadley, Barnet"),
        (["5 The Rise", "."], "5 The Rise", "Barnet"),
    ],
)
def test_splits_address_lines(lines, expected_street, expected_locality):
    address = parse_address(lines, "N1 0PD", "Orrery", "Barnet")
    assert (address.street_address, address.locality) == (expected_street, expected_locality)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("ec1v9le", "EC1V 9LE"), ("E8 1 HP", "E8 1HP"), ("e8", "E8"), ("LONDON", None)],
)
def test_normalizes_postcode(text, expected):
    assert parse_address(["1 Elm Road"], text, "Orrery", "Barnet").postcode == expected


def test_postcode_falls_back_to_an_address_line():
    assert parse_address(["1 Elm Road", "bl8 4dd"], "", "Orrery", "Bury").postcode == "BL8 4DD"
