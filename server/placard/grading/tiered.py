"""Sources that publish a named tier: King County."""

from placard.enums import GradingScheme, Verdict
from placard.grading.rules import (
    NO_GRADE_BADGE,
    VIOLATION_POINTS,
    Assessment,
    GradingRules,
    ScaleStep,
)

KING_COUNTY_RULES = GradingRules(
    scheme=GradingScheme.TIERED,
    grades={
        "Excellent": Assessment(Verdict.CLEAN, "Excellent", "Exc.", scale_step_index=3),
        "Good": Assessment(Verdict.CLEAN, "Good", "Good", scale_step_index=2),
        "Okay": Assessment(Verdict.MID, "Okay", "Okay", scale_step_index=1),
        "Needs To Improve": Assessment(
            Verdict.COOKED, "Needs To Improve", "NTI", scale_step_index=0
        ),
        "Not Rated": Assessment(
            Verdict.UNRATED,
            "Not Rated",
            NO_GRADE_BADGE,
            note="The county does not give this business a rating.",
        ),
        "Rating Not Available": Assessment(
            Verdict.UNRATED,
            "Rating Not Available",
            NO_GRADE_BADGE,
            note="The county has not published a rating for this place yet.",
        ),
    },
    scale=(
        ScaleStep("Needs To Improve", Verdict.COOKED, "Closed recently, or needed repeat visits."),
        ScaleStep("Okay", Verdict.MID, "Many critical violations in recent inspections."),
        ScaleStep("Good", Verdict.CLEAN, "Some critical violations in recent inspections."),
        ScaleStep("Excellent", Verdict.CLEAN, "Few or no critical violations."),
    ),
    score_unit=VIOLATION_POINTS,
    chart_bands=(),
    explanation=(
        "The county averages critical violation points over up to four routine inspections, so "
        "the rating can differ from the latest visit.",
        "Educational visits are not scored and do not count.",
        "Each violation is listed by the rule that was broken.",
    ),
)
