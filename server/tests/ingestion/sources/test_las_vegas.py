from datetime import date
from zipfile import ZipFile

import pytest

from placard.ingestion.source import FeedError
from tests.support.feed_files import parse_directory, write_las_vegas_archive

LATER = {"inspection_date": "2026-06-01 00:00:00", "serial_number": "900002"}
NO_CARD = {"current_grade": "", "current_demerits": "", "date_current": ""}


@pytest.fixture
def parse_place(tmp_path, report):
    def parse_tables(establishment=None, **tables):
        tables.setdefault("establishments", [establishment or {}])
        write_las_vegas_archive(tmp_path, **tables)
        return parse_directory("las-vegas", tmp_path, report).get("PR9000001")

    return parse_tables


def test_reads_place(parse_place):
    place = parse_place()
    assert (place.name, place.alternative_names) == ("Zephyr Steakhouse", ("Mirelle Resort",))
    assert (place.source_grade, place.source_score, place.postcode) == ("A", 3, "89101")
    assert place.inspection_date == date(2026, 3, 2)
    assert "Private" not in repr(place)


@pytest.mark.parametrize("values", [("-115.1", "36.1"), ("36.1", "-115.1")])
def test_assigns_coordinates_by_range(parse_place, values):
    row = dict(zip(("latitude", "longitude"), values, strict=True))
    assert parse_place(row).coordinates == (36.1, -115.1)


def test_quote_is_data(parse_place):
    assert parse_place({"restaurant_name": '"Z" 12" Subs'}).name == '"Z" 12" Subs'


def test_windows_1252_byte_does_not_reject_the_row(parse_place):
    assert parse_place({"restaurant_name": "Zéphyr"}, encoding="cp1252").name == "Z\ufffdphyr"


def test_strips_clerical_note_from_name(parse_place):
    assert parse_place({"restaurant_name": "Zephyr-DELETE 4/13/26"}).name == "Zephyr"


@pytest.mark.parametrize(
    ("name", "venue", "address", "city"),
    [
        ("Zephyr;s Grill", "Mirelle", "300 Elm ST", "Las Vegas"),
        ("Zephyr;s Grill", "Mirelle;s; Annex", "300 Elm ST", "Las Vegas"),
        ("Zephyr", "Mirelle", "300 Elm ST; Unit 2", "Las Vegas"),
        ("Zephyr", "Mirelle", "300 Elm ST", ";Las Vegas"),
    ],
)
def test_realigns_semicolons_in_text(parse_place, name, venue, address, city):
    names = {"restaurant_name": name, "location_name": venue, "search_text": f"{name} {venue}"}
    place = parse_place(names | {"address": address, "city_name": city})
    assert (place.name, place.alternative_names, place.street_address) == (name, (venue,), address)
    assert (place.locality, place.source_grade) == ("Las Vegas", "A")
    assert place.coordinates == (36.1693903, -115.1430844)


def test_row_that_cannot_be_realigned_is_counted_and_skipped(parse_place, report):
    assert parse_place(establishments=[{"current_grade": "A;C"}, {"permit_number": "PR2"}]) is None
    assert report.rejected_rows == {"restaurant_establishments.csv: wrong field count": 1}


@pytest.mark.parametrize(
    ("row", "is_listed"),
    [({"record_status": "04"}, True), ({"PE": "1016"}, True), ({"PE": "1018"}, False)]
    + [({"record_status": status}, False) for status in ("02", "03", "05")],
)
def test_lists_only_active_public_permits(parse_place, row, is_listed):
    assert bool(parse_place(row)) is is_listed


def test_unknown_permit_type_is_omitted_and_reported(parse_place, report):
    assert parse_place({"PE": "1999"}) is None
    assert report.unknown_values == {("PE", "1999"): 1}


