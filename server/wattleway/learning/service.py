from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, JSONPATH, insert
from sqlalchemy.orm import Session

from wattleway.auth.accounts import lock_user
from wattleway.core.errors import NotFoundError
from wattleway.core.schemas import ApiModel
from wattleway.images.models import ImageRow
from wattleway.images.service import IMAGE_URL_PREFIX, VersionedUrls, load_versioned_urls
from wattleway.learning.models import ContentRevision, LessonProgressRow, LessonRow, TopicRow
from wattleway.learning.schemas import (
    Lesson,
    LessonCard,
    LessonChanges,
    LessonProgress,
    LessonProgressUpsert,
    LessonQuestion,
    Topic,
)


def list_topics(session: Session) -> list[Topic]:
    rows = session.scalars(
        select(TopicRow).where(TopicRow.archived_at.is_(None)).order_by(TopicRow.order, TopicRow.id)
    )
    urls = load_versioned_urls(session)
    return [
        Topic(id=row.id, title=row.title, order=row.order, image_url=urls.get(row.image_url))
        for row in rows
    ]


def list_lessons(session: Session, *, since: int) -> LessonChanges:
    # The cursor is read first: an edit that commits during this call is sent again, never missed.
    cursor = session.scalar(select(ContentRevision.revision)) or 0
    if since > cursor:
        # The database was restored from a backup, so any of the phone's lessons may differ.
        since = 0

    current_lessons = (
        select(LessonRow)
        .join(TopicRow)
        .where(LessonRow.archived_at.is_(None), TopicRow.archived_at.is_(None))
        .order_by(TopicRow.order, TopicRow.id, LessonRow.order, LessonRow.id)
    )
    all_lesson_ids = list(session.scalars(current_lessons.with_only_columns(LessonRow.id)))
    rows = session.scalars(current_lessons.where(_build_changed_condition(session, since))).all()
    urls = load_versioned_urls(session) if rows else {}
    return LessonChanges(
        lessons=[_build_lesson(row, urls) for row in rows],
        all_lesson_ids=all_lesson_ids,
        cursor=cursor,
    )


def _build_changed_condition(session: Session, since: int) -> ColumnElement[bool]:
    """Match a lesson if it, its topic or one of its images has a revision above `since`."""
    condition = (LessonRow.revision > since) | (TopicRow.revision > since)
    changed_image_urls = session.scalars(
        select(IMAGE_URL_PREFIX + ImageRow.name).where(ImageRow.revision > since)
    ).all()
    if changed_image_urls:
        lesson_image_urls = func.jsonb_path_query_array(
            LessonRow.cards.concat(LessonRow.questions), cast("$[*].image_url", JSONPATH)
        )
        condition |= cast(lesson_image_urls, JSONB).has_any(cast(changed_image_urls, ARRAY(Text)))
    return condition


def _build_lesson(row: LessonRow, urls: VersionedUrls) -> Lesson:
    def complete_fields(stored: dict[str, Any], schema: type[ApiModel]) -> dict[str, Any]:
        # An editor may omit optional keys, but a response has every field.
        image_url = urls.get(stored.get("image_url"))
        return dict.fromkeys(schema.model_fields) | stored | {"image_url": image_url}

    return Lesson(
        id=row.id,
        topic_id=row.topic_id,
        title=row.title,
        order=row.order,
        cards=[LessonCard(**complete_fields(card, LessonCard)) for card in row.cards],
        questions=[
            LessonQuestion(**complete_fields(question, LessonQuestion))
            for question in row.questions
        ],
        rules=row.rules,
        facts_date=row.facts_date,
        route_features=row.route_features,
        updated_at=row.updated_at,
    )


def list_progress(session: Session, *, user_id: UUID) -> list[LessonProgress]:
    rows = session.scalars(
        select(LessonProgressRow)
        .where(LessonProgressRow.user_id == user_id)
        .order_by(LessonProgressRow.completed_at, LessonProgressRow.lesson_id)
    )
    return [LessonProgress.model_validate(row) for row in rows]


def merge_progress(
    session: Session, *, user_id: UUID, lesson_id: str, progress: LessonProgressUpsert
) -> LessonProgress:
    lock_user(session, user_id)
    # FOR KEY SHARE blocks a concurrent deletion of the lesson without waiting for an edit.
    lesson_query = select(LessonRow.id).where(LessonRow.id == lesson_id)
    if session.scalar(lesson_query.with_for_update(read=True, key_share=True)) is None:
        raise NotFoundError(f"No lesson has id={lesson_id}")

    row = session.scalars(
        insert(LessonProgressRow)
        .values(user_id=user_id, lesson_id=lesson_id, **progress.model_dump())
        .on_conflict_do_update(
            index_elements=[LessonProgressRow.user_id, LessonProgressRow.lesson_id],
            set_={
                "completed_at": func.least(LessonProgressRow.completed_at, progress.completed_at),
                "best_score": func.greatest(LessonProgressRow.best_score, progress.best_score),
            },
        )
        .returning(LessonProgressRow)
    ).one()
    session.commit()
    return LessonProgress.model_validate(row)
