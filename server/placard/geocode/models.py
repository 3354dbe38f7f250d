from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from placard.enums import GeocodeKind
from placard.models import Base


class GeocodeEntry(Base):
    """A street, postcode or town derived from places, or one name of a neighborhood."""

    __tablename__ = "geocode_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    partition_id: Mapped[str | None] = mapped_column(index=True)
    neighborhood_id: Mapped[str | None] = mapped_column(
        ForeignKey("neighborhoods.id", ondelete="CASCADE"), index=True
    )
    area_id: Mapped[str]
    kind: Mapped[GeocodeKind]
    key: Mapped[str] = mapped_column(index=True)
    """The normalized name, each word followed by a space: "n milwaukee ave "."""
    short_key: Mapped[str] = mapped_column(index=True)
    """The part of `key` that people type alone: "milwaukee "."""
    name: Mapped[str]
    locality: Mapped[str | None]
    weight: Mapped[int]
    """The number of places. A constant for a neighborhood, which is counted when it matches."""
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]
    points: Mapped[dict[str, list[float]] | None] = mapped_column(JSONB)
    """Latitude and longitude by a street's house numbers or a UK postcode sector's units."""
