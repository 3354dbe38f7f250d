"""The PostGIS columns of the models.

Only raw SQL writes them, so a job does not import this module and starts without GeoAlchemy2.
"""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Column, Computed

from placard.models import Base, Neighborhood, Place
from placard.neighborhoods.models import NeighborhoodPart

PLACE_LOCATION: Column[WKBElement] = Column(
    "location",
    Geometry("POINT", srid=4326, spatial_index=False),
    Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)", persisted=True),
)

_tables = Base.metadata.tables
_tables[Place.__tablename__].append_column(PLACE_LOCATION)
_tables[Neighborhood.__tablename__].append_column(
    Column("boundary", Geometry("MULTIPOLYGON", srid=4326), nullable=False)
)
_tables[NeighborhoodPart.__tablename__].append_column(
    Column("polygon", Geometry(srid=4326, spatial_index=False), nullable=False)
)
