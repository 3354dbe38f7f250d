import datetime
from pathlib import Path

import typer

from dev.sample_feeds.generator import write_sample_feeds


def main(output_directory: Path) -> None:
    """Write fictional feeds to OUTPUT_DIRECTORY: one subdirectory per source, and `boundaries`."""
    write_sample_feeds(output_directory, datetime.datetime.now(datetime.UTC).date())


typer.run(main)
