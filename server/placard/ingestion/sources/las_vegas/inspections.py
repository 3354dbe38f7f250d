"""Reading the district's inspection and violation tables."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from functools import lru_cache
from pathlib import Path
from typing import NamedTuple

from placard.ingestion.readers.csv_table import CsvLayout, Row
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import (
    clean_text,
    parse_date,
    parse_required_text,
    parse_score,
)
from placard.ingestion.readers.violation_rows import sort_violations
from placard.ingestion.readers.zip_archive import read_zipped_csv
from placard.ingestion.records import InspectionRecord, ParseReport, ViolationRecord
from placard.ingestion.sources.common import look_up_value
from placard.ingestion.sources.las_vegas.realignment import realign_violation_row

INSPECTIONS_TABLE = "restaurant_inspections.csv"
VIOLATIONS_TABLE = "restaurant_violations.csv"
INSPECTIONS_LAYOUT = CsvLayout(
    (
        "permit_number",
        "inspection_date",
        "inspection_time",
        "serial_number",
        "inspection_type_id",
        "inspection_demerits",
        "inspection_grade",
        "inspection_result",
        "violations",
    ),
    key_column="permit_number",
    date_column="inspection_date",
    has_quoting=False,
)
VIOLATIONS_LAYOUT = CsvLayout(
    ("violation_id", "violation_code", "violation_demerits", "violation_description"),
    has_quoting=False,
    realign_row=realign_violation_row,
)
REINSPECTION = "Re-inspection"
TYPE_LABELS: dict[str, str | None] = {
    "604": "Illness investigation",
    "902": "Complaint investigation",
    "914": REINSPECTION,
    "916": "Routine inspection",
    "918": "Special request inspection",
    "919": "Survey",
    "928": "Inspection after remodeling",
    "935": "Pre-opening inspection",
    "": None,
}
# Letters of visits that leave the posted card as it is.
NON_GRADE_LETTERS = frozenset({"", "N", "O", "P"})
MIN_CRITICAL_DEMERITS = 5
UNDESCRIBED_VIOLATION = ViolationRecord(None, "The district publishes no description.", None)


class Visit(NamedTuple):
    date: date
    time: str
    serial_number: str
    inspection: InspectionRecord


def read_visits(
    archive_path: Path, rejected_rows: RejectedRows, report: ParseReport
) -> dict[str, list[Visit]]:
    violations_by_id = _read_violations(archive_path, report)
    visits_by_permit: defaultdict[str, list[Visit]] = defaultdict(list)
    for row in read_zipped_csv(archive_path, INSPECTIONS_TABLE, INSPECTIONS_LAYOUT, rejected_rows):
        try:
            visit = _parse_visit(row, violations_by_id, report)
        except ValueError as error:
            rejected_rows.add_row(str(error), key=row[0], date_text=row[1])
            continue
        visits_by_permit[row[0].strip()].append(visit)
    return visits_by_permit


def _read_violations(archive_path: Path, report: ParseReport) -> dict[str, ViolationRecord]:
    rejected_rows = RejectedRows(VIOLATIONS_TABLE, report)
    violations_by_id = {}
    rows = read_zipped_csv(archive_path, VIOLATIONS_TABLE, VIOLATIONS_LAYOUT, rejected_rows)
    for violation_id, code, demerits_text, description in rows:
        try:
            demerits = parse_score(demerits_text)
            violations_by_id[violation_id.strip()] = ViolationRecord(
                code=clean_text(code) or None,
                description=parse_required_text(description, "description"),
                critical=None if demerits is None else demerits >= MIN_CRITICAL_DEMERITS,
            )
        except ValueError as error:
            rejected_rows.add_row(str(error))
    return violations_by_id


def _parse_visit(
    row: Row, violations_by_id: Mapping[str, ViolationRecord], report: ParseReport
) -> Visit:
    _, date_text, time, serial_number, type_id, demerits_text, letter, result, violation_ids = row
    inspection_date, demerits = parse_date(date_text), parse_score(demerits_text)
    letter = letter.strip().upper()
    grade = None if letter in NON_GRADE_LETTERS else letter
    violations = _resolve_violations(violation_ids, violations_by_id)
    is_published = bool(violations) or (
        not violation_ids.strip() and demerits == 0 and grade == "A"
    )
    inspection = InspectionRecord(
        inspection_date,
        look_up_value(TYPE_LABELS, type_id.strip(), None, "inspection_type_id", report),
        grade,
        demerits,
        _format_result(result),
        violations if is_published else None,
    )
    return Visit(inspection_date, time, serial_number, inspection)


def _resolve_violations(
    text: str, violations_by_id: Mapping[str, ViolationRecord]
) -> tuple[ViolationRecord, ...]:
    """Return nothing if no ID resolves. Otherwise unresolved IDs stay, so that the count holds."""
    if not text:
        return ()
    violation_ids = set(text.replace(",", " ").split())
    violations = sort_violations(
        [violations_by_id[id_] for id_ in violation_ids if id_ in violations_by_id]
    )
    unresolved_count = len(violation_ids) - len(violations)
    return violations + (UNDESCRIBED_VIOLATION,) * unresolved_count if violations else ()


@lru_cache(maxsize=256)
def _format_result(text: str) -> str | None:
    """Drop results that only repeat the letter, such as `"B" Downgrade`."""
    result = clean_text(text)
    return None if result.startswith('"') else result.capitalize() or None
