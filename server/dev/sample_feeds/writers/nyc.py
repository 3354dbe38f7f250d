from collections.abc import Iterator
from pathlib import Path

from dev.sample_feeds.records import Business, Inspection, Outcome, SampleArea
from dev.sample_feeds.writers.files import Row, format_coordinates, format_socrata_date, write_csv

HEADER = (
    "camis,dba,boro,building,street,zipcode,phone,cuisine_description,inspection_date,action,"
    "violation_code,violation_description,critical_flag,score,grade,grade_date,record_date,"
    "inspection_type,latitude,longitude,community_board,council_district,census_tract,bin,bbl,nta"
)
GRADES = {Outcome.GOOD: "A", Outcome.FAIR: "B", Outcome.POOR: "C"}


def write_feed(directory: Path, area: SampleArea, businesses: list[Business]) -> None:
    rows = (row for business in businesses for row in create_rows(area, business))
    write_csv(directory / "inspections.csv", HEADER, rows)


def create_rows(area: SampleArea, business: Business) -> Iterator[Row]:
    establishment = {
        "camis": business.record_id,
        "dba": business.name.upper(),
        "boro": area.locality,
        "building": business.address.house_number,
        "street": business.address.street.upper(),
        "zipcode": business.address.postcode,
        **format_coordinates(business, "latitude", "longitude"),
    }
    if not business.inspections:
        yield {**establishment, "inspection_date": "1900-01-01T00:00:00.000"}
    program = (
        "Pre-permit (Operational)" if business.outcome is Outcome.NOT_RATED else "Cycle Inspection"
    )
    for inspection in business.inspections:
        date, grade = format_socrata_date(inspection.date), get_grade(business, inspection)
        visit = "Re-inspection" if inspection.is_follow_up else "Initial Inspection"
        row = {
            **establishment,
            "cuisine_description": business.cuisine.label,
            "inspection_date": date,
            "inspection_type": f"{program} / {visit}",
            "action": get_action(inspection),
            "score": inspection.sum_points(5, 2),
            "grade": grade,
            "grade_date": grade and date,
        }
        if not inspection.violations:
            yield {**row, "critical_flag": "Not Applicable"}
        for violation in inspection.violations:
            yield {
                **row,
                "violation_code": f"{violation.number:02d}A",
                "violation_description": f"{violation.title}.",
                "critical_flag": "Critical" if violation.is_critical else "Not Critical",
            }


def get_grade(business: Business, inspection: Inspection) -> str | None:
    if business.outcome is Outcome.NOT_RATED:
        return "N"
    if business.outcome is Outcome.PENDING and inspection is business.inspections[0]:
        return "Z"
    if inspection.is_follow_up or inspection.outcome is Outcome.GOOD:
        return GRADES[inspection.outcome]
    return None


def get_action(inspection: Inspection) -> str:
    if inspection.outcome is Outcome.CLOSED:
        return (
            "Establishment Closed by DOHMH. Violations were cited in the following area(s) and "
            "those requiring immediate action were addressed."
        )
    if inspection.violations:
        return "Violations were cited in the following area(s)."
    return "No violations were recorded at the time of this inspection."
