"""The parsing and loading of one partition's files, in this process or in a worker process."""

import os
import signal
from collections.abc import Callable, Iterable
from concurrent.futures import ProcessPoolExecutor
from functools import cache
from multiprocessing import get_context, parent_process
from pathlib import Path
from threading import Thread
from typing import NamedTuple

from sqlalchemy import URL, Connection, Engine

from placard.config import Settings
from placard.ingestion.changes import PlaceChanges
from placard.ingestion.failures import describe_failure
from placard.ingestion.interpreter import tune_interpreter
from placard.ingestion.loader import load_partition
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.source import FeedError
from placard.job_engine import create_job_engine

# A load is mostly Python, which threads cannot run in parallel. Each process takes up to 150 MB.
WORKER_PROCESS_COUNT = 2

LoadOutcome = tuple[PlaceChanges, ParseReport]


class LoadTask(NamedTuple):
    partition_id: str
    area_id: str
    parse: Callable[[Path, ParseReport], Iterable[PlaceRecord]]
    directory: Path
    feed_version: str | None
    allow_shrink: bool


def run_task(connection: Connection, task: LoadTask) -> LoadOutcome:
    report = ParseReport()
    changes = load_partition(
        connection,
        task.partition_id,
        task.area_id,
        task.parse(task.directory, report),
        report,
        feed_version=task.feed_version,
        allow_shrink=task.allow_shrink,
    )
    return changes, report


def create_process_pool() -> ProcessPoolExecutor:
    """Return a pool for `run_task_in_worker`. A process starts only when a task needs it."""
    # A forked process would inherit the parent's connections, and the locks of its threads.
    return ProcessPoolExecutor(WORKER_PROCESS_COUNT, get_context("spawn"), _initialize_worker)


def run_task_in_worker(database_url: URL, task: LoadTask) -> LoadOutcome:
    try:
        with _get_engine(database_url).connect() as connection:
            return run_task(connection, task)
    except Exception as error:
        # Not every exception can be pickled for the parent process.
        raise FeedError(describe_failure(error)) from None


@cache
def _get_engine(database_url: URL) -> Engine:
    settings = Settings(database_url=database_url.render_as_string(hide_password=False))
    return create_job_engine(settings)


def _initialize_worker() -> None:
    tune_interpreter()
    # A load is one transaction, so Ctrl-C can end the process at once.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """Roll back the current load if the parent, which holds the source's lock, is killed."""
    if parent := parent_process():
        parent.join()
        os._exit(1)
