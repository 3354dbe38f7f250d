"""A stand-in for the portals of King County, Las Vegas and the FSA, serving sample feeds."""

import csv
import io
import json
import re

from werkzeug import Response


class Portal:
    """Answers as Socrata, ArcGIS and a file server. Tests edit its data or override a path."""

    def __init__(self, httpserver, feed_directory):
        with (feed_directory / "king-county" / "inspections.csv").open(newline="") as file:
            self.rows = list(csv.DictReader(file))
        locations = json.loads((feed_directory / "king-county" / "locations.json").read_text())
        self.features = locations["features"]
        paths = [feed_directory / "las-vegas" / "restaurants.zip", *feed_directory.glob("fsa/*")]
        self.files = {path.name: path.read_bytes() for path in paths}
        self.version = 1
        self.overrides = {}
        """Request handlers by path suffix."""
        httpserver.expect_request(re.compile("/.*")).respond_with_handler(self._handle_request)

    def create_csv_page(self, request):
        offset = int(request.args["$offset"])
        output = io.StringIO()
        writer = csv.writer(output)
        writer.writerow(self.rows[0])
        for row in self.rows[offset : offset + int(request.args["$limit"])]:
            writer.writerow(row.values())
        return Response(output.getvalue(), content_type="text/csv")

    def _handle_request(self, request):
        for suffix, handler in self.overrides.items():
            if request.path.endswith(suffix):
                return handler(request)
        file_name = request.path.rpartition("/")[2]
        if file_name in self.files:
            return Response(self.files[file_name])
        if request.path.startswith("/api/views/"):
            return create_json_response({"rowsUpdatedAt": self.version})
        if request.path.startswith("/resource/"):
            if file_name.endswith(".csv"):
                return self.create_csv_page(request)
            return create_json_response([{"count": str(len(self.rows))}])
        if file_name == "query":
            if "returnCountOnly" in request.args:
                return create_json_response({"count": len(self.features)})
            offset = int(request.args["resultOffset"])
            return create_json_response({"features": self.features[offset:]})
        return Response(status=404)


def create_json_response(document):
    return Response(json.dumps(document), content_type="application/json")
