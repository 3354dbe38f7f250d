import pytest

from placard.geometry import Coordinates
from tests.support.boundaries import create_chicago_features, create_feature, load_boundaries
from tests.support.places import create_place_record, load_places

FIFTH_AVENUE_MANHATTAN = ("5th Avenue", "Manhattan, New York City")
FIFTH_AVENUE_BROOKLYN = ("5th Avenue", "Brooklyn, New York City")


def load_addresses(engine, area_id, addresses, partition_id=None):
    records = [
        create_place_record(
            f"{partition_id}-{index}",
            street_address=street_address,
            locality=locality,
            postcode=postcode,
            coordinates=Coordinates(lat, lng),
            source_grade=None,
        )
        for index, (street_address, locality, postcode, lat, lng) in enumerate(addresses)
    ]
    load_places(engine, area_id, records, partition_id=partition_id)


def geocode(client, query, area_id=None):
    params = {"q": query, "areaId": area_id} if area_id else {"q": query}
    return client.get("/geocode", params=params).raise_for_status().json()["results"]


def list_labels(results):
    return [(result["name"], result["description"]) for result in results]


@pytest.fixture
def locations(engine):
    load_addresses(
        engine,
        "us-nyc",
        [
            ("350 5th Avenue", "Manhattan", "10118", 40.748, -73.985),
            ("400 5th Avenue", "Manhattan", "10018", 40.750, -73.984),
            ("350 5th Avenue", "Brooklyn", "11215", 40.671, -73.984),
            ("352 5th Avenue", "Brooklyn", "11215", 40.670, -73.985),
            ("354 5th Avenue", "Brooklyn", "11215", 40.669, -73.986),
            ("10 West 57th Street", "Manhattan", "10019", 40.763, -73.975),
            ("10 EAST 57 STREET", "Manhattan", "10022", 40.762, -73.973),
            ("8 Saint Marks Place", "Manhattan", "10014-2210", 40.729, -73.989),
            ("40-24 Main Street", "Queens", "11354", 40.759, -73.830),
            ("5 Logan Street", "Brooklyn", "11208", 40.685, -73.880),
        ],
    )
    load_addresses(
        engine, "us-chicago", [("801 N Milwaukee Ave", "Chicago", "60642", 41.9, -87.66)]
    )
    load_addresses(
        engine,
        "gb-london",
        [
            ("3 Mare Street", "Hackney", "E8 1AB", 51.546, -0.055),
            ("9 Mare Street", "Hackney", "E8 1HR", 51.547, -0.056),
            ("2 High Street", "Bromley", "SE20 7AA", 51.415, -0.055),
            ("2 High Street", "Bromley", "BR6 0AA", 51.375, 0.097),
        ],
    )
    load_boundaries(engine, "us-chicago", create_chicago_features("LOGAN SQUARE", "LAKE VIEW"))
    soho = create_feature("us-nyc", 0, ntaname="SoHo-Little Italy", boroname="Manhattan")
    load_boundaries(engine, "us-nyc", [soho])


@pytest.mark.usefixtures("locations")
class TestQueries:
    def test_spellings_find_the_same_location(self, client):
        queries_by_result = {
            ("neighborhood", "Logan Square"): [
                "logan square",
                "Logan Sq.",
                "logan squ",
                "logan square, chicago",
            ],
            ("neighborhood", "Lake View"): ["lake view", "lakeview", "the lake view"],
            ("neighborhood", "SoHo-Little Italy"): ["soho", "little italy", "italy"],
            ("street", "5th Avenue"): ["5th ave", "fifth avenue", "5 av", "5th aven", "fift", "5t"],
            ("street", "West 57th Street"): [
                "W 57 St",
                "west 57th",
                "w. 57th street, new york, ny",
            ],
            ("street", "Saint Marks Place"): ["st marks", "St. Mark’s Pl", "sain"],
            ("street", "N Milwaukee Ave"): [
                "milwaukee",
                "milwaukee av",
                "north milw",
                "milwaukee chicago",
            ],
            ("neighborhood", "New York City"): ["new york"],
            ("postcode", "10014"): ["10014", "10014-2210", "new york ny 10014"],
            ("postcode", "E8 1"): ["e8 1", "E81", "e8 1a", "E8 1ZZ"],
            ("postcode", "E8 1AB"): ["E81AB", "e8 1ab", "London E8 1AB"],
            ("address", "40-24 Main Street"): ["40-24 main st"],
            ("address", "801 N Milwaukee Ave"): [
                "801 milwaukee",
                "801 N Milwaukee Ave #2, Chicago, IL 60642",
            ],
            ("address", "3 Mare Street"): ["Flat 2, 3 Mare St, Hackney, London E8 1AB"],
        }
        expected = {query: key for key, queries in queries_by_result.items() for query in queries}

        first_results = {query: geocode(client, query)[0] for query in expected}

        assert {
            query: (item["kind"], item["name"]) for query, item in first_results.items()
        } == expected

    def test_address_is_a_point(self, client):
        assert geocode(client, "350 5th ave new york")[0] == {
            "kind": "address",
            "name": "350 5th Avenue",
            "description": "Manhattan, New York City",
            "areaId": "us-nyc",
            "bbox": [-73.985, 40.748, -73.985, 40.748],
        }

    def test_unknown_number_uses_a_neighbor(self, client):
        [result] = geocode(client, "390 5th ave manhattan")

        assert (result["name"], result["bbox"][1]) == ("Near 390 5th Avenue", 40.750)

    def test_distant_number_falls_back_to_the_street(self, client):
        assert list_labels(geocode(client, "9000 5th ave manhattan")) == [FIFTH_AVENUE_MANHATTAN]

    def test_same_named_streets_in_two_boroughs_are_separate(self, client):
        expected_labels = [FIFTH_AVENUE_BROOKLYN, FIFTH_AVENUE_MANHATTAN]

        assert list_labels(geocode(client, "5th ave")) == expected_labels

    def test_same_named_streets_in_one_borough_are_separate(self, client):
        assert sorted(list_labels(geocode(client, "high street"))) == [
            ("High Street", "Bromley BR6, Greater London"),
            ("High Street", "Bromley SE20, Greater London"),
        ]

    def test_postcode_selects_among_same_named_streets(self, client):
        assert list_labels(geocode(client, "2 high street br6 0aa")) == [
            ("2 High Street", "Bromley BR6, Greater London"),
            ("BR6 0AA", "Bromley, Greater London"),
        ]

    def test_direction_excludes_the_opposite_street(self, client):
        assert [result["name"] for result in geocode(client, "e 57 st")] == ["East 57th Street"]

    @pytest.mark.parametrize(
        ("area_id", "expected_names"),
        [
            ("us-nyc", ["Logan Street", "Logan Square"]),
            ("us-chicago", ["Logan Square", "Logan Street"]),
        ],
    )
    def test_area_is_preferred_but_does_not_limit(self, client, area_id, expected_names):
        assert [result["name"] for result in geocode(client, "logan", area_id)] == expected_names

    def test_text_that_names_no_location_finds_nothing(self, client):
        for query in ("atlantis", "%%", "__", "\0\0", "'; --", "9" * 200, "milwaukee brewers"):
            assert geocode(client, query) == [], query


