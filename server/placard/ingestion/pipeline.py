"""Download, parse and load, for every partition of one source."""

import time
from collections import deque
from collections.abc import Callable, Iterator
from concurrent.futures import BrokenExecutor, Executor, ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from statistics import fmean
from tempfile import TemporaryDirectory
from threading import Lock

from sqlalchemy import Connection, Engine

from placard.ingestion import runs
from placard.ingestion.failures import describe_failure
from placard.ingestion.locking import lock_source
from placard.ingestion.origin import Origin, open_origin
from placard.ingestion.planner_statistics import analyze_tables
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.results import PartitionFailure, SourceResult
from placard.ingestion.source import FeedClient, FeedError, Partition, Source
from placard.ingestion.workers import (
    WORKER_PROCESS_COUNT,
    LoadOutcome,
    LoadTask,
    create_process_pool,
    run_task,
    run_task_in_worker,
)

# Fewer partitions are loaded in about the time that it takes to start a worker process.
MIN_PARALLEL_PARTITION_COUNT = 8
PROGRESS_RECORD_INTERVAL = 1_000

LoadFunction = Callable[[LoadTask], LoadOutcome]
ProgressCallback = Callable[[float, str], None]
"""Takes the completed fraction of a source and a description of the current step."""


def ignore_progress(fraction: float, step: str) -> None:
    pass


@dataclass(frozen=True)
class IngestOptions:
    input_directory: Path | None = None
    """The directory that holds the source's files. None downloads them."""
    allow_shrink: bool = False
    skip_unchanged: bool = False
    on_progress: ProgressCallback = ignore_progress


def ingest_source(engine: Engine, source: Source, options: IngestOptions) -> SourceResult:
    """Load `source`. A partition's failure is part of the result and stops no other partition.

    Raises if the source is locked, the database fails, or `input_directory` has none of its files.
    """
    partitions = _select_partitions(source, options.input_directory)
    result = SourceResult(source.id, absent_count=len(source.partitions) - len(partitions))
    start_time = time.monotonic()
    with (
        lock_source(engine, source.id) as connection,
        open_origin(options.input_directory) as origin,
    ):
        _SourceJob(connection, origin, partitions, options, result).run()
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
    """Works through a queue of partitions, with one thread for each process that loads them."""

    def __init__(
        self,
        connection: Connection,
        origin: Origin,
        partitions: list[Partition],
        options: IngestOptions,
        result: SourceResult,
    ) -> None:
        self._connection = connection
        self._origin = origin
        self._options = options
        self._pending_partitions = deque(partitions)
        self._fractions = dict.fromkeys((partition.id for partition in partitions), 0.0)
        self._result = result
        self._mutex = Lock()
        with connection.begin():
            self._stored_versions = runs.fetch_current_versions(connection)

    def run(self) -> None:
        if len(self._pending_partitions) < MIN_PARALLEL_PARTITION_COUNT:
            self._drain_queue(self._load_locally)
            return
        with create_process_pool() as process_pool, ThreadPoolExecutor() as thread_pool:
            load_in_worker = partial(self._load_in_worker, process_pool)
            futures = [
                thread_pool.submit(self._drain_queue, load_in_worker)
                for _ in range(WORKER_PROCESS_COUNT)
            ]
            self._drain_queue(self._load_locally)
        for future in futures:
            future.result()

    def _drain_queue(self, load: LoadFunction) -> None:
        try:
            while partition := self._take_partition():
                self._attempt_partition(partition, load)
        finally:
            # After Ctrl-C, a lost connection or a killed worker, no thread starts another load.
            with self._mutex:
                self._pending_partitions.clear()

    def _take_partition(self) -> Partition | None:
        with self._mutex:
            return self._pending_partitions.popleft() if self._pending_partitions else None

    def _attempt_partition(self, partition: Partition, load: LoadFunction) -> None:
        try:
            if isinstance(self._origin, Path):
                self._load_directory(partition, self._origin, None, load)
            else:
                self._download_and_load(partition, self._origin, load)
        except BrokenExecutor:
            raise
        except Exception as error:
            if self._connection.invalidated:
                raise  # The source's lock was lost with the connection.
            self._result.failures.append(PartitionFailure(partition.id, describe_failure(error)))
        self._report_progress(partition.id, 1, "finished")

    def _download_and_load(
        self, partition: Partition, client: FeedClient, load: LoadFunction
    ) -> None:
        self._report_progress(partition.id, 0, "downloading")
        # Read before the download: a publication in between then causes a reload, never a skip.
        feed_version = partition.fetch_version(client)
        is_unchanged = feed_version and feed_version == self._stored_versions.get(partition.id)
        if is_unchanged and self._options.skip_unchanged:
            return
        with TemporaryDirectory(prefix="placard-") as download_directory:
            partition.download(client, Path(download_directory))
            self._load_directory(partition, Path(download_directory), feed_version, load)

    def _load_directory(
        self, partition: Partition, directory: Path, feed_version: str | None, load: LoadFunction
    ) -> None:
        for name in partition.file_names:
            if not (directory / name).is_file():
                raise FeedError(f"{name} is missing from {directory}")
        self._report_progress(partition.id, 0.25, "parsing")
        task = LoadTask(
            partition.id,
            partition.area_id,
            partition.parse,
            directory,
            feed_version,
            self._options.allow_shrink,
        )
        changes, report = load(task)
        with self._mutex:
            self._result.add_load(changes, report)

    def _load_in_worker(self, process_pool: Executor, task: LoadTask) -> LoadOutcome:
        return process_pool.submit(run_task_in_worker, self._connection.engine.url, task).result()

    def _load_locally(self, task: LoadTask) -> LoadOutcome:
        def parse_with_progress(directory: Path, report: ParseReport) -> Iterator[PlaceRecord]:
            for place_count, record in enumerate(task.parse(directory, report)):
                if place_count % PROGRESS_RECORD_INTERVAL == 0:
                    step = f"loading, {place_count:,} places"
                    self._report_progress(task.partition_id, 0.5, step)
                yield record
            self._report_progress(task.partition_id, 0.75, "indexing")

        return run_task(self._connection, task._replace(parse=parse_with_progress))

    def _report_progress(self, partition_id: str, fraction: float, step: str) -> None:
        self._fractions[partition_id] = fraction
        self._options.on_progress(fmean(self._fractions.values()), f"{partition_id}: {step}")
