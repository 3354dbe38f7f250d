import pytest

from placard.geometry import Coordinates
from tests.support.search import fetch_names, load_names

ORIGIN = {"lat": 40.73, "lng": -74.0}


@pytest.fixture(autouse=True)
def _load_places_by_distance(engine):
    names = ["Fog Table", "Old Fig Table", "Fig Stand", "Fig Table Soho", "Fig Table"]
    places = [
        {
            "name": name,
            "street_address": "1 Table Lane" if name == "Fig Stand" else "2 Alder Street",
            "coordinates": Coordinates(lat=ORIGIN["lat"] + index / 1000, lng=ORIGIN["lng"]),
        }
        for index, name in enumerate(names)
    ]
    load_names(engine, *places)


def fetch_nearby_names(client, query):
    return fetch_names(client, query, path="/places/nearby", **ORIGIN)


def test_name_excludes_misspellings_and_addresses(client):
    expected = ["Old Fig Table", "Fig Table Soho", "Fig Table"]

    assert fetch_nearby_names(client, "fig table") == expected


def test_matches_prefix(client):
    assert fetch_nearby_names(client, "fo") == ["Fog Table"]


def test_matches_name_with_street(client):
    assert fetch_nearby_names(client, "fig table lane") == ["Fig Stand"]


def test_matches_misspelling_when_nothing_else_does(client):
    assert fetch_nearby_names(client, "stnad") == ["Fig Stand"]


def test_punctuation_matches_nothing(client):
    assert fetch_nearby_names(client, "%%") == []
