from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from wattleway.auth.errors import AccountDeletedError
from wattleway.auth.models import User
from wattleway.auth.protocols import MailSender, PlatformTokenVerifier
from wattleway.auth.tokens import decode_access_token
from wattleway.core.dependencies import SessionDep, SettingsDep, get_settings
from wattleway.core.errors import UnauthorizedError
from wattleway.core.rate_limits import RateLimit, enforce_rate_limit
from wattleway.core.settings import Settings

bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def verify_credentials(credentials: BearerCredentials, settings: Settings) -> UUID:
    """Return the user id of a valid access token, without reading the database."""
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer access token")
    return decode_access_token(credentials.credentials, settings.secret_key)


class TokenBeforeParsingRoute(APIRoute):
    """A route that parses a body only for a valid access token.

    FastAPI parses JSON on the event loop before it runs dependencies, and 16 MiB takes a second.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def verify_and_handle_request(request: Request) -> Response:
            # A client that is still uploading could get a connection reset instead of the 401.
            await request.body()
            verify_credentials(await bearer_scheme(request), await get_settings(request))
            return await handle_request(request)

        return verify_and_handle_request


def authenticate_rider(
    request: Request, credentials: BearerCredentials, session: SessionDep, settings: SettingsDep
) -> UUID:
    """Return the access token's user id. A write counts against the rider's rate limit."""
    user_id = verify_credentials(credentials, settings)
    if session.scalar(select(User.id).where(User.id == user_id)) is None:
        raise AccountDeletedError
    if request.method != "GET":
        limit = RateLimit("rider_write", settings.writes_per_rider_per_minute)
        enforce_rate_limit(session, limit=limit, key=str(user_id), secret_key=settings.secret_key)
    return user_id


async def get_mail_sender(request: Request) -> MailSender:
    mail_sender: MailSender = request.app.state.mail_sender
    return mail_sender


async def get_platform_token_verifier(request: Request) -> PlatformTokenVerifier:
    verifier: PlatformTokenVerifier = request.app.state.platform_token_verifier
    return verifier


CurrentUserId = Annotated[UUID, Depends(authenticate_rider)]
MailSenderDep = Annotated[MailSender, Depends(get_mail_sender)]
PlatformTokenVerifierDep = Annotated[PlatformTokenVerifier, Depends(get_platform_token_verifier)]
