from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from wattleway.core.database import Base


class UsageCount(Base):
    """The total of one event on one UTC day, across all riders and guests."""

    __tablename__ = "usage_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    event: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)
