from collections.abc import Iterator
from pathlib import Path

from dev.sample_feeds.records import Business, BusinessType, Outcome, SampleArea
from dev.sample_feeds.writers.files import Row, format_socrata_date, write_csv, write_json

HEADER = (
    "name,program_identifier,inspection_date,classification,address,city,zip_code,inspection_type,"
    "inspection_score,inspection_result,inspection_closed_business,seating_range,risk_category,"
    "violation_type,violation_description,violation_points,grade,parcel_number,business_id,"
    "inspection_serial_num"
)
GRADES = {
    Outcome.GOOD: "Excellent",
    Outcome.PENDING: "Good",
    Outcome.FAIR: "Okay",
    Outcome.POOR: "Needs To Improve",
    Outcome.CLOSED: "Needs To Improve",
    Outcome.NOT_RATED: "Not Rated",
    Outcome.NOT_INSPECTED: "Rating Not Available",
}
RED_POINTS = 10
BLUE_POINTS = 3


def write_feed(directory: Path, area: SampleArea, businesses: list[Business]) -> None:
    rows = (row for business in businesses for row in create_rows(area, business))
    write_csv(directory / "inspections.csv", HEADER, rows)
    features = [
        {
            "attributes": {"Business_Record_ID": business.record_id},
            "geometry": {"x": point.lng, "y": point.lat},
        }
        for business in businesses
        if (point := business.address.coordinates)
    ]
    write_json(directory / "locations.json", {"features": features})


def create_rows(area: SampleArea, business: Business) -> Iterator[Row]:
    is_food_shop = business.cuisine.business_type is BusinessType.FOOD_SHOP
    establishment = {
        "business_id": business.record_id,
        "name": business.name.upper(),
        "classification": "Grocery Store" if is_food_shop else "General Food Services",
        "address": business.address.format_street_address().upper(),
        "city": area.locality.upper(),
        "zip_code": business.address.postcode,
        "risk_category": 3,
        "grade": "Not Rated" if is_food_shop else GRADES[business.outcome],
        "violation_points": 0,
    }
    if not business.inspections:
        yield {
            **establishment,
            "inspection_serial_num": business.record_id.replace("PR", "EDU"),
            "inspection_date": format_socrata_date(business.latest_visit_date),
            "inspection_type": "Educational Inspection",
            "inspection_score": "0.00",
            "inspection_result": "Complete",
            "inspection_closed_business": "No",
        }
    for inspection in business.inspections:
        has_red_violation = any(violation.is_critical for violation in inspection.violations)
        row = {
            **establishment,
            "inspection_serial_num": f"PFE-DA{inspection.id}",
            "inspection_date": format_socrata_date(inspection.date),
            "inspection_type": (
                "Return Inspection"
                if inspection.is_follow_up
                else "Routine Inspection/Field Review"
            ),
            "inspection_score": f"{inspection.sum_points(RED_POINTS, BLUE_POINTS):.2f}",
            "inspection_result": "Unsatisfactory" if has_red_violation else "Satisfactory",
            "inspection_closed_business": "Yes" if inspection.outcome is Outcome.CLOSED else "No",
        }
        if not inspection.violations:
            yield row
        for violation in inspection.violations:
            yield {
                **row,
                "violation_type": "RED" if violation.is_critical else "BLUE",
                "violation_description": f"{violation.number:02d}00 - {violation.title}",
                "violation_points": RED_POINTS if violation.is_critical else BLUE_POINTS,
            }
