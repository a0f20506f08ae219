from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from wattleway.auth.errors import AccountDeletedError
from wattleway.auth.models import User
from wattleway.auth.protocols import MailSender, PlatformTokenVerifier
from wattleway.auth.tokens import decode_access_token
from wattleway.core.dependencies import SessionDep, SettingsDep
from wattleway.core.errors import UnauthorizedError
from wattleway.core.rate_limits import RateLimit, enforce_rate_limit

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_rider(
    request: Request, credentials: BearerCredentials, session: SessionDep, settings: SettingsDep
) -> UUID:
    """Return the access token's user id. A write counts against the rider's rate limit."""
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer access token")
    user_id = decode_access_token(credentials.credentials, settings.secret_key)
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
