"""Closed value sets shared by ingestion, storage and the API."""

from enum import StrEnum


class Verdict(StrEnum):
    CLEAN = "clean"
    MID = "mid"
    COOKED = "cooked"
    UNRATED = "unrated"


class Category(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    TAKEAWAY = "takeaway"
    OTHER = "other"


class PlaceStatus(StrEnum):
    OPEN = "open"
    CLOSED_BY_AUTHORITY = "closed_by_authority"
    GRADE_PENDING = "grade_pending"
    NEW_RATING_PENDING = "new_rating_pending"


class GradingScheme(StrEnum):
    LETTER = "letter"
    SCORE100 = "score100"
    FHRS = "fhrs"
    PASSFAIL = "passfail"
    TIERED = "tiered"


class Country(StrEnum):
    US = "US"
    GB = "GB"


class GeocodeKind(StrEnum):
    NEIGHBORHOOD = "neighborhood"
    STREET = "street"
    ADDRESS = "address"
    POSTCODE = "postcode"
