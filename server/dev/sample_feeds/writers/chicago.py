from collections.abc import Iterator
from pathlib import Path

from dev.sample_feeds.records import Business, BusinessType, Outcome, SampleArea, Violation
from dev.sample_feeds.writers.files import Row, format_coordinates, format_socrata_date, write_csv

HEADER = (
    "inspection_id,dba_name,aka_name,license_,facility_type,risk,address,city,state,zip,"
    "inspection_date,inspection_type,results,violations,latitude,longitude,location"
)
FACILITY_TYPES = {BusinessType.BAR: "TAVERN", BusinessType.FOOD_SHOP: "Grocery Store"}
RESULTS = {
    Outcome.GOOD: "Pass",
    Outcome.FAIR: "Pass w/ Conditions",
    Outcome.POOR: "Fail",
    Outcome.CLOSED: "Fail",
}


def write_feed(directory: Path, area: SampleArea, businesses: list[Business]) -> None:
    rows = (row for business in businesses for row in create_rows(area, business))
    write_csv(directory / "inspections.csv", HEADER, rows)


def create_rows(area: SampleArea, business: Business) -> Iterator[Row]:
    establishment = {
        "dba_name": business.name.upper(),
        "aka_name": business.name.upper(),
        "license_": business.record_id,
        "facility_type": FACILITY_TYPES.get(business.cuisine.business_type, "Restaurant"),
        "risk": "Risk 1 (High)",
        "address": business.address.format_street_address().upper(),
        "city": area.locality.upper(),
        "state": "IL",
        "zip": business.address.postcode,
        **format_coordinates(business, "latitude", "longitude"),
    }
    if not business.inspections:
        yield {
            **establishment,
            "inspection_id": business.record_id,
            "inspection_date": format_socrata_date(business.latest_visit_date),
            "inspection_type": "License",
            "results": "Not Ready",
        }
    for inspection in business.inspections:
        yield {
            **establishment,
            "inspection_id": inspection.id,
            "inspection_date": format_socrata_date(inspection.date),
            "inspection_type": "Canvass Re-Inspection" if inspection.is_follow_up else "Canvass",
            "results": RESULTS[inspection.outcome],
            "violations": " | ".join(map(format_violation, inspection.violations)),
        }


def format_violation(violation: Violation) -> str:
    comment = violation.observation + (" Priority violation." if violation.is_critical else "")
    return f"{violation.number}. {violation.title.upper()} - Comments: {comment.upper()}"
