"""Place index"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # A trusted extension: the database's owner can create it without being a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "places",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("suburb", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("importance", sa.Double(), nullable=False),
        sa.Column("search_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("keywords", sa.Text(), nullable=False),
        sa.Column("lexemes", postgresql.TSVECTOR(), nullable=False),
        sa.Column("addresses", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index("ix_places_importance", "places", ["importance"])
    op.create_index(
        "ix_places_position", "places", [sa.text("point(lon, lat)")], postgresql_using="gist"
    )
    op.create_index("ix_places_lexemes", "places", ["lexemes"], postgresql_using="gin")
    op.create_index("ix_places_search_names", "places", ["search_names"], postgresql_using="gin")
    op.create_table(
        "place_words",
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_place_words")),
    )
    op.create_index(
        "ix_place_words_word",
        "place_words",
        ["word"],
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_table("place_words")
    op.drop_table("places")
