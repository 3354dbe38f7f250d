from typing import Annotated

import msgspec
from fastapi import APIRouter, Path, Query, Request, Response

from placard.caching import forbid_caching
from placard.database import DatabaseConnection, open_connection
from placard.errors import (
    DatabaseUnavailableError,
    InvalidParameterError,
    PlaceNotFoundError,
    describe_errors,
)
from placard.places.bounds import list_places_in_bounds
from placard.places.detail import get_place_detail
from placard.places.nearby import list_places_by_distance
from placard.places.parameters import NearbyParameters, PlaceListParameters, parse_bounding_box
from placard.places.schemas import NearbyPlaceList, PlaceDetail, PlaceList
from placard.places.summaries import SummaryPage
from placard.search.repository import search_places

router = APIRouter(
    prefix="/places",
    tags=["places"],
    responses=describe_errors(InvalidParameterError, DatabaseUnavailableError),
)


class SummaryPageResponse(Response):
    media_type = "application/json"

    def render(self, content: SummaryPage) -> bytes:
        return msgspec.json.encode(content)


@router.get("", response_model=PlaceList)
async def list_places(
    parameters: Annotated[PlaceListParameters, Query()], request: Request
) -> Response:
    """Search by name with `q`, or list the places in `bbox`. Exactly one of the two is required."""
    # Not a dependency, whose resolution would add about 5% to the time of a search.
    async with open_connection(request) as connection:
        if parameters.bbox is not None:
            bbox = parse_bounding_box(parameters.bbox)
            page = await list_places_in_bounds(connection, bbox, parameters.verdict)
        else:
            assert parameters.q is not None
            page = await search_places(
                connection, parameters.q, parameters.area_id, parameters.limit, parameters.offset
            )
    return SummaryPageResponse(page)


@router.get("/nearby", response_model=NearbyPlaceList)
async def list_nearby_places(
    parameters: Annotated[NearbyParameters, Query()], connection: DatabaseConnection
) -> Response:
    """List the places within `radius` meters, nearest first. No cache stores the response."""
    response = SummaryPageResponse(await list_places_by_distance(connection, parameters))
    forbid_caching(response)
    return response


@router.get("/{id}", responses=describe_errors(PlaceNotFoundError))
async def get_place(
    place_id: Annotated[str, Path(alias="id", examples=["nyc-1"])], connection: DatabaseConnection
) -> PlaceDetail:
    """Return a place with its grade and its inspection history."""
    return await get_place_detail(connection, place_id)
