"""How a name or an address becomes indexed words. Places and queries use the same functions."""

import re
from collections.abc import Iterable, Sequence
from functools import lru_cache

from placard.text import abbreviate_address_word, normalize_text

# Below the 255 characters that PostgreSQL's levenshtein functions accept.
MAX_TEXT_LENGTH = 200
MAX_NAMES_PER_PLACE = 4
HEAD_LENGTH = 2
# A word is indexed by its leading characters, so that a prefix is one exact GIN lookup.
TERM_LENGTH = 4
# A name word has a second term, because a query of one word has no other to narrow it.
LONG_TERM_LENGTH = 6
MIN_VOCABULARY_WORD_LENGTH = 3

# People add and omit these freely, so they do not take part in word matching.
STOP_WORDS = frozenset({"the", "and", "n", "ltd", "limited", "llc", "inc"})
# These are matched, but are in too many addresses for an index lookup to narrow a search.
UNINDEXED_ADDRESS_WORDS = frozenset({"st", "rd", "ave", "blvd", "s", "e", "w", "greater", "county"})
NUMBER_WORDS = (
    *("one", "two", "three", "four", "five", "six"),
    *("seven", "eight", "nine", "ten", "eleven", "twelve"),
)
DIGITS_BY_NUMBER_WORD = {word: str(number) for number, word in enumerate(NUMBER_WORDS, start=1)}
JOINED_UK_POSTCODE = re.compile(r"([a-z]{1,2}\d[a-z\d]?)(\d[a-z]{2})")


def normalize_search_text(text: str) -> str:
    return normalize_text(text)[:MAX_TEXT_LENGTH].rstrip()


def get_canonical_words(words: Iterable[str]) -> list[str]:
    """Return the forms under which the normalized `words` are matched, without stop words."""
    return " ".join(map(_get_canonical_form, words)).split()


def get_name_term(word: str) -> str:
    """Return the most selective term of every name word that starts with `word`."""
    return word[: LONG_TERM_LENGTH if len(word) >= LONG_TERM_LENGTH else TERM_LENGTH]


def list_name_terms(words: Sequence[str]) -> list[str]:
    long_terms = [word[:LONG_TERM_LENGTH] for word in words if len(word) >= LONG_TERM_LENGTH]
    return [word[:TERM_LENGTH] for word in words] + long_terms


def get_key_term(prefix: str) -> str:
    """Return the most selective term of every key that starts with `prefix`."""
    # Marked, because a short word of a query must not select all names that start with it.
    return f"^{prefix}" if len(prefix) < TERM_LENGTH else get_name_term(prefix)


def format_key_terms(name: str) -> str:
    """Return the terms of the normalized `name` as a key, with and without a leading "the"."""
    key = name.replace(" ", "")
    terms = _format_head_terms(key[:LONG_TERM_LENGTH])
    if name.startswith("the "):
        terms += " " + _format_head_terms(key.removeprefix("the")[:LONG_TERM_LENGTH])
    return terms


@lru_cache(maxsize=16_384)
def _format_head_terms(head: str) -> str:
    lengths = (*range(HEAD_LENGTH, TERM_LENGTH + 1), LONG_TERM_LENGTH)
    return " ".join([get_key_term(head[:length]) for length in lengths]) if head else ""


def get_address_term(word: str) -> str:
    return "@" + word[:TERM_LENGTH]


@lru_cache(maxsize=32_768)
def _get_canonical_form(word: str) -> str:
    """Return "st" for "street", "7" for "seven", "e1 6an" for "e16an" and "" for a stop word."""
    if word in STOP_WORDS:
        return ""
    if postcode := JOINED_UK_POSTCODE.fullmatch(word):
        # An inward code such as "2nd" is abbreviated like the ordinal that it resembles.
        return " ".join(map(abbreviate_address_word, postcode.groups()))
    return DIGITS_BY_NUMBER_WORD.get(word) or abbreviate_address_word(word)
