"""Each source's download, against a stand-in, must write files that its parser reads."""

import pytest
from werkzeug import Response

from placard.ingestion.source import FeedError
from placard.ingestion.sources import import_source
from placard.ingestion.sources.los_angeles.download import CSV_ITEM_IDS
from tests.support import feed_files
from tests.support.feed_files import parse_directory
from tests.support.feed_server import serve_arcgis_layer, serve_socrata_dataset

INVENTORY_TITLE = "Environmental Health  Restaurant and Market Inventory 09/30/2026"
ITEMS_PATH = "/sharing/rest/content/items"


@pytest.fixture
def create_csv(tmp_path_factory):
    def create_content(table):
        path = tmp_path_factory.mktemp("portal") / "rows.csv"
        table.write_file(path, [{}])
        return path.read_bytes()

    return create_content


@pytest.fixture
def download_places(http_client, tmp_path):
    def download_and_parse(source_id):
        partition = import_source(source_id).partitions[0]
        partition.download(http_client, tmp_path)
        assert {path.name for path in tmp_path.iterdir()} == set(partition.file_names)
        return parse_directory(source_id, tmp_path)

    return download_and_parse


def fetch_version(source_id, http_client):
    return import_source(source_id).partitions[0].fetch_version(http_client)


@pytest.mark.parametrize(
    ("source_id", "dataset_id", "table"),
    [
        ("nyc", "43nn-pn8j", feed_files.NYC),
        ("chicago", "4ijn-s7e5", feed_files.CHICAGO),
        ("austin", "ecmv-9xxi", feed_files.AUSTIN),
    ],
)
def test_socrata_source(httpserver, create_csv, download_places, source_id, dataset_id, table):
    serve_socrata_dataset(httpserver, dataset_id, create_csv(table), row_count=1)
    assert len(download_places(source_id)) == 1


def test_king_county_joins_the_map_layer(httpserver, create_csv, download_places):
    serve_socrata_dataset(httpserver, "r878-4sxa", create_csv(feed_files.KING_COUNTY), row_count=1)
    layer_path = "/Ej0PsM5Aw677QF1W/arcgis/rest/services/EPL_BusinessPoint/FeatureServer/0"
    serve_arcgis_layer(httpserver, layer_path, [feed_files.KING_COUNTY_FEATURE])
    assert download_places("king-county")["PFE-PR-9000001"].coordinates == (47.611, -122.337)


class TestFsa:
    def test_downloads_the_authority_file(self, httpserver, download_places):
        document = feed_files.create_fsa_document([feed_files.FSA_ESTABLISHMENT])
        path = "/api/open-data-files/FHRS501en-GB.json"
        httpserver.expect_request(path).respond_with_json(document)
        assert list(download_places("fsa")) == ["9000001"]

    def test_version_is_the_publication_time(self, httpserver, http_client):
        request = httpserver.expect_request("/Authorities/88", headers={"x-api-version": "2"})
        request.respond_with_json({"LastPublishedDate": "2026-10-01T00:37:02.22"})
        assert fetch_version("fsa", http_client) == "2026-10-01T00:37:02.22"

    def test_throttled_api_gives_no_version(self, httpserver, http_client):
        httpserver.expect_request("/Authorities/88").respond_with_data("", 403)
        assert fetch_version("fsa", http_client) is None


class TestLasVegas:
    PATH = "/restaurants/download/restaurants.zip"

    def test_downloads_the_archive(self, httpserver, download_places, tmp_path_factory):
        directory = tmp_path_factory.mktemp("portal")
        feed_files.write_las_vegas_archive(directory)
        content = (directory / "restaurants.zip").read_bytes()
        httpserver.expect_request(self.PATH).respond_with_data(content)
        assert list(download_places("las-vegas")) == ["PR9000001"]

    def test_version_is_last_modified(self, httpserver, http_client):
        headers = {"Last-Modified": "Tue, 27 Oct 2026 05:00:00 GMT"}
        httpserver.expect_request(self.PATH, "HEAD").respond_with_data("", 200, headers)
        assert fetch_version("las-vegas", http_client) == headers["Last-Modified"]

    def test_refused_head_request_gives_no_version(self, httpserver, http_client):
        httpserver.expect_request(self.PATH).respond_with_data("", 405)
        assert fetch_version("las-vegas", http_client) is None


