"""A faulty download fails the command, names its source and cause, and changes no stored data."""

import io
import json
import struct
import zipfile

import pytest
from werkzeug import Response

from tests.support.database import fetch_places, fetch_snapshot
from tests.support.portal import create_json_response

HTML_PAGE = "<!DOCTYPE html><html><body><h1>Gateway Time-out</h1></body></html>"
ARCHIVE = "restaurants.zip"
MANCHESTER_FILE = "FHRS415en-GB.json"


def serve_html_504(portal):
    portal.overrides[".csv"] = lambda request: Response(HTML_PAGE, 504, content_type="text/html")


def serve_html_200(portal):
    portal.overrides[".csv"] = lambda request: Response(HTML_PAGE, content_type="text/html")


def serve_no_records(portal):
    portal.rows.clear()


def serve_arcgis_error(portal):
    error = {"error": {"code": 499, "message": "Token Required"}}
    portal.overrides["/query"] = lambda request: create_json_response(error)


def cut_connection(portal):
    def send_half(request):
        body = portal.create_csv_page(request).get_data()
        return Response(iter([body[: len(body) // 2]]), headers={"Content-Length": len(body)})

    portal.overrides[".csv"] = send_half


def publish_between_pages(portal):
    def send_page_and_publish(request):
        portal.version += 1
        return portal.create_csv_page(request)

    portal.overrides[".csv"] = send_page_and_publish


def rename_required_column(portal):
    for row in portal.rows:
        row["rating"] = row.pop("grade")


def shrink_feed(portal):
    del portal.rows[len(portal.rows) // 2 :]


def rename_grades(portal):
    for row in portal.rows:
        row["grade"] = f"Level {row['grade']}"


def blank_grades(portal):
    for row in portal.rows:
        row["grade"] = ""


def change_date_format(portal):
    for row in portal.rows[100:]:
        row["inspection_date"] = "last Tuesday"


def truncate_archive(portal):
    portal.files[ARCHIVE] = portal.files[ARCHIVE][:-500]


def corrupt_archive_member(portal):
    with zipfile.ZipFile(io.BytesIO(portal.files[ARCHIVE])) as archive:
        member = archive.getinfo("restaurant_inspections.csv")
    checksum = struct.pack("<I", member.CRC)
    portal.files[ARCHIVE] = portal.files[ARCHIVE].replace(checksum, bytes(4))


def declare_oversized_member(portal):
    output = io.BytesIO(portal.files[ARCHIVE])
    with zipfile.ZipFile(output, "a") as archive:
        archive.getinfo("restaurant_inspections.csv").file_size = 2**30
        archive.writestr("readme.txt", "")  # Makes zipfile rewrite the central directory.
    portal.files[ARCHIVE] = output.getvalue()


def declare_oversized_archive(portal):
    headers = {"Content-Length": 2**31}
    portal.overrides[ARCHIVE] = lambda request: Response(iter([b"PK"]), headers=headers)


@pytest.mark.parametrize(
    ("source_id", "inject_fault", "cause"),
    [
        ("king-county", serve_html_504, "HTTP 504"),
        ("king-county", serve_html_200, "HTML page"),
        ("king-county", serve_no_records, "no records"),
        ("king-county", serve_arcgis_error, "ArcGIS error 499: Token Required"),
        ("king-county", cut_connection, "connection failed"),
        ("king-county", publish_between_pages, "changed during the download"),
        ("king-county", rename_required_column, "lacks required columns: grade"),
        ("king-county", shrink_feed, "below 80%"),
        ("king-county", rename_grades, "0 places with a recognized grade"),
        ("king-county", blank_grades, "0 places with a recognized grade"),
        ("king-county", change_date_format, "malformed"),
        ("las-vegas", truncate_archive, "corrupt zip archive"),
        ("las-vegas", corrupt_archive_member, "corrupt zip archive"),
        ("las-vegas", declare_oversized_member, "is larger than"),
        ("las-vegas", declare_oversized_archive, "exceeds the limit"),
    ],
)
def test_fault_changes_nothing(engine, portal, run_placard, caplog, source_id, inject_fault, cause):
    assert run_placard("ingest", source_id).exit_code == 0
    snapshot = fetch_snapshot(engine)
    inject_fault(portal)

    result = run_placard("ingest", source_id)

    assert result.exit_code == 1
    [message] = result.stderr.splitlines()
    assert message.startswith(f"Error: {source_id}: ")
    assert cause in message
    assert "Traceback" not in caplog.text
    assert fetch_snapshot(engine) == snapshot


def test_authority_without_records_keeps_its_places(engine, portal, run_placard):
    run_placard("ingest", "fsa")
    places = fetch_places(engine)
    document = json.loads(portal.files[MANCHESTER_FILE])
    document["FHRSEstablishment"]["EstablishmentCollection"] = None
    portal.files[MANCHESTER_FILE] = json.dumps(document)

    result = run_placard("ingest", "fsa")

    assert f"Error: fsa (fsa-415): {MANCHESTER_FILE} has no records" in result.stderr
    assert any(place.partition_id == "fsa-415" for place in places.values())
    assert fetch_places(engine) == places


def test_allow_shrink_loads_a_shrunken_feed(engine, portal, run_placard):
    run_placard("ingest", "king-county")
    place_count = len(fetch_places(engine))
    shrink_feed(portal)

    result = run_placard("ingest", "king-county", "--allow-shrink")

    assert result.exit_code == 0
    assert len(fetch_places(engine)) < 0.8 * place_count


def test_one_malformed_row_is_counted_and_skipped(portal, run_placard):
    run_placard("ingest", "king-county")
    portal.rows.append(portal.rows[0] | {"business_id": "PFE-PR-1", "inspection_date": "soon"})

    result = run_placard("ingest", "king-county")

    assert result.exit_code == 0
    assert "0 added, 0 changed, 0 removed, 1 rejected" in result.stdout


def test_added_and_reordered_columns_change_nothing(engine, portal, run_placard):
    run_placard("ingest", "king-county")
    places = fetch_places(engine)
    portal.rows = [{"district": "7", **dict(reversed(row.items()))} for row in portal.rows]

    result = run_placard("ingest", "king-county")

    assert "0 added, 0 changed, 0 removed, 0 rejected" in result.stdout
    assert fetch_places(engine) == places
