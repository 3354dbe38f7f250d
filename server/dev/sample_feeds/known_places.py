"""Sample places with a fixed ID, name and result, for acceptance tests and screenshots."""

from typing import NamedTuple

from dev.sample_feeds import names
from dev.sample_feeds.records import Cuisine, Outcome


class KnownPlace(NamedTuple):
    area_id: str
    record_id: str
    """The place ID is `<source ID>-<record_id>`."""
    name: str
    cuisine: Cuisine
    outcome: Outcome
    age_in_days: int = 45
    """Of the latest inspection."""


# The places of an area replace its first generated businesses, which are within 150 m of its
# center. They are therefore in the central neighborhood: West Village, Loop, Downtown, Soho.
KNOWN_PLACES = (
    KnownPlace("us-nyc", "50800001", "Marlowe's Noodle House", names.NOODLES, Outcome.FAIR),
    KnownPlace("us-nyc", "50800002", "Gilded Pigeon Diner", names.AMERICAN, Outcome.POOR, 20),
    KnownPlace("us-nyc", "50800003", "Juniper Finch Coffee", names.COFFEE, Outcome.GOOD, 80),
    KnownPlace("us-nyc", "50800004", "Lucky Anchor Pizza", names.PIZZA, Outcome.CLOSED, 6),
    KnownPlace("us-nyc", "50800005", "Café Zéphyrine", names.COFFEE, Outcome.PENDING, 14),
    KnownPlace(
        "us-nyc",
        "50800006",
        "Aunt Philomena's Original Wood-Fired Kitchen, Oyster Counter & Late Night Supper Club",
        names.AMERICAN,
        Outcome.GOOD,
        1300,
    ),
    KnownPlace("us-chicago", "2800001", "Windlass Beef & Dogs", names.SANDWICHES, Outcome.GOOD),
    KnownPlace("us-austin", "12800001", "Bluebonnet Ember Barbecue", names.AMERICAN, Outcome.GOOD),
    KnownPlace("gb-london", "8100001", "Saffron Wharf Kebab House", names.GRILL, Outcome.GOOD, 60),
    KnownPlace("gb-london", "8100002", "Thimble & Thyme", names.AMERICAN, Outcome.NOT_INSPECTED),
)
