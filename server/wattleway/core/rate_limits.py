"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import text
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


COUNT_REQUEST = text("""
    INSERT INTO rate_limit_counters AS counter (key_hash, request_count, expires_at)
    VALUES (:key_hash, 1, :window_end)
    ON CONFLICT (key_hash) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > :now
            THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > :now
            THEN counter.expires_at ELSE :window_end END
    RETURNING request_count, expires_at
""")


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
    parameters = {
        "key_hash": compute_keyed_hash(secret_key, "rate_limit", limit.name, key),
        "now": now,
        "window_end": now + limit.window,
    }
    request_count, expires_at = session.execute(COUNT_REQUEST, parameters).one()
    session.commit()
    if request_count > limit.max_request_count:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))
