import pytest

from placard.ingestion.clients.arcgis import download_item_data, fetch_features
from placard.ingestion.source import FeedError
from tests.support.feed_server import serve_arcgis_layer

LAYER_URL = "https://maps.example/FeatureServer/0"
ERROR_BODY = {"error": {"code": 400, "message": "Item does not exist or is inaccessible."}}


@pytest.fixture
def features():
    return [{"attributes": {"OBJECTID": object_id}} for object_id in range(5)]


def test_follows_pages_that_the_server_caps(httpserver, http_client, features):
    serve_arcgis_layer(httpserver, "/FeatureServer/0", features)
    assert fetch_features(http_client, LAYER_URL) == features


def test_change_between_pages_fails(httpserver, http_client, features):
    serve_arcgis_layer(httpserver, "/FeatureServer/0", features, on_page=features.pop)
    with pytest.raises(FeedError, match="changed during the download"):
        fetch_features(http_client, LAYER_URL)


def test_empty_layer_fails(httpserver, http_client):
    serve_arcgis_layer(httpserver, "/FeatureServer/0", [])
    with pytest.raises(FeedError, match="no records"):
        fetch_features(http_client, LAYER_URL)


def test_query_error_with_status_200_fails(httpserver, http_client):
    httpserver.expect_request("/FeatureServer/0/query").respond_with_json(ERROR_BODY)
    with pytest.raises(FeedError, match="ArcGIS error 400: Item does not exist"):
        fetch_features(http_client, LAYER_URL)


def test_item_error_with_status_200_fails(httpserver, http_client, tmp_path):
    httpserver.expect_request("/sharing/rest/content/items/1a/data").respond_with_json(ERROR_BODY)
    with pytest.raises(FeedError, match="Item does not exist"):
        download_item_data(http_client, "1a", tmp_path / "rows.csv")
