"""Requests generated from the OpenAPI document, valid and invalid."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from benchmarks.harness import run_api
from placard.geometry import Coordinates
from placard.main import app
from tests.support.places import create_inspection_record, create_place_record, load_places

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


schema = schemathesis.openapi.from_dict(app.openapi())


@pytest.fixture(scope="module")
def base_url(settings, migrated_engine):
    with run_api(settings.database_url) as port:
        yield f"http://127.0.0.1:{port}"


@pytest.fixture(autouse=True)
def load_place(engine):
    record = create_place_record(
        coordinates=Coordinates(40.73, -74.0), inspections=(create_inspection_record(),)
    )
    load_places(engine, "us-nyc", [record])


@schema.parametrize()
@hypothesis.settings(max_examples=50, derandomize=True, database=None, deadline=None)
def test_responses_match_the_document(case, base_url):
    case.call_and_validate(base_url=base_url, checks=CHECKS)
