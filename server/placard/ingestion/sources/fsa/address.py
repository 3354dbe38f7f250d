"""Splitting the FSA's four free-form address lines into street, locality and postcode."""

import re
from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

from placard.ingestion.readers.values import clean_text, format_locality

FULL_POSTCODE = re.compile(r"([A-Z]{1,2}\d[A-Z\d]?) ?(\d[A-Z]{2})")
OUTWARD_POSTCODE = re.compile(r"[A-Z]{1,2}\d[A-Z\d]?")
TRAILING_POSTCODE = re.compile(r"(?:^|[ ,]+)([A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})$", re.IGNORECASE)
NON_ALPHANUMERIC = re.compile(r"[^A-Z\d]")
HOUSE_NUMBER = re.compile(r"\d+[A-Za-z]?(?: ?[-/] ?\d+[A-Za-z]?)?")
# Words that also end district names (Green, Hill, Park, Town) are deliberately absent.
STREET_LINE = re.compile(
    r"\d|\b(?:road|rd|street|st|lane|avenue|ave|way|drive|close|place|square|parade|broadway"
    r"|crescent|terrace|gardens|walk|row|mews|yard|arcade|approach|highway|boulevard|precinct"
    r"|embankment|colonnade|path|centre|estate|market|station|house"
    r"|(?:retail|business|industrial|shopping) park)(?: (?:north|south|east|west))?$",
    re.IGNORECASE,
)
# Some authorities publish street and town on one line, without a comma.
CITIES = ("london", "manchester", "birmingham")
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
    locality: str | None
    postcode: str | None


class Line(NamedTuple):
    text: str
    folded_text: str
    is_street: bool
    postcode: str | None = None


def parse_address(
    raw_lines: Iterable[str], raw_postcode: str, business_name: str, authority_name: str
) -> Address:
    """`authority_name` is the locality of an address that names no town."""
    postcode = _parse_postcode(raw_postcode)
    lines: list[Line] = []
    for line in map(_parse_line, raw_lines):
        postcode = postcode or line.postcode
        if line.text and line.folded_text not in COUNTIES:
            _append_line(lines, line)
    if not lines:
        return Address("", None, postcode)
    if lines[0].folded_text.startswith(business_name.casefold()):
        _remove_business_name(lines, business_name)

    towns: list[str] = []
    while len(lines) > 1 and not lines[-1].is_street:
        towns.insert(0, lines.pop().text)
    street_address = ", ".join([line.text for line in lines])
    if not towns:
        street_address, towns = _split_trailing_town(street_address, authority_name)
    locality = ", ".join(filter(None, map(format_locality, towns)))
    # Some lines join a post town to a district of the same name.
    locality = locality.replace(f"{authority_name} {authority_name}", authority_name)
    return Address(street_address, locality or authority_name, postcode)


def _parse_postcode(text: str) -> str | None:
    match = FULL_POSTCODE.fullmatch(text)
    if match is None:
        text = NON_ALPHANUMERIC.sub("", text.upper())
        match = FULL_POSTCODE.fullmatch(text)
    if match:
        return f"{match[1]} {match[2]}"
    return text if OUTWARD_POSTCODE.fullmatch(text) else None


@lru_cache(maxsize=4096)
def _parse_line(raw_line: str) -> Line:
    text, postcode = clean_text(raw_line).strip(" ,."), None
    if text[-3:-2].isdigit() and (match := TRAILING_POSTCODE.search(text)):
        text, postcode = text[: match.start()], match[1].upper()
    return Line(text, text.casefold(), bool(STREET_LINE.search(text)), postcode)


def _append_line(lines: list[Line], line: Line) -> None:
    if not lines:
        lines.append(line)
    elif line.is_street and lines[-1].folded_text.startswith(f"{line.folded_text} "):
        # Some authorities put the whole address on one line and then repeat its parts.
        lines[-1] = line
    elif HOUSE_NUMBER.fullmatch(lines[-1].text):
        lines[-1] = _parse_line(f"{lines[-1].text} {line.text}")
    elif lines[-1].folded_text != line.folded_text:
        lines.append(line)


def _remove_business_name(lines: list[Line], business_name: str) -> None:
    remainder = lines[0].text[len(business_name) :]
    if not remainder and any(line.is_street for line in lines[1:]):
        del lines[0]
    elif re.match(r",? \d", remainder):
        lines[0] = _parse_line(remainder)


def _split_trailing_town(text: str, authority_name: str) -> tuple[str, list[str]]:
    street_address, _, last_word = text.rpartition(" ")
    is_town = last_word.casefold() in (*CITIES, authority_name.casefold())
    # "Museum of London" is a building.
    if is_town and street_address and not street_address.casefold().endswith((" of", " the")):
        return street_address.rstrip(","), [last_word]
    return text, []
