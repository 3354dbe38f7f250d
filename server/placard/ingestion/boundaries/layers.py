"""The published boundary layers of each area."""

import calendar
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any

from pydantic import Field
from pydantic_settings import BaseSettings

from placard.ingestion.boundaries import names
from placard.ingestion.clients import arcgis
from placard.ingestion.clients.http import fetch_json
from placard.ingestion.clients.socrata import SocrataDataset
from placard.ingestion.readers.json_document import validate_structure
from placard.ingestion.source import FeedClient

Feature = dict[str, Any]

LOS_ANGELES_URL = (
    "https://public.gis.lacounty.gov/public/rest/services"
    "/LACounty_Dynamic/Political_Boundaries/MapServer/23"
)
SEATTLE_URL = (
    "https://services.arcgis.com/ZOyb2t4B0UYuYNYH/arcgis/rest/services"
    "/nma_nhoods_sub/FeatureServer/0"
)
CENSUS_URL = (
    "https://tigerweb.geo.census.gov/arcgis/rest/services"
    "/TIGERweb/Places_CouSub_ConCity_SubMCD/MapServer"
)
# Incorporated places, and census designated places.
CENSUS_LAYER_IDS = (4, 5)
BOSTON_URL = (
    "https://data.boston.gov/dataset/bf1a7b50-4c72-4637-b0fa-11d632e3aff1/resource"
    "/e5849875-a6f6-4c9c-9d8a-5048b0fbd03e/download/boston_neighborhood_boundaries.geojson"
)
ONS_URL = "https://services1.arcgis.com/ESMARspQHYMw9BZ9/arcgis/rest/services"
# Polygons are large, and ArcGIS servers limit a response's size as well as its feature count.
ARCGIS_PAGE_SIZE = 250
# A few food trucks are based in towns of the neighboring counties.
MIN_CENSUS_PLACE_COUNT = 3


class BoundarySettings(BaseSettings):
    ons_wards_edition: str = Field("2026-05", pattern=r"^20\d\d-(0[1-9]|1[0-2])$")
    """The year and month of the ward boundaries. The ONS retires old editions."""


@dataclass(frozen=True)
class Layer:
    file_prefix: str
    """In an input directory, the layer is the file `<file_prefix>*.geojson`."""
    fetch_features: Callable[[FeedClient], list[Feature]]
    read_name: Callable[[names.Properties], names.PublishedName]
    excluded_names: frozenset[str] = frozenset()
    min_place_count: int = 0
    """Above 0 for a statewide layer, where only our places show what belongs to the county."""


def _fetch_arcgis_features(
    layer_url: str, where: str, client: FeedClient, order_by: str = "OBJECTID"
) -> list[Feature]:
    return arcgis.fetch_features(
        client,
        layer_url,
        where=where,
        order_by=order_by,
        output_format="geojson",
        page_size=ARCGIS_PAGE_SIZE,
    )


def _fetch_census_features(state_code: str, client: FeedClient) -> list[Feature]:
    where = f"STATE='{state_code}'"
    return [
        feature
        for layer_id in CENSUS_LAYER_IDS
        for feature in _fetch_arcgis_features(f"{CENSUS_URL}/{layer_id}", where, client)
    ]


def _fetch_boston_features(client: FeedClient) -> list[Feature]:
    document = fetch_json(client, BOSTON_URL)
    with validate_structure(BOSTON_URL):
        return list(document["features"])


def _define_socrata_layer(
    file_prefix: str,
    host: str,
    dataset_id: str,
    read_name: Callable[[names.Properties], names.PublishedName],
) -> Layer:
    return Layer(file_prefix, SocrataDataset(host, dataset_id).fetch_features, read_name)


def _define_census_layer(state_name: str, state_code: str, *excluded_names: str) -> Layer:
    return Layer(
        f"{state_name}-census-places",
        partial(_fetch_census_features, state_code),
        names.read_census_name,
        frozenset(excluded_names),
        MIN_CENSUS_PLACE_COUNT,
    )


def _define_ward_layer(edition: str, region_name: str, district_condition: str) -> Layer:
    year, month = edition.split("-")
    month_name = calendar.month_abbr[int(month)].upper()
    layer_url = f"{ONS_URL}/WD_{month_name}_{year}_UK_BGC/FeatureServer/0"
    where = f"LAD{year[2:]}CD {district_condition}"
    return Layer(
        f"{region_name}-wards-{edition}",
        partial(_fetch_arcgis_features, layer_url, where, order_by="FID"),
        partial(names.read_ward_name, year[2:]),
    )


def define_layers(settings: BoundarySettings) -> dict[str, list[Layer]]:
    """Return the layers by area ID."""
    define_wards = partial(_define_ward_layer, settings.ons_wards_edition)
    return {
        "us-nyc": [
            _define_socrata_layer(
                "nyc-nta", "data.cityofnewyork.us", "9nt8-h7nd", names.read_nyc_name
            )
        ],
        "us-chicago": [
            _define_socrata_layer(
                "chicago-community-areas",
                "data.cityofchicago.org",
                "igwz-8jzy",
                partial(names.read_plain_name, "community"),
            )
        ],
        "us-los-angeles": [
            Layer(
                "la-county-csa",
                partial(_fetch_arcgis_features, LOS_ANGELES_URL, "Feat_Type='Land'"),
                names.read_los_angeles_name,
            )
        ],
        "us-las-vegas": [_define_census_layer("nevada", "32")],
        "us-king-county": [
            Layer(
                "seattle-neighborhood-map-atlas",
                partial(_fetch_arcgis_features, SEATTLE_URL, "1=1"),
                names.read_seattle_name,
            ),
            _define_census_layer("washington", "53", "Seattle"),
        ],
        "us-austin": [
            _define_socrata_layer(
                "austin-neighborhoods",
                "data.austintexas.gov",
                "a7ap-j2yt",
                partial(names.read_plain_name, "neighname"),
            )
        ],
        "us-boston": [
            Layer(
                "boston-bpda-neighborhoods",
                _fetch_boston_features,
                partial(names.read_plain_name, "name"),
            )
        ],
        "gb-london": [define_wards("greater-london", "LIKE 'E09%'")],
        "gb-manchester": [
            define_wards("greater-manchester", "BETWEEN 'E08000001' AND 'E08000010'")
        ],
        "gb-west-midlands": [define_wards("west-midlands", "BETWEEN 'E08000025' AND 'E08000031'")],
    }
