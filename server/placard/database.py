"""Database engines: synchronous for jobs, asynchronous for the API."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine, create_engine
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

from placard.config import Settings


def create_job_engine(settings: Settings) -> Engine:
    return create_engine(settings.get_sqlalchemy_url(), pool_pre_ping=True)


def create_api_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(settings.get_sqlalchemy_url(), isolation_level="AUTOCOMMIT")


async def open_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    engine: AsyncEngine = request.app.state.engine
    async with engine.connect() as connection:
        yield connection


DatabaseConnection = Annotated[AsyncConnection, Depends(open_connection, scope="function")]
