from pathlib import Path

from dev.sample_feeds.records import Business, BusinessType, Inspection, Outcome, SampleArea
from dev.sample_feeds.writers.files import Row, write_csv, write_json

ENCODING = "cp1252"
INSPECTION_HEADER = (
    "ACTIVITY DATE,OWNER ID,OWNER NAME,FACILITY ID,FACILITY NAME,RECORD ID,PROGRAM NAME,"
    "PROGRAM STATUS,PROGRAM ELEMENT,PE DESCRIPTION,FACILITY ADDRESS,FACILITY CITY,FACILITY STATE,"
    "FACILITY ZIP,SERVICE CODE,SERVICE DESCRIPTION,SCORE,GRADE,SERIAL NUMBER,EMPLOYEE ID"
)
VIOLATION_HEADER = "SERIAL NUMBER,VIOLATION STATUS,VIOLATION CODE,VIOLATION DESCRIPTION,POINTS"
GRADES = {Outcome.GOOD: "A", Outcome.FAIR: "B", Outcome.POOR: "C", Outcome.CLOSED: ""}
CRITICAL_POINTS = 4
MINOR_POINTS = 1


def write_feed(directory: Path, area: SampleArea, businesses: list[Business]) -> None:
    inspection_rows = (
        create_inspection_row(area, business, inspection)
        for business in businesses
        for inspection in business.inspections
    )
    write_csv(directory / "inspections.csv", INSPECTION_HEADER, inspection_rows, ENCODING)
    violation_rows = (
        {
            "SERIAL NUMBER": f"DA{inspection.id}",
            "VIOLATION STATUS": "OUT OF COMPLIANCE",
            "VIOLATION CODE": f"F1{violation.number:02d}",
            "VIOLATION DESCRIPTION": violation.title.upper(),
            "POINTS": f"{CRITICAL_POINTS if violation.is_critical else MINOR_POINTS:.2f}",
        }
        for business in businesses
        for inspection in business.inspections
        for violation in inspection.violations
    )
    write_csv(directory / "violations.csv", VIOLATION_HEADER, violation_rows, ENCODING)
    features = [{"attributes": create_inventory_row(business)} for business in businesses]
    write_json(directory / "inventory.json", {"features": features})


def get_facility_id(business: Business) -> str:
    return business.record_id.replace("PR", "FA")


def create_inventory_row(business: Business) -> Row:
    lat, lng = business.address.coordinates or (0, 0)
    return {
        "RECORD_ID": business.record_id,
        "FACILITY_ID": get_facility_id(business),
        "LATITUDE": lat,
        "LONGITUDE": lng,
    }


def create_inspection_row(area: SampleArea, business: Business, inspection: Inspection) -> Row:
    program_element, program_description = (
        (1610, "FOOD MKT RETAIL (1-1,999 SF) LOW RISK")
        if business.cuisine.business_type is BusinessType.FOOD_SHOP
        else (1632, "RESTAURANT (0-30) SEATS HIGH RISK")
    )
    service_code, service_description = (
        ("401", "OWNER INITIATED INSPECTION")
        if inspection.is_follow_up
        else ("001", "ROUTINE INSPECTION")
    )
    return {
        "ACTIVITY DATE": f" {inspection.date:%m/%d/%Y}",
        "FACILITY ID": get_facility_id(business),
        "FACILITY NAME": business.name.upper(),
        "RECORD ID": business.record_id,
        "PROGRAM NAME": business.name.upper(),
        "PROGRAM STATUS": "ACTIVE",
        "PROGRAM ELEMENT": program_element,
        "PE DESCRIPTION": program_description,
        "FACILITY ADDRESS": business.address.format_street_address().upper(),
        "FACILITY CITY": area.locality.upper(),
        "FACILITY STATE": "CA",
        "FACILITY ZIP": business.address.postcode,
        "SERVICE CODE": service_code,
        "SERVICE DESCRIPTION": service_description,
        "SCORE": 100 - inspection.sum_points(CRITICAL_POINTS, MINOR_POINTS),
        "GRADE": GRADES[inspection.outcome],
        "SERIAL NUMBER": f"DA{inspection.id}",
    }
