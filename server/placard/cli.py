"""The `placard` command."""

import logging
import signal
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path
from threading import Event
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import BarColumn, Progress, TextColumn, TimeElapsedColumn
from sqlalchemy import Engine

from placard.config import Settings
from placard.ingestion.boundaries.command import ingest_boundaries
from placard.ingestion.failures import describe_failure
from placard.ingestion.pipeline import IngestOptions, ingest_source
from placard.ingestion.results import SourceResult
from placard.ingestion.source import Source
from placard.ingestion.sources import SOURCES
from placard.job_engine import create_job_engine

app = typer.Typer(
    help="Load official food hygiene data into the database at DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command()
def ingest(
    source_ids: Annotated[
        list[str] | None,
        typer.Argument(metavar="[SOURCE]...", help=f"Default: all of {', '.join(SOURCES)}."),
    ] = None,
    input_directory: Annotated[
        Path | None,
        typer.Option(
            exists=True,
            file_okay=False,
            help="Load downloaded files: the directory of one source, or a directory "
            "with one subdirectory per source ID.",
        ),
    ] = None,
    allow_shrink: Annotated[
        bool,
        typer.Option(
            "--allow-shrink",
            help="Accept a feed that has lost more than 20% of its places, grades or history.",
        ),
    ] = False,
) -> None:
    """Download and load inspection feeds."""
    sources = _select_sources(source_ids)
    with _exit_on_failure():
        engine = create_job_engine(Settings())
    outcomes = []
    for source in sources:
        directory = input_directory and _find_source_directory(input_directory, source, sources)
        outcomes.append(_run_ingest(engine, source, IngestOptions(directory, allow_shrink)))
    engine.dispose()
    if not all(outcomes):
        raise typer.Exit(1)


app.command()(ingest_boundaries)


@app.command()
def schedule() -> None:
    """Refresh each source on its own schedule, and serve metrics at METRICS_HOST:METRICS_PORT."""
    # Imported here, because their libraries would delay the start of the other commands.
    from placard.ingestion.metrics import serve_metrics
    from placard.ingestion.scheduler import SchedulerSettings, create_scheduler

    # Libraries stay at WARNING: at INFO, httpx logs each URL with its query string.
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("placard").setLevel(logging.INFO)
    with _exit_on_failure():
        settings = SchedulerSettings()
        engine = create_job_engine(Settings())
        scheduler = create_scheduler(engine, SOURCES.values())
        serve_metrics(engine, SOURCES.values(), settings.metrics_host, settings.metrics_port)
    scheduler.start()
    # A load is one transaction, so the process can stop at once instead of waiting for its jobs.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    Event().wait()


@contextmanager
def _exit_on_failure() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        _print_error(describe_failure(error))
        raise typer.Exit(1) from error


def _select_sources(source_ids: list[str] | None) -> list[Source]:
    for source_id in source_ids or ():
        if source_id not in SOURCES:
            raise typer.BadParameter(
                f"unknown source {source_id!r}; expected one of {', '.join(SOURCES)}",
                param_hint="SOURCE",
            )
    return [SOURCES[source_id] for source_id in dict.fromkeys(source_ids or SOURCES)]


def _find_source_directory(input_directory: Path, source: Source, selected: list[Source]) -> Path:
    # Most sources use the same file name, so several cannot share one directory.
    subdirectory = input_directory / source.id
    return subdirectory if subdirectory.is_dir() or len(selected) > 1 else input_directory


def _run_ingest(engine: Engine, source: Source, options: IngestOptions) -> bool:
    """Ingest `source`, print the outcome, and return whether it succeeded."""
    try:
        result = _ingest_with_progress(engine, source, options)
    except Exception as error:
        _print_error(f"{source.id}: {describe_failure(error)}")
        return False
    typer.echo(result.format_summary())
    for warning in result.format_warnings():
        typer.secho(f"Warning: {warning}", fg="yellow", err=True)
    for message in result.format_errors():
        _print_error(message)
    return not result.failures


def _ingest_with_progress(engine: Engine, source: Source, options: IngestOptions) -> SourceResult:
    console = Console(stderr=True)
    columns = (BarColumn(), TimeElapsedColumn(), TextColumn("{task.description}"))
    is_hidden = not console.is_interactive
    with Progress(*columns, console=console, transient=True, disable=is_hidden) as progress:
        task_id = progress.add_task(source.id, total=1)

        def update_progress(fraction: float, step: str) -> None:
            progress.update(task_id, completed=fraction, description=step)

        return ingest_source(engine, source, replace(options, on_progress=update_progress))


def _print_error(message: str) -> None:
    typer.secho(f"Error: {message}", fg="red", err=True)
