from datetime import datetime

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from wattleway.auth.models import UserIdColumn
from wattleway.core.database import Base


class BadgeRow(Base):
    """A badge definition. Editors write it in SQL, so a database trigger validates it."""

    __tablename__ = "badges"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    description: Mapped[str]
    icon_url: Mapped[str | None]
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())
    criterion_type: Mapped[str]
    threshold: Mapped[float]
    topic_id: Mapped[str | None] = mapped_column(ForeignKey("topics.id"))
    archived_at: Mapped[datetime | None]


class UserBadgeRow(Base):
    __tablename__ = "user_badges"

    user_id: Mapped[UserIdColumn] = mapped_column(primary_key=True)
    badge_id: Mapped[str] = mapped_column(ForeignKey("badges.id"), primary_key=True)
    earned_at: Mapped[datetime]
