import datetime

from placard.enums import Category, Country, PlaceStatus, Verdict
from placard.schemas import ApiModel


class Badge(ApiModel):
    """The source's grade, shortened where the published text does not fit a badge."""

    text: str
    caption: str | None


class PlaceSummary(ApiModel):
    id: str
    area_id: str
    area_name: str
    country: Country
    name: str
    category: Category
    address: str
    """Street, locality and postcode. Empty for a private address."""
    street_address: str
    neighborhood_name: str | None
    lat: float | None
    lng: float | None
    source_grade: str | None
    """As published. Null where the result is `sourceScore` alone, or there is none."""
    source_score: int | None
    grade_label: str
    """The readable meaning of the grade."""
    badge: Badge
    verdict: Verdict
    status: PlaceStatus
    inspection_date: datetime.date | None


class PlaceList(ApiModel):
    places: list[PlaceSummary]
    truncated: bool
    """More places match than were returned."""


class NearbyPlace(PlaceSummary):
    distance_meters: float


class NearbyPlaceList(ApiModel):
    places: list[NearbyPlace]
    truncated: bool


class ComponentScore(ApiModel):
    label: str
    value: int
    """Lower is better."""
    descriptor: str
    verdict: Verdict
    level: int
    """From 1 (worst) to `levelCount` (best); 0 for an unrecognized value."""
    level_count: int


class Violation(ApiModel):
    code: str | None
    description: str
    critical: bool | None


class Inspection(ApiModel):
    id: str
    place_id: str
    date: datetime.date
    type: str | None
    grade: str | None
    score: int | None
    score_label: str | None
    """The score with its unit, such as "21 violation points"."""
    result: str | None
    """A published outcome that is not a grade, such as "No Entry"."""
    grade_label: str | None
    badge: Badge | None
    """Null when the visit gave no grade."""
    verdict: Verdict
    violations: list[Violation] | None
    """Critical first. Empty when none were recorded; null when they are not published."""


class PlaceDetail(PlaceSummary):
    source_record_id: str
    neighborhood_id: str | None
    score_label: str | None
    scale_step_index: int | None
    """The index of this place's grade in the area's `scale`."""
    notes: list[str]
    """Sentences that explain a special status, or why a newer inspection left the grade as is."""
    component_scores: list[ComponentScore] | None
    has_history: bool
    has_violations: bool
    inspections: list[Inspection]
    """Newest first."""
    source_note: str | None
    """What the source does not publish, or how to read its violations."""
    official_url: str
    is_official_url_place_specific: bool
    """False where the authority has only a search page or data set to link to."""
    updated_at: datetime.datetime
