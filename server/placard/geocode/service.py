"""The ranking of index entries into geocoding results."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncConnection

from placard.areas.catalog import AREAS_BY_ID
from placard.enums import Country
from placard.geocode.extents import are_boxes_adjacent, merge_adjacent_boxes
from placard.geocode.matching import Precision, match_entry
from placard.geocode.query import Reading, parse_query
from placard.geocode.repository import Candidate, find_candidates, get_points
from placard.geocode.schemas import GeocodeKind, GeocodeResult
from placard.geometry import BoundingBox

MAX_RESULT_COUNT = 8
# The number of best matches whose house numbers are read.
MAX_SHORTLIST_LENGTH = 16
# About one block, in house numbers.
MAX_HOUSE_NUMBER_DIFFERENCE = {Country.US: 100, Country.GB: 30}


class Rank(NamedTuple):
    """Lower is better."""

    unexplained_word_count: int
    is_postcode_reading: bool
    negative_locality_word_count: int
    is_outside_preferred_area: bool
    precision: Precision
    lacks_point: bool
    """The query has a house number or a postcode unit that the entry cannot locate."""
    negative_weight: int


class Hit(NamedTuple):
    rank: Rank
    candidate: Candidate
    reading: Reading


async def geocode_text(
    connection: AsyncConnection, query: str, area_id: str | None
) -> list[GeocodeResult]:
    readings = parse_query(query)
    if not readings:
        return []
    candidates = await find_candidates(connection, readings, area_id)
    hits = list(_match_candidates(readings, candidates, area_id))
    hits = _shortlist_hits(_restrict_to_postcode(hits))
    entry_ids = [
        hit.candidate.id for hit in hits if hit.reading.house_number or hit.reading.postcode_unit
    ]
    points = await get_points(connection, entry_ids) if entry_ids else {}

    ranked_results = []
    for hit in hits:
        point_result = _create_point_result(hit, points.get(hit.candidate.id, {}))
        lacks_point = hit.rank.lacks_point and point_result is None
        result = point_result or _create_result(hit.candidate)
        ranked_results.append((hit.rank._replace(lacks_point=lacks_point), hit.candidate, result))
    ranked_results.sort(key=lambda item: item[0])
    return _merge_results([(candidate, result) for _, candidate, result in ranked_results])


def _match_candidates(
    readings: list[Reading], candidates: list[Candidate], area_id: str | None
) -> Iterator[Hit]:
    for reading in readings:
        for candidate in candidates:
            match = match_entry(
                reading, candidate.kind, candidate.key, candidate.area_id, candidate.locality
            )
            if match:
                rank = Rank(
                    match.unexplained_word_count,
                    reading.is_postcode,
                    -match.locality_word_count,
                    candidate.area_id != area_id,
                    match.precision,
                    bool(reading.house_number or reading.postcode_unit),
                    -candidate.weight,
                )
                yield Hit(rank, candidate, reading)


def _restrict_to_postcode(hits: list[Hit]) -> list[Hit]:
    """If the query ends with a known postcode, drop the same-named streets elsewhere."""
    boxes = [hit.candidate.bbox for hit in hits if hit.reading.is_postcode]
    if not boxes:
        return hits
    return [
        hit for hit in hits if any(are_boxes_adjacent(hit.candidate.bbox, box) for box in boxes)
    ]


def _shortlist_hits(hits: list[Hit]) -> list[Hit]:
    """Keep the best hit of each entry, among those that explain the most of the query."""
    hits.sort(key=lambda hit: (hit.rank, hit.candidate.name))
    best_hits: dict[int | str, Hit] = {}
    for hit in hits:
        if hit.rank.unexplained_word_count == hits[0].rank.unexplained_word_count:
            best_hits.setdefault(hit.candidate.neighborhood_id or hit.candidate.id, hit)
    return list(best_hits.values())[:MAX_SHORTLIST_LENGTH]


def _create_result(candidate: Candidate) -> GeocodeResult:
    area_name, locality = AREAS_BY_ID[candidate.area_id].name, candidate.locality
    if not locality:
        description = area_name
    elif locality.startswith(area_name):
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


def _create_point_result(hit: Hit, points: dict[str, list[float]]) -> GeocodeResult | None:
    """Return the address or full postcode that `hit` asks for, if `points` can locate it."""
    candidate, reading = hit.candidate, hit.reading
    if reading.house_number and points:
        number = reading.house_number.get_value(candidate.locality)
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
    update = {"kind": kind, "name": name, "bbox": (lng, lat, lng, lat)}
    return _create_result(candidate).model_copy(update=update)


def _merge_results(results: list[tuple[Candidate, GeocodeResult]]) -> list[GeocodeResult]:
    """Combine the postcodes and towns that span partitions; prefer a boundary to a town."""
    groups: dict[object, list[tuple[Candidate, GeocodeResult]]] = defaultdict(list)
    for candidate, result in results:
        description = result.description if candidate.kind is GeocodeKind.STREET else None
        locality = candidate.locality if candidate.neighborhood_id else None
        groups[result.kind, result.area_id, result.name, description, locality].append(
            (candidate, result)
        )
    merged_results = []
    for group in list(groups.values())[:MAX_RESULT_COUNT]:
        boundaries = [result for candidate, result in group if candidate.neighborhood_id]
        members = boundaries or [result for _, result in group]
        bbox = merge_adjacent_boxes([BoundingBox._make(member.bbox) for member in members])
        merged_results.append(members[0].model_copy(update={"bbox": tuple(bbox)}))
    return merged_results
