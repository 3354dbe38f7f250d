"""The places in a map view."""

from collections.abc import Sequence

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.enums import Verdict
from placard.geometry import BoundingBox
from placard.models import Place
from placard.places.schemas import PlaceList, PlaceSummary
from placard.places.summaries import SELECT_SUMMARIES, get_summary_fields

MAX_PLACE_COUNT = 300


async def list_places_in_bounds(
    connection: AsyncConnection, bbox: BoundingBox, verdicts: Sequence[Verdict]
) -> PlaceList:
    statement = (
        SELECT_SUMMARIES.where(
            Place.location.ST_Intersects(func.ST_MakeEnvelope(*bbox, 4326)),
            Place.verdict.in_(verdicts or list(Verdict)),
            ~Place.is_food_shop,
        )
        .order_by(func.md5(func.concat(Place.lat, ",", Place.lng)), Place.id)
        .limit(MAX_PLACE_COUNT + 1)
    )
    result = await connection.execute(statement)
    places = [PlaceSummary(**get_summary_fields(row)) for row in result]
    return PlaceList(places=places[:MAX_PLACE_COUNT], truncated=len(places) > MAX_PLACE_COUNT)
