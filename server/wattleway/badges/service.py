from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wattleway.auth.accounts import lock_user
from wattleway.badges.models import BadgeRow, UserBadgeRow
from wattleway.badges.schemas import Badge, UserBadge
from wattleway.images.service import load_versioned_urls
from wattleway.learning.models import TopicRow


def list_badges(session: Session) -> list[Badge]:
    # Nobody can complete an archived topic, so its badge is archived with it.
    rows = session.execute(
        select(BadgeRow, func.coalesce(BadgeRow.archived_at, TopicRow.archived_at))
        .outerjoin(TopicRow, BadgeRow.topic_id == TopicRow.id)
        .where(BadgeRow.published_at <= func.now())
        .order_by(BadgeRow.criterion_type, BadgeRow.threshold, TopicRow.order, BadgeRow.id)
    )
    urls = load_versioned_urls(session)
    return [
        Badge(
            id=row.id,
            name=row.name,
            description=row.description,
            icon_url=urls.get(row.icon_url),
            published_at=row.published_at,
            criterion_type=row.criterion_type,
            threshold=row.threshold,
            topic_id=row.topic_id,
            archived_at=archived_at,
        )
        for row, archived_at in rows
    ]


def list_user_badges(session: Session, *, user_id: UUID) -> list[UserBadge]:
    rows = session.scalars(
        select(UserBadgeRow)
        .where(UserBadgeRow.user_id == user_id)
        .order_by(UserBadgeRow.earned_at, UserBadgeRow.badge_id)
    )
    return [UserBadge.model_validate(row) for row in rows]


def merge_user_badges(
    session: Session, *, user_id: UUID, user_badges: list[UserBadge]
) -> list[UserBadge]:
    earned_at_by_badge_id: dict[str, datetime] = {}
    for user_badge in sorted(user_badges, key=lambda user_badge: user_badge.earned_at):
        earned_at_by_badge_id.setdefault(user_badge.badge_id, user_badge.earned_at)

    lock_user(session, user_id)
    # An editor may have deleted a badge while the phone was offline; the others are still stored.
    existing_badge_ids = session.scalars(
        select(BadgeRow.id)
        .where(BadgeRow.id.in_(earned_at_by_badge_id))
        .with_for_update(read=True, key_share=True)
    )
    rows = [
        {"user_id": user_id, "badge_id": badge_id, "earned_at": earned_at_by_badge_id[badge_id]}
        for badge_id in existing_badge_ids
    ]
    if rows:
        statement = insert(UserBadgeRow).values(rows)
        earliest_date = func.least(UserBadgeRow.earned_at, statement.excluded.earned_at)
        session.execute(
            statement.on_conflict_do_update(
                index_elements=[UserBadgeRow.user_id, UserBadgeRow.badge_id],
                set_={"earned_at": earliest_date},
            )
        )
    session.commit()
    return list_user_badges(session, user_id=user_id)
