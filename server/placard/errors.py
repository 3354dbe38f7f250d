"""Typed API errors and their mapping to responses."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, PlainTextResponse, Response
from starlette.exceptions import HTTPException

from placard.schemas import ErrorResponse


class ApiError(Exception):
    status_code: int
    code: str
    headers: ClassVar[Mapping[str, str]] = {}


class PlaceNotFoundError(ApiError):
    """The source data has no such place."""

    status_code = 404
    code = "place_not_found"


class AreaNotFoundError(ApiError):
    """No covered area has this ID."""

    status_code = 404
    code = "area_not_found"


class InvalidParameterError(ApiError):
    """A parameter is missing or invalid; `detail` names it."""

    status_code = 422
    code = "invalid_parameter"


class RateLimitError(ApiError):
    """The rate limit is exceeded."""

    status_code = 429
    code = "rate_limited"
    headers: ClassVar = {"Retry-After": "60"}


class DatabaseUnavailableError(ApiError):
    """The database is unreachable or too slow. Retry later."""

    status_code = 503
    code = "database_unavailable"
    headers: ClassVar = {"Retry-After": "5"}


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `error_types` on a route or router."""
    return {
        error_type.status_code: {
            "model": ErrorResponse,
            "description": f"`{error_type.code}`: {error_type.__doc__}",
        }
        for error_type in error_types
    }


def _create_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(error=code, detail=detail)
    return JSONResponse(body.model_dump(), status_code, headers)


async def _handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return _create_error_response(error.status_code, error.code, str(error), error.headers)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    causes = (f"{'.'.join(map(str, cause['loc']))}: {cause['msg']}" for cause in error.errors())
    return await _handle_api_error(request, InvalidParameterError("; ".join(causes)))


async def _handle_http_error(request: Request, error: HTTPException) -> Response:
    """Give the framework's own errors, such as an unknown path, the API's error shape."""
    status = HTTPStatus(error.status_code)
    if status is HTTPStatus.BAD_REQUEST:
        return await _handle_api_error(request, InvalidParameterError("body: expected JSON"))
    if status is HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        # Starlette itself answers in plain text when Content-Length is over the limit.
        return PlainTextResponse(error.detail, status)
    return _create_error_response(status, status.name.lower(), error.detail, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
