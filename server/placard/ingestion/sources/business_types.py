"""The kinds of business that each source's own types map to."""

import re
from enum import StrEnum

from placard.enums import Category
from placard.text import normalize_text


class BusinessType(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    TAKEAWAY = "takeaway"
    OTHER = "other"
    """Serves diners in another way: a pub, a hotel, a food truck."""
    FOOD_SHOP = "food_shop"
    """Searchable, but absent from the map and from nearby results."""
    NON_PUBLIC = "non_public"
    """The public cannot buy from it, so it is omitted: a school, a care home, a factory."""

    def get_category(self) -> Category:
        return CATEGORIES.get(self, Category.OTHER)


CATEGORIES = {
    BusinessType.RESTAURANT: Category.RESTAURANT,
    BusinessType.CAFE: Category.CAFE,
    BusinessType.TAKEAWAY: Category.TAKEAWAY,
}

KeywordTable = tuple[tuple[re.Pattern[str], BusinessType], ...]


def compile_keywords(*entries: tuple[BusinessType, str]) -> KeywordTable:
    """Compile patterns that match whole words of normalized text. Earlier entries win."""
    # A literal space is found several times faster than a word boundary.
    return tuple((re.compile(rf" (?:{pattern})\b"), type_) for type_, pattern in entries)


def match_keywords(text: str, table: KeywordTable) -> BusinessType | None:
    normalized_text = " " + normalize_text(text)
    for pattern, business_type in table:
        if pattern.search(normalized_text):
            return business_type
    return None


EATERY_KEYWORDS = compile_keywords(
    (
        BusinessType.CAFE,
        "caf+e|coffee|coffeehouse|espresso|tea ?(?:rooms?|house)|boba|bubble tea|donuts?"
        "|doughnuts?|starbucks|dunkin|costa$",
    ),
    (BusinessType.TAKEAWAY, "take ?aways?|take ?out|carry ?out|to go|drive thru"),
)

# Narrow on purpose: a wrong match hides a restaurant from the map or omits it.
UNTYPED_KEYWORDS = (
    *compile_keywords(
        (
            BusinessType.NON_PUBLIC,
            "(?:elementary|middle|high|primary|charter|catholic|episcopal|christian) school"
            "|elementary|elem|pre ?school|montessori|child ?care|day ?care|child development"
            "|learning (?:center|academy)|head start|assisted living|senior living|memory care"
            "|nursing|rehabilitation|public schools|(?:primrose|goddard|stepping stone) school"
            "|early childhood|childrens (?:courtyard|center)|(?:kiddie|la petite) academy"
            "|child inc|county jail|independent living|health ?care center|hospital$",
        ),
    ),
    *EATERY_KEYWORDS,
    *compile_keywords(
        (BusinessType.RESTAURANT, "restaurante?|grill|kitchen|taqueria|pizza|pizzeria|bbq|diner"),
        (
            BusinessType.FOOD_SHOP,
            "mart|minimart|foodmart|grocery|supermarket|(?:food|meat|mini|whole foods) market"
            "|food store|corner store|convenience|liquors?|pharmacy|7 eleven|circle k|h e b|heb"
            "|walgreens|cvs|walmart|randalls|dollar (?:general|tree)|family dollar|chevron"
            "|exxon|texaco|valero|sprouts farmers|trader joes",
        ),
        (BusinessType.OTHER, "bar|pub|tavern|saloon|lounge|brewery|brewing|hotel|suites|catering"),
        # Probably institutions, but "Old School Burgers" must not be omitted.
        (BusinessType.OTHER, "schools?|academy|isd|hospital|medical|church"),
    ),
)


def refine_eatery_type(business_type: BusinessType, name: str) -> BusinessType:
    """Tell cafes and takeaways from restaurants by `name`, for sources with one type for all."""
    if business_type is not BusinessType.RESTAURANT:
        return business_type
    return match_keywords(name, EATERY_KEYWORDS) or business_type


def infer_type_from_name(name: str) -> BusinessType:
    """Classify a business for which the source publishes no type at all."""
    return match_keywords(name, UNTYPED_KEYWORDS) or BusinessType.RESTAURANT
