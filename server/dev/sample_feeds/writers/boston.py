from collections.abc import Iterator
from pathlib import Path

from dev.sample_feeds.records import Business, BusinessType, Outcome, SampleArea
from dev.sample_feeds.writers.files import Row, write_csv

HEADER = (
    "businessname,dbaname,legalowner,namelast,namefirst,licenseno,issdttm,expdttm,licstatus,"
    "licensecat,descript,result,resultdttm,violation,viol_level,violdesc,violdttm,viol_status,"
    "status_date,comments,address,city,state,zip,property_id,location"
)
LICENSE_CATEGORIES = {
    BusinessType.TAKEAWAY: ("FT", "Eating & Drinking w/ Take Out"),
    BusinessType.FOOD_SHOP: ("RF", "Retail Food"),
}
RESULTS = {
    Outcome.GOOD: "HE_Pass",
    Outcome.FAIR: "HE_Filed",
    Outcome.POOR: "HE_Fail",
    Outcome.CLOSED: "HE_TSOP",
}


def write_feed(directory: Path, area: SampleArea, businesses: list[Business]) -> None:
    rows = (row for business in businesses for row in create_rows(area, business))
    write_csv(directory / "inspections.csv", HEADER, rows)


def create_rows(area: SampleArea, business: Business) -> Iterator[Row]:
    category, category_description = LICENSE_CATEGORIES.get(
        business.cuisine.business_type, ("FS", "Eating & Drinking")
    )
    point = business.address.coordinates
    establishment = {
        "businessname": business.name,
        "licenseno": business.record_id,
        "licstatus": "Active",
        "licensecat": category,
        "descript": category_description,
        "address": business.address.format_street_address(),
        "city": area.locality.upper(),
        "state": "MA",
        "zip": business.address.postcode,
        "location": point and f"({point.lat}, {point.lng})",
    }
    if not business.inspections:
        timestamp = f"{business.latest_visit_date} 16:00:00+00"
        yield {**establishment, "result": "HE_NotReq", "resultdttm": timestamp}
    for inspection in business.inspections:
        timestamp = f"{inspection.date} 16:00:00+00"
        row = {**establishment, "result": RESULTS[inspection.outcome], "resultdttm": timestamp}
        # A pass cites no violation, and a filed report cites only minor ones.
        violations = [
            violation
            for violation in inspection.violations
            if inspection.outcome is not Outcome.GOOD
            and not (inspection.outcome is Outcome.FAIR and violation.is_critical)
        ]
        if not violations:
            yield row
        for violation in violations:
            yield {
                **row,
                "violation": f"590.{violation.number:03d}",
                "viol_level": "***" if violation.is_critical else "*",
                "violdesc": violation.title,
                "violdttm": timestamp,
                "viol_status": "Fail",
            }
