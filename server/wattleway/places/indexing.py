"""Builds the place index from an OpenStreetMap extract."""

from pathlib import Path

from sqlalchemy.orm import Session

from wattleway.places.sources.destinations import build_destinations
from wattleway.places.sources.features import read_nsw_features
from wattleway.places.sources.gazetteer import Gazetteer
from wattleway.places.sources.records import PlaceRecord
from wattleway.places.sources.streets import build_streets
from wattleway.places.storage import replace_places


def replace_place_index(session: Session, extract_path: Path) -> int:
    """Index the extract and the bundled localities in one transaction; return the row count.

    An unreadable extract raises `ExtractError` and leaves the previous index in place.
    """
    return replace_places(session, _build_records(extract_path))


def _build_records(extract_path: Path) -> list[PlaceRecord]:
    features = read_nsw_features(extract_path)
    gazetteer = Gazetteer(features.points_and_areas)
    records = build_streets(features, gazetteer) + build_destinations(features)
    gazetteer.assign_localities(records)
    return gazetteer.localities + records
