"""WGS84 value types."""

from typing import NamedTuple


class Coordinates(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def contains(self, point: Coordinates) -> bool:
        return self.west <= point.lng <= self.east and self.south <= point.lat <= self.north
