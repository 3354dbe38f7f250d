"""Bounding boxes of point sets that a mislocated point does not stretch."""

import math
from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import partial
from statistics import median_low

from placard.geometry import BoundingBox

Point = tuple[float, float]
"""Latitude and longitude. A plain tuple, because a load creates one per place."""

OUTLIER_DISTANCE_FACTOR = 4
MIN_OUTLIER_DISTANCE_DEGREES = 0.005
ADJACENT_CELL_OFFSETS = [(row, column) for row in (-1, 0, 1) for column in (-1, 0, 1)]


def get_bounding_box(points: Collection[Point]) -> BoundingBox:
    lats, lngs = zip(*points, strict=True)
    return BoundingBox(min(lngs), min(lats), max(lngs), max(lats))


def get_central_point(points: Sequence[Point]) -> Point:
    """Return the one of `points` that is nearest to their median."""
    if len(points) <= 2:
        return points[0]
    lats, lngs = zip(*points, strict=True)
    median = (median_low(lats), median_low(lngs))
    return min(points, key=partial(math.dist, median))


def remove_outliers(points: Sequence[Point]) -> list[Point]:
    """Return the points near the center of a compact set, such as a postcode."""
    center = get_central_point(points)
    distances = [math.dist(point, center) for point in points]
    limit = max(OUTLIER_DISTANCE_FACTOR * median_low(distances), MIN_OUTLIER_DISTANCE_DEGREES)
    return [point for point, distance in zip(points, distances, strict=True) if distance <= limit]


def cluster_points(points: set[Point], cell_degrees: float) -> list[set[Point]]:
    """Split `points` into groups that an empty grid cell separates, largest first."""
    cells: dict[tuple[float, float], set[Point]] = defaultdict(set)
    for point in points:
        cells[point[0] // cell_degrees, point[1] // cell_degrees].add(point)
    clusters = []
    while cells:
        cell, cluster = cells.popitem()
        frontier = [cell]
        while frontier and cells:
            row, column = frontier.pop()
            for row_offset, column_offset in ADJACENT_CELL_OFFSETS:
                if (adjacent_cell := (row + row_offset, column + column_offset)) in cells:
                    cluster |= cells.pop(adjacent_cell)
                    frontier.append(adjacent_cell)
        clusters.append(cluster)
    return sorted(clusters, key=len, reverse=True)


def are_boxes_adjacent(first: BoundingBox, second: BoundingBox) -> bool:
    """Return whether the boxes overlap or nearly touch."""
    longitude_gap = max(first.west - second.east, second.west - first.east)
    latitude_gap = max(first.south - second.north, second.south - first.north)
    return max(longitude_gap, latitude_gap) <= MIN_OUTLIER_DISTANCE_DEGREES


def merge_boxes(*boxes: BoundingBox) -> BoundingBox:
    wests, souths, easts, norths = zip(*boxes, strict=True)
    return BoundingBox(min(wests), min(souths), max(easts), max(norths))
