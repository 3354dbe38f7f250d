"""Reading Los Angeles County's violations file, which has one row per citation."""

import re
from collections import defaultdict
from functools import cache
from pathlib import Path

from placard.ingestion.readers.csv_table import CsvLayout, read_csv_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import clean_text, parse_required_text, parse_score
from placard.ingestion.records import ParseReport, ViolationRecord
from placard.ingestion.sources.los_angeles.download import CSV_ENCODING

LAYOUT = CsvLayout(
    ("SERIAL NUMBER", "VIOLATION CODE", "VIOLATION DESCRIPTION", "POINTS"), encoding=CSV_ENCODING
)
# Until late 2025, descriptions began with their line on the inspection form: "# 23. ".
FORM_LINE_PREFIX = re.compile(r"^# ?\d+[a-z]?\. ?", re.IGNORECASE)
MIN_CRITICAL_POINTS = 4


def read_violations(path: Path, report: ParseReport) -> dict[str, list[ViolationRecord]]:
    """Return the violations of each inspection serial number. Equal ones share one object."""
    rejected_rows = RejectedRows(path.name, report)
    get_violation = cache(_parse_violation)
    violations_by_serial_number: defaultdict[str, list[ViolationRecord]] = defaultdict(list)
    for serial_number, code, description, points in read_csv_file(path, LAYOUT, rejected_rows):
        try:
            violation = get_violation(code, description, points)
        except ValueError as error:
            rejected_rows.add_row(str(error))
            continue
        violations_by_serial_number[serial_number.strip()].append(violation)
    return violations_by_serial_number


def _parse_violation(code: str, description: str, points_text: str) -> ViolationRecord:
    points = parse_score(points_text)
    return ViolationRecord(
        code=clean_text(code) or None,
        description=FORM_LINE_PREFIX.sub("", parse_required_text(description, "description")),
        critical=None if points is None else points >= MIN_CRITICAL_POINTS,
    )
