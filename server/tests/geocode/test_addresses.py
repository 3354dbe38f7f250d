import pytest

from placard.geocode.addresses import format_street_name, parse_street_address


@pytest.mark.parametrize(
    ("street_address", "expected_street", "expected_number"),
    [
        ("325 Bowery", "Bowery", "325"),
        ("6922 5 Avenue", "5 Avenue", "6922"),
        ("4521 Avenue N", "Avenue N", "4521"),
        ("32 St Marks Place", "St Marks Place", "32"),
        ("40-24 College Point Boulevard", "College Point Boulevard", "40-24"),
        ("4743 Ballard Ave NW, #1B", "Ballard Ave NW", "4743"),
        ("19441 Business Center Dr Ste #114", "Business Center Dr", "19441"),
        ("980 W 190th St A3", "W 190th St", "980"),
        ("6406 N Interstate 35 Ste 2343", "N Interstate 35", "6406"),
        ("512 1/2 Alder St", "Alder St", "512"),
        ("350C Tottenham Court Road, Fitzrovia", "Tottenham Court Road", "350"),
        ("Ground Floor 50 Frith Street", "Frith Street", "50"),
        ("Unit 14, 14-17 Barton Arcade", "Barton Arcade", "14-17"),
        ("Unit 7 Alder Park, Monsall Road", "Monsall Road", None),
        ("134 Golders Green Road London", "Golders Green Road", "134"),
        ("12, High Street", "High Street", "12"),
    ],
)
def test_street_and_number_are_found(street_address, expected_street, expected_number):
    street, number = parse_street_address(street_address)

    assert (street.name, number) == (expected_street, expected_number)


@pytest.mark.parametrize("street_address", ["", "Terminal 4", "12 - 14", "Juniper Shopping Mall"])
def test_text_without_a_street_is_skipped(street_address):
    assert parse_street_address(street_address) is None


@pytest.mark.parametrize(
    ("published", "expected"),
    [
        ("WEST 42 STREET", "West 42nd Street"),
        ("112 AVENUE", "112th Avenue"),
        ("15TH AVE NW", "15th Ave NW"),
        ("AVENUE OF THE AMERICAS", "Avenue of the Americas"),
        ("ST JOHN'S WOOD ROAD", "St John's Wood Road"),
        ("N Interstate 35", "N Interstate 35"),
    ],
)
def test_street_name_is_readable(published, expected):
    assert format_street_name(published) == expected
