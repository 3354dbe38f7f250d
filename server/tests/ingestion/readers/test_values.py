from datetime import date

import pytest

from placard.ingestion.readers import values


@pytest.mark.parametrize(
    "text", ["2026-02-03T00:00:00.000", "2026-02-03 00:00:00", " 02/03/2026", "2/3/2026 0:00"]
)
def test_parses_api_and_export_dates(text):
    assert values.parse_date(text) == date(2026, 2, 3)


@pytest.mark.parametrize("text", ["", "17/02/2026", "02/03/26", "2026-02-30", "46056", "20260203"])
def test_rejects_invalid_or_ambiguous_date(text):
    with pytest.raises(ValueError, match="invalid date"):
        values.parse_date(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("96.000000", 96), (" 0 ", 0), ("", None), ("1,630", 1630), ("96,00", 96)],
)
def test_parses_score(text, expected):
    assert values.parse_score(text) == expected


@pytest.mark.parametrize("text", ["89.5", "nan", "1e9", "high", "99999999999"])
def test_rejects_score_that_is_not_a_small_whole_number(text):
    with pytest.raises(ValueError, match="invalid score"):
        values.parse_score(text)


@pytest.mark.parametrize("text", ["9000001", " 9000001 ", "9,000,001", "9000001.000000"])
def test_numeric_key_does_not_depend_on_formatting(text):
    assert values.parse_key(text) == "9000001"


@pytest.mark.parametrize("text", ["", "n/a", "9.000001e6", "PR 1"])
def test_rejects_key_that_cannot_be_part_of_a_place_id(text):
    with pytest.raises(ValueError, match="invalid key"):
        values.parse_key(text)


def test_parses_coordinates_with_decimal_commas():
    assert values.parse_coordinates("40,7148", "-73,9853") == (40.7148, -73.9853)


@pytest.mark.parametrize(
    ("lat", "lng"), [("0", "0"), ("", ""), (None, None), ("nan", "1"), ("91", "1"), ("51", "inf")]
)
def test_unknown_or_impossible_coordinates_are_none(lat, lng):
    assert values.parse_coordinates(lat, lng) is None


def test_longitude_zero_is_valid_in_london():
    assert values.parse_coordinates("51.48", "0") == (51.48, 0)


@pytest.mark.parametrize(
    ("text", "expected"), [("89101-5600", "89101"), ("891015600", "89101"), ("8910", None)]
)
def test_parses_zip_code(text, expected):
    assert values.parse_zip_code(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("SEATTLE,", "Seattle"), ("ST PAUL'S  CRAY", "St Paul's Cray"), ("SeaTac", "SeaTac")],
)
def test_formats_locality(text, expected):
    assert values.format_locality(text) == expected


def test_clean_text_drops_nul_and_repeated_whitespace():
    assert values.clean_text(" Alder\0 \n Cafe\xa0") == "Alder Cafe"
