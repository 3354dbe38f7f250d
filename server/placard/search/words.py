"""How a name or an address becomes indexed words. Places and queries use the same functions."""

from collections.abc import Iterable
from functools import lru_cache

from placard.text import abbreviate_address_word, normalize_text

# Below the 255 characters that PostgreSQL's levenshtein functions accept.
MAX_TEXT_LENGTH = 200
MAX_NAMES_PER_PLACE = 4
# A word is indexed by this many leading characters, so a prefix is one exact GIN lookup.
TERM_LENGTH = 4
MIN_VOCABULARY_WORD_LENGTH = 3

# People add and omit these freely, so they do not take part in word matching.
STOP_WORDS = frozenset({"the", "and", "n", "ltd", "limited", "llc", "inc"})
# These are matched, but are in too many addresses for an index lookup to narrow a search.
UNINDEXED_ADDRESS_WORDS = frozenset({"st", "rd", "ave", "blvd", "greater", "county"})
NUMBER_WORDS = (
    *("one", "two", "three", "four", "five", "six"),
    *("seven", "eight", "nine", "ten", "eleven", "twelve"),
)
DIGITS_BY_NUMBER_WORD = {word: str(number) for number, word in enumerate(NUMBER_WORDS, start=1)}


def normalize_search_text(text: str) -> str:
    return normalize_text(text)[:MAX_TEXT_LENGTH].rstrip()


@lru_cache(maxsize=32_768)
def get_canonical_word(word: str) -> str:
    """Return the spelling under which `word` is matched: "st" for "street", "7" for "seven"."""
    return DIGITS_BY_NUMBER_WORD.get(word) or abbreviate_address_word(word)


def get_canonical_words(words: Iterable[str]) -> list[str]:
    return [get_canonical_word(word) for word in words if word not in STOP_WORDS]


def get_name_term(word: str) -> str:
    return word[:TERM_LENGTH]


def get_address_term(word: str) -> str:
    return "@" + word[:TERM_LENGTH]
