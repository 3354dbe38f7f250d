"""Sources that publish a letter: New York City, Los Angeles County and Southern Nevada."""

from placard.enums import GradingScheme, PlaceStatus, Verdict
from placard.grading.rules import (
    OUT_OF_100,
    VIOLATION_POINTS,
    Assessment,
    GradingRules,
    ScaleStep,
    ScoreBand,
    ScoreGrade,
    ScoreUnit,
)

LETTER_GRADES = {
    "A": Assessment(Verdict.CLEAN, "Grade A", "A", scale_step_index=0),
    "B": Assessment(Verdict.MID, "Grade B", "B", scale_step_index=1),
    "C": Assessment(Verdict.COOKED, "Grade C", "C", scale_step_index=2),
}

NYC_RULES = GradingRules(
    scheme=GradingScheme.LETTER,
    grades=LETTER_GRADES
    | {
        "Closed": Assessment(
            Verdict.COOKED,
            "Closed by the health department",
            "Closed",
            status=PlaceStatus.CLOSED_BY_AUTHORITY,
            note="The health department closed this place and has not published a reopening.",
        ),
        "Z": Assessment(
            Verdict.UNRATED,
            "Grade pending",
            "Z",
            status=PlaceStatus.GRADE_PENDING,
            note="This place missed an A at an inspection, and its letter is not final yet.",
        ),
        "P": Assessment(
            Verdict.UNRATED,
            "Grade pending after reopening",
            "P",
            status=PlaceStatus.GRADE_PENDING,
            note="This place reopened after a closure and is waiting for a new letter.",
        ),
        "N": Assessment(
            Verdict.UNRATED,
            "Not yet graded",
            "N",
            note="This place has been inspected but has not been given its first letter.",
        ),
    },
    scale=(
        ScaleStep("A · 0–13", Verdict.CLEAN, "Up to 13 violation points."),
        ScaleStep("B · 14–27", Verdict.MID, "14 to 27 violation points on re-inspection."),
        ScaleStep("C · 28+", Verdict.COOKED, "28 or more violation points on re-inspection."),
    ),
    score_unit=VIOLATION_POINTS,
    chart_bands=(
        ScoreBand(0, 13, Verdict.CLEAN),
        ScoreBand(14, 27, Verdict.MID),
        ScoreBand(28, None, Verdict.COOKED),
    ),
    explanation=(
        "Inspectors add points for each violation, so fewer is better.",
        "A first visit with 14 or more points gets no letter. The old letter stays up until a "
        "re-inspection, and Placard never works out a letter from points.",
        "A place that the city has closed is cooked. A pending grade is unrated.",
    ),
)

LOS_ANGELES_RULES = GradingRules(
    scheme=GradingScheme.LETTER,
    grades=LETTER_GRADES,
    score_grades=(ScoreGrade(ScoreBand(0, 69, Verdict.COOKED), "Too low for a letter", 3),),
    scale=(
        ScaleStep("A · 90+", Verdict.CLEAN, "A score of 90 to 100."),
        ScaleStep("B · 80–89", Verdict.MID, "A score of 80 to 89."),
        ScaleStep("C · 70–79", Verdict.COOKED, "A score of 70 to 79."),
        ScaleStep("Under 70", Verdict.COOKED, "The county posts the score and no letter."),
    ),
    score_unit=OUT_OF_100,
    chart_bands=(
        ScoreBand(90, 100, Verdict.CLEAN),
        ScoreBand(80, 89, Verdict.MID),
        ScoreBand(0, 79, Verdict.COOKED),
    ),
    explanation=(
        "Each inspection starts at 100, and every violation takes points off.",
        "The county publishes results every three months, so the card in the window can be "
        "newer than the grade here.",
        "Each violation is listed by the rule that was broken.",
        "Long Beach, Pasadena and Vernon run their own inspections and are not covered.",
    ),
)

LAS_VEGAS_RULES = GradingRules(
    scheme=GradingScheme.LETTER,
    grades=LETTER_GRADES
    | {
        "X": Assessment(
            Verdict.COOKED,
            "Closed by the health district",
            "X",
            scale_step_index=3,
            status=PlaceStatus.CLOSED_BY_AUTHORITY,
            note="The health district closed this place and has not published a reopening.",
        ),
    }
    # The district does not define these letters, but they are known and are not grades.
    | {
        letter: Assessment(
            Verdict.UNRATED,
            "No grade card",
            letter,
            note="The health district recorded a code for this place instead of a grade.",
        )
        for letter in "FNOPS"
    },
    scale=(
        ScaleStep("A", Verdict.CLEAN, "Usually up to 10 demerits."),
        ScaleStep("B", Verdict.MID, "11 to 20 demerits, or a repeated serious violation."),
        ScaleStep("C", Verdict.COOKED, "21 to 40 demerits, or a failed re-inspection."),
        ScaleStep("X · Closed", Verdict.COOKED, "Over 40 demerits, or an immediate hazard."),
    ),
    score_unit=ScoreUnit("demerit", "demerits", is_higher_better=False),
    explanation=(
        "Inspectors give demerits for violations, so fewer is better.",
        "Repeat violations can lower the letter too, so Placard follows the letter and not the "
        "demerits.",
        "Each bar and kitchen in a venue has its own permit and its own grade.",
        "Each violation is listed by the rule that was broken.",
    ),
)
