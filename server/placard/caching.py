"""`Cache-Control`, `ETag` and conditional requests."""

from hashlib import sha256
from http import HTTPStatus

from fastapi import Response
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

PUBLIC_CACHE_CONTROL = "public, max-age=60"
NO_STORE_CACHE_CONTROL = "private, no-store"


def forbid_caching(response: Response) -> None:
    response.headers["Cache-Control"] = NO_STORE_CACHE_CONTROL


def _is_etag_matched(etag: str, scope: Scope) -> bool:
    candidates = ",".join(Headers(scope=scope).getlist("If-None-Match")).split(",")
    opaque_tags = {candidate.strip().removeprefix("W/") for candidate in candidates}
    return not opaque_tags.isdisjoint(("*", etag.removeprefix("W/")))


class CacheHeadersMiddleware:
    """Makes a successful GET cacheable unless its route sets `Cache-Control`, and nothing else."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        cacheable_start: Message | None = None
        body = b""

        async def send_with_cache_headers(message: Message) -> None:
            nonlocal cacheable_start, body
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                if scope["method"] != "GET" or message["status"] != HTTPStatus.OK:
                    headers.setdefault("Cache-Control", NO_STORE_CACHE_CONTROL)
                elif "Cache-Control" not in headers:
                    cacheable_start = message
            if cacheable_start is None:
                await send(message)
            elif message["type"] == "http.response.body":
                body += message.get("body", b"")
                if not message.get("more_body"):
                    await _send_cacheable_response(scope, cacheable_start, body, send)

        await self.app(scope, receive, send_with_cache_headers)


async def _send_cacheable_response(scope: Scope, start: Message, body: bytes, send: Send) -> None:
    # Weak, because the compressed and the uncompressed body share it.
    etag = f'W/"{sha256(body).hexdigest()[:24]}"'
    cache_headers = {"Cache-Control": PUBLIC_CACHE_CONTROL, "ETag": etag}
    if _is_etag_matched(etag, scope):
        body = b""
        start = {"type": start["type"], "status": HTTPStatus.NOT_MODIFIED.value, "headers": []}
        cache_headers["Vary"] = "Accept-Encoding"
    MutableHeaders(scope=start).update(cache_headers)
    await send(start)
    await send({"type": "http.response.body", "body": body})
