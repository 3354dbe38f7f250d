from pathlib import Path

from dev.sample_feeds.records import Business, BusinessType, Outcome, SampleArea
from dev.sample_feeds.writers.files import Row, write_json

AUTHORITIES = {
    "gb-london": ("533", "Westminster"),
    "gb-manchester": ("415", "Manchester"),
    "gb-west-midlands": ("402", "Birmingham"),
}
BUSINESS_TYPES = {
    BusinessType.RESTAURANT: (1, "Restaurant/Cafe/Canteen"),
    BusinessType.CAFE: (1, "Restaurant/Cafe/Canteen"),
    BusinessType.TAKEAWAY: (7844, "Takeaway/sandwich shop"),
    BusinessType.BAR: (7843, "Pub/bar/nightclub"),
    BusinessType.FOOD_SHOP: (4613, "Retailers - other"),
}
# Ratings with their hygiene, structural and management scores.
RATINGS = {
    Outcome.GOOD: (("5", 0, 0, 0), ("5", 0, 5, 5), ("5", 5, 5, 0), ("4", 5, 10, 5)),
    Outcome.FAIR: (("3", 10, 10, 5), ("3", 10, 10, 10)),
    Outcome.POOR: (("2", 15, 10, 10), ("1", 15, 10, 20)),
    Outcome.CLOSED: (("0", 20, 20, 30),),
}
STATUSES = {Outcome.NOT_INSPECTED: "AwaitingInspection", Outcome.NOT_RATED: "Exempt"}


def write_feed(directory: Path, area: SampleArea, businesses: list[Business]) -> None:
    authority_code, authority_name = AUTHORITIES[area.id]
    establishments = [
        {
            "FHRSID": int(business.record_id),
            "LocalAuthorityBusinessID": f"PI/{business.record_id}",
            "BusinessName": business.name,
            "BusinessTypeID": BUSINESS_TYPES[business.cuisine.business_type][0],
            "BusinessType": BUSINESS_TYPES[business.cuisine.business_type][1],
            "LocalAuthorityCode": authority_code,
            "LocalAuthorityName": authority_name,
            "SchemeType": "FHRS",
            "NewRatingPending": business.outcome is Outcome.PENDING,
            **create_address_fields(area, business),
            **create_rating_fields(business),
        }
        for business in businesses
    ]
    header = {
        "ExtractDate": max(business.latest_visit_date for business in businesses).isoformat(),
        "ItemCount": len(establishments),
        "ReturnCode": "Success",
    }
    write_json(
        directory / f"FHRS{authority_code}en-GB.json",
        {"FHRSEstablishment": {"Header": header, "EstablishmentCollection": establishments}},
    )


def create_address_fields(area: SampleArea, business: Business) -> Row:
    point = business.address.coordinates
    is_private_address = point is None and int(business.record_id) % 2 == 0
    if is_private_address:
        return {"Geocode": None}
    return {
        "AddressLine1": business.address.format_street_address(),
        "AddressLine3": area.locality,
        "PostCode": business.address.postcode,
        "Geocode": point and {"Longitude": str(point.lng), "Latitude": str(point.lat)},
    }


def create_rating_fields(business: Business) -> Row:
    status = STATUSES.get(business.outcome)
    if business.outcome is Outcome.PENDING and int(business.record_id) % 3 == 0:
        status = "AwaitingPublication"
    if status:
        return {
            "RatingValue": status,
            "RatingKey": f"fhrs_{status.lower()}_en-GB",
            "RatingDate": None,
            "Scores": None,
        }
    inspection = business.inspections[0]
    ratings = RATINGS[inspection.outcome]
    rating, hygiene, structural, management = ratings[int(business.record_id) % len(ratings)]
    return {
        "RatingValue": rating,
        "RatingKey": f"fhrs_{rating}_en-GB",
        "RatingDate": inspection.date.isoformat(),
        "Scores": {
            "Hygiene": hygiene,
            "Structural": structural,
            "ConfidenceInManagement": management,
        },
    }
