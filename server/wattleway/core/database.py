"""The declarative base and the engine."""

import sys
from datetime import datetime
from typing import Any, ClassVar

from pydantic_core import from_json, to_json
from sqlalchemy import DateTime, Double, Engine, MetaData, Text, create_engine, make_url, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
# Serves transactions outside a request's session: client rate limits and the purge job.
OVERFLOW_CONNECTION_COUNT = 2


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
    }


def create_database_engine(database_url: str, *, pool_size: int = 5) -> Engine:
    """Create a psycopg engine from a `postgresql://` or `postgres://` URL."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=OVERFLOW_CONNECTION_COUNT,
        # Replaces connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        # Parameters hold tracks, search text and e-mail addresses.
        hide_parameters=True,
        # Several times faster than the json module on tracks.
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "client_encoding": "utf8"},
    )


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
