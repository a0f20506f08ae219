"""Brings a database up to date for this release."""

from sqlalchemy import Engine

from wattleway.core.migrations import upgrade_database


def migrate_and_seed(engine: Engine) -> None:
    """Apply pending migrations, then add the bundled content. Idempotent."""
    upgrade_database(engine)
