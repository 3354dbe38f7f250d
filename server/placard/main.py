"""The API application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from placard.areas.router import router as areas_router
from placard.caching import CacheHeadersMiddleware
from placard.config import Settings, get_settings
from placard.database import create_api_engine
from placard.errors import register_error_handlers
from placard.events.router import router as events_router
from placard.geocode.router import router as geocode_router
from placard.health import router as health_router
from placard.log_redaction import redact_logs
from placard.neighborhoods.router import router as neighborhoods_router
from placard.places.router import router as places_router
from placard.sharing.router import router as sharing_router
from placard.sharing.settings import LinkSettings

ROUTERS = (
    places_router,
    areas_router,
    neighborhoods_router,
    geocode_router,
    events_router,
    health_router,
    sharing_router,
)
# Higher levels cost more time than they save on the network.
COMPRESSION_LEVEL = 3


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        with redact_logs():
            app.state.engine = create_api_engine(settings)
            yield
            await app.state.engine.dispose()

    app = FastAPI(
        title="Placard",
        version=version("placard"),
        lifespan=manage_resources,
        generate_unique_id_function=get_operation_id,
        # FastAPI's documentation pages load their scripts from a CDN.
        docs=None,
        # OpenTelemetry spans and logs would hold query strings and client addresses.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.link_settings = LinkSettings()
    app.add_middleware(CacheHeadersMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=COMPRESSION_LEVEL)
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


app = create_app(get_settings())
# Otherwise each full garbage collection pauses a request to scan every imported object.
gc.freeze()
