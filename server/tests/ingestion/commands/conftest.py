"""Fixtures that run the real commands, sources and clients against a loopback stand-in."""

import os
import subprocess
import sys
from dataclasses import replace
from datetime import date
from pathlib import Path

import pytest
from click.testing import CliRunner

from dev.sample_feeds.generator import write_sample_feeds
from placard.cli import app
from placard.ingestion.clients import retrying
from placard.ingestion.sources import king_county
from tests.support.feed_server import create_loopback_client
from tests.support.portal import Portal


@pytest.fixture(scope="session")
def feed_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("feeds")
    write_sample_feeds(directory, date(2026, 6, 1))
    return directory


@pytest.fixture
def portal(httpserver, feed_directory):
    return Portal(httpserver, feed_directory)


@pytest.fixture
def run_placard(settings, engine, httpserver, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setattr(retrying, "create_http_client", lambda: create_loopback_client(httpserver))
    monkeypatch.setattr(retrying, "INITIAL_BACKOFF_SECONDS", 0)
    monkeypatch.setattr(king_county, "DATASET", replace(king_county.DATASET, page_size=1000))
    return lambda *arguments: CliRunner().invoke(
        app, [*map(str, arguments)], catch_exceptions=False
    )


@pytest.fixture
def start_placard(settings, engine, httpserver):
    """Start the command in its own process, which is killed at the end of the test."""
    processes = []

    def start_process(*arguments, **environment):
        process = subprocess.Popen(
            [sys.executable, "-m", "tests.support.loopback_cli", str(httpserver.port), *arguments],
            cwd=Path(__file__).parents[3],
            env=os.environ | {"DATABASE_URL": settings.database_url} | environment,
        )
        processes.append(process)
        return process

    yield start_process
    for process in processes:
        process.kill()
        process.wait()
