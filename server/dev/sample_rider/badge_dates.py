"""Back-dates the sample rider's badges, which the app would otherwise all award on one day."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import accumulate
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only

from wattleway.badges.schemas import Badge, CriterionType, UserBadge
from wattleway.badges.service import list_badges
from wattleway.learning.schemas import Lesson
from wattleway.learning.service import list_progress
from wattleway.rides.models import RideRow


def find_threshold_date(
    badge: Badge, rides: Sequence[RideRow], pass_dates: dict[str, datetime]
) -> datetime | None:
    dates = [ride.ended_at for ride in rides]
    if badge.criterion_type == CriterionType.LESSON_COUNT:
        dates = sorted(pass_dates.values())
    distances_km = [ride.distance_m / 1000 for ride in rides]
    values_by_criterion: dict[CriterionType, Iterable[float]] = {
        CriterionType.RIDE_COUNT: range(1, len(dates) + 1),
        CriterionType.LESSON_COUNT: range(1, len(dates) + 1),
        CriterionType.SINGLE_RIDE_KM: distances_km,
        CriterionType.TOTAL_KM: accumulate(distances_km),
        CriterionType.TOTAL_CO2_KG: accumulate(ride.co2_saved_g / 1000 for ride in rides),
    }
    timeline = zip(dates, values_by_criterion[badge.criterion_type], strict=True)
    return next((date for date, value in timeline if value >= badge.threshold), None)


def find_topic_date(
    badge: Badge, lessons: list[Lesson], pass_dates: dict[str, datetime]
) -> datetime | None:
    lesson_ids = {lesson.id for lesson in lessons if lesson.topic_id == badge.topic_id}
    if not lesson_ids <= pass_dates.keys():
        return None
    return max((pass_dates[lesson_id] for lesson_id in lesson_ids), default=None)


def list_earned_badges(session: Session, user_id: UUID, lessons: list[Lesson]) -> list[UserBadge]:
    rides = session.scalars(
        select(RideRow)
        .options(load_only(RideRow.ended_at, RideRow.distance_m, RideRow.co2_saved_g))
        .where(RideRow.user_id == user_id)
        .order_by(RideRow.ended_at)
    ).all()
    pass_dates = {
        progress.lesson_id: progress.completed_at
        for progress in list_progress(session, user_id=user_id)
    }
    earned_badges = []
    for badge in list_badges(session):
        if badge.criterion_type == CriterionType.TOPIC_COMPLETE:
            earned_at = find_topic_date(badge, lessons, pass_dates)
        else:
            earned_at = find_threshold_date(badge, rides, pass_dates)
        if earned_at is not None and badge.archived_at is None:
            earned_badges.append(UserBadge(badge_id=badge.id, earned_at=earned_at))
    return earned_badges
