"""A source of many partitions, which worker processes load."""

import json
import multiprocessing
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy import text

from placard.ingestion.pipeline import MIN_PARALLEL_PARTITION_COUNT
from placard.ingestion.source import FeedError
from placard.ingestion.sources import import_source
from placard.ingestion.workers import (
    WORKER_PROCESS_COUNT,
    LoadTask,
    create_process_pool,
    run_task_in_worker,
)
from tests.support.database import fetch_lock_pids, fetch_places
from tests.support.waiting import wait_until

PARTITIONS = import_source("fsa").partitions[:MIN_PARALLEL_PARTITION_COUNT]


@pytest.fixture
def arguments(feed_directory, tmp_path):
    """Write one sample authority's file for each partition, and return the command's arguments."""
    document = json.loads(min((feed_directory / "fsa").iterdir()).read_bytes())
    for partition in PARTITIONS:
        for establishment in document["FHRSEstablishment"]["EstablishmentCollection"]:
            establishment["FHRSID"] += 10**8
        (tmp_path / partition.file_names[0]).write_text(json.dumps(document))
    return "ingest", "fsa", "--input-directory", tmp_path


@contextmanager
def block_commits(engine):
    with engine.begin() as connection:
        connection.execute(text("LOCK TABLE partition_loads IN SHARE MODE"))
        yield


def wait_until_all_loads_block(engine):
    wait_until(lambda: len(fetch_lock_pids(engine, "NOT granted")) == WORKER_PROCESS_COUNT + 1)


def test_every_partition_is_loaded_and_counted(engine, arguments, run_placard):
    result = run_placard(*arguments)

    places = fetch_places(engine).values()
    assert {place.partition_id for place in places} == {partition.id for partition in PARTITIONS}
    assert result.stdout.startswith(f"fsa: {len(places):,} added")


def test_failure_in_a_worker_keeps_its_cause(engine, tmp_path):
    partition = PARTITIONS[0]
    (tmp_path / partition.file_names[0]).write_text("<html>504</html>")
    task = LoadTask(partition.id, partition.area_id, partition.parse, tmp_path, None, False)

    with create_process_pool() as pool, pytest.raises(FeedError, match="is an HTML page"):
        pool.submit(run_task_in_worker, engine.url, task).result()


def test_workers_roll_back_when_the_command_is_killed(engine, arguments, start_placard):
    with block_commits(engine):
        process = start_placard(*arguments)
        wait_until_all_loads_block(engine)
        process.kill()
        process.wait()
    wait_until(lambda: not fetch_lock_pids(engine))

    assert fetch_places(engine) == {}


def test_killed_worker_fails_the_command(engine, arguments, run_placard):
    with ThreadPoolExecutor() as executor, block_commits(engine):
        future = executor.submit(run_placard, *arguments)
        wait_until_all_loads_block(engine)
        multiprocessing.active_children()[0].kill()

    assert future.result().exit_code == 1
    assert future.result().stderr == "Error: fsa: a worker process was terminated during a load\n"
