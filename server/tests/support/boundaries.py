"""Rectangular boundary features, and their load through the real pipeline."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from placard.areas.catalog import AREAS_BY_ID
from placard.geometry import Coordinates
from placard.ingestion.boundaries.layers import BoundarySettings, define_layers
from placard.ingestion.boundaries.pipeline import ingest_area_boundaries

LAYERS = define_layers(BoundarySettings())
CELL_DEGREES = 0.01


def get_cell_box(area_id, column):
    """Return the box of the square cell that is `column` cells east of the area's center."""
    south, center_lng = AREAS_BY_ID[area_id].center
    west = center_lng + column * CELL_DEGREES
    return [round(value, 6) for value in (west, south, west + CELL_DEGREES, south + CELL_DEGREES)]


def get_cell_center(area_id, column):
    west, south, east, north = get_cell_box(area_id, column)
    return Coordinates((south + north) / 2, (west + east) / 2)


def create_feature(area_id, column, **properties):
    west, south, east, north = get_cell_box(area_id, column)
    ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]
    geometry = {"type": "Polygon", "coordinates": [ring]}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def create_chicago_features(*names):
    return [
        create_feature("us-chicago", column, community=name) for column, name in enumerate(names)
    ]


def write_boundary_files(directory, area_id, *features_of_layers):
    for layer, features in zip(LAYERS[area_id], features_of_layers, strict=True):
        document = {"type": "FeatureCollection", "features": features}
        (directory / f"{layer.file_prefix}.geojson").write_text(json.dumps(document))


def load_boundaries(engine, area_id, *features_of_layers, allow_shrink=False):
    """Load one list of features for each of the area's layers."""
    with TemporaryDirectory() as directory:
        write_boundary_files(Path(directory), area_id, *features_of_layers)
        return ingest_area_boundaries(
            engine,
            AREAS_BY_ID[area_id],
            LAYERS[area_id],
            Path(directory),
            allow_shrink=allow_shrink,
        )


def list_neighborhood_names(client, area_id):
    return [item["name"] for item in client.get(f"/areas/{area_id}/neighborhoods").json()]
