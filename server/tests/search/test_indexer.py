from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from placard.search.indexer import reindex_places
from placard.search.models import SearchEntry, SearchName
from tests.support.boundaries import create_chicago_features, get_cell_center, load_boundaries
from tests.support.database import fetch_rows
from tests.support.places import create_place_record, load_places
from tests.support.search import fetch_ids, fetch_names, load_names


def fetch_name_totals(engine):
    with engine.connect() as connection:
        names = connection.execute(select(SearchName))
        return {row.name: (row.place_count, sorted(row.area_ids)) for row in names}


def test_renamed_place_is_found_only_by_new_name(client, engine):
    load_names(engine, "Fig Bar")
    load_names(engine, "Marlow Noodles")

    assert fetch_names(client, "marlow") == ["Marlow Noodles"]
    assert fetch_names(client, "fig bar") == []


def test_removed_branch_leaves_the_others(client, engine):
    load_names(engine, "Fig Bar", "Fig Bar")
    load_names(engine, "Fig Bar")

    assert fetch_ids(client, "fig") == ["nyc-1"]


def test_name_totals_follow_removals(engine):
    load_names(engine, "Marlow", "Fig Bar", "Quince")
    load_names(engine, "Fig Bar", "Fig Bar", area_id="us-boston")
    load_names(engine, "Marlow")

    assert fetch_name_totals(engine) == {"marlow": (1, ["us-nyc"]), "fig bar": (2, ["us-boston"])}


def test_concurrent_loads_share_names(engine):
    area_ids = ["us-austin", "us-boston", "us-nyc"]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda id: load_names(engine, "Fig Bar", area_id=id), area_ids))

    assert fetch_name_totals(engine) == {"fig bar": (3, area_ids)}


def test_load_and_reindex_create_the_same_entries(engine):
    load_boundaries(engine, "us-chicago", create_chicago_features("LOOP"))
    records = [
        create_place_record(
            "1", alternative_names=("Fig Bar",), coordinates=get_cell_center("us-chicago", 0)
        ),
        create_place_record("2", is_food_shop=True, coordinates=None),
    ]
    load_places(engine, "us-chicago", records)
    loaded_entries = fetch_rows(engine, SearchEntry)

    with engine.begin() as connection:
        reindex_places(connection, ["chicago-1", "chicago-2"])

    assert fetch_rows(engine, SearchEntry) == loaded_entries
