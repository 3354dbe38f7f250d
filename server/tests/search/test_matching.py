import pytest
from sqlalchemy import update

from placard.models import Neighborhood, Place
from placard.search.indexer import reindex_places
from tests.support.search import fetch_ids, fetch_names, fetch_page, load_names


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Juniper Table", "JUNIPER TABLE"),
        ("Juniper Table", "ju"),
        ("Juniper Table", "juniper tab"),
        ("Juniper Table", "junipertable"),
        ("JuniperTable", "juniper table"),
        ("Juniper Table", "table juniper"),
        ("Old Juniper Table", "juniper old table"),
        ("Old Juniper Table", "table"),
        ("Old Juniper Table", "juni"),
        ("Zelda's Crêpes", "zelda’s crepes"),
        ("Salt & Ember", "salt and ember"),
        ("Salt and Ember", "salt+ember"),
        ("Salt & Ember", "salt 'n' ember"),
        ("The Copper Heron", "copper heron"),
        ("The Copper Heron", "cop"),
        ("Copper Heron", "the copper heron"),
        ("Copper Heron, The", "the copper heron"),
        ("Copper Heron", "copper heron ltd"),
        ("Alder St. Bagels", "alder street bagels"),
        ("Saint Orla's", "st orlas"),
        ("9-Twelve", "9 twelve"),
        ("9-Twelve", "9-12"),
        ("9-12", "nine twelve"),
        ("Smørrebrød Haus", "smorrebrod"),
        ("金蓮花餐廳", "蓮花"),
        ("달빛식당", "달빛 식당"),
        ("चाँदनी रसोई", "रसोई"),
        ("Чайная Берёзка", "березка"),
        ("Q8", "q8"),
        ("100% Quince", "100%"),
    ],
)
def test_finds_name(client, engine, name, query):
    load_names(engine, name, "Marlow Noodles")

    assert fetch_names(client, query) == [name]


@pytest.mark.parametrize("name", ["Ozu's", "Fig Bar", "The Elm Cafe"])
def test_finds_name_after_any_single_edit(client, engine, name):
    load_names(engine, name, "Marlow Noodles")
    splits = [(name[:index], name[index:]) for index in range(len(name))]
    queries = {
        query
        for head, tail in splits
        for query in (
            head + "x" + tail,
            head + tail[1:],
            head + "x" + tail[1:],
            head + tail[1:2] + tail[0] + tail[2:],
        )
    }

    assert [query for query in queries if fetch_names(client, query) != [name]] == []


@pytest.mark.parametrize(
    "query",
    [
        "junper",
        "ujniper",
        "junper tabel",
        "junper alder street",
        "juniper aldre stret",
        "juniper alder stre",
        "juniper al",
        "junipertable alder",
        "juni per alder",
        "old juniper x table",
    ],
)
def test_respells_words_when_nothing_matches(client, engine, query):
    load_names(engine, "Old Juniper Table", "Marlow Noodles")

    assert fetch_names(client, query) == ["Old Juniper Table"]


def test_misspelled_name_finds_branches_with_longer_names(client, engine):
    load_names(engine, "Wokwright Soho", "Wokwright")

    assert fetch_names(client, "wokwrigt") == ["Wokwright", "Wokwright Soho"]


def test_finds_place_once_by_any_of_its_names(client, engine):
    load_names(engine, {"name": "Fig Bar", "alternative_names": ("Fig Holdings LLC",)})

    assert fetch_names(client, "fig holdings") == ["Fig Bar"]
    assert fetch_names(client, "fig") == ["Fig Bar"]


@pytest.mark.parametrize(
    "query",
    [
        "fig bar 40 w 5th st",
        "fig bar west fifth street",
        "5th st fig",
        "fig bar zz1 2nd",
        "fig bar ZZ12ND",
        "fig zz1",
        "fig eastvale",
    ],
)
def test_address_selects_branch(client, engine, query):
    branch = {"street_address": "40 WEST 5 STREET", "locality": "Eastvale", "postcode": "ZZ1 2ND"}
    load_names(engine, "Fig Bar", {"name": "Fig Bar", **branch})

    assert fetch_ids(client, query) == ["nyc-2"]


def test_neighborhood_selects_branch(client, engine):
    load_names(engine, "Fig Bar", "Fig Bar")
    boundary = "SRID=4326;MULTIPOLYGON(((0 0, 0 1, 1 1, 0 0)))"
    bounds = {"west": 0, "south": 0, "east": 1, "north": 1}
    with engine.begin() as connection:
        connection.execute(
            Neighborhood.__table__.insert().values(
                id="quay", area_id="us-nyc", name="Heron Quay", boundary=boundary, **bounds
            )
        )
        connection.execute(update(Place).where(Place.id == "nyc-2").values(neighborhood_id="quay"))
        reindex_places(connection, ["nyc-2"])

    assert fetch_ids(client, "fig heron quay") == ["nyc-2"]


def test_area_name_selects_branch(client, engine):
    load_names(engine, "Fig Bar")
    load_names(engine, "Fig Bar", area_id="us-chicago")

    assert fetch_ids(client, "fig chicago") == ["chicago-1"]


def test_address_alone_is_no_match(client, engine):
    load_names(engine, {"name": "Fig Bar", "street_address": "12 Alder Street"})

    assert fetch_names(client, "12 alder street") == []


@pytest.mark.parametrize("query", ["?!", "🍕🍕", "%%", "__", "&&", "\0\0", "':*", "\\\\", "™️ ❤️"])
def test_query_without_letters_or_digits_matches_nothing(client, engine, query):
    load_names(engine, "Andes Table", "TM Grill", "?!")

    assert fetch_page(client, query) == {"places": [], "truncated": False}


@pytest.mark.parametrize(
    "query", ["fig:* | !bar", "(fig <-> 'bar", "fig%bar", "fig_bar", "fig\0bar"]
)
def test_operators_are_separators(client, engine, query):
    load_names(engine, "Fig Bar", "Fig Grill")

    assert fetch_names(client, query) == ["Fig Bar"]


def test_name_longer_than_the_indexed_length_is_found(client, engine):
    name = "Quince & " * 50 + "Fig"
    load_names(engine, name)

    assert fetch_names(client, name[:200]) == [name]
