from fastapi import APIRouter

from placard.database import DatabaseConnection
from placard.errors import (
    DatabaseUnavailableError,
    InvalidParameterError,
    RateLimitError,
    describe_errors,
)
from placard.events.repository import MAX_INSTALL_EVENT_COUNT, MAX_TOTAL_EVENT_COUNT, insert_event
from placard.events.schemas import EventCreate

MAX_BODY_BYTES = 512

router = APIRouter(
    tags=["events"],
    responses=describe_errors(InvalidParameterError, RateLimitError, DatabaseUnavailableError),
)


@router.post(
    "/events",
    status_code=204,
    max_body_size=MAX_BODY_BYTES,
    description=f"Record one anonymous usage event. At most {MAX_INSTALL_EVENT_COUNT} events a "
    f"minute per install, and {MAX_TOTAL_EVENT_COUNT} a minute in total.",
    responses={
        413: {
            "description": f"The body is over {MAX_BODY_BYTES} bytes.",
            "content": {"text/plain": {"schema": {"type": "string"}}},
        }
    },
)
async def create_event(event: EventCreate, connection: DatabaseConnection) -> None:
    await insert_event(connection, event)
