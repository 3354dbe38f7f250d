import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from placard.events.schemas import EventName
from placard.models import Base


class Event(Base):
    __tablename__ = "events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    install_id: Mapped[UUID]
    name: Mapped[EventName]
    received_at: Mapped[datetime.datetime] = mapped_column(server_default=func.now(), index=True)
