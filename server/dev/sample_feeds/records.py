"""The source-neutral description of sample data, which each writer puts in its wire layout."""

import datetime
from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

from placard.geometry import Coordinates


class BusinessType(Enum):
    RESTAURANT = auto()
    CAFE = auto()
    TAKEAWAY = auto()
    BAR = auto()
    FOOD_SHOP = auto()


class Outcome(Enum):
    """The first four are inspection results. The others only describe a business."""

    GOOD = auto()
    FAIR = auto()
    POOR = auto()
    CLOSED = auto()
    PENDING = auto()
    NOT_RATED = auto()
    NOT_INSPECTED = auto()


class Cuisine(NamedTuple):
    label: str
    """A value of New York's `cuisine_description`."""
    business_type: BusinessType
    name_prefixes: tuple[str, ...]
    name_patterns: tuple[str, ...]


class Violation(NamedTuple):
    number: int
    title: str
    observation: str
    is_critical: bool


class Inspection(NamedTuple):
    id: int
    date: datetime.date
    outcome: Outcome
    is_follow_up: bool
    violations: tuple[Violation, ...]

    def sum_points(self, critical_points: int, other_points: int) -> int:
        return sum(
            critical_points if violation.is_critical else other_points
            for violation in self.violations
        )


class Address(NamedTuple):
    house_number: int
    street: str
    postcode: str
    coordinates: Coordinates | None

    def format_street_address(self) -> str:
        return f"{self.house_number} {self.street}"


@dataclass(frozen=True)
class Business:
    record_id: str
    name: str
    cuisine: Cuisine
    address: Address
    outcome: Outcome
    latest_visit_date: datetime.date
    """Without inspections, the date of a visit that had no result."""
    inspections: list[Inspection]
    """Newest first."""


@dataclass(frozen=True)
class SampleArea:
    id: str
    source_id: str
    locality: str
    record_id_pattern: str
    """Formats a business's index as its source key."""
    postcodes: tuple[str, str, str]
    """From north to south. Outward codes in the UK."""
    neighborhoods: tuple[str, ...]
    """Nine names as the publisher spells them, row by row from the northwest."""
    business_count: int = 240
