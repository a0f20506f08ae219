from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from wattleway.auth.accounts import lock_user
from wattleway.auth.errors import AccountDeletedError
from wattleway.core.errors import ConflictError
from wattleway.core.schemas import MAX_DATETIME
from wattleway.profiles.models import ProfileRow
from wattleway.profiles.schemas import Profile, ProfileUpdate


def get_profile(session: Session, *, user_id: UUID) -> Profile:
    row = session.get(ProfileRow, user_id)
    if row is None:
        raise AccountDeletedError
    return Profile.model_validate(row)


def compute_next_timestamp(previous: datetime) -> datetime:
    return min(max(datetime.now(UTC), previous + timedelta(milliseconds=1)), MAX_DATETIME)


def update_profile(session: Session, *, user_id: UUID, update: ProfileUpdate) -> Profile:
    """Apply `update` if it is newer than the stored profile; raise `ConflictError` if older."""
    lock_user(session, user_id)
    row = session.get_one(ProfileRow, user_id)
    current = Profile.model_validate(row)
    updated_at = update.updated_at or compute_next_timestamp(current.updated_at)
    if updated_at < current.updated_at:
        raise ConflictError(current)
    if updated_at == current.updated_at:
        return current

    for field_name, value in update.model_dump(exclude_unset=True).items():
        setattr(row, field_name, value)
    row.updated_at = updated_at
    session.commit()
    return Profile.model_validate(row)
