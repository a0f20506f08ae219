"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from wattleway.core.database import Base
from wattleway.core.errors import RateLimitedError
from wattleway.core.hashing import compute_keyed_hash


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # Unlogged, so that counting a request waits for no disk flush. A crash resets the counters.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta = timedelta(minutes=1)


def enforce_rate_limit(
    session: Session, *, limit: RateLimit, key: str, secret_key: SecretStr
) -> None:
    """Count one request for `key` and commit; raise `RateLimitedError` above the limit."""
    now = datetime.now(UTC)
    is_expired = RateLimitCounter.expires_at <= now
    request_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=compute_keyed_hash(secret_key, "rate_limit", limit.name, key),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    ).one()
    session.commit()
    if request_count > limit.max_request_count:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))
