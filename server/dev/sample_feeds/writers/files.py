"""File formats that several sources share."""

import csv
import datetime
import json
from collections.abc import Iterable, Mapping
from pathlib import Path

from dev.sample_feeds.records import Business

Row = Mapping[str, object]


def write_csv(path: Path, header: str, rows: Iterable[Row], encoding: str = "utf-8") -> None:
    """Write `rows` under the comma-separated `header`, leaving absent columns empty."""
    with path.open("w", encoding=encoding, newline="") as file:
        writer = csv.DictWriter(file, header.split(","))
        writer.writeheader()
        writer.writerows(rows)


def write_json(path: Path, document: object) -> None:
    path.write_text(json.dumps(document), encoding="utf-8")


def format_socrata_date(date: datetime.date) -> str:
    return f"{date}T00:00:00.000"


def format_coordinates(business: Business, lat_column: str, lng_column: str) -> Row:
    point = business.address.coordinates
    return {lat_column: point.lat, lng_column: point.lng} if point else {}
