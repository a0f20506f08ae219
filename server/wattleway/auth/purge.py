"""The scheduled job that deletes expired codes, refresh tokens and rate limit counters."""

from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, delete

from wattleway.auth.models import EmailCode, RefreshToken
from wattleway.core.rate_limits import RateLimitCounter

PURGE_INTERVAL_MINUTES = 15


def purge_expired_rows(engine: Engine) -> None:
    now = datetime.now(UTC)
    for model in (EmailCode, RefreshToken, RateLimitCounter):
        with engine.begin() as connection:
            connection.execute(delete(model).where(model.expires_at <= now))


def start_purge_scheduler(engine: Engine) -> BackgroundScheduler:
    """Purge now and then at an interval. The job is idempotent, so every worker runs it."""
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(
        purge_expired_rows,
        "interval",
        args=[engine],
        minutes=PURGE_INTERVAL_MINUTES,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    return scheduler
