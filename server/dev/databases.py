"""Creates, empties and drops databases on the PostgreSQL server that a URL names."""

from collections.abc import Container, Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import Engine, make_url, text

from wattleway.models import metadata


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
    )


def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def truncate_tables(engine: Engine, excluded_names: Container[str] = ()) -> None:
    with engine.begin() as connection:
        # TRUNCATE costs a disk flush for each table, so empty tables are skipped.
        table_names = [
            name
            for name in metadata.tables
            if name not in excluded_names
            and connection.scalar(text(f"SELECT EXISTS (SELECT FROM {name})"))
        ]
        if table_names:
            connection.execute(text(f"TRUNCATE {', '.join(table_names)} CASCADE"))


def terminate_connections(connection: psycopg.Connection, database_name: str) -> None:
    """Close the current role's connections to `database_name`."""
    connection.execute(
        "SELECT pg_terminate_backend(pid, timeout => 5000) FROM pg_stat_activity"
        " WHERE datname = %s AND usename = current_user",
        [database_name],
    )


@contextmanager
def create_temporary_database(database_url: str, name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `database_url`, then drop it."""
    database_name = f"{name_prefix}_{uuid4().hex[:12]}"
    temporary_url = replace_database_name(database_url, database_name)
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            # WITH (FORCE) fails for a non-superuser while autovacuum is in the database.
            terminate_connections(connection, database_name)
            connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(database_name)))
