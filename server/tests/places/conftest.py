import pytest

from tests.support.places import create_place_record, load_places


@pytest.fixture
def fetch_detail(client, engine):
    """Return a function that loads one place into an area and returns its detail."""

    def load_and_fetch(area_id, **overrides):
        changes = load_places(engine, area_id, [create_place_record(**overrides)])
        response = client.get(f"/places/{changes.added_ids[0]}")
        assert response.status_code == 200
        return response.json()

    return load_and_fetch
