import pytest

from placard.ingestion.locking import SourceLockedError, lock_source
from placard.ingestion.source import FeedError
from tests.support.boundaries import (
    create_chicago_features,
    create_feature,
    get_cell_box,
    get_cell_center,
    list_neighborhood_names,
    load_boundaries,
)
from tests.support.places import create_place_record, load_places

AREA_ID = "us-chicago"
STORED_NAMES = ["Avondale", "Hermosa", "Loop"]


def load_place(engine, column):
    coordinates = get_cell_center(AREA_ID, column)
    load_places(
        engine, AREA_ID, [create_place_record(source_grade="Pass", coordinates=coordinates)]
    )


def get_neighborhood_id(client):
    return client.get("/places/chicago-1").json()["neighborhoodId"]


def create_polygon_feature(ring):
    geometry = {"type": "Polygon", "coordinates": [ring]}
    return {"properties": {"community": "LOOP"}, "geometry": geometry}


def test_place_is_assigned_when_boundaries_load_first(engine, client):
    load_boundaries(engine, AREA_ID, create_chicago_features("LOOP", "LAKE VIEW"))
    load_place(engine, column=1)

    assert get_neighborhood_id(client) == "us-chicago-lake-view"


def test_place_is_assigned_when_places_load_first(engine, client):
    load_place(engine, column=1)
    load_boundaries(engine, AREA_ID, create_chicago_features("LOOP", "LAKE VIEW"))

    assert get_neighborhood_id(client) == "us-chicago-lake-view"


@pytest.mark.parametrize(("column", "expected_id"), [(0, "us-chicago-loop"), (5, None)])
def test_moved_place_is_reassigned(engine, client, column, expected_id):
    load_boundaries(engine, AREA_ID, create_chicago_features("LOOP", "LAKE VIEW"))
    load_place(engine, column=1)

    load_place(engine, column)

    assert get_neighborhood_id(client) == expected_id


def test_renamed_neighborhood_reaches_places_search_and_geocoder(engine, client):
    load_boundaries(engine, AREA_ID, create_chicago_features("HERMOSA"))
    load_place(engine, column=0)

    load_boundaries(engine, AREA_ID, create_chicago_features("AVONDALE"))

    assert get_neighborhood_id(client) == "us-chicago-avondale"
    assert len(client.get("/places", params={"q": "juniper avondale"}).json()["places"]) == 1
    assert client.get("/geocode", params={"q": "hermosa"}).json() == {"results": []}


def test_second_load_reassigns_nothing(engine):
    load_place(engine, column=0)
    features = create_chicago_features("LOOP")

    loads = [load_boundaries(engine, AREA_ID, features) for _ in range(2)]

    assert [load.reassigned_place_count for load in loads] == [1, 0]


def test_self_intersecting_polygon_is_repaired(engine, client):
    west, south, east, north = get_cell_box(AREA_ID, 0)
    ring = [[west, south], [east, north], [east, south], [west, north], [west, south]]
    point = get_cell_center(AREA_ID, 0)._replace(lng=west + 0.001)
    load_places(engine, AREA_ID, [create_place_record(source_grade="Pass", coordinates=point)])

    load_boundaries(engine, AREA_ID, [create_polygon_feature(ring)])

    assert get_neighborhood_id(client) == "us-chicago-loop"


def test_features_with_one_name_form_one_neighborhood(engine, client):
    load_boundaries(engine, AREA_ID, create_chicago_features("LOOP", "LOOP"))

    [neighborhood] = client.get(f"/areas/{AREA_ID}/neighborhoods").json()

    assert neighborhood["bbox"] == get_cell_box(AREA_ID, 0)[:2] + get_cell_box(AREA_ID, 1)[2:]


@pytest.mark.parametrize(
    ("features", "expected_message"),
    [
        ([], "none of 0 features"),
        (create_chicago_features("LOOP", "UPTOWN"), "2 neighborhoods, below 80% of the 3 stored"),
        ([create_feature(AREA_ID, 0, renamed="LOOP")], "community"),
        ([create_feature(AREA_ID, 0, community=" ")], "community is blank"),
        ([create_polygon_feature([[530000, 180000]] * 4)], "WGS84"),
        ([create_polygon_feature([[-87.63, 41.88]] * 4)], "no feature has a polygon with an area"),
    ],
)
def test_bad_download_keeps_stored_boundaries(engine, client, features, expected_message):
    load_boundaries(engine, AREA_ID, create_chicago_features(*STORED_NAMES))

    with pytest.raises(FeedError, match=expected_message):
        load_boundaries(engine, AREA_ID, features)

    assert list_neighborhood_names(client, AREA_ID) == STORED_NAMES


def test_allow_shrink_accepts_fewer_neighborhoods(engine, client):
    load_boundaries(engine, AREA_ID, create_chicago_features(*STORED_NAMES))

    load_boundaries(engine, AREA_ID, create_chicago_features("LOOP"), allow_shrink=True)

    assert list_neighborhood_names(client, AREA_ID) == ["Loop"]


def test_load_is_refused_while_the_source_loads(engine):
    with lock_source(engine, "chicago"), pytest.raises(SourceLockedError):
        load_boundaries(engine, AREA_ID, create_chicago_features("LOOP"))


def test_census_places_need_several_of_our_places(engine, client):
    area_id = "us-king-county"
    seattle = [create_feature(area_id, 0, S_HOOD="Belltown", L_HOOD="", S_HOOD_ALT_NAMES=None)]
    columns_by_name = {"Seattle": 0, "Bellevue": 1, "Tacoma": 2, "Spokane": 500}
    census = [
        create_feature(area_id, column, NAME=name) for name, column in columns_by_name.items()
    ]
    records = [
        create_place_record(
            str(index), source_grade="Good", coordinates=get_cell_center(area_id, column)
        )
        for index, column in enumerate([0, 0, 0, 1, 1, 1, 2])
    ]
    load_places(engine, area_id, records)

    load_boundaries(engine, area_id, seattle, census)

    assert list_neighborhood_names(client, area_id) == ["Bellevue", "Belltown"]
    assert client.get("/geocode", params={"q": "tacoma"}).json() == {"results": []}
