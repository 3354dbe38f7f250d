import datetime

from sqlalchemy import Connection, delete, func, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.events.models import Event
from placard.events.schemas import EventCreate

RETENTION = datetime.timedelta(days=90)


async def insert_event(connection: AsyncConnection, event: EventCreate) -> None:
    await connection.execute(insert(Event), {"install_id": event.install_id, "name": event.name})


def delete_expired_events(connection: Connection) -> int:
    """Delete the events older than `RETENTION`, and return their count."""
    statement = delete(Event).where(Event.received_at < func.now() - RETENTION)
    return connection.execute(statement).rowcount
