"""Parsing the cell that holds all violations of one Chicago visit.

The inspector's comments are read for severity and then dropped, because they name inspectors,
managers and owners.
"""

import re
from datetime import date
from functools import lru_cache

from placard.ingestion.readers.values import clean_text
from placard.ingestion.records import ViolationRecord

ITEM_SEPARATOR = " | "
COMMENT_SEPARATOR = "Comments:"
HEADING = re.compile(r"\s*(\d{1,2})\. +(\S.*)", re.DOTALL)
# The city renumbered its code on this date. Since then, only the comment states the severity.
RENUMBERING_DATE = date(2018, 7, 1)
MAX_LEGACY_CRITICAL_CODE = 29


def parse_violations(text: str, inspection_date: date) -> tuple[ViolationRecord, ...]:
    is_legacy = inspection_date < RENUMBERING_DATE
    violations = []
    for item in text.split(ITEM_SEPARATOR):
        heading, _, comment = item.partition(COMMENT_SEPARATOR)
        is_priority = None if is_legacy or not comment.strip() else "PRIORITY" in comment.upper()
        if violation := _parse_heading(heading, is_legacy, is_priority):
            violations.append(violation)
    return tuple(violations)


@lru_cache(maxsize=1024)
def _parse_heading(
    heading: str, is_legacy: bool, is_priority: bool | None
) -> ViolationRecord | None:
    """Return None for text without a code, which is the rest of a comment with a pipe in it."""
    match = HEADING.match(heading)
    if match is None:
        return None
    code, title = match.groups()
    critical = int(code) <= MAX_LEGACY_CRITICAL_CODE if is_legacy else is_priority
    return ViolationRecord(code, clean_text(title).rstrip(" -–"), critical)
