"""Error output of the commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import click

from placard.ingestion.failures import describe_failure


def print_error(message: str) -> None:
    click.secho(f"Error: {message}", fg="red", err=True)


@contextmanager
def exit_on_failure() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        print_error(describe_failure(error))
        raise SystemExit(1) from error
