"""Feeds with one row per visit."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import TypeVar

from placard.ingestion.readers.csv_table import Row
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import parse_key

VisitT = TypeVar("VisitT")


def group_visit_rows(
    rows: Iterable[Row], parse_visit: Callable[[Row], VisitT], rejected_rows: RejectedRows
) -> dict[str, list[VisitT]]:
    """Return the visits by place key. Each row starts with the place's key and the visit's date."""
    visits_by_key: defaultdict[str, list[VisitT]] = defaultdict(list)
    for row in rows:
        try:
            key = parse_key(row[0])
            visit = parse_visit(row)
        except ValueError as error:
            rejected_rows.add_row(str(error), key=row[0], date_text=row[1])
            continue
        visits_by_key[key].append(visit)
    return visits_by_key
