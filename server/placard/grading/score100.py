"""Sources that publish a score out of 100: Austin."""

from placard.enums import GradingScheme, Verdict
from placard.grading.rules import OUT_OF_100, GradingRules, ScaleStep, ScoreBand, ScoreGrade

CLEAN_BAND = ScoreBand(90, 100, Verdict.CLEAN)
MID_BAND = ScoreBand(80, 89, Verdict.MID)

AUSTIN_RULES = GradingRules(
    scheme=GradingScheme.SCORE100,
    score_grades=(
        ScoreGrade(ScoreBand(1, 69, Verdict.COOKED), "Failing score", 0),
        ScoreGrade(ScoreBand(70, 79, Verdict.COOKED), "Low passing score", 1),
        ScoreGrade(MID_BAND, "Passing score", 2),
        ScoreGrade(CLEAN_BAND, "High passing score", 3),
    ),
    scale=(
        ScaleStep("Under 70", Verdict.COOKED, "Fails, and leads to a follow-up inspection."),
        ScaleStep("70–79", Verdict.COOKED, "Passes the city’s inspection, with many points lost."),
        ScaleStep("80–89", Verdict.MID, "Passes, with some points lost."),
        ScaleStep("90–100", Verdict.CLEAN, "Passes, with few or no points lost."),
    ),
    score_unit=OUT_OF_100,
    chart_bands=(CLEAN_BAND, MID_BAND, ScoreBand(0, 79, Verdict.COOKED)),
    explanation=(
        "Each inspection starts at 100, and every violation takes points off.",
        "Placard is stricter than the city: 70 to 79 passes in Austin, but we call it cooked.",
    ),
)
