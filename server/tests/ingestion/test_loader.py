from sqlalchemy import select

from placard.geometry import Coordinates
from placard.ingestion.records import ComponentScoreRecord, ViolationRecord
from placard.models import Violation
from tests.support.places import create_inspection_record, create_place_record, load_places


def test_reload_replaces_the_history_of_a_changed_place(engine):
    def create_record(description):
        inspection = create_inspection_record(violations=(ViolationRecord("1", description, True),))
        return create_place_record(
            inspections=(inspection,),
            alternative_names=("Juniper",),
            coordinates=Coordinates(40.7, -74.0),
            component_scores=(ComponentScoreRecord("Hygiene", 0),),
        )

    load_places(engine, "us-nyc", [create_record("No soap")])
    load_places(engine, "us-nyc", [create_record("No towels")])

    with engine.connect() as connection:
        assert connection.scalars(select(Violation.description)).all() == ["No towels"]
