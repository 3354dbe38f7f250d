"""Boston: one row per violation, or per visit without any, keyed by license number."""

from collections.abc import Iterable, Iterator
from pathlib import Path

from placard.ingestion.readers.csv_table import Row, read_csv_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import (
    clean_text,
    format_locality,
    parse_coordinates,
    parse_zip_code,
    select_alternative_names,
)
from placard.ingestion.readers.violation_rows import (
    ViolationRowLayout,
    VisitGroup,
    group_violation_rows,
)
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.sources.boston.download import download_files, fetch_version
from placard.ingestion.sources.boston.visits import (
    OUT_OF_BUSINESS,
    TIME_ZONE,
    Visit,
    create_inspections,
    parse_violation,
    parse_visit,
)
from placard.ingestion.sources.business_types import BusinessType, refine_eatery_type
from placard.ingestion.sources.common import INSPECTIONS_FILE_NAME, create_us_source, look_up_value

LAYOUT = ViolationRowLayout(
    visit_columns=("licenseno", "resultdttm", "result"),
    violation_columns=("violation", "viol_level", "violdesc", "viol_status"),
    place_columns=(
        "businessname",
        "dbaname",
        "licensecat",
        "address",
        "city",
        "zip",
        "location",
        "licstatus",
    ),
    max_row_line_count=1000,
)
IS_ACTIVE_BY_STATUS = {"Active": True, "Inactive": False, "Deleted": False}
BUSINESS_TYPES = {
    "FS": BusinessType.RESTAURANT,  # Eating & Drinking
    "FT": BusinessType.RESTAURANT,  # Eating & Drinking w/ Take Out, which also has seating
    "RF": BusinessType.FOOD_SHOP,  # Retail Food
    "MFW": BusinessType.OTHER,  # Mobile Food Walk On
}
MOBILE_VENDOR_ADDRESS = "1 citywide"


def parse_places(directory: Path, report: ParseReport) -> Iterator[PlaceRecord]:
    rejected_rows = RejectedRows(INSPECTIONS_FILE_NAME, report)
    rows = read_csv_file(directory / INSPECTIONS_FILE_NAME, LAYOUT.get_csv_layout(), rejected_rows)
    groups_by_license = group_violation_rows(
        _select_active_rows(rows, report), LAYOUT, parse_visit, parse_violation, rejected_rows
    )
    for license_number, groups in groups_by_license.items():
        place = _create_place(license_number, groups, report)
        if place and place.name:
            yield rejected_rows.withhold_uncertain_grade(place)
        elif place:
            rejected_rows.add_row("missing name")


def _select_active_rows(rows: Iterable[Row], report: ParseReport) -> Iterator[Row]:
    for row in rows:
        is_active = IS_ACTIVE_BY_STATUS.get(row[-1])
        if is_active is None:
            status = row[-1].strip().title()
            is_active = look_up_value(IS_ACTIVE_BY_STATUS, status, False, "licstatus", report)
        if is_active:
            yield row


def _create_place(
    license_number: str, groups: list[VisitGroup[Visit | None]], report: ParseReport
) -> PlaceRecord | None:
    inspections = create_inspections(groups)
    if inspections and inspections[0].result == OUT_OF_BUSINESS:
        return None
    # These values are constant within a license; max() only makes the choice deterministic.
    business_name, dba_name, category, address, city, zip_code, location, _ = map(
        clean_text, max(group.place_values for group in groups)
    )
    name = business_name or dba_name
    business_type = look_up_value(
        BUSINESS_TYPES, category, BusinessType.OTHER, "licensecat", report
    )
    has_address = not address.casefold().startswith(MOBILE_VENDOR_ADDRESS)
    lat, _, lng = location.strip("()").partition(",")
    return PlaceRecord(
        source_record_id=license_number,
        name=name,
        category=refine_eatery_type(business_type, name).get_category(),
        street_address=address if has_address else "",
        locality=format_locality(city.partition("/")[0]) or "Boston",
        # The feed drops the leading zero of some ZIP codes.
        postcode=parse_zip_code(zip_code.zfill(5)) if zip_code.strip("0") and has_address else None,
        coordinates=parse_coordinates(lat, lng) if has_address else None,
        alternative_names=select_alternative_names(name, dba_name),
        is_food_shop=business_type is BusinessType.FOOD_SHOP,
        source_grade=inspections[0].grade if inspections else None,
        inspection_date=inspections[0].date if inspections else None,
        inspections=inspections,
    )


SOURCE = create_us_source(
    "boston",
    cron_expression="0 7 * * *",
    time_zone=TIME_ZONE.key,
    fetch_version=fetch_version,
    download=download_files,
    parse=parse_places,
)
