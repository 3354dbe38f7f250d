import pytest

from tests.support.search import fetch_ids, fetch_names, fetch_page, load_names


def test_orders_by_kind_of_match(client, engine):
    expected = ["Fig Table", "The Fig Table", "Fig Table Soho", "Fog Table", "Old Fig Table"]
    load_names(engine, *reversed(expected))

    assert fetch_names(client, "fig table") == expected


def test_short_query_prefers_whole_word_to_misspelling(client, engine):
    load_names(engine, "Fog", "Old Fig")

    assert fetch_names(client, "fig") == ["Old Fig", "Fog"]


def test_prefix_prefers_chain(client, engine):
    load_names(engine, "Wokman", *["Wokwright"] * 30)

    assert fetch_names(client, "wo", limit=1) == ["Wokwright"]


def test_prefix_prefers_same_spacing(client, engine):
    load_names(engine, "Figaro", "Fig Arbor")

    assert fetch_names(client, "fig a") == ["Fig Arbor", "Figaro"]


def test_chain_does_not_hide_equally_similar_name(client, engine):
    load_names(engine, *["Marlin"] * 30, "Marlow")

    assert fetch_names(client, "marliw", limit=2) == ["Marlin", "Marlow"]


@pytest.mark.parametrize("query", ["fig table", "fig ta", "table", "fig tible", "table alder"])
def test_restaurant_precedes_food_shop(client, engine, query):
    shop = {"name": "Fig Table", "is_food_shop": True}
    load_names(engine, shop, shop, "Fig Table")

    assert fetch_ids(client, query)[0] == "nyc-3"


def test_displayed_name_precedes_alternative_name(client, engine):
    load_names(engine, {"name": "Marlow", "alternative_names": ("Fig Bar",)}, "Fig Bar")

    assert fetch_names(client, "fig bar") == ["Fig Bar", "Marlow"]


def test_whole_street_precedes_longer_street(client, engine):
    streets = ["1 North Alder Road", "2 Alder Road"]
    load_names(engine, *({"name": "Fig Bar", "street_address": street} for street in streets))

    assert fetch_ids(client, "fig bar alder rd") == ["nyc-2", "nyc-1"]


@pytest.mark.parametrize(("pattern", "best"), [("Grill {}", "Grills"), ("{} Grill", "Z Grill")])
def test_best_match_for_common_word_survives_cap(client, engine, pattern, best):
    load_names(engine, *(pattern.format(f"A{number}") for number in range(300)), best)

    assert fetch_names(client, "grill", limit=1) == [best]


def test_area_filter_applies_before_cap(client, engine):
    load_names(engine, *(f"Grill {number}" for number in range(100)), *["Grill House"] * 30)
    load_names(engine, "Grill House", "Old Grill", area_id="us-boston")

    assert fetch_ids(client, "grill", areaId="us-boston", limit=2) == ["boston-1", "boston-2"]


@pytest.mark.parametrize("query", ["quince", "quinca", "quince alder", "quinse aldre"])
def test_pages_have_no_repeats_or_gaps(client, engine, query):
    aliased = {"name": "Quince Co", "alternative_names": ("Quince 1", "Quinces", "Old Quince")}
    names = ["Quince", "The Quince", "Quince Bar", "Quinne", "Old Quince", "Qu Ince", aliased]
    load_names(engine, *names * 9)
    expected = fetch_ids(client, query, limit=100)

    pages = [fetch_ids(client, query, limit=4, offset=offset) for offset in range(0, 72, 4)]

    assert len(set(expected)) == len(expected) > 20
    assert [place_id for page in pages for place_id in page] == expected


def test_page_past_the_end_does_not_continue_with_respelled_words(client, engine):
    load_names(engine, "Old Quince Table", *["New Quints Table"] * 3, *["New Quinne Table"] * 3)

    assert fetch_names(client, "quince", offset=1) == []


def test_truncated_tells_whether_more_places_match(client, engine):
    load_names(engine, *["Fig Bar"] * 3)

    assert fetch_page(client, "fig", limit=2)["truncated"]
    assert not fetch_page(client, "fig", limit=3)["truncated"]
