"""Download or read, then load, the boundaries of one area."""

from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import Engine

from placard.areas.catalog import AreaDefinition
from placard.ingestion.boundaries.layers import Feature, Layer
from placard.ingestion.boundaries.loader import BoundaryLoad, load_neighborhoods
from placard.ingestion.boundaries.records import create_records
from placard.ingestion.locking import lock_source
from placard.ingestion.origin import Origin
from placard.ingestion.readers.json_document import read_json_file, validate_structure
from placard.ingestion.source import FeedError


def ingest_area_boundaries(
    engine: Engine,
    area: AreaDefinition,
    layers: Sequence[Layer],
    origin: Origin,
    *,
    allow_shrink: bool = False,
) -> BoundaryLoad:
    """Load `layers` from `origin`, an HTTP client or an input directory. Raises on any failure."""
    features_by_layer = {
        layer: _read_file(origin, layer)
        if isinstance(origin, Path)
        else layer.fetch_features(origin)
        for layer in layers
    }
    records = create_records(area, features_by_layer)
    # A concurrent load of the area's places would assign them to the outgoing boundaries.
    with lock_source(engine, area.publisher.source_id) as connection:
        return load_neighborhoods(connection, area.id, records, allow_shrink=allow_shrink)


def find_layer_file(input_directory: Path, layer: Layer) -> Path | None:
    """Return the layer's file. Of several editions, the newest sorts last."""
    return max(input_directory.glob(f"{layer.file_prefix}*.geojson"), default=None)


def _read_file(input_directory: Path, layer: Layer) -> list[Feature]:
    path = find_layer_file(input_directory, layer)
    if path is None:
        raise FeedError(f"{layer.file_prefix}*.geojson is missing from {input_directory}")
    with validate_structure(path.name):
        return list(read_json_file(path)["features"])
