"""The stored state of ingestion runs."""

import datetime
from collections.abc import Collection

from sqlalchemy import Connection, func, select, update
from sqlalchemy.dialects.postgresql import insert

from placard.grading.rules import VERDICT_VERSION
from placard.ingestion.results import SourceResult
from placard.ingestion.source import Source
from placard.models import Area, PartitionLoad, SourceRun


def fetch_current_versions(connection: Connection) -> dict[str, str | None]:
    """Return the feed version of each partition that was loaded under the current verdict rules."""
    query = select(PartitionLoad.partition_id, PartitionLoad.feed_version).where(
        PartitionLoad.verdict_version == VERDICT_VERSION
    )
    return {row.partition_id: row.feed_version for row in connection.execute(query)}


def fetch_last_success(connection: Connection, source: Source) -> datetime.datetime | None:
    query = select(SourceRun.last_success_at).where(SourceRun.source_id == source.id)
    return connection.scalar(query)


def mark_areas_refreshed(connection: Connection, area_ids: Collection[str]) -> None:
    connection.execute(
        update(Area).where(Area.id.in_(area_ids)).values(last_refreshed_at=func.now())
    )


def save_source_run(connection: Connection, result: SourceResult) -> None:
    values: dict[str, object] = {
        "last_finished_at": func.now(),
        "duration_seconds": result.duration_seconds,
        "failed_partition_ids": [failure.partition_id for failure in result.failures],
    }
    if not result.failures:
        values["last_success_at"] = func.now()
    connection.execute(
        insert(SourceRun)
        .values(source_id=result.source_id, **values)
        .on_conflict_do_update(index_elements=[SourceRun.source_id], set_=values)
    )
