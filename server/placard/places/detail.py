"""One place with its inspection history."""

from dataclasses import asdict
from typing import Any
from urllib.parse import quote

from sqlalchemy import JSON, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncConnection

from placard import models
from placard.areas.catalog import AREAS_BY_ID
from placard.errors import PlaceNotFoundError
from placard.grading.fhrs import assess_component
from placard.grading.rules import GradingRules
from placard.models import Base, Place
from placard.parameters import replace_nul_characters
from placard.places.notes import create_notes, create_source_note
from placard.places.schemas import Badge, ComponentScore, Inspection, PlaceDetail, Violation
from placard.places.summaries import SELECT_SUMMARIES, SUMMARY_COLUMN_COUNT, get_summary_fields

INSPECTION_ROWS = aggregate_order_by(
    Base.metadata.tables["inspections"].table_valued(), models.Inspection.position
)
SELECT_INSPECTIONS = select(func.json_agg(INSPECTION_ROWS, type_=JSON)).where(
    models.Inspection.place_id == Place.id
)
# One statement reads one snapshot, so a concurrent load cannot mix a grade with another's history.
SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    Place.source_record_id,
    Place.neighborhood_id,
    Place.component_scores,
    Place.has_history,
    Place.has_violations,
    Place.updated_at,
    SELECT_INSPECTIONS.label("inspections_json"),
).where(Place.id == bindparam("place_id"))


def _format_score(grading: GradingRules, score: int | None) -> str | None:
    if score is None or grading.score_unit is None:
        return None
    return grading.score_unit.format_score(score)


def _create_violations(rows: list[list[Any]] | None) -> list[Violation] | None:
    """Return the violations, critical first and otherwise as published."""
    if rows is None:
        return None
    violations = [
        Violation(code=code, description=description, critical=critical)
        for code, description, critical in rows
    ]
    return sorted(violations, key=lambda violation: not violation.critical)


def _create_inspection(row: dict[str, Any], grading: GradingRules) -> Inspection:
    assessment = grading.assess_grade(row["grade"], row["score"])
    is_graded = row["grade"] is not None or assessment.scale_step_index is not None
    badge = Badge(text=assessment.badge_text, caption=assessment.badge_caption)
    return Inspection(
        **row | {"violations": _create_violations(row["violations"])},
        id=f"{row['place_id']}-{row['position']}",
        score_label=_format_score(grading, row["score"]),
        grade_label=assessment.label if is_graded else None,
        badge=badge if is_graded else None,
        verdict=assessment.verdict,
    )


def _create_component_scores(rows: list[dict[str, Any]] | None) -> list[ComponentScore] | None:
    if not rows:
        return None
    return [
        ComponentScore(**row, **asdict(assess_component(row["label"], row["value"])))
        for row in rows
    ]


async def get_place_detail(connection: AsyncConnection, place_id: str) -> PlaceDetail:
    parameters = {"place_id": replace_nul_characters(place_id)}
    row = (await connection.execute(SELECT_DETAIL, parameters)).first()
    if row is None:
        raise PlaceNotFoundError("No place has this id.")

    publisher = AREAS_BY_ID[row.area_id].publisher
    grading = publisher.grading
    inspections = [_create_inspection(item, grading) for item in row.inspections_json or []]
    assessment = grading.assess_grade(row.source_grade, row.source_score)
    url_template = publisher.record_url_template
    fields = {
        **row._asdict(),
        **get_summary_fields(row[:SUMMARY_COLUMN_COUNT]),
        "score_label": _format_score(grading, row.source_score),
        "scale_step_index": assessment.scale_step_index,
        "component_scores": _create_component_scores(row.component_scores),
        "inspections": inspections,
        "official_url": url_template.format(record_id=quote(row.source_record_id, safe="")),
        "is_official_url_place_specific": "{record_id}" in url_template,
    }
    place = PlaceDetail(**fields, notes=[], source_note=None)
    place.notes = create_notes(place)
    place.source_note = create_source_note(place)
    return place
