import random

import pytest

from placard.geometry import Coordinates
from tests.support.places import create_place_record, load_places

CITY = "-74.1,40.6,-73.8,40.9"
WORLD = "-180,-90,180,90"
CENTER = Coordinates(40.75, -73.95)


def create_scattered_records(count, *, prefix="", center=CENTER, spread=0.1, **overrides):
    generator = random.Random(prefix)
    return [
        create_place_record(
            f"{prefix}{index}",
            coordinates=Coordinates(
                *(axis + generator.uniform(-spread, spread) for axis in center)
            ),
            **overrides,
        )
        for index in range(count)
    ]


def create_stacked_records(count, coordinates, prefix, **overrides):
    return [
        create_place_record(f"{prefix}{index}", coordinates=coordinates, **overrides)
        for index in range(count)
    ]


def fetch_view(client, bbox, *verdicts):
    response = client.get("/places", params={"bbox": bbox, "verdict": verdicts})
    assert response.status_code == 200
    return response.json()


def get_ids(view):
    return {place["id"] for place in view["places"]}


def test_returns_only_located_eating_places_inside_the_box(client, engine):
    records = [
        create_place_record("inside", coordinates=CENTER),
        create_place_record("edge", coordinates=Coordinates(40.6, -74.1)),
        create_place_record("outside", coordinates=Coordinates(40.55, -73.95)),
        create_place_record("shop", coordinates=CENTER, is_food_shop=True),
        create_place_record("unlocated"),
    ]
    load_places(engine, "us-nyc", records)

    assert get_ids(fetch_view(client, CITY)) == {"nyc-inside", "nyc-edge"}


@pytest.mark.parametrize("bbox", [CITY, WORLD])
@pytest.mark.parametrize(("count", "is_truncated"), [(300, False), (301, True), (2000, True)])
def test_caps_the_list_at_300(client, engine, bbox, count, is_truncated):
    load_places(engine, "us-nyc", create_scattered_records(count))

    view = fetch_view(client, bbox)

    assert (len(get_ids(view)), view["truncated"]) == (300, is_truncated)


def test_filters_by_verdict_before_the_cap(client, engine):
    cooked = create_scattered_records(200, prefix="c", source_grade="C")
    mid = create_scattered_records(50, prefix="m", source_grade="B")
    load_places(engine, "us-nyc", create_scattered_records(2000) + cooked + mid)

    view = fetch_view(client, CITY, "cooked", "mid")

    assert get_ids(view) == {f"nyc-{record.source_record_id}" for record in cooked + mid}
    assert not view["truncated"]


def test_dense_block_does_not_crowd_out_the_rest_of_the_view(client, engine):
    block = create_scattered_records(3000, prefix="block", spread=0.002)
    outskirts = create_scattered_records(40, prefix="outskirts")
    load_places(engine, "us-nyc", block + outskirts)

    ids = get_ids(fetch_view(client, CITY))

    assert ids >= {f"nyc-{record.source_record_id}" for record in outskirts}


def test_sample_keeps_the_verdict_mix(client, engine):
    cooked = create_scattered_records(300, prefix="c", source_grade="C")
    load_places(engine, "us-nyc", create_scattered_records(2700) + cooked)

    verdicts = [place["verdict"] for place in fetch_view(client, CITY)["places"]]

    assert 15 <= verdicts.count("cooked") <= 45


def test_sample_is_stable_while_panning(client, engine):
    load_places(engine, "us-nyc", create_scattered_records(3000))

    before = fetch_view(client, "-74.02,40.68,-73.92,40.80")["places"]
    after = fetch_view(client, "-74.00,40.68,-73.90,40.80")

    still_visible_ids = {place["id"] for place in before if place["lng"] >= -74.00}
    assert len(still_visible_ids & get_ids(after)) >= 0.9 * len(still_visible_ids)


def test_shared_points_are_returned_whole(client, engine):
    records = [
        record._replace(source_record_id=f"{record.source_record_id}-{index}", source_grade=grade)
        for record in create_scattered_records(200)
        for index, grade in enumerate("AAAAABC")
    ]
    load_places(engine, "us-nyc", records)

    view = fetch_view(client, CITY)

    point_count = len({(place["lat"], place["lng"]) for place in view["places"]})
    assert (point_count, len(view["places"]), view["truncated"]) == (42, 42 * 7, True)


def test_point_shared_by_two_partitions_is_returned_whole(client, engine):
    # The only point of its partition enters the sample first.
    cooked = create_stacked_records(1, CENTER, "cooked", source_grade="C")
    clean = create_stacked_records(1, CENTER, "clean")
    block = create_scattered_records(1000, spread=0.001)
    load_places(engine, "us-nyc", block + cooked, partition_id="first")
    load_places(engine, "us-nyc", clean, partition_id="second")

    assert get_ids(fetch_view(client, CITY)) >= {"nyc-clean0", "nyc-cooked0"}


def test_point_larger_than_the_cap_does_not_empty_the_view(client, engine):
    stack = create_stacked_records(400, Coordinates(40.61, -74.09), "stack")
    load_places(engine, "us-nyc", stack + create_scattered_records(20))

    view = fetch_view(client, CITY)

    assert (len(view["places"]), view["truncated"]) == (20, True)


def test_smaller_points_replace_one_that_does_not_fit(client, engine):
    first = create_stacked_records(200, Coordinates(40.61, -74.09), "first")
    second = create_stacked_records(200, Coordinates(40.89, -73.81), "second")
    load_places(engine, "us-nyc", first + second + create_scattered_records(500))

    assert len(fetch_view(client, CITY)["places"]) == 300


def test_follows_a_reload(client, engine):
    moved, regraded, removed = create_scattered_records(3)
    load_places(engine, "us-nyc", [moved, regraded, removed])
    moved = moved._replace(coordinates=Coordinates(40.55, -74.2))
    load_places(engine, "us-nyc", [moved, regraded._replace(source_grade="C")])

    assert get_ids(fetch_view(client, CITY, "clean")) == set()
    assert get_ids(fetch_view(client, CITY, "cooked")) == {"nyc-1"}
    assert get_ids(fetch_view(client, WORLD, "clean")) == {"nyc-0"}


def test_removed_places_do_not_use_up_the_cap(client, engine):
    remaining = create_scattered_records(100, prefix="kept", spread=0.0005)
    load_places(engine, "us-nyc", create_scattered_records(1000) + remaining)
    load_places(engine, "us-nyc", remaining)

    view = fetch_view(client, CITY)

    assert (len(view["places"]), view["truncated"]) == (100, False)


@pytest.mark.parametrize("height", [0.004, 0.05, 0.19])
def test_view_of_any_height_has_exactly_the_places_inside(client, engine, height):
    records = create_scattered_records(290, spread=height)
    load_places(engine, "us-nyc", records)
    south, north = CENTER.lat - height / 2, CENTER.lat + height / 2
    inside = [record for record in records if south <= record.coordinates.lat <= north]

    view = fetch_view(client, f"-74.2,{south},-73.7,{north}")

    assert get_ids(view) == {f"nyc-{record.source_record_id}" for record in inside}
