"""Name search. docs/search.md describes the design."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, column, false, text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.models import Place
from placard.places.schemas import PlaceList
from placard.places.summaries import SELECT_SUMMARIES, get_summary_fields
from placard.search.conditions import (
    HAS_ALL_WORDS,
    HAS_ALL_WORDS_IN_NAME,
    IS_EQUIVALENT_NAME,
    IS_NAME_PREFIX,
    IS_SIMILAR_NAME,
)
from placard.search.driver import DriverStatement
from placard.search.query import (
    build_name_parameters,
    build_word_parameters,
    get_typed_spellings,
    parse_query,
)
from placard.search.ranking import ENTRY_ORDER, RANKED_PLACES
from placard.search.spelling import fetch_spellings
from placard.search.words import MAX_NAMES_PER_PLACE

RANKED = text(RANKED_PLACES).columns(*map(column, ENTRY_ORDER.split(", "))).subquery("ranked")
SELECT_RANKED_SUMMARIES = DriverStatement(
    SELECT_SUMMARIES.join_from(Place, RANKED, RANKED.c.place_id == Place.id).order_by(*RANKED.c)
)

CLASSIFY_QUERY = text(f"""
    SELECT EXISTS (SELECT FROM search_names WHERE {IS_EQUIVALENT_NAME}) AS is_name,
           EXISTS (SELECT FROM search_names WHERE {IS_NAME_PREFIX})
           OR EXISTS (SELECT FROM search_entries WHERE {HAS_ALL_WORDS}) AS has_literal_match
""")
SELECT_LITERAL_MATCHES = text(f"""
    SELECT place_id FROM search_entries WHERE name IN (
        SELECT name FROM search_names WHERE ({IS_NAME_PREFIX}) OR {IS_EQUIVALENT_NAME}
    )
    UNION
    SELECT place_id FROM search_entries
    WHERE {HAS_ALL_WORDS} AND ({HAS_ALL_WORDS_IN_NAME} OR NOT :is_name)
""").columns(column("place_id"))
SELECT_MISSPELLED_MATCHES = text(f"""
    SELECT place_id FROM search_entries WHERE name IN (
        SELECT name FROM search_names WHERE {IS_SIMILAR_NAME}
    )
    UNION
    SELECT place_id FROM search_entries WHERE {HAS_ALL_WORDS}
""").columns(column("place_id"))


async def search_places(
    connection: AsyncConnection, query: str, area_id: str | None, limit: int, offset: int
) -> PlaceList:
    """Return one page of the places that match `query`, best first."""
    words = parse_query(query)
    if not words:
        return PlaceList(places=[], truncated=False)
    parameters = {
        "area_id": area_id,
        **build_name_parameters(query, words),
        **build_word_parameters(words, get_typed_spellings(words)),
    }
    rows = await _fetch_rows(connection, parameters, limit + 1, offset)
    # An empty later page can also be the end of the matches for the query as typed.
    if not rows and (offset == 0 or not await _fetch_rows(connection, parameters, 1, 0)):
        parameters |= build_word_parameters(words, await fetch_spellings(connection, words))
        rows = await _fetch_rows(connection, parameters, limit + 1, offset)
    places = [get_summary_fields(row) for row in rows[:limit]]
    return PlaceList.model_validate({"places": places, "truncated": len(rows) > limit})


async def _fetch_rows(
    connection: AsyncConnection, parameters: Mapping[str, Any], row_count: int, offset: int
) -> list[tuple[Any, ...]]:
    place_limit = offset + row_count
    limits = {
        "offset": offset,
        "place_limit": place_limit,
        "entry_limit": place_limit * MAX_NAMES_PER_PLACE,
    }
    return await SELECT_RANKED_SUMMARIES.fetch_rows(connection, {**parameters, **limits})


async def build_match_condition(connection: AsyncConnection, query: str) -> ColumnElement[bool]:
    """Return a condition on `places` that holds for the places that match `query`.

    The caller has its own order, which would put a weak match next door ahead of a good one. So
    misspellings match only if nothing else does, and addresses only if `query` is not a name.
    """
    words = parse_query(query)
    if not words:
        return false()
    parameters = build_name_parameters(query, words)
    parameters |= build_word_parameters(words, get_typed_spellings(words))
    is_name, has_literal_match = (await connection.execute(CLASSIFY_QUERY, parameters)).one()
    parameters |= {"is_name": is_name}
    if is_name or has_literal_match:
        matches = SELECT_LITERAL_MATCHES
    else:
        matches = SELECT_MISSPELLED_MATCHES
        parameters |= build_word_parameters(words, await fetch_spellings(connection, words))
    return Place.id.in_(matches.params(parameters))
