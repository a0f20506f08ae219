from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from wattleway.core.database import Base

# Marks the lexemes that say where a place is, as opposed to what it is called.
LOCATION_LEXEME_PREFIX = "@"


class Place(Base):
    """One searchable place. Derived data: each build of the index replaces every row."""

    __tablename__ = "places"
    __table_args__ = (
        Index(None, "lexemes", postgresql_using="gin"),
        Index(None, "search_names", postgresql_using="gin"),
        Index("ix_places_position", text("point(lon, lat)"), postgresql_using="gist"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    kind: Mapped[str]
    suburb: Mapped[str | None]
    lat: Mapped[float]
    lon: Mapped[float]
    # From 0 to about 1, which is Sydney.
    importance: Mapped[float] = mapped_column(index=True)
    # Normalised names: the displayed one, then its alternatives.
    search_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Space-separated words for the category, such as "cafe coffee".
    keywords: Mapped[str]
    # The words of search_names and keywords, and of the street and localities of the place.
    lexemes: Mapped[str] = mapped_column(TSVECTOR)
    # A street's addresses: {house number: [lat, lon]}.
    addresses: Mapped[dict[str, list[float]]] = mapped_column(JSONB)


class PlaceWord(Base):
    """One word of `Place.lexemes`: the dictionary for spelling correction."""

    __tablename__ = "place_words"
    __table_args__ = (
        Index(None, "word", postgresql_using="gin", postgresql_ops={"word": "gin_trgm_ops"}),
    )

    # The C collation lets the primary key serve prefix searches.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    place_count: Mapped[int]
