"""Fictional records, and their load through the real loader."""

from datetime import date

from placard.enums import Category
from placard.ingestion.loader import load_partition
from placard.ingestion.records import InspectionRecord, ParseReport, PlaceRecord


def create_place_record(source_record_id="1", **overrides):
    """Return a restaurant with a grade of A and no coordinates."""
    defaults = {
        "name": f"Juniper Table {source_record_id}",
        "category": Category.RESTAURANT,
        "street_address": "12 Alder Street",
        "source_grade": "A",
        "inspection_date": date(2026, 3, 2),
    }
    return PlaceRecord(source_record_id, **(defaults | overrides))


def create_inspection_record(**overrides):
    defaults = {
        "date": date(2026, 3, 2),
        "type": "Routine inspection",
        "grade": "A",
        "score": 9,
        "result": None,
        "violations": (),
    }
    return InspectionRecord(**(defaults | overrides))


def load_places(engine, area_id, records, *, partition_id=None, report=None, allow_shrink=True):
    """Replace the area's places with `records`. IDs are `<source ID>-<source_record_id>`."""
    with engine.connect() as connection:
        return load_partition(
            connection,
            partition_id or area_id,
            area_id,
            records,
            report or ParseReport(),
            allow_shrink=allow_shrink,
        )
