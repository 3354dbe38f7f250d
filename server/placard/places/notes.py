"""The sentences that explain a place's grade to a diner."""

import datetime

from placard.areas.catalog import AREAS_BY_ID
from placard.enums import Country, GradingScheme, PlaceStatus, Verdict
from placard.grading.rules import GradingRules
from placard.places.schemas import PlaceDetail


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
    notes = [_describe_status(place, grading)]
    has_letter = (
        grading.scheme is GradingScheme.LETTER
        and place.verdict is not Verdict.UNRATED
        and place.status is PlaceStatus.OPEN
    )
    if has_letter:
        notes += [_describe_newer_inspection(place), _describe_score_mismatch(place, grading)]
    return [note for note in notes if note]


def create_source_note(place: PlaceDetail) -> str | None:
    """Return why history or violations are absent, or None when the place has both."""
    source_note = AREAS_BY_ID[place.area_id].publisher.source_note
    if source_note:
        return source_note
    if not place.has_history:
        return "This source has not published an inspection history for this place."
    if place.has_violations:
        return None
    if all(inspection.violations == [] for inspection in place.inspections):
        return "This source lists no violations for these inspections."
    return "This source has not published any violation details for this place."
