"""The columns and the conversion shared by every query that returns places."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import select

from placard.areas.catalog import AREAS_BY_ID
from placard.models import Neighborhood, Place
from placard.places.schemas import Badge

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
SUMMARY_COLUMN_NAMES = tuple(SELECT_SUMMARIES.selected_columns.keys())


@lru_cache(maxsize=1024)
def _describe_grade(area_id: str, grade: str | None, score: int | None) -> dict[str, Any]:
    area = AREAS_BY_ID[area_id]
    assessment = area.publisher.grading.assess_grade(grade, score)
    return {
        "area_name": area.name,
        "country": area.country,
        "grade_label": assessment.label,
        "badge": Badge(text=assessment.badge_text, caption=assessment.badge_caption),
    }


def get_summary_fields(row: Sequence[Any]) -> dict[str, Any]:
    """Return the fields of `PlaceSummary` for a row that starts with `SELECT_SUMMARIES`."""
    # Several times faster than Row's attributes, which matters for the 300 rows of a map view.
    fields = dict(zip(SUMMARY_COLUMN_NAMES, row, strict=False))
    address_parts = fields["street_address"], fields.pop("locality"), fields.pop("postcode")
    fields["address"] = ", ".join(filter(None, address_parts))
    fields |= _describe_grade(fields["area_id"], fields["source_grade"], fields["source_score"])
    return fields
