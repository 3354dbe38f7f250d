"""The stored inspection data. The schema changes only through migrations.

The bulk-loaded tables have no foreign keys: the loaders are their only writers and keep them
consistent, and a check per row would cost more than the load itself. `placard.spatial_columns` adds
the PostGIS columns.
"""

import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import (
    JSON,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    SmallInteger,
    Text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from placard.enums import Category, PlaceStatus, Verdict


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        # Byte order: keys compare faster, and sorting does not depend on the database's locale.
        str: Text(collation="C"),
        datetime.datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


class Area(Base):
    """The stored state of an area that `placard.areas.catalog` defines."""

    __tablename__ = "areas"

    id: Mapped[str] = mapped_column(primary_key=True)
    last_refreshed_at: Mapped[datetime.datetime | None]


class PartitionLoad(Base):
    """The last successful load of a partition, written in the same transaction as its places."""

    __tablename__ = "partition_loads"

    partition_id: Mapped[str] = mapped_column(primary_key=True)
    feed_version: Mapped[str | None]
    verdict_version: Mapped[int] = mapped_column(SmallInteger)
    place_count: Mapped[int]
    rated_count: Mapped[int]
    inspection_count: Mapped[int]
    violation_count: Mapped[int]
    added_count: Mapped[int]
    changed_count: Mapped[int]
    removed_count: Mapped[int]
    rejected_count: Mapped[int]
    unknown_value_counts: Mapped[dict[str, int]] = mapped_column(JSONB)
    """Occurrences by field name."""
    newest_inspection_date: Mapped[datetime.date | None]


class SourceRun(Base):
    """The outcome of the latest runs of a source, from which the metrics are read."""

    __tablename__ = "source_runs"

    source_id: Mapped[str] = mapped_column(primary_key=True)
    last_finished_at: Mapped[datetime.datetime]
    last_success_at: Mapped[datetime.datetime | None]
    duration_seconds: Mapped[float]
    failed_partition_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))


class Neighborhood(Base):
    __tablename__ = "neighborhoods"

    id: Mapped[str] = mapped_column(primary_key=True)
    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"), index=True)
    name: Mapped[str]
    """Readable and unique within the area; a UK ward includes its borough."""
    min_place_count: Mapped[int] = mapped_column(SmallInteger, server_default="0")
    """With fewer places, the neighborhood is neither listed nor geocoded."""
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]


class Place(Base):
    __tablename__ = "places"

    id: Mapped[str] = mapped_column(primary_key=True)
    area_id: Mapped[str]
    partition_id: Mapped[str] = mapped_column(index=True)
    source_record_id: Mapped[str]
    """The source's current key, which differs from the one in `id` after a reissue."""
    name: Mapped[str]
    alternative_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    category: Mapped[Category]
    is_food_shop: Mapped[bool]
    street_address: Mapped[str]
    locality: Mapped[str | None]
    postcode: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    neighborhood_id: Mapped[str | None]
    source_grade: Mapped[str | None]
    source_score: Mapped[int | None]
    verdict: Mapped[Verdict]
    verdict_version: Mapped[int] = mapped_column(SmallInteger)
    status: Mapped[PlaceStatus]
    inspection_date: Mapped[datetime.date | None]
    component_scores: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    has_history: Mapped[bool]
    has_violations: Mapped[bool]
    content_digest: Mapped[bytes]
    """A hash of the place and its history, by which a reload finds the unchanged places."""
    updated_at: Mapped[datetime.datetime]


class Inspection(Base):
    __tablename__ = "inspections"

    place_id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    """0 is the newest inspection of the place."""
    date: Mapped[datetime.date]
    type: Mapped[str | None]
    grade: Mapped[str | None]
    score: Mapped[int | None]
    result: Mapped[str | None]
    violations: Mapped[list[tuple[str | None, str, bool | None]] | None] = mapped_column(
        JSON(none_as_null=True)
    )
    """The code, description and criticality of each. NULL if the source does not publish them."""
