"""Fixtures for a migrated PostgreSQL database, created beside the one at DATABASE_URL."""

import os
from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, text

from placard.config import Settings
from placard.database import create_job_engine
from placard.main import create_app
from placard.models import Base


@pytest.fixture(scope="session")
def settings():
    url = Settings().get_sqlalchemy_url()
    database_name = f"placard_test_{os.getpid()}"
    maintenance_engine = create_engine(url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with maintenance_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        test_url = url.set(database=database_name).render_as_string(hide_password=False)
        yield Settings(database_url=test_url)
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
    maintenance_engine.dispose()


@pytest.fixture(scope="session")
def alembic_config(settings):
    return Config(Path(__file__).parents[1] / "alembic.ini", attributes={"settings": settings})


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
