import pytest

from placard.ingestion.boundaries import names
from placard.ingestion.boundaries.names import PublishedName, create_display_names


@pytest.mark.parametrize(
    ("published", "expected"),
    [
        ("LAKE VIEW", "Lake View"),
        ("OHARE", "O'Hare"),
        ("MCKINLEY PARK", "McKinley Park"),
        ("RMMA", "Mueller"),
        ("MLK-183", "MLK-183"),
        ("ST. JOHNS", "St. Johns"),
        ("AVERY RANCH--LAKELINE", "Avery Ranch/Lakeline"),
        ("VILLAGE AT WESTERN OAKS", "Village at Western Oaks"),
        (" Back  Bay ", "Back Bay"),
        ("SeaTac", "SeaTac"),
    ],
)
def test_plain_name_is_readable(published, expected):
    assert names.read_plain_name("name", {"name": published}).name == expected


def test_los_angeles_names_are_qualified_only_where_ambiguous():
    expected_names = {
        "Los Angeles - Hollywood": "Hollywood",
        "City of Arcadia": "Arcadia",
        "Unincorporated - Arcadia": "Unincorporated Arcadia",
        "Unincorporated - Altadena": "Altadena",
        "Unincorporated - Long Beach": "Unincorporated Long Beach",
        "Los Angeles - Downtown": "Downtown, Los Angeles",
        "Long Beach - Downtown": "Downtown, Long Beach",
        "Long Beach - Eastside": "Eastside, Long Beach",
        "Long Beach - North Long Beach": "North Long Beach",
    }
    published = {label: names.read_los_angeles_name({"LABEL": label}) for label in expected_names}

    display_names = create_display_names(published.values())

    assert {label: display_names[name] for label, name in published.items()} == expected_names


def test_ward_always_shows_its_borough():
    ward = names.read_ward_name("26", {"WD26NM": "Kilburn", "LAD26NM": "Camden"})

    assert create_display_names([ward]) == {ward: "Kilburn, Camden"}


def test_census_name_has_no_suffix():
    properties = {"BASENAME": "Paradise", "NAME": "Paradise CDP"}

    assert names.read_census_name(properties) == PublishedName("Paradise")


def test_seattle_district_and_alternative_names_are_aliases():
    properties = {"S_HOOD": "Broadway", "L_HOOD": "Capitol Hill", "S_HOOD_ALT_NAMES": "Pike, Pine"}

    assert names.read_seattle_name(properties).aliases == ("Capitol Hill", "Pike", "Pine")
