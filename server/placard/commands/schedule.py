"""The `placard schedule` command."""

import logging
import signal
from threading import Event

from placard.commands.errors import exit_on_failure
from placard.commands.settings import read_settings
from placard.config import Settings
from placard.ingestion.metrics import serve_metrics
from placard.ingestion.scheduler import SchedulerSettings, create_scheduler
from placard.ingestion.sources import import_all_sources
from placard.job_engine import create_job_engine


def run_schedule() -> None:
    # Libraries stay at WARNING: at INFO, httpx logs each URL with its query string.
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("placard").setLevel(logging.INFO)
    sources = import_all_sources()
    with exit_on_failure():
        settings = read_settings(SchedulerSettings)
        engine = create_job_engine(Settings())
        scheduler = create_scheduler(engine, sources)
        serve_metrics(engine, sources, settings.metrics_host, settings.metrics_port)
    scheduler.start()
    # A load is one transaction, so the process can stop at once instead of waiting for its jobs.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    Event().wait()
