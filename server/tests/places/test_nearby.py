import pytest

from placard.geometry import Coordinates
from placard.places import nearby
from tests.support.places import create_place_record, load_places

ORIGIN = Coordinates(51.5, -0.1)
METERS_PER_LATITUDE_DEGREE = 111_195
METERS_PER_LONGITUDE_DEGREE = 69_221


@pytest.fixture(params=["rare name", "common name"])
def each_name_strategy(request, monkeypatch):
    if request.param == "common name":
        monkeypatch.setattr(nearby, "MAX_RARE_MATCH_COUNT", 0)


def create_offset_record(record_id, *, north=0, east=0, **overrides):
    coordinates = Coordinates(
        ORIGIN.lat + north / METERS_PER_LATITUDE_DEGREE,
        ORIGIN.lng + east / METERS_PER_LONGITUDE_DEGREE,
    )
    return create_place_record(
        record_id, coordinates=coordinates, **({"source_grade": "5"} | overrides)
    )


def fetch_nearby(client, **parameters):
    response = client.get("/places/nearby", params=ORIGIN._asdict() | parameters)
    assert response.status_code == 200
    return response.json()


def fetch_nearby_ids(client, **parameters):
    return [place["id"] for place in fetch_nearby(client, **parameters)["places"]]


def test_orders_by_meters_and_not_by_degrees(client, engine):
    records = [create_offset_record("north", north=120), create_offset_record("east", east=100)]
    load_places(engine, "gb-london", records)

    places = fetch_nearby(client)["places"]

    assert [(place["id"], place["distanceMeters"]) for place in places] == [
        ("fsa-east", pytest.approx(100, abs=0.1)),
        ("fsa-north", pytest.approx(120, abs=0.1)),
    ]


def test_radius_is_a_circle(client, engine):
    records = [
        create_offset_record("inside", east=149),
        create_offset_record("outside", north=151),
        create_offset_record("corner", north=140, east=140),
    ]
    load_places(engine, "gb-london", records)

    assert fetch_nearby_ids(client, radius=150) == ["fsa-inside"]


def test_omits_food_shops_and_unlocated_places(client, engine):
    records = [
        create_offset_record("cafe"),
        create_offset_record("shop", is_food_shop=True),
        create_place_record("unlocated", source_grade="5"),
    ]
    load_places(engine, "gb-london", records)

    assert fetch_nearby_ids(client, radius=50_000) == ["fsa-cafe"]


def test_filters_by_verdict_before_the_limit(client, engine):
    grades = enumerate("55351")
    records = [create_offset_record(str(i), north=10 * i, source_grade=g) for i, g in grades]
    load_places(engine, "gb-london", records)

    assert fetch_nearby_ids(client, verdict=["mid", "cooked"], limit=2) == ["fsa-2", "fsa-4"]


@pytest.mark.parametrize(
    ("verdicts", "expected_ids"),
    [(["cooked"], ["fsa-1"]), (["mid"], ["fsa-3"]), (["clean", "cooked"], ["fsa-1", "fsa-5"])],
)
def test_lists_exactly_the_requested_verdicts(client, engine, verdicts, expected_ids):
    records = [create_offset_record(g, north=10 * int(g), source_grade=g) for g in "135"]
    load_places(engine, "gb-london", records)

    assert fetch_nearby_ids(client, verdict=verdicts) == expected_ids


@pytest.mark.usefixtures("each_name_strategy")
@pytest.mark.parametrize("query", ["marlow", "deli", "marlowdeli", "marlow alder", "marlwo deli"])
def test_query_lists_the_branches_nearest_first(client, engine, query):
    records = [
        create_offset_record("far", north=900, name="Marlow Deli"),
        create_offset_record("near", north=200, name="Marlow Deli"),
        create_offset_record("other", name="Paper Moon Bakery"),
    ]
    load_places(engine, "gb-london", records)

    assert fetch_nearby_ids(client, q=query) == ["fsa-near", "fsa-far"]


@pytest.mark.usefixtures("each_name_strategy")
def test_query_finds_a_match_beyond_many_other_places(client, engine):
    others = [create_offset_record(str(i), north=10 * i, name="Paper Moon") for i in range(10)]
    match = create_offset_record("match", north=500, name="Marlow Deli")
    load_places(engine, "gb-london", [*others, match])

    assert fetch_nearby_ids(client, q="marlow") == ["fsa-match"]


@pytest.mark.usefixtures("each_name_strategy")
@pytest.mark.parametrize("query", ["m.", "ma", "mar", "marl", "marlo", "th", "them", "themarlowd"])
def test_query_matches_a_prefix_with_or_without_the_article(client, engine, query):
    records = [
        create_offset_record("match", north=100, name="The Marlow Deli"),
        create_offset_record("other", name="Paper Moon"),
    ]
    load_places(engine, "gb-london", records)

    assert fetch_nearby_ids(client, q=query) == ["fsa-match"]


@pytest.mark.usefixtures("each_name_strategy")
def test_query_pages_outward_to_the_radius(client, engine):
    offsets = [(90, 0), (0, -700), (-2500, 0), (0, 9000), (15_000, 0)]
    records = [
        create_offset_record(str(index), north=north, east=east, name="Marlow Deli")
        for index, (north, east) in enumerate(offsets)
    ]
    load_places(engine, "gb-london", records)

    pages = [
        fetch_nearby_ids(client, q="marlow", radius=10_000, limit=2, offset=offset)
        for offset in (0, 2, 4)
    ]

    assert pages == [["fsa-0", "fsa-1"], ["fsa-2", "fsa-3"], []]


@pytest.mark.usefixtures("each_name_strategy")
def test_query_finds_a_moved_place_at_its_new_position(client, engine):
    load_places(engine, "gb-london", [create_offset_record("1", north=9000, name="Marlow Deli")])
    load_places(engine, "gb-london", [create_offset_record("1", north=50, name="Marlow Deli")])

    assert fetch_nearby_ids(client, q="marlow", radius=100) == ["fsa-1"]


def test_pages_through_a_shared_point_without_gaps_or_repeats(client, engine):
    record_ids = "gcafbed"
    load_places(engine, "gb-london", [create_offset_record(i, north=50) for i in record_ids])

    pages = [fetch_nearby(client, limit=3, offset=offset) for offset in (0, 3, 6)]

    ids = [place["id"] for page in pages for place in page["places"]]
    assert ids == [f"fsa-{record_id}" for record_id in sorted(record_ids)]
    assert [page["truncated"] for page in pages] == [True, True, False]


@pytest.mark.usefixtures("each_name_strategy")
def test_query_keeps_the_radius_the_verdict_and_the_scope(client, engine):
    records = [
        create_offset_record("match", east=149, name="Marlow Deli"),
        create_offset_record("outside", north=151, name="Marlow Deli"),
        create_offset_record("cooked", name="Marlow Deli", source_grade="1"),
        create_offset_record("shop", name="Marlow Deli", is_food_shop=True),
        create_place_record("unlocated", name="Marlow Deli", source_grade="5"),
    ]
    load_places(engine, "gb-london", records)

    result = fetch_nearby(client, q="marlow", radius=150, verdict="clean", limit=1)

    assert ([place["id"] for place in result["places"]], result["truncated"]) == (
        ["fsa-match"],
        False,
    )
