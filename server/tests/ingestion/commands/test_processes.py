"""The commands as processes: killed during a load, and running on a schedule."""

from contextlib import contextmanager

import httpx
import pytest
from sqlalchemy import text

from benchmarks.harness import find_free_port, wait_until_serving
from tests.support.database import fetch_lock_pids, fetch_places, fetch_snapshot
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


def fetch_place_bodies(client, place_ids):
    return [client.get(f"/places/{place_id}").json() for place_id in place_ids]


@pytest.fixture
def pause_reload(engine, portal, run_placard, start_placard):
    """Load a feed, and offer a reload that downgrades every place and pauses before its commit."""
    run_placard("ingest", "king-county")
    for row in portal.rows:
        row["grade"] = "Needs to Improve"

    @contextmanager
    def pause_process():
        with engine.begin() as connection:
            connection.execute(text("LOCK TABLE partition_loads IN SHARE MODE"))
            process = start_placard("ingest", "king-county")
            wait_until(lambda: fetch_lock_pids(engine, "NOT granted"))
            yield process

    return pause_process


def test_reader_sees_the_old_data_until_the_commit(engine, client, pause_reload):
    place_ids = list(fetch_places(engine))[::50]
    old_bodies = fetch_place_bodies(client, place_ids)

    with pause_reload() as process:
        assert fetch_place_bodies(client, place_ids) == old_bodies

    assert process.wait(TIMEOUT_SECONDS) == 0
    assert {body["verdict"] for body in fetch_place_bodies(client, place_ids)} == {"cooked"}


def test_killed_load_changes_nothing_and_leaves_no_lock(engine, run_placard, pause_reload):
    snapshot = fetch_snapshot(engine)

    with pause_reload() as process:
        process.kill()
        process.wait()
    wait_until(lambda: not fetch_lock_pids(engine))

    assert fetch_snapshot(engine) == snapshot
    assert run_placard("ingest", "king-county").exit_code == 0


def test_second_process_is_refused_while_a_source_loads(run_placard, pause_reload):
    with pause_reload() as process:
        result = run_placard("ingest", "king-county")
    process.wait(TIMEOUT_SECONDS)

    assert result.exit_code == 1
    assert result.stderr == "Error: king-county: another process is loading this source\n"


def test_scheduler_loads_due_sources_and_serves_their_metrics(portal, start_placard):
    port = find_free_port()
    expected_lines = {
        'placard_ingestion_partition_failed{partition="king-county",source="king-county"} 0.0',
        'placard_ingestion_partition_failed{partition="boston",source="boston"} 1.0',
    }

    process = start_placard("schedule", METRICS_PORT=str(port))
    wait_until_serving(process, port, "/metrics")

    with httpx.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
        wait_until(lambda: expected_lines <= set(client.get("/metrics").text.splitlines()))
