from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from dev.fake_routing_service import FakeRoutingService
from dev.sample_rider.schedule import SYDNEY
from dev.sample_rider.seed import seed_sample_rider
from wattleway.badges.models import UserBadgeRow
from wattleway.content.seed import seed_content
from wattleway.rides.models import RideRow
from wattleway.rides.service import delete_ride

MONDAY_NOON = datetime(2027, 3, 8, 12, tzinfo=SYDNEY)


def list_stored_rides(session):
    columns = select(RideRow.id, RideRow.user_id, RideRow.ended_at)
    return session.execute(columns.order_by(RideRow.ended_at)).all()


@pytest.fixture
def rides(session):
    seed_content(session)
    seed_sample_rider(session, FakeRoutingService(), MONDAY_NOON)
    return list_stored_rides(session)


def test_rides_cover_three_months_up_to_the_current_week(rides):
    assert rides[0].ended_at < MONDAY_NOON - timedelta(days=90)
    assert MONDAY_NOON - timedelta(hours=12) < rides[-1].ended_at <= MONDAY_NOON


def test_ten_ride_badge_has_the_date_of_the_tenth_ride(session, rides):
    query = select(UserBadgeRow.earned_at).where(UserBadgeRow.badge_id == "lorikeet")

    assert session.scalar(query) == rides[9].ended_at


def test_later_seed_adds_new_rides_and_restores_no_deleted_ride(session, rides):
    delete_ride(session, user_id=rides[-1].user_id, ride_id=rides[-1].id)

    seed_sample_rider(session, FakeRoutingService(), MONDAY_NOON + timedelta(hours=9))

    *kept_rides, ride_home = list_stored_rides(session)
    assert kept_rides == rides[:-1]
    assert ride_home.ended_at > MONDAY_NOON
