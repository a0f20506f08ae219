"""Sign-in, refresh, sign-out and account deletion."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from wattleway.auth.accounts import get_or_create_platform_user, get_or_create_user
from wattleway.auth.email_codes import consume_email_code, create_email_code, delete_email_code
from wattleway.auth.errors import InvalidRefreshTokenError
from wattleway.auth.models import RefreshToken, User
from wattleway.auth.protocols import PlatformClaims
from wattleway.auth.schemas import PlatformProvider, TokenResponse
from wattleway.auth.tokens import issue_tokens, lock_refresh_token
from wattleway.core.rate_limits import RateLimit, enforce_rate_limit
from wattleway.core.settings import Settings


def issue_email_code(session: Session, settings: Settings, *, email: str) -> str:
    limit = RateLimit("address", settings.email_codes_per_address_per_hour, timedelta(hours=1))
    enforce_rate_limit(session, limit=limit, key=email, secret_key=settings.secret_key)
    code = create_email_code(session, email=email, secret_key=settings.secret_key)
    session.commit()
    return code


def verify_email_code(
    session: Session, settings: Settings, *, email: str, code: str
) -> TokenResponse:
    consume_email_code(session, email=email, code=code, secret_key=settings.secret_key)
    user = get_or_create_user(session, verified_email=email)
    tokens = issue_tokens(session, user=user, secret_key=settings.secret_key)
    session.commit()
    return tokens


def sign_in_with_platform(
    session: Session, settings: Settings, *, provider: PlatformProvider, claims: PlatformClaims
) -> TokenResponse:
    user = get_or_create_platform_user(session, provider=provider, claims=claims)
    tokens = issue_tokens(session, user=user, secret_key=settings.secret_key)
    session.commit()
    return tokens


def refresh_tokens(session: Session, settings: Settings, *, refresh_token: str) -> TokenResponse:
    """Issue a successor of `refresh_token`, and revoke its predecessor and siblings.

    `refresh_token` stays valid until a successor is used, so a client can retry a lost response.
    """
    token = lock_refresh_token(session, refresh_token)
    if token is None or token.expires_at <= datetime.now(UTC):
        raise InvalidRefreshTokenError
    session.execute(
        delete(RefreshToken).where(
            RefreshToken.user_id == token.user_id,
            RefreshToken.family_id == token.family_id,
            RefreshToken.generation <= token.generation,
            RefreshToken.token_hash != token.token_hash,
        )
    )
    user = session.get_one(User, token.user_id)
    tokens = issue_tokens(session, user=user, secret_key=settings.secret_key, predecessor=token)
    session.commit()
    return tokens


def revoke_token_family(session: Session, *, refresh_token: str) -> None:
    """Sign out the one phone that holds `refresh_token`."""
    token = lock_refresh_token(session, refresh_token)
    if token is None:
        return
    session.execute(
        delete(RefreshToken).where(
            RefreshToken.user_id == token.user_id, RefreshToken.family_id == token.family_id
        )
    )
    session.commit()


def delete_account(session: Session, settings: Settings, *, user_id: UUID) -> None:
    """Delete the account and, through cascading foreign keys, all of the rider's rows."""
    email = session.scalar(select(User.email).where(User.id == user_id))
    if email is not None:
        delete_email_code(session, email=email, secret_key=settings.secret_key)
    session.execute(delete(User).where(User.id == user_id))
    session.commit()
