from fastapi import APIRouter

from placard.areas.catalog import AREAS_BY_ID
from placard.areas.schemas import Neighborhood
from placard.database import DatabaseConnection
from placard.errors import (
    AreaNotFoundError,
    DatabaseUnavailableError,
    InvalidParameterError,
    describe_errors,
)
from placard.neighborhoods.repository import get_neighborhoods

router = APIRouter(
    tags=["areas"],
    responses=describe_errors(AreaNotFoundError, InvalidParameterError, DatabaseUnavailableError),
)


@router.get("/areas/{id}/neighborhoods")
async def list_neighborhoods(id: str, connection: DatabaseConnection) -> list[Neighborhood]:
    """List an area's neighborhoods by name. The verdict counts exclude food shops."""
    if id not in AREAS_BY_ID:
        raise AreaNotFoundError(f"No area has the ID {id!r}.")
    return await get_neighborhoods(connection, id)
