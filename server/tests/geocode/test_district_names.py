import pytest

from tests.support.boundaries import create_feature, get_cell_box, get_cell_center, load_boundaries
from tests.support.search import fetch_ids, load_names


@pytest.fixture(autouse=True)
def wards(engine):
    features = [
        create_feature("gb-london", column, WD26NM=name, LAD26NM="Westminster")
        for column, name in enumerate(["West End", "Marylebone"])
    ]
    load_boundaries(engine, "gb-london", features)


def test_borough_spans_its_wards(client):
    [result] = client.get("/geocode", params={"q": "westminster"}).json()["results"]

    expected_bbox = [*get_cell_box("gb-london", 0)[:2], *get_cell_box("gb-london", 1)[2:]]
    assert result["name"] == "Westminster"
    assert result["bbox"] == pytest.approx(expected_bbox)


def test_informal_name_finds_its_ward(client):
    [result] = client.get("/geocode", params={"q": "soho"}).json()["results"]

    assert result["name"] == "West End (Soho)"


def test_informal_name_selects_a_branch(client, engine):
    branches = [
        {"name": "Juniper Table", "coordinates": get_cell_center("gb-london", column)}
        for column in (1, 0)
    ]
    load_names(engine, *branches, area_id="gb-london")

    assert fetch_ids(client, "juniper table soho") == ["fsa-2"]
