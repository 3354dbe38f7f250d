"""Los Angeles County: one row per inspection, keyed by permit, joined to two further files."""

from collections.abc import Iterator, Mapping
from datetime import date
from functools import lru_cache
from pathlib import Path
from typing import NamedTuple

from placard.geometry import Coordinates
from placard.ingestion.readers.csv_table import CsvLayout, Row, read_csv_file
from placard.ingestion.readers.json_document import read_features_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import (
    clean_label,
    clean_text,
    format_locality,
    parse_coordinates,
    parse_date,
    parse_score,
    parse_zip_code,
    select_alternative_names,
)
from placard.ingestion.readers.violation_rows import sort_violations
from placard.ingestion.readers.visit_rows import group_visit_rows
from placard.ingestion.records import InspectionRecord, ParseReport, PlaceRecord, ViolationRecord
from placard.ingestion.sources.business_types import BusinessType, refine_eatery_type
from placard.ingestion.sources.common import INSPECTIONS_FILE_NAME, create_us_source, look_up_value
from placard.ingestion.sources.los_angeles.download import (
    CSV_ENCODING,
    INVENTORY_FIELDS,
    INVENTORY_FILE_NAME,
    VIOLATIONS_FILE_NAME,
    download_files,
    fetch_version,
)
from placard.ingestion.sources.los_angeles.violations import read_violations

VISIT_COLUMNS = (
    "RECORD ID",
    "ACTIVITY DATE",
    "SERIAL NUMBER",
    "SERVICE DESCRIPTION",
    "SCORE",
    "GRADE",
)
PLACE_COLUMNS = (
    "PROGRAM STATUS",
    "PROGRAM NAME",
    "PE DESCRIPTION",
    "FACILITY ID",
    "FACILITY NAME",
    "FACILITY ADDRESS",
    "FACILITY CITY",
    "FACILITY ZIP",
)
LAYOUT = CsvLayout(
    VISIT_COLUMNS + PLACE_COLUMNS,
    key_column="RECORD ID",
    date_column="ACTIVITY DATE",
    encoding=CSV_ENCODING,
)
IS_ACTIVE_BY_STATUS = {"ACTIVE": True, "INACTIVE": False, "": False}
# By the part of PE DESCRIPTION that precedes the size and risk class.
BUSINESS_TYPES = {
    "RESTAURANT": BusinessType.RESTAURANT,
    "CATERER": BusinessType.OTHER,
    "FOOD MKT RETAIL": BusinessType.FOOD_SHOP,
    "MM FOOD MKT RETAIL": BusinessType.FOOD_SHOP,
    "FOOD PROCESSING WHOLESALE": BusinessType.NON_PUBLIC,
    "FOOD WAREHOUSE": BusinessType.NON_PUBLIC,
    "INTERIM HOUSING FF": BusinessType.NON_PUBLIC,
    "PRIVATE SCHOOL CAFETERIA": BusinessType.NON_PUBLIC,
    "REMOTE STORAGE FACILITY": BusinessType.NON_PUBLIC,
}
PERFECT_SCORE = 100

ViolationsBySerialNumber = Mapping[str, list[ViolationRecord]]


class Visit(NamedTuple):
    date: date
    serial_number: str
    service: str | None
    grade: str | None
    score: int | None
    place_values: Row


def parse_places(directory: Path, report: ParseReport) -> Iterator[PlaceRecord]:
    points = _read_facility_points(directory / INVENTORY_FILE_NAME)
    violations = read_violations(directory / VIOLATIONS_FILE_NAME, report)
    rejected_rows = RejectedRows(INSPECTIONS_FILE_NAME, report)
    rows = read_csv_file(directory / INSPECTIONS_FILE_NAME, LAYOUT, rejected_rows)
    visits_by_permit = group_visit_rows(rows, _parse_visit, rejected_rows)
    for permit_id, visits in visits_by_permit.items():
        visits.sort(key=_get_visit_order, reverse=True)
        place = _create_place(permit_id, visits, violations, points, report)
        if place and place.name:
            yield rejected_rows.withhold_uncertain_grade(place)
        elif place:
            rejected_rows.add_row("missing name")


def _read_facility_points(path: Path) -> dict[str, Coordinates]:
    points: dict[str, Coordinates] = {}
    for feature in read_features_file(path, INVENTORY_FIELDS):
        facility_id, lat, lng = map(feature["attributes"].get, INVENTORY_FIELDS)
        if point := parse_coordinates(lat, lng):
            facility_id = str(facility_id).strip()
            points[facility_id] = min(point, points.get(facility_id, point))
    return points


def _parse_visit(row: Row) -> Visit:
    _, date_text, serial_number, service, score_text, grade = row[: len(VISIT_COLUMNS)]
    return Visit(
        parse_date(date_text),
        serial_number.strip(),
        _format_service(service),
        # A score below 70 has no letter. The score is then the published result.
        grade.strip().upper() or None,
        parse_score(score_text),
        row[len(VISIT_COLUMNS) :],
    )


def _create_inspection(visit: Visit, violations: ViolationsBySerialNumber) -> InspectionRecord:
    cited_violations = sort_violations(set(violations.get(visit.serial_number, ())))
    is_published = bool(cited_violations) or visit.score == PERFECT_SCORE
    return InspectionRecord(
        visit.date,
        visit.service,
        visit.grade,
        visit.score,
        None,
        cited_violations if is_published else None,
    )


@lru_cache(maxsize=64)
def _format_service(text: str) -> str | None:
    return clean_text(text).capitalize() or None


def _get_visit_order(visit: Visit) -> tuple[date, str, int]:
    return visit.date, visit.serial_number, -(visit.score or 0)


def _create_place(
    permit_id: str,
    visits: list[Visit],
    violations: ViolationsBySerialNumber,
    points: Mapping[str, Coordinates],
    report: ParseReport,
) -> PlaceRecord | None:
    values = visits[0].place_values
    status, program_name, element, facility_id, facility_name, address, city, zip_code = values
    if not look_up_value(
        IS_ACTIVE_BY_STATUS, status.strip().upper(), False, "PROGRAM STATUS", report
    ):
        return None
    element_name = clean_label(element.partition("(")[0]).upper()
    business_type = look_up_value(
        BUSINESS_TYPES, element_name, BusinessType.OTHER, "PE DESCRIPTION", report
    )
    if business_type is BusinessType.NON_PUBLIC:
        return None
    name = clean_text(program_name) or clean_text(facility_name)
    current = visits[0]
    distinct_visits = {visit.serial_number: visit for visit in visits}.values()
    return PlaceRecord(
        source_record_id=permit_id,
        name=name,
        category=refine_eatery_type(business_type, name).get_category(),
        street_address=clean_text(address),
        locality=format_locality(city),
        postcode=parse_zip_code(zip_code),
        coordinates=points.get(facility_id.strip()),
        alternative_names=select_alternative_names(name, facility_name),
        is_food_shop=business_type is BusinessType.FOOD_SHOP,
        source_grade=current.grade,
        source_score=current.score,
        inspection_date=current.date,
        inspections=tuple([_create_inspection(visit, violations) for visit in distinct_visits]),
    )


SOURCE = create_us_source(
    "los-angeles",
    # Publication is quarterly, on no fixed day. A check that finds no change reads only metadata.
    cron_expression="0 5 * * *",
    time_zone="America/Los_Angeles",
    file_names=(INSPECTIONS_FILE_NAME, VIOLATIONS_FILE_NAME, INVENTORY_FILE_NAME),
    fetch_version=fetch_version,
    download=download_files,
    parse=parse_places,
)
