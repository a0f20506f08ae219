"""Alembic environment: uses the caller's connection, or DATABASE_URL from the command line."""

from alembic import context
from sqlalchemy import Connection

from wattleway.core.database import create_database_engine
from wattleway.core.settings import DatabaseSettings
from wattleway.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
