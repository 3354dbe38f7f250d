"""The places around a position."""

from operator import itemgetter
from typing import Any

from sqlalchemy import ColumnElement, Double, Integer, Select, bindparam, false, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.models import Place
from placard.places.models import PLACE_GEOGRAPHY
from placard.places.parameters import NearbyParameters
from placard.places.schemas import NearbyPlaceList
from placard.places.summaries import SELECT_SUMMARIES, get_summary_fields
from placard.search.repository import build_match_condition

ORIGIN = func.geography(
    func.ST_Point(bindparam("lng", type_=Double), bindparam("lat", type_=Double))
)
RADIUS = bindparam("radius", type_=Double)
ROW_COUNT = bindparam("row_count", type_=Integer)
USE_SPHEROID = false()

# Both are great-circle meters. The spatial index serves only the operator.
INDEXED_DISTANCE = PLACE_GEOGRAPHY.op("<->", return_type=Double)(ORIGIN).label("distance_meters")
COMPUTED_DISTANCE = func.ST_Distance(PLACE_GEOGRAPHY, ORIGIN, USE_SPHEROID).label("distance_meters")

# WITH TIES completes the last shared point, so that pages have no gaps and no repeats.
SELECT_NEAREST = (
    SELECT_SUMMARIES.add_columns(INDEXED_DISTANCE)
    .where(~Place.is_food_shop, func.ST_DWithin(PLACE_GEOGRAPHY, ORIGIN, RADIUS, USE_SPHEROID))
    .order_by(INDEXED_DISTANCE)
    .fetch(ROW_COUNT, with_ties=True)
)


def _select_nearest_matches(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Start from the matches: the spatial index would visit a whole city to find a rare name."""
    nearest = (
        select(Place.id, COMPUTED_DISTANCE)
        .where(~Place.is_food_shop, *conditions)
        .order_by(COMPUTED_DISTANCE, Place.id)
        .limit(ROW_COUNT)
        .subquery()
    )
    return (
        SELECT_SUMMARIES.add_columns(nearest.c.distance_meters)
        .join(nearest, nearest.c.id == Place.id)
        .where(nearest.c.distance_meters <= RADIUS)
    )


async def list_places_by_distance(
    connection: AsyncConnection, parameters: NearbyParameters
) -> NearbyPlaceList:
    conditions = [Place.verdict.in_(set(parameters.verdict))] if parameters.verdict else []
    if parameters.q is None:
        statement = SELECT_NEAREST.where(*conditions)
    else:
        match_condition = await build_match_condition(connection, parameters.q)
        statement = _select_nearest_matches(match_condition, *conditions)
    end = parameters.offset + parameters.limit
    values = parameters.model_dump(include={"lat", "lng", "radius"}) | {"row_count": end + 1}
    result = await connection.execute(statement, values)
    places = [get_summary_fields(row) | {"distance_meters": row.distance_meters} for row in result]
    places.sort(key=itemgetter("distance_meters", "id"))
    return NearbyPlaceList.model_validate(
        {"places": places[parameters.offset : end], "truncated": len(places) > end}
    )
