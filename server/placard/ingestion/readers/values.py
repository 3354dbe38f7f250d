"""Conversions of single feed values."""

import re
from contextlib import suppress
from datetime import date
from functools import lru_cache

from placard.casing import capitalize_name
from placard.geometry import Coordinates
from placard.text import collapse_whitespace

US_DATE = re.compile(r"(\d{1,2})/(\d{1,2})/(\d{4})\b")
KEY = re.compile(r"[\w-]+", re.ASCII)
FORMATTED_NUMBER = re.compile(r"(?:\d+|\d{1,3}(?:,\d{3})+)(?:\.0+)?", re.ASCII)
ZIP_CODE = re.compile(r"(\d{5})(?:-?\d{4}|-|\.0+)?")
ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d(?!\d)")
# A portal's export can group thousands, or write a decimal comma.
SCORE = re.compile(r"(-?\d{1,4}|\d,(?!000)\d{3})(?:[.,]0*)?")


def clean_text(text: str) -> str:
    """Collapse whitespace and drop NUL characters, which PostgreSQL cannot store."""
    return collapse_whitespace(text.replace("\0", ""))


@lru_cache(maxsize=1024)
def clean_label(text: str) -> str:
    """`clean_text` for a column with few distinct values, which then share one string each."""
    return clean_text(text)


def parse_key(text: str) -> str:
    """Parse an identifier. A portal may format a numeric one as 40,829,150 or 40829150.00."""
    if text.isascii() and text.isalnum():
        return text
    key = text.strip()
    if FORMATTED_NUMBER.fullmatch(key):
        return key.partition(".")[0].replace(",", "")
    if KEY.fullmatch(key):
        return key
    raise ValueError("invalid key")


def parse_required_text(text: str, field_name: str) -> str:
    if value := clean_text(text):
        return value
    raise ValueError(f"missing {field_name}")


@lru_cache(maxsize=16_384)
def parse_date(text: str) -> date:
    """Parse the calendar date of an ISO timestamp, or the MM/DD/YYYY of a US portal's export."""
    text = text.strip()
    with suppress(ValueError):
        if match := ISO_DATE.match(text):
            return date.fromisoformat(match[0])
        if match := US_DATE.match(text):
            month, day, year = map(int, match.groups())
            return date(year, month, day)
    raise ValueError("invalid date")


@lru_cache(maxsize=1024)
def parse_score(text: str) -> int | None:
    """Parse a whole number such as "96" or "96.000000". An empty `text` is None."""
    text = text.strip()
    if not text:
        return None
    if match := SCORE.fullmatch(text):
        return int(match[1].replace(",", ""))
    raise ValueError("invalid score")


def parse_coordinates(lat: object, lng: object) -> Coordinates | None:
    """Return None for a missing or invalid point, and for 0, which feeds use for unknown."""
    try:
        # A portal's browser export writes decimal commas under some locales.
        latitude, longitude = float(str(lat).replace(",", ".")), float(str(lng).replace(",", "."))
    except ValueError:
        return None
    is_valid = latitude != 0 and -90 <= latitude <= 90 and -180 <= longitude <= 180
    return Coordinates(latitude, longitude) if is_valid else None


def parse_zip_code(text: str) -> str | None:
    """Return the five digits of a ZIP or ZIP+4 code, or None for any other `text`."""
    match = ZIP_CODE.fullmatch(text.strip())
    return match[1] if match else None


@lru_cache(maxsize=4096)
def format_locality(text: str) -> str | None:
    """Give each town one spelling, whether the feed writes SEATTLE, seattle or Seattle."""
    return capitalize_name(clean_text(text).strip(" .,;/")) or None


def select_alternative_names(name: str, *candidates: str) -> tuple[str, ...]:
    """Return the distinct, non-empty `candidates` that differ from `name`, in sorted order."""
    if candidates == (name,):
        return ()
    names_by_folded_name = {text.casefold(): text for text in sorted(map(clean_text, candidates))}
    return tuple(
        text for folded, text in names_by_folded_name.items() if text and folded != name.casefold()
    )
