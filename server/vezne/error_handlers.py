"""Converts every exception to an ErrorResponse."""

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from vezne.database import CONNECTION_ERRORS, is_connection_error
from vezne.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    InternalError,
    InvalidInputError,
    ReplayedRequestError,
    StorageUnavailableError,
    UnavailableError,
)

LIMIT_CONSTRAINTS = ("max_length", "min_length", "le", "ge", "limit")


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    """Describe the first violation. The rejected value is never echoed."""
    violation = error.errors()[0]
    source, *path = violation["loc"]
    field = ".".join(part for part in path if isinstance(part, str)) or source
    context = violation.get("ctx", {})
    limit = next((context[name] for name in LIMIT_CONSTRAINTS if name in context), None)
    return InvalidInputError(
        f"{field}: {violation['msg']}",
        field=field,
        limit=limit if isinstance(limit, int | None) else str(limit),
    )


def convert_exception(error: Exception) -> HTTPException:
    if isinstance(error, HTTPException):
        # FastAPI answers 400 if it cannot write an upload to its temporary file.
        is_spool_failure = error.status_code == 400 and isinstance(error.__cause__, OSError)
        return StorageUnavailableError() if is_spool_failure else error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if is_connection_error(error):
        return UnavailableError("The database is unavailable.")
    return InternalError("Internal server error.")


async def handle_exception(_request: Request, error: Exception) -> Response:
    if isinstance(error, ReplayedRequestError):
        return Response(status_code=204)
    http_error = convert_exception(error)
    if isinstance(http_error, ApiError):
        body = http_error.body
    else:
        code = ErrorCode.NOT_FOUND if http_error.status_code == 404 else ErrorCode.INVALID_REQUEST
        body = ErrorResponse(code=code, message=http_error.detail)
    return JSONResponse(
        body.model_dump(mode="json", exclude_defaults=True),
        status_code=http_error.status_code,
        headers=http_error.headers,
    )


async def handle_database_error(request: Request, error: Exception) -> Response:
    if not is_connection_error(error):
        raise error
    return await handle_exception(request, error)


def register_error_handlers(app: FastAPI) -> None:
    # Starlette re-raises after the handler of Exception, so only unexpected errors are logged.
    expected_errors = (HTTPException, RequestValidationError, ReplayedRequestError)
    for error_class in (*expected_errors, *CONNECTION_ERRORS, Exception):
        app.add_exception_handler(error_class, handle_exception)
    app.add_exception_handler(DBAPIError, handle_database_error)
