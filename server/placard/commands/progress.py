"""The progress bar of a load."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from placard.ingestion.pipeline import ProgressCallback, ignore_progress


@contextmanager
def show_progress(title: str) -> Iterator[ProgressCallback]:
    """Yield the callback that updates the bar. Only a terminal shows one."""
    if not sys.stderr.isatty():
        yield ignore_progress
        return
    # Imported here, so that a load without a terminal does not wait for it.
    from rich.console import Console
    from rich.progress import BarColumn, Progress, TextColumn, TimeElapsedColumn

    columns = (BarColumn(), TimeElapsedColumn(), TextColumn("{task.description}"))
    console = Console(stderr=True)
    is_hidden = not console.is_interactive
    with Progress(*columns, console=console, transient=True, disable=is_hidden) as progress:
        task_id = progress.add_task(title, total=1)
        yield lambda fraction, step: progress.update(task_id, completed=fraction, description=step)
