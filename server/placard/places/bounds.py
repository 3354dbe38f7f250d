"""The places in a map view."""

import math
from collections.abc import Sequence
from itertools import groupby
from operator import itemgetter

from sqlalchemy import Double, Integer, text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.array_literals import format_array
from placard.driver import DriverRow, DriverStatement
from placard.enums import Verdict
from placard.geometry import BoundingBox
from placard.models import Place
from placard.places.map_points import MAX_LEVEL, MIN_LEVEL
from placard.places.models import BANDS_PER_DEGREE
from placard.places.summaries import IS_LISTED, SELECT_SUMMARIES, SummaryPage, get_summary_fields

MAX_PLACE_COUNT = 300
# The surplus shows that the view is truncated, and replaces shared points too large to fit.
CANDIDATE_PLACE_COUNT = MAX_PLACE_COUNT + 30
# A large shared point may not fit, so it must not use up the surplus.
MAX_POINT_WEIGHT = 8
# Each listed band is an index lookup. A higher view is filled from coarse levels, which are small.
MAX_LISTED_BAND_COUNT = 12

VISIBLE_POINTS = f"""
    SELECT lat, lng, priority, least(place_count, {MAX_POINT_WEIGHT}) AS weight FROM map_points
    WHERE level = levels.level + 1 AND verdict = ANY(:verdicts)
        AND lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east
"""


def _select_candidates(points_query: str) -> DriverStatement:
    """Read one level after another until enough places are found.

    The work therefore depends on the cap and not on the size of the view.
    """
    statement = text(f"""
        WITH RECURSIVE levels (level, total_weight, points) AS (
            SELECT {MIN_LEVEL - 1}, 0::bigint, NULL::record[]
            UNION ALL
            SELECT levels.level + 1, total_weight + added.weight, added.points
            FROM levels, LATERAL (
                SELECT coalesce(sum(weight), 0) AS weight,
                       array_agg((lat, lng, priority, weight)) AS points
                FROM ({points_query}) AS visible
            ) AS added
            WHERE total_weight < {CANDIDATE_PLACE_COUNT} AND levels.level < {MAX_LEVEL}
        ), ranked AS (
            SELECT lat, lng, row_number() OVER sampling AS rank,
                   sum(sum(weight)) OVER sampling - sum(weight) AS preceding_weight
            FROM levels, unnest(points) AS (lat float8, lng float8, priority int, weight int)
            GROUP BY lat, lng, priority
            WINDOW sampling AS (ORDER BY min(level), priority, lat, lng)
        )
        SELECT lat, lng, rank FROM ranked WHERE preceding_weight < {CANDIDATE_PLACE_COUNT}
    """)
    points = statement.columns(lat=Double, lng=Double, rank=Integer).subquery("points")
    return DriverStatement(
        SELECT_SUMMARIES.join(points, (Place.lat == points.c.lat) & (Place.lng == points.c.lng))
        .where(IS_LISTED)
        .order_by(points.c.rank, Place.id)
    )


# Not ANY, and OFFSET 0: the planner would otherwise apply the band as a filter in a small table.
SELECT_IN_LISTED_BANDS = _select_candidates(f"""
    SELECT points.* FROM unnest(CAST(:bands AS smallint[])) AS listed_band,
        LATERAL ({VISIBLE_POINTS} AND band = listed_band OFFSET 0) AS points
""")
SELECT_IN_BAND_RANGE = _select_candidates(
    f"{VISIBLE_POINTS} AND band BETWEEN :first_band AND :last_band"
)


async def _fetch_candidates(
    connection: AsyncConnection, bbox: BoundingBox, verdicts: Sequence[Verdict]
) -> list[DriverRow]:
    values = bbox._asdict() | {"verdicts": format_array(verdicts)}
    first, last = (math.floor(lat * BANDS_PER_DEGREE) for lat in (bbox.south, bbox.north))
    if last - first < MAX_LISTED_BAND_COUNT:
        values["bands"] = format_array([str(band) for band in range(first, last + 1)])
        return await SELECT_IN_LISTED_BANDS.fetch_rows(connection, values)
    values |= {"first_band": first, "last_band": last}
    return await SELECT_IN_BAND_RANGE.fetch_rows(connection, values)


async def list_places_in_bounds(
    connection: AsyncConnection, bbox: BoundingBox, verdicts: Sequence[Verdict]
) -> SummaryPage:
    """Return the matching places, or an evenly spread sample where there are too many.

    The places at one position are returned together or not at all, so that its pin shows the
    right count and the worst verdict.
    """
    rows = await _fetch_candidates(connection, bbox, verdicts or list(Verdict))
    places: list[dict[str, object]] = []
    for _, group in groupby(map(get_summary_fields, rows), key=itemgetter("lat", "lng")):
        point_places = list(group)
        if len(places) + len(point_places) <= MAX_PLACE_COUNT:
            places += point_places
    return SummaryPage(places, truncated=len(places) < len(rows))
