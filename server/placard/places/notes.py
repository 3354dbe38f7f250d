"""The sentences that explain a place's grade to a diner."""

import datetime

from placard.areas.catalog import AREAS_BY_ID
from placard.enums import Country, PlaceStatus
from placard.places.schemas import PlaceDetail

NEW_RATING_PENDING_NOTE = (
    "This place has been inspected again, and a new rating will be published soon."
)


def format_date(date: datetime.date, country: Country) -> str:
    if country is Country.GB:
        return f"{date.day} {date:%b %Y}"
    return f"{date:%b} {date.day}, {date.year}"


def create_notes(place: PlaceDetail) -> list[str]:
    grading = AREAS_BY_ID[place.area_id].publisher.grading
    notes = (
        grading.assess_grade(place.source_grade, place.source_score).note,
        NEW_RATING_PENDING_NOTE if place.status is PlaceStatus.NEW_RATING_PENDING else None,
    )
    return [note for note in notes if note]


def create_source_note(place: PlaceDetail) -> str | None:
    """Return why history or violations are absent, or None when the place has both."""
    source_note = AREAS_BY_ID[place.area_id].publisher.source_note
    if source_note:
        return source_note
    if not place.has_history:
        return "This source has not published any inspections of this place."
    if not place.has_violations:
        return "This source has not published any violation details for this place."
    return None
