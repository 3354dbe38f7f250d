import re
from datetime import UTC, datetime, timedelta
from html.parser import HTMLParser

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from placard.main import create_app
from tests.support.places import create_place_record, load_places

FINGERPRINT = ":".join(["AB"] * 32)
APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


class Page(HTMLParser):
    def __init__(self, response):
        super().__init__()
        self.elements = []
        self.text = ""
        self.feed(response.text)

    def handle_starttag(self, tag, attributes):
        self.elements.append({"tag": tag, **dict(attributes)})

    def handle_data(self, data):
        self.text += data

    def get_property(self, name):
        return next(each["content"] for each in self.elements if each.get("property") == name)

    def list_attributes(self, tag, attribute):
        return [element[attribute] for element in self.elements if element["tag"] == tag]


def test_page_shows_the_grade_with_its_context(client, engine):
    load_places(engine, "gb-london", [create_place_record(source_grade="3")])

    page = Page(client.get("/p/fsa-1"))

    for text in ("Mid", "of 5", "2 Mar 2026", "describes one visit", "Open Government Licence"):
        assert text in page.text
    assert "placard://p/fsa-1" in page.list_attributes("a", "href")


def test_page_shows_a_shortened_grade_as_published(client, engine):
    load_places(engine, "us-chicago", [create_place_record(source_grade="Pass w/ Conditions")])

    assert "Pass w/ Conditions" in Page(client.get("/p/chicago-1")).text


@pytest.mark.parametrize(("age_days", "is_tagged"), [(1090, False), (1100, True)])
def test_page_tags_an_inspection_older_than_three_years(client, engine, age_days, is_tagged):
    inspection_date = datetime.now(UTC).date() - timedelta(days=age_days)
    load_places(engine, "us-nyc", [create_place_record(inspection_date=inspection_date)])

    assert ("Old inspection" in Page(client.get("/p/nyc-1")).text) is is_tagged


def test_page_has_a_link_preview(settings, engine, monkeypatch):
    monkeypatch.setenv("PLACARD_LINK_URL", "https://placard.example")
    load_places(engine, "gb-london", [create_place_record(source_grade="5")])

    with TestClient(create_app(settings)) as client:
        page = Page(client.get("/p/fsa-1"))

    assert page.get_property("og:title") == "Juniper Table 1: Clean"
    assert page.get_property("og:description") == "Very good (5 of 5), 2 Mar 2026. 12 Alder Street"
    assert page.get_property("og:url") == "https://placard.example/p/fsa-1"


def test_source_text_stays_text(client, engine):
    markup = "\"'></title><script>alert(1)</script> & {{ 7 * 7 }}"
    record = create_place_record(name=markup, street_address=markup, source_grade=markup)
    load_places(engine, "us-nyc", [record])

    page = Page(client.get("/p/nyc-1"))

    assert page.list_attributes("script", "tag") == []
    assert page.get_property("og:title") == f"{markup}: Unrated"
    assert page.get_property("og:description").endswith(markup)


def test_page_loads_only_its_own_assets(client, engine):
    load_places(engine, "us-nyc", [create_place_record()])

    response = client.get("/p/nyc-1")

    page = Page(response)
    font_names = re.findall(r"url\((.+?)\)", client.get("/p/assets/page.css").text)
    urls = page.list_attributes("link", "href") + page.list_attributes("img", "src")
    urls += [f"/p/assets/{font_name}" for font_name in font_names]
    assert all(url.startswith("/p/assets/") for url in urls)
    assert {client.get(url).status_code for url in urls} == {200}
    assert "default-src 'none'" in response.headers["Content-Security-Policy"]


@pytest.mark.parametrize("path", ["/p/nyc-404", "/p/", "/p/a/b", "/p/%00"])
def test_unknown_link_gets_a_page(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert "We can’t find that place" in Page(response).text


def test_association_files_come_from_the_environment(settings, monkeypatch):
    monkeypatch.setenv("PLACARD_APPLE_TEAM_ID", "ABCDE12345")
    monkeypatch.setenv("PLACARD_ANDROID_FINGERPRINTS", f"{FINGERPRINT}, {FINGERPRINT.lower()}")
    client = TestClient(create_app(settings))

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.placard"], "components": [{"/": "/p/*"}]}
    ]
    assert client.get(ANDROID_PATH).json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "app.placard",
        "sha256_cert_fingerprints": [FINGERPRINT, FINGERPRINT],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_unconfigured_association_file_is_not_found(settings, monkeypatch, path):
    monkeypatch.setenv("PLACARD_APPLE_TEAM_ID", "")
    monkeypatch.setenv("PLACARD_ANDROID_FINGERPRINTS", "")

    assert TestClient(create_app(settings)).get(path).status_code == 404


def test_malformed_fingerprint_stops_the_start(settings, monkeypatch):
    monkeypatch.setenv("PLACARD_ANDROID_FINGERPRINTS", "AB:CD")

    with pytest.raises(ValidationError, match="android_fingerprints"):
        create_app(settings)
