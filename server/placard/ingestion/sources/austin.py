"""Austin: one row per inspection, with a score and no violations."""

import html
import re
from collections.abc import Iterator
from datetime import date
from pathlib import Path
from typing import NamedTuple

from placard.ingestion.clients.socrata import SocrataDataset
from placard.ingestion.readers.csv_table import CsvLayout, Row, read_csv_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import (
    clean_label,
    clean_text,
    format_locality,
    parse_coordinates,
    parse_date,
    parse_required_text,
    parse_score,
    parse_zip_code,
    select_alternative_names,
)
from placard.ingestion.readers.visit_rows import group_visit_rows
from placard.ingestion.records import InspectionRecord, ParseReport, PlaceRecord
from placard.ingestion.source import FeedClient
from placard.ingestion.sources.business_types import BusinessType, infer_type_from_name
from placard.ingestion.sources.common import INSPECTIONS_FILE_NAME, create_us_source

DATASET = SocrataDataset("data.austintexas.gov", "ecmv-9xxi")
VISIT_COLUMNS = ("facility_id", "inspection_date", "score", "process_description")
PLACE_COLUMNS = ("restaurant_name", "address", "zip_code", "lat", "lng")
LAYOUT = CsvLayout(
    VISIT_COLUMNS + PLACE_COLUMNS, key_column="facility_id", date_column="inspection_date"
)
# The feed has no status column: the city adds OOB to the name of a closed business.
OUT_OF_BUSINESS = re.compile(r"\boob\b", re.IGNORECASE)
# Codes for a municipality (PF is Pflugerville) or a venue (ABIA is the airport).
NAME_PREFIX = re.compile(r"^(?:PF|LW|BC|MN|WL|SV|RW|VV|ABIA|COTA) ?- ?")
HTML_ENTITY = re.compile(r"&#?\w+;")
STATE_AND_ZIP_CODE = re.compile(r"(?: ?, ?TX| TX(?= \d{5})|,(?= \d{5}))(?:,? \d{5}(?:-\d*)?)?$")
# No delimiter precedes the town, so only a known one can be split off.
TOWN = re.compile(
    r",? (Austin|Bee Caves?|Briarcliff|Buda|Cedar Park|Creedmoor|Del Valle|Dripping Springs|Elgin"
    r"|Hutto|Jonestown|Lago Vista|Lakeway|Leander|Manchaca|Manor|Marble Falls|Mustang Ridge"
    r"|Pflugerville|Rollingwood|Round Rock|Spicewood|Sunset Valley|The Hills|Travis County|Volente"
    r"|West ?Lake Hills)$",
    re.IGNORECASE,
)


class Visit(NamedTuple):
    """The field order is the sort order: on one date a follow-up wins, then the lower score."""

    date: date
    is_scored: bool
    is_follow_up: bool
    negated_score: int
    type: str
    place_values: Row


def download_files(client: FeedClient, directory: Path) -> None:
    DATASET.download_csv(client, directory / INSPECTIONS_FILE_NAME)


def parse_places(directory: Path, report: ParseReport) -> Iterator[PlaceRecord]:
    rejected_rows = RejectedRows(INSPECTIONS_FILE_NAME, report)
    rows = read_csv_file(directory / INSPECTIONS_FILE_NAME, LAYOUT, rejected_rows)
    visits_by_facility_id = group_visit_rows(rows, _parse_visit, rejected_rows)
    for facility_id, visits in visits_by_facility_id.items():
        if place := _create_place(facility_id, sorted(set(visits), reverse=True)):
            yield rejected_rows.withhold_uncertain_grade(place)


def _parse_visit(row: Row) -> Visit:
    _, date_text, score_text, type_text = row[: len(VISIT_COLUMNS)]
    place_values = row[len(VISIT_COLUMNS) :]
    parse_required_text(place_values[0], "name")
    # Zero is a placeholder for a visit without a score.
    score = parse_score(score_text) or 0
    visit_type = clean_label(type_text).capitalize()
    is_follow_up = visit_type.startswith("Follow")
    return Visit(parse_date(date_text), score != 0, is_follow_up, -score, visit_type, place_values)


def _create_place(facility_id: str, visits: list[Visit]) -> PlaceRecord | None:
    raw_name, address, zip_code, lat, lng = visits[0].place_values
    published_name = clean_text(HTML_ENTITY.sub(lambda match: html.unescape(match[0]), raw_name))
    name = NAME_PREFIX.sub("", published_name) or published_name
    business_type = infer_type_from_name(name)
    if OUT_OF_BUSINESS.search(name) or business_type is BusinessType.NON_PUBLIC:
        return None
    inspections = tuple(
        InspectionRecord(
            visit.date, visit.type or None, None, -visit.negated_score or None, None, None
        )
        for visit in visits
    )
    current = next((inspection for inspection in inspections if inspection.score), None)
    street_address, locality = _split_address(address)
    return PlaceRecord(
        source_record_id=facility_id,
        name=name,
        category=business_type.get_category(),
        street_address=street_address,
        locality=locality,
        postcode=parse_zip_code(zip_code),
        coordinates=parse_coordinates(lat, lng),
        alternative_names=select_alternative_names(name, published_name),
        is_food_shop=business_type is BusinessType.FOOD_SHOP,
        source_score=current.score if current else None,
        inspection_date=current.date if current else None,
        inspections=inspections,
    )


def _split_address(text: str) -> tuple[str, str | None]:
    street_address = STATE_AND_ZIP_CODE.sub("", clean_text(text))
    if match := TOWN.search(street_address):
        return street_address[: match.start()], format_locality(match[1])
    return street_address, None


SOURCE = create_us_source(
    "austin",
    # Publication is fortnightly but irregular. A check that finds no change costs one request.
    cron_expression="0 7 * * *",
    time_zone="America/Chicago",
    fetch_version=DATASET.fetch_version,
    download=download_files,
    parse=parse_places,
)
