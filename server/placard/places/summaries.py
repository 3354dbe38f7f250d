"""The columns and the conversion shared by every query that returns places."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

from sqlalchemy import Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from placard.areas.catalog import AREAS_BY_ID
from placard.models import Neighborhood, Place

SELECT_SUMMARIES = select(
    Place.id,
    Place.area_id,
    Place.name,
    Place.category,
    Place.street_address,
    Place.locality,
    Place.postcode,
    Place.lat,
    Place.lng,
    Place.source_grade,
    Place.source_score,
    Place.verdict,
    Place.status,
    Place.inspection_date,
    Neighborhood.name.label("neighborhood_name"),
).outerjoin_from(Place, Neighborhood, Place.neighborhood_id == Neighborhood.id)
SUMMARY_COLUMN_COUNT = len(SELECT_SUMMARIES.selected_columns)
# The places that the map and the nearby list show.
IS_LISTED = ~Place.is_food_shop & (Place.verdict == any_(bindparam("verdicts", type_=ARRAY(Text))))


@dataclass
class SummaryPage:
    """The JSON of a `PlaceList`. Building the models would take longer than the query."""

    places: list[dict[str, Any]]
    truncated: bool


@lru_cache(maxsize=1024)
def _describe_grade(
    area_id: str, grade: str | None, score: int | None
) -> tuple[str, dict[str, str | None]]:
    """Return the label and the JSON of the `Badge`."""
    assessment = AREAS_BY_ID[area_id].publisher.grading.assess_grade(grade, score)
    return assessment.label, {"text": assessment.badge_text, "caption": assessment.badge_caption}


def get_summary_fields(row: Sequence[Any]) -> dict[str, Any]:
    """Return the JSON of a `PlaceSummary` for a row of `SELECT_SUMMARIES`."""
    (
        place_id,
        area_id,
        name,
        category,
        street_address,
        locality,
        postcode,
        lat,
        lng,
        grade,
        score,
        verdict,
        status,
        inspection_date,
        neighborhood_name,
    ) = row
    area = AREAS_BY_ID[area_id]
    grade_label, badge = _describe_grade(area_id, grade, score)
    return {
        "id": place_id,
        "areaId": area_id,
        "areaName": area.name,
        "country": area.country,
        "name": name,
        "category": category,
        "address": ", ".join(filter(None, (street_address, locality, postcode))),
        "streetAddress": street_address,
        "neighborhoodName": neighborhood_name,
        "lat": lat,
        "lng": lng,
        "sourceGrade": grade,
        "sourceScore": score,
        "gradeLabel": grade_label,
        "badge": badge,
        "verdict": verdict,
        "status": status,
        "inspectionDate": inspection_date,
    }
