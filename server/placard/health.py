"""The readiness probe."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from placard.database import DatabaseConnection
from placard.errors import DatabaseUnavailableError, describe_errors
from placard.models import Area
from placard.schemas import ApiModel

router = APIRouter(tags=["health"], responses=describe_errors(DatabaseUnavailableError))


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(connection: DatabaseConnection) -> Health:
    """Succeed when the database is reachable and migrated."""
    await connection.execute(select(Area.id).limit(1))
    return Health(status="ok")
