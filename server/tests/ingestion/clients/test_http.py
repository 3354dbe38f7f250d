import gzip
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime
from threading import Event

import pytest
from werkzeug import Response

from placard.ingestion.clients.http import download_file, fetch_json
from placard.ingestion.source import FeedError

URL = "https://feed.example/data.csv"
BODY = b"name,grade\nQuillon Tacos,A\n"
HTML_PAGE = "<html><head><title>504 Gateway Time-out</title></head></html>"


@pytest.fixture
def download(http_client, tmp_path):
    def download_body(**options):
        download_file(http_client, URL, tmp_path / "data.csv", **options)
        return (tmp_path / "data.csv").read_bytes()

    return download_body


def create_truncated_response(request):
    headers = {"Content-Length": str(len(BODY)), "Connection": "close"}
    return Response(iter([BODY[:15]]), headers=headers)


def test_follows_redirect(httpserver, download):
    httpserver.expect_request("/data.csv").respond_with_data("", 307, {"Location": "/moved.csv"})
    httpserver.expect_request("/moved.csv").respond_with_data(BODY)
    assert download() == BODY


def test_redirect_loop_fails(httpserver, download):
    httpserver.expect_request("/data.csv").respond_with_data("", 307, {"Location": URL})
    with pytest.raises(FeedError, match="redirects"):
        download()


@pytest.mark.parametrize("status", [202, 429, 500, 503, 504])
def test_retries_temporary_status(httpserver, download, status):
    httpserver.expect_oneshot_request("/data.csv").respond_with_data("wait", status)
    httpserver.expect_request("/data.csv").respond_with_data(BODY)
    assert download() == BODY


def test_backs_off_exponentially_then_names_the_status(httpserver, download, sleep_durations):
    httpserver.expect_request("/data.csv").respond_with_data(HTML_PAGE, 504)
    with pytest.raises(FeedError, match=f"{URL}: HTTP 504 .* after 5 attempts"):
        download()
    assert sleep_durations == [2, 4, 8, 16]


@pytest.mark.parametrize(("retry_after", "expected_seconds"), [("30", 30), ("soon", 2)])
def test_waits_for_retry_after(
    httpserver, download, sleep_durations, retry_after, expected_seconds
):
    headers = {"Retry-After": retry_after}
    httpserver.expect_oneshot_request("/data.csv").respond_with_data("", 429, headers)
    httpserver.expect_request("/data.csv").respond_with_data(BODY)
    download()
    assert sleep_durations == [expected_seconds]


def test_distant_retry_after_date_fails_without_waiting(httpserver, download, sleep_durations):
    retry_after = format_datetime(datetime.now(UTC) + timedelta(days=1), usegmt=True)
    httpserver.expect_request("/data.csv").respond_with_data("", 429, {"Retry-After": retry_after})
    with pytest.raises(FeedError, match="Retry-After"):
        download()
    assert sleep_durations == []


def test_client_error_fails_at_once_with_the_portal_message(httpserver, download):
    error = {"error": True, "message": "Invalid app_token specified"}
    httpserver.expect_request("/data.csv").respond_with_json(error, 403)
    with pytest.raises(FeedError, match=r"HTTP 403.*Invalid app_token"):
        download()
    assert len(httpserver.log) == 1


def test_html_page_with_status_200_fails(httpserver, download):
    httpserver.expect_request("/data.csv").respond_with_data(HTML_PAGE, content_type="text/csv")
    with pytest.raises(FeedError, match="HTML page"):
        download()


def test_truncated_body_fails(httpserver, download):
    httpserver.expect_request("/data.csv").respond_with_handler(create_truncated_response)
    with pytest.raises(FeedError, match="connection failed"):
        download()


def test_retry_discards_the_truncated_body(httpserver, download):
    httpserver.expect_oneshot_request("/data.csv").respond_with_handler(create_truncated_response)
    httpserver.expect_request("/data.csv").respond_with_data(BODY)
    assert download() == BODY


def test_timeout_fails(httpserver, http_client, download):
    download_finished = Event()
    httpserver.expect_request("/data.csv").respond_with_handler(
        lambda request: Response(str(download_finished.wait(10)))
    )
    http_client.timeout = 0.01
    with pytest.raises(FeedError, match="Timeout"):
        download()
    download_finished.set()
    # The server handles requests in order, so this drains the attempts that timed out.
    http_client.get(URL, timeout=10)


def test_declared_size_above_limit_fails(httpserver, download):
    httpserver.expect_request("/data.csv").respond_with_data(BODY)
    with pytest.raises(FeedError, match="limit of 10 bytes"):
        download(max_bytes=10)


def test_decompressed_size_above_limit_fails(httpserver, download):
    body = gzip.compress(BODY * 1000)
    httpserver.expect_request("/data.csv").respond_with_data(
        body, 200, {"Content-Encoding": "gzip"}
    )
    with pytest.raises(FeedError, match="limit of 1000 bytes"):
        download(max_bytes=1000)


def test_invalid_json_fails(httpserver, http_client):
    httpserver.expect_request("/data.csv").respond_with_data(BODY)
    with pytest.raises(FeedError, match="not valid JSON"):
        fetch_json(http_client, URL)
