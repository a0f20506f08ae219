from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wattleway.core.database import Base

# The owner column of every table of riders' rows. Account deletion relies on the cascade.
UserIdColumn = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Verified and lower-case. Null when a platform token had no verified address.
    email: Mapped[str | None] = mapped_column(unique=True)
    # The revision of the rider's latest ride change; see `rides/service.py`.
    ride_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")


class PlatformIdentity(Base):
    __tablename__ = "platform_identities"

    provider: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserIdColumn] = mapped_column(index=True)


class EmailCode(Base):
    """The pending code of an address, which may have no account yet."""

    __tablename__ = "email_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserIdColumn] = mapped_column(index=True)
    # A family is all tokens that descend from one sign-in; each rotation adds a generation.
    family_id: Mapped[UUID]
    generation: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
