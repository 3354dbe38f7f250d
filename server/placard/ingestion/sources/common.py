"""Pieces that several source modules share."""

from collections.abc import Callable, Iterable, Mapping
from datetime import date
from pathlib import Path
from typing import TypeVar

from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.source import FeedClient, Partition, Source

INSPECTIONS_FILE_NAME = "inspections.csv"

KeyT = TypeVar("KeyT")
ValueT = TypeVar("ValueT")


def create_us_source(
    source_id: str,
    *,
    cron_expression: str,
    time_zone: str,
    file_names: tuple[str, ...] = (INSPECTIONS_FILE_NAME,),
    fetch_version: Callable[[FeedClient], str | None],
    download: Callable[[FeedClient, Path], None],
    parse: Callable[[Path, ParseReport], Iterable[PlaceRecord]],
) -> Source:
    """Return a source that loads as one partition into the area `us-<source_id>`."""
    partition = Partition(source_id, f"us-{source_id}", file_names, fetch_version, download, parse)
    return Source(source_id, cron_expression, time_zone, (partition,))


def look_up_value(
    table: Mapping[KeyT, ValueT], key: KeyT, default: ValueT, field_name: str, report: ParseReport
) -> ValueT:
    """Return `table[key]`. For an unknown `key`, report it and return `default`."""
    if key in table:
        return table[key]
    report.add_unknown_value(field_name, str(key))
    return default


def add_unique_place(
    places: dict[str, PlaceRecord], place: PlaceRecord, rejected_rows: RejectedRows
) -> None:
    """Add `place` by its key. Of two with one key, keep the newer, whatever their order."""
    if duplicate := places.get(place.source_record_id):
        rejected_rows.add_row("repeated key")
        place = max(
            place, duplicate, key=lambda item: (item.inspection_date or date.min, repr(item))
        )
    places[place.source_record_id] = place
