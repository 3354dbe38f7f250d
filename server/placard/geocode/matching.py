"""How well one index entry matches one reading of a query."""

from enum import IntEnum
from functools import lru_cache
from typing import NamedTuple

from placard.areas.catalog import AREAS_BY_ID
from placard.enums import GeocodeKind
from placard.geocode.addresses import DIRECTIONS, STREET_TYPES
from placard.geocode.query import Reading
from placard.geocode.repository import Candidate
from placard.text import normalize_address

# What people write after an address, besides the town and the area's own name.
COUNTRY_WORDS = "us usa united states uk kingdom england in near"
REGION_WORDS = {
    "us-nyc": "ny nyc",
    "us-chicago": "il illinois",
    "us-los-angeles": "la ca california",
    "us-las-vegas": "nv nevada",
    "us-king-county": "wa washington",
    "us-austin": "tx texas",
    "us-boston": "ma massachusetts",
}
POSTAL_TOWN_NAMES = {"Manhattan": "New York"}


class Precision(IntEnum):
    WHOLE_NAME = 0
    PREFIX = 1
    INNER_WORDS = 2


class Match(NamedTuple):
    unexplained_word_count: int
    """Words of the query that are neither the entry's name nor its surroundings."""
    precision: Precision
    locality_word_count: int


def match_candidate(reading: Reading, candidate: Candidate) -> Match | None:
    kind, entry_words = candidate.kind, candidate.key.split()
    if reading.house_number and kind is not GeocodeKind.STREET:
        return None
    if reading.is_postcode:
        is_equal = kind is GeocodeKind.POSTCODE and entry_words == reading.words
        return Match(0, Precision.WHOLE_NAME, 0) if is_equal else None
    if kind is GeocodeKind.POSTCODE and len(reading.words) == 1:
        entry_words = ["".join(entry_words)]

    matches = [_match_words(reading, 0, entry_words, candidate)]
    if kind is GeocodeKind.NEIGHBORHOOD:
        for start in range(1, len(entry_words)):
            if match := _match_words(reading, 0, entry_words[start:], candidate):
                matches.append(match._replace(precision=Precision.INNER_WORDS))
    # Either side may omit a street's direction.
    elif entry_words[0] in DIRECTIONS and len(entry_words) > 2:
        matches.append(_match_words(reading, 0, entry_words[1:], candidate))
    elif reading.words[0] in DIRECTIONS and len(reading.words) > 2:
        matches.append(_match_words(reading, 1, entry_words, candidate))
    return min(filter(None, matches), default=None)


def _match_words(
    reading: Reading, query_start: int, name_words: list[str], candidate: Candidate
) -> Match | None:
    """Match `name_words` at index `query_start`, and the rest of the query to the surroundings."""
    index, precision = query_start, Precision.WHOLE_NAME
    for word in name_words:
        if index < len(reading.words) and reading.words[index] == word:
            index += 1
        elif _is_prefix(reading, index, word):
            index, precision = index + 1, Precision.PREFIX
        else:
            break
    if index == query_start:
        return None
    omitted_words = name_words[index - query_start :]
    if index == len(reading.words) and not query_start:
        return Match(0, Precision.PREFIX if omitted_words else precision, 0)

    locality_words, area_words = _get_surrounding_words(candidate.area_id, candidate.locality)
    locality_count, unexplained_count = 0, query_start
    for remaining_index in range(index, len(reading.words)):
        if _is_among(reading, remaining_index, locality_words):
            locality_count += 1
        elif not _is_among(reading, remaining_index, area_words):
            unexplained_count += 1
    if not omitted_words:
        return Match(unexplained_count, precision, locality_count)
    # "milwaukee chicago" omits the type of Milwaukee Avenue, but "57 st" names another street.
    if unexplained_count or reading.words[index] in STREET_TYPES:
        return None
    return Match(0, Precision.INNER_WORDS, locality_count)


def _is_prefix(reading: Reading, index: int, word: str) -> bool:
    """Return whether the query's word at `index` is the last one and may become `word`."""
    return index == len(reading.words) - 1 and (
        word.startswith(reading.typed_words[index]) or word in reading.last_word_completions
    )


def _is_among(reading: Reading, index: int, words: frozenset[str]) -> bool:
    return reading.words[index] in words or any(_is_prefix(reading, index, word) for word in words)


@lru_cache(maxsize=4096)
def _get_surrounding_words(
    area_id: str, locality: str | None
) -> tuple[frozenset[str], frozenset[str]]:
    locality_text = f"{locality} {POSTAL_TOWN_NAMES.get(locality, '')}" if locality else ""
    area_text = f"{AREAS_BY_ID[area_id].name} {REGION_WORDS.get(area_id, '')} {COUNTRY_WORDS}"
    return (
        frozenset(normalize_address(locality_text).split()),
        frozenset(normalize_address(area_text).split()),
    )
