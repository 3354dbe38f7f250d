"""The places around a position."""

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.enums import Verdict
from placard.models import Place
from placard.places.parameters import NearbyParameters
from placard.places.schemas import NearbyPlace, NearbyPlaceList
from placard.places.summaries import SELECT_SUMMARIES, get_summary_fields


async def list_places_by_distance(
    connection: AsyncConnection, parameters: NearbyParameters
) -> NearbyPlaceList:
    origin = func.geography(func.ST_Point(parameters.lng, parameters.lat, 4326))
    distance = func.ST_Distance(func.geography(Place.location), origin)
    statement = (
        SELECT_SUMMARIES.add_columns(distance.label("distance_meters"))
        .where(
            distance <= parameters.radius,
            Place.verdict.in_(parameters.verdict or list(Verdict)),
            ~Place.is_food_shop,
        )
        .order_by(distance, Place.id)
        .limit(parameters.limit + 1)
        .offset(parameters.offset)
    )
    if parameters.q is not None:
        statement = statement.where(Place.name.icontains(parameters.q, autoescape=True))
    result = await connection.execute(statement)
    places = [NearbyPlace(**get_summary_fields(row)) for row in result]
    return NearbyPlaceList(
        places=places[: parameters.limit], truncated=len(places) > parameters.limit
    )
