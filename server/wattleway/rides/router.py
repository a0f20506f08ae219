from uuid import UUID

from fastapi import APIRouter

from wattleway.auth.dependencies import CurrentUserId, TokenBeforeParsingRoute
from wattleway.core.dependencies import SessionDep
from wattleway.core.errors import describe_errors
from wattleway.core.schemas import Cursor
from wattleway.rides import service
from wattleway.rides.schemas import Ride, RideConflict, RidePage, RideUpsert

router = APIRouter(prefix="/rides", tags=["rides"], route_class=TokenBeforeParsingRoute)


@router.get("")
def list_rides(session: SessionDep, user_id: CurrentUserId, since: Cursor = 0) -> RidePage:
    """Returns one page of the changes after the cursor `since`, oldest first."""
    return service.list_rides(session, user_id=user_id, since=since)


@router.put("/{ride_id}", responses=describe_errors(404, 410, 413) | {409: {"model": RideConflict}})
def upsert_ride(
    ride_id: UUID, body: RideUpsert, session: SessionDep, user_id: CurrentUserId
) -> Ride:
    """Creates or replaces a ride. The latest `updated_at` wins, and a deletion beats any edit."""
    return service.upsert_ride(session, user_id=user_id, ride_id=ride_id, ride=body)


@router.delete("/{ride_id}", status_code=204, responses=describe_errors(404))
def delete_ride(ride_id: UUID, session: SessionDep, user_id: CurrentUserId) -> None:
    """Erases a ride and its track. Idempotent."""
    service.delete_ride(session, user_id=user_id, ride_id=ride_id)
