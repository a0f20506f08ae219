"""Access tokens and rotating refresh tokens. The caller commits."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session

from wattleway.auth.models import RefreshToken, User
from wattleway.auth.schemas import TokenResponse
from wattleway.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
ACCESS_TOKEN_ALGORITHM = "HS256"


def encode_access_token(user_id: UUID, secret_key: SecretStr) -> str:
    claims = {"sub": str(user_id), "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, secret_key.get_secret_value(), ACCESS_TOKEN_ALGORITHM)


def decode_access_token(access_token: str, secret_key: SecretStr) -> UUID:
    """Return the user id in `access_token`."""
    try:
        claims = jwt.decode(
            access_token,
            secret_key.get_secret_value(),
            algorithms=[ACCESS_TOKEN_ALGORITHM],
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The access token is invalid or expired") from None
    return UUID(claims["sub"])


def hash_refresh_token(refresh_token: str) -> bytes:
    # The token has 256 random bits and needs no key, so changing SECRET_KEY signs nobody out.
    return hashlib.sha256(refresh_token.encode()).digest()


def issue_tokens(
    session: Session, *, user: User, secret_key: SecretStr, predecessor: RefreshToken | None = None
) -> TokenResponse:
    """Issue a token pair in the family of `predecessor`, or in a new family."""
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_hash=hash_refresh_token(refresh_token),
            user_id=user.id,
            family_id=predecessor.family_id if predecessor else uuid4(),
            generation=predecessor.generation + 1 if predecessor else 0,
            expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
        )
    )
    return TokenResponse(
        access_token=encode_access_token(user.id, secret_key),
        refresh_token=refresh_token,
        user_id=user.id,
        email=user.email,
    )


def lock_refresh_token(session: Session, refresh_token: str) -> RefreshToken | None:
    """Lock the account of `refresh_token`, then return the token's row if it still exists."""
    token_hash = hash_refresh_token(refresh_token)
    session.execute(
        select(User.id)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == token_hash)
        .with_for_update(of=User, key_share=True)
    )
    return session.get(RefreshToken, token_hash)
