"""Inserts the bundled images, topics, lessons and badges, each at most once."""

import logging
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from wattleway.badges.models import BadgeRow
from wattleway.content.models import SeededRow
from wattleway.core.database import Base
from wattleway.images.models import ImageRow
from wattleway.learning.models import LessonRow, TopicRow

logger = logging.getLogger(__name__)

BUNDLED_CONTENT_DIRECTORY = Path(__file__).parent


@dataclass(frozen=True)
class BundledRow:
    model: type[Base]
    key: str
    values: dict[str, Any]


def seed_content(session: Session, content_directory: Path = BUNDLED_CONTENT_DIRECTORY) -> None:
    """Insert the rows that were never seeded, and commit. Editors' changes and deletions stay."""
    seeded_keys = {(row.table_name, row.row_key) for row in session.scalars(select(SeededRow))}
    for row in _read_bundled_rows(content_directory):
        if (row.model.__tablename__, row.key) not in seeded_keys:
            _insert_row(session, row)
    session.commit()


def _read_bundled_rows(content_directory: Path) -> Iterator[BundledRow]:
    """Yield each row after the rows that it refers to."""
    for path in sorted(content_directory.glob("images/*.svg")):
        yield BundledRow(ImageRow, path.name, {"name": path.name, "data": path.read_bytes()})

    for path in sorted(content_directory.glob("topics/*.toml")):
        topic = tomllib.loads(path.read_text("utf-8"))
        lessons = topic.pop("lessons")
        yield BundledRow(TopicRow, topic["id"], topic)
        for order, lesson in enumerate(lessons, start=1):
            values = lesson | {"topic_id": topic["id"], "order": order}
            yield BundledRow(LessonRow, lesson["id"], values)

    for badge in tomllib.loads((content_directory / "badges.toml").read_text("utf-8"))["badges"]:
        yield BundledRow(BadgeRow, badge["id"], badge)


def _insert_row(session: Session, row: BundledRow) -> None:
    table_name = row.model.__tablename__
    seed_record = insert(SeededRow).values(table_name=table_name, row_key=row.key)
    try:
        with session.begin_nested():
            session.execute(insert(row.model).values(row.values).on_conflict_do_nothing())
            session.execute(seed_record.on_conflict_do_nothing())
    except IntegrityError as error:
        # A release may add a row that needs a topic or an image which an editor has deleted.
        logger.warning("Skipped bundled row %s of table %s: %s", row.key, table_name, error.orig)
