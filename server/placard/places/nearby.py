"""The places around a position."""

from operator import itemgetter

from sqlalchemy import Double, Integer, bindparam, false, func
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
# Great-circle meters, which the index returns in ascending order.
DISTANCE = PLACE_GEOGRAPHY.op("<->", return_type=Double)(ORIGIN).label("distance_meters")

# WITH TIES completes the last shared point, so that pages have no gaps and no repeats.
SELECT_NEAREST = (
    SELECT_SUMMARIES.add_columns(DISTANCE)
    .where(
        ~Place.is_food_shop,
        func.ST_DWithin(PLACE_GEOGRAPHY, ORIGIN, bindparam("radius", type_=Double), false()),
    )
    .order_by(DISTANCE)
    .fetch(bindparam("row_count", type_=Integer), with_ties=True)
)


async def list_places_by_distance(
    connection: AsyncConnection, parameters: NearbyParameters
) -> NearbyPlaceList:
    statement = SELECT_NEAREST
    if parameters.verdict:
        statement = statement.where(Place.verdict.in_(set(parameters.verdict)))
    if parameters.q is not None:
        statement = statement.where(await build_match_condition(connection, parameters.q))
    end = parameters.offset + parameters.limit
    result = await connection.execute(
        statement,
        {
            "lat": parameters.lat,
            "lng": parameters.lng,
            "radius": parameters.radius,
            "row_count": end + 1,
        },
    )
    places = [get_summary_fields(row) | {"distance_meters": row.distance_meters} for row in result]
    places.sort(key=itemgetter("distance_meters", "id"))
    return NearbyPlaceList.model_validate(
        {"places": places[parameters.offset : end], "truncated": len(places) > end}
    )
