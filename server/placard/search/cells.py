"""Grid cells as terms of the search index, which can then intersect a name with a region."""

import math
from functools import lru_cache
from typing import NamedTuple

from placard.geometry import Coordinates

# From fine to coarse: cells about 430 m, 1.7 km, 7 km and 28 km high.
CELLS_PER_DEGREE = (256, 64, 16, 4)
# Finer cells fit a circle more closely, but each one is another index lookup.
MAX_CELL_COUNT = 36
# Slightly below the true 111,195, so that a cover errs on the large side.
METERS_PER_DEGREE = 111_000
# Bounds the number of columns near a pole. No area comes close to this latitude.
MAX_LATITUDE = 80


class Cover(NamedTuple):
    query: str
    """A tsquery that matches the term of any of the cells."""
    radius_meters: float
    """Of the largest circle around the center that the cells contain."""


def format_position_terms(lat: float, lng: float) -> str:
    """Return the term of each cell that contains the position, separated by spaces."""
    finest = CELLS_PER_DEGREE[0]
    return _format_enclosing_terms(math.floor(lat * finest), math.floor(lng * finest))


@lru_cache(maxsize=16_384)
def _format_enclosing_terms(row: int, column: int) -> str:
    finest = CELLS_PER_DEGREE[0]
    return " ".join(
        _format_term(density, row * density // finest, column * density // finest)
        for density in CELLS_PER_DEGREE
    )


def cover_circle(center: Coordinates, radius_meters: float) -> Cover:
    """Return a block of cells that contains every position within `radius_meters` of `center`."""
    half_height = radius_meters / METERS_PER_DEGREE
    half_width = half_height / _get_longitude_scale(abs(center.lat) + half_height)
    for density in CELLS_PER_DEGREE:
        rows = _list_indexes(center.lat, half_height, density)
        columns = _list_indexes(center.lng, half_width, density)
        if len(rows) * len(columns) <= MAX_CELL_COUNT:
            break
    lat_margin = _get_margin(center.lat, rows, density)
    lng_margin = _get_margin(center.lng, columns, density)
    margin = min(lat_margin, lng_margin * _get_longitude_scale(abs(center.lat) + lat_margin))
    terms = [_format_term(density, row, column) for row in rows for column in columns]
    return Cover("|".join(terms), max(radius_meters, margin * METERS_PER_DEGREE))


def _get_longitude_scale(latitude: float) -> float:
    return math.cos(math.radians(min(latitude, MAX_LATITUDE)))


def _get_margin(center: float, indexes: range, density: int) -> float:
    """Return the degrees from `center` to the nearer edge of the cells in `indexes`."""
    return min(center - indexes.start / density, indexes.stop / density - center)


def _list_indexes(center: float, half_extent: float, density: int) -> range:
    return range(
        math.floor((center - half_extent) * density),
        math.floor((center + half_extent) * density) + 1,
    )


def _format_term(density: int, row: int, column: int) -> str:
    return f"#{CELLS_PER_DEGREE.index(density)}/{row}/{column}"
