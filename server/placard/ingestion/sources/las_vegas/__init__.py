"""Las Vegas and Clark County: a nightly archive of tables, with one place per permit."""

import re
from collections.abc import Iterator, Mapping
from datetime import date
from pathlib import Path
from typing import NamedTuple

from placard.geometry import Coordinates
from placard.ingestion.clients.http import download_file, fetch_headers
from placard.ingestion.readers.csv_table import CsvLayout
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import (
    clean_text,
    format_locality,
    parse_coordinates,
    parse_date,
    parse_key,
    parse_required_text,
    parse_score,
    parse_zip_code,
    select_alternative_names,
)
from placard.ingestion.readers.zip_archive import read_zipped_csv
from placard.ingestion.records import InspectionRecord, ParseReport, PlaceRecord
from placard.ingestion.source import FeedClient, FeedError
from placard.ingestion.sources.business_types import BusinessType, refine_eatery_type
from placard.ingestion.sources.common import add_unique_place, create_us_source, look_up_value
from placard.ingestion.sources.las_vegas.inspections import (
    INSPECTIONS_TABLE,
    REINSPECTION,
    Visit,
    read_visits,
)
from placard.ingestion.sources.las_vegas.permit_types import BUSINESS_TYPES
from placard.ingestion.sources.las_vegas.realignment import realign_establishment_row

ARCHIVE_FILE_NAME = "restaurants.zip"
ARCHIVE_URL = (
    f"https://www.southernnevadahealthdistrict.org/restaurants/download/{ARCHIVE_FILE_NAME}"
)
MAX_ARCHIVE_BYTES = 100 * 2**20
ESTABLISHMENTS_TABLE = "restaurant_establishments.csv"
# 04 is active and exempt from fees; 03 is temporarily inactive.
IS_ACTIVE_BY_STATUS = {"01": True, "04": True, "02": False, "03": False, "05": False}
# Clerks append notes to names, as in "-DELETE;NONPAYMENT OF FEES".
NAME_NOTE = re.compile(r"\s*[-(*]+\s*DELETED?\b.*", re.IGNORECASE)


class Establishment(NamedTuple):
    """Raw values, named as their columns."""

    permit_number: str
    pe: str
    record_status: str
    restaurant_name: str
    location_name: str
    address: str
    city_name: str
    zip_code: str
    latitude: str
    longitude: str
    current_grade: str
    current_demerits: str
    date_current: str


class Card(NamedTuple):
    date: date | None
    grade: str | None
    demerits: int | None


LAYOUT = CsvLayout(Establishment._fields, has_quoting=False, realign_row=realign_establishment_row)


def fetch_version(client: FeedClient) -> str | None:
    try:
        last_modified: str | None = fetch_headers(client, ARCHIVE_URL).get("Last-Modified")
    except FeedError:
        # A server can refuse HEAD and still serve the file.
        return None
    return last_modified


def download_files(client: FeedClient, directory: Path) -> None:
    download_file(client, ARCHIVE_URL, directory / ARCHIVE_FILE_NAME, max_bytes=MAX_ARCHIVE_BYTES)


def parse_places(directory: Path, report: ParseReport) -> Iterator[PlaceRecord]:
    archive_path = directory / ARCHIVE_FILE_NAME
    rejected_visits = RejectedRows(INSPECTIONS_TABLE, report)
    visits_by_permit = read_visits(archive_path, rejected_visits, report)
    rejected_permits = RejectedRows(ESTABLISHMENTS_TABLE, report)
    places: dict[str, PlaceRecord] = {}
    for row in read_zipped_csv(archive_path, ESTABLISHMENTS_TABLE, LAYOUT, rejected_permits):
        try:
            place = _create_place(Establishment(*row), visits_by_permit, report)
        except ValueError as error:
            rejected_permits.add_row(str(error))
            continue
        if place:
            add_unique_place(places, place, rejected_permits)
    return map(rejected_visits.withhold_uncertain_grade, places.values())


def _create_place(
    establishment: Establishment, visits_by_permit: Mapping[str, list[Visit]], report: ParseReport
) -> PlaceRecord | None:
    status = establishment.record_status.strip().zfill(2)
    if not look_up_value(IS_ACTIVE_BY_STATUS, status, False, "record_status", report):
        return None
    business_type = look_up_value(
        BUSINESS_TYPES, establishment.pe.strip(), BusinessType.NON_PUBLIC, "PE", report
    )
    if business_type is BusinessType.NON_PUBLIC:
        return None
    permit_number = parse_key(establishment.permit_number)
    venue_name = NAME_NOTE.sub("", establishment.location_name)
    permit_name = NAME_NOTE.sub("", establishment.restaurant_name).strip()
    name = parse_required_text(permit_name or venue_name, "name")
    posted_card = _parse_posted_card(establishment)
    inspections = _sort_inspections(visits_by_permit.get(permit_number, []), posted_card)
    card = _select_current_card(posted_card, inspections)
    return PlaceRecord(
        source_record_id=permit_number,
        name=name,
        category=refine_eatery_type(business_type, name).get_category(),
        street_address=clean_text(establishment.address),
        locality=format_locality(establishment.city_name),
        postcode=parse_zip_code(establishment.zip_code),
        coordinates=_parse_point(establishment.latitude, establishment.longitude),
        alternative_names=select_alternative_names(name, venue_name),
        is_food_shop=business_type is BusinessType.FOOD_SHOP,
        source_grade=card.grade,
        source_score=card.demerits,
        inspection_date=card.date,
        inspections=inspections,
    )


def _parse_posted_card(establishment: Establishment) -> Card:
    grade = establishment.current_grade.strip().upper()
    if not grade:
        return Card(None, None, None)
    date_text = establishment.date_current.strip()
    return Card(
        parse_date(date_text) if date_text else None,
        grade,
        parse_score(establishment.current_demerits),
    )


def _sort_inspections(visits: list[Visit], posted_card: Card) -> tuple[InspectionRecord, ...]:
    def get_order(visit: Visit) -> tuple[date, bool, str, bool, str, str]:
        inspection = visit.inspection
        is_posted = (visit.date, inspection.grade, inspection.score) == posted_card
        is_reinspection = inspection.type == REINSPECTION
        # Where nothing else orders one day's visits, the worse letter counts as the later.
        grade = inspection.grade or ""
        return visit.date, is_posted, visit.time, is_reinspection, grade, visit.serial_number

    sorted_visits = sorted(set(visits), key=get_order, reverse=True)
    return tuple([visit.inspection for visit in sorted_visits])


def _select_current_card(posted_card: Card, inspections: tuple[InspectionRecord, ...]) -> Card:
    """The posted card stands unless a graded inspection is dated later."""
    newest = next((inspection for inspection in inspections if inspection.grade), None)
    if newest and newest.date > (posted_card.date or date.min):
        return Card(newest.date, newest.grade, newest.score)
    return posted_card


def _parse_point(first_value: str, second_value: str) -> Coordinates | None:
    """The columns are swapped in current files only. No latitude can be -115."""
    return parse_coordinates(first_value, second_value) or parse_coordinates(
        second_value, first_value
    )


SOURCE = create_us_source(
    "las-vegas",
    # The archive is rebuilt at about 05:00 UTC.
    cron_expression="0 3 * * *",
    time_zone="America/Los_Angeles",
    file_names=(ARCHIVE_FILE_NAME,),
    fetch_version=fetch_version,
    download=download_files,
    parse=parse_places,
)
