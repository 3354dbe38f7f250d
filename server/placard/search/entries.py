"""The conversion of a place into rows of `search_entries`."""

import re
from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache
from typing import NamedTuple

from placard.areas.catalog import AREAS_BY_ID
from placard.areas.informal_names import get_informal_names
from placard.search.cells import format_position_terms
from placard.search.words import (
    MAX_NAMES_PER_PLACE,
    MIN_VOCABULARY_WORD_LENGTH,
    UNINDEXED_ADDRESS_WORDS,
    format_key_terms,
    get_address_term,
    get_canonical_words,
    list_name_terms,
    normalize_search_text,
)

# One line of an address, after any house number: "12", "12a" or "12 - 14", but not "5th".
ADDRESS_LINE = re.compile(r"\s*(\d+[a-zA-Z]?(?:\s*[-/&]\s*\d+[a-zA-Z]?)*\s)?([^,]+)")
AREA_ALIASES = {"us-nyc": "NYC", "us-los-angeles": "LA"}
FOOD_SHOP_PRIORITY = 1
ALTERNATIVE_NAME_PRIORITY = 2


class SearchablePlace(NamedTuple):
    id: str
    area_id: str
    name: str
    alternative_names: Sequence[str]
    is_food_shop: bool
    lat: float | None
    lng: float | None
    street_address: str
    locality: str | None
    postcode: str | None
    neighborhood_name: str | None


class Entry(NamedTuple):
    """A `SearchEntry` as text. Normalized words contain no character of the tsvector syntax."""

    place_id: str
    name: str
    priority: int
    area_id: str
    name_words: str
    words: str
    terms: str
    address_parts: str


class EntryBatch(NamedTuple):
    entries: list[Entry]
    vocabulary: set[str]
    """The words of `entries` that can correct a misspelling."""


def create_entry_batch(places: Iterable[SearchablePlace]) -> EntryBatch:
    entries = [entry for place in places for entry in _generate_entries(place)]
    words = set(" ".join([entry.words for entry in entries]).split())
    vocabulary = {
        word for word in words if len(word) >= MIN_VOCABULARY_WORD_LENGTH and word.isalpha()
    }
    return EntryBatch(entries, vocabulary)


def _generate_entries(place: SearchablePlace) -> Iterator[Entry]:
    """Yield one entry per distinct name of `place`."""
    address_parts, address_terms = _parse_address(place)
    address_words = address_parts.replace(",", " ")
    priority = shop_priority = FOOD_SHOP_PRIORITY if place.is_food_shop else 0
    names = dict.fromkeys(map(normalize_search_text, [place.name, *place.alternative_names]))
    for name in list(names)[:MAX_NAMES_PER_PLACE]:
        canonical_words = get_canonical_words(name.split())
        name_words = " ".join(canonical_words)
        words = name_words + address_words
        terms = " ".join([*list_name_terms(canonical_words), address_terms])
        if place.lat is not None and place.lng is not None and not place.is_food_shop:
            # Only a nearby search looks these up.
            terms += f" {format_key_terms(name)} {format_position_terms(place.lat, place.lng)}"
        yield Entry(
            place.id, name, priority, place.area_id, name_words, words, terms, address_parts
        )
        priority = shop_priority + ALTERNATIVE_NAME_PRIORITY


def _parse_address(place: SearchablePlace) -> tuple[str, str]:
    """Return the value of `address_parts` and the terms of an address."""
    parts, terms = _parse_region(place.area_id, place.locality, place.neighborhood_name)
    lines = [*ADDRESS_LINE.findall(place.street_address), ("", place.postcode or "")]
    for house_number, street in lines:
        street_words, street_terms = _parse_address_part(street)
        parts += f",{street_words}"
        terms += f" {street_terms}"
        if house_number:
            number_words, number_terms = _parse_address_part(house_number)
            parts += f",{number_words} {street_words}"
            terms += f" {number_terms}"
    return f",{parts},", terms


@lru_cache(maxsize=4096)
def _parse_region(
    area_id: str, locality: str | None, neighborhood_name: str | None
) -> tuple[str, str]:
    names = {AREAS_BY_ID[area_id].name, AREA_ALIASES.get(area_id), locality, neighborhood_name}
    names.update(get_informal_names(area_id, neighborhood_name))
    parts, terms = zip(*map(_parse_address_part, sorted(filter(None, names))), strict=True)
    return ",".join(parts), " ".join(terms)


@lru_cache(maxsize=16_384)
def _parse_address_part(text: str) -> tuple[str, str]:
    """Return the canonical words and the terms of `text`."""
    words = get_canonical_words(normalize_search_text(text).split())
    terms = [get_address_term(word) for word in words if word not in UNINDEXED_ADDRESS_WORDS]
    return " ".join(words), " ".join(terms)
