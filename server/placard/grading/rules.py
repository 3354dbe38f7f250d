"""The types that describe one source's grading, and the verdict computation."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cached_property

from placard.enums import GradingScheme, PlaceStatus, Verdict

# Increment when a change under placard.grading, or to a source's current-grade rule, alters a
# stored verdict or status. The scheduler then reloads every source.
VERDICT_VERSION = 1

NO_GRADE_BADGE = "–"


@dataclass(frozen=True)
class Assessment:
    """Placard's reading of one published grade or score."""

    verdict: Verdict
    label: str
    badge_text: str
    badge_caption: str | None = None
    scale_step_index: int | None = None
    status: PlaceStatus = PlaceStatus.OPEN
    note: str | None = None
    """A sentence for diners that explains a special status."""
    is_recognized: bool = True


@dataclass(frozen=True)
class ScaleStep:
    label: str
    verdict: Verdict
    description: str


@dataclass(frozen=True)
class ScoreBand:
    """An inclusive score range. `maximum` is None for an open-ended range."""

    minimum: int
    maximum: int | None
    verdict: Verdict

    def contains(self, score: int) -> bool:
        return self.minimum <= score and (self.maximum is None or score <= self.maximum)


@dataclass(frozen=True)
class ScoreGrade:
    """A score range that the authority publishes as the result, in place of a named grade."""

    band: ScoreBand
    label: str
    scale_step_index: int


@dataclass(frozen=True)
class ScoreUnit:
    singular: str
    plural: str
    is_higher_better: bool

    def format_score(self, score: int) -> str:
        return f"{score} {self.singular if score == 1 else self.plural}"


OUT_OF_100 = ScoreUnit("out of 100", "out of 100", is_higher_better=True)
VIOLATION_POINTS = ScoreUnit("violation point", "violation points", is_higher_better=False)

NOT_GRADED = Assessment(
    Verdict.UNRATED,
    "No grade yet",
    NO_GRADE_BADGE,
    note="The authority’s records show no current grade for this place.",
)
UNRECOGNIZED = Assessment(
    Verdict.UNRATED,
    "Unrecognized result",
    NO_GRADE_BADGE,
    note="The authority published a result that Placard can’t read yet, so there is no verdict.",
    is_recognized=False,
)


@dataclass(frozen=True)
class GradingRules:
    scheme: GradingScheme
    scale: tuple[ScaleStep, ...]
    explanation: tuple[str, ...]
    """Paragraphs for diners: how the authority grades, and where Placard's verdict differs."""
    grades: Mapping[str, Assessment] = field(default_factory=dict)
    score_grades: tuple[ScoreGrade, ...] = ()
    score_unit: ScoreUnit | None = None
    chart_bands: tuple[ScoreBand, ...] | None = None
    """Background of a chart of scores. None where history is charted by verdict instead."""

    @cached_property
    def _grades_by_folded_name(self) -> dict[str, Assessment]:
        return {name.casefold(): assessment for name, assessment in self.grades.items()}

    def assess_grade(self, grade: str | None, score: int | None) -> Assessment:
        """Read a published `grade`. `score` counts only where it is itself the published result."""
        if grade is not None:
            return self._grades_by_folded_name.get(grade.casefold(), UNRECOGNIZED)
        if score is None or not self.score_grades:
            return NOT_GRADED
        for score_grade in self.score_grades:
            if score_grade.band.contains(score):
                return Assessment(
                    score_grade.band.verdict,
                    score_grade.label,
                    badge_text=str(score),
                    badge_caption="of 100",
                    scale_step_index=score_grade.scale_step_index,
                )
        return UNRECOGNIZED
