from typing import Annotated

from fastapi import APIRouter, Query

from placard.database import DatabaseConnection
from placard.errors import DatabaseUnavailableError, InvalidParameterError, describe_errors
from placard.geocode.schemas import GeocodeResultList
from placard.geocode.service import geocode_text
from placard.parameters import AreaId, QueryText
from placard.schemas import ApiModel

router = APIRouter(
    tags=["geocode"], responses=describe_errors(InvalidParameterError, DatabaseUnavailableError)
)


class GeocodeParameters(ApiModel):
    q: QueryText
    """A neighborhood, street, address or postcode. The last word may be incomplete."""
    area_id: AreaId | None = None
    """Ranks this area's results first. Other areas still match."""


@router.get("/geocode")
async def geocode_query(
    parameters: Annotated[GeocodeParameters, Query()], connection: DatabaseConnection
) -> GeocodeResultList:
    """Return up to 8 locations from the stored boundaries and place addresses, best first."""
    results = await geocode_text(connection, parameters.q, parameters.area_id)
    return GeocodeResultList(results=results)
