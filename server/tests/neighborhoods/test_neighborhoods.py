from tests.support.boundaries import (
    create_chicago_features,
    create_feature,
    get_cell_box,
    get_cell_center,
    list_neighborhood_names,
    load_boundaries,
)
from tests.support.places import create_place_record, load_places


def create_records(area_id, grades, **overrides):
    point = get_cell_center(area_id, 0)
    return [
        create_place_record(f"{grade}{index}", source_grade=grade, coordinates=point, **overrides)
        for index, grade in enumerate(grades)
    ]


def get_verdict_counts(client, area_id):
    return client.get(f"/areas/{area_id}/neighborhoods").json()[0]["verdictCounts"]


def test_neighborhood_has_bounds_and_verdict_counts(engine, client):
    load_boundaries(engine, "us-chicago", create_chicago_features("LOOP"))
    grades = ["Pass", "Pass", "Pass w/ Conditions", "Fail", None]
    load_places(engine, "us-chicago", create_records("us-chicago", grades))

    assert client.get("/areas/us-chicago/neighborhoods").json() == [
        {
            "id": "us-chicago-loop",
            "areaId": "us-chicago",
            "name": "Loop",
            "bbox": get_cell_box("us-chicago", 0),
            "verdictCounts": {"clean": 2, "mid": 1, "cooked": 1, "unrated": 1},
        }
    ]


def test_neighborhoods_are_sorted_by_name(engine, client):
    load_boundaries(engine, "us-chicago", create_chicago_features("UPTOWN", "OHARE", "OAKLAND"))

    assert list_neighborhood_names(client, "us-chicago") == ["Oakland", "O'Hare", "Uptown"]


def test_food_shops_are_not_counted(engine, client):
    load_boundaries(engine, "us-chicago", create_chicago_features("LOOP"))
    load_places(engine, "us-chicago", create_records("us-chicago", ["Fail"], is_food_shop=True))

    assert get_verdict_counts(client, "us-chicago")["cooked"] == 0


def test_counts_follow_a_reload(engine, client):
    load_boundaries(engine, "us-chicago", create_chicago_features("LOOP"))
    load_places(engine, "us-chicago", create_records("us-chicago", ["Pass", "Fail"]))

    load_places(engine, "us-chicago", create_records("us-chicago", ["Pass"]))

    counts = get_verdict_counts(client, "us-chicago")
    assert (counts["clean"], counts["cooked"]) == (1, 0)


def test_counts_include_every_partition(engine, client):
    ward = create_feature("gb-london", 0, WD26NM="Kilburn", LAD26NM="Brent")
    load_boundaries(engine, "gb-london", [ward])
    for grade in ("4", "5"):
        load_places(engine, "gb-london", create_records("gb-london", [grade]), partition_id=grade)

    assert get_verdict_counts(client, "gb-london")["clean"] == 2


def test_area_without_boundaries_has_an_empty_list(client):
    assert client.get("/areas/us-boston/neighborhoods").json() == []


def test_unknown_area_is_not_found(client):
    response = client.get("/areas/us-atlantis/neighborhoods")

    assert (response.status_code, response.json()["error"]) == (404, "area_not_found")
