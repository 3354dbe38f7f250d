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
    # Imported here, because most loads run without a terminal.
    from rich.console import Console
    from rich.progress import BarColumn, Progress, TextColumn, TimeElapsedColumn

    columns = (BarColumn(), TimeElapsedColumn(), TextColumn("{task.description}"))
    with Progress(*columns, console=Console(stderr=True), transient=True) as progress:
        task_id = progress.add_task(title, total=1)
        yield lambda fraction, step: progress.update(task_id, completed=fraction, description=step)
