"""The API application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from placard.config import Settings, get_settings
from placard.database import create_api_engine
from placard.errors import register_error_handlers


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def manage_engine(app: FastAPI) -> AsyncIterator[None]:
        app.state.engine = create_api_engine(settings)
        yield
        await app.state.engine.dispose()

    app = FastAPI(title="Placard", version=version("placard"), lifespan=manage_engine)
    register_error_handlers(app)
    return app


app = create_app(get_settings())
