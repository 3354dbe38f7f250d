from collections.abc import Iterator
from pathlib import Path

from dev.sample_feeds.records import Business, SampleArea
from dev.sample_feeds.writers.files import Row, format_coordinates, format_socrata_date, write_csv

HEADER = (
    "restaurant_name,zip_code,inspection_date,score,address,facility_id,process_description,"
    "lat,lng,inspectionid"
)


def write_feed(directory: Path, area: SampleArea, businesses: list[Business]) -> None:
    rows = (row for business in businesses for row in create_rows(area, business))
    write_csv(directory / "inspections.csv", HEADER, rows)


def create_rows(area: SampleArea, business: Business) -> Iterator[Row]:
    address = business.address
    facility = {
        "facility_id": business.record_id,
        "restaurant_name": business.name,
        "address": f"{address.format_street_address()} {area.locality}, TX {address.postcode}",
        "zip_code": address.postcode,
        **format_coordinates(business, "lat", "lng"),
    }
    if not business.inspections:
        yield {
            **facility,
            "inspectionid": business.record_id,
            "inspection_date": format_socrata_date(business.latest_visit_date),
            "process_description": "Routine Inspection",
        }
    for inspection in business.inspections:
        yield {
            **facility,
            "inspectionid": inspection.id,
            "inspection_date": format_socrata_date(inspection.date),
            "score": f"{100 - inspection.sum_points(4, 1):.6f}",
            "process_description": (
                "Follow-Up Inspection" if inspection.is_follow_up else "Routine Inspection"
            ),
        }
