"""Runs Alembic from Python."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine

from wattleway.core.settings import SERVER_DIRECTORY

ALEMBIC_CONFIG_PATH = SERVER_DIRECTORY / "alembic.ini"


def upgrade_database(engine: Engine) -> None:
    """Apply all pending migrations in one transaction."""
    with engine.begin() as connection:
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "head")


def has_pending_migrations(engine: Engine) -> bool:
    """Return False also for a database that a later release migrated, as in a rolling upgrade."""
    with engine.connect() as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    return any(script.down_revision == current_revision for script in scripts)
