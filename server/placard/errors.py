"""Typed API errors and their mapping to responses."""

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
    status_code = 404
    code = "place_not_found"


class AreaNotFoundError(ApiError):
    status_code = 404
    code = "area_not_found"


class InvalidParameterError(ApiError):
    status_code = 422
    code = "invalid_parameter"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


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
