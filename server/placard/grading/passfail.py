"""Sources that publish an inspection outcome: Chicago and Boston."""

from placard.enums import GradingScheme, PlaceStatus, Verdict
from placard.grading.rules import Assessment, GradingRules, ScaleStep

CHICAGO_RULES = GradingRules(
    scheme=GradingScheme.PASSFAIL,
    grades={
        "Pass": Assessment(Verdict.CLEAN, "Passed", "Pass", scale_step_index=0),
        "Pass w/ Conditions": Assessment(
            Verdict.MID, "Passed with conditions", "Pass", "cond.", scale_step_index=1
        ),
        "Fail": Assessment(Verdict.COOKED, "Failed", "Fail", scale_step_index=2),
    },
    scale=(
        ScaleStep("Pass", Verdict.CLEAN, "No serious violations were found."),
        ScaleStep("Conditions", Verdict.MID, "Passed, with serious violations to put right."),
        ScaleStep("Fail", Verdict.COOKED, "Serious violations that were not fixed on the spot."),
    ),
    explanation=(
        "Chicago gives no letter or score. Each inspection ends in a pass, a pass with "
        "conditions or a fail.",
        "A fail does not always mean that the place was closed. Visits where the inspector "
        "could not get in do not change the result.",
        "Each violation is listed by the rule that was broken, so “insects not present” means "
        "that the rule on pests was not met.",
    ),
)


def _create_boston_pass(label: str, badge_text: str = "Pass") -> Assessment:
    return Assessment(Verdict.CLEAN, label, badge_text, scale_step_index=0)


def _create_boston_failure(label: str) -> Assessment:
    return Assessment(Verdict.COOKED, label, "Fail", scale_step_index=1)


def _create_boston_closure(label: str) -> Assessment:
    return Assessment(
        Verdict.COOKED,
        label,
        "Closed",
        scale_step_index=2,
        status=PlaceStatus.CLOSED_BY_AUTHORITY,
        note="The city stopped this place from serving and has not published a reopening.",
    )


BOSTON_RULES = GradingRules(
    scheme=GradingScheme.PASSFAIL,
    grades={
        "HE_Pass": _create_boston_pass("Passed"),
        "Pass": _create_boston_pass("Passed"),
        "NoViol": _create_boston_pass("Passed with no violations"),
        "PassViol": _create_boston_pass("Passed with violations"),
        "HE_Filed": _create_boston_pass("Minor violations, no follow-up", "Filed"),
        "HE_Fail": _create_boston_failure("Failed"),
        "Fail": _create_boston_failure("Failed"),
        "Failed": _create_boston_failure("Failed"),
        "HE_FAILNOR": _create_boston_failure("Failed"),
        "HE_FailExt": _create_boston_failure("Failed, given more time"),
        "HE_Hearing": _create_boston_failure("Failed, called to a hearing"),
        "HE_TSOP": _create_boston_closure("Permit suspended"),
        "HE_Closure": _create_boston_closure("Closed by the city"),
        "HE_VolClos": Assessment(
            Verdict.COOKED,
            "Closed voluntarily",
            "Closed",
            scale_step_index=2,
            note="This place agreed to close at an inspection, and no reopening is published.",
        ),
    },
    scale=(
        ScaleStep("Pass", Verdict.CLEAN, "Passed, or had only minor violations on file."),
        ScaleStep("Fail", Verdict.COOKED, "Failed an inspection or a follow-up."),
        ScaleStep("Closed", Verdict.COOKED, "Closed, or had its permit suspended."),
    ),
    explanation=(
        "Boston publishes a result code for each visit, but not the letter that you may see in "
        "the window. The city does not define its codes, so the plain wording is Placard’s.",
        "There is no mid verdict here. A failed place is usually inspected again within weeks.",
        "Each violation is listed by the rule that was broken.",
    ),
)
