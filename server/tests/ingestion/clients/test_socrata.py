import csv

import pytest
from werkzeug import Response

from placard.ingestion.clients.socrata import SocrataDataset
from placard.ingestion.source import FeedError

DATASET = SocrataDataset("portal.example", "abcd-1234", page_size=2)


class Portal:
    """Serves `names` in pages, and calls `on_page` after each one."""

    def __init__(self, httpserver):
        self.names = ["Alder", "Birch\nAnnex", "Cedar", "Damson", "Elder"]
        self.header = '"name"'
        self.version = 1
        self.replica_version = "Mon, 05 Oct 2026 22:05:00 GMT"
        self.on_page = lambda: None
        httpserver.expect_request("/api/views/abcd-1234.json").respond_with_handler(
            lambda request: Response(f'{{"rowsUpdatedAt": {self.version}}}')
        )
        httpserver.expect_request("/resource/abcd-1234.json").respond_with_handler(
            lambda request: Response(f'[{{"count": "{len(self.names)}"}}]')
        )
        httpserver.expect_request("/resource/abcd-1234.csv").respond_with_handler(self.create_page)

    def create_page(self, request):
        assert request.args["$order"] == ":id"
        names = self.names[int(request.args["$offset"]) :][: int(request.args["$limit"])]
        body = "\n".join([self.header, *(f'"{name}"' for name in names)])
        response = Response(body, headers={"X-SODA2-Truth-Last-Modified": self.replica_version})
        self.on_page()
        return response


@pytest.fixture
def portal(httpserver):
    return Portal(httpserver)


def test_joins_pages_under_one_header(portal, http_client, tmp_path):
    DATASET.download_csv(http_client, tmp_path / "rows.csv")
    with (tmp_path / "rows.csv").open(newline="") as file:
        assert [row["name"] for row in csv.DictReader(file)] == portal.names


@pytest.mark.parametrize(
    ("attribute", "new_value"),
    [
        ("version", 2),
        ("replica_version", "Tue, 06 Oct 2026 22:05:00 GMT"),
        ("header", '"title"'),
        ("names", ["Alder", "Birch", "Cedar"]),
        ("names", list("ABCDEFG")),
    ],
)
def test_change_between_pages_fails(portal, http_client, tmp_path, attribute, new_value):
    portal.on_page = lambda: setattr(portal, attribute, new_value)
    with pytest.raises(FeedError, match="abcd-1234 changed during the download"):
        DATASET.download_csv(http_client, tmp_path / "rows.csv")


def test_data_set_without_records_fails(portal, http_client, tmp_path):
    portal.names = []
    with pytest.raises(FeedError, match="no records"):
        DATASET.download_csv(http_client, tmp_path / "rows.csv")


def test_sends_app_token(portal, http_client, httpserver, tmp_path, monkeypatch):
    monkeypatch.setenv("SOCRATA_APP_TOKEN", "example-token")
    DATASET.download_csv(http_client, tmp_path / "rows.csv")
    assert {request.headers["X-App-Token"] for request, _ in httpserver.log} == {"example-token"}


def test_metadata_without_version_fails(http_client, httpserver):
    httpserver.expect_request("/api/views/abcd-1234.json").respond_with_json({"error": True})
    with pytest.raises(FeedError, match="rowsUpdatedAt"):
        DATASET.fetch_version(http_client)


def test_fetches_features_until_a_short_page(http_client, httpserver):
    for features in ([{"id": 1}, {"id": 2}], [{"id": 3}]):
        request = httpserver.expect_ordered_request("/resource/abcd-1234.geojson")
        request.respond_with_json({"features": features})
    assert DATASET.fetch_features(http_client) == [{"id": 1}, {"id": 2}, {"id": 3}]
