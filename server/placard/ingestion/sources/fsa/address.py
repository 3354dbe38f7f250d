"""Splitting the FSA's four free-form address lines into street, locality and postcode."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from placard.ingestion.readers.values import clean_text, format_locality

FULL_POSTCODE = re.compile(r"([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})")
OUTWARD_POSTCODE = re.compile(r"[A-Z]{1,2}\d[A-Z\d]?")
TRAILING_POSTCODE = re.compile(r"(?:^|[ ,]+)([A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})$", re.IGNORECASE)
NON_ALPHANUMERIC = re.compile(r"[^A-Z\d]")
HOUSE_NUMBER = re.compile(r"\d+[A-Za-z]?(?: ?[-/] ?\d+[A-Za-z]?)?")
# Words that also end district names (Green, Hill, Park, Town) are deliberately absent.
STREET_LINE = re.compile(
    r"\d|\b(?:road|rd|street|st|lane|avenue|ave|way|drive|close|place|square|parade|broadway"
    r"|crescent|terrace|gardens|walk|row|mews|yard|arcade|approach|highway|boulevard|precinct"
    r"|centre|estate|market|station|house)(?: (?:north|south|east|west))?$",
    re.IGNORECASE,
)
TRAILING_CITY = re.compile(r"(?<! of)(?<! the),? (london|manchester|birmingham)$", re.IGNORECASE)
COUNTIES = frozenset(
    {
        "cheshire",
        "england",
        "essex",
        "greater london",
        "greater manchester",
        "hertfordshire",
        "kent",
        "lancashire",
        "middlesex",
        "surrey",
        "uk",
        "united kingdom",
        "warwickshire",
        "west midlands",
    }
)


class Address(NamedTuple):
    street_address: str
    locality: str
    postcode: str | None


def parse_address(
    raw_lines: Iterable[str], raw_postcode: str, business_name: str, authority_name: str
) -> Address:
    """`authority_name` is the locality of an address that names no town."""
    postcode = _parse_postcode(raw_postcode)
    lines: list[str] = []
    for raw_line in raw_lines:
        line = clean_text(raw_line).strip(" ,.")
        if line[-3:-2].isdigit() and (match := TRAILING_POSTCODE.search(line)):
            postcode = postcode or match[1].upper()
            line = line[: match.start()]
        if line and line.casefold() not in COUNTIES:
            _append_line(lines, line)
    _remove_business_name(lines, business_name)

    street_line_count = len(lines)
    while street_line_count > 1 and not STREET_LINE.search(lines[street_line_count - 1]):
        street_line_count -= 1
    street_address = ", ".join(lines[:street_line_count])
    towns = lines[street_line_count:]
    if not towns and (match := TRAILING_CITY.search(street_address)):
        street_address, towns = street_address[: match.start()], [match[1]]
    locality = ", ".join(filter(None, map(format_locality, towns)))
    return Address(street_address, locality or authority_name, postcode)


def _parse_postcode(text: str) -> str | None:
    compact_text = NON_ALPHANUMERIC.sub("", text.upper())
    if match := FULL_POSTCODE.fullmatch(compact_text):
        return f"{match[1]} {match[2]}"
    return compact_text if OUTWARD_POSTCODE.fullmatch(compact_text) else None


def _append_line(lines: list[str], line: str) -> None:
    previous_line = lines[-1] if lines else ""
    folded_previous_line, folded_line = previous_line.casefold(), line.casefold()
    if folded_previous_line == folded_line:
        return
    if folded_previous_line.startswith(f"{folded_line} ") and STREET_LINE.search(line):
        # Some authorities put the whole address on one line and then repeat its parts.
        lines[-1] = line
    elif HOUSE_NUMBER.fullmatch(previous_line):
        lines[-1] = f"{previous_line} {line}"
    else:
        lines.append(line)


def _remove_business_name(lines: list[str], business_name: str) -> None:
    if not lines or not lines[0].casefold().startswith(business_name.casefold()):
        return
    remainder = lines[0][len(business_name) :]
    if not remainder and any(map(STREET_LINE.search, lines[1:])):
        del lines[0]
    elif re.match(r",? \d", remainder):
        lines[0] = remainder.lstrip(", ")
