"""Which places match a query, without ranking, for a caller that has its own order."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

from sqlalchemy import Subquery, TextClause, column, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.search.conditions import (
    HAS_ALL_WORDS,
    HAS_ALL_WORDS_IN_NAME,
    IS_EQUIVALENT_NAME,
    IS_NAME_PREFIX,
    IS_SIMILAR_NAME,
)
from placard.search.query import (
    build_name_parameters,
    build_word_parameters,
    get_typed_spellings,
    parse_query,
)
from placard.search.spelling import fetch_spellings
from placard.search.words import HEAD_LENGTH


class MatchRule(NamedTuple):
    """Two equivalent forms of one rule."""

    matches: Subquery
    """The `place_id` of every match, possibly repeated, found through the search index."""
    is_match: TextClause
    """A test of the current row of `places`, whose cost does not depend on the match count."""


def _create_rule(name_condition: str, word_condition: str) -> MatchRule:
    matches = text(f"""
        SELECT place_id FROM search_names JOIN search_entries USING (name) WHERE {name_condition}
        UNION ALL
        SELECT place_id FROM search_entries WHERE {word_condition}
    """)
    # Computing the columns of `search_names` is cheaper than a second index lookup.
    is_match = text(f"""(
        SELECT bool_or(({name_condition}) OR ({word_condition}))
        FROM search_entries,
            LATERAL (SELECT replace(name, ' ', '') AS key) AS keys,
            LATERAL (
                SELECT length(key) AS key_length, reverse(key) AS reversed_key,
                       left(key, {HEAD_LENGTH}) AS key_head
            ) AS key_parts
        WHERE place_id = places.id
    )""")
    return MatchRule(matches.columns(column("place_id")).subquery(), is_match)


# Not EXISTS, for which a generic plan scans the table in the hope of an early row.
IS_QUERY_A_NAME = f"(SELECT count(*) > 0 FROM search_names WHERE {IS_EQUIVALENT_NAME})"
LITERAL_RULE = _create_rule(
    f"({IS_NAME_PREFIX}) OR {IS_EQUIVALENT_NAME}",
    f"{HAS_ALL_WORDS} AND ({HAS_ALL_WORDS_IN_NAME} OR NOT {IS_QUERY_A_NAME})",
)
MISSPELLING_RULE = _create_rule(IS_SIMILAR_NAME, HAS_ALL_WORDS)


class Matches(NamedTuple):
    rule: MatchRule
    parameters: Mapping[str, object]
    """The values for the bound parameters of `rule`."""
    first_ids: Sequence[str]


async def _apply_rule(
    connection: AsyncConnection, rule: MatchRule, parameters: Mapping[str, object], limit: int
) -> Matches:
    ids = await connection.scalars(select(rule.matches).limit(limit), parameters)
    return Matches(rule, parameters, ids.all())


async def find_matches(connection: AsyncConnection, query: str, limit: int) -> Matches:
    """Return the rule that applies to `query`, and up to `limit` of the place IDs that it finds.

    The caller's order would put a weak match next door ahead of a good one. So misspellings
    match only if nothing else does, and addresses only if `query` is not a name.
    """
    words = parse_query(query)
    if not words:
        return Matches(LITERAL_RULE, {}, [])
    parameters = build_name_parameters(query, words)
    parameters |= build_word_parameters(words, get_typed_spellings(words))
    matches = await _apply_rule(connection, LITERAL_RULE, parameters, limit)
    if matches.first_ids:
        return matches
    parameters |= build_word_parameters(words, await fetch_spellings(connection, words))
    return await _apply_rule(connection, MISSPELLING_RULE, parameters, limit)
