from sqlalchemy import BigInteger, Computed
from sqlalchemy.orm import Mapped, mapped_column

from wattleway.core.database import Base


class ImageRow(Base):
    """An SVG, PNG or JPEG file. Other rows refer to it as `/images/<name>`."""

    __tablename__ = "images"

    name: Mapped[str] = mapped_column(primary_key=True)
    data: Mapped[bytes]
    version: Mapped[str] = mapped_column(
        Computed("substr(encode(sha256(data), 'hex'::text), 1, 12)", persisted=True)
    )
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
