"""Other spellings of a query's words, tried when the query as typed matches nothing."""

from collections.abc import Iterable, Sequence
from itertools import pairwise
from string import ascii_lowercase

from rapidfuzz.distance import OSA
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.search.conditions import format_prefix_test
from placard.search.query import Spelling, get_typed_spellings, list_transpositions, split_in_half
from placard.search.words import DIGITS_BY_NUMBER_WORD, get_canonical_words
from placard.text import ADDRESS_ABBREVIATIONS

MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
# These bound the work for one query.
MAX_CORRECTED_WORD_COUNT = 6
MAX_WORD_COUNT_FOR_KNOWN_WORDS = 4
# The vocabulary holds the canonical forms of these, not the words themselves.
REPLACED_WORDS = (*ADDRESS_ABBREVIATIONS, *DIGITS_BY_NUMBER_WORD)

SELECT_CANDIDATES = text(f"""
    SELECT candidate.word
    FROM unnest(
             CAST(:words AS text[]), CAST(:max_distances AS integer[]),
             CAST(:first_halves AS text[]), CAST(:reversed_second_halves AS text[])
         ) AS typed (word, max_distance, first_half, reversed_second_half),
         LATERAL (
             SELECT word FROM search_words WHERE {format_prefix_test("word", "first_half")}
             UNION ALL
             SELECT word FROM search_words
             WHERE {format_prefix_test("reversed_word", "reversed_second_half")}
         ) AS candidate
    WHERE levenshtein_less_equal(candidate.word, typed.word, max_distance) <= max_distance
    UNION
    SELECT word FROM search_words WHERE word = ANY(:exact_words)
""")


async def fetch_spellings(
    connection: AsyncConnection, words: Sequence[str]
) -> dict[str, list[Spelling]]:
    """Return each canonical word of a query with its corrected, split and joined spellings."""
    spellings = get_typed_spellings(words)
    long_words = [word for word in spellings if len(word) >= MIN_LENGTH_FOR_ONE_EDIT]
    correctable_words = list(filter(str.isalpha, long_words))[:MAX_CORRECTED_WORD_COUNT]
    pairs_by_joined_word = {"".join(pair): pair for pair in pairwise(words)}
    candidates = await _fetch_candidates(connection, correctable_words, pairs_by_joined_word)
    suspect_words = [word for word in correctable_words if word not in candidates]
    # A misspelling can be a known word, but an unknown word is the likelier cause.
    if not suspect_words and len(spellings) <= MAX_WORD_COUNT_FOR_KNOWN_WORDS:
        suspect_words = correctable_words
    for word in suspect_words:
        spellings[word] += _list_corrections(word, [*candidates, *REPLACED_WORDS])
        spellings[word] += [
            Spelling(parts) for parts in _list_splits(word) if candidates.issuperset(parts)
        ]
    for joined_word in candidates.intersection(pairs_by_joined_word):
        for word in get_canonical_words(pairs_by_joined_word[joined_word]):
            spellings[word] += _list_spellings([joined_word])
    if words[-1] in spellings:
        spellings[words[-1]] += _list_completions(words[-1])
    # A lone letter is often a stray keystroke or stands for "&".
    return {word: group for word, group in spellings.items() if not _is_lone_letter(word)}


def _is_lone_letter(word: str) -> bool:
    return len(word) == 1 and word in ascii_lowercase


async def _fetch_candidates(
    connection: AsyncConnection, words: Sequence[str], joined_words: Iterable[str]
) -> set[str]:
    """Return the known words among `joined_words`, and those similar to or part of `words`."""
    halves = list(map(split_in_half, words))
    parameters = {
        "words": words,
        "max_distances": list(map(_get_max_distance, words)),
        "first_halves": [first_half for first_half, _ in halves],
        "reversed_second_halves": [second_half for _, second_half in halves],
        "exact_words": [
            *joined_words,
            *(transposed for word in words for transposed in list_transpositions(word)),
            *(part for word in words for parts in _list_splits(word) for part in parts),
        ],
    }
    return set(await connection.scalars(SELECT_CANDIDATES, parameters))


def _get_max_distance(word: str) -> int:
    return 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1


def _list_corrections(word: str, candidates: Iterable[str]) -> list[Spelling]:
    max_distance = _get_max_distance(word)
    return _list_spellings(
        candidate for candidate in candidates if 0 < OSA.distance(word, candidate) <= max_distance
    )


def _list_splits(word: str) -> list[tuple[str, str]]:
    return [(word[:index], word[index:]) for index in range(1, len(word))]


def _list_completions(prefix: str) -> list[Spelling]:
    replaced_words = (word for word in REPLACED_WORDS if word.startswith(prefix))
    return [Spelling((prefix,), is_prefix=True), *_list_spellings(replaced_words)]


def _list_spellings(words: Iterable[str]) -> list[Spelling]:
    canonical_forms = (get_canonical_words([word]) for word in words)
    return [Spelling(tuple(form)) for form in canonical_forms if form]
