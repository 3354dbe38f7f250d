import datetime

from placard.enums import Country, GradingScheme, Verdict
from placard.schemas import ApiModel, BoundingBoxValues


class Point(ApiModel):
    lat: float
    lng: float


class ScaleStep(ApiModel):
    label: str
    verdict: Verdict
    description: str


class ScoreBand(ApiModel):
    minimum: int
    maximum: int | None
    verdict: Verdict


class ScoreChart(ApiModel):
    is_higher_better: bool
    bands: list[ScoreBand]
    """Inclusive ranges. Empty where no single score decides a verdict."""


class Area(ApiModel):
    id: str
    name: str
    country: Country
    source_id: str
    grading_scheme: GradingScheme
    bbox: BoundingBoxValues
    center: Point
    last_refreshed_at: datetime.datetime | None
    authority: str
    attribution: str
    boundary_attribution: str
    scale: list[ScaleStep]
    explanation: list[str]
    """Paragraphs on how the authority grades and where Placard's verdict differs."""
    score_chart: ScoreChart | None
    """How to chart inspection scores. Null where history is charted by verdict."""


class VerdictCounts(ApiModel):
    clean: int
    mid: int
    cooked: int
    unrated: int


class Neighborhood(ApiModel):
    id: str
    area_id: str
    name: str
    bbox: BoundingBoxValues
    verdict_counts: VerdictCounts
