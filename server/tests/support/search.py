"""Loading fictional names and searching for them over HTTP."""

from tests.support.places import create_place_record, load_places


def load_names(engine, *places, area_id="us-nyc"):
    """Load one place per argument, a name or a dictionary of fields, with the keys 1, 2, ..."""
    records = [
        create_place_record(str(key), **({"name": place} if isinstance(place, str) else place))
        for key, place in enumerate(places, start=1)
    ]
    load_places(engine, area_id, records)


def fetch_page(client, query, path="/places", **parameters):
    response = client.get(path, params={"q": query, **parameters})
    assert response.status_code == 200
    return response.json()


def fetch_names(client, query, **parameters):
    return [place["name"] for place in fetch_page(client, query, **parameters)["places"]]


def fetch_ids(client, query, **parameters):
    return [place["id"] for place in fetch_page(client, query, **parameters)["places"]]
