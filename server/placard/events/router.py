from fastapi import APIRouter

from placard.database import DatabaseConnection
from placard.errors import (
    BodyTooLargeError,
    DatabaseUnavailableError,
    InvalidParameterError,
    RateLimitError,
    describe_errors,
)
from placard.events.repository import insert_event
from placard.events.schemas import EventCreate

router = APIRouter(
    tags=["events"],
    responses=describe_errors(
        BodyTooLargeError, InvalidParameterError, RateLimitError, DatabaseUnavailableError
    ),
)


@router.post("/events", status_code=204)
async def create_event(event: EventCreate, connection: DatabaseConnection) -> None:
    """Record one anonymous usage event."""
    await insert_event(connection, event)
