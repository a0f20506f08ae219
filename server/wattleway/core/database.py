"""The declarative base and the engine."""

from datetime import datetime
from typing import Any, ClassVar

from pydantic_core import from_json, to_json
from sqlalchemy import DateTime, Double, Engine, MetaData, Text, create_engine, make_url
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
