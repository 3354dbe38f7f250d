"""A loopback stand-in for every feed host. No request leaves the machine."""

import json

import httpx
from werkzeug import Response

from placard.ingestion.clients.retrying import create_http_client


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


def serve_socrata_dataset(httpserver, dataset_id, csv_content, row_count):
    httpserver.expect_request(f"/api/views/{dataset_id}.json").respond_with_json(
        {"rowsUpdatedAt": 1790000000}
    )
    httpserver.expect_request(f"/resource/{dataset_id}.json").respond_with_json(
        [{"count": str(row_count)}]
    )
    httpserver.expect_request(f"/resource/{dataset_id}.csv").respond_with_data(csv_content)


def serve_arcgis_layer(httpserver, layer_path, features, on_page=lambda: None):
    """Serve `features` at most two to a page, whatever page size the client requests."""

    def create_response(request):
        if "returnCountOnly" in request.args:
            return Response(json.dumps({"count": len(features)}))
        page = features[int(request.args["resultOffset"]) :][:2]
        on_page()
        return Response(json.dumps({"features": page}))

    httpserver.expect_request(f"{layer_path}/query").respond_with_handler(create_response)
