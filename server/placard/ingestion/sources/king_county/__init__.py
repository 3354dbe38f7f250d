"""Seattle and King County: one row per violation, each repeating the business's rating today."""

from collections import Counter
from collections.abc import Iterator, Mapping
from pathlib import Path

from placard.geometry import Coordinates
from placard.ingestion.clients.socrata import SocrataDataset
from placard.ingestion.readers.csv_table import read_csv_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import (
    clean_text,
    format_locality,
    parse_zip_code,
    select_alternative_names,
)
from placard.ingestion.readers.violation_rows import (
    ViolationRowLayout,
    VisitGroup,
    group_violation_rows,
)
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.source import FeedClient
from placard.ingestion.sources.business_types import BusinessType, refine_eatery_type
from placard.ingestion.sources.common import INSPECTIONS_FILE_NAME, create_us_source, look_up_value
from placard.ingestion.sources.king_county.locations import (
    LOCATIONS_FILE_NAME,
    download_locations,
    read_locations,
)
from placard.ingestion.sources.king_county.names import clean_program_identifier, create_permit_name
from placard.ingestion.sources.king_county.visits import (
    EDUCATIONAL_VISIT,
    Visit,
    create_inspection,
    get_visit_order,
    parse_violation,
    parse_visit,
)

DATASET = SocrataDataset("data.kingcounty.gov", "r878-4sxa")
LAYOUT = ViolationRowLayout(
    visit_columns=(
        "business_id",
        "inspection_date",
        "inspection_serial_num",
        "inspection_type",
        "inspection_score",
        "inspection_result",
        "inspection_closed_business",
    ),
    violation_columns=("violation_type", "violation_description"),
    place_columns=(
        "name",
        "address",
        "program_identifier",
        "classification",
        "city",
        "zip_code",
        "grade",
    ),
)
BUSINESS_TYPES = {
    "General Food Services": BusinessType.RESTAURANT,
    "General Food Service": BusinessType.RESTAURANT,
    "Bakery": BusinessType.CAFE,
    "Limited Food Service": BusinessType.CAFE,
    "Bed and Breakfast Operation": BusinessType.OTHER,
    "Catering Operation": BusinessType.OTHER,
    "Mobile Food Unit": BusinessType.OTHER,
    "Grocery Store": BusinessType.FOOD_SHOP,
    "Meat/Fish Market": BusinessType.FOOD_SHOP,
    "Commissary Kitchen": BusinessType.NON_PUBLIC,
    "Commissary Kitchen Exempt from": BusinessType.NON_PUBLIC,
    # DFDO is a donated food distributing organization.
    "DFDO": BusinessType.NON_PUBLIC,
    "DFDO Exempt from billing": BusinessType.NON_PUBLIC,
    "Nonprofit Institution": BusinessType.NON_PUBLIC,
    "School Lunch Program": BusinessType.NON_PUBLIC,
}
LOCALITY_SPELLINGS = {"Seatac": "SeaTac", "Sea Tac": "SeaTac", "Vashon Island": "Vashon"}


def download_files(client: FeedClient, directory: Path) -> None:
    DATASET.download_csv(client, directory / INSPECTIONS_FILE_NAME)
    download_locations(client, directory)


def parse_places(directory: Path, report: ParseReport) -> Iterator[PlaceRecord]:
    locations = read_locations(directory)
    rejected_rows = RejectedRows(INSPECTIONS_FILE_NAME, report)
    rows = read_csv_file(directory / INSPECTIONS_FILE_NAME, LAYOUT.get_csv_layout(), rejected_rows)
    groups_by_id = group_violation_rows(rows, LAYOUT, parse_visit, parse_violation, rejected_rows)
    for groups in groups_by_id.values():
        groups.sort(key=get_visit_order, reverse=True)
    permit_counts = Counter(_get_premises_key(groups[0]) for groups in groups_by_id.values())
    for business_id, groups in groups_by_id.items():
        has_sibling_permits = permit_counts[_get_premises_key(groups[0])] > 1
        place = _create_place(business_id, groups, has_sibling_permits, locations, report)
        # A skipped row leaves the rating certain, because every other row repeats it.
        if place and place.name:
            yield place
        elif place:
            rejected_rows.add_row("missing name")


def _get_premises_key(group: VisitGroup[Visit]) -> tuple[str, str]:
    name, address = group.place_values[:2]
    street_address, _, _unit = address.partition(",")
    return clean_text(name).casefold(), clean_text(street_address).casefold()


def _create_place(
    business_id: str,
    groups: list[VisitGroup[Visit]],
    has_sibling_permits: bool,
    locations: Mapping[str, Coordinates],
    report: ParseReport,
) -> PlaceRecord | None:
    business_name, address, identifier, classification, city, zip_code, grade = map(
        clean_text, groups[0].place_values
    )
    business_type = look_up_value(
        BUSINESS_TYPES, classification, BusinessType.OTHER, "classification", report
    )
    if business_type is BusinessType.NON_PUBLIC:
        return None
    identifier = clean_program_identifier(identifier)
    name = business_name
    if has_sibling_permits:
        name = create_permit_name(business_name, identifier, classification)
    inspections = tuple([create_inspection(group, report) for group in groups])
    dates = (inspection.date for inspection in inspections if inspection.type != EDUCATIONAL_VISIT)
    locality = format_locality(city)
    return PlaceRecord(
        source_record_id=business_id,
        name=name,
        category=refine_eatery_type(business_type, name).get_category(),
        street_address=address,
        locality=LOCALITY_SPELLINGS.get(locality or "", locality),
        postcode=parse_zip_code(zip_code),
        coordinates=locations.get(business_id),
        alternative_names=select_alternative_names(name, business_name, identifier),
        is_food_shop=business_type is BusinessType.FOOD_SHOP,
        source_grade=grade or None,
        inspection_date=next(dates, None),
        inspections=inspections,
    )


SOURCE = create_us_source(
    "king-county",
    cron_expression="0 6 * * *",
    time_zone="America/Los_Angeles",
    file_names=(INSPECTIONS_FILE_NAME, LOCATIONS_FILE_NAME),
    fetch_version=DATASET.fetch_version,
    download=download_files,
    parse=parse_places,
)
