from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect

from wattleway.core.migrations import ALEMBIC_CONFIG_PATH
from wattleway.models import metadata


def test_migrations_have_one_head():
    assert len(ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_heads()) == 1


def test_migrated_schema_matches_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, metadata) == []


def test_migrations_downgrade_to_an_empty_schema_and_upgrade_again(engine):
    with engine.connect() as connection, connection.begin() as transaction:
        config = Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection})
        command.downgrade(config, "base")
        table_names = inspect(connection).get_table_names()
        command.upgrade(config, "head")
        transaction.rollback()

    assert table_names == ["alembic_version"]
