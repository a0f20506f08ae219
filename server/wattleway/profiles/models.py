from datetime import UTC, datetime

from sqlalchemy import CheckConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wattleway.auth.models import User, UserIdColumn
from wattleway.core.database import Base

# A new profile's `updated_at`: older than any edit, even from a phone with a slow clock.
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class ProfileRow(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("weight_kg BETWEEN 30 AND 250", name="weight_kg"),
        CheckConstraint("ability IN ('beginner', 'intermediate', 'confident')", name="ability"),
        CheckConstraint("units IN ('km', 'mi')", name="units"),
    )

    user_id: Mapped[UserIdColumn] = mapped_column(primary_key=True)
    weight_kg: Mapped[float | None]
    ability: Mapped[str | None]
    units: Mapped[str] = mapped_column(server_default="km")
    weekly_goal_m: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(default=UNIX_EPOCH)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def email(self) -> str | None:
        return self.user.email
