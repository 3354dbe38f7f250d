"""The arguments of the `placard` command.

Each subcommand imports its own module, so that none waits for the libraries of another.
"""

from pathlib import Path

import click

from placard.ingestion.source import Source
from placard.ingestion.sources import SOURCE_IDS, import_source

DIRECTORY = click.Path(exists=True, file_okay=False, path_type=Path)


@click.group()
def app() -> None:
    """Load official food hygiene data into the database at DATABASE_URL."""


@app.command(epilog=f"Without a SOURCE, all are loaded: {', '.join(SOURCE_IDS)}.")
@click.argument("source_ids", metavar="[SOURCE]...", nargs=-1)
@click.option(
    "--input-directory",
    type=DIRECTORY,
    help="Load downloaded files: the directory of one source, or a directory "
    "with one subdirectory per source ID.",
)
@click.option(
    "--allow-shrink",
    is_flag=True,
    help="Accept a feed that has lost more than 20% of its places, grades or history.",
)
def ingest(source_ids: tuple[str, ...], input_directory: Path | None, allow_shrink: bool) -> None:
    """Download and load inspection feeds."""
    from placard.commands.ingest import run_ingest

    run_ingest(_select_sources(source_ids), input_directory, allow_shrink=allow_shrink)


@app.command()
@click.option(
    "--input-directory",
    type=DIRECTORY,
    help="Load downloaded GeoJSON files. An area with no file is left as stored.",
)
@click.option(
    "--allow-shrink",
    is_flag=True,
    help="Accept an area that has lost more than 20% of its neighborhoods.",
)
def ingest_boundaries(input_directory: Path | None, allow_shrink: bool) -> None:
    """Download and load neighborhood boundaries, and assign places to them."""
    from placard.commands.boundaries import run_ingest_boundaries

    run_ingest_boundaries(input_directory, allow_shrink=allow_shrink)


@app.command()
def schedule() -> None:
    """Refresh each source on its own schedule, and serve metrics at METRICS_HOST:METRICS_PORT."""
    from placard.commands.schedule import run_schedule

    run_schedule()


def _select_sources(source_ids: tuple[str, ...]) -> list[Source]:
    for source_id in source_ids:
        if source_id not in SOURCE_IDS:
            raise click.BadParameter(
                f"unknown source {source_id!r}; expected one of {', '.join(SOURCE_IDS)}",
                param_hint="SOURCE",
            )
    return [import_source(source_id) for source_id in dict.fromkeys(source_ids or SOURCE_IDS)]
