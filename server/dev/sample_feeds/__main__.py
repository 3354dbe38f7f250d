import datetime
from pathlib import Path

import click

from dev.sample_feeds.generator import write_sample_feeds


@click.command()
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def main(output_directory: Path) -> None:
    """Write fictional feeds to OUTPUT_DIRECTORY: one subdirectory per source, and `boundaries`."""
    write_sample_feeds(output_directory, datetime.datetime.now(datetime.UTC).date())


main()
