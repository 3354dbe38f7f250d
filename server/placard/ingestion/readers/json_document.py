"""Reading and writing JSON feed files."""

import json
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Any

from placard.ingestion.source import FeedError


def read_json_file(path: Path) -> Any:
    content = path.read_bytes()
    if content.lstrip().startswith(b"<"):
        raise FeedError(f"{path.name} is an HTML page, not JSON")
    try:
        return json.loads(content)
    except ValueError as error:
        raise FeedError(f"{path.name} is truncated or not valid JSON: {error}") from error


def write_features_file(path: Path, features: list[dict[str, Any]]) -> None:
    """Write the features of all pages of an ArcGIS query as one response."""
    path.write_text(json.dumps({"features": features}), encoding="utf-8")


def read_features_file(path: Path, required_fields: Iterable[str]) -> list[dict[str, Any]]:
    """Return the features of an ArcGIS query response that have attributes."""
    document = read_json_file(path)
    with validate_structure(path.name):
        if error := document.get("error"):
            raise FeedError(f"{path.name} holds an ArcGIS error: {error}")
        features = [
            feature
            for feature in document["features"]
            if isinstance(feature, dict) and isinstance(feature.get("attributes"), dict)
        ]
    if not features:
        raise FeedError(f"{path.name} has no records")
    check_required_fields(
        [feature["attributes"] for feature in features], required_fields, path.name
    )
    return features


def check_required_fields(records: Sequence[Any], fields: Iterable[str], file_name: str) -> None:
    """Raise `FeedError` for fields that no record has, which indicates a renamed field."""
    missing_fields = [
        field
        for field in fields
        if not any(isinstance(record, dict) and field in record for record in records)
    ]
    if missing_fields:
        raise FeedError(f"{file_name} lacks required fields: {', '.join(missing_fields)}")


@contextmanager
def validate_structure(document_name: str) -> Iterator[None]:
    """Raise `FeedError` when the block fails on a missing key or a wrong type in parsed JSON."""
    try:
        yield
    except (AttributeError, LookupError, OverflowError, TypeError, ValueError) as error:
        raise FeedError(f"{document_name}: unexpected JSON structure: {error!r}") from error
