from tests.support.places import create_place_record, load_places


def fetch_areas_by_id(client):
    return {area["id"]: area for area in client.get("/areas").json()}


def test_lists_ten_areas_before_any_load(client):
    areas = fetch_areas_by_id(client)

    assert [area["lastRefreshedAt"] for area in areas.values()] == [None] * 10


def test_only_a_loaded_area_has_a_refresh_time(client, engine):
    load_places(engine, "us-nyc", [create_place_record()])

    areas = fetch_areas_by_id(client)

    assert [area_id for area_id, area in areas.items() if area["lastRefreshedAt"]] == ["us-nyc"]


def test_describes_how_each_area_is_charted(client):
    areas = fetch_areas_by_id(client)

    assert areas["us-nyc"]["scoreChart"]["isHigherBetter"] is False
    assert areas["us-austin"]["scoreChart"]["isHigherBetter"] is True
    assert areas["us-chicago"]["scoreChart"] is None
