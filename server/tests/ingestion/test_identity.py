import pytest

from placard.geometry import Coordinates
from tests.support.database import fetch_places
from tests.support.places import create_place_record, load_places


def create_record(key, **overrides):
    return create_place_record(key, **({"name": "Moss & Rye", "postcode": "M1 1AA"} | overrides))


def load_in_sequence(engine, *feeds, area_id="gb-manchester"):
    """Load each feed, and return the current key of each place ID."""
    for records in feeds:
        load_places(engine, area_id, records)
    return {place.id: place.source_record_id for place in fetch_places(engine).values()}


def test_reissued_key_keeps_the_place_id(engine):
    reissued = create_record("2", name="MOSS AND RYE", postcode="m11aa", street_address="Unit 4")

    assert load_in_sequence(engine, [create_record("1")], [reissued]) == {"fsa-1": "2"}


def test_id_survives_a_second_reissue(engine):
    feeds = [[create_record(key)] for key in "123"]

    assert load_in_sequence(engine, *feeds) == {"fsa-1": "3"}


def test_reload_after_a_reissue_changes_nothing(engine):
    located = create_record("1", coordinates=Coordinates(53.48, -2.24))
    load_in_sequence(engine, [located], [create_record("2")])

    changes = load_places(engine, "gb-manchester", [create_record("2")])

    assert changes.change_count == 0
    assert fetch_places(engine)["fsa-1"].lat == 53.48


@pytest.mark.parametrize("difference", [{"name": "Fern Grill"}, {"postcode": "M2 2BB"}])
def test_different_business_gets_its_own_id(engine, difference):
    feeds = [create_record("1")], [create_record("2", **difference)]

    assert load_in_sequence(engine, *feeds) == {"fsa-2": "2"}


def test_two_successors_are_ambiguous(engine):
    feeds = [create_record("1")], [create_record("2"), create_record("3")]

    assert load_in_sequence(engine, *feeds) == {"fsa-2": "2", "fsa-3": "3"}


def test_two_predecessors_are_ambiguous(engine):
    feeds = [create_record("1"), create_record("2")], [create_record("3")]

    assert load_in_sequence(engine, *feeds) == {"fsa-3": "3"}


def test_name_without_an_address_identifies_nothing(engine):
    feeds = [[create_record(key, postcode=None, street_address="")] for key in "12"]

    assert load_in_sequence(engine, *feeds) == {"fsa-2": "2"}


def test_place_that_is_still_listed_keeps_its_id(engine):
    feeds = [create_record("1")], [create_record("2"), create_record("1")]

    assert load_in_sequence(engine, *feeds) == {"fsa-1": "1", "fsa-2": "2"}


@pytest.mark.parametrize(
    ("difference", "expected_id"),
    [
        ({"street_address": "12 ALDER STREET"}, "los-angeles-1"),
        ({"street_address": "90 Alder Street"}, "los-angeles-2"),
        ({"locality": "Pomona"}, "los-angeles-2"),
    ],
)
def test_us_places_match_by_street_address(engine, difference, expected_id):
    feeds = [create_record("1")], [create_record("2", **difference)]

    assert load_in_sequence(engine, *feeds, area_id="us-los-angeles") == {expected_id: "2"}


def test_returning_key_does_not_collide_with_the_kept_id(engine):
    both = [create_record("1", name="Fern Grill"), create_record("2")]

    keys = load_in_sequence(engine, [create_record("1")], [create_record("2")], both, both)

    assert keys == {"fsa-1": "2", "fsa-1_2": "1"}


def test_returning_key_does_not_take_the_id_of_a_place_removed_with_it(engine):
    feeds = [create_record("1")], [create_record("2")], [create_record("1", name="Fern Grill")]

    assert load_in_sequence(engine, *feeds) == {"fsa-1_2": "1"}


def test_reverted_reissue_keeps_the_place_id(engine):
    feeds = [[create_record(key)] for key in "121"]

    assert load_in_sequence(engine, *feeds) == {"fsa-1": "1"}


def test_key_listed_by_two_authorities_gives_two_places(engine):
    load_places(engine, "gb-london", [create_record("1")])

    assert load_in_sequence(engine, [create_record("1")]) == {"fsa-1": "1", "fsa-1_2": "1"}
