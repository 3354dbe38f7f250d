"""When a source is due, by its publication schedule."""

import datetime

from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import Connection

from placard.ingestion import runs
from placard.ingestion.source import Source


def create_trigger(source: Source) -> CronTrigger:
    # APScheduler numbers weekdays from Monday, unlike cron, so the expressions name them.
    return CronTrigger.from_crontab(source.cron_expression, timezone=source.time_zone)


def get_next_run_time(source: Source, after: datetime.datetime) -> datetime.datetime:
    next_run_time: datetime.datetime = create_trigger(source).get_next_fire_time(None, after)
    return next_run_time


def is_source_due(connection: Connection, source: Source, now: datetime.datetime) -> bool:
    """Return whether `source` missed a run or lacks a load under the current verdict rules."""
    last_success_at = runs.fetch_last_success(connection, source)
    if last_success_at is None or get_next_run_time(source, last_success_at) <= now:
        return True
    current_versions = runs.fetch_current_versions(connection)
    return any(partition.id not in current_versions for partition in source.partitions)
