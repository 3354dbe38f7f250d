import zipfile
from collections.abc import Iterable
from pathlib import Path

from dev.sample_feeds.records import Business, BusinessType, Inspection, Outcome, SampleArea
from dev.sample_feeds.violations import CRITICAL_VIOLATIONS, MINOR_VIOLATIONS
from dev.sample_feeds.writers.files import Row, format_coordinates

ESTABLISHMENT_HEADER = (
    "permit_number;facility_id;owner_id;PE;restaurant_name;location_name;address;latitude;"
    "longitude;city_id;city_name;zip_code;nciaa;plan_review;record_status;current_grade;"
    "current_demerits;date_current;previous_grade;date_previous;search_text"
)
INSPECTION_HEADER = (
    "serial_number;permit_number;facility_id;owner_id;inspection_date;inspection_time;employee_id;"
    "inspection_type_id;inspection_demerits;inspection_grade;inspection_grade_new;permit_status;"
    "inspection_result;violations;record_updated"
)
VIOLATION_HEADER = (
    "violation_id;violation_code;violation_sort;violation_demerits;violation_description"
)
PERMIT_TYPES = {
    BusinessType.RESTAURANT: 1006,
    BusinessType.CAFE: 1003,
    BusinessType.TAKEAWAY: 1009,
    BusinessType.BAR: 1016,
    BusinessType.FOOD_SHOP: 1068,
}
GRADES_AND_RESULTS = {
    Outcome.GOOD: ("A", '"A" Grade'),
    Outcome.FAIR: ("B", '"B" Downgrade'),
    Outcome.POOR: ("C", '"C" Downgrade'),
    Outcome.CLOSED: ("X", "Closed with Fees"),
}
CRITICAL_DEMERITS = 5
MINOR_DEMERITS = 1


def write_feed(directory: Path, area: SampleArea, businesses: list[Business]) -> None:
    establishment_rows = (create_establishment_row(area, business) for business in businesses)
    inspection_rows = (
        create_inspection_row(business, inspection)
        for business in businesses
        for inspection in business.inspections
    )
    violation_rows = (
        {
            "violation_id": violation.number,
            "violation_code": 20200 + violation.number,
            "violation_sort": violation.number,
            "violation_demerits": CRITICAL_DEMERITS if violation.is_critical else MINOR_DEMERITS,
            "violation_description": f"{violation.title}.",
        }
        for violation in CRITICAL_VIOLATIONS + MINOR_VIOLATIONS
    )
    tables = {
        "restaurant_establishments.csv": format_table(ESTABLISHMENT_HEADER, establishment_rows),
        "restaurant_inspections.csv": format_table(INSPECTION_HEADER, inspection_rows),
        "restaurant_violations.csv": format_table(VIOLATION_HEADER, violation_rows),
    }
    with zipfile.ZipFile(directory / "restaurants.zip", "w") as archive:
        for file_name, content in tables.items():
            archive.writestr(zipfile.ZipInfo(file_name), content, zipfile.ZIP_DEFLATED)


def format_table(header: str, rows: Iterable[Row]) -> str:
    """The feed quotes nothing and ends every line with a semicolon."""
    columns = header.split(";")
    lines = [header, *(";".join(str(row.get(column, "")) for column in columns) for row in rows)]
    return "".join(f"{line};\n" for line in lines)


def create_establishment_row(area: SampleArea, business: Business) -> Row:
    row = {
        "permit_number": business.record_id,
        "PE": PERMIT_TYPES[business.cuisine.business_type],
        "restaurant_name": business.name,
        "location_name": business.name,
        "address": business.address.format_street_address(),
        "city_id": 10,
        "city_name": area.locality,
        "zip_code": business.address.postcode,
        "record_status": "01",
        "search_text": f"{business.name} {business.name}",
        # The feed swaps these two columns.
        **format_coordinates(business, "longitude", "latitude"),
    }
    if business.inspections:
        latest = create_inspection_row(business, business.inspections[0])
        row["current_grade"] = latest["inspection_grade"]
        row["current_demerits"] = latest["inspection_demerits"]
        row["date_current"] = latest["inspection_date"]
    return row


def create_inspection_row(business: Business, inspection: Inspection) -> Row:
    grade, result = GRADES_AND_RESULTS[inspection.outcome]
    return {
        "serial_number": inspection.id,
        "permit_number": business.record_id,
        "inspection_date": f"{inspection.date} 00:00:00",
        "inspection_time": f"{inspection.date} 00:00:00",
        "inspection_type_id": 914 if inspection.is_follow_up else 916,
        "inspection_demerits": inspection.sum_points(CRITICAL_DEMERITS, MINOR_DEMERITS),
        "inspection_grade": grade,
        "inspection_grade_new": grade,
        "inspection_result": result,
        "violations": ",".join(str(violation.number) for violation in inspection.violations),
    }
