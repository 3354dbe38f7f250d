from datetime import UTC, datetime, timedelta
from queue import Queue
from uuid import uuid4

import pytest
from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED
from sqlalchemy import insert, update

from placard.events.models import Event
from placard.events.schemas import EventName
from placard.ingestion.locking import lock_source
from placard.ingestion.pipeline import IngestOptions, ingest_source
from placard.ingestion.scheduler import RETRY_DELAY, create_scheduler
from placard.ingestion.schedules import get_next_run_time, is_source_due
from placard.ingestion.source import FeedError
from placard.ingestion.sources import SOURCE_IDS, import_all_sources
from placard.models import SourceRun
from tests.support.database import fetch_places, fetch_rows
from tests.support.fake_source import FakeFeed, create_fake_source

LAST_SUCCESS = datetime(2026, 7, 1, 12, tzinfo=UTC)
NEXT_RUN = datetime(2026, 7, 2, 2, tzinfo=UTC)  # 03:00 British Summer Time
LEAP_DAY_CRON = "0 3 29 2 *"


@pytest.fixture
def loaded_source(engine):
    source = create_fake_source(FakeFeed("fsa-1"))
    ingest_source(engine, source, IngestOptions())
    with engine.begin() as connection:
        connection.execute(update(SourceRun).values(last_success_at=LAST_SUCCESS))
    return source


def check_due(engine, source, now):
    with engine.connect() as connection:
        return is_source_due(connection, source, now)


def run_due_jobs(engine, *sources):
    """Start a scheduler, wait for one run of each job, and return the next run times."""
    scheduler = create_scheduler(engine, sources)
    events = Queue()
    scheduler.add_listener(events.put, EVENT_JOB_EXECUTED | EVENT_JOB_ERROR)
    scheduler.start()
    try:
        job_count = len(scheduler.get_jobs())
        assert [events.get(timeout=60).exception for _ in range(job_count)] == [None] * job_count
        return {job.id: job.next_run_time for job in scheduler.get_jobs()}
    finally:
        scheduler.shutdown()


class TestDueSources:
    def test_source_is_due_from_its_next_run_in_its_time_zone(self, engine, loaded_source):
        assert not check_due(engine, loaded_source, NEXT_RUN - timedelta(minutes=1))
        assert check_due(engine, loaded_source, NEXT_RUN)

    def test_new_verdict_version_makes_a_source_due(self, engine, loaded_source, monkeypatch):
        monkeypatch.setattr("placard.ingestion.runs.VERDICT_VERSION", 99)

        assert check_due(engine, loaded_source, LAST_SUCCESS)

    def test_partition_that_never_loaded_makes_a_source_due(self, engine, loaded_source):
        extended_source = create_fake_source(FakeFeed("fsa-1"), FakeFeed("fsa-2"))

        assert check_due(engine, extended_source, LAST_SUCCESS)


class TestScheduler:
    def test_missed_run_is_caught_up_at_start(self, engine, loaded_source):
        feed = FakeFeed("fsa-1", version="v2")
        feed.publish_grade("1")

        run_due_jobs(engine, create_fake_source(feed))

        assert fetch_places(engine)["fsa-1"].source_grade == "1"

    def test_current_source_waits_for_its_schedule(self, engine):
        source = create_fake_source(FakeFeed("fsa-1"), cron_expression=LEAP_DAY_CRON)
        ingest_source(engine, source, IngestOptions())

        job = create_scheduler(engine, [source]).get_job("fsa")

        assert job.next_run_time == get_next_run_time(source, datetime.now(UTC))

    def test_failed_source_is_logged_and_does_not_affect_another(self, engine, caplog):
        failing_feed = FakeFeed("nyc", "us-nyc", error=FeedError("HTTP 504"))
        failing_source = create_fake_source(failing_feed, source_id="nyc")

        run_due_jobs(engine, failing_source, create_fake_source(FakeFeed("fsa-1")))

        assert "nyc: HTTP 504" in caplog.messages
        assert list(fetch_places(engine)) == ["fsa-1"]

    def test_failed_source_is_retried_before_its_next_run(self, engine):
        feed = FakeFeed("fsa-1", error=FeedError("HTTP 504"))

        run_times = run_due_jobs(engine, create_fake_source(feed, cron_expression=LEAP_DAY_CRON))

        assert run_times["fsa"] <= datetime.now(UTC) + RETRY_DELAY

    def test_source_locked_by_another_scheduler_is_skipped(self, engine):
        feed = FakeFeed("fsa-1")

        with lock_source(engine, "fsa"):
            run_due_jobs(engine, create_fake_source(feed))

        assert feed.download_count == 0

    def test_expired_events_are_deleted(self, engine):
        event = {"install_id": uuid4(), "name": next(iter(EventName)), "received_at": LAST_SUCCESS}
        with engine.begin() as connection:
            connection.execute(insert(Event), event)

        run_due_jobs(engine)

        assert fetch_rows(engine, Event) == []


@pytest.mark.parametrize("source", import_all_sources(), ids=SOURCE_IDS)
def test_every_schedule_fires_and_names_its_weekdays(source):
    weekdays = source.cron_expression.split()[4]

    assert get_next_run_time(source, LAST_SUCCESS) - LAST_SUCCESS <= timedelta(days=7)
    assert not any(character.isdigit() for character in weekdays)
