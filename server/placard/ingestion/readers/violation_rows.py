"""Grouping for feeds that repeat the place and the visit on one row per violation."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable
from dataclasses import dataclass
from functools import cache
from typing import Generic, NamedTuple, TypeVar

from placard.ingestion.readers.csv_table import CsvLayout, Row
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import parse_key
from placard.ingestion.records import ViolationRecord

VisitT = TypeVar("VisitT")


@dataclass(frozen=True)
class ViolationRowLayout:
    visit_columns: tuple[str, ...]
    """The place's key, the visit's date, and any further columns that identify a visit."""
    violation_columns: tuple[str, ...]
    place_columns: tuple[str, ...]
    max_row_line_count: int = CsvLayout.max_row_line_count

    def get_csv_layout(self) -> CsvLayout:
        return CsvLayout(
            self.visit_columns + self.violation_columns + self.place_columns,
            key_column=self.visit_columns[0],
            date_column=self.visit_columns[1],
            max_row_line_count=self.max_row_line_count,
        )


class VisitGroup(NamedTuple, Generic[VisitT]):
    visit: VisitT
    place_values: Row
    violations: list[ViolationRecord]


def group_violation_rows(
    rows: Iterable[Row],
    layout: ViolationRowLayout,
    parse_visit: Callable[..., VisitT],
    parse_violation: Callable[..., ViolationRecord | None],
    rejected_rows: RejectedRows,
) -> dict[str, list[VisitGroup[VisitT]]]:
    """Return the visits of each place key, in file order.

    `parse_visit` takes the visit columns after the key, and raises `ValueError` for a malformed
    row. `parse_violation` takes the violation columns. Equal values share one object in memory.
    """
    violation_start = len(layout.visit_columns)
    place_start = violation_start + len(layout.violation_columns)
    get_violation = cache(parse_violation)
    groups_by_key: defaultdict[str, list[VisitGroup[VisitT]]] = defaultdict(list)
    violations_by_visit_values: dict[Row, list[ViolationRecord]] = {}
    for row in rows:
        visit_values = row[:violation_start]
        violations = violations_by_visit_values.get(visit_values)
        if violations is None:
            try:
                key = parse_key(row[0])
                visit = parse_visit(*visit_values[1:])
            except ValueError as error:
                rejected_rows.add_row(str(error), key=row[0], date_text=row[1])
                continue
            violations = violations_by_visit_values[visit_values] = []
            groups, place_values = groups_by_key[key], row[place_start:]
            if groups and groups[-1].place_values == place_values:
                place_values = groups[-1].place_values
            groups.append(VisitGroup(visit, place_values, violations))
        if violation := get_violation(*row[violation_start:place_start]):
            violations.append(violation)
    return groups_by_key


def sort_violations(violations: Collection[ViolationRecord]) -> tuple[ViolationRecord, ...]:
    """Put critical violations first, in an order that does not depend on the file's."""
    if len(violations) < 2:
        return tuple(violations)
    return tuple(sorted(violations, key=_get_violation_order))


def _get_violation_order(violation: ViolationRecord) -> tuple[bool, str, str, bool]:
    code, description, critical = violation
    return not critical, code or "", description, critical is None
