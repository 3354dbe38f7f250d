"""Chicago: one row per visit, keyed by business license."""

from collections.abc import Iterator, Sequence
from pathlib import Path

from placard.grading.passfail import CHICAGO_RULES
from placard.ingestion.clients.socrata import SocrataDataset
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import (
    clean_text,
    format_locality,
    parse_coordinates,
    parse_zip_code,
    select_alternative_names,
)
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.source import FeedClient
from placard.ingestion.sources.business_types import BusinessType
from placard.ingestion.sources.chicago.facility_types import get_business_type
from placard.ingestion.sources.chicago.licenses import (
    DEFUNCT_RESULTS,
    NO_LICENSE,
    Visit,
    create_record_id,
    get_display_name,
    merge_licenses,
    read_visits,
)
from placard.ingestion.sources.common import INSPECTIONS_FILE_NAME, create_us_source

DATASET = SocrataDataset("data.cityofchicago.org", "4ijn-s7e5")


def download_files(client: FeedClient, directory: Path) -> None:
    DATASET.download_csv(client, directory / INSPECTIONS_FILE_NAME)


def parse_places(directory: Path, report: ParseReport) -> Iterator[PlaceRecord]:
    rejected_rows = RejectedRows(INSPECTIONS_FILE_NAME, report)
    all_visits = read_visits(directory / INSPECTIONS_FILE_NAME, rejected_rows)
    for identity, visits in merge_licenses(all_visits).items():
        current = _select_current_visit(visits)
        if _is_defunct(visits, current):
            continue
        name = get_display_name(visits[0].premises)
        if not name:
            rejected_rows.add_row("missing name")
            continue
        business_type = _select_business_type(visits, name, report)
        if business_type is BusinessType.NON_PUBLIC:
            continue
        license_numbers = {visit.license_number for visit in visits} - {NO_LICENSE}
        record_id = create_record_id(identity, license_numbers)
        place = _create_place(record_id, name, business_type, visits, current)
        yield rejected_rows.withhold_uncertain_grade(place, identity, *map(str, license_numbers))


def _select_current_visit(visits: Sequence[Visit]) -> Visit | None:
    """Return the latest outcome. Of several licenses inspected that day, the worst one counts.

    Otherwise the pass of a liquor license could hide the failure of the kitchen's.
    """
    latest_by_license: dict[int, Visit] = {}
    for visit in visits:
        if any(visit.date < latest.date for latest in latest_by_license.values()):
            break
        if visit.inspection.grade:
            latest_by_license.setdefault(visit.license_number, visit)
    return max(latest_by_license.values(), key=_get_severity, default=None)


def _get_severity(visit: Visit) -> float:
    """Rank an unknown outcome above a pass with conditions and below a failure."""
    step_index = CHICAGO_RULES.assess_grade(visit.inspection.grade, None).scale_step_index
    return 1.5 if step_index is None else step_index


def _is_defunct(visits: Sequence[Visit], current: Visit | None) -> bool:
    endings = [visit for visit in visits if visit.inspection.result in DEFUNCT_RESULTS]
    if not endings:
        return False
    if current is None or endings[0].date > current.date:
        return True
    # On a change of owner, one visit ends the old license and inspects under the new one.
    return any(
        ending.date == current.date and ending.license_number == current.license_number
        for ending in endings
    )


def _select_business_type(visits: Sequence[Visit], name: str, report: ParseReport) -> BusinessType:
    facility_types = (clean_text(visit.premises.facility_type) for visit in visits)
    return get_business_type(next(filter(None, facility_types), ""), name, report)


def _create_place(
    record_id: str,
    name: str,
    business_type: BusinessType,
    visits: Sequence[Visit],
    current: Visit | None,
) -> PlaceRecord:
    premises = visits[0].premises
    history = sorted(visits, key=lambda visit: (visit.date, visit is current), reverse=True)
    return PlaceRecord(
        source_record_id=record_id,
        name=name,
        category=business_type.get_category(),
        street_address=clean_text(premises.address),
        locality=_parse_city(premises.city),
        postcode=parse_zip_code(premises.zip),
        coordinates=parse_coordinates(premises.latitude, premises.longitude),
        alternative_names=select_alternative_names(name, premises.dba_name, premises.aka_name),
        is_food_shop=business_type is BusinessType.FOOD_SHOP,
        source_grade=current.inspection.grade if current else None,
        inspection_date=current.date if current else None,
        # One visit is reported once per license, and sometimes twice under one license.
        inspections=tuple(dict.fromkeys([visit.inspection for visit in history])),
    )


def _parse_city(text: str) -> str:
    """Read a blank and a misspelling such as CCHICAGO as Chicago, and keep suburbs."""
    city = format_locality(text) or "Chicago"
    return "Chicago" if city.casefold().endswith("icago") else city


SOURCE = create_us_source(
    "chicago",
    cron_expression="0 6 * * *",
    time_zone="America/Chicago",
    fetch_version=DATASET.fetch_version,
    download=download_files,
    parse=parse_places,
)
