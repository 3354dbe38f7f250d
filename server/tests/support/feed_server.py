"""A loopback stand-in for every feed host. No request leaves the machine."""

import httpx

from placard.ingestion.clients.http import create_http_client


class LoopbackTransport(httpx.HTTPTransport):
    """Sends each request to 127.0.0.1 at `port`, with its path, query and Host header intact."""

    def __init__(self, port):
        super().__init__()
        self._port = port

    def handle_request(self, request):
        url = request.url.copy_with(scheme="http", host="127.0.0.1", port=self._port)
        return super().handle_request(
            httpx.Request(
                request.method, url, headers=request.headers, extensions=request.extensions
            )
        )


def create_loopback_client(httpserver):
    """Return the production client, connected to pytest-httpserver's `httpserver`."""
    return create_http_client(LoopbackTransport(httpserver.port))
