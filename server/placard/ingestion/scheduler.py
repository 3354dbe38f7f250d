"""The scheduled jobs."""

import datetime
import logging
from collections.abc import Iterable

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from pydantic import Field
from pydantic_settings import BaseSettings
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError

from placard.events.repository import delete_expired_events
from placard.ingestion.failures import describe_failure
from placard.ingestion.locking import SourceLockedError
from placard.ingestion.pipeline import IngestOptions, ingest_source
from placard.ingestion.schedules import create_trigger, get_next_run_time, is_source_due
from placard.ingestion.source import Source

logger = logging.getLogger(__name__)

RETRY_DELAY = datetime.timedelta(hours=2)
# A slow download does not hold up the other sources, and memory stays that of two loads.
WORKER_COUNT = 2


class SchedulerSettings(BaseSettings):
    metrics_host: str = "127.0.0.1"
    metrics_port: int = Field(default=9464, ge=1, le=65535)


def create_scheduler(engine: Engine, sources: Iterable[Source]) -> BackgroundScheduler:
    """Return a scheduler, not yet started, in which each source that is due runs at once."""
    scheduler = BackgroundScheduler(
        executors={"default": ThreadPoolExecutor(WORKER_COUNT)},
        # A job that waited for a worker still runs, however late.
        job_defaults={"coalesce": True, "misfire_grace_time": None},
        timezone=datetime.UTC,
    )
    now = datetime.datetime.now(datetime.UTC)
    with engine.connect() as connection:
        for source in sources:
            is_due = is_source_due(connection, source, now)
            scheduler.add_job(
                run_source_job,
                create_trigger(source),
                args=(scheduler, engine, source),
                id=source.id,
                name=source.id,
                next_run_time=now if is_due else get_next_run_time(source, now),
            )
    scheduler.add_job(
        run_retention_job, "interval", days=1, args=(engine,), id="retention", next_run_time=now
    )
    return scheduler


def run_source_job(scheduler: BackgroundScheduler, engine: Engine, source: Source) -> None:
    if not _refresh_source(engine, source):
        now = datetime.datetime.now(datetime.UTC)
        retry_time = min(now + RETRY_DELAY, get_next_run_time(source, now))
        scheduler.modify_job(source.id, next_run_time=retry_time)


def run_retention_job(engine: Engine) -> None:
    try:
        with engine.begin() as connection:
            logger.info("retention: %d expired events deleted", delete_expired_events(connection))
    except SQLAlchemyError as error:
        logger.error("retention: %s", describe_failure(error))


def _refresh_source(engine: Engine, source: Source) -> bool:
    """Ingest `source`, log the outcome, and return whether it succeeded."""
    try:
        result = ingest_source(engine, source, IngestOptions(skip_unchanged=True))
    except Exception as error:
        level = logging.INFO if isinstance(error, SourceLockedError) else logging.ERROR
        logger.log(level, "%s: %s", source.id, describe_failure(error))
        return False
    logger.info(result.format_summary())
    for warning in result.format_warnings():
        logger.warning(warning)
    for message in result.format_errors():
        logger.error(message)
    return not result.failures
