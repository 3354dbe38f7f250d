"""Prometheus metrics. Each scrape reads the database, so they survive a restart."""

import datetime
import logging
from collections.abc import Iterable, Iterator, Sequence
from typing import Any

from prometheus_client import CollectorRegistry, start_http_server
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import Engine, Row, select
from sqlalchemy.exc import SQLAlchemyError

from placard.ingestion.failures import describe_failure
from placard.ingestion.schedules import get_next_run_time
from placard.ingestion.source import Source
from placard.models import PartitionLoad, SourceRun

logger = logging.getLogger(__name__)

StateRow = Row[*tuple[Any, ...]]
Sample = tuple[str, Sequence[str], float]
"""A metric name, its label values and its value."""

SOURCE = ("source",)
PARTITION = ("source", "partition")
METRICS = {
    "database_up": ((), "Whether the database answered this scrape."),
    "last_success_timestamp_seconds": (SOURCE, "End of the last run without a failure; 0 if none."),
    "due_timestamp_seconds": (SOURCE, "First scheduled run after the last success; 0 if none."),
    "last_run_timestamp_seconds": (SOURCE, "End of the last run."),
    "last_run_duration_seconds": (SOURCE, "Duration of the last run."),
    "partition_failed": (PARTITION, "Whether the partition failed in the last run."),
    "places": (PARTITION, "Places in the last load."),
    "rated_places": (PARTITION, "Places with a verdict in the last load."),
    "last_load_records": ((*PARTITION, "outcome"), "Records of the last load, by outcome."),
    "unknown_values": ((*PARTITION, "field"), "Values of the last load that no table maps."),
    "newest_inspection_timestamp_seconds": (PARTITION, "Date of the newest inspection."),
}


class IngestionCollector(Collector):
    def __init__(self, engine: Engine, sources: Iterable[Source]) -> None:
        self._engine = engine
        self._sources = tuple(sources)

    def collect(self) -> Iterable[GaugeMetricFamily]:
        families = {
            name: GaugeMetricFamily(f"placard_ingestion_{name}", description, labels=labels)
            for name, (labels, description) in METRICS.items()
        }
        for name, label_values, value in self._generate_samples():
            families[name].add_metric(label_values, value)
        return families.values()

    def _generate_samples(self) -> Iterator[Sample]:
        try:
            with self._engine.connect() as connection:
                runs = {row.source_id: row for row in connection.execute(select(SourceRun))}
                loads = {row.partition_id: row for row in connection.execute(select(PartitionLoad))}
        except SQLAlchemyError as error:
            logger.error("metrics: %s", describe_failure(error))
            yield "database_up", (), 0
            return
        yield "database_up", (), 1
        for source in self._sources:
            yield from _generate_run_samples(source, runs.get(source.id))
            for partition in source.partitions:
                if partition.id in loads:
                    yield from _generate_load_samples(source, loads[partition.id])


def serve_metrics(engine: Engine, sources: Iterable[Source], host: str, port: int) -> None:
    """Serve the metrics from a background thread until the process ends."""
    registry = CollectorRegistry()
    registry.register(IngestionCollector(engine, sources))
    try:
        start_http_server(port, host, registry)
    except OSError as error:
        raise OSError(f"cannot serve metrics at {host}:{port}: {error.strerror}") from error
    logger.info("Serving metrics at http://%s:%d/metrics", host, port)


def _generate_run_samples(source: Source, run: StateRow | None) -> Iterator[Sample]:
    labels = (source.id,)
    success_time = run.last_success_at if run else None
    due_time = success_time and get_next_run_time(source, success_time)
    yield "last_success_timestamp_seconds", labels, success_time.timestamp() if success_time else 0
    yield "due_timestamp_seconds", labels, due_time.timestamp() if due_time else 0
    if run:
        yield "last_run_timestamp_seconds", labels, run.last_finished_at.timestamp()
        yield "last_run_duration_seconds", labels, run.duration_seconds
        for partition in source.partitions:
            has_failed = partition.id in run.failed_partition_ids
            yield "partition_failed", (source.id, partition.id), int(has_failed)


def _generate_load_samples(source: Source, load: StateRow) -> Iterator[Sample]:
    labels = (source.id, load.partition_id)
    yield "places", labels, load.place_count
    yield "rated_places", labels, load.rated_count
    yield "last_load_records", (*labels, "added"), load.added_count
    yield "last_load_records", (*labels, "changed"), load.changed_count
    yield "last_load_records", (*labels, "removed"), load.removed_count
    yield "last_load_records", (*labels, "rejected"), load.rejected_count
    for field_name, count in load.unknown_value_counts.items():
        yield "unknown_values", (*labels, field_name), count
    if date := load.newest_inspection_date:
        midnight = datetime.datetime.combine(date, datetime.time.min, datetime.UTC)
        yield "newest_inspection_timestamp_seconds", labels, midnight.timestamp()
