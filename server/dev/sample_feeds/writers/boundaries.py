"""Nine rectangular neighborhoods per area, with each publisher's property names."""

import itertools
from collections.abc import Callable
from pathlib import Path

from dev.sample_feeds.records import SampleArea
from dev.sample_feeds.streets import CENTRAL_NEIGHBORHOOD_RADIUS, GRID_RADIUS, convert_offset
from dev.sample_feeds.writers.files import Row, write_json

EDGES = (-GRID_RADIUS, -CENTRAL_NEIGHBORHOOD_RADIUS, CENTRAL_NEIGHBORHOOD_RADIUS, GRID_RADIUS)

CreateProperties = Callable[[int, str], Row]


def define_ward_properties(borough: str) -> CreateProperties:
    return lambda index, name: {"WD26CD": f"E0590000{index}", "WD26NM": name, "LAD26NM": borough}


LAYERS: dict[str, tuple[str, CreateProperties]] = {
    "us-nyc": (
        "nyc-nta-2020",
        lambda index, name: {"nta2020": f"MN900{index}", "ntaname": name, "boroname": "Manhattan"},
    ),
    "us-chicago": (
        "chicago-community-areas",
        lambda index, name: {"area_numbe": str(index), "community": name},
    ),
    "us-los-angeles": (
        "la-county-csa",
        lambda index, name: {"CSA_ID": index, "LABEL": f"Los Angeles - {name}"},
    ),
    "us-las-vegas": (
        "nevada-census-places-2022",
        lambda index, name: {"GEOID": f"329000{index}", "NAME": name},
    ),
    "us-king-county": (
        "seattle-neighborhood-map-atlas",
        lambda index, name: {
            "OBJECTID": index,
            "S_HOOD": name,
            "L_HOOD": "Downtown",
            "S_HOOD_ALT_NAMES": None,
        },
    ),
    "us-austin": ("austin-neighborhoods", lambda index, name: {"fid": index, "neighname": name}),
    "us-boston": (
        "boston-bpda-neighborhoods",
        lambda index, name: {"neighborhood_id": str(index), "name": name},
    ),
    "gb-london": ("greater-london-wards-2026-05", define_ward_properties("Westminster")),
    "gb-manchester": ("greater-manchester-wards-2026-05", define_ward_properties("Manchester")),
    "gb-west-midlands": ("west-midlands-wards-2026-05", define_ward_properties("Birmingham")),
}


def write_boundaries(directory: Path, area: SampleArea) -> None:
    file_stem, create_properties = LAYERS[area.id]
    spans = list(itertools.pairwise(EDGES))
    cells = zip(area.neighborhoods, itertools.product(reversed(spans), spans), strict=True)
    features = [
        create_feature(area, create_properties(index, name), east_span, north_span)
        for index, (name, (north_span, east_span)) in enumerate(cells, start=1)
    ]
    write_features(directory / f"{file_stem}.geojson", features)
    if area.id == "us-king-county":
        # The county's second layer. Ingestion excludes Seattle, which has its own neighborhoods.
        full_span = (-GRID_RADIUS, GRID_RADIUS)
        seattle = create_feature(
            area, {"GEOID": "5363000", "NAME": "Seattle"}, full_span, full_span
        )
        suburb = create_feature(
            area, {"GEOID": "5305210", "NAME": "Bellevue"}, (8000, 12000), full_span
        )
        write_features(directory / "washington-census-places-2022.geojson", [seattle, suburb])


def create_feature(
    area: SampleArea, properties: Row, east_span: tuple[int, int], north_span: tuple[int, int]
) -> Row:
    south, west = convert_offset(area, east_span[0], north_span[0])
    north, east = convert_offset(area, east_span[1], north_span[1])
    ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]
    geometry = {"type": "Polygon", "coordinates": [ring]}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def write_features(path: Path, features: list[Row]) -> None:
    write_json(path, {"type": "FeatureCollection", "features": features})
