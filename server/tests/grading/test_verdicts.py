import pytest

from placard.areas.catalog import AREA_DEFINITIONS
from placard.grading.fhrs import FSA_RULES, assess_component
from placard.grading.letter import LAS_VEGAS_RULES, LOS_ANGELES_RULES, NYC_RULES
from placard.grading.passfail import BOSTON_RULES, CHICAGO_RULES
from placard.grading.score100 import AUSTIN_RULES
from placard.grading.tiered import KING_COUNTY_RULES

every_area = pytest.mark.parametrize("area", AREA_DEFINITIONS, ids=lambda area: area.id)


@pytest.mark.parametrize(
    ("rules", "grades", "expected_verdict"),
    [
        (NYC_RULES, ["A"], "clean"),
        (NYC_RULES, ["B"], "mid"),
        (NYC_RULES, ["C", "Closed"], "cooked"),
        (NYC_RULES, ["Z", "P", "N"], "unrated"),
        (LAS_VEGAS_RULES, ["A", "a"], "clean"),
        (LAS_VEGAS_RULES, ["C", "X"], "cooked"),
        (FSA_RULES, ["5", "4"], "clean"),
        (FSA_RULES, ["3"], "mid"),
        (FSA_RULES, ["2", "1", "0"], "cooked"),
        (FSA_RULES, ["Awaiting Inspection", "Awaiting Publication", "Exempt"], "unrated"),
        (CHICAGO_RULES, ["Pass"], "clean"),
        (CHICAGO_RULES, ["Pass w/ Conditions"], "mid"),
        (CHICAGO_RULES, ["Fail"], "cooked"),
        (BOSTON_RULES, ["HE_Pass", "Pass", "NoViol", "PassViol", "HE_Filed"], "clean"),
        (BOSTON_RULES, ["HE_Fail", "HE_FailExt", "HE_FAILNOR", "Fail", "Failed"], "cooked"),
        (BOSTON_RULES, ["HE_Hearing", "HE_TSOP", "HE_Closure", "HE_VolClos"], "cooked"),
        (KING_COUNTY_RULES, ["Excellent", "Good"], "clean"),
        (KING_COUNTY_RULES, ["Okay"], "mid"),
        (KING_COUNTY_RULES, ["Needs To Improve", "Needs to Improve"], "cooked"),
        (KING_COUNTY_RULES, ["Not Rated", "Rating Not Available"], "unrated"),
    ],
)
def test_published_grade_sets_verdict(rules, grades, expected_verdict):
    assert {rules.assess_grade(grade, None).verdict for grade in grades} == {expected_verdict}


@pytest.mark.parametrize(
    ("score", "expected_verdict"),
    [(100, "clean"), (90, "clean"), (89, "mid"), (80, "mid"), (79, "cooked"), (55, "cooked")],
)
def test_austin_score_sets_verdict(score, expected_verdict):
    assert AUSTIN_RULES.assess_grade(None, score).verdict == expected_verdict


@pytest.mark.parametrize("letter", "FNOPS")
def test_las_vegas_non_grade_letter_is_recognized_and_unrated(letter):
    assessment = LAS_VEGAS_RULES.assess_grade(letter, 0)
    assert (assessment.verdict, assessment.is_recognized) == ("unrated", True)


def test_score_above_100_is_unrecognized():
    assert not AUSTIN_RULES.assess_grade(None, 101).is_recognized


def test_los_angeles_score_without_letter_is_cooked():
    assessment = LOS_ANGELES_RULES.assess_grade(None, 69)
    assert (assessment.verdict, assessment.badge_text) == ("cooked", "69")


def test_nyc_score_without_letter_is_unrated():
    assert NYC_RULES.assess_grade(None, 2).verdict == "unrated"


def test_letter_takes_precedence_over_score():
    assert NYC_RULES.assess_grade("C", 2).verdict == "cooked"


@every_area
def test_unknown_grade_is_unrated_and_unrecognized(area):
    assessment = area.publisher.grading.assess_grade("Superb", 100)
    assert (assessment.verdict, assessment.is_recognized) == ("unrated", False)


@every_area
def test_scale_steps_agree_with_verdicts(area):
    rules = area.publisher.grading
    assessments = [
        *rules.grades.values(),
        *(rules.assess_grade(None, grade.band.minimum) for grade in rules.score_grades),
    ]
    assert {
        (assessment.scale_step_index, assessment.verdict)
        for assessment in assessments
        if assessment.scale_step_index is not None
    } == {(index, step.verdict) for index, step in enumerate(rules.scale)}


@pytest.mark.parametrize(
    ("label", "score", "expected"),
    [
        ("Hygiene", 0, ("Very good", 6, 6)),
        ("Structure", 15, ("Improvement necessary", 3, 6)),
        ("Management", 20, ("Major improvement necessary", 2, 5)),
        ("Management", 30, ("Urgent improvement necessary", 1, 5)),
        ("Management", 15, ("Unrecognized score", 0, 5)),
    ],
)
def test_component_score_has_descriptor_and_level(label, score, expected):
    assessment = assess_component(label, score)
    assert (assessment.descriptor, assessment.level, assessment.level_count) == expected
