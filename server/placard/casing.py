"""Readable casing for the geographic names that publishers write in one case."""

import re

WORD = re.compile(r"[\w'’]+")
UPPER_CASE_WORDS = frozenset({"NE", "NW", "SE", "SW", "MLK", "LBJ", "JFK", "FM", "IH", "US"})
LOWER_CASE_WORDS = frozenset({"and", "at", "of", "the"})


def capitalize_name(name: str) -> str:
    """Return "McKinley Park" for "MCKINLEY PARK". A `name` in mixed case is kept as published."""
    if not (name.isupper() or name.islower()):
        return name
    return WORD.sub(_capitalize_word, name)


def _capitalize_word(match: re.Match[str]) -> str:
    word = match[0].lower()
    if word.upper() in UPPER_CASE_WORDS:
        return word.upper()
    if word in LOWER_CASE_WORDS and match.start() > 0:
        return word
    if word.startswith(("mc", "o'")):
        return word[:2].capitalize() + word[2:].capitalize()
    return word.capitalize()
