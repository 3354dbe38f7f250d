"""Prepares a development database and serves the API on it."""

import datetime
import os
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import uvicorn
from alembic import command
from sqlalchemy import select
from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.database import DatabaseServer, create_alembic_config, select_database
from dev.sample_feeds.generator import write_sample_feeds
from placard.config import Settings
from placard.ingestion.failures import describe_failure
from placard.job_engine import create_job_engine
from placard.models import Place

ACCEPTANCE_DATABASE_NAME = "placard_acceptance"
PLACARD_EXECUTABLE = Path(sys.executable).with_name("placard")


def prepare_database(settings: Settings, should_recreate: bool) -> None:
    server = DatabaseServer(settings)
    if not server.has_postgis():
        sys.exit("PostGIS is required, and the PostgreSQL server at DATABASE_URL lacks it.")
    if should_recreate:
        server.drop_database()
    if not server.has_database():
        server.create_database()
    command.upgrade(create_alembic_config(settings), "head")


def has_places(settings: Settings) -> bool:
    engine = create_job_engine(settings)
    with engine.connect() as connection:
        place_id = connection.scalar(select(Place.id).limit(1))
    engine.dispose()
    return place_id is not None


def load_sample_feeds() -> None:
    click.echo("The database is empty: loading fictional sample feeds.")
    with TemporaryDirectory() as directory:
        feed_directory = Path(directory)
        write_sample_feeds(feed_directory, datetime.datetime.now(datetime.UTC).date())
        for subcommand, input_directory in (
            ("ingest-boundaries", feed_directory / "boundaries"),
            ("ingest", feed_directory),
        ):
            subprocess.run(
                [PLACARD_EXECUTABLE, subcommand, "--input-directory", input_directory], check=True
            )


@click.command()
@click.option("--host", default="127.0.0.1")
@click.option("--port", default=8000)
@click.option(
    "--acceptance", is_flag=True, help=f"Recreate and use the database {ACCEPTANCE_DATABASE_NAME}."
)
def serve_api(host: str, port: int, acceptance: bool) -> None:
    """Create and migrate the database, load sample feeds if it is empty, and serve the API."""
    try:
        settings = Settings()
        if acceptance:
            settings = select_database(settings, ACCEPTANCE_DATABASE_NAME)
        prepare_database(settings, should_recreate=acceptance)
    except (ArgumentError, DBAPIError) as error:
        sys.exit(f"PostgreSQL is required, but {describe_failure(error)}")
    # The ingestion commands and the API read their database from the environment.
    os.environ["DATABASE_URL"] = settings.database_url
    if not has_places(settings):
        load_sample_feeds()
    reload_directories = None if acceptance else ["placard"]
    uvicorn.run(
        "placard.main:app",
        host=host,
        port=port,
        reload=not acceptance,
        reload_dirs=reload_directories,
        access_log=not acceptance,
    )


if __name__ == "__main__":
    serve_api()
