import datetime

from sqlalchemy import Connection, bindparam, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.errors import RateLimitError
from placard.events.models import Event
from placard.events.schemas import EventCreate

RETENTION = datetime.timedelta(days=90)
RATE_LIMIT_WINDOW = datetime.timedelta(minutes=1)
MAX_INSTALL_EVENT_COUNT = 60
# A client chooses its install ID, so only a total bounds the size of the table.
MAX_TOTAL_EVENT_COUNT = 1200

# Counting in the database makes the limits hold across API processes.
SELECT_RECENT_COUNTS = select(
    func.count().filter(Event.install_id == bindparam("install_id")), func.count()
).where(Event.received_at > func.now() - RATE_LIMIT_WINDOW)


async def insert_event(connection: AsyncConnection, event: EventCreate) -> None:
    counts = await connection.execute(SELECT_RECENT_COUNTS, {"install_id": event.install_id})
    install_count, total_count = counts.one()
    if install_count >= MAX_INSTALL_EVENT_COUNT or total_count >= MAX_TOTAL_EVENT_COUNT:
        raise RateLimitError("Too many events in the last minute.")
    await connection.execute(insert(Event), {"install_id": event.install_id, "name": event.name})


def delete_expired_events(connection: Connection) -> int:
    """Delete the events older than `RETENTION`, and return their count."""
    statement = delete(Event).where(Event.received_at < func.now() - RETENTION)
    return connection.execute(statement).rowcount
