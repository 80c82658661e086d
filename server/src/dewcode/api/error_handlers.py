"""Turns every exception into a `{code, detail}` reply."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dewcode.database import describe_database_error
from dewcode.errors import ERROR_STATUSES, ApiError, ErrorCode

logger = logging.getLogger(__name__)

HTTP_EXCEPTION_CODES: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    content = {"code": error.code, "detail": error.detail}
    return JSONResponse(content, ERROR_STATUSES[error.code], error.headers)


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_EXCEPTION_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return await handle_api_error(request, ApiError(code, error.detail, dict(error.headers or {})))


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """Name each invalid field without echoing its value, which may not be encodable."""
    detail = "; ".join(
        f"{'.'.join(map(str, fault['loc']))}: {fault['msg']}" for fault in error.errors()
    )
    return await handle_api_error(request, ApiError(ErrorCode.INVALID_REQUEST, detail))


async def handle_database_error(request: Request, error: SQLAlchemyError) -> JSONResponse:
    logger.error("database error: %s", describe_database_error(error))
    if not isinstance(error, OperationalError | PoolTimeoutError):
        return await handle_unexpected_error(request, error)
    api_error = ApiError(ErrorCode.DATABASE_UNAVAILABLE, "the database is unavailable")
    return await handle_api_error(request, api_error)


async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    return await handle_api_error(request, ApiError(ErrorCode.INTERNAL_ERROR, "internal error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(SQLAlchemyError)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
