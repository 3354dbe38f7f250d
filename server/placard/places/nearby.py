"""The places around a position."""

import math
from operator import itemgetter
from typing import Any

from sqlalchemy import ColumnElement, Double, Integer, any_, bindparam, false, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.array_literals import format_array
from placard.driver import DriverRow, DriverStatement
from placard.enums import Verdict
from placard.geometry import Coordinates
from placard.models import Place
from placard.places.models import IS_MID_OR_COOKED, MID_AND_COOKED, PLACE_GEOGRAPHY
from placard.places.parameters import NearbyParameters
from placard.places.summaries import IS_LISTED, SELECT_SUMMARIES, SummaryPage, get_summary_fields
from placard.search.cells import cover_circle
from placard.search.matching import MATCHES_IN_CELLS, find_matches

# Up to this many matches are sorted. Of more, only those in a growing circle are read.
MAX_RARE_MATCH_COUNT = 400
INITIAL_RADIUS_METERS = 300.0
RADIUS_GROWTH_FACTOR = 4

ORIGIN = func.geography(
    func.ST_Point(bindparam("lng", type_=Double), bindparam("lat", type_=Double))
)
RADIUS = bindparam("radius", type_=Double)
ROW_COUNT = bindparam("row_count", type_=Integer)
USE_SPHEROID = false()

# Both are great-circle meters. The spatial index serves only the operator.
INDEXED_DISTANCE = PLACE_GEOGRAPHY.op("<->", return_type=Double)(ORIGIN).label("distance_meters")
COMPUTED_DISTANCE = func.ST_Distance(PLACE_GEOGRAPHY, ORIGIN, USE_SPHEROID).label("distance_meters")

# WITH TIES completes the last shared point, so that pages have no gaps and no repeats.
NEAREST = (
    SELECT_SUMMARIES.add_columns(INDEXED_DISTANCE)
    .where(IS_LISTED, func.ST_DWithin(PLACE_GEOGRAPHY, ORIGIN, RADIUS, USE_SPHEROID))
    .order_by(INDEXED_DISTANCE)
    .fetch(ROW_COUNT, with_ties=True)
)
SELECT_NEAREST = DriverStatement(NEAREST)
SELECT_NEAREST_MID_OR_COOKED = DriverStatement(NEAREST.where(IS_MID_OR_COOKED))

get_distance = itemgetter(-1)


def _select_by_sorting(condition: ColumnElement[bool]) -> DriverStatement:
    """Compute the distance of every place that meets `condition`."""
    nearest = (
        select(Place.id, COMPUTED_DISTANCE)
        .where(IS_LISTED, condition)
        .order_by(COMPUTED_DISTANCE, Place.id)
        .limit(ROW_COUNT)
        .subquery()
    )
    return DriverStatement(
        SELECT_SUMMARIES.add_columns(nearest.c.distance_meters)
        .join(nearest, nearest.c.id == Place.id)
        .where(nearest.c.distance_meters.is_not(None))
    )


SELECT_NEAREST_OF_IDS = _select_by_sorting(Place.id == any_(bindparam("ids")))
SELECT_NEAREST_IN_CELLS = _select_by_sorting(Place.id.in_(select(MATCHES_IN_CELLS)))


async def _fetch_nearest_matches(
    connection: AsyncConnection, query: str, values: dict[str, Any]
) -> list[DriverRow]:
    match_values, ids = await find_matches(connection, query, MAX_RARE_MATCH_COUNT + 1)
    if len(ids) <= MAX_RARE_MATCH_COUNT:
        rows = await SELECT_NEAREST_OF_IDS.fetch_rows(connection, values | {"ids": ids})
    else:
        rows = await _fetch_in_growing_circle(connection, values | match_values)
    return [row for row in rows if get_distance(row) <= values["radius"]]


async def _fetch_in_growing_circle(
    connection: AsyncConnection, values: dict[str, Any]
) -> list[DriverRow]:
    """Search ever larger circles, until one contains the nearest `row_count` matches."""
    center = Coordinates(values["lat"], values["lng"])
    radius = INITIAL_RADIUS_METERS
    while True:
        cover = cover_circle(center, min(radius, values["radius"]))
        rows = await SELECT_NEAREST_IN_CELLS.fetch_rows(connection, values | {"cells": cover.query})
        # Beyond the cover's radius, a cell that was not read can hold a nearer match.
        is_full = len(rows) == values["row_count"]
        sufficient_radius = max(map(get_distance, rows)) if is_full else math.inf
        if cover.radius_meters >= min(sufficient_radius, values["radius"]):
            return rows
        radius = min(sufficient_radius, cover.radius_meters * RADIUS_GROWTH_FACTOR)


async def list_places_by_distance(
    connection: AsyncConnection, parameters: NearbyParameters
) -> SummaryPage:
    end = parameters.offset + parameters.limit
    verdicts = set(parameters.verdict or Verdict)
    values = {
        "lat": parameters.lat,
        "lng": parameters.lng,
        "radius": parameters.radius,
        "verdicts": format_array(verdicts),
        "row_count": end + 1,
    }
    if parameters.q is not None:
        rows = await _fetch_nearest_matches(connection, parameters.q, values)
    elif verdicts.issubset(MID_AND_COOKED):
        rows = await SELECT_NEAREST_MID_OR_COOKED.fetch_rows(connection, values)
    else:
        rows = await SELECT_NEAREST.fetch_rows(connection, values)
    rows.sort(key=lambda row: (get_distance(row), row[0]))
    places = []
    for row in rows[parameters.offset : end]:
        place = get_summary_fields(row[:-1])
        place["distanceMeters"] = get_distance(row)
        places.append(place)
    return SummaryPage(places, truncated=len(rows) > end)
