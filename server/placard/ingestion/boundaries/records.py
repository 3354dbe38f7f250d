"""The conversion of an area's GeoJSON features to named neighborhoods."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from placard.areas.catalog import AreaDefinition
from placard.geometry import Coordinates
from placard.ingestion.boundaries.layers import Feature, Layer
from placard.ingestion.boundaries.names import PublishedName, create_display_names
from placard.ingestion.readers.json_document import validate_structure
from placard.ingestion.source import FeedError
from placard.text import normalize_text


@dataclass
class NeighborhoodRecord:
    id: str
    display_name: str
    published_name: PublishedName
    min_place_count: int
    polygons: list[Any] = field(default_factory=list)
    """The coordinates of a GeoJSON MultiPolygon."""


def create_records(
    area: AreaDefinition, features_by_layer: Mapping[Layer, list[Feature]]
) -> list[NeighborhoodRecord]:
    """Return one record per name, with the polygons of all features that have the name."""
    shapes = [
        (layer, name, polygons)
        for layer, features in features_by_layer.items()
        for name, polygons in _read_shapes(area, layer, features)
    ]
    display_names = create_display_names(name for _, name, _ in shapes)
    records: dict[str, NeighborhoodRecord] = {}
    for layer, name, polygons in shapes:
        # Several publishers' only key is a row number, so the name is the more stable ID.
        record_id = "-".join((area.id, *normalize_text(display_names[name]).split()))
        record = NeighborhoodRecord(record_id, display_names[name], name, layer.min_place_count)
        records.setdefault(record_id, record).polygons += polygons
    return list(records.values())


def _read_shapes(
    area: AreaDefinition, layer: Layer, features: list[Feature]
) -> list[tuple[PublishedName, list[Any]]]:
    shapes = []
    with validate_structure(layer.file_prefix):
        for feature in features:
            name, polygons = layer.read_name(feature["properties"]), _read_polygons(feature)
            if name.name not in layer.excluded_names and _has_vertex_in_area(polygons, area):
                shapes.append((name, polygons))
    if not shapes:
        raise FeedError(
            f"{layer.file_prefix}: none of {len(features)} features has WGS84 coordinates "
            f"inside {area.id}"
        )
    return shapes


def _read_polygons(feature: Feature) -> list[Any]:
    match feature["geometry"]:
        case {"type": "Polygon", "coordinates": rings}:
            return [rings]
        case {"type": "MultiPolygon", "coordinates": polygons}:
            return list(polygons)
    return []


def _has_vertex_in_area(polygons: list[Any], area: AreaDefinition) -> bool:
    return any(
        area.bbox.contains(Coordinates(lat, lng))
        for rings in polygons
        for ring in rings
        for lng, lat, *_ in ring
    )
