"""Parsing one authority's open data file."""

import re
from collections.abc import Mapping
from datetime import date
from functools import lru_cache
from pathlib import Path
from typing import Any

from placard.ingestion.readers.json_document import (
    check_required_fields,
    read_json_file,
    validate_structure,
)
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import clean_label, parse_coordinates, parse_required_text
from placard.ingestion.records import ComponentScoreRecord, ParseReport, PlaceRecord
from placard.ingestion.source import FeedError
from placard.ingestion.sources.business_types import BusinessType, refine_eatery_type
from placard.ingestion.sources.common import add_unique_place, look_up_value
from placard.ingestion.sources.fsa.address import parse_address

Establishment = Mapping[str, Any]

REQUIRED_FIELDS = (
    "FHRSID",
    "BusinessName",
    "BusinessTypeID",
    "RatingValue",
    "RatingDate",
    "NewRatingPending",
    "Scores",
    "Geocode",
)
ADDRESS_FIELDS = ("AddressLine1", "AddressLine2", "AddressLine3", "AddressLine4")
# By ID, because the names differ between the FSA's files and its API.
BUSINESS_TYPES = {
    1: BusinessType.RESTAURANT,  # Restaurant/Cafe/Canteen
    7844: BusinessType.TAKEAWAY,  # Takeaway/sandwich shop
    7841: BusinessType.OTHER,  # Other catering premises
    7842: BusinessType.OTHER,  # Hotel/bed & breakfast/guest house
    7843: BusinessType.OTHER,  # Pub/bar/nightclub
    7846: BusinessType.OTHER,  # Mobile caterer
    4613: BusinessType.FOOD_SHOP,  # Retailers - other
    7840: BusinessType.FOOD_SHOP,  # Retailers - supermarkets/hypermarkets
    5: BusinessType.NON_PUBLIC,  # Hospitals/Childcare/Caring Premises
    7: BusinessType.NON_PUBLIC,  # Distributors/Transporters
    14: BusinessType.NON_PUBLIC,  # Importers/Exporters
    7838: BusinessType.NON_PUBLIC,  # Farmers/growers
    7839: BusinessType.NON_PUBLIC,  # Manufacturers/packers
    7845: BusinessType.NON_PUBLIC,  # School/college/university
}
STATUS_DISPLAY_NAMES = {
    "AwaitingInspection": "Awaiting Inspection",
    "AwaitingPublication": "Awaiting Publication",
}
COMPONENT_LABELS = {
    "Hygiene": "Hygiene",
    "Structural": "Structure",
    "ConfidenceInManagement": "Management",
}
MISSING_DATE = date(1901, 1, 1)
TRADING_AS = re.compile(r"[\s(:,-]*(?:\balso )?\b(?:t/ ?as?|trading as)\b:?", re.IGNORECASE)


def parse_authority_file(path: Path, authority_name: str, report: ParseReport) -> list[PlaceRecord]:
    establishments = _read_establishments(path)
    rejected_rows = RejectedRows(path.name, report)
    places: dict[str, PlaceRecord] = {}
    for establishment in establishments:
        try:
            place = _parse_establishment(establishment, authority_name, report)
        except (AttributeError, KeyError, OverflowError, TypeError, ValueError) as error:
            rejected_rows.add_row(f"invalid record ({type(error).__name__})")
            continue
        if place:
            add_unique_place(places, place, rejected_rows)
    rejected_rows.check_limit(len(establishments))
    return list(places.values())


def _read_establishments(path: Path) -> list[Establishment]:
    document = read_json_file(path)
    with validate_structure(path.name):
        content = document["FHRSEstablishment"]
        establishments: list[Establishment] = list(content["EstablishmentCollection"] or ())
        item_count = int(content["Header"]["ItemCount"])
    if not establishments:
        raise FeedError(f"{path.name} has no records")
    if item_count != len(establishments):
        raise FeedError(
            f"{path.name}: ItemCount is {item_count}, but there are {len(establishments)} records"
        )
    check_required_fields(establishments, REQUIRED_FIELDS, path.name)
    return establishments


def _parse_establishment(
    establishment: Establishment, authority_name: str, report: ParseReport
) -> PlaceRecord | None:
    type_id = int(establishment["BusinessTypeID"])
    business_type = look_up_value(
        BUSINESS_TYPES, type_id, BusinessType.OTHER, "BusinessTypeID", report
    )
    if business_type is BusinessType.NON_PUBLIC:
        return None
    name = parse_required_text(establishment["BusinessName"], "name")
    address_lines = list(filter(None, map(establishment.get, ADDRESS_FIELDS)))
    address = parse_address(
        address_lines, establishment.get("PostCode") or "", name, authority_name
    )
    # Without address lines the business is at a private address, which stays off the map.
    geocode = establishment.get("Geocode") if address_lines else None
    scores = establishment.get("Scores") or {}
    raw_rating = establishment["RatingValue"]
    rating = "" if raw_rating is None else clean_label(str(raw_rating))
    return PlaceRecord(
        source_record_id=str(int(establishment["FHRSID"])),
        name=name,
        category=refine_eatery_type(business_type, name).get_category(),
        street_address=address.street_address,
        locality=address.locality,
        postcode=address.postcode,
        coordinates=parse_coordinates(geocode.get("Latitude"), geocode.get("Longitude"))
        if geocode
        else None,
        alternative_names=_split_trading_names(name),
        is_food_shop=business_type is BusinessType.FOOD_SHOP,
        source_grade=STATUS_DISPLAY_NAMES.get(rating, rating) or None,
        inspection_date=_parse_rating_date(establishment.get("RatingDate")),
        is_new_rating_pending=establishment.get("NewRatingPending") in (True, "True", "true"),
        component_scores=_parse_component_scores(*map(scores.get, COMPONENT_LABELS)),
    )


def _split_trading_names(name: str) -> tuple[str, ...]:
    """Return each name in "Example Ltd T/A Example Cafe", so that either ranks as a full match."""
    if "/" not in name and "rading" not in name:
        return ()
    parts = [part.strip(" )") for part in TRADING_AS.split(name)]
    return tuple(filter(None, parts)) if len(parts) > 1 else ()


@lru_cache(maxsize=16_384)
def _parse_rating_date(text: str | None) -> date | None:
    rating_date = date.fromisoformat(text[:10]) if text else None
    return None if rating_date == MISSING_DATE else rating_date


@lru_cache(maxsize=1024)
def _parse_component_scores(*scores: int | str | None) -> tuple[ComponentScoreRecord, ...] | None:
    components = [
        ComponentScoreRecord(label, int(score))
        for label, score in zip(COMPONENT_LABELS.values(), scores, strict=True)
        if score is not None
    ]
    return tuple(components) or None
