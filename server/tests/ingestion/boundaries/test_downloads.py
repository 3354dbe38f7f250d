import json
import re

import pytest
from werkzeug import Response

from placard.areas.catalog import AREAS_BY_ID
from placard.ingestion.boundaries.layers import BoundarySettings, define_layers
from placard.ingestion.boundaries.pipeline import ingest_area_boundaries
from placard.ingestion.source import FeedError
from tests.support.boundaries import (
    LAYERS,
    create_feature,
    list_neighborhood_names,
    load_boundaries,
)
from tests.support.feed_server import create_loopback_client

CENSUS_PATH = "/arcgis/rest/services/TIGERweb/Places_CouSub_ConCity_SubMCD/MapServer"
ONS_PATH = "/ESMARspQHYMw9BZ9/arcgis/rest/services"
LOS_ANGELES_PATH = "/public/rest/services/LACounty_Dynamic/Political_Boundaries/MapServer/23"


@pytest.fixture
def download(engine, httpserver):
    def download_area(area_id, layers=LAYERS):
        with create_loopback_client(httpserver) as http_client:
            return ingest_area_boundaries(
                engine, AREAS_BY_ID[area_id], layers[area_id], http_client
            )

    return download_area


def serve_arcgis_layer(httpserver, path, where, features):
    """Serve one feature per page, as a server with a low limit would."""

    def respond(request):
        assert request.args["where"] == where
        if "returnCountOnly" in request.args:
            return Response(json.dumps({"count": len(features)}))
        assert (request.args["f"], request.args["outSR"]) == ("geojson", "4326")
        offset = int(request.args["resultOffset"])
        return Response(json.dumps({"features": features[offset : offset + 1]}))

    httpserver.expect_request(f"{path}/query").respond_with_handler(respond)


@pytest.mark.parametrize(
    ("area_id", "dataset_id", "properties", "expected_name"),
    [
        ("us-nyc", "9nt8-h7nd", {"ntaname": "Inwood", "boroname": "Manhattan"}, "Inwood"),
        ("us-chicago", "igwz-8jzy", {"community": "OHARE"}, "O'Hare"),
        ("us-austin", "a7ap-j2yt", {"neighname": "RMMA"}, "Mueller"),
    ],
)
def test_socrata_layer(
    download, httpserver, client, area_id, dataset_id, properties, expected_name
):
    document = {"features": [create_feature(area_id, 0, **properties)]}
    httpserver.expect_request(f"/resource/{dataset_id}.geojson").respond_with_json(document)

    download(area_id)

    assert list_neighborhood_names(client, area_id) == [expected_name]


def test_arcgis_layer_is_paged(download, httpserver, client):
    features = [
        create_feature("us-los-angeles", 0, LABEL="Los Angeles - Hollywood"),
        create_feature("us-los-angeles", 1, LABEL="City of Burbank"),
    ]
    serve_arcgis_layer(httpserver, LOS_ANGELES_PATH, "Feat_Type='Land'", features)

    download("us-los-angeles")

    assert list_neighborhood_names(client, "us-los-angeles") == ["Burbank", "Hollywood"]


def test_king_county_combines_seattle_and_both_census_layers(download, httpserver):
    area_id = "us-king-county"
    seattle = create_feature(
        area_id, 0, S_HOOD="Alki", L_HOOD="West Seattle", S_HOOD_ALT_NAMES=None
    )
    seattle_path = "/ZOyb2t4B0UYuYNYH/arcgis/rest/services/nma_nhoods_sub/FeatureServer/0"
    serve_arcgis_layer(httpserver, seattle_path, "1=1", [seattle])
    for layer_id, name in ((4, "Kent"), (5, "Vashon")):
        features = [create_feature(area_id, layer_id, BASENAME=name)]
        serve_arcgis_layer(httpserver, f"{CENSUS_PATH}/{layer_id}", "STATE='53'", features)

    assert download(area_id).neighborhood_count == 3


def test_boston_follows_the_redirect(download, httpserver, client):
    document = {"features": [create_feature("us-boston", 0, name="Back Bay")]}
    httpserver.expect_request("/stored.geojson").respond_with_json(document)
    httpserver.expect_request(re.compile("/dataset/.*")).respond_with_data(
        status=302, headers={"Location": "/stored.geojson"}
    )

    download("us-boston")

    assert list_neighborhood_names(client, "us-boston") == ["Back Bay"]


def test_ward_edition_selects_service_and_properties(download, httpserver, client):
    features = [create_feature("gb-london", 0, WD27NM="Kilburn", LAD27NM="Brent")]
    path = f"{ONS_PATH}/WD_DEC_2027_UK_BGC/FeatureServer/0"
    serve_arcgis_layer(httpserver, path, "LAD27CD LIKE 'E09%'", features)

    download("gb-london", define_layers(BoundarySettings(ons_wards_edition="2027-12")))

    assert list_neighborhood_names(client, "gb-london") == ["Kilburn, Brent"]


@pytest.mark.parametrize(
    ("status", "document", "expected_message"),
    [
        (404, {}, "HTTP 404"),
        (200, {"error": {"code": 400, "message": "Invalid URL"}}, "Invalid URL"),
        (200, {"count": 0}, "no records"),
    ],
)
def test_failed_download_keeps_stored_boundaries(
    download, httpserver, engine, client, status, document, expected_message
):
    area_id = "us-los-angeles"
    load_boundaries(engine, area_id, [create_feature(area_id, 0, LABEL="City of Burbank")])
    httpserver.expect_request(f"{LOS_ANGELES_PATH}/query").respond_with_json(document, status)

    with pytest.raises(FeedError, match=expected_message):
        download(area_id)

    assert list_neighborhood_names(client, area_id) == ["Burbank"]
