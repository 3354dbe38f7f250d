"""King County's map layer, the only source of its coordinates."""

from pathlib import Path

from placard.geometry import Coordinates
from placard.ingestion.clients.arcgis import fetch_features
from placard.ingestion.readers.json_document import (
    read_features_file,
    write_features_file,
)
from placard.ingestion.readers.values import parse_coordinates
from placard.ingestion.source import FeedClient, FeedError

LOCATIONS_FILE_NAME = "locations.json"
LAYER_URL = (
    "https://services.arcgis.com/Ej0PsM5Aw677QF1W/arcgis/rest/services"
    "/EPL_BusinessPoint/FeatureServer/0"
)
ID_FIELD = "Business_Record_ID"


def download_locations(client: FeedClient, directory: Path) -> None:
    features = fetch_features(client, LAYER_URL, fields=[ID_FIELD], page_size=2000)
    write_features_file(directory / LOCATIONS_FILE_NAME, features)


def read_locations(directory: Path) -> dict[str, Coordinates]:
    """Return the point of each business ID. The layer's coordinate attributes are always null."""
    points: dict[str, Coordinates] = {}
    for feature in read_features_file(directory / LOCATIONS_FILE_NAME, [ID_FIELD]):
        business_id = str(feature["attributes"].get(ID_FIELD)).strip()
        geometry = feature.get("geometry")
        if isinstance(geometry, dict) and (
            point := parse_coordinates(geometry.get("y"), geometry.get("x"))
        ):
            points[business_id] = min(point, points.get(business_id, point))
    if not points:
        raise FeedError(f"{LOCATIONS_FILE_NAME} has no WGS84 geometry")
    return points