class TestBoston:
    @pytest.fixture
    def serve_portal(self, httpserver, create_csv):
        def serve(row_count):
            resource = {"url": "https://data.boston.gov/download/tmp1.csv", "last_modified": "1"}
            results = {"resource_show": resource, "datastore_search": {"total": row_count}}
            for action, result in results.items():
                request = httpserver.expect_request(f"/api/3/action/{action}")
                request.respond_with_json({"success": True, "result": result})
            redirect = {"Location": "https://storage.example:443/tmp1.csv?signature=1"}
            httpserver.expect_request("/download/tmp1.csv").respond_with_data("", 302, redirect)
            request = httpserver.expect_request("/tmp1.csv", headers={"Host": "storage.example"})
            request.respond_with_data(create_csv(feed_files.BOSTON))

        return serve

    def test_redirect_drops_port_443_from_the_host_header(self, serve_portal, download_places):
        serve_portal(row_count=1)
        assert list(download_places("boston")) == ["900001"]

    def test_row_count_mismatch_fails(self, serve_portal, download_places):
        serve_portal(row_count=2)
        with pytest.raises(FeedError, match="has 1 rows, but the portal reports 2"):
            download_places("boston")

    def test_version_includes_the_file_url(self, serve_portal, http_client):
        serve_portal(row_count=1)
        assert "tmp1.csv" in fetch_version("boston", http_client)

    def test_unsuccessful_action_fails(self, httpserver, download_places):
        response = {"success": False, "error": {"message": "Not found"}}
        httpserver.expect_request("/api/3/action/resource_show").respond_with_json(response)
        with pytest.raises(FeedError, match=r"CKAN error.*Not found"):
            download_places("boston")


class TestLosAngeles:
    @pytest.fixture
    def serve_portal(self, httpserver, create_csv):
        def serve(**inventory_fields):
            tables = (feed_files.LOS_ANGELES, feed_files.LOS_ANGELES_VIOLATIONS)
            for item_id, table in zip(CSV_ITEM_IDS.values(), tables, strict=True):
                path = f"{ITEMS_PATH}/{item_id}"
                httpserver.expect_request(path).respond_with_json({"modified": 1})
                httpserver.expect_request(f"{path}/data").respond_with_data(create_csv(table))
            item = {"id": "3c", "title": INVENTORY_TITLE, "modified": 2} | inventory_fields
            results = [item | {"id": "4d", "type": "Web Map"}, item]
            httpserver.expect_request("/sharing/rest/search").respond_with_json(
                {"results": results}
            )
            httpserver.expect_request(f"{ITEMS_PATH}/3c").respond_with_json(item)

        return serve

    def test_finds_the_inventory_service(self, httpserver, serve_portal, download_places):
        serve_portal(type="Feature Service", url="https://maps.example/Inventory_33/FeatureServer")
        features = [{"attributes": feed_files.LOS_ANGELES_ATTRIBUTES}]
        serve_arcgis_layer(httpserver, "/Inventory_33/FeatureServer/0", features)
        assert download_places("los-angeles")["PR9000001"].coordinates == (34.053, -118.243)

    def test_accepts_a_csv_inventory(self, httpserver, serve_portal, download_places):
        serve_portal(type="CSV")
        httpserver.expect_request(f"{ITEMS_PATH}/3c/data").respond_with_data(
            "FACILITY ID, PROGRAM NAME,FACILITY LATITUDE,FACILITY  LONGITUDE\r\n"
            "FA9000001,OSSIAN GRILL,34.053,-118.243\r\n"
        )
        assert download_places("los-angeles")["PR9000001"].coordinates == (34.053, -118.243)

    def test_missing_inventory_fails(self, serve_portal, download_places):
        serve_portal(type="CSV", title="Housing Inventory")
        with pytest.raises(FeedError, match="no ArcGIS item has the title"):
            download_places("los-angeles")

    def test_release_during_the_download_fails(self, httpserver, serve_portal, download_places):
        serve_portal(type="Feature Service", url="https://maps.example/Inventory/FeatureServer")
        features = [{"attributes": feed_files.LOS_ANGELES_ATTRIBUTES}]
        serve_arcgis_layer(httpserver, "/Inventory/FeatureServer/0", features)
        request = httpserver.expect_oneshot_request(
            f"{ITEMS_PATH}/{CSV_ITEM_IDS['violations.csv']}"
        )
        request.respond_with_response(Response('{"modified": 0}'))
        with pytest.raises(FeedError, match="changed during the download"):
            download_places("los-angeles")
