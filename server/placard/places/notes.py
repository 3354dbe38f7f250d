"""The sentences that explain a place's grade to a diner."""

import datetime

from placard.areas.catalog import AREAS_BY_ID
from placard.enums import Country, GradingScheme, PlaceStatus, Verdict
from placard.grading.rules import GradingRules
from placard.places.schemas import Inspection, PlaceDetail

CLOSURE_RESULTS = ("Closed", "Closed again")
REOPENING_RESULT = "Reopened"
RULE_WORDING_NOTE = (
    "Each violation names the rule that was broken, so it can read like praise. "
    "If it is listed, the place did not meet it."
)


def format_date(date: datetime.date, country: Country) -> str:
    if country is Country.GB:
        return f"{date.day} {date:%b %Y}"
    return f"{date:%b} {date.day}, {date.year}"


def _describe_status(place: PlaceDetail, grading: GradingRules) -> str | None:
    if place.status is not PlaceStatus.NEW_RATING_PENDING:
        return grading.assess_grade(place.source_grade, place.source_score).note
    if place.verdict is Verdict.UNRATED:
        return "A rating for this place is due, and is not published yet."
    return "This place has been inspected again, and its new rating is not published yet."


def _describe_closure(place: PlaceDetail) -> str | None:
    """Describe a closure at or after the graded inspection, which the grade does not show."""
    if place.status is PlaceStatus.CLOSED_BY_AUTHORITY or place.inspection_date is None:
        return None
    inspections = [each for each in place.inspections if each.date >= place.inspection_date]
    closure = next((each for each in inspections if each.result in CLOSURE_RESULTS), None)
    if closure:
        date = format_date(closure.date, place.country)
        return f"An inspection on {date} closed this place at the time."
    if place.source_score is not None and any(
        each.result == REOPENING_RESULT and each.date == place.inspection_date
        for each in inspections
    ):
        return "The score is from the visit that let this place reopen after a closure."
    return None


def _describe_newer_inspection(place: PlaceDetail) -> str | None:
    newer_inspections = [
        inspection
        for inspection in place.inspections
        if place.inspection_date is not None and inspection.date > place.inspection_date
    ]
    if not newer_inspections:
        return None
    # A scored inspection says more about hygiene than a later check of signs or permits.
    inspection = next(
        (each for each in newer_inspections if each.score_label), newer_inspections[0]
    )
    date = format_date(inspection.date, place.country)
    outcome = f"scored {inspection.score_label} and " if inspection.score_label else ""
    return f"A newer inspection, on {date}, {outcome}did not change this grade."


def _describe_score_mismatch(place: PlaceDetail, grading: GradingRules) -> str | None:
    score = place.source_score
    if score is None or not any(
        band.contains(score) and band.verdict is not place.verdict
        for band in grading.chart_bands or ()
    ):
        return None
    return (
        f"A score of {place.score_label} is outside the usual range for grade "
        f"{place.source_grade}. Placard shows the letter that the authority published."
    )


def create_notes(place: PlaceDetail) -> list[str]:
    grading = AREAS_BY_ID[place.area_id].publisher.grading
    notes = [_describe_status(place, grading), _describe_closure(place)]
    has_letter = (
        grading.scheme is GradingScheme.LETTER
        and place.verdict is not Verdict.UNRATED
        and place.status is PlaceStatus.OPEN
    )
    if has_letter:
        notes += [_describe_newer_inspection(place), _describe_score_mismatch(place, grading)]
    return [note for note in notes if note]


def _is_assessed(inspection: Inspection) -> bool:
    """Return False for a visit such as "No Entry", which has no findings to publish."""
    return inspection.grade is not None or inspection.score is not None


def create_source_note(place: PlaceDetail) -> str | None:
    """Return why history or violations are absent, or how to read the violations."""
    publisher = AREAS_BY_ID[place.area_id].publisher
    if publisher.source_note:
        return publisher.source_note
    if not place.has_history:
        return "This source has not published an inspection history for this place."
    if place.has_violations:
        return RULE_WORDING_NOTE if publisher.are_violations_worded_as_rules else None
    inspections = list(filter(_is_assessed, place.inspections)) or place.inspections
    if all(inspection.violations == [] for inspection in inspections):
        return "This source lists no violations for these inspections."
    return "This source has not published any violation details for this place."
