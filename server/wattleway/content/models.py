from sqlalchemy.orm import Mapped, mapped_column

from wattleway.core.database import Base


class SeededRow(Base):
    """Records that a bundled row was inserted once. From then on, the row belongs to editors."""

    __tablename__ = "seeded_rows"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    row_key: Mapped[str] = mapped_column(primary_key=True)
