"""The `placard ingest` command."""

from pathlib import Path

import click
from sqlalchemy import Engine

from placard.commands.errors import exit_on_failure, print_error
from placard.commands.progress import show_progress
from placard.config import Settings
from placard.ingestion.failures import describe_failure
from placard.ingestion.pipeline import IngestOptions, ingest_source
from placard.ingestion.source import Source
from placard.job_engine import create_job_engine


def run_ingest(sources: list[Source], input_directory: Path | None, *, allow_shrink: bool) -> None:
    with exit_on_failure():
        engine = create_job_engine(Settings())
    outcomes = []
    for source in sources:
        directory = input_directory and _find_source_directory(input_directory, source, sources)
        outcomes.append(_ingest_and_report(engine, source, directory, allow_shrink=allow_shrink))
    engine.dispose()
    if not all(outcomes):
        raise SystemExit(1)


def _find_source_directory(input_directory: Path, source: Source, selected: list[Source]) -> Path:
    # Most sources use the same file name, so several cannot share one directory.
    subdirectory = input_directory / source.id
    return subdirectory if subdirectory.is_dir() or len(selected) > 1 else input_directory


def _ingest_and_report(
    engine: Engine, source: Source, directory: Path | None, *, allow_shrink: bool
) -> bool:
    """Ingest `source`, print the outcome, and return whether it succeeded."""
    try:
        with show_progress(source.id) as on_progress:
            options = IngestOptions(directory, allow_shrink, on_progress=on_progress)
            result = ingest_source(engine, source, options)
    except Exception as error:
        print_error(f"{source.id}: {describe_failure(error)}")
        return False
    click.echo(result.format_summary())
    for warning in result.format_warnings():
        click.secho(f"Warning: {warning}", fg="yellow", err=True)
    for message in result.format_errors():
        print_error(message)
    return not result.failures
