"""The places around a position."""

from collections.abc import Mapping, Sequence
from functools import cache
from operator import itemgetter
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Row,
    Select,
    Subquery,
    Text,
    any_,
    bindparam,
    case,
    false,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.enums import Verdict
from placard.models import Place
from placard.places.models import IS_MID_OR_COOKED, MID_AND_COOKED, PLACE_GEOGRAPHY
from placard.places.parameters import NearbyParameters
from placard.places.schemas import NearbyPlaceList
from placard.places.summaries import SELECT_SUMMARIES, get_summary_fields
from placard.search.matching import MatchRule, find_matches

# A name with more matches than this is found sooner by testing the nearest places.
MAX_RARE_MATCH_COUNT = 3000
# After this many places, that scan continues against the set of all matches.
MAX_SCANNED_PLACE_COUNT = 2500

ORIGIN = func.geography(
    func.ST_Point(bindparam("lng", type_=Double), bindparam("lat", type_=Double))
)
RADIUS = bindparam("radius", type_=Double)
ROW_COUNT = bindparam("row_count", type_=Integer)
USE_SPHEROID = false()
IS_LISTED = ~Place.is_food_shop & (Place.verdict == any_(bindparam("verdicts", type_=ARRAY(Text))))
IS_IN_RADIUS = func.ST_DWithin(PLACE_GEOGRAPHY, ORIGIN, RADIUS, USE_SPHEROID)

# Both are great-circle meters. The spatial index serves only the operator.
INDEXED_DISTANCE = PLACE_GEOGRAPHY.op("<->", return_type=Double)(ORIGIN).label("distance_meters")
COMPUTED_DISTANCE = func.ST_Distance(PLACE_GEOGRAPHY, ORIGIN, USE_SPHEROID).label("distance_meters")

# WITH TIES completes the last shared point, so that pages have no gaps and no repeats.
SELECT_NEAREST = (
    SELECT_SUMMARIES.add_columns(INDEXED_DISTANCE)
    .where(IS_LISTED, IS_IN_RADIUS)
    .order_by(INDEXED_DISTANCE)
    .fetch(ROW_COUNT, with_ties=True)
)
SELECT_NEAREST_MID_OR_COOKED = SELECT_NEAREST.where(IS_MID_OR_COOKED)


def _join_summaries(nearest: Subquery) -> Select[*tuple[Any, ...]]:
    added_columns = (column for column in nearest.c if column.name != "id")
    return SELECT_SUMMARIES.add_columns(*added_columns).join(nearest, nearest.c.id == Place.id)


def _select_by_sorting(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Compute the distance of every place that meets `condition`."""
    nearest = (
        select(Place.id, COMPUTED_DISTANCE)
        .where(IS_LISTED, condition)
        .order_by(COMPUTED_DISTANCE, Place.id)
        .limit(ROW_COUNT)
        .subquery()
    )
    return _join_summaries(nearest).where(nearest.c.distance_meters <= RADIUS)


@cache
def _select_by_scanning(rule: MatchRule, max_lookup_count: int) -> Select[*tuple[Any, ...]]:
    """Test places nearest first: `max_lookup_count` by index lookup, then against all matches.

    The scan ends after as many places as there are matches, because sorting the matches is then
    cheaper. Untested rows fill the rest of the result.
    """
    # PostgreSQL evaluates and hashes this only if the scan passes `max_lookup_count`.
    matches = select(rule.matches).cte("matches")
    match_count = select(func.count()).select_from(matches).scalar_subquery()
    scanned = (
        select(
            Place.id,
            INDEXED_DISTANCE,
            func.row_number().over(order_by=INDEXED_DISTANCE).label("scan_index"),
        )
        .where(IS_LISTED, IS_IN_RADIUS)
        .subquery("places")  # The name that `rule.is_match` refers to.
    )
    is_looked_up = scanned.c.scan_index <= max_lookup_count
    is_untested = ~is_looked_up & (scanned.c.scan_index > match_count)
    is_selected = case(
        (is_looked_up, rule.is_match), else_=is_untested | scanned.c.id.in_(select(matches))
    )
    nearest = (
        select(scanned.c.id, scanned.c.distance_meters, is_untested.label("is_untested"))
        .where(is_selected)
        .order_by(scanned.c.distance_meters)
        .fetch(ROW_COUNT, with_ties=True)
    )
    return _join_summaries(nearest.subquery())


@cache
def _select_by_sorting_matches(rule: MatchRule) -> Select[*tuple[Any, ...]]:
    return _select_by_sorting(Place.id.in_(select(rule.matches)))


SELECT_NEAREST_OF_IDS = _select_by_sorting(Place.id == any_(bindparam("ids", type_=ARRAY(Text))))


async def _fetch_nearest_matches(
    connection: AsyncConnection, query: str, nearby_values: Mapping[str, object]
) -> Sequence[Row[*tuple[Any, ...]]]:
    rule, rule_values, ids = await find_matches(connection, query, MAX_RARE_MATCH_COUNT + 1)
    values = {**nearby_values, **rule_values}
    if len(ids) <= MAX_RARE_MATCH_COUNT:
        return (await connection.execute(SELECT_NEAREST_OF_IDS, values | {"ids": ids})).all()
    statement = _select_by_scanning(rule, MAX_SCANNED_PLACE_COUNT)
    rows = (await connection.execute(statement, values)).all()
    if not any(row.is_untested for row in rows):
        return rows
    return (await connection.execute(_select_by_sorting_matches(rule), values)).all()


async def list_places_by_distance(
    connection: AsyncConnection, parameters: NearbyParameters
) -> NearbyPlaceList:
    end = parameters.offset + parameters.limit
    verdicts = set(parameters.verdict or Verdict)
    values = parameters.model_dump(include={"lat", "lng", "radius"}) | {
        "verdicts": [verdict.value for verdict in verdicts],
        "row_count": end + 1,
    }
    if parameters.q is not None:
        rows = await _fetch_nearest_matches(connection, parameters.q, values)
    elif verdicts.issubset(MID_AND_COOKED):
        rows = (await connection.execute(SELECT_NEAREST_MID_OR_COOKED, values)).all()
    else:
        rows = (await connection.execute(SELECT_NEAREST, values)).all()
    places = [get_summary_fields(row) | {"distance_meters": row.distance_meters} for row in rows]
    places.sort(key=itemgetter("distance_meters", "id"))
    return NearbyPlaceList.model_validate(
        {"places": places[parameters.offset : end], "truncated": len(places) > end}
    )
