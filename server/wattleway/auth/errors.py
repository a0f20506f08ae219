from http import HTTPStatus

from wattleway.core.errors import DomainError, InvalidRequestError, UnauthorizedError


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("Code not valid")


class TooManyAttemptsError(DomainError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_attempts"

    def __init__(self) -> None:
        super().__init__("Too many incorrect attempts; request a new code")


class InvalidRefreshTokenError(UnauthorizedError):
    code = "invalid_refresh_token"

    def __init__(self) -> None:
        super().__init__("refresh_token is unknown, revoked or expired")


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("The account no longer exists")


class InvalidPlatformTokenError(UnauthorizedError):
    code = "invalid_platform_token"


class ProviderNotConfiguredError(InvalidRequestError):
    code = "provider_not_configured"
