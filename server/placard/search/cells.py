"""Grid cells as terms of the search index, which can then intersect a name with a region."""

import math
from functools import lru_cache

from placard.geometry import Coordinates

# From fine to coarse: cells about 430 m, 3.5 km and 28 km high.
CELLS_PER_DEGREE = (256, 32, 4)
# Finer cells fit a circle more closely, but each one is another index lookup.
MAX_CELL_COUNT = 48
# Slightly below the true 111,195, so that a cover errs on the large side.
METERS_PER_DEGREE = 111_000
# Bounds the number of columns near a pole. No area comes close to this latitude.
MAX_LATITUDE = 80


def format_position_terms(lat: float, lng: float) -> str:
    """Return the term of each cell that contains the position, separated by spaces."""
    finest = CELLS_PER_DEGREE[0]
    return _format_enclosing_terms(math.floor(lat * finest), math.floor(lng * finest))


@lru_cache(maxsize=16_384)
def _format_enclosing_terms(row: int, column: int) -> str:
    ratios = (CELLS_PER_DEGREE[0] // density for density in CELLS_PER_DEGREE)
    return " ".join(
        _format_term(level, row // ratio, column // ratio) for level, ratio in enumerate(ratios)
    )


def format_cover_query(center: Coordinates, radius_meters: float) -> str:
    """Return a tsquery that matches every position within `radius_meters` of `center`."""
    half_height = radius_meters / METERS_PER_DEGREE
    polemost_latitude = min(abs(center.lat) + half_height, MAX_LATITUDE)
    half_width = half_height / math.cos(math.radians(polemost_latitude))
    grids = [
        (
            level,
            _list_indexes(center.lat, half_height, density),
            _list_indexes(center.lng, half_width, density),
        )
        for level, density in enumerate(CELLS_PER_DEGREE)
    ]
    small_grids = (grid for grid in grids if len(grid[1]) * len(grid[2]) <= MAX_CELL_COUNT)
    level, rows, columns = next(small_grids, grids[-1])
    return "|".join([_format_term(level, row, column) for row in rows for column in columns])


def _list_indexes(center: float, half_extent: float, density: int) -> range:
    return range(
        math.floor((center - half_extent) * density),
        math.floor((center + half_extent) * density) + 1,
    )


def _format_term(level: int, row: int, column: int) -> str:
    return f"#{level}/{row}/{column}"
