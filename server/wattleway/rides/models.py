from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wattleway.auth.models import UserIdColumn
from wattleway.core.database import Base

# The server never queries inside a track, and `json` is cheaper to write and read than `jsonb`.
NULLABLE_JSON = JSON(none_as_null=True)


class RideRow(Base):
    __tablename__ = "rides"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserIdColumn]
    revision: Mapped[int] = mapped_column(BigInteger)
    title: Mapped[str] = mapped_column(String(60))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    moving_seconds: Mapped[int]
    elapsed_seconds: Mapped[int | None]
    distance_m: Mapped[int]
    avg_speed_kmh: Mapped[float]
    kcal: Mapped[int]
    is_weight_assumed: Mapped[bool | None]
    co2_saved_g: Mapped[int]
    route_option_id: Mapped[str | None]
    status: Mapped[str]
    updated_at: Mapped[datetime]
    # Lets a pull size its page without reading tracks.
    point_count: Mapped[int]
    track: Mapped[dict[str, Any]] = mapped_column(JSON)
    segment_start_indices: Mapped[list[int] | None] = mapped_column(NULLABLE_JSON)
    time_offsets_s: Mapped[list[float] | None] = mapped_column(NULLABLE_JSON)
    distance_offsets_m: Mapped[list[float] | None] = mapped_column(NULLABLE_JSON)
    moving_offsets_s: Mapped[list[float] | None] = mapped_column(NULLABLE_JSON)


class RideTombstone(Base):
    """Carries a deletion to the rider's other phones, and stops them restoring the ride."""

    __tablename__ = "ride_tombstones"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserIdColumn]
    revision: Mapped[int] = mapped_column(BigInteger)
