import pytest

from placard.ingestion.records import ParseReport


@pytest.fixture
def report():
    return ParseReport()
