from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from placard.models import Base


class NeighborhoodPart(Base):
    """A small piece of a boundary. Testing a point against one is far cheaper than the whole."""

    __tablename__ = "neighborhood_parts"

    neighborhood_id: Mapped[str] = mapped_column(
        ForeignKey("neighborhoods.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    area_id: Mapped[str]
    polygon: Mapped[WKBElement] = mapped_column(Geometry(srid=4326))


class NeighborhoodCount(Base):
    """The verdicts of one partition's places in a neighborhood, without food shops.

    Keyed by partition, so that a load recounts only its own places.
    """

    __tablename__ = "neighborhood_counts"

    neighborhood_id: Mapped[str] = mapped_column(
        ForeignKey("neighborhoods.id", ondelete="CASCADE"), primary_key=True
    )
    partition_id: Mapped[str] = mapped_column(primary_key=True)
    clean: Mapped[int]
    mid: Mapped[int]
    cooked: Mapped[int]
    unrated: Mapped[int]
