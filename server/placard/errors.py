"""Typed API errors and their mapping to responses."""

from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from placard.schemas import ErrorResponse


class ApiError(Exception):
    status_code: int
    code: str


class PlaceNotFoundError(ApiError):
    """The source data has no such place."""

    status_code = 404
    code = "place_not_found"


class AreaNotFoundError(ApiError):
    """No covered area has this ID."""

    status_code = 404
    code = "area_not_found"


class BodyTooLargeError(ApiError):
    """The request body is over the size limit."""

    status_code = 413
    code = "body_too_large"


class InvalidParameterError(ApiError):
    """A parameter is missing or invalid; `detail` names it."""

    status_code = 422
    code = "invalid_parameter"


class RateLimitError(ApiError):
    """The rate limit is exceeded."""

    status_code = 429
    code = "rate_limited"


class DatabaseUnavailableError(ApiError):
    """The database is unreachable or too slow. Retry later."""

    status_code = 503
    code = "database_unavailable"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `error_types` on a route or router."""
    return {
        error_type.status_code: {
            "model": ErrorResponse,
            "description": f"`{error_type.code}`: {error_type.__doc__}",
        }
        for error_type in error_types
    }


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(error=error.code, detail=str(error))
    return JSONResponse(body.model_dump(), error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        causes = (f"{'.'.join(map(str, cause['loc']))}: {cause['msg']}" for cause in error.errors())
        return create_error_response(InvalidParameterError("; ".join(causes)))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(DatabaseUnavailableError("The database is unavailable."))
