from typing import Annotated

from fastapi import APIRouter, Body

from wattleway.auth.dependencies import CurrentUserId
from wattleway.badges import service
from wattleway.badges.schemas import Badge, UserBadge
from wattleway.core.dependencies import SessionDep

MAX_BADGES_PER_REQUEST = 1000

badges_router = APIRouter(prefix="/badges", tags=["badges"])
user_badges_router = APIRouter(prefix="/user-badges", tags=["badges"])


@badges_router.get("")
def list_badges(session: SessionDep) -> list[Badge]:
    """Returns the published badges, archived ones included."""
    return service.list_badges(session)


@user_badges_router.get("")
def list_user_badges(session: SessionDep, user_id: CurrentUserId) -> list[UserBadge]:
    """Returns the badges that the rider has earned, oldest first."""
    return service.list_user_badges(session, user_id=user_id)


@user_badges_router.put("")
def merge_user_badges(
    body: Annotated[list[UserBadge], Body(max_length=MAX_BADGES_PER_REQUEST)],
    session: SessionDep,
    user_id: CurrentUserId,
) -> list[UserBadge]:
    """Adds earned badges and returns them all. The earliest date wins; unknown ids are skipped."""
    return service.merge_user_badges(session, user_id=user_id, user_badges=body)
