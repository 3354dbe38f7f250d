"""The API during and after a database outage."""

import select
import socket
import socketserver
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from placard import database
from placard.config import Settings
from placard.main import create_app


class DatabaseProxy(socketserver.ThreadingTCPServer):
    """Forwards to the test database, and fails like a stopped or an unresponsive server."""

    daemon_threads = True

    def __init__(self, host, port):
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        self.database_address = host, port
        self.is_stopped = False
        self.is_unresponsive = False
        self.client_sockets = set()

    def connect_to_database(self):
        host, port = self.database_address
        if not host.startswith("/"):
            return socket.create_connection((host, port))
        unix_socket = socket.socket(socket.AF_UNIX)
        unix_socket.connect(f"{host}/.s.PGSQL.{port}")
        return unix_socket

    def drop_connections(self):
        for client_socket in list(self.client_sockets):
            client_socket.shutdown(socket.SHUT_RDWR)


class ProxyHandler(socketserver.BaseRequestHandler):
    def handle(self):
        if self.server.is_stopped:
            return
        with self.server.connect_to_database() as upstream:
            self.server.client_sockets.add(self.request)
            peers = {self.request: upstream, upstream: self.request}
            while data := (source := select.select(peers, [], [])[0][0]).recv(65536):
                if not self.server.is_unresponsive:
                    peers[source].sendall(data)

    def finish(self):
        self.server.client_sockets.discard(self.request)


@pytest.fixture
def proxy(engine):
    with engine.connect() as connection:
        info = connection.connection.driver_connection.info
        address = info.host, info.port
    with DatabaseProxy(*address) as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture
def proxied_client(settings, proxy):
    host, port = proxy.server_address
    url = settings.get_sqlalchemy_url().difference_update_query(["host", "port"])
    database_url = url.set(host=host, port=port).render_as_string(hide_password=False)
    with TestClient(create_app(Settings(database_url=database_url))) as client:
        yield client


def assert_unavailable(response):
    assert (response.status_code, response.json()["error"]) == (503, "database_unavailable")
    assert response.headers["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize(
    "url", ["/health", "/areas", "/places?q=deli", "/places/nyc-1", "/places/nearby?lat=1&lng=1"]
)
def test_stopped_database_is_unavailable_and_never_not_found(proxied_client, proxy, url):
    proxy.is_stopped = True

    assert_unavailable(proxied_client.get(url))


def test_share_page_explains_an_outage(proxied_client, proxy):
    proxy.is_stopped = True

    response = proxied_client.get("/p/nyc-1")

    assert response.status_code == 503
    assert "Try again" in response.text


def test_recovers_after_an_outage(proxied_client, proxy):
    proxied_client.get("/health")
    proxy.is_stopped = True
    proxy.drop_connections()
    assert_unavailable(proxied_client.get("/health"))

    proxy.is_stopped = False

    assert proxied_client.get("/health").json() == {"status": "ok"}


def test_no_request_fails_after_the_server_terminates_idle_connections(client, engine):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(client.get, ["/health"] * 16))
    with engine.connect() as connection:
        terminations = connection.scalars(
            text("""
                SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                WHERE datname = current_database() AND pid <> pg_backend_pid()
            """)
        )
        assert any(terminations)

    assert [client.get("/health").status_code for _ in range(5)] == [200] * 5


def test_unresponsive_database_times_out_and_recovers(proxied_client, proxy, monkeypatch):
    proxied_client.get("/health")
    proxy.is_unresponsive = True

    with monkeypatch.context() as patch:
        patch.setattr(database, "RESPONSE_TIMEOUT_SECONDS", 0.1)
        assert_unavailable(proxied_client.get("/health"))

    proxy.is_unresponsive = False
    assert proxied_client.get("/health").status_code == 200


def test_blocked_statement_times_out_in_the_database(settings, engine, monkeypatch, caplog):
    monkeypatch.setattr(database, "STATEMENT_TIMEOUT_SECONDS", 0.1)
    with TestClient(create_app(settings)) as client, engine.begin() as connection:
        connection.execute(text("LOCK TABLE places"))

        assert_unavailable(client.get("/places/nyc-1"))

    assert "QueryCanceled" in caplog.text


def test_exhausted_pool_times_out(settings, engine, monkeypatch):
    monkeypatch.setattr(database, "POOL_SIZE", 1)
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.1)
    with TestClient(create_app(settings)) as client:
        held_connection = client.portal.call(client.app.state.engine.connect().start)

        assert_unavailable(client.get("/health"))

        client.portal.call(held_connection.close)


def test_unmigrated_database_is_not_ready(settings):
    url = settings.get_sqlalchemy_url().set(database="postgres")
    unmigrated = Settings(database_url=url.render_as_string(hide_password=False))
    with TestClient(create_app(unmigrated)) as client:
        assert_unavailable(client.get("/health"))
