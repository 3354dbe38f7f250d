"""What a source module hands to the loader."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple

from placard.enums import Category
from placard.geometry import Coordinates


class ViolationRecord(NamedTuple):
    code: str | None
    description: str
    critical: bool | None


class InspectionRecord(NamedTuple):
    date: date
    type: str | None
    """The kind of visit in readable form, such as "Re-inspection"."""
    grade: str | None
    score: int | None
    result: str | None
    """A published outcome that is not a grade, such as "No Entry"."""
    violations: tuple[ViolationRecord, ...] | None
    """Empty when none were recorded; None when the source does not publish them for this visit."""


class ComponentScoreRecord(NamedTuple):
    label: str
    value: int


class PlaceRecord(NamedTuple):
    source_record_id: str
    name: str
    category: Category
    street_address: str = ""
    locality: str | None = None
    """The borough, town or city."""
    postcode: str | None = None
    coordinates: Coordinates | None = None
    alternative_names: tuple[str, ...] = ()
    is_food_shop: bool = False
    source_grade: str | None = None
    source_score: int | None = None
    inspection_date: date | None = None
    is_new_rating_pending: bool = False
    component_scores: tuple[ComponentScoreRecord, ...] | None = None
    inspections: tuple[InspectionRecord, ...] = ()
    """Newest first."""


@dataclass
class ParseReport:
    """Counts of what a parser skipped or did not recognize."""

    rejected_rows: Counter[str] = field(default_factory=Counter)
    """Malformed rows, by cause."""
    unknown_values: Counter[tuple[str, str]] = field(default_factory=Counter)
    """Values missing from a lookup table, by field name and value."""

    def add_unknown_value(self, field_name: str, value: str) -> None:
        self.unknown_values[field_name, value] += 1
