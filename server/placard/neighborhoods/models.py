from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from placard.models import Base


class NeighborhoodPart(Base):
    """A small piece of a boundary, repeated for each grid cell that its bounding box overlaps.

    Testing a point against a piece is far cheaper than against the whole, and a B-tree lookup of
    the point's cell takes a quarter of the time of a spatial index scan.
    """

    __tablename__ = "neighborhood_parts"

    cell_x: Mapped[int] = mapped_column(primary_key=True)
    cell_y: Mapped[int] = mapped_column(primary_key=True)
    neighborhood_id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    area_id: Mapped[str]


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
