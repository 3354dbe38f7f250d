"""How well one index entry matches one reading of a query."""

from enum import IntEnum
from functools import lru_cache
from typing import NamedTuple

from placard.areas.catalog import AREAS_BY_ID
from placard.geocode.addresses import DIRECTIONS
from placard.geocode.query import Reading
from placard.geocode.schemas import GeocodeKind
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
    WHOLE_WORDS = 1
    PREFIX = 2
    INNER_WORDS = 3


class Match(NamedTuple):
    unexplained_word_count: int
    """Words of the query that are neither the entry's name nor its surroundings."""
    locality_word_count: int
    precision: Precision


def match_entry(
    reading: Reading, kind: GeocodeKind, key: str, area_id: str, locality: str | None
) -> Match | None:
    if reading.house_number and kind is not GeocodeKind.STREET:
        return None
    entry_words = key.split()
    if reading.is_postcode:
        is_equal = kind is GeocodeKind.POSTCODE and entry_words == reading.words
        return Match(0, 0, Precision.WHOLE_NAME) if is_equal else None
    if kind is GeocodeKind.POSTCODE and len(reading.words) == 1:
        entry_words = ["".join(entry_words)]
    matches = (
        _match_words(reading, query_start, entry_words, entry_start, area_id, locality)
        for query_start, entry_start in _list_alignments(reading.words, entry_words, kind)
    )
    return min(filter(None, matches), default=None)


def _list_alignments(
    query_words: list[str], entry_words: list[str], kind: GeocodeKind
) -> list[tuple[int, int]]:
    """Return the indexes in the query and in the entry at which the two names may start."""
    if kind is GeocodeKind.NEIGHBORHOOD:
        return [(0, index) for index in range(len(entry_words))]
    alignments = [(0, 0)]
    # Either side may omit a street's direction.
    if entry_words[0] in DIRECTIONS and len(entry_words) > 2:
        alignments.append((0, 1))
    elif query_words[0] in DIRECTIONS and len(query_words) > 2:
        alignments.append((1, 0))
    return alignments


def _match_words(
    reading: Reading,
    query_start: int,
    entry_words: list[str],
    entry_start: int,
    area_id: str,
    locality: str | None,
) -> Match | None:
    index, precision = query_start, Precision.WHOLE_NAME
    is_name_finished = True
    for entry_word in entry_words[entry_start:]:
        if index < len(reading.words) and reading.words[index] == entry_word:
            index += 1
        elif _is_prefix(reading, index, entry_word):
            index, precision = index + 1, Precision.PREFIX
        else:
            is_name_finished, precision = False, max(precision, Precision.WHOLE_WORDS)
            break
    if index == query_start:
        return None
    if query_start or (entry_start and entry_words[entry_start - 1] not in DIRECTIONS):
        precision = Precision.INNER_WORDS

    locality_words, area_words = _get_surrounding_words(area_id, locality)
    locality_count = unexplained_count = 0
    for remaining_index in range(index, len(reading.words)):
        if _is_among(reading, remaining_index, locality_words):
            locality_count += 1
        elif not _is_among(reading, remaining_index, area_words):
            unexplained_count += 1
    if unexplained_count and not is_name_finished:
        return None
    return Match(unexplained_count, locality_count, precision)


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
