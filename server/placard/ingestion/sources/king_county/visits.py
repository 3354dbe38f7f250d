"""Reading King County's visits and violations."""

from datetime import date
from typing import NamedTuple

from placard.ingestion.readers.values import clean_label, clean_text, parse_date, parse_score
from placard.ingestion.readers.violation_rows import VisitGroup, sort_violations
from placard.ingestion.records import InspectionRecord, ParseReport, ViolationRecord
from placard.ingestion.sources.common import look_up_value

EDUCATIONAL_VISIT = "Educational visit"
RETURN_INSPECTION = "Return inspection"
TYPE_LABELS = {
    "Routine Inspection/Field Review": "Routine inspection",
    "Return Inspection": RETURN_INSPECTION,
    "Educational Inspection": EDUCATIONAL_VISIT,
    "Consultation/Education - Field": EDUCATIONAL_VISIT,
}
CRITICAL_BY_COLOR = {"RED": True, "BLUE": False}
CLOSED = "Closed"


class Visit(NamedTuple):
    date: date
    serial_number: str
    type: str
    score: int | None
    result: str


def parse_visit(
    date_text: str, serial_number: str, type_text: str, score: str, result: str, is_closed: str
) -> Visit:
    was_closed = is_closed.strip().casefold() in ("yes", "true")
    return Visit(
        parse_date(date_text),
        serial_number.strip(),
        clean_label(type_text),
        parse_score(score),
        CLOSED if was_closed else clean_label(result),
    )


def parse_violation(color: str, text: str) -> ViolationRecord | None:
    """Parse "0600 - Adequate handwashing facilities"."""
    text = clean_text(text)
    if not text:
        return None
    critical = CRITICAL_BY_COLOR.get(color.strip().upper())
    code, separator, description = text.partition(" - ")
    if separator and code.isdecimal():
        return ViolationRecord(code, description, critical)
    return ViolationRecord(None, text, critical)


def get_visit_order(group: VisitGroup[Visit]) -> tuple[date, bool, str, str]:
    """The feed has no time of day, but a return inspection follows the visit that caused it."""
    visit = group.visit
    is_return = TYPE_LABELS.get(visit.type) == RETURN_INSPECTION
    return visit.date, is_return, visit.serial_number, visit.result


def create_inspection(group: VisitGroup[Visit], report: ParseReport) -> InspectionRecord:
    visit = group.visit
    label = look_up_value(TYPE_LABELS, visit.type, visit.type, "inspection_type", report)
    # An educational visit is always published with 0 points and no violations.
    is_educational = label == EDUCATIONAL_VISIT
    score = None if is_educational or visit.score is None or visit.score < 0 else visit.score
    is_text_missing = not group.violations and (
        is_educational or bool(score) or visit.result in (CLOSED, "Unsatisfactory")
    )
    violations = None if is_text_missing else sort_violations(set(group.violations))
    # The feed's grade column is today's rating on every row, so no visit has a grade.
    return InspectionRecord(
        visit.date, label or None, None, score, visit.result or None, violations
    )
