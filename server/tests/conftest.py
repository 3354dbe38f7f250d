"""Fixtures for a migrated PostgreSQL database, created beside the one at DATABASE_URL."""

import os

import pytest
from alembic import command
from fastapi.testclient import TestClient

from dev.database import DatabaseServer, create_alembic_config, select_database
from placard.config import Settings
from placard.job_engine import create_job_engine
from placard.main import create_app
from placard.models import Base


@pytest.fixture(scope="session")
def settings():
    test_settings = select_database(Settings(), f"placard_test_{os.getpid()}")
    server = DatabaseServer(test_settings)
    server.create_database()
    yield test_settings
    server.drop_database()


@pytest.fixture(scope="session")
def alembic_config(settings):
    return create_alembic_config(settings)


@pytest.fixture(scope="session")
def migrated_engine(settings, alembic_config):
    command.upgrade(alembic_config, "head")
    engine = create_job_engine(settings)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """An engine on an empty database. Loads commit, so rows are deleted and not rolled back."""
    yield migrated_engine
    with migrated_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def client(settings, engine):
    with TestClient(create_app(settings)) as test_client:
        yield test_client
