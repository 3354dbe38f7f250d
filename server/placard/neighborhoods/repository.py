from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from placard import models
from placard.areas.schemas import Neighborhood, VerdictCounts
from placard.neighborhoods.models import NeighborhoodCount

STORED = models.Neighborhood
CLEAN, MID, COOKED, UNRATED = (
    func.coalesce(func.sum(column), 0)
    for column in (
        NeighborhoodCount.clean,
        NeighborhoodCount.mid,
        NeighborhoodCount.cooked,
        NeighborhoodCount.unrated,
    )
)
SELECT_NEIGHBORHOODS = (
    select(STORED.id, STORED.name, STORED.west, STORED.south, STORED.east, STORED.north)
    .add_columns(CLEAN, MID, COOKED, UNRATED)
    .outerjoin(NeighborhoodCount)
    .where(STORED.area_id == bindparam("area_id"))
    .group_by(STORED.id)
    .having(STORED.min_place_count <= CLEAN + MID + COOKED + UNRATED)
    # An ID is the normalized name, so this order ignores case and accents.
    .order_by(STORED.id)
)


async def get_neighborhoods(connection: AsyncConnection, area_id: str) -> list[Neighborhood]:
    rows = await connection.execute(SELECT_NEIGHBORHOODS, {"area_id": area_id})
    return [
        Neighborhood(
            id=neighborhood_id,
            area_id=area_id,
            name=name,
            bbox=(west, south, east, north),
            verdict_counts=VerdictCounts(clean=clean, mid=mid, cooked=cooked, unrated=unrated),
        )
        for neighborhood_id, name, west, south, east, north, clean, mid, cooked, unrated in rows
    ]
