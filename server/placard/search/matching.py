"""Which places match a query, without ranking, for a caller that has its own order."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import bindparam, column, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.driver import DriverStatement
from placard.search.conditions import (
    HAS_ALL_WORDS,
    HAS_ALL_WORDS_IN_NAME,
    IS_EQUIVALENT_NAME,
    IS_NAME_PREFIX,
    IS_SIMILAR_NAME,
)
from placard.search.models import SearchName
from placard.search.query import (
    build_match_parameters,
    build_name_parameters,
    get_typed_spellings,
    list_article_variants,
    parse_query,
)
from placard.search.spelling import fetch_spellings

# Not EXISTS, for which a generic plan scans the table in the hope of an early row.
IS_QUERY_A_NAME = f"(SELECT count(*) > 0 FROM search_names WHERE {IS_EQUIVALENT_NAME})"
IS_NAME_MATCH = f"(({IS_NAME_PREFIX}) OR key = ANY(:accepted_keys))"
IS_WORD_MATCH = f"{HAS_ALL_WORDS} AND ({HAS_ALL_WORDS_IN_NAME} OR NOT {IS_QUERY_A_NAME})"

# Can repeat a place.
ALL_MATCHES = (
    text(f"""
        SELECT place_id FROM search_names JOIN search_entries USING (name) WHERE {IS_NAME_MATCH}
        UNION ALL
        SELECT place_id FROM search_entries WHERE {IS_WORD_MATCH}
    """)
    .columns(column("place_id"))
    .subquery()
)
# The `cells` parameter is the query of a `placard.search.cells.Cover`.
MATCHES_IN_CELLS = (
    text(f"""
        SELECT place_id FROM search_entries, LATERAL (SELECT replace(name, ' ', '') AS key) AS keys
        WHERE terms @@ :cells AND terms @@ :candidate_terms AND ({IS_NAME_MATCH} OR {IS_WORD_MATCH})
    """)
    .columns(column("place_id"))
    .subquery()
)
SELECT_FIRST_MATCHES = DriverStatement(select(ALL_MATCHES).limit(bindparam("limit")))
SELECT_SIMILAR_KEYS = DriverStatement(select(SearchName.key).where(text(IS_SIMILAR_NAME)))


class Matches(NamedTuple):
    parameters: dict[str, Any]
    """The values for the bound parameters of `MATCHES_IN_CELLS`, except `cells`."""
    first_ids: Sequence[str]


async def find_matches(connection: AsyncConnection, query: str, limit: int) -> Matches:
    """Return the parameters that match `query`, and up to `limit` of the place IDs that they find.

    The caller's order would put a weak match next door ahead of a good one. So misspellings
    match only if nothing else does, and addresses only if `query` is not a name.
    """
    words = parse_query(query)
    if not words:
        return Matches({}, [])
    # Not the reversed key, which the words match in any order.
    keys, spellings = list_article_variants(words), get_typed_spellings(words)
    parameters = {"limit": limit, **build_name_parameters(query, words)}
    parameters |= build_match_parameters(words, keys, spellings)
    rows = await SELECT_FIRST_MATCHES.fetch_rows(connection, parameters)
    if not rows:
        keys = [key for (key,) in await SELECT_SIMILAR_KEYS.fetch_rows(connection, parameters)]
        parameters |= build_match_parameters(words, keys, await fetch_spellings(connection, words))
        rows = await SELECT_FIRST_MATCHES.fetch_rows(connection, parameters)
    return Matches(parameters, [place_id for (place_id,) in rows])
