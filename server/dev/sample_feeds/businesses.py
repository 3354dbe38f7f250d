"""The seeded population of one area."""

import datetime
import itertools
from random import Random

from dev.sample_feeds import names
from dev.sample_feeds.histories import create_history
from dev.sample_feeds.known_places import KNOWN_PLACES
from dev.sample_feeds.records import Address, Business, Outcome, SampleArea
from dev.sample_feeds.streets import create_address

OUTCOME_PERCENTAGES = {
    Outcome.GOOD: 77,
    Outcome.FAIR: 9,
    Outcome.POOR: 4,
    Outcome.CLOSED: 1,
    Outcome.PENDING: 3,
    Outcome.NOT_RATED: 2,
    Outcome.NOT_INSPECTED: 4,
}
# The businesses within camera range of the center, which show every verdict in a short list.
CENTRAL_OUTCOMES = (
    *(Outcome.GOOD, Outcome.FAIR, Outcome.GOOD, Outcome.GOOD, Outcome.POOR),
    *(Outcome.GOOD, Outcome.GOOD, Outcome.FAIR, Outcome.NOT_INSPECTED, Outcome.GOOD),
) * 2
GOLDEN_ANGLE = 137.5

# Special cases, by business index.
FOOD_HALL_INDEXES = range(30, 36)
SHARED_BUILDING_INDEXES = range(41, 60, 2)
CHAIN_INDEXES = range(60, 74)
UNLOCATED_INDEXES = range(80, 88)
OLD_INSPECTION_INDEXES = range(90, 98)


def create_businesses(area: SampleArea, today: datetime.date) -> list[Business]:
    random = Random(area.id)
    inspection_ids = itertools.count(1_000_001)
    known_places = [place for place in KNOWN_PLACES if place.area_id == area.id]
    addresses = create_addresses(area, random)
    outcomes = list_outcomes(random, area.business_count)
    businesses = []
    for index, (name, cuisine) in enumerate(names.sample_names(random, area.business_count)):
        record_id, outcome = area.record_id_pattern.format(index), outcomes[index]
        age_in_days, earlier_cycle_count = random.randint(3, 330), random.randint(1, 3)
        if index < len(known_places):
            _, record_id, name, cuisine, outcome, age_in_days = known_places[index]
            earlier_cycle_count = 4
        elif index in CHAIN_INDEXES:
            name, cuisine = names.CHAIN_NAME, names.COFFEE
        elif index in OLD_INSPECTION_INDEXES:
            age_in_days += 3 * 366
        latest_date = today - datetime.timedelta(days=age_in_days)
        history = create_history(random, inspection_ids, outcome, latest_date, earlier_cycle_count)
        businesses.append(
            Business(record_id, name, cuisine, addresses[index], outcome, latest_date, history)
        )
    return businesses


def list_outcomes(random: Random, business_count: int) -> list[Outcome]:
    """Shuffle exact proportions instead of sampling, so that rare outcomes always occur."""
    outcomes = [outcome for outcome, count in OUTCOME_PERCENTAGES.items() for _ in range(count)]
    random.shuffle(outcomes)
    remaining_count = business_count - len(CENTRAL_OUTCOMES)
    return [*CENTRAL_OUTCOMES, *itertools.islice(itertools.cycle(outcomes), remaining_count)]


def create_addresses(area: SampleArea, random: Random) -> list[Address]:
    addresses: list[Address] = []
    for index in range(area.business_count):
        if index in FOOD_HALL_INDEXES or index in SHARED_BUILDING_INDEXES:
            addresses.append(addresses[-1])
            continue
        if index < len(CENTRAL_OUTCOMES):
            distance = 35.0 + 5 * index
        else:
            distance = random.triangular(185, 1450, 185)
        address = create_address(area, random, index * GOLDEN_ANGLE, distance)
        if index in UNLOCATED_INDEXES:
            address = address._replace(coordinates=None)
        addresses.append(address)
    return addresses
