"""The street, house number and postcode in address text, from a feed or from a query."""

import re
from functools import lru_cache
from typing import NamedTuple

from placard.casing import capitalize_name
from placard.text import normalize_address

# The three word sets hold the spellings that `normalize_address` returns.
DIRECTIONS = frozenset({"n", "s", "e", "w", "ne", "nw", "se", "sw"})
# Text after one of these is a unit or a town.
TERMINAL_STREET_TYPES = frozenset(
    {"st", "ave", "blvd", "rd", "ln", "dr", "pl", "ct", "sq", "way", "pkwy", "hwy", "expy"}
    | {"fwy", "tpke", "trl", "cir", "cres", "ter", "plz", "gdns"}
)
# These also occur inside names, as in "Golders Green Road".
STREET_TYPES = TERMINAL_STREET_TYPES | frozenset(
    {"hill", "green", "grove", "parade", "row", "walk", "close", "mews", "yard", "gate"}
    | {"passage", "approach", "broadway", "rise", "vale", "quay", "wharf", "loop"}
)
MAX_UNNUMBERED_WORD_COUNT = 4

UNIT = re.compile(
    r"(?:\b(?:units?|suites?|ste|apt|flat|kiosk|stall|bldg|spc|rm)\b[\s.#]*|#\s*)"
    r"(?:\S*\d[^\s,]*|[a-z]{1,2}\b)",
    re.IGNORECASE,
)
HOUSE_NUMBER = re.compile(
    r"(?<![^\s,])(\d{1,6})[a-z]?(?: ?[-/] ?(\d{1,6})[a-z]?)?(?: 1/2)?[ ,]+(?=[^\s,])",
    re.IGNORECASE | re.ASCII,
)
PLAIN_ADDRESS = re.compile(r"([0-9]{1,6}) ([A-Za-z][A-Za-z ']*)(?:,|$)")
# In "12, High Street" the comma does not end a line.
LINE_SEPARATOR = re.compile(r"(?<!^\d)(?<!^\d\d)(?<!^\d\d\d),")
CARDINAL_STREET_NUMBER = re.compile(r"\b\d{1,3}(?= (?:St|Street|Ave|Avenue|Road|Drive|Place)\b)")
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd"}
UK_POSTCODE = re.compile(r"([A-Z]{1,2}\d[A-Z\d]?) ?(\d)([A-Z]{2})")
US_POSTCODE = re.compile(r"(\d{5})(?:[- ]?\d{4})?")

_normalize_word = lru_cache(maxsize=16_384)(normalize_address)


class Street(NamedTuple):
    name: str
    key: str
    has_type: bool


def get_house_number_value(house_number: str, locality: str | None) -> int:
    """Read "40-24" as 4024 in Queens, where it is one number, and elsewhere as a range."""
    if "-" not in house_number:
        return int(house_number)
    first_part, second_part = house_number.split("-")
    is_queens = locality is not None and locality.startswith("Queens")
    return int(first_part + second_part if is_queens else first_part)


def format_house_number(match: re.Match[str]) -> str:
    """Return "12" or "12-14" for a match of HOUSE_NUMBER."""
    return f"{match[1]}-{match[2]}" if match[2] else match[1]


def remove_units(text: str) -> str:
    return UNIT.sub(",", text)


def parse_street_address(street_address: str) -> tuple[Street, str | None] | None:
    """Return the street among the comma-separated lines of `street_address`, if it has one."""
    # Most addresses start with a number and a street, and need no search for units.
    plain = PLAIN_ADDRESS.match(street_address)
    if plain and (street := parse_street(plain[2])) and street.has_type:
        return street, plain[1]
    lines = LINE_SEPARATOR.split(remove_units(street_address))
    untyped_match = None
    for line in lines:
        number = HOUSE_NUMBER.search(line)
        street = parse_street(line[number.end() :] if number else line)
        if street is None:
            continue
        if number is None:
            # A longer line begins with the name of a building.
            if street.has_type and street.key.count(" ") < MAX_UNNUMBERED_WORD_COUNT:
                return street, None
        elif street.has_type:
            return street, format_house_number(number)
        elif not line[: number.start()].strip():
            untyped_match = untyped_match or (street, format_house_number(number))
    return untyped_match


@lru_cache(maxsize=16_384)
def parse_street(text: str) -> Street | None:
    """Return the street at the start of `text`, without a unit or town that follows it."""
    words = [(word, key) for word in text.split() if (key := _normalize_word(word))]
    keys = [key for _, key in words]
    if keys[-1:] == ["london"]:
        keys.pop()
    if not any(map(str.isalpha, "".join(keys))):
        return None
    # A type in first position is part of the name: "St Marks Place", "W Avenue K".
    name_start = 1 if keys[0] in DIRECTIONS else 0
    type_indexes = (
        index for index in range(name_start + 1, len(keys)) if keys[index] in TERMINAL_STREET_TYPES
    )
    end = next(type_indexes, len(keys) - 1) + 1
    if keys[0] == "ave" and len(keys) > 1 and len(keys[1]) == 1:
        end = 2  # "Avenue A"
    while end < len(keys) and keys[end] in TERMINAL_STREET_TYPES:
        end += 1
    has_type = end > 1 and keys[end - 1] in STREET_TYPES
    if end < len(keys) and keys[end] in DIRECTIONS:
        end += 1
    return Street(" ".join(word for word, _ in words[:end]), " ".join(keys[:end]), has_type)


def format_street_name(name: str) -> str:
    """Return "West 57th Street" for "WEST 57 STREET"."""
    return CARDINAL_STREET_NUMBER.sub(_format_ordinal, capitalize_name(name))


def _format_ordinal(match: re.Match[str]) -> str:
    number = int(match[0])
    suffix = "th" if 11 <= number % 100 <= 13 else ORDINAL_SUFFIXES.get(number % 10, "th")
    return f"{number}{suffix}"


def shorten_street_key(key: str) -> str:
    """Return `key` without its directions and type: "milwaukee" for "n milwaukee ave"."""
    words = key.split()
    for trailing_words in (DIRECTIONS, STREET_TYPES):
        if len(words) > 1 and words[-1] in trailing_words:
            words.pop()
    if len(words) > 1 and words[0] in DIRECTIONS:
        del words[0]
    return " ".join(words)
