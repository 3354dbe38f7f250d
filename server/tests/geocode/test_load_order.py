from placard.areas.catalog import AREAS_BY_ID
from placard.geometry import Coordinates
from tests.support.places import create_place_record, load_places

CENTER = AREAS_BY_ID["us-nyc"].center


def create_place_at(key, lat_offset):
    coordinates = Coordinates(CENTER.lat + lat_offset, CENTER.lng)
    return create_place_record(key, street_address="12 Alder Street", coordinates=coordinates)


def test_address_point_does_not_depend_on_row_order(client, engine):
    def geocode_after_load(*records):
        load_places(engine, "us-nyc", [create_place_record("3")])
        load_places(engine, "us-nyc", records)
        [result] = client.get("/geocode", params={"q": "12 alder street"}).json()["results"]
        return result

    first, second = create_place_at("1", 0), create_place_at("2", 0.001)

    assert geocode_after_load(first, second) == geocode_after_load(second, first)
