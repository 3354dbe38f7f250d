"""Name search. docs/search.md describes the design."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import column, text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.driver import DriverRow, DriverStatement
from placard.models import Place
from placard.places.summaries import SELECT_SUMMARIES, SummaryPage, get_summary_fields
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


async def search_places(
    connection: AsyncConnection, query: str, area_id: str | None, limit: int, offset: int
) -> SummaryPage:
    """Return one page of the places that match `query`, best first."""
    words = parse_query(query)
    if not words:
        return SummaryPage([], truncated=False)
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
    return SummaryPage(places, truncated=len(rows) > limit)


async def _fetch_rows(
    connection: AsyncConnection, parameters: Mapping[str, Any], row_count: int, offset: int
) -> list[DriverRow]:
    place_limit = offset + row_count
    limits = {
        "offset": offset,
        "place_limit": place_limit,
        "entry_limit": place_limit * MAX_NAMES_PER_PLACE,
    }
    return await SELECT_RANKED_SUMMARIES.fetch_rows(connection, {**parameters, **limits})
