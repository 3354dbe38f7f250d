"""The conversion of a typed query into the parameters of the search statements."""

from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple

from placard.search.words import (
    TERM_LENGTH,
    UNINDEXED_ADDRESS_WORDS,
    get_address_term,
    get_canonical_words,
    get_name_term,
    normalize_search_text,
)

MIN_MISSPELLED_KEY_LENGTH = 3


class Spelling(NamedTuple):
    """One way to match a word of the query."""

    words: tuple[str, ...]
    """Canonical words, of which an entry must have all."""
    is_prefix: bool = False


def parse_query(query: str) -> list[str]:
    """Return the normalized words of `query`, or none if it has only punctuation and symbols."""
    words = normalize_search_text(query).split()
    return [] if set(words) == {"and"} and "and" not in query.lower() else words


def list_transpositions(text: str) -> list[str]:
    return [
        text[:index] + text[index + 1] + text[index] + text[index + 2 :]
        for index in range(len(text) - 1)
    ]


def split_in_half(text: str) -> tuple[str, str]:
    """Return the first half of `text` and its reversed second half.

    One insertion, deletion or substitution leaves one of the two intact.
    """
    middle = (len(text) + 1) // 2
    return text[:middle], text[middle:][::-1]


def build_name_parameters(query: str, words: Sequence[str]) -> dict[str, Any]:
    """Return the parameters that match `query`, parsed as `words`, against whole names."""
    key = "".join(words)
    name = " ".join(words)
    bare_key = name.removeprefix("the ").removesuffix(" the").replace(" ", "")
    reversed_name = normalize_search_text(" ".join(reversed(query.split())))
    first_half, reversed_second_half = split_in_half(key)
    is_correctable = len(key) >= MIN_MISSPELLED_KEY_LENGTH
    return {
        "name": name,
        "key": key,
        "length": len(key),
        "equivalent_keys": [
            bare_key,
            f"the{bare_key}",
            f"{bare_key}the",
            reversed_name.replace(" ", ""),
        ],
        "transposed_keys": list_transpositions(key),
        "first_half": first_half if is_correctable else None,
        "reversed_half": reversed_second_half if is_correctable else None,
    }


def get_typed_spellings(words: Sequence[str]) -> dict[str, list[Spelling]]:
    """Return each canonical word of a query with its literal spelling."""
    return {
        word: [Spelling((word,), is_prefix=len(word) >= TERM_LENGTH)]
        for word in get_canonical_words(words)
    }


def build_word_parameters(
    words: Sequence[str], spellings_by_word: Mapping[str, Sequence[Spelling]]
) -> dict[str, Any]:
    """Return the parameters that match one spelling of every word against names and addresses."""
    groups = list(spellings_by_word.values())
    spellings = [spelling for group in groups for spelling in group]
    word_queries = [" | ".join(map(_format_spelling, group)) for group in groups]
    name_terms = {get_name_term(word) for spelling in spellings for word in spelling.words}
    term_queries = [" | ".join(name_terms)]
    if len(groups) > 1:
        term_queries += [
            " | ".join(map(_format_terms, group))
            for group in groups
            if all(map(_is_indexed, group))
        ]
    split_indexes = range(1, len(words))
    return {
        "terms": _join_with_and(term_queries) if groups else None,
        "all_words": _join_with_and(word_queries) if groups else None,
        "any_word": " | ".join(word_queries) if groups else None,
        "typed_words": list(spellings_by_word),
        "spelled_words": [word for spelling in spellings for word in spelling.words],
        "heads": [" ".join(words[:index]) for index in split_indexes],
        "tails": [f",{' '.join(get_canonical_words(words[index:]))}," for index in split_indexes],
    }


# Normalized words contain no character that the tsquery syntax interprets.
def _format_spelling(spelling: Spelling) -> str:
    return " & ".join(spelling.words) + (":*" if spelling.is_prefix else "")


def _format_terms(spelling: Spelling) -> str:
    return _join_with_and(
        [f"{get_name_term(word)} | {get_address_term(word)}" for word in spelling.words]
    )


def _join_with_and(queries: Sequence[str]) -> str:
    return "(" + ") & (".join(queries) + ")"


def _is_indexed(spelling: Spelling) -> bool:
    if spelling.is_prefix:
        return len(spelling.words[-1]) >= TERM_LENGTH
    return UNINDEXED_ADDRESS_WORDS.isdisjoint(spelling.words)
