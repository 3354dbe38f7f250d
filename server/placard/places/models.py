"""The spatial indexes behind the map and the nearby list."""

from sqlalchemy import Computed, Index, SmallInteger, func, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from placard.enums import Verdict
from placard.models import Base, Place
from placard.spatial_columns import PLACE_LOCATION

BANDS_PER_DEGREE = 64
PLACE_GEOGRAPHY = func.geography(PLACE_LOCATION)
MID_AND_COOKED = (Verdict.MID, Verdict.COOKED)
# Literals, because a generic plan cannot match bound parameters to the predicate of an index.
IS_MID_OR_COOKED = Place.verdict.in_(
    [literal_column(f"'{verdict.value}'") for verdict in MID_AND_COOKED]
)

Index(
    "ix_places_geography",
    PLACE_GEOGRAPHY,
    postgresql_using="gist",
    postgresql_where=~Place.is_food_shop,
)
# About a tenth of the places have these verdicts, so their filters skip most of the full index.
Index(
    "ix_places_geography_mid_or_cooked",
    PLACE_GEOGRAPHY,
    postgresql_using="gist",
    postgresql_where=~Place.is_food_shop & IS_MID_OR_COOKED,
)
Index("ix_places_lat_lng", Place.lat, Place.lng, postgresql_where=~Place.is_food_shop)


class MapPoint(Base):
    """The places of one partition and verdict at one position. See `placard.places.map_points`."""

    __tablename__ = "map_points"
    __table_args__ = (
        Index(
            None,
            "verdict",
            "level",
            "band",
            "lng",
            "lat",
            postgresql_include=["priority", "place_count"],
        ),
    )

    partition_id: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)
    verdict: Mapped[Verdict] = mapped_column(primary_key=True)
    level: Mapped[int] = mapped_column(SmallInteger)
    """The coarsest grid in which this position represents its cell."""
    priority: Mapped[int]
    """A hash of the position, which orders the points of one level."""
    place_count: Mapped[int]
    band: Mapped[int] = mapped_column(
        SmallInteger, Computed(f"floor(lat * {BANDS_PER_DEGREE})", persisted=True)
    )
    """A range of latitudes, within which the index orders the points by longitude."""
