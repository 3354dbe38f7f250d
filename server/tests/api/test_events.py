from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert, select

from placard.events import repository
from placard.events.models import Event

INSTALL_ID = uuid4()
EVENT = {"installId": str(INSTALL_ID), "name": "place_saved"}
JSON_HEADERS = {"Content-Type": "application/json"}


def insert_events(engine, count, *, install_id=INSTALL_ID, age=timedelta()):
    row = {"install_id": install_id, "name": "app_opened", "received_at": datetime.now(UTC) - age}
    with engine.begin() as connection:
        connection.execute(insert(Event), [row] * count)


def fetch_events(engine):
    with engine.connect() as connection:
        return connection.execute(select(Event.install_id, Event.name)).all()


def test_stores_an_event(client, engine):
    assert client.post("/events", json=EVENT).status_code == 204
    assert fetch_events(engine) == [(INSTALL_ID, "place_saved")]


@pytest.mark.parametrize(
    "overrides", [{"name": "searched for pizza"}, {"installId": "me"}, {"placeId": "nyc-1"}]
)
def test_refuses_anything_outside_the_closed_list(client, engine, overrides):
    assert client.post("/events", json=EVENT | overrides).status_code == 422
    assert fetch_events(engine) == []


@pytest.mark.parametrize("body", [b"", b"{", b"\xff\xfe\xfd", b'{"\\ud800": 1}', b"[" * 500])
def test_refuses_a_malformed_body(client, body):
    response = client.post("/events", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["error"]) == (422, "invalid_parameter")


@pytest.mark.parametrize("body", [b" " * 513, [b" " * 300, b" " * 300]], ids=["sized", "chunked"])
def test_refuses_an_oversized_body(client, body):
    assert client.post("/events", content=body, headers=JSON_HEADERS).status_code == 413


def test_limits_the_rate_of_one_install(client, engine):
    insert_events(engine, repository.MAX_INSTALL_EVENT_COUNT - 1)

    statuses = [client.post("/events", json=EVENT).status_code for _ in range(2)]
    other_install = client.post("/events", json=EVENT | {"installId": str(uuid4())})

    assert (statuses, other_install.status_code) == ([204, 429], 204)


def test_limits_the_total_rate(client, engine):
    insert_events(engine, repository.MAX_TOTAL_EVENT_COUNT, install_id=uuid4())

    response = client.post("/events", json=EVENT)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


def test_rate_limit_ignores_events_before_its_window(client, engine):
    insert_events(engine, repository.MAX_INSTALL_EVENT_COUNT, age=timedelta(minutes=2))

    assert client.post("/events", json=EVENT).status_code == 204


def test_deletes_only_expired_events(engine):
    insert_events(engine, 2, age=repository.RETENTION + timedelta(hours=2))
    insert_events(engine, 1, age=repository.RETENTION - timedelta(hours=2))

    with engine.begin() as connection:
        deleted_count = repository.delete_expired_events(connection)

    assert (deleted_count, len(fetch_events(engine))) == (2, 1)
