import pytest

from tests.support.places import create_place_record, load_places

NEARBY = "/places/nearby?lat=51.5&lng=-0.1"


@pytest.mark.parametrize(
    ("url", "parameter"),
    [
        ("/places", "q and bbox"),
        ("/places?q=deli&bbox=0,0,1,1", "q and bbox"),
        ("/places?q=a", "query.q"),
        ("/places?q=+a+", "query.q"),
        (f"/places?q={'a' * 201}", "query.q"),
        ("/places?q=deli&areaId=us-atlantis", "query.areaId"),
        ("/places?q=deli&limit=0", "query.limit"),
        ("/places?q=deli&offset=99999999999999999999", "query.offset"),
        ("/places?q=deli&verdict=clean", "verdict"),
        ("/places?bbox=1,0,0,1", "query.bbox"),
        ("/places?bbox=0,1,1,0", "query.bbox"),
        ("/places?bbox=0,0,1", "query.bbox"),
        ("/places?bbox=a,b,c,d", "query.bbox"),
        ("/places?bbox=nan,0,1,1", "query.bbox"),
        ("/places?bbox=0,0,inf,1", "query.bbox"),
        ("/places?bbox=0,0,1,91", "query.bbox"),
        ("/places?bbox=0,0,1,1&verdict=dirty", "query.verdict"),
        ("/places?bbox=0,0,1,1&areaId=us-nyc", "areaId"),
        ("/places/nearby?lat=51.5", "query.lng"),
        ("/places/nearby?lat=nan&lng=0", "query.lat"),
        (f"{NEARBY}&radius=0", "query.radius"),
        (f"{NEARBY}&radius=nan", "query.radius"),
        (f"{NEARBY}&radius=50001", "query.radius"),
        (f"{NEARBY}&limit=1001", "query.limit"),
    ],
)
def test_invalid_parameter_is_named(client, url, parameter):
    response = client.get(url)

    assert (response.status_code, response.json()["error"]) == (422, "invalid_parameter")
    assert parameter in response.json()["detail"]


@pytest.mark.parametrize("query", ["%%", "__", "\0\0", "a\0b", "x:* & !(y | ')", "\\\\", "🍕🍕"])
@pytest.mark.parametrize("path", ["/places", "/places/nearby"])
def test_operators_in_a_query_are_text(client, engine, path, query):
    load_places(engine, "us-nyc", [create_place_record()])

    response = client.get(path, params={"q": query, "lat": 40.7, "lng": -74})

    assert response.json() == {"places": [], "truncated": False}


def test_unknown_path_differs_from_an_unknown_place(client):
    response = client.get("/restaurants")

    assert (response.status_code, response.json()["error"]) == (404, "not_found")


@pytest.mark.parametrize("path", ["/docs", "/redoc"])
def test_serves_no_page_that_loads_from_a_cdn(client, path):
    assert client.get(path).status_code == 404
