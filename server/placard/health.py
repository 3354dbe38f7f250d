"""The readiness probe."""

from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from placard.caching import forbid_caching
from placard.database import DatabaseConnection
from placard.errors import DatabaseUnavailableError, describe_errors
from placard.models import Area
from placard.schemas import ApiModel

SELECT_ANY_AREA = select(Area.id).limit(1)

router = APIRouter(tags=["health"], responses=describe_errors(DatabaseUnavailableError))


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(connection: DatabaseConnection, response: Response) -> Health:
    """Succeed when the database is reachable and migrated."""
    forbid_caching(response)
    await connection.execute(SELECT_ANY_AREA)
    return Health(status="ok")