@pytest.mark.parametrize(
    ("establishment", "inspections", "expected_grade"),
    [
        pytest.param({"current_demerits": "1630"}, [{}], "A", id="demerits never set the letter"),
        pytest.param({"current_grade": "a"}, [{}], "A", id="lower case"),
        pytest.param({}, [{}, {"inspection_grade": "X"}], "A", id="card settles the same date"),
        pytest.param({}, [LATER | {"inspection_grade": "X"}], "X", id="later closure"),
        pytest.param({}, [LATER | {"inspection_grade": "O"}], "A", id="later non-grade"),
        pytest.param({}, [LATER | {"inspection_grade": "Q"}], "Q", id="later unknown letter"),
        pytest.param(
            {}, [{}, LATER | {"inspection_demerits": "?"}], None, id="later malformed row"
        ),
        pytest.param(NO_CARD, [{"inspection_grade": "B"}], "B", id="no card"),
        pytest.param(NO_CARD, [{"permit_number": "PR2"}], None, id="no card or inspection"),
        pytest.param(NO_CARD, [{}, {"inspection_grade": "C"}], "C", id="tie takes the worse"),
        pytest.param(
            NO_CARD,
            [{"inspection_type_id": "914"}, {"inspection_grade": "C"}],
            "A",
            id="re-inspection follows on the same date",
        ),
    ],
)
@pytest.mark.parametrize("step", [1, -1])
def test_selects_current_grade(parse_place, establishment, inspections, expected_grade, step):
    assert (
        parse_place(establishment, inspections=inspections[::step]).source_grade == expected_grade
    )


def test_non_grade_visit_has_a_result(parse_place):
    place = parse_place(inspections=[{"inspection_grade": "O", "inspection_result": "Approved"}])
    assert (place.inspections[0].grade, place.inspections[0].result) == (None, "Approved")


def test_resolves_violations_with_semicolons(parse_place):
    critical_row = {
        "violation_id": "1002",
        "violation_code": "93102",
        "violation_demerits": "5",
        "violation_description": "Hands washed; gloves worn; no bare hands.",
    }
    place = parse_place(inspections=[{"violations": "1001,1002"}], violations=[{}, critical_row])
    assert place.inspections[0].violations == (
        ("93102", "Hands washed; gloves worn; no bare hands.", True),
        ("93101", "Food protected from contamination.", False),
    )


def test_unresolved_id_still_counts_beside_resolved_ones(parse_place):
    (inspection,) = parse_place(inspections=[{"violations": "1001,7777"}]).inspections
    assert [violation.code for violation in inspection.violations] == ["93101", None]


@pytest.mark.parametrize(
    ("violation_ids", "demerits", "expected"), [("", "0", ()), ("", "6", None), ("7777", "0", None)]
)
def test_missing_violations_are_empty_only_without_demerits(
    parse_place, violation_ids, demerits, expected
):
    row = {"violations": violation_ids, "inspection_demerits": demerits}
    assert parse_place(inspections=[row]).inspections[0].violations == expected


@pytest.mark.parametrize(
    "corrupt_content",
    [
        pytest.param(lambda content: content[:-30], id="truncated"),
        pytest.param(lambda content: content[:80] + bytes(20) + content[100:], id="damaged member"),
        pytest.param(lambda content: b"<html>", id="not a zip"),
    ],
)
def test_corrupt_archive_fails(tmp_path, corrupt_content):
    write_las_vegas_archive(tmp_path)
    path = tmp_path / "restaurants.zip"
    path.write_bytes(corrupt_content(path.read_bytes()))
    with pytest.raises(FeedError, match="corrupt zip archive"):
        parse_directory("las-vegas", tmp_path)


def test_archive_without_a_table_fails(tmp_path):
    ZipFile(tmp_path / "restaurants.zip", "w").close()
    with pytest.raises(FeedError, match=r"lacks restaurant_violations\.csv"):
        parse_directory("las-vegas", tmp_path)


def test_oversized_table_fails(parse_place, monkeypatch):
    monkeypatch.setattr("placard.ingestion.readers.zip_archive.MAX_MEMBER_BYTES", 100)
    with pytest.raises(FeedError, match="larger than 100 bytes"):
        parse_place()
