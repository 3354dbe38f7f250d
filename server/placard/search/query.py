"""The conversion of a typed query into the parameters of the search statements."""

from collections.abc import Callable, Mapping, Sequence
from typing import Any, NamedTuple

from placard.array_literals import format_array
from placard.search.words import (
    HEAD_LENGTH,
    TERM_LENGTH,
    UNINDEXED_ADDRESS_WORDS,
    get_address_term,
    get_canonical_words,
    get_key_term,
    get_name_term,
    normalize_search_text,
)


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


def list_article_variants(words: Sequence[str]) -> list[str]:
    """Return the key of `words` without "the", and with a leading and a trailing one."""
    bare_key = " ".join(words).removeprefix("the ").removesuffix(" the").replace(" ", "")
    return [bare_key, f"the{bare_key}", f"{bare_key}the"]


def build_name_parameters(query: str, words: Sequence[str]) -> dict[str, Any]:
    """Return the parameters that match `query`, parsed as `words`, against whole names."""
    key = "".join(words)
    name = " ".join(words)
    reversed_key = normalize_search_text(" ".join(reversed(query.split()))).replace(" ", "")
    equivalent_keys = [*list_article_variants(words), reversed_key]
    first_half, reversed_second_half = split_in_half(key)
    fragments = {
        "first_half": first_half,
        "reversed_second_half": reversed_second_half,
        "head": key[:HEAD_LENGTH],
        "reversed_tail": key[HEAD_LENGTH:][::-1],
    }
    return {
        "name": name,
        "key": key,
        "length": len(key),
        "equivalent_keys": format_array(equivalent_keys),
        "similar_keys": format_array(equivalent_keys + list_transpositions(key)),
        # NULL selects no name: nearly every short name is one edit from two characters.
        **(fragments if len(key) > HEAD_LENGTH else dict.fromkeys(fragments)),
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
    word_queries, term_queries, name_term_queries, spelled_words = [], [], [], []
    for spellings in spellings_by_word.values():
        group_words = [word for spelling in spellings for word in spelling.words]
        spelled_words += group_words
        word_queries.append("|".join([_format_words(spelling) for spelling in spellings]))
        name_terms = "|".join([_format_term(spelling, get_name_term) for spelling in spellings])
        name_term_queries.append(name_terms)
        if len(spellings_by_word) > 1 and UNINDEXED_ADDRESS_WORDS.isdisjoint(group_words):
            address_terms = [_format_term(spelling, get_address_term) for spelling in spellings]
            term_queries.append("|".join([name_terms, *address_terms]))
    any_name_term = "|".join(name_term_queries) or None
    # Three words select few enough entries. With fewer words, a condition is repeated.
    lookups: Sequence[str | None] = term_queries * 2 or (any_name_term, any_name_term)
    indexes = range(1, len(words))
    tails = [" ".join(get_canonical_words(words[index:])) for index in indexes]
    return {
        "first_terms": lookups[0],
        "second_terms": lookups[1],
        "last_terms": lookups[-1],
        "name_terms": any_name_term,
        "all_words": "&".join([f"({query})" for query in word_queries]) or None,
        "any_word": "|".join(word_queries) or None,
        "typed_words": format_array(spellings_by_word),
        "spelled_words": format_array(spelled_words),
        # Each way to read the query as a name and then an address.
        "leading_names": format_array([" ".join(words[:index]) for index in indexes]),
        "trailing_parts": format_array([f",{tail}," for tail in tails]),
    }


def build_match_parameters(
    words: Sequence[str],
    accepted_keys: Sequence[str],
    spellings_by_word: Mapping[str, Sequence[Spelling]],
) -> dict[str, Any]:
    """Return the word parameters, and one tsquery for a superset of the name and word matches."""
    parameters = build_word_parameters(words, spellings_by_word)
    prefix = "".join(words)
    alternatives = {get_key_term(key) for key in (prefix, *accepted_keys) if key}
    if len(prefix) < HEAD_LENGTH:
        alternatives.add(f"{get_key_term(prefix)}:*")
    if spellings_by_word:
        lookups = {parameters[f"{name}_terms"] for name in ("first", "second", "last", "name")}
        alternatives.add("&".join([f"({lookup})" for lookup in lookups]))
    return parameters | {
        "accepted_keys": format_array(accepted_keys),
        "candidate_terms": "|".join(alternatives),
    }


# Normalized text contains no character that the tsquery syntax interprets.
def _format_words(spelling: Spelling) -> str:
    return "&".join(spelling.words) + (":*" if spelling.is_prefix else "")


def _format_term(spelling: Spelling, get_term: Callable[[str], str]) -> str:
    word = max(spelling.words, key=len)
    return get_term(word) + (":*" if spelling.is_prefix and len(word) < TERM_LENGTH else "")
