from fastapi import APIRouter

from wattleway.auth import service as auth_service
from wattleway.auth.dependencies import CurrentUserId
from wattleway.core.dependencies import SessionDep, SettingsDep
from wattleway.profiles import service
from wattleway.profiles.schemas import Profile, ProfileConflict, ProfileUpdate

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
def get_profile(session: SessionDep, user_id: CurrentUserId) -> Profile:
    return service.get_profile(session, user_id=user_id)


@router.put("", responses={409: {"model": ProfileConflict}})
def update_profile(body: ProfileUpdate, session: SessionDep, user_id: CurrentUserId) -> Profile:
    """The latest `updated_at` wins."""
    return service.update_profile(session, user_id=user_id, update=body)


@router.delete("", status_code=204)
def delete_account(session: SessionDep, settings: SettingsDep, user_id: CurrentUserId) -> None:
    """Deletes the account and all of the rider's data."""
    auth_service.delete_account(session, settings, user_id=user_id)
