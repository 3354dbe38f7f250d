"""Download, parse and load, for every partition of one source."""

import time
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from sqlalchemy import Connection, Engine

from placard.ingestion import runs
from placard.ingestion.clients.http import create_http_client
from placard.ingestion.failures import describe_failure
from placard.ingestion.loader import load_partition
from placard.ingestion.locking import lock_source
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.results import PartitionFailure, SourceResult
from placard.ingestion.source import FeedError, Partition, Source
from placard.ingestion.statistics import analyze_tables

PROGRESS_RECORD_INTERVAL = 1_000

ProgressCallback = Callable[[float, str], None]
"""Takes the completed fraction of a source and a description of the current step."""


@dataclass(frozen=True)
class IngestOptions:
    input_directory: Path | None = None
    """The directory that holds the source's files. None downloads them."""
    allow_shrink: bool = False
    skip_unchanged: bool = False
    on_progress: ProgressCallback = lambda fraction, step: None


def ingest_source(engine: Engine, source: Source, options: IngestOptions) -> SourceResult:
    """Load `source`. A partition's failure is part of the result and stops no other partition.

    Raises if the source is locked, the database fails, or `input_directory` has none of its files.
    """
    partitions = _select_partitions(source, options.input_directory)
    with lock_source(engine, source.id) as connection, create_http_client() as client:
        return _SourceJob(connection, client, source, partitions, options).run()


def _select_partitions(source: Source, input_directory: Path | None) -> list[Partition]:
    if input_directory is None:
        return list(source.partitions)
    partitions = [
        partition
        for partition in source.partitions
        if any((input_directory / name).exists() for name in partition.file_names)
    ]
    if not partitions:
        example = source.partitions[0].file_names[0]
        raise FeedError(f"{input_directory} has no file of this source, such as {example}")
    return partitions


class _SourceJob:
    def __init__(
        self,
        connection: Connection,
        client: httpx.Client,
        source: Source,
        partitions: list[Partition],
        options: IngestOptions,
    ) -> None:
        self._connection = connection
        self._client = client
        self._partitions = partitions
        self._options = options
        self._result = SourceResult(
            source.id, absent_count=len(source.partitions) - len(partitions)
        )
        with connection.begin():
            self._stored_versions = runs.fetch_current_versions(connection)

    def run(self) -> SourceResult:
        start_time = time.monotonic()
        failed_area_ids = set()
        for partition in self._partitions:
            try:
                self._ingest_partition(partition)
            except Exception as error:
                if self._connection.invalidated:
                    raise  # The lock was lost with the connection.
                self._result.failures.append(
                    PartitionFailure(partition.id, describe_failure(error))
                )
                failed_area_ids.add(partition.area_id)
        self._result.duration_seconds = time.monotonic() - start_time
        area_ids = {partition.area_id for partition in self._partitions}
        with self._connection.begin():
            runs.mark_areas_refreshed(self._connection, area_ids - failed_area_ids)
            runs.save_source_run(self._connection, self._result)
        with self._connection.begin():
            analyze_tables(self._connection, self._result.change_count)
        return self._result

    def _ingest_partition(self, partition: Partition) -> None:
        if self._options.input_directory:
            self._load_directory(partition, self._options.input_directory, feed_version=None)
            return
        self._report_progress(partition, 0, "downloading")
        # Read before the download: a publication in between then causes a reload, never a skip.
        feed_version = partition.fetch_version(self._client)
        is_unchanged = feed_version and feed_version == self._stored_versions.get(partition.id)
        if is_unchanged and self._options.skip_unchanged:
            self._result.skipped_count += 1
            return
        with TemporaryDirectory(prefix="placard-") as download_directory:
            partition.download(self._client, Path(download_directory))
            self._load_directory(partition, Path(download_directory), feed_version)

    def _load_directory(
        self, partition: Partition, directory: Path, feed_version: str | None
    ) -> None:
        for name in partition.file_names:
            if not (directory / name).is_file():
                raise FeedError(f"{name} is missing from {directory}")
        self._report_progress(partition, 1 / 3, "parsing")
        report = ParseReport()
        changes = load_partition(
            self._connection,
            partition.id,
            partition.area_id,
            self._track_records(partition, partition.parse(directory, report)),
            report,
            feed_version=feed_version,
            allow_shrink=self._options.allow_shrink,
        )
        self._result.add_load(changes, report)

    def _track_records(
        self, partition: Partition, records: Iterable[PlaceRecord]
    ) -> Iterator[PlaceRecord]:
        for record_count, record in enumerate(records):
            if record_count % PROGRESS_RECORD_INTERVAL == 0:
                self._report_progress(partition, 2 / 3, f"{record_count:,} places loaded")
            yield record

    def _report_progress(self, partition: Partition, partition_fraction: float, step: str) -> None:
        completed_count = self._partitions.index(partition) + partition_fraction
        self._options.on_progress(
            completed_count / len(self._partitions), f"{partition.id}: {step}"
        )
