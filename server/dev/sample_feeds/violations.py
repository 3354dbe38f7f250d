"""Violations that sample inspections cite."""

from dev.sample_feeds.records import Violation

CRITICAL_VIOLATIONS = (
    Violation(
        1,
        "Cold food not kept cold enough",
        "Cooked chicken in the prep cooler measured 52°F.",
        True,
    ),
    Violation(2, "Hot food not kept hot enough", "Rice on the steam table measured 118°F.", True),
    Violation(3, "Signs of mice", "Droppings were found under the dry storage shelves.", True),
    Violation(
        4,
        "Hands not washed between tasks",
        "A cook went from raw meat to salad without washing.",
        True,
    ),
    Violation(
        5,
        "Raw food stored above ready-to-eat food",
        "Raw eggs were on the shelf above washed lettuce.",
        True,
    ),
    Violation(
        6, "Food contact surfaces not sanitized", "The slicer blade had dried food on it.", True
    ),
    Violation(
        7,
        "Cooked food cooled too slowly",
        "Yesterday's soup was still at 60°F in a deep pot.",
        True,
    ),
    Violation(8, "Hand sink not usable", "The kitchen hand sink had no soap or hot water.", True),
    Violation(9, "Flies in a food area", "Small flies were gathered around the bar drain.", True),
    Violation(
        10,
        "No certified food safety manager on duty",
        "Nobody present could show a certificate.",
        True,
    ),
)

MINOR_VIOLATIONS = (
    Violation(
        41, "Floors, walls or ceilings not clean", "Grease had built up behind the fryers.", False
    ),
    Violation(
        42,
        "Wiping cloths not kept in sanitizer",
        "Damp cloths were left on the cutting boards.",
        False,
    ),
    Violation(43, "Plumbing in poor repair", "The faucet of the mop sink was leaking.", False),
    Violation(
        44, "Food containers not labeled", "Bulk bins of flour and sugar had no labels.", False
    ),
    Violation(
        45, "Gaps that could let pests in", "Daylight was visible under the back door.", False
    ),
    Violation(
        46,
        "Thermometer missing from a refrigerator",
        "The reach-in cooler had no thermometer.",
        False,
    ),
    Violation(47, "Hair not restrained", "Two cooks wore no hat or hairnet.", False),
    Violation(48, "Food stored on the floor", "Sacks of onions were on the walk-in floor.", False),
    Violation(49, "Ventilation hood not clean", "The hood filters were coated with grease.", False),
    Violation(
        50, "Trash area not maintained", "The outdoor bins were open and overflowing.", False
    ),
)
