"""The Food Standards Agency's Food Hygiene Rating Scheme."""

from dataclasses import dataclass

from placard.enums import GradingScheme, PlaceStatus, Verdict
from placard.grading.rules import NO_GRADE_BADGE, Assessment, GradingRules, ScaleStep

# The descriptor and verdict of each rating, indexed by the rating.
RATINGS = (
    ("Urgent improvement necessary", Verdict.COOKED),
    ("Major improvement necessary", Verdict.COOKED),
    ("Improvement necessary", Verdict.COOKED),
    ("Generally satisfactory", Verdict.MID),
    ("Good", Verdict.CLEAN),
    ("Very good", Verdict.CLEAN),
)

FSA_RULES = GradingRules(
    scheme=GradingScheme.FHRS,
    grades={
        str(rating): Assessment(verdict, descriptor, str(rating), "of 5", scale_step_index=rating)
        for rating, (descriptor, verdict) in enumerate(RATINGS)
    }
    | {
        "Awaiting Inspection": Assessment(
            Verdict.UNRATED,
            "Awaiting Inspection",
            NO_GRADE_BADGE,
            note="This place is registered and is waiting for an inspection to rate it.",
        ),
        "Awaiting Publication": Assessment(
            Verdict.UNRATED,
            "Awaiting Publication",
            NO_GRADE_BADGE,
            status=PlaceStatus.GRADE_PENDING,
            note="This place has been inspected, and its rating is not published yet.",
        ),
        "Exempt": Assessment(
            Verdict.UNRATED,
            "Exempt",
            NO_GRADE_BADGE,
            note="This business is outside the rating scheme, usually because it is low risk.",
        ),
    },
    scale=tuple(
        ScaleStep(str(rating), verdict, f"{descriptor}.")
        for rating, (descriptor, verdict) in enumerate(RATINGS)
    ),
    explanation=(
        "A local council officer checks food handling, the condition of the building and how "
        "food safety is managed. Together they give a rating from 0 to 5.",
        "The rating is about hygiene only, not the quality of the food or the service.",
    ),
)

# For each component label, the rating whose descriptor each score carries. Lower scores are better.
COMPONENT_RATINGS = {
    "Hygiene": {0: 5, 5: 4, 10: 3, 15: 2, 20: 1, 25: 0},
    "Structure": {0: 5, 5: 4, 10: 3, 15: 2, 20: 1, 25: 0},
    "Management": {0: 5, 5: 4, 10: 3, 20: 1, 30: 0},
}


@dataclass(frozen=True)
class ComponentAssessment:
    descriptor: str
    verdict: Verdict
    level: int
    """From 1 (worst) to `level_count` (best); 0 for a score that the scheme does not define."""
    level_count: int


def assess_component(label: str, score: int) -> ComponentAssessment:
    ratings = COMPONENT_RATINGS[label]
    if score not in ratings:
        return ComponentAssessment("Unrecognized score", Verdict.UNRATED, 0, len(ratings))
    descriptor, verdict = RATINGS[ratings[score]]
    level = len(ratings) - list(ratings).index(score)
    return ComponentAssessment(descriptor, verdict, level, len(ratings))
