"""The interface between the pipeline and a source module."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from pathlib import Path

import httpx

from placard.ingestion.records import ParseReport, PlaceRecord


class FeedError(Exception):
    """A feed cannot be used as a whole. The message names the cause; callers add the source."""


@dataclass(frozen=True)
class Partition:
    """The unit that loads atomically: a whole source, or one UK authority."""

    id: str
    area_id: str
    file_names: tuple[str, ...]
    """The files that `download` writes and `parse` reads."""
    fetch_version: Callable[[httpx.Client], str | None]
    """Return a value that changes with each publication, or None if the feed offers none."""
    download: Callable[[httpx.Client, Path], None]
    parse: Callable[[Path, ParseReport], Iterable[PlaceRecord]]
    """Must be picklable in a source of many partitions, which worker processes load."""


@dataclass(frozen=True)
class Source:
    id: str
    cron_expression: str
    time_zone: str
    partitions: tuple[Partition, ...]
