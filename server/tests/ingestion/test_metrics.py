import re
from datetime import UTC, datetime
from pathlib import Path

from prometheus_client import CollectorRegistry
from sqlalchemy import create_engine

from placard.ingestion.metrics import METRICS, IngestionCollector
from placard.ingestion.pipeline import IngestOptions, ingest_source
from placard.ingestion.source import FeedError
from tests.support.fake_source import FakeFeed, create_fake_source
from tests.support.places import create_place_record

PARTITION = {"partition": "fsa-1"}


def scrape_metric(engine, name, **labels):
    """Read through a new collector, as after a restart."""
    registry = CollectorRegistry()
    registry.register(IngestionCollector(engine, [create_fake_source(FakeFeed("fsa-1"))]))
    source_label = {"source": "fsa"} if METRICS[name][0] else {}
    return registry.get_sample_value(f"placard_ingestion_{name}", source_label | labels)


def ingest_feed(engine, feed):
    ingest_source(engine, create_fake_source(feed), IngestOptions())


def test_source_that_never_ran_is_overdue(engine):
    assert scrape_metric(engine, "last_success_timestamp_seconds") == 0
    assert scrape_metric(engine, "due_timestamp_seconds") == 0


def test_load_reports_its_counts(engine):
    feed = FakeFeed("fsa-1")
    feed.records += [create_place_record("2", source_grade="6"), create_place_record("3", name="")]

    ingest_feed(engine, feed)

    assert scrape_metric(engine, "places", **PARTITION) == 2
    assert scrape_metric(engine, "rated_places", **PARTITION) == 1
    assert scrape_metric(engine, "last_load_records", outcome="added", **PARTITION) == 2
    assert scrape_metric(engine, "last_load_records", outcome="rejected", **PARTITION) == 1
    assert scrape_metric(engine, "unknown_values", field="grade", **PARTITION) == 1


def test_load_reports_its_newest_inspection(engine):
    ingest_feed(engine, FakeFeed("fsa-1"))

    timestamp = scrape_metric(engine, "newest_inspection_timestamp_seconds", **PARTITION)

    assert timestamp == datetime(2026, 3, 2, tzinfo=UTC).timestamp()


def test_failure_keeps_the_last_success(engine):
    ingest_feed(engine, FakeFeed("fsa-1"))
    last_success = scrape_metric(engine, "last_success_timestamp_seconds")

    ingest_feed(engine, FakeFeed("fsa-1", error=FeedError("HTTP 504")))

    assert scrape_metric(engine, "partition_failed", **PARTITION) == 1
    assert scrape_metric(engine, "last_success_timestamp_seconds") == last_success
    assert scrape_metric(engine, "last_run_timestamp_seconds") > last_success


def test_success_clears_a_failure(engine):
    ingest_feed(engine, FakeFeed("fsa-1", error=FeedError("HTTP 504")))

    ingest_feed(engine, FakeFeed("fsa-1"))

    assert scrape_metric(engine, "partition_failed", **PARTITION) == 0


def test_unavailable_database_is_a_metric(engine):
    unavailable_engine = create_engine(engine.url.set(database=f"{engine.url.database}_absent"))

    assert scrape_metric(engine, "database_up") == 1
    assert scrape_metric(unavailable_engine, "database_up") == 0


def test_alert_rules_use_only_exported_metrics():
    rules = (Path(__file__).parents[2] / "monitoring" / "alerts.yml").read_text()

    assert set(re.findall(r"placard_ingestion_(\w+)", rules)) <= set(METRICS)
