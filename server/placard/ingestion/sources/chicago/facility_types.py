"""Chicago's facility type is free text with hundreds of spellings, so it is matched by word."""

from functools import lru_cache

from placard.ingestion.records import ParseReport
from placard.ingestion.sources.business_types import (
    BusinessType,
    compile_keywords,
    infer_type_from_name,
    match_keywords,
    refine_eatery_type,
)

# Earlier entries win: "GROCERY/RESTAURANT" serves meals, and a "SCHOOL CAFETERIA" is not public.
FACILITY_TYPE_KEYWORDS = compile_keywords(
    (BusinessType.RESTAURANT, "restaurant|restuarant|grill|taqueria"),
    (BusinessType.FOOD_SHOP, "grocery|retail"),
    (BusinessType.OTHER, "cooking|culinary|catering"),
    (
        BusinessType.NON_PUBLIC,
        "school|shcool|charter|university|college|archdiocese|day ?care|childrens?|long term care"
        "|nursing|assisted living|supportive living|senior|rehab|hospital|golden diner|shelter"
        "|soup kitchen|pantry|church|wholesale|warehouse|storage|distribut(?:or|ion)|commiss?ary"
        "|shared kitchen|incubator",
    ),
    (BusinessType.OTHER, "mobile?|mfd|truck|push ?cart|pop up"),
    (
        BusinessType.CAFE,
        "cafe|coffee|tea|bakery|donut|ice cream|gelato|paleteria|juice|smoothie",
    ),
    (BusinessType.TAKEAWAY, "deli|kiosk|hot dog"),
    (
        BusinessType.OTHER,
        "tavern|bar|pub|lounge|brewery|brewpub|club|hotel|banquets?|roof ?tops?|events?|stadium"
        "|theater|theatre|venue|hall|cafeteria|pool|gym|fitness|other",
    ),
    (
        BusinessType.FOOD_SHOP,
        "store|shop|market|mart|liquor|gas|convenience|candy|butcher|poultry|slaughter|pharmacy",
    ),
)


def get_business_type(facility_type: str, name: str, report: ParseReport) -> BusinessType:
    if not facility_type:
        return infer_type_from_name(name)
    business_type = _match_facility_type(facility_type)
    if business_type is None:
        report.add_unknown_value("facility_type", facility_type)
        return BusinessType.OTHER
    return refine_eatery_type(business_type, name)


@lru_cache(maxsize=1024)
def _match_facility_type(facility_type: str) -> BusinessType | None:
    return match_keywords(facility_type, FACILITY_TYPE_KEYWORDS)
