"""Badges, lessons and images"""

from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_course_tables()
    create_badge_tables()
    create_internal_tables()
    op.execute(Path(__file__).with_name("0002_content_rules.sql").read_text("utf-8"))


def create_course_tables() -> None:
    image_version = sa.Computed("substr(encode(sha256(data), 'hex'), 1, 12)", persisted=True)
    op.create_table(
        "images",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("data", sa.LargeBinary, nullable=False),
        sa.Column("version", sa.Text, image_version, nullable=False),
        sa.Column("revision", sa.BigInteger, server_default="0", nullable=False),
    )
    op.create_table(
        "topics",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
        sa.Column("image_url", sa.Text),
        sa.Column("archived_at", TIMESTAMP),
        sa.Column("revision", sa.BigInteger, server_default="0", nullable=False),
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("topic_id", sa.Text, sa.ForeignKey("topics.id"), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
        sa.Column("cards", JSONB, nullable=False),
        sa.Column("questions", JSONB, nullable=False),
        sa.Column("updated_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("rules", sa.Text),
        sa.Column("facts_date", sa.Date),
        sa.Column("route_features", ARRAY(sa.Text), server_default="{}", nullable=False),
        sa.Column("archived_at", TIMESTAMP),
        sa.Column("revision", sa.BigInteger, server_default="0", nullable=False),
    )
    op.create_table(
        "lesson_progress",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("lesson_id", sa.Text, sa.ForeignKey("lessons.id"), primary_key=True),
        sa.Column("completed_at", TIMESTAMP, nullable=False),
        sa.Column("best_score", sa.Integer, nullable=False),
    )


def create_badge_tables() -> None:
    op.create_table(
        "badges",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("icon_url", sa.Text),
        sa.Column("published_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("criterion_type", sa.Text, nullable=False),
        sa.Column("threshold", sa.Double, nullable=False),
        sa.Column("topic_id", sa.Text, sa.ForeignKey("topics.id")),
        sa.Column("archived_at", TIMESTAMP),
    )
    op.create_table(
        "user_badges",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("badge_id", sa.Text, sa.ForeignKey("badges.id"), primary_key=True),
        sa.Column("earned_at", TIMESTAMP, nullable=False),
    )


def create_internal_tables() -> None:
    op.create_table(
        "content_revision",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "seeded_rows",
        sa.Column("table_name", sa.Text, primary_key=True),
        sa.Column("row_key", sa.Text, primary_key=True),
    )


def downgrade() -> None:
    op.execute("DROP SCHEMA content_rules CASCADE")
    op.execute(
        "DROP TABLE seeded_rows, content_revision, user_badges, badges, lesson_progress, lessons,"
        " topics, images"
    )
