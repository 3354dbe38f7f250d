import unicodedata

import pytest

from placard.text import normalize_address, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Café  Crème ", "cafe creme"),
        ("Zelda's", "zeldas"),
        ("Zelda’s", "zeldas"),
        ("Salt&Ember", "salt and ember"),
        ("Salt \N{FULLWIDTH AMPERSAND} Ember", "salt and ember"),
        ("Wok-n_Roll (No.2)", "wok n roll no 2"),
        ("Smørbrød Straße Łódź Œuf", "smorbrod strasse lodz oeuf"),
        ("İSKELE Fırın", "iskele firin"),  # noqa: RUF001
        ("Phở Đông", "pho dong"),
        ("Crumb™ 🍕 Bar", "crumb bar"),
        ("8½", "8 1 2"),
        ("soft\N{SOFT HYPHEN}serve", "softserve"),
        ("a\x00b", "a b"),
        ("ΓΎΡΟΣ γύρος", "γυροσ γυροσ"),  # noqa: RUF001
        ("किताब घर", "किताब घर"),
        ("مَطْعَم", "مطعم"),
        ("金龍Cafe", "金 龍 cafe"),
        ("한식 당", "한 식 당"),
        ("だんご", "だ ん ご"),
        ("?! ❤️ 🍕", ""),
    ],
)
def test_normalize_text(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize("text", ["Crème", "한식당", "だんご", "क़िला"])
def test_composed_and_decomposed_text_are_equal(text):
    assert normalize_text(unicodedata.normalize("NFD", text)) == normalize_text(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("West Fifth Street", "w 5 st"),
        ("W. 5th St.", "w 5 st"),
        ("WEST    5 STREET", "w 5 st"),
        ("Saint Mark's Place", "st marks pl"),
        ("21st Avenue", "21 ave"),
        ("12a Streatham Road", "12a streatham rd"),
    ],
)
def test_normalize_address(text, expected):
    assert normalize_address(text) == expected
