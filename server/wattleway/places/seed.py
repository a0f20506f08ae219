"""Makes suburbs and towns searchable before any extract is loaded."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from wattleway.places.models import Place
from wattleway.places.sources.gazetteer import Gazetteer
from wattleway.places.storage import replace_places


def seed_places(session: Session) -> None:
    """Index the bundled localities, unless the index already has rows."""
    if session.scalar(select(Place.id).limit(1)) is None:
        replace_places(session, Gazetteer().localities)
