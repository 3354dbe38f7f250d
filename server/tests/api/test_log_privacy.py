"""The logs of a real `uvicorn placard.main:app` process, at its default settings."""

from contextlib import contextmanager

import httpx
import pytest
from sqlalchemy import text

from benchmarks.harness import run_api

CLIENT_ADDRESS = "203.0.113.77"
NEARBY_URL = "/places/nearby?lat=40.71234&lng=-73.98765"
WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Key": "cGxhY2FyZCBub25jZSAwMQ==",
    "Sec-WebSocket-Version": "13",
}


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "api.log"


@pytest.fixture
def open_client(settings, engine, log_path):
    @contextmanager
    def start_api():
        with log_path.open("wb") as log_file, run_api(settings.database_url, log_file) as port:
            base_url = f"http://127.0.0.1:{port}"
            headers = {"X-Forwarded-For": CLIENT_ADDRESS}
            with httpx.Client(base_url=base_url, headers=headers, trust_env=False) as client:
                yield client

    return start_api


@pytest.fixture
def fail_event_inserts(engine):
    """Make PostgreSQL quote a request's values in an error message."""
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE events ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE events DROP CONSTRAINT always_fails"))


@pytest.fixture
def fail_place_queries(engine):
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE places RENAME locality TO renamed"))
    yield
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE places RENAME renamed TO locality"))


def read_private_log(log_path):
    """Return the log, after asserting that it holds nothing that a client sent."""
    lines = log_path.read_text().splitlines()
    log = "\n".join(line for line in lines if "Uvicorn running on" not in line)
    for value in ("marlow", "40.71", "73.98", "lat=", "6f1c1c1e", CLIENT_ADDRESS, "127.0.0.1"):
        assert value not in log
    return log


def test_access_log_holds_only_method_route_and_status(open_client, log_path):
    with open_client() as client:
        client.get("/places?q=marlow")
        client.get("/places?bbox=-73.98765,40.71234,-73.9,40.8")
        client.get(NEARBY_URL)
        client.get("/places/nearby?lat=40.71234&lng=marlow")
        client.get("/places/nearby%3Flat=40.71234")
        client.get("/40.71234,-73.98765")
        client.get("/places/?q=marlow")
        client.get(NEARBY_URL, headers=WEBSOCKET_HEADERS)

    log = read_private_log(log_path)

    assert '"GET /places/nearby HTTP/1.1" 200' in log
    assert '"WebSocket /places/nearby" 403' in log


@pytest.mark.usefixtures("fail_event_inserts", "fail_place_queries")
def test_error_log_holds_a_traceback_and_no_values(open_client, log_path):
    event = {"installId": "6f1c1c1e-1111-4111-8111-111111111111", "name": "app_opened"}
    with open_client() as client:
        # uvicorn closes the connection after an unhandled exception.
        client.headers["Connection"] = "close"
        assert client.get(f"{NEARBY_URL}&q=marlow").status_code == 500
        assert client.post("/events", json=event).status_code == 500

    log = read_private_log(log_path)

    assert "in list_nearby_places" in log
    assert "psycopg.errors.CheckViolation" in log
