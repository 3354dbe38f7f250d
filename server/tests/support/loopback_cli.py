"""`python -m tests.support.loopback_cli PORT ...` is `placard ...` with every feed at PORT."""

import sys

from placard.cli import app
from placard.ingestion.clients import retrying
from placard.ingestion.clients.retrying import create_http_client
from tests.support.feed_server import LoopbackTransport

if __name__ == "__main__":
    retrying.create_http_client = lambda: create_http_client(LoopbackTransport(int(sys.argv[1])))
    app(sys.argv[2:])
