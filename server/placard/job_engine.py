"""The synchronous engine of jobs. Apart from `database`, so that a job does not import FastAPI."""

from sqlalchemy import Engine, create_engine

from placard.config import Settings


def create_job_engine(settings: Settings) -> Engine:
    return create_engine(settings.get_sqlalchemy_url(), pool_pre_ping=True)
