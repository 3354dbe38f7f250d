"""The readings of typed text, and the index keys that each can match."""

import re
from dataclasses import dataclass
from functools import cached_property

from placard.geocode.addresses import (
    DIRECTIONS,
    HOUSE_NUMBER,
    TERMINAL_STREET_TYPES,
    US_POSTCODE,
    format_house_number,
    remove_units,
)
from placard.text import (
    ADDRESS_ABBREVIATIONS,
    abbreviate_address_word,
    collapse_whitespace,
    normalize_address,
    normalize_text,
)

MAX_NAME_WORD_COUNT = 8
ADDRESS_ENDING = r"(?:[ ,]+(?:london|uk|united kingdom|us|usa|united states))*[ ,.]*$"
TRAILING_UK_POSTCODE = re.compile(
    r"\b([a-z]{1,2}\d[a-z\d]?) ?(\d)([a-z]{1,2})" + ADDRESS_ENDING, re.IGNORECASE
)
TRAILING_US_POSTCODE = re.compile(rf"\b{US_POSTCODE.pattern}{ADDRESS_ENDING}", re.IGNORECASE)
PARTIAL_ORDINAL = re.compile(r"(\d+)[snrt]")


@dataclass(frozen=True)
class Reading:
    """One interpretation of a query: a name, possibly followed by words that say where it is."""

    typed_words: tuple[str, ...]
    house_number: str | None = None
    is_postcode: bool = False
    postcode_unit: str = ""

    @cached_property
    def words(self) -> list[str]:
        return [abbreviate_address_word(word) for word in self.typed_words]

    @cached_property
    def last_word_completions(self) -> set[str]:
        """The abbreviated words that the last word may be the start of: "sq" for "squa"."""
        last_word = self.typed_words[-1]
        completions = {
            abbreviation
            for word, abbreviation in ADDRESS_ABBREVIATIONS.items()
            if word.startswith(last_word)
        }
        if ordinal := PARTIAL_ORDINAL.fullmatch(last_word):
            completions.add(ordinal[1])
        return completions | {self.words[-1]}

    def list_key_prefixes(self) -> set[str]:
        """Return the prefixes of the keys that the query is still spelling out."""
        head = "".join(f"{word} " for word in self.words[:-1])
        last_word = self.typed_words[-1]
        return {head + last_word} | {
            f"{head}{word} "
            for word in self.last_word_completions
            if not word.startswith(last_word)
        }

    def list_short_keys(self) -> set[str]:
        """Return the short keys that the query has spelled out in full."""
        words = self.words[:MAX_NAME_WORD_COUNT]
        starts = (0, 1) if words[0] in DIRECTIONS else (0,)
        return {
            " ".join(words[start:end]) + " "
            for start in starts
            for end in range(start + 1, len(words) + 1)
        }


def parse_query(query: str) -> list[Reading]:
    """Return every reading of `query`: "8 mile rd" is a street, or number 8 of Mile Road."""
    text = remove_units(collapse_whitespace(query))
    readings = []
    if match := TRAILING_UK_POSTCODE.search(text):
        sector = (match[1].lower(), match[2])
        readings.append(Reading(sector, is_postcode=True, postcode_unit=match[3].upper()))
    elif match := TRAILING_US_POSTCODE.search(text):
        readings.append(Reading((match[1],), is_postcode=True))
    if match:
        text = text[: match.start()]
    words = tuple(normalize_text(text).split())
    readings.append(Reading(words))
    if words[:1] == ("the",):
        readings.append(Reading(words[1:]))
    elif len(words) == 2 and "".join(words).isalpha():
        readings.append(Reading(("".join(words),)))  # "o hare", "so ho"
    if number := HOUSE_NUMBER.search(text):
        street_words = normalize_text(text[number.end() :]).split()
        address = Reading(tuple(street_words), format_house_number(number))
        # In "w 57" and "57 st" the number is the name of the street.
        follows_direction = normalize_address(text[: number.start()]) in DIRECTIONS
        if not follows_direction and " ".join(address.words) not in TERMINAL_STREET_TYPES:
            readings.append(address)
    return [reading for reading in readings if reading.typed_words]
