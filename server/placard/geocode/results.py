"""The conversion of ranked index entries to distinct results."""

import re
from collections.abc import Iterable, Mapping

from placard.areas.catalog import AREAS_BY_ID
from placard.enums import Country, GeocodeKind
from placard.geocode.addresses import get_house_number_value
from placard.geocode.extents import are_boxes_adjacent, merge_boxes
from placard.geocode.query import Reading
from placard.geocode.repository import Candidate
from placard.geocode.schemas import GeocodeResult
from placard.geometry import BoundingBox

MAX_RESULT_COUNT = 8
# About one block, in house numbers.
MAX_HOUSE_NUMBER_DIFFERENCE = {Country.US: 100, Country.GB: 30}
POSTAL_DISTRICT = re.compile(r" [A-Z]*\d\w*$")


def locate_point(
    candidate: Candidate, reading: Reading, points: Mapping[str, list[float]]
) -> Candidate | None:
    """Narrow `candidate` to the address or full postcode in `reading`, if `points` has it."""
    if reading.house_number and points:
        number = get_house_number_value(reading.house_number, candidate.locality)
        label = min(points, key=lambda label: abs(int(label) - number))
        difference = abs(int(label) - number)
        if difference > MAX_HOUSE_NUMBER_DIFFERENCE[AREAS_BY_ID[candidate.area_id].country]:
            return None
        kind = GeocodeKind.ADDRESS
        name = f"{'Near ' if difference else ''}{reading.house_number} {candidate.name}"
    elif reading.postcode_unit in points:
        label = reading.postcode_unit
        kind, name = GeocodeKind.POSTCODE, candidate.name + label
    else:
        return None
    lat, lng = points[label]
    bbox = BoundingBox(lng, lat, lng, lat)
    return candidate._replace(kind=kind, name=name, bbox=bbox, is_point=True)


def create_results(candidates: Iterable[Candidate]) -> list[GeocodeResult]:
    """Return the first distinct locations among the ranked `candidates`."""
    locations: list[Candidate] = []
    for candidate in candidates:
        for index, location in enumerate(locations):
            if _is_same_location(location, candidate):
                locations[index] = _merge_locations(location, candidate)
                break
        else:
            locations.append(candidate)
    return [_create_result(location) for location in locations[:MAX_RESULT_COUNT]]


def _is_same_location(first: Candidate, second: Candidate) -> bool:
    """Each partition has its own entries, and a town can also have a boundary."""
    if first.area_id != second.area_id or (first.neighborhood_id and second.neighborhood_id):
        return False
    if first.kind in (GeocodeKind.STREET, GeocodeKind.ADDRESS):
        is_british = AREAS_BY_ID[first.area_id].country is Country.GB
        return (first.kind, first.key) == (second.kind, second.key) and (
            first.locality == second.locality
            or (is_british and are_boxes_adjacent(first.bbox, second.bbox))
        )
    return (first.kind, first.name) == (second.kind, second.name)


def _merge_locations(first: Candidate, second: Candidate) -> Candidate:
    if second.neighborhood_id:
        return second
    if first.neighborhood_id or first.is_point or not are_boxes_adjacent(first.bbox, second.bbox):
        return first
    return first._replace(bbox=merge_boxes(first.bbox, second.bbox))


def _is_area_implied(locality: str, area_name: str) -> bool:
    """Return whether `locality` already names the area, as "London W1D" does Greater London."""
    town = POSTAL_DISTRICT.sub("", locality).rpartition(", ")[2]
    return locality.startswith(area_name) or f" {town} " in f" {area_name} "


def _create_result(candidate: Candidate) -> GeocodeResult:
    area_name, locality = AREAS_BY_ID[candidate.area_id].name, candidate.locality
    if not locality:
        description = area_name
    elif _is_area_implied(locality, area_name):
        description = locality
    else:
        description = f"{locality}, {area_name}"
    return GeocodeResult(
        kind=candidate.kind,
        name=candidate.name,
        description=description,
        area_id=candidate.area_id,
        bbox=candidate.bbox,
    )
