"""Domain errors. Each becomes a `{code, message}` response; the app branches on `code`."""

from http import HTTPStatus
from typing import Any, ClassVar

from pydantic import BaseModel

from wattleway.core.schemas import ErrorResponse


class DomainError(Exception):
    status_code: ClassVar[HTTPStatus]
    code: ClassVar[str]

    def get_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": str(self)}

    def get_headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class NotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"

    def __init__(self, current: BaseModel) -> None:
        super().__init__("updated_at is older than the stored value; see current")
        self.current = current

    def get_body(self) -> dict[str, Any]:
        return super().get_body() | {"current": self.current.model_dump(mode="json")}


class InvalidRequestError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class OutsideNswError(InvalidRequestError):
    code = "outside_nsw"

    def __init__(self) -> None:
        super().__init__("Routes are available within New South Wales only.")


class RateLimitedError(DomainError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class ServiceUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, which documents its errors in OpenAPI."""
    return {
        status_code: {"model": ErrorResponse, "description": "Error"}
        for status_code in status_codes
    }
