"""Converts every failure to the API's one error shape."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from wattleway.core.errors import DomainError, InvalidRequestError, ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5
ERROR_CODE_BY_STATUS: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "body_too_large",
}


async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
    return JSONResponse(error.get_body(), error.status_code, error.get_headers())


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )
    return await handle_domain_error(request, InvalidRequestError(message))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODE_BY_STATUS.get(error.status_code, InvalidRequestError.code)
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", type(error.__cause__ or error).__name__)
    return await handle_domain_error(
        request, ServiceUnavailableError("The database is unavailable; retry later")
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return JSONResponse(
        {"code": "internal_error", "message": "Internal server error"},
        HTTPStatus.INTERNAL_SERVER_ERROR,
    )


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(PoolTimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
