"""Checks a database, and brings it up to date for this release."""

import sys

from sqlalchemy import Engine, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from wattleway.content.seed import seed_content
from wattleway.core.database import create_database_engine
from wattleway.core.migrations import upgrade_database
from wattleway.places.seed import seed_places


def create_engine_or_exit(database_url: str) -> Engine:
    """Create the engine of a command, or exit with the cause if the database is unusable."""
    engine = create_database_engine(database_url)
    try:
        with engine.connect() as connection:
            encoding = connection.scalar(text("SHOW server_encoding"))
    except OperationalError as error:
        sys.exit(f"Cannot connect to DATABASE_URL: {error.orig}")
    if encoding != "UTF8":
        sys.exit(f"The database at DATABASE_URL must have encoding UTF8, not {encoding}")
    return engine


def migrate_and_seed(engine: Engine) -> None:
    """Apply pending migrations, then add the bundled content. Idempotent."""
    upgrade_database(engine)
    with Session(engine) as session:
        seed_content(session)
        seed_places(session)
