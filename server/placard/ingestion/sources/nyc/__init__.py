"""New York City: one row per violation, per inspection without any, or per uninspected place."""

from collections.abc import Iterator
from datetime import date
from pathlib import Path

from placard.ingestion.clients.socrata import SocrataDataset
from placard.ingestion.readers.csv_table import read_csv_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import (
    clean_text,
    format_locality,
    parse_coordinates,
    parse_zip_code,
)
from placard.ingestion.readers.violation_rows import (
    ViolationRowLayout,
    VisitGroup,
    group_violation_rows,
    sort_violations,
)
from placard.ingestion.records import InspectionRecord, ParseReport, PlaceRecord, ViolationRecord
from placard.ingestion.source import FeedClient
from placard.ingestion.sources.common import INSPECTIONS_FILE_NAME, create_us_source
from placard.ingestion.sources.nyc.cuisines import get_business_type
from placard.ingestion.sources.nyc.visits import (
    Visit,
    get_visit_order,
    parse_visit,
    select_current_grade,
)

DATASET = SocrataDataset("data.cityofnewyork.us", "43nn-pn8j")
LAYOUT = ViolationRowLayout(
    visit_columns=("camis", "inspection_date", "inspection_type", "action", "score", "grade"),
    violation_columns=("violation_code", "violation_description", "critical_flag"),
    place_columns=(
        "dba",
        "building",
        "street",
        "boro",
        "zipcode",
        "cuisine_description",
        "latitude",
        "longitude",
    ),
)
NEVER_INSPECTED_DATE = date(1900, 1, 1)
PLACEHOLDERS = frozenset({"0", "N/A", "NKA"})
# A few addresses carry the ZIP code of a same-named street in another state.
ZIP_PREFIXES = ("10", "11")
CRITICAL_FLAGS = {"Critical": True, "Not Critical": False}


def download_files(client: FeedClient, directory: Path) -> None:
    DATASET.download_csv(client, directory / INSPECTIONS_FILE_NAME)


def parse_places(directory: Path, report: ParseReport) -> Iterator[PlaceRecord]:
    rejected_rows = RejectedRows(INSPECTIONS_FILE_NAME, report)
    rows = read_csv_file(directory / INSPECTIONS_FILE_NAME, LAYOUT.get_csv_layout(), rejected_rows)
    groups_by_camis = group_violation_rows(
        rows, LAYOUT, parse_visit, _parse_violation, rejected_rows
    )
    for camis, groups in groups_by_camis.items():
        place = _create_place(camis, groups, report)
        if place.name:
            yield rejected_rows.withhold_uncertain_grade(place)
        else:
            rejected_rows.add_row("missing name")


def _parse_violation(code: str, description: str, critical_flag: str) -> ViolationRecord | None:
    code, description = clean_text(code), clean_text(description)
    if not code and not description:
        return None
    critical = CRITICAL_FLAGS.get(critical_flag.strip().title())
    return ViolationRecord(code or None, description or f"Violation {code}", critical)


def _create_place(camis: str, groups: list[VisitGroup[Visit]], report: ParseReport) -> PlaceRecord:
    groups.sort(key=lambda group: get_visit_order(group.visit), reverse=True)
    name, building, street, borough, zip_code, cuisine, lat, lng = groups[0].place_values
    name = clean_text(name)
    inspected_groups = [group for group in groups if group.visit.date != NEVER_INSPECTED_DATE]
    current = select_current_grade([group.visit for group in inspected_groups])
    return PlaceRecord(
        source_record_id=camis,
        name=name,
        category=get_business_type(cuisine.strip(), name).get_category(),
        street_address=clean_text(street if building in PLACEHOLDERS else f"{building} {street}"),
        locality=None if borough in PLACEHOLDERS else format_locality(borough),
        postcode=parse_zip_code(zip_code) if zip_code.strip().startswith(ZIP_PREFIXES) else None,
        coordinates=parse_coordinates(lat, lng),
        source_grade=current.grade,
        source_score=current.score,
        inspection_date=current.inspection_date,
        inspections=tuple([_create_inspection(group, report) for group in inspected_groups]),
    )


def _create_inspection(group: VisitGroup[Visit], report: ParseReport) -> InspectionRecord:
    inspection_date, visit_type, action, score, grade = group.visit
    if not visit_type.is_recognized:
        report.add_unknown_value("inspection_type", visit_type.label)
    if not action.is_recognized:
        report.add_unknown_value("action", action.result or "")
    is_text_missing = action.has_violations and not group.violations
    violations = None if is_text_missing else sort_violations(set(group.violations))
    return InspectionRecord(
        inspection_date, visit_type.label or None, grade, score, action.result, violations
    )


SOURCE = create_us_source(
    "nyc",
    # The city publishes daily, shortly after 18:00.
    cron_expression="30 19 * * *",
    time_zone="America/New_York",
    fetch_version=DATASET.fetch_version,
    download=download_files,
    parse=parse_places,
)
