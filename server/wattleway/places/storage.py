"""Writes the place index to PostgreSQL."""

import hashlib
import json
from collections import Counter
from collections.abc import Iterable, Sequence
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from wattleway.places.models import LOCATION_LEXEME_PREFIX, Place, PlaceWord
from wattleway.places.schemas import PlaceKind
from wattleway.places.sources.records import PlaceRecord
from wattleway.places.text import normalize_name

ID_BYTE_COUNT = 8
GIN_INDEX_NAMES = ("ix_places_lexemes", "ix_places_search_names", "ix_place_words_word")

_normalize_location_name = cache(normalize_name)


class _PlaceRow(NamedTuple):
    id: str
    name: str
    kind: str
    suburb: str | None
    lat: float
    lon: float
    importance: float
    search_names: list[str]
    keywords: str
    lexemes: str
    addresses: str


def replace_places(session: Session, records: Iterable[PlaceRecord]) -> int:
    """Replace every place and commit. Searches see the previous index until then."""
    rows_by_id = {row.id: row for row in map(_create_row, records) if row.search_names}
    # A prefix search then reads adjacent pages.
    rows = sorted(rows_by_id.values(), key=lambda row: row.search_names[0])
    place_counts = Counter(
        word
        for row in rows
        for word in set(row.lexemes.replace(LOCATION_LEXEME_PREFIX, "").split())
    )
    # EXCLUSIVE blocks a concurrent build and allows reads, which TRUNCATE would block.
    session.execute(text("LOCK TABLE places, place_words IN EXCLUSIVE MODE"))
    session.execute(delete(Place))
    session.execute(delete(PlaceWord))
    _copy_rows(session, Place.__tablename__, _PlaceRow._fields, rows)
    _copy_rows(
        session, PlaceWord.__tablename__, ("word", "place_count"), sorted(place_counts.items())
    )
    for index_name in GIN_INDEX_NAMES:
        session.execute(text(f"SELECT gin_clean_pending_list('{index_name}')"))
    session.execute(text("ANALYZE places, place_words"))
    session.commit()
    return len(rows)


def _create_row(record: PlaceRecord) -> _PlaceRow:
    search_names = _list_search_names(record)
    location_names = filter(
        None, [record.street, record.suburb, record.city, *record.nearby_localities]
    )
    location_lexemes = [
        LOCATION_LEXEME_PREFIX + word
        for name in location_names
        for word in _normalize_location_name(name).split()
    ]
    identity = f"{record.kind} {record.name} {record.lat} {record.lon}"
    return _PlaceRow(
        id=hashlib.blake2b(identity.encode(), digest_size=ID_BYTE_COUNT).hexdigest(),
        name=" ".join(record.name.split()),
        kind=record.kind.value,
        suburb=record.suburb,
        lat=record.lat,
        lon=record.lon,
        importance=record.importance,
        search_names=search_names,
        keywords=record.keywords,
        lexemes=" ".join([*search_names, record.keywords, *location_lexemes]),
        addresses=json.dumps(record.addresses),
    )


def _list_search_names(record: PlaceRecord) -> list[str]:
    name = normalize_name(record.name)
    names = [name, *map(normalize_name, record.alternative_names)]
    if "-" in record.name:
        names.append(normalize_name(record.name.replace("-", "")))
    if record.kind is not PlaceKind.STREET:
        # Locals leave out the city: "Opera House", "Olympic Park".
        city = _normalize_location_name(record.city or record.suburb or "")
        if " " in (local_name := name.removeprefix(f"{city} ")):
            names.append(local_name)
    return list(dict.fromkeys(filter(None, names)))


def _copy_rows(
    session: Session, table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[Any]]
) -> None:
    cursor = session.connection().connection.cursor()
    with cursor.copy(f"COPY {table_name} ({', '.join(column_names)}) FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)
