"""The interface between the pipeline and a source module."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO, NamedTuple, Protocol

from placard.ingestion.records import ParseReport, PlaceRecord

QueryParameters = Mapping[str, str | int]


class FeedError(Exception):
    """A feed cannot be used as a whole. The message names the cause; callers add the source."""


class FeedRequest(NamedTuple):
    method: str
    url: str
    max_bytes: int
    params: QueryParameters | None = None
    headers: Mapping[str, str] | None = None


class FeedClient(Protocol):
    """A protocol, so that a process that only parses files does not import httpx."""

    def copy_response(self, request: FeedRequest, output: BinaryIO) -> Mapping[str, str]:
        """Write the body to `output`, and return the headers as a case-insensitive mapping."""


@dataclass(frozen=True)
class Partition:
    """The unit that loads atomically: a whole source, or one UK authority."""

    id: str
    area_id: str
    file_names: tuple[str, ...]
    """The files that `download` writes and `parse` reads."""
    fetch_version: Callable[[FeedClient], str | None]
    """Return a value that changes with each publication, or None if the feed offers none."""
    download: Callable[[FeedClient, Path], None]
    parse: Callable[[Path, ParseReport], Iterable[PlaceRecord]]
    """Must be picklable in a source of many partitions, which worker processes load."""


@dataclass(frozen=True)
class Source:
    id: str
    cron_expression: str
    time_zone: str
    partitions: tuple[Partition, ...]
