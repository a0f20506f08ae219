"""Editors write these rows in SQL, so database triggers validate and stamp them."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wattleway.auth.models import UserIdColumn
from wattleway.core.database import Base


class ContentRevision(Base):
    """One row with the latest revision of any topic, lesson or image.

    A writer holds its lock until commit, so revisions become visible in ascending order.
    """

    __tablename__ = "content_revision"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[int] = mapped_column(BigInteger)


class TopicRow(Base):
    __tablename__ = "topics"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    order: Mapped[int]
    image_url: Mapped[str | None]
    archived_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")


class LessonRow(Base):
    __tablename__ = "lessons"

    id: Mapped[str] = mapped_column(primary_key=True)
    topic_id: Mapped[str] = mapped_column(ForeignKey("topics.id"))
    title: Mapped[str]
    order: Mapped[int]
    cards: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    rules: Mapped[str | None]
    facts_date: Mapped[date | None]
    route_features: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    archived_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")


class LessonProgressRow(Base):
    __tablename__ = "lesson_progress"

    user_id: Mapped[UserIdColumn] = mapped_column(primary_key=True)
    lesson_id: Mapped[str] = mapped_column(ForeignKey("lessons.id"), primary_key=True)
    completed_at: Mapped[datetime]
    best_score: Mapped[int]
