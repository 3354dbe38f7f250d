"""Reading Chicago's rows into licenses, and merging the licenses of one business."""

import hashlib
from collections import Counter, defaultdict
from collections.abc import Iterable
from datetime import date
from functools import lru_cache
from operator import attrgetter
from pathlib import Path
from typing import NamedTuple

from rapidfuzz.distance import Indel

from placard.grading.passfail import CHICAGO_RULES
from placard.ingestion.readers.csv_table import CsvLayout, Row, read_csv_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.readers.values import clean_text, parse_date, parse_key, parse_required_text
from placard.ingestion.records import InspectionRecord
from placard.ingestion.sources.chicago.violations import parse_violations
from placard.text import normalize_text

DEFUNCT_RESULTS = ("Out of Business", "Business Not Located")
NON_OUTCOMES = ("No Entry", "Not Ready", *DEFUNCT_RESULTS)
RESULTS_BY_FOLDED_NAME = {
    result.casefold(): result for result in (*CHICAGO_RULES.grades, *NON_OUTCOMES)
}
NO_LICENSE = 0


class Premises(NamedTuple):
    """Raw values, named as their columns."""

    dba_name: str
    aka_name: str
    facility_type: str
    address: str
    city: str
    zip: str
    latitude: str
    longitude: str


class Visit(NamedTuple):
    date: date
    inspection_id: int
    license_number: int
    inspection: InspectionRecord
    premises: Premises


VISIT_COLUMNS = (
    "license_",
    "inspection_date",
    "inspection_id",
    "inspection_type",
    "results",
    "violations",
)
LAYOUT = CsvLayout(
    VISIT_COLUMNS + Premises._fields,
    key_column="license_",
    date_column="inspection_date",
    max_row_line_count=1000,
)


def read_visits(path: Path, rejected_rows: RejectedRows) -> list[Visit]:
    visits = []
    shared_premises: dict[Row, Premises] = {}
    for row in read_csv_file(path, LAYOUT, rejected_rows):
        license_text, date_text, id_text, type_text, result, violations = row[: len(VISIT_COLUMNS)]
        premises_values = row[len(VISIT_COLUMNS) :]
        premises = shared_premises.get(premises_values)
        if premises is None:
            premises = Premises(*premises_values)
            shared_premises[premises] = premises
        try:
            inspection = _parse_inspection(date_text, type_text, result, violations)
            license_number = _parse_number(license_text.strip() or "0", "license number")
            inspection_id = _parse_number(id_text, "inspection ID")
        except ValueError as error:
            rejected_rows.add_row(str(error), license_text, date_text)
            rejected_rows.add_key(get_identity(premises), [date_text])
            continue
        visits.append(Visit(inspection.date, inspection_id, license_number, inspection, premises))
    return visits


def merge_licenses(visits: Iterable[Visit]) -> dict[str, list[Visit]]:
    """Group `visits`, newest first, by the normalized name and address of each license today."""
    identities_by_license: dict[int, str] = {}
    visits_by_identity: defaultdict[str, list[Visit]] = defaultdict(list)
    for visit in sorted(visits, key=attrgetter("date", "inspection_id"), reverse=True):
        identity = identities_by_license.get(visit.license_number) or get_identity(visit.premises)
        if visit.license_number != NO_LICENSE:
            identities_by_license[visit.license_number] = identity
        visits_by_identity[identity].append(visit)
    return visits_by_identity


def get_identity(premises: Premises) -> str:
    return f"{normalize_text(get_display_name(premises))}|{normalize_text(premises.address)}"


def get_display_name(premises: Premises) -> str:
    """Return the public name, unless it is the licensed name with one letter left out."""
    legal_name, public_name = clean_text(premises.dba_name), clean_text(premises.aka_name)
    if len(public_name) == len(legal_name) - 1 and Indel.distance(public_name, legal_name) == 1:
        (omitted_character,) = Counter(legal_name) - Counter(public_name)
        if omitted_character.isalpha() and not legal_name.startswith(public_name):
            return legal_name
    return public_name or legal_name


def create_record_id(identity: str, license_numbers: set[int]) -> str:
    if license_numbers:
        return str(min(license_numbers))
    return f"{NO_LICENSE}-{hashlib.sha256(identity.encode()).hexdigest()[:12]}"


def _parse_number(text: str, field_name: str) -> int:
    try:
        return int(text if text.isdecimal() else parse_key(text))
    except ValueError:
        raise ValueError(f"invalid {field_name}") from None


def _parse_inspection(
    date_text: str, type_text: str, result_text: str, violations_text: str
) -> InspectionRecord:
    inspection_date = parse_date(date_text)
    grade, result = _parse_result(result_text)
    violations = parse_violations(violations_text, inspection_date)
    # Only a plain pass without text shows that nothing was found.
    is_published = bool(violations) or (grade == "Pass" and not violations_text.strip())
    return InspectionRecord(
        inspection_date,
        _format_type(type_text),
        grade,
        None,
        result,
        violations if is_published else None,
    )


@lru_cache(maxsize=256)
def _parse_result(text: str) -> tuple[str | None, str | None]:
    """Return (grade, None) for an outcome or an unknown value, and (None, result) otherwise."""
    result = parse_required_text(text, "result")
    result = RESULTS_BY_FOLDED_NAME.get(result.casefold(), result)
    return (None, result) if result in NON_OUTCOMES else (result, None)


@lru_cache(maxsize=1024)
def _format_type(text: str) -> str | None:
    # A canvass is the city's term for a routine inspection.
    return clean_text(text).lower().replace("canvass", "routine").capitalize() or None
