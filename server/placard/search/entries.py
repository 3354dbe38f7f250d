"""The conversion of a place into rows of `search_entries`."""

import re
from collections.abc import Iterator
from functools import lru_cache
from typing import NamedTuple

from placard.areas.catalog import AREAS_BY_ID
from placard.search.words import (
    MAX_NAMES_PER_PLACE,
    UNINDEXED_ADDRESS_WORDS,
    get_address_term,
    get_canonical_words,
    get_name_term,
    normalize_search_text,
)

# One line of an address, after any house number: "12", "12a" or "12 - 14", but not "5th".
ADDRESS_LINE = re.compile(r"\s*(\d+[a-zA-Z]?(?:\s*[-/&]\s*\d+[a-zA-Z]?)*\s)?([^,]+)")
AREA_ALIASES = {"us-nyc": "NYC", "us-los-angeles": "LA"}
FOOD_SHOP_PRIORITY = 1
ALTERNATIVE_NAME_PRIORITY = 2


class IndexedPlace(NamedTuple):
    id: str
    area_id: str
    name: str
    alternative_names: list[str]
    is_food_shop: bool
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


class AddressPart(NamedTuple):
    words: str
    terms: str


def generate_entries(place: IndexedPlace) -> Iterator[Entry]:
    """Yield one entry per distinct name of `place`."""
    parts = []
    numbered_lines = []
    for house_number, street in ADDRESS_LINE.findall(place.street_address):
        parts.append(_parse_address_part(street))
        if house_number:
            parts.append(_parse_address_part(house_number))
            numbered_lines.append(f"{parts[-1].words} {parts[-2].words}")
    parts += map(_parse_address_part, _list_regions(place))
    address_words, address_terms = zip(*dict.fromkeys(parts), strict=True)

    names = dict.fromkeys(map(normalize_search_text, [place.name, *place.alternative_names]))
    priority = FOOD_SHOP_PRIORITY if place.is_food_shop else 0
    for index, name in enumerate(list(names)[:MAX_NAMES_PER_PLACE]):
        name_words = get_canonical_words(name.split())
        yield Entry(
            place_id=place.id,
            name=name,
            priority=priority + ALTERNATIVE_NAME_PRIORITY if index > 0 else priority,
            area_id=place.area_id,
            name_words=" ".join(name_words),
            words=" ".join([*name_words, *address_words]),
            terms=" ".join([*map(get_name_term, name_words), *address_terms]),
            address_parts=f",{','.join([*numbered_lines, *address_words])},",
        )


def _list_regions(place: IndexedPlace) -> list[str]:
    regions = (
        place.postcode,
        place.postcode and place.postcode.replace(" ", ""),
        place.locality,
        place.neighborhood_name,
        AREAS_BY_ID[place.area_id].name,
        AREA_ALIASES.get(place.area_id),
    )
    return [region for region in regions if region]


@lru_cache(maxsize=16_384)
def _parse_address_part(text: str) -> AddressPart:
    words = get_canonical_words(normalize_search_text(text).split())
    terms = [get_address_term(word) for word in words if word not in UNINDEXED_ADDRESS_WORDS]
    return AddressPart(" ".join(words), " ".join(terms))
