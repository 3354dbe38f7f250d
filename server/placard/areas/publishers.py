"""The authority behind each source: its grading, credit and what it leaves unpublished."""

from dataclasses import dataclass

from placard.grading.fhrs import FSA_RULES
from placard.grading.letter import LAS_VEGAS_RULES, LOS_ANGELES_RULES, NYC_RULES
from placard.grading.passfail import BOSTON_RULES, CHICAGO_RULES
from placard.grading.rules import GradingRules
from placard.grading.score100 import AUSTIN_RULES
from placard.grading.tiered import KING_COUNTY_RULES


@dataclass(frozen=True)
class Publisher:
    source_id: str
    name: str
    grading: GradingRules
    attribution: str
    record_url_template: str
    """The official record; `{record_id}` is absent where the authority has only a search page."""
    source_note: str | None = None
    are_violations_worded_as_rules: bool = False
    """True where a description states the requirement, such as "Insects not present"."""


NYC = Publisher(
    "nyc",
    "NYC Department of Health and Mental Hygiene",
    NYC_RULES,
    "Inspection results: NYC Department of Health and Mental Hygiene, via NYC Open Data. "
    "Summarized by Placard.",
    "https://a816-health.nyc.gov/ABCEatsRestaurants/#!/Search/{record_id}",
)
CHICAGO = Publisher(
    "chicago",
    "Chicago Department of Public Health",
    CHICAGO_RULES,
    # The city's terms of use prescribe the disclaimer's wording.
    "Inspection results: City of Chicago. This site provides applications using data that has "
    "been modified for use from its original source, www.cityofchicago.org, the official website "
    "of the City of Chicago. The City of Chicago makes no claims as to the content, accuracy, "
    "timeliness, or completeness of any of the data provided at this site. The data provided at "
    "this site is subject to change at any time. It is understood that the data provided at this "
    "site is being used at one’s own risk.",
    "https://data.cityofchicago.org/d/4ijn-s7e5",
    are_violations_worded_as_rules=True,
)
LOS_ANGELES = Publisher(
    "los-angeles",
    "County of Los Angeles Department of Public Health",
    LOS_ANGELES_RULES,
    "Inspection results: County of Los Angeles Department of Public Health.",
    "https://ehservices.publichealth.lacounty.gov/",
    are_violations_worded_as_rules=True,
)
LAS_VEGAS = Publisher(
    "las-vegas",
    "Southern Nevada Health District",
    LAS_VEGAS_RULES,
    "Inspection results: Southern Nevada Health District.",
    "https://www.southernnevadahealthdistrict.org/permits-and-regulations/restaurant-inspections/"
    "restaurant-inspection-search/",
    are_violations_worded_as_rules=True,
)
KING_COUNTY = Publisher(
    "king-county",
    "Public Health – Seattle & King County",
    KING_COUNTY_RULES,
    "Inspection results: Public Health – Seattle & King County.",
    "https://kingcounty.gov/en/dept/dph/health-safety/food-safety/search-restaurant-safety-ratings",
    are_violations_worded_as_rules=True,
)
AUSTIN = Publisher(
    "austin",
    "Austin Public Health",
    AUSTIN_RULES,
    "Inspection scores: Austin Public Health, City of Austin.",
    "https://data.austintexas.gov/d/ecmv-9xxi",
    source_note="Violation details are not published by this source.",
)
BOSTON = Publisher(
    "boston",
    "Boston Inspectional Services Department",
    BOSTON_RULES,
    "Inspection results: City of Boston Inspectional Services Department.",
    "https://data.boston.gov/dataset/food-establishment-inspections",
    are_violations_worded_as_rules=True,
)
FSA = Publisher(
    "fsa",
    "Food Standards Agency",
    FSA_RULES,
    "Food hygiene ratings: Food Standards Agency. Contains public sector information licensed "
    "under the Open Government Licence v3.0.",
    "https://ratings.food.gov.uk/business/{record_id}",
    source_note="Inspection history and violation details are not published by this source.",
)
