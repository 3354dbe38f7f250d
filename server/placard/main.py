"""The API application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from placard.areas.router import router as areas_router
from placard.config import Settings, get_settings
from placard.database import create_api_engine
from placard.errors import register_error_handlers
from placard.events.router import router as events_router
from placard.health import router as health_router
from placard.places.router import router as places_router

ROUTERS = (places_router, areas_router, events_router, health_router)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def manage_engine(app: FastAPI) -> AsyncIterator[None]:
        app.state.engine = create_api_engine(settings)
        yield
        await app.state.engine.dispose()

    app = FastAPI(
        title="Placard",
        version=version("placard"),
        lifespan=manage_engine,
        generate_unique_id_function=get_operation_id,
        # FastAPI's documentation pages load their scripts from a CDN.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


app = create_app(get_settings())