@pytest.mark.parametrize("query", ["alder street", "10014"])
def test_mislocated_point_does_not_stretch_the_box(engine, client, query):
    points = [(40.730, -74.004), (40.731, -74.003), (40.732, -74.002), (40.88, -73.85)]
    addresses = [("12 Alder Street", "Manhattan", "10014", *point) for point in points]
    load_addresses(engine, "us-nyc", addresses)

    assert [result["bbox"] for result in geocode(client, query)] == [
        [-74.004, 40.73, -74.002, 40.732]
    ]


def test_postcode_spans_adjacent_partitions(engine, client):
    points = {"hackney": (51.546, -0.075), "islington": (51.547, -0.078), "sutton": (51.36, -0.19)}
    for borough, point in points.items():
        addresses = [("1 Alder Road", borough, "E8 1AB", *point)] * (
            1 if borough == "sutton" else 2
        )
        load_addresses(engine, "gb-london", addresses, partition_id=borough)

    result = geocode(client, "e8")[0]

    assert (result["name"], result["bbox"]) == ("E8", [-0.078, 51.546, -0.075, 51.547])


def test_british_street_continues_across_boroughs(engine, client):
    for borough, lng in (("camden", -0.130), ("westminster", -0.133)):
        addresses = [("1 Alder Street", "London", "W1D 1AA", 51.516, lng)]
        load_addresses(engine, "gb-london", addresses, partition_id=borough)

    [result] = geocode(client, "alder street")

    assert result["bbox"] == [-0.133, 51.516, -0.130, 51.516]


def test_whole_name_precedes_a_longer_name(engine, client):
    load_boundaries(engine, "us-chicago", create_chicago_features("EAST PULLMAN", "PULLMAN"))

    assert [result["name"] for result in geocode(client, "pullman")] == ["Pullman", "East Pullman"]


def test_town_is_found_from_its_places(engine, client):
    load_addresses(engine, "us-nyc", [("1 Alder Street", "Brooklyn", None, 40.68, -73.95)] * 10)

    assert list_labels(geocode(client, "brookl")) == [("Brooklyn", "New York City")]


def test_street_disappears_with_its_last_place(engine, client):
    load_addresses(engine, "us-nyc", [("1 Alder Street", "Manhattan", None, 40.73, -74.0)])

    load_addresses(engine, "us-nyc", [("1 Birch Street", "Manhattan", None, 40.73, -74.0)])

    assert geocode(client, "alder") == []


@pytest.mark.parametrize(
    ("params", "parameter_name"),
    [
        ({}, "q"),
        ({"q": " a "}, "q"),
        ({"q": "a" * 201}, "q"),
        ({"q": "soho", "areaId": "x"}, "areaId"),
    ],
)
def test_invalid_parameter_is_named(client, params, parameter_name):
    response = client.get("/geocode", params=params)

    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"query.{parameter_name}:")


def test_description_does_not_repeat_the_city(client, engine):
    address = ("3 Mare Street", "Hackney, London", "E8 1AB", 51.546, -0.055)
    load_addresses(engine, "gb-london", [address])

    assert list_labels(geocode(client, "mare st")) == [("Mare Street", "Hackney, London E8")]
