"""Stores the sample rider through the services that the API uses."""

from datetime import datetime, timedelta
from functools import cache
from itertools import pairwise
from uuid import UUID, uuid5

from sqlalchemy.orm import Session

from dev.sample_rider.badge_dates import list_earned_badges
from dev.sample_rider.schedule import HISTORY_DAY_COUNT, plan_trips
from dev.sample_rider.simulation import WEIGHT_KG, simulate_ride
from wattleway.auth.accounts import get_or_create_user
from wattleway.badges.service import merge_user_badges
from wattleway.core.schemas import Ability
from wattleway.learning.schemas import Lesson, LessonProgressUpsert
from wattleway.learning.service import list_lessons, merge_progress
from wattleway.profiles.schemas import ProfileUpdate
from wattleway.profiles.service import get_profile, update_profile
from wattleway.rides.service import find_ride_or_tombstone, upsert_ride
from wattleway.routing.protocols import RoutingService

SAMPLE_RIDER_EMAIL = "sample@example.com"
PROFILE = ProfileUpdate(weight_kg=WEIGHT_KG, ability=Ability.INTERMEDIATE, weekly_goal_m=75_000)
PASSED_LESSON_COUNT = 11


def seed_rides(
    session: Session, user_id: UUID, routing_service: RoutingService, now: datetime
) -> None:
    find_route_options = cache(routing_service.find_route_options)
    for trip in plan_trips(now):
        ride_id = uuid5(user_id, trip.started_at.isoformat())
        if find_ride_or_tombstone(session, user_id=user_id, ride_id=ride_id):
            continue
        options_by_leg = [find_route_options(*leg) for leg in pairwise(trip.stops)]
        # A road network built from a regional extract has no routes in Sydney.
        if not all(options_by_leg):
            continue
        routes = [
            options[(trip.started_at.day + leg_index) % len(options)]
            for leg_index, options in enumerate(options_by_leg)
        ]
        ride = simulate_ride(trip, routes)
        if ride.ended_at <= now:
            upsert_ride(session, user_id=user_id, ride_id=ride_id, ride=ride)


def seed_lesson_progress(
    session: Session, user_id: UUID, lessons: list[Lesson], now: datetime
) -> None:
    first_date = now - timedelta(days=HISTORY_DAY_COUNT)
    for index, lesson in enumerate(lessons[:PASSED_LESSON_COUNT]):
        completed_at = first_date + timedelta(weeks=index)
        progress = LessonProgressUpsert(completed_at=completed_at, best_score=100)
        merge_progress(session, user_id=user_id, lesson_id=lesson.id, progress=progress)


def seed_sample_rider(session: Session, routing_service: RoutingService, now: datetime) -> None:
    """Add what the sample rider has done up to `now`. Edits and deletions made in the app stay."""
    user_id = get_or_create_user(session, verified_email=SAMPLE_RIDER_EMAIL).id
    if get_profile(session, user_id=user_id).ability is None:
        update_profile(session, user_id=user_id, update=PROFILE)
    lessons = list_lessons(session, since=0).lessons
    seed_rides(session, user_id, routing_service, now)
    seed_lesson_progress(session, user_id, lessons, now)
    badges = list_earned_badges(session, user_id, lessons)
    merge_user_badges(session, user_id=user_id, user_badges=badges)
