"""Readable neighborhood names from each publisher's feature properties."""

from collections import Counter
from collections.abc import Iterable, Mapping
from typing import Any, NamedTuple

from placard.casing import capitalize_name
from placard.text import collapse_whitespace, normalize_text

Properties = Mapping[str, Any]

UNINCORPORATED = "Unincorporated"
# Published spellings that no casing rule makes readable.
REPLACEMENTS = {
    "OHARE": "O'Hare",
    "RMMA": "Mueller",
    "UT": "University of Texas",
    "WEST AUSTIN NG": "West Austin",
    "Mid-city": "Mid-City",
    "Silverlake": "Silver Lake",
    "SODO": "SoDo",
}


class PublishedName(NamedTuple):
    name: str
    parent: str | None = None
    """The borough or city that contains the neighborhood."""
    aliases: tuple[str, ...] = ()
    """Other names that the geocoder accepts."""
    is_parent_shown: bool = False
    """Whether the display name includes `parent` even when `name` is unique."""


def _read_text(properties: Properties, key: str) -> str:
    text = collapse_whitespace(properties[key])
    if not normalize_text(text):
        raise ValueError(f"{key} is blank")
    return text


def _format_name(name: str) -> str:
    return REPLACEMENTS.get(name) or capitalize_name(name.replace("--", "/"))


def read_plain_name(key: str, properties: Properties) -> PublishedName:
    return PublishedName(_format_name(_read_text(properties, key)))


def read_nyc_name(properties: Properties) -> PublishedName:
    return PublishedName(_read_text(properties, "ntaname"), _read_text(properties, "boroname"))


def read_los_angeles_name(properties: Properties) -> PublishedName:
    """Read "City of Burbank", "Los Angeles - Hollywood" or "Unincorporated - Altadena"."""
    parent, _, name = _read_text(properties, "LABEL").rpartition(" - ")
    # Long Beach's districts have names such as "Central" and "Eastside".
    is_parent_shown = parent == "Long Beach" and parent not in name
    return PublishedName(
        _format_name(name.removeprefix("City of ")), parent or None, (), is_parent_shown
    )


def read_seattle_name(properties: Properties) -> PublishedName:
    name = _format_name(_read_text(properties, "S_HOOD"))
    # The district is an alias because it is often the better known name, such as Capitol Hill.
    aliases = [*(properties["S_HOOD_ALT_NAMES"] or "").split(","), properties["L_HOOD"] or ""]
    distinct_aliases = {alias.strip() for alias in aliases} - {"", name}
    return PublishedName(name, "Seattle", tuple(sorted(distinct_aliases)))


def read_census_name(properties: Properties) -> PublishedName:
    # TIGERweb's NAME ends in "city" or "CDP". Cartographic boundary files have only a plain NAME.
    return read_plain_name("BASENAME" if "BASENAME" in properties else "NAME", properties)


def read_ward_name(year_digits: str, properties: Properties) -> PublishedName:
    name = _read_text(properties, f"WD{year_digits}NM")
    return PublishedName(name, _read_text(properties, f"LAD{year_digits}NM"), is_parent_shown=True)


def create_display_names(published_names: Iterable[PublishedName]) -> dict[PublishedName, str]:
    """Add the parent to each name that would otherwise be ambiguous within the area."""
    names = set(published_names)
    name_counts = Counter(name for name, _ in {(name.name, name.parent) for name in names})
    parents = {name.parent for name in names}
    display_names = {}
    for published in names:
        name, parent = published.name, published.parent
        is_ambiguous = name_counts[name] > 1 or name in parents
        if parent in (None, name) or not (is_ambiguous or published.is_parent_shown):
            display_names[published] = name
        elif parent == UNINCORPORATED:
            display_names[published] = f"{parent} {name}"
        else:
            display_names[published] = f"{name}, {parent}"
    return display_names
