"""The lists are serialized without their response models, so these tests compare the two."""

import pytest

from placard.geometry import Coordinates
from placard.places.schemas import NearbyPlaceList, PlaceList
from tests.support.places import create_place_record, load_places


@pytest.mark.parametrize(
    ("path", "model"),
    [
        ("/places?q=juniper", PlaceList),
        ("/places?bbox=-75,40,-73,41", PlaceList),
        ("/places/nearby?lat=40.73&lng=-74", NearbyPlaceList),
    ],
)
def test_list_equals_the_serialization_of_its_model(client, engine, path, model):
    load_places(engine, "us-nyc", [create_place_record(coordinates=Coordinates(40.73, -74.001))])

    body = client.get(path).json()

    assert len(body["places"]) == 1
    assert model.model_validate(body).model_dump(mode="json", by_alias=True) == body
