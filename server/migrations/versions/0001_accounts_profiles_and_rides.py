"""Accounts, profiles and rides"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "usage_counts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("event", sa.Text(), nullable=False),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", "event", name=op.f("pk_usage_counts")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("ride_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "platform_identities",
        sa.Column("provider", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_platform_identities_user_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_platform_identities")),
    )
    op.create_index(
        op.f("ix_platform_identities_user_id"), "platform_identities", ["user_id"], unique=False
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("ability", sa.Text(), nullable=True),
        sa.Column("units", sa.Text(), server_default="km", nullable=False),
        sa.Column("weekly_goal_m", sa.Integer(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "ability IN ('beginner', 'intermediate', 'confident')", name=op.f("ck_profiles_ability")
        ),
        sa.CheckConstraint("units IN ('km', 'mi')", name=op.f("ck_profiles_units")),
        sa.CheckConstraint("weight_kg BETWEEN 30 AND 250", name=op.f("ck_profiles_weight_kg")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_refresh_tokens_user_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_expires_at"), "refresh_tokens", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_refresh_tokens_user_id"), "refresh_tokens", ["user_id"], unique=False)
    op.create_table(
        "ride_tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_ride_tombstones_user_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_tombstones")),
        sa.UniqueConstraint(
            "user_id", "revision", name=op.f("uq_ride_tombstones_user_id_revision")
        ),
    )
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.String(length=60), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("moving_seconds", sa.Integer(), nullable=False),
        sa.Column("elapsed_seconds", sa.Integer(), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("avg_speed_kmh", sa.Double(), nullable=False),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("is_weight_assumed", sa.Boolean(), nullable=True),
        sa.Column("co2_saved_g", sa.Integer(), nullable=False),
        sa.Column("route_option_id", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.Column("track", sa.JSON(), nullable=False),
        sa.Column("segment_start_indices", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("time_offsets_s", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("distance_offsets_m", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("moving_offsets_s", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_rides_user_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
        sa.UniqueConstraint("user_id", "revision", name=op.f("uq_rides_user_id_revision")),
    )
    set_track_compression()


def set_track_compression() -> None:
    """Use LZ4 where PostgreSQL has it: it writes a track four times as fast as the default."""
    query = "SELECT enumvals FROM pg_settings WHERE name = 'default_toast_compression'"
    if "lz4" in op.get_bind().execute(sa.text(query)).scalar_one():
        for column_name in ("track", "time_offsets_s", "distance_offsets_m", "moving_offsets_s"):
            op.execute(f"ALTER TABLE rides ALTER COLUMN {column_name} SET COMPRESSION lz4")


def downgrade() -> None:
    op.drop_table("rides")
    op.drop_table("ride_tombstones")
    op.drop_index(op.f("ix_refresh_tokens_user_id"), table_name="refresh_tokens")
    op.drop_index(op.f("ix_refresh_tokens_expires_at"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_platform_identities_user_id"), table_name="platform_identities")
    op.drop_table("platform_identities")
    op.drop_table("users")
    op.drop_table("usage_counts")
    op.drop_table("rate_limit_counters")
    op.drop_table("email_codes")
