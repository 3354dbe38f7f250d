"""Repairing rows whose text contains the delimiter, which the district never escapes."""

import re
from collections.abc import Iterator, Sequence
from itertools import combinations_with_replacement, islice

from placard.text import collapse_whitespace

ESTABLISHMENT_TEXT_COLUMNS = (
    "restaurant_name",
    "location_name",
    "address",
    "city_name",
    "search_text",
)
# Bounds the number of alignments that are tried.
MAX_SURPLUS_FIELD_COUNT = 8
COORDINATE = re.compile(r"(?:-?\d+\.\d+|0)?")
ESTABLISHMENT_VALUE_PATTERNS = {
    "latitude": COORDINATE,
    "longitude": COORDINATE,
    "city_id": re.compile(r"(?:-?\d+)?"),
    "record_status": re.compile(r"\d\d"),
}


def realign_establishment_row(header: list[str], row: list[str]) -> list[str] | None:
    """Rejoin text so that the typed columns fit and `search_text` is the two names together."""
    for candidate in _generate_alignments(header, row, ESTABLISHMENT_TEXT_COLUMNS):
        values = dict(zip(header, candidate, strict=True))
        names = f"{values.get('restaurant_name')} {values.get('location_name')}"
        if collapse_whitespace(values.get("search_text", names)) == collapse_whitespace(
            names
        ) and all(
            pattern.fullmatch(values.get(column, ""))
            for column, pattern in ESTABLISHMENT_VALUE_PATTERNS.items()
        ):
            return candidate
    return None


def realign_violation_row(header: list[str], row: list[str]) -> list[str] | None:
    return next(_generate_alignments(header, row, ["violation_description"]), None)


def _generate_alignments(
    header: Sequence[str], row: Sequence[str], text_columns: Sequence[str]
) -> Iterator[list[str]]:
    """Yield `row` for each way of assigning its surplus semicolons to `text_columns`."""
    surplus_count = len(row) - len(header)
    if surplus_count > MAX_SURPLUS_FIELD_COUNT and len(text_columns) > 1:
        return
    for assignment in combinations_with_replacement(text_columns, surplus_count):
        fields = iter(row)
        candidate = [";".join(islice(fields, 1 + assignment.count(column))) for column in header]
        # Fields are left over when the header lacks one of the assigned columns.
        if next(fields, None) is None:
            yield candidate
