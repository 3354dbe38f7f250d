from fastapi import APIRouter

from placard.areas.repository import get_areas
from placard.areas.schemas import Area
from placard.database import DatabaseConnection
from placard.errors import DatabaseUnavailableError, describe_errors

router = APIRouter(
    prefix="/areas", tags=["areas"], responses=describe_errors(DatabaseUnavailableError)
)


@router.get("")
async def list_areas(connection: DatabaseConnection) -> list[Area]:
    """List the covered areas with their grading scales, attribution and last refresh."""
    return await get_areas(connection)
