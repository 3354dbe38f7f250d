"""Reading New York City's inspections, and selecting the one that sets the current grade."""

from collections.abc import Sequence
from datetime import date
from functools import lru_cache
from typing import NamedTuple

from placard.ingestion.readers.values import clean_text, parse_date, parse_score

CLOSED = "Closed"
CLOSED_AGAIN = "Closed again"
REOPENED = "Reopened"
CLOSURES = (CLOSED, CLOSED_AGAIN)
NOT_YET_GRADED = "N"
VIOLATIONS_CITED = "violations were cited"
# The result that each action stands for, by the start of its text.
ACTION_RESULTS = {
    VIOLATIONS_CITED: None,
    "no violations were recorded": None,
    "establishment closed by dohmh": CLOSED,
    "establishment re-closed by dohmh": CLOSED_AGAIN,
    "establishment re-opened by dohmh": REOPENED,
}
GRADED_PROGRAMS = ("Cycle Inspection", "Pre-permit (Operational)")
PROGRAM_LABELS = {
    "Cycle Inspection": "",
    "Pre-permit (Operational)": "New permit",
    "Pre-permit (Non-operational)": "Before opening",
    "Administrative Miscellaneous": "Administrative",
    "Inter-Agency Task Force": "Task force",
    "Smoke-Free Air Act": "Smoking rules",
    "Calorie Posting": "Calorie posting",
    "Trans Fat": "Trans fat",
    "Sodium Warning": "Sodium warning",
    "Accelerated Inspection Program": "Accelerated program",
}
INITIAL_STAGE = "Initial Inspection"
# In the order that they follow each other, which also orders visits on one date.
STAGES = (
    INITIAL_STAGE,
    "Re-inspection",
    "Compliance Inspection",
    "Second Compliance Inspection",
    "Reopening Inspection",
)
GRADED_STAGES = (INITIAL_STAGE, "Re-inspection", "Reopening Inspection")
MAX_GRADED_INITIAL_SCORE = 13


class VisitType(NamedTuple):
    is_graded_program: bool
    stage_index: int
    is_permit_program: bool
    stage: str
    label: str
    is_recognized: bool


class Action(NamedTuple):
    result: str | None
    is_recognized: bool
    has_violations: bool


class Visit(NamedTuple):
    date: date
    type: VisitType
    action: Action
    score: int | None
    grade: str | None


class CurrentGrade(NamedTuple):
    grade: str | None = None
    score: int | None = None
    inspection_date: date | None = None


def parse_visit(date_text: str, type_text: str, action: str, score: str, grade: str) -> Visit:
    return Visit(
        parse_date(date_text),
        _parse_visit_type(type_text),
        _parse_action(action),
        parse_score(score),
        grade.strip().upper() or None,
    )


def get_visit_order(visit: Visit) -> tuple[date, VisitType, int, str, str]:
    return visit.date, visit.type, visit.score or 0, visit.grade or "", visit.action.result or ""


def select_current_grade(visits: Sequence[Visit]) -> CurrentGrade:
    """Apply the city's rule to `visits`, newest first. A score never becomes a letter."""
    if not visits:
        return CurrentGrade()
    if closure := _find_current_closure(visits):
        return CurrentGrade(CLOSED, closure.score, closure.date)
    for visit in visits:
        if _sets_grade(visit):
            return CurrentGrade(visit.grade, visit.score, visit.date)
        if _may_replace_grade(visit):
            return CurrentGrade()
    return CurrentGrade(NOT_YET_GRADED, visits[0].score, visits[0].date)


@lru_cache(maxsize=256)
def _parse_visit_type(text: str) -> VisitType:
    """Parse "<program> / <stage>"."""
    program, _, stage = clean_text(text).partition(" / ")
    label = ": ".join(filter(None, (PROGRAM_LABELS.get(program, program), stage.lower())))
    return VisitType(
        is_graded_program=program in GRADED_PROGRAMS,
        stage_index=STAGES.index(stage) if stage in STAGES else -1,
        is_permit_program=program.startswith(("Cycle Inspection", "Pre-permit")),
        stage=stage,
        label=label[:1].upper() + label[1:],
        is_recognized=program in PROGRAM_LABELS and stage in STAGES,
    )


@lru_cache(maxsize=256)
def _parse_action(text: str) -> Action:
    action_text = clean_text(text)
    for prefix, result in ACTION_RESULTS.items():
        if action_text.casefold().startswith(prefix):
            has_violations = result in CLOSURES or prefix == VIOLATIONS_CITED
            return Action(result, is_recognized=True, has_violations=has_violations)
    return Action(action_text or None, is_recognized=False, has_violations=True)


def _find_current_closure(visits: Sequence[Visit]) -> Visit | None:
    closure = next((visit for visit in visits if visit.action.result in CLOSURES), None)
    if closure is None:
        return None
    for visit in visits:
        is_reopening = visit.action.result == REOPENED and visit.date >= closure.date
        if is_reopening or (visit.type.is_permit_program and visit.date > closure.date):
            return None
    return closure


def _sets_grade(visit: Visit) -> bool:
    if visit.grade in (None, NOT_YET_GRADED):
        return False
    if not visit.type.is_graded_program or visit.type.stage not in GRADED_STAGES:
        return False
    return visit.type.stage != INITIAL_STAGE or (visit.score or 0) <= MAX_GRADED_INITIAL_SCORE


def _may_replace_grade(visit: Visit) -> bool:
    """An unknown action may be a closure, and an unknown kind of visit may issue its grade."""
    has_grade = visit.grade is not None
    return not visit.action.is_recognized or (has_grade and not visit.type.is_recognized)
