"""Fictional business names, built from words that suit each cuisine."""

from random import Random

from dev.sample_feeds.records import BusinessType, Cuisine


def split_options(text: str) -> tuple[str, ...]:
    return tuple(text.split("|"))


def define_cuisine(
    label: str, business_type: BusinessType, prefixes: str, patterns: str
) -> Cuisine:
    return Cuisine(label, business_type, split_options(prefixes), split_options(patterns))


AMERICAN = define_cuisine(
    "American",
    BusinessType.RESTAURANT,
    "Copper Heron|Hollis & Vane|Tin Lantern|Wren & Barley|Old Pewter|Quince|Salt Meadow|Larkspur|"
    "Ember & Rye|Birchlight|Odette Gray|Fennimore|Slate Orchard|Northwick|Harlow Finn|Two Magpies",
    "{}|{} Kitchen|{} Grill|{} Diner|{} Supper Club|{} Chophouse|{} Bistro",
)
ITALIAN = define_cuisine(
    "Italian",
    BusinessType.RESTAURANT,
    "Velluto|Zia Ornella|Fiordaliso|Tre Rondini|Lucciola|Nonno Elio|Belcastro|Mezzaluna Blu|"
    "Ginestra|Pettirosso|Vento Caldo|Orsolina",
    "Trattoria {}|Osteria {}|{}|{} Cucina|{} Pasta Fresca",
)
NOODLES = define_cuisine(
    "Chinese",
    BusinessType.RESTAURANT,
    "Jade Sparrow|Paper Crane|Auntie Lian's|Nine Bridges|Plum Rain|Little Ginkgo|Red Kite|"
    "Lotus Ferry|Uncle Bo's|Bamboo Moon|Silver Carp|Peony Gate",
    "{} Dumplings|{} Noodle Shop|{} Hot Pot|{} Dim Sum|{} Szechuan",
)
JAPANESE = define_cuisine(
    "Japanese",
    BusinessType.RESTAURANT,
    "Kogarashi|Yuzuriha|Hotarubi|Minamo|Tsubame|Akanezora|Kirisame|Nagisa|Koharu|Shiokaze",
    "{} Sushi|Ramen {}|Izakaya {}|{} Udon|{} Yakitori",
)
MEXICAN = define_cuisine(
    "Mexican",
    BusinessType.RESTAURANT,
    "El Colibri Azul|Dona Chayo|La Milpa Alta|Tres Nopales|Luna Roja|El Faro Viejo|Las Golondrinas|"
    "Tio Fermin|Flor de Sal|Sol de Barro",
    "Taqueria {}|{}|{} Cocina|Mariscos {}",
)
INDIAN = define_cuisine(
    "Indian",
    BusinessType.RESTAURANT,
    "Cardamom Yard|Monsoon Post|Peacock Lane|Amber Tiffin|Neem Tree|Indigo Ghat|Mango Veranda|"
    "Marigold Mill|Clove & Copper|Tamarind Ferry",
    "{}|{} Tandoor|{} Dosa House|{} Biryani",
)
COFFEE = define_cuisine(
    "Coffee/Tea",
    BusinessType.CAFE,
    "Slow Otter|Early Moth|Foxglove|Half Past Six|Inkwell|Morning Ferry|Pocket Watch|Low Tide|"
    "Marmalade Cat|Third Stair|Bramble|Paper Boat|Sleepy Badger|Honey & Flint|Drizzle|Good Omen",
    "{} Coffee|{} Espresso|{} Cafe|Cafe {}|{} Coffee Roasters|{} Tea Room",
)
PIZZA = define_cuisine(
    "Pizza",
    BusinessType.TAKEAWAY,
    "Big Enzo's|Cousin Sal's|Crooked Oven|Midnight Basil|Rocco & Pia's|Red Moped|Corner Coal|"
    "Dough Parade|Mama Tilde's|Flying Olive",
    "{} Pizza|{} Pizzeria|{} Slice Shop|{} Pizza To Go",
)
GRILL = define_cuisine(
    "Middle Eastern",
    BusinessType.TAKEAWAY,
    "Cedar Smoke|Sumac Street|Golden Skewer|Pomegranate Hill|Blue Caravan|Olive & Ash|Za'atar Moon|"
    "Sesame Gate|Little Levant|Charcoal Fig",
    "{} Kebab|{} Shawarma|{} Falafel|{} Chicken",
)
SANDWICHES = define_cuisine(
    "Sandwiches",
    BusinessType.TAKEAWAY,
    "Pickle & Crumb|Hungry Walrus|Mustard Row|Dagny's|Tall Order|Rye Society|Lunch Whistle|"
    "O'Dwyer's|Brown Paper|Second Helping",
    "{} Sandwiches|{} Deli|{} Bagels|{} Burgers",
)
BAR = define_cuisine(
    "Irish",
    BusinessType.BAR,
    "Crooked Compass|Drowsy Fox|Brass Thistle|Hare & Ladder|Velvet Crow|Tipsy Lamplighter|"
    "Rusty Sextant|Owl & Anvil|Wandering Goose|Three Bellows",
    "The {}|{} Tavern|{} Taproom",
)
FOOD_SHOP = define_cuisine(
    "Other",
    BusinessType.FOOD_SHOP,
    "Greenbarrow|Penny Orchard|Four Corners|Harvest Crate|Sunny Side|Tolliver's|Daily Basket|"
    "Maple Cart",
    "{} Market|{} Grocery|{} Food Mart",
)

CUISINES = (
    *(AMERICAN, ITALIAN, NOODLES, JAPANESE, MEXICAN, INDIAN),
    *(COFFEE, PIZZA, GRILL, SANDWICHES, BAR, FOOD_SHOP),
)
CHAIN_NAME = "Daybreak Owl Coffee"


def sample_names(random: Random, count: int) -> list[tuple[str, Cuisine]]:
    """Return `count` distinct names with their cuisines."""
    candidates = [
        (pattern.format(prefix), cuisine)
        for cuisine in CUISINES
        for prefix in cuisine.name_prefixes
        for pattern in cuisine.name_patterns
    ]
    return random.sample(candidates, count)
