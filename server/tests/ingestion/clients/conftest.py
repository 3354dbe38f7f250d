import pytest

from tests.support.feed_server import create_loopback_client


@pytest.fixture
def sleep_durations(monkeypatch):
    """The delays between attempts, recorded instead of slept."""
    durations = []
    monkeypatch.setattr("time.sleep", durations.append)
    return durations


@pytest.fixture
def http_client(httpserver, sleep_durations):
    with create_loopback_client(httpserver) as client:
        yield client
