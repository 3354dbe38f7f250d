from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import text

import placard.events.models
import placard.geocode.models
import placard.neighborhoods.models
import placard.places.models
import placard.search.models  # noqa: F401
from placard.config import Settings
from placard.job_engine import create_job_engine
from placard.models import Base

# Tests pass the settings of their own database.
settings: Settings = context.config.attributes.get("settings") or Settings()
engine = create_job_engine(settings)

with engine.begin() as connection:
    # A migration that waits for a lock blocks every reader queued behind it.
    connection.execute(text("SET LOCAL lock_timeout = '5s'"))
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    context.run_migrations()

engine.dispose()
