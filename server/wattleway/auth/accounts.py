"""Finds, creates and locks accounts. The caller commits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wattleway.auth.errors import AccountDeletedError
from wattleway.auth.models import PlatformIdentity, User
from wattleway.auth.protocols import PlatformClaims
from wattleway.auth.schemas import PlatformProvider
from wattleway.profiles.models import ProfileRow


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock the account's row until the transaction ends, which serialises a rider's writes."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise AccountDeletedError
    return user


def get_or_create_user(session: Session, *, verified_email: str | None) -> User:
    """Return the account of `verified_email`. `None` always creates an account."""
    user = session.scalars(
        insert(User)
        .values(email=verified_email)
        # Unlike DO NOTHING, this locks and returns the existing row.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": verified_email})
        .returning(User)
    ).one()
    session.execute(insert(ProfileRow).values(user_id=user.id).on_conflict_do_nothing())
    return user


def get_or_create_platform_user(
    session: Session, *, provider: PlatformProvider, claims: PlatformClaims
) -> User:
    # A new identity has no row to lock, and concurrent first sign-ins must create one account.
    lock_key = func.hashtextextended(f"{provider}:{claims.subject}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))

    identity = session.get(PlatformIdentity, (provider, claims.subject))
    if identity is not None:
        return lock_user(session, identity.user_id)
    user = get_or_create_user(session, verified_email=claims.verified_email)
    session.add(PlatformIdentity(provider=provider, subject=claims.subject, user_id=user.id))
    return user
