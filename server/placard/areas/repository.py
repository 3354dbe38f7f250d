import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from placard import models
from placard.areas.catalog import AREA_DEFINITIONS, AreaDefinition
from placard.areas.schemas import Area, Point, ScaleStep, ScoreBand, ScoreChart
from placard.grading.rules import GradingRules

SELECT_REFRESH_TIMES = select(models.Area.id, models.Area.last_refreshed_at)


def _create_score_chart(grading: GradingRules) -> ScoreChart | None:
    if grading.chart_bands is None or grading.score_unit is None:
        return None
    return ScoreChart(
        is_higher_better=grading.score_unit.is_higher_better,
        bands=[ScoreBand(**vars(band)) for band in grading.chart_bands],
    )


def _create_area(definition: AreaDefinition, last_refreshed_at: datetime.datetime | None) -> Area:
    publisher = definition.publisher
    return Area(
        id=definition.id,
        name=definition.name,
        country=definition.country,
        source_id=publisher.source_id,
        grading_scheme=publisher.grading.scheme,
        bbox=definition.bbox,
        center=Point(lat=definition.center.lat, lng=definition.center.lng),
        last_refreshed_at=last_refreshed_at,
        authority=publisher.name,
        attribution=publisher.attribution,
        boundary_attribution=definition.boundary_attribution,
        scale=[ScaleStep(**vars(step)) for step in publisher.grading.scale],
        explanation=list(publisher.grading.explanation),
        score_chart=_create_score_chart(publisher.grading),
    )


async def get_areas(connection: AsyncConnection) -> list[Area]:
    """Return every covered area, including those that no load has reached yet."""
    result = await connection.execute(SELECT_REFRESH_TIMES)
    refresh_times = {row.id: row.last_refreshed_at for row in result}
    return [_create_area(area, refresh_times.get(area.id)) for area in AREA_DEFINITIONS]
