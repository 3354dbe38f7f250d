from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.models import Place
from placard.places.schemas import PlaceList, PlaceSummary
from placard.places.summaries import SELECT_SUMMARIES, get_summary_fields


async def search_places(
    connection: AsyncConnection, query: str, area_id: str | None, limit: int, offset: int
) -> PlaceList:
    statement = SELECT_SUMMARIES.where(await build_match_condition(connection, query))
    if area_id is not None:
        statement = statement.where(Place.area_id == area_id)
    result = await connection.execute(statement.order_by(Place.id).limit(limit + 1).offset(offset))
    places = [PlaceSummary(**get_summary_fields(row)) for row in result]
    return PlaceList(places=places[:limit], truncated=len(places) > limit)


async def build_match_condition(connection: AsyncConnection, query: str) -> ColumnElement[bool]:
    """Return a condition on `places` that holds for every place that matches `query`."""
    return Place.name.icontains(query, autoescape=True)
