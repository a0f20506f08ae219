"""Runs Alembic from Python."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine

from wattleway.core.settings import SERVER_DIRECTORY

ALEMBIC_CONFIG_PATH = SERVER_DIRECTORY / "alembic.ini"


def upgrade_database(engine: Engine) -> None:
    """Apply all pending migrations in one transaction."""
    with engine.begin() as connection:
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "head")
