"""Reading Boston's visits and violations. The inspector's comments are never read."""

import re
from collections.abc import Iterable, Sequence
from datetime import datetime
from functools import lru_cache
from itertools import groupby
from typing import NamedTuple
from zoneinfo import ZoneInfo

from placard.grading.passfail import BOSTON_RULES
from placard.ingestion.readers.values import clean_label, clean_text, parse_required_text
from placard.ingestion.readers.violation_rows import VisitGroup, sort_violations
from placard.ingestion.records import InspectionRecord, ViolationRecord

TIME_ZONE = ZoneInfo("America/New_York")
OUT_OF_BUSINESS = "Out of business"
OUT_OF_BUSINESS_CODES = frozenset({"he_outbus", "closed"})
# Office entries and data errors, which say nothing about the premises.
IGNORED_CODES = frozenset({"he_notreq", "he_misc", "he_hold", "dataerr"})
CRITICAL_BY_LEVEL = {"*": False, "**": True, "***": True}
# The level again, as Core, Priority foundation or Priority.
LEVEL_SUFFIX = re.compile(r"\s*\((?:C|Pf|P)\)\s*$")
# The portal replaces each comma in a title with a space.
REMOVED_COMMA = re.compile(r"(?<=\w)  (?=\w)")

PASS_SEVERITY = 0
UNKNOWN_SEVERITY = 1
OUT_OF_BUSINESS_SEVERITY = 10


class Visit(NamedTuple):
    """The field order is the sort order: at one timestamp, the worst code is last."""

    timestamp: datetime
    severity: int
    code: str


def parse_visit(timestamp_text: str, code: str) -> Visit | None:
    """Return None for a row that is not a visit: an undated one, or one with an ignored code."""
    timestamp_text = timestamp_text.strip()
    if not timestamp_text or code.strip().casefold() in IGNORED_CODES:
        return None
    try:
        timestamp = datetime.fromisoformat(timestamp_text)
        if timestamp.tzinfo is None:
            # Older files have local times without an offset.
            timestamp = timestamp.replace(tzinfo=TIME_ZONE)
        timestamp = timestamp.astimezone(TIME_ZONE)
    except (OverflowError, ValueError):
        raise ValueError("invalid date") from None
    return Visit(timestamp, _get_severity(code), clean_label(code))


def parse_violation(code: str, level: str, title: str, status: str) -> ViolationRecord | None:
    """Return None unless the row cites a violation. Status Pass repeats a corrected one."""
    code = clean_text(code)
    description = clean_text(REMOVED_COMMA.sub(", ", LEVEL_SUFFIX.sub("", title)))
    if status.strip().casefold() != "fail" or not (code or description):
        return None
    critical = CRITICAL_BY_LEVEL.get(level.strip())
    return ViolationRecord(code or None, description or f"Violation {code}", critical)


def create_inspections(groups: Iterable[VisitGroup[Visit | None]]) -> tuple[InspectionRecord, ...]:
    """Return one inspection per timestamp, newest first."""
    entries = sorted(
        ((group.visit, group.violations) for group in groups if group.visit),
        key=lambda entry: entry[0],
        reverse=True,
    )
    inspections = [
        _create_inspection(list(simultaneous_entries))
        for _, simultaneous_entries in groupby(entries, key=lambda entry: entry[0].timestamp)
    ]
    # A visit that was saved twice has two timestamps and the same content.
    return tuple(dict.fromkeys(inspections))


def _create_inspection(entries: Sequence[tuple[Visit, list[ViolationRecord]]]) -> InspectionRecord:
    worst_visit, _ = entries[0]
    violations = sort_violations(
        [violation for _, visit_violations in entries for violation in visit_violations]
    )
    is_out_of_business = worst_visit.severity == OUT_OF_BUSINESS_SEVERITY
    return InspectionRecord(
        date=worst_visit.timestamp.date(),
        type=None,
        grade=None if is_out_of_business else worst_visit.code,
        score=None,
        result=OUT_OF_BUSINESS if is_out_of_business else None,
        violations=violations if violations or worst_visit.severity == PASS_SEVERITY else None,
    )


@lru_cache(maxsize=256)
def _get_severity(code: str) -> int:
    """Rank a pass below an unknown code, and that below the scale's failure and closure steps."""
    code = parse_required_text(code, "result")
    if code.casefold() in OUT_OF_BUSINESS_CODES:
        return OUT_OF_BUSINESS_SEVERITY
    step_index = BOSTON_RULES.assess_grade(code, None).scale_step_index
    if step_index is None:
        return UNKNOWN_SEVERITY
    return UNKNOWN_SEVERITY + step_index if step_index else PASS_SEVERITY
