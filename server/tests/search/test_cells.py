import math

import pytest

from placard.geometry import Coordinates
from placard.search.cells import cover_circle, format_position_terms

EARTH_RADIUS_METERS = 6_371_009


def compute_destination(origin, bearing_degrees, distance_meters):
    lat, bearing = math.radians(origin.lat), math.radians(bearing_degrees)
    angle = distance_meters / EARTH_RADIUS_METERS
    end_lat = math.asin(
        math.sin(lat) * math.cos(angle) + math.cos(lat) * math.sin(angle) * math.cos(bearing)
    )
    lng_change = math.atan2(
        math.sin(bearing) * math.sin(angle) * math.cos(lat),
        math.cos(angle) - math.sin(lat) * math.sin(end_lat),
    )
    return Coordinates(math.degrees(end_lat), origin.lng + math.degrees(lng_change))


@pytest.mark.parametrize("radius", [1, 500, 2000, 8000, 50_000])
@pytest.mark.parametrize(
    "center", [Coordinates(51.5, 0.001), Coordinates(53.48, -2.24), Coordinates(30.25, -97.75)]
)
def test_cover_contains_the_edge_of_the_circle(center, radius):
    cover = cover_circle(center, radius)
    cover_terms = set(cover.query.split("|"))
    distance = max(radius, cover.radius_meters)
    edge = [compute_destination(center, bearing, distance) for bearing in range(0, 360, 5)]

    uncovered = [p for p in edge if cover_terms.isdisjoint(format_position_terms(*p).split())]

    assert uncovered == []


def test_cover_excludes_a_distant_position():
    cover_terms = set(cover_circle(Coordinates(51.5, -0.1), 500).query.split("|"))

    assert cover_terms.isdisjoint(format_position_terms(51.52, -0.1).split())


def test_cover_at_a_pole_has_few_cells():
    assert cover_circle(Coordinates(90, 0), 50_000).query.count("|") < 100
