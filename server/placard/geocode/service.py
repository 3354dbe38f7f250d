"""The ranking of index entries into geocoding results."""

from collections.abc import Iterator
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncConnection

from placard.enums import GeocodeKind
from placard.geocode.extents import are_boxes_adjacent
from placard.geocode.matching import Precision, match_candidate
from placard.geocode.query import Reading, parse_query
from placard.geocode.repository import Candidate, find_candidates, get_points
from placard.geocode.results import create_results, locate_point
from placard.geocode.schemas import GeocodeResult

# The number of best matches whose house numbers are read.
MAX_SHORTLIST_LENGTH = 16


class Rank(NamedTuple):
    """Lower is better."""

    unexplained_word_count: int
    is_postcode_reading: bool
    is_outside_preferred_area: bool
    precision: Precision
    negative_locality_word_count: int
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

    return create_results(_apply_points(hits, points))


def _apply_points(
    hits: list[Hit], points: dict[int, dict[str, list[float]]]
) -> Iterator[Candidate]:
    """Yield the candidates in final order, narrowed to a point where the query names one."""
    located_hits = []
    for rank, candidate, reading in hits:
        if point := locate_point(candidate, reading, points.get(candidate.id, {})):
            located_hits.append(Hit(rank._replace(lacks_point=False), point, reading))
        else:
            located_hits.append(Hit(rank, candidate, reading))
    has_address = False
    for rank, candidate, _ in sorted(located_hits, key=lambda hit: hit.rank):
        # After a street that has the house number, those that lack it are noise.
        if not (has_address and rank.lacks_point and candidate.kind is GeocodeKind.STREET):
            yield candidate
        has_address |= candidate.kind is GeocodeKind.ADDRESS


def _match_candidates(
    readings: list[Reading], candidates: list[Candidate], area_id: str | None
) -> Iterator[Hit]:
    for reading in readings:
        for candidate in candidates:
            if match := match_candidate(reading, candidate):
                rank = Rank(
                    match.unexplained_word_count,
                    reading.is_postcode,
                    candidate.area_id != area_id,
                    match.precision,
                    -match.locality_word_count,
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
    hits.sort(key=lambda hit: (hit.rank, hit.candidate.name, hit.candidate.bbox))
    best_hits: dict[int | str, Hit] = {}
    for hit in hits:
        if hit.rank.unexplained_word_count == hits[0].rank.unexplained_word_count:
            best_hits.setdefault(hit.candidate.neighborhood_id or hit.candidate.id, hit)
    return list(best_hits.values())[:MAX_SHORTLIST_LENGTH]
