import pytest

from tests.support.places import create_place_record, load_places

PUBLIC_URLS = ["/areas", "/places?q=juniper", "/places?bbox=0,0,1,1", "/places/nyc-1", "/p/nyc-1"]


@pytest.fixture(autouse=True)
def load_place(engine):
    load_places(engine, "us-nyc", [create_place_record()])


@pytest.mark.parametrize("url", PUBLIC_URLS)
def test_public_read_is_cacheable_and_revalidates(client, url):
    first = client.get(url)
    second = client.get(url, headers={"If-None-Match": f'"other", {first.headers["ETag"]}'})

    assert first.headers["Cache-Control"] == second.headers["Cache-Control"] == "public, max-age=60"
    assert (second.status_code, second.content) == (304, b"")


def test_changed_grade_changes_the_etag(client, engine):
    etag = client.get("/places/nyc-1").headers["ETag"]
    load_places(engine, "us-nyc", [create_place_record(source_grade="C")])

    response = client.get("/places/nyc-1", headers={"If-None-Match": etag})

    assert response.json()["sourceGrade"] == "C"


@pytest.mark.parametrize(
    "url",
    ["/places/nearby?lat=40.7&lng=-74", "/places/nearby?lat=40.7", "/health", "/places/nyc-404"],
)
def test_positions_health_and_errors_are_never_stored(client, url):
    response = client.get(url)

    assert response.headers["Cache-Control"] == "private, no-store"
    assert "ETag" not in response.headers


def test_compresses_only_for_a_client_that_accepts_it(client):
    compressed = client.get("/areas", headers={"Accept-Encoding": "gzip"})
    plain = client.get("/areas", headers={"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in plain.headers
    assert compressed.headers["Vary"] == plain.headers["Vary"] == "Accept-Encoding"
    assert compressed.json() == plain.json()
