"""The columns and the conversion shared by every query that returns places."""

from typing import Any

from sqlalchemy import Row, select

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


def get_summary_fields(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    """Return the fields of `PlaceSummary` for a row of `SELECT_SUMMARIES`."""
    fields = row._asdict()
    area = AREAS_BY_ID[row.area_id]
    assessment = area.publisher.grading.assess_grade(row.source_grade, row.source_score)
    return fields | {
        "area_name": area.name,
        "country": area.country,
        "address": ", ".join(filter(None, (row.street_address, row.locality, row.postcode))),
        "grade_label": assessment.label,
        "badge": {"text": assessment.badge_text, "caption": assessment.badge_caption},
    }
