"""Brings a database up to date for this release."""

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from wattleway.content.seed import seed_content
from wattleway.core.migrations import upgrade_database
from wattleway.places.seed import seed_places


def migrate_and_seed(engine: Engine) -> None:
    """Apply pending migrations, then add the bundled content. Idempotent."""
    upgrade_database(engine)
    with Session(engine) as session:
        seed_content(session)
        seed_places(session)
