"""Naming King County permits. A supermarket or stadium holds many under one business name."""

import re

from placard.ingestion.readers.values import clean_text
from placard.text import normalize_text

# The identifier of a food truck continues with its route or a phone number.
IDENTIFIER_SUFFIX = re.compile(r"@.*|\(?\d{3}\)?[ .-]?\d{3}[.-]\d{4}.*")
DEPARTMENTS_BY_CLASSIFICATION = {
    "Bakery": "BAKERY",
    "Catering Operation": "CATERING",
    "Grocery Store": "GROCERY",
    "Meat/Fish Market": "MEAT/FISH",
}


def clean_program_identifier(text: str) -> str:
    return clean_text(IDENTIFIER_SUFFIX.sub("", text)).strip(" -,/")


def create_permit_name(business_name: str, program_identifier: str, classification: str) -> str:
    """Return a name that tells a stall or department from the others at its address."""
    business_words = normalize_text(business_name).split()
    identifier_words = normalize_text(program_identifier).split()
    if set(identifier_words) <= set(business_words):
        department = DEPARTMENTS_BY_CLASSIFICATION.get(classification, "")
        is_named = not department or set(normalize_text(department).split()) & set(business_words)
        return business_name if is_named else f"{business_name} - {department}"
    if identifier_words[:1] == business_words[:1]:
        return program_identifier
    return f"{business_name} - {program_identifier}"
