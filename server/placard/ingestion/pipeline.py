"""Download, parse and load, for every partition of one source."""

import time
from collections import deque
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean
from tempfile import TemporaryDirectory
from threading import Lock

import httpx
from sqlalchemy import Connection, Engine

from placard.ingestion import runs
from placard.ingestion.clients.http import create_http_client
from placard.ingestion.failures import describe_failure
from placard.ingestion.loader import load_partition
from placard.ingestion.locking import lock_source
from placard.ingestion.planner_statistics import analyze_tables
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.results import PartitionFailure, SourceResult
from placard.ingestion.source import FeedError, Partition, Source

# One partition is parsed while the others wait for a download or for the database.
MAX_CONCURRENT_PARTITIONS = 3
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
    result = SourceResult(source.id, absent_count=len(source.partitions) - len(partitions))
    start_time = time.monotonic()
    with lock_source(engine, source.id) as connection, ExitStack() as stack:
        extra_count = min(len(partitions), MAX_CONCURRENT_PARTITIONS) - 1
        connections = [
            connection,
            *(stack.enter_context(engine.connect()) for _ in range(extra_count)),
        ]
        # Creating a client takes 0.1 s, in which it loads the certificate authorities.
        origin = options.input_directory or stack.enter_context(create_http_client())
        _SourceJob(origin, partitions, options, result).run(connections)
        result.duration_seconds = time.monotonic() - start_time
        _finish_run(connection, partitions, result)
    return result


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


def _finish_run(connection: Connection, partitions: list[Partition], result: SourceResult) -> None:
    failed_ids = {failure.partition_id for failure in result.failures}
    area_ids = {partition.area_id for partition in partitions}
    area_ids -= {partition.area_id for partition in partitions if partition.id in failed_ids}
    with connection.begin():
        runs.mark_areas_refreshed(connection, area_ids)
        runs.save_source_run(connection, result)
    with connection.begin():
        analyze_tables(connection, result.change_count)


class _SourceJob:
    """Works through a queue of partitions, with one thread per connection."""

    def __init__(
        self,
        origin: Path | httpx.Client,
        partitions: list[Partition],
        options: IngestOptions,
        result: SourceResult,
    ) -> None:
        self._origin = origin
        self._options = options
        self._pending_partitions = deque(partitions)
        self._fractions = dict.fromkeys((partition.id for partition in partitions), 0.0)
        self._result = result
        self._mutex = Lock()

    def run(self, connections: list[Connection]) -> None:
        with ThreadPoolExecutor() as executor:
            futures = [executor.submit(self._run_worker, other) for other in connections[1:]]
            self._run_worker(connections[0])
        for future in futures:
            future.result()

    def _run_worker(self, connection: Connection) -> None:
        try:
            while partition := self._take_partition():
                self._attempt_partition(connection, partition)
        finally:
            # After Ctrl-C or a lost connection, the other workers start nothing further.
            with self._mutex:
                self._pending_partitions.clear()

    def _take_partition(self) -> Partition | None:
        with self._mutex:
            return self._pending_partitions.popleft() if self._pending_partitions else None

    def _attempt_partition(self, connection: Connection, partition: Partition) -> None:
        try:
            if isinstance(self._origin, Path):
                self._load_directory(connection, partition, self._origin, None)
            else:
                self._download_and_load(connection, partition, self._origin)
        except Exception as error:
            if connection.invalidated:
                raise  # The source's lock may have been lost with the connection.
            self._result.failures.append(PartitionFailure(partition.id, describe_failure(error)))
        self._report_progress(partition, 1, "finished")

    def _download_and_load(
        self, connection: Connection, partition: Partition, client: httpx.Client
    ) -> None:
        self._report_progress(partition, 0, "downloading")
        # Read before the download: a publication in between then causes a reload, never a skip.
        feed_version = partition.fetch_version(client)
        if feed_version and self._options.skip_unchanged:
            with connection.begin():
                if runs.fetch_current_versions(connection).get(partition.id) == feed_version:
                    return
        with TemporaryDirectory(prefix="placard-") as download_directory:
            partition.download(client, Path(download_directory))
            self._load_directory(connection, partition, Path(download_directory), feed_version)

    def _load_directory(
        self,
        connection: Connection,
        partition: Partition,
        directory: Path,
        feed_version: str | None,
    ) -> None:
        for name in partition.file_names:
            if not (directory / name).is_file():
                raise FeedError(f"{name} is missing from {directory}")
        self._report_progress(partition, 0.25, "parsing")
        report = ParseReport()
        changes = load_partition(
            connection,
            partition.id,
            partition.area_id,
            self._track_records(partition, partition.parse(directory, report)),
            report,
            feed_version=feed_version,
            allow_shrink=self._options.allow_shrink,
        )
        with self._mutex:
            self._result.add_load(changes, report)

    def _track_records(
        self, partition: Partition, records: Iterable[PlaceRecord]
    ) -> Iterator[PlaceRecord]:
        for record_count, record in enumerate(records):
            if record_count % PROGRESS_RECORD_INTERVAL == 0:
                self._report_progress(partition, 0.5, f"loading, {record_count:,} places")
            yield record
        self._report_progress(partition, 0.75, "indexing")

    def _report_progress(self, partition: Partition, fraction: float, step: str) -> None:
        self._fractions[partition.id] = fraction
        self._options.on_progress(fmean(self._fractions.values()), f"{partition.id}: {step}")
