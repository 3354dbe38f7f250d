import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from placard.ingestion.locking import SourceLockedError, lock_source
from placard.ingestion.pipeline import IngestOptions, ingest_source
from placard.ingestion.source import FeedError
from placard.models import Area
from tests.support.database import fetch_lock_pids, fetch_places, fetch_rows
from tests.support.fake_source import FakeFeed, create_fake_source
from tests.support.places import create_place_record

SCHEDULED = IngestOptions(skip_unchanged=True)


def ingest_feeds(engine, *feeds, options=SCHEDULED):
    return ingest_source(engine, create_fake_source(*feeds), options)


def fetch_grades(engine):
    return {place.id: place.source_grade for place in fetch_places(engine).values()}


def fetch_refresh_times(engine):
    return {area.id: area.last_refreshed_at for area in fetch_rows(engine, Area)}


class TestUnchangedFeed:
    def test_same_version_is_not_downloaded_again(self, engine):
        feed = FakeFeed("fsa-1")
        ingest_feeds(engine, feed)

        result = ingest_feeds(engine, feed)

        assert feed.download_count == 1
        assert result.format_summary() == "fsa: feed unchanged, nothing loaded"

    def test_new_version_is_loaded(self, engine):
        feed = FakeFeed("fsa-1")
        ingest_feeds(engine, feed)
        feed.version = "v2"
        feed.publish_grade("1")

        ingest_feeds(engine, feed)

        assert fetch_grades(engine) == {"fsa-1": "1"}

    @pytest.mark.parametrize(("version", "options"), [(None, SCHEDULED), ("v1", IngestOptions())])
    def test_unversioned_or_manual_run_always_downloads(self, engine, version, options):
        feed = FakeFeed("fsa-1", version=version)
        ingest_feeds(engine, feed)

        ingest_feeds(engine, feed, options=options)

        assert feed.download_count == 2

    def test_new_verdict_version_reloads(self, engine, monkeypatch):
        feed = FakeFeed("fsa-1")
        ingest_feeds(engine, feed)
        monkeypatch.setattr("placard.ingestion.runs.VERDICT_VERSION", 99)

        ingest_feeds(engine, feed)

        assert feed.download_count == 2

    def test_version_of_a_refused_feed_is_tried_again(self, engine):
        feed = FakeFeed("fsa-1")
        feed.records = []
        ingest_feeds(engine, feed)
        feed.publish_grade("5")

        ingest_feeds(engine, feed)

        assert fetch_grades(engine) == {"fsa-1": "5"}


class TestFailureIsolation:
    @pytest.mark.parametrize(
        ("error", "cause"),
        [(FeedError("HTTP 504"), "HTTP 504"), (KeyError("id"), "unexpected KeyError: 'id'")],
    )
    def test_failed_authority_does_not_stop_the_next(self, engine, error, cause):
        result = ingest_feeds(engine, FakeFeed("fsa-1", error=error), FakeFeed("fsa-2"))

        assert result.format_errors() == [f"fsa (fsa-1): {cause}"]
        assert fetch_grades(engine) == {"fsa-2": "5"}

    def test_refresh_time_moves_only_in_areas_without_a_failure(self, engine):
        failing = FakeFeed("fsa-1", version=None)
        feeds = failing, FakeFeed("fsa-2"), FakeFeed("fsa-3", "gb-manchester")
        ingest_feeds(engine, *feeds)
        before = fetch_refresh_times(engine)
        failing.error = FeedError("HTTP 504")

        ingest_feeds(engine, *feeds)

        after = fetch_refresh_times(engine)
        assert after["gb-london"] == before["gb-london"]
        assert after["gb-manchester"] > before["gb-manchester"]


class TestInputDirectory:
    def test_absent_authority_is_left_as_stored(self, engine, tmp_path):
        feeds = FakeFeed("fsa-1"), FakeFeed("fsa-2")
        ingest_feeds(engine, *feeds)
        for feed in feeds:
            feed.publish_grade("1")
        (tmp_path / "fsa-2.json").touch()

        result = ingest_feeds(engine, *feeds, options=IngestOptions(tmp_path))

        assert fetch_grades(engine) == {"fsa-1": "5", "fsa-2": "1"}
        assert (result.absent_count, result.failures) == (1, [])

    def test_directory_without_any_file_is_an_error(self, engine, tmp_path):
        with pytest.raises(FeedError, match="has no file of this source"):
            ingest_feeds(engine, FakeFeed("fsa-1"), options=IngestOptions(tmp_path))


class TestLock:
    def test_locked_source_is_not_loaded(self, engine):
        with lock_source(engine, "fsa"), pytest.raises(SourceLockedError):
            ingest_feeds(engine, FakeFeed("fsa-1"))

        assert fetch_places(engine) == {}

    def test_lock_of_another_source_does_not_block(self, engine):
        with lock_source(engine, "nyc"):
            ingest_feeds(engine, FakeFeed("fsa-1"))

        assert fetch_grades(engine) == {"fsa-1": "5"}

    def test_lock_is_released_after_an_error(self, engine):
        with pytest.raises(ZeroDivisionError), lock_source(engine, "fsa"):
            raise ZeroDivisionError

        assert fetch_lock_pids(engine) == []

    def test_lost_connection_ends_the_run_because_the_lock_is_gone(self, engine):
        def generate_records():
            with engine.connect() as connection:
                [pid] = fetch_lock_pids(engine)
                connection.execute(text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": pid})
            yield create_place_record()

        interrupted = FakeFeed("fsa-1")
        interrupted.records = generate_records()

        with pytest.raises(OperationalError):
            ingest_feeds(engine, interrupted)

        assert fetch_places(engine) == {}


def test_large_load_refreshes_planner_statistics(engine):
    feed = FakeFeed("fsa-1")
    feed.records = [create_place_record(str(index)) for index in range(500)]

    ingest_feeds(engine, feed)

    with engine.connect() as connection:
        query = text("SELECT reltuples FROM pg_class WHERE oid = 'places'::regclass")
        assert connection.scalar(query) == 500
