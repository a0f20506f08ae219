"""Ride sync.

Each change takes the next value of the rider's revision counter while holding the lock on the
account's row. Revisions therefore commit in order, and a pull by revision never skips a change.
"""

import time
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import literal, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, load_only

from wattleway.auth.accounts import lock_user
from wattleway.auth.models import User
from wattleway.core.errors import ConflictError, DomainError, InvalidRequestError, NotFoundError
from wattleway.rides.models import RideRow, RideTombstone
from wattleway.rides.schemas import Ride, RidePage, RideUpsert

# A 24-hour ride at one fix a second has 86,400 points.
MAX_TRACK_POINT_COUNT = 150_000
MAX_PAGE_CHANGE_COUNT = 100
# About 1 MB of JSON. A longer ride gets a page of its own.
MAX_PAGE_POINT_COUNT = 20_000


class RideDeletedError(DomainError):
    status_code = HTTPStatus.GONE
    code = "ride_deleted"


class TrackTooLongError(InvalidRequestError):
    code = "track_too_long"


class RideNotFoundError(NotFoundError):
    def __init__(self, ride_id: UUID) -> None:
        super().__init__(f"ride_id={ride_id} not found")


class Change(NamedTuple):
    ride_id: UUID
    revision: int
    point_count: int
    is_deletion: bool


def advance_revision(user: User) -> int:
    # The server's clock is a lower bound, so that a database restored from a backup does not reuse
    # revisions that a phone's cursor has already passed.
    user.ride_revision = max(user.ride_revision + 1, int(time.time() * 1000))
    return user.ride_revision


def find_ride_or_tombstone(
    session: Session, *, user_id: UUID, ride_id: UUID
) -> RideRow | RideTombstone | None:
    """Return what is stored for `ride_id`, without its track; raise if another rider owns it."""
    stored = session.get(
        RideRow, ride_id, options=[load_only(RideRow.user_id, RideRow.updated_at)]
    ) or session.get(RideTombstone, ride_id)
    if stored is not None and stored.user_id != user_id:
        raise RideNotFoundError(ride_id)
    return stored


def upsert_ride(session: Session, *, user_id: UUID, ride_id: UUID, ride: RideUpsert) -> Ride:
    """Store `ride` if it is newer than the stored copy; raise `ConflictError` if older."""
    point_count = len(ride.track.coordinates)
    if point_count > MAX_TRACK_POINT_COUNT:
        raise TrackTooLongError(
            f"track has {point_count} coordinates; the limit is {MAX_TRACK_POINT_COUNT}"
        )

    user = lock_user(session, user_id)
    stored = find_ride_or_tombstone(session, user_id=user_id, ride_id=ride_id)
    if isinstance(stored, RideTombstone):
        raise RideDeletedError(f"ride_id={ride_id} was deleted")
    if stored is not None and ride.updated_at <= stored.updated_at:
        current = Ride.model_validate(session.get_one(RideRow, ride_id, populate_existing=True))
        if ride.updated_at < current.updated_at:
            raise ConflictError(current)
        return current

    values = ride.model_dump() | {"revision": advance_revision(user), "point_count": point_count}
    row = stored or RideRow(id=ride_id, user_id=user_id)
    for field_name, value in values.items():
        setattr(row, field_name, value)
    session.add(row)
    try:
        session.commit()
    except IntegrityError as error:
        # The account lock does not exclude another rider's concurrent insert of `ride_id`.
        if isinstance(error.orig, UniqueViolation):
            raise RideNotFoundError(ride_id) from None
        raise
    return Ride(id=ride_id, user_id=user_id, **dict(ride))


def delete_ride(session: Session, *, user_id: UUID, ride_id: UUID) -> None:
    """Replace the ride with a tombstone. An unknown id gets one too: its PUT may be in transit."""
    user = lock_user(session, user_id)
    stored = find_ride_or_tombstone(session, user_id=user_id, ride_id=ride_id)
    if isinstance(stored, RideTombstone):
        return
    if stored is not None:
        session.delete(stored)
    session.execute(
        insert(RideTombstone)
        .values(id=ride_id, user_id=user_id, revision=advance_revision(user))
        .on_conflict_do_nothing(index_elements=[RideTombstone.id])
    )
    session.commit()


def list_page_changes(session: Session, *, user_id: UUID, since: int) -> list[Change]:
    """Return the earliest changes after revision `since` that fit one page."""
    # Without its own limit, each branch would read all of the rider's later changes.
    rides = (
        select(RideRow.id, RideRow.revision, RideRow.point_count, literal(False))
        .where(RideRow.user_id == user_id, RideRow.revision > since)
        .order_by(RideRow.revision)
        .limit(MAX_PAGE_CHANGE_COUNT)
    )
    deletions = (
        select(RideTombstone.id, RideTombstone.revision, literal(0), literal(True))
        .where(RideTombstone.user_id == user_id, RideTombstone.revision > since)
        .order_by(RideTombstone.revision)
        .limit(MAX_PAGE_CHANGE_COUNT)
    )
    candidates = session.execute(
        union_all(rides, deletions).order_by("revision").limit(MAX_PAGE_CHANGE_COUNT)
    )
    changes: list[Change] = []
    page_point_count = 0
    for change in map(Change._make, candidates):
        page_point_count += change.point_count
        if changes and page_point_count > MAX_PAGE_POINT_COUNT:
            break
        changes.append(change)
    return changes


def list_rides(session: Session, *, user_id: UUID, since: int) -> RidePage:
    """Return one page of the rides changed and deleted after revision `since`."""
    latest_revision = session.scalar(select(User.ride_revision).where(User.id == user_id)) or 0
    if since > latest_revision:
        # The cursor is from before a restore of the database, so the pull starts again.
        since = 0
    changes = (
        list_page_changes(session, user_id=user_id, since=since) if since < latest_revision else []
    )
    if not changes:
        return RidePage(rides=[], deleted_ids=[], cursor=since, has_more=False)

    cursor = changes[-1].revision
    # A ride that changes between the two queries moves past `cursor`, into a later pull.
    rows = session.scalars(
        select(RideRow)
        .where(RideRow.user_id == user_id, RideRow.revision > since, RideRow.revision <= cursor)
        .order_by(RideRow.revision)
    )
    return RidePage(
        rides=[Ride.model_validate(row) for row in rows],
        deleted_ids=[change.ride_id for change in changes if change.is_deletion],
        cursor=cursor,
        has_more=cursor < latest_revision,
    )
