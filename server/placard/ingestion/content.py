"""Validation, assessment and hashing of one record before it is stored."""

import hashlib
from typing import NamedTuple

import msgspec

from placard.enums import PlaceStatus, Verdict
from placard.grading.rules import Assessment
from placard.ingestion.records import PlaceRecord

MAX_KEY_LENGTH = 100
MAX_NAME_LENGTH = 500
MAX_SCORE = 10_000
MAX_LIST_LENGTH = 32_767  # The position of an inspection is stored as smallint.


class InvalidRecordError(Exception):
    """A record cannot be stored. The message is the cause under which it is counted."""


class PlaceContent(NamedTuple):
    record: PlaceRecord
    verdict: Verdict
    status: PlaceStatus
    digest: bytes


def _validate_ranges(record: PlaceRecord) -> None:
    if not 0 < len(record.source_record_id) <= MAX_KEY_LENGTH:
        raise InvalidRecordError(f"key is empty or longer than {MAX_KEY_LENGTH} characters")
    if not 0 < len(record.name) <= MAX_NAME_LENGTH:
        raise InvalidRecordError(f"name is empty or longer than {MAX_NAME_LENGTH} characters")
    if abs(record.source_score or 0) > MAX_SCORE:
        raise InvalidRecordError("score is out of range")
    if len(record.inspections) > MAX_LIST_LENGTH:
        raise InvalidRecordError(f"more than {MAX_LIST_LENGTH} inspections")
    for inspection in record.inspections:
        if abs(inspection.score or 0) > MAX_SCORE:
            raise InvalidRecordError("score is out of range")
        if len(inspection.violations or ()) > MAX_LIST_LENGTH:
            raise InvalidRecordError(f"more than {MAX_LIST_LENGTH} violations in one inspection")


def _has_nul_character(serialized: bytes) -> bool:
    """Find NUL, which PostgreSQL text cannot hold, in every nested field with one scan of JSON."""
    return rb"\u0000" in serialized and rb"\u0000" in serialized.replace(rb"\\", b"")


def build_content(record: PlaceRecord, assessment: Assessment) -> PlaceContent:
    """Return what is stored for `record`, or raise InvalidRecordError."""
    _validate_ranges(record)
    status = assessment.status
    if record.is_new_rating_pending and status is PlaceStatus.OPEN:
        status = PlaceStatus.NEW_RATING_PENDING
    try:
        serialized = msgspec.json.encode((record, assessment.verdict, status))
    except UnicodeEncodeError as error:
        raise InvalidRecordError("text is not valid Unicode") from error
    if _has_nul_character(serialized):
        raise InvalidRecordError("text contains a NUL character")
    digest = hashlib.sha256(serialized).digest()[:16]
    return PlaceContent(record, assessment.verdict, status, digest)
