"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from wattleway.core.dependencies import SessionDep
from wattleway.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDep) -> Health:
    """Succeeds while the database answers."""
    session.execute(select(1))
    return Health(status="ok")
