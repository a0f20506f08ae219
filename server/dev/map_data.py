"""Builds the road network and the place index from DEV_DATA_DIRECTORY when they are missing."""

import sys
from pathlib import Path

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.settings import DevSettings
from wattleway.core.database import create_database_engine
from wattleway.map_build import build_map_or_exit
from wattleway.osm.reader import ExtractError
from wattleway.places.indexing import replace_place_index
from wattleway.places.models import Place
from wattleway.places.schemas import PlaceKind
from wattleway.routing.network_file import has_road_network


def build_missing_map_data(settings: DevSettings) -> None:
    extract_path = settings.map_data_directory / "nsw.osm.pbf"
    if not extract_path.is_file():
        return
    if has_road_network(settings.road_network_directory):
        build_missing_place_index(settings.database_url, extract_path)
        return

    print(f"First run: building the map from {extract_path}", flush=True)
    elevation_directory = settings.map_data_directory / "elevation"
    build_map_or_exit(
        extract_path, elevation_directory if elevation_directory.is_dir() else None, settings
    )


def build_missing_place_index(database_url: str, extract_path: Path) -> None:
    """Index the extract if the database has no streets, only the bundled localities."""
    engine = create_database_engine(database_url)
    try:
        with Session(engine) as session:
            if not session.scalar(select(exists().where(Place.kind == PlaceKind.STREET))):
                print(f"New database: indexing the places in {extract_path}", flush=True)
                replace_place_index(session, extract_path)
    except ExtractError as error:
        sys.exit(str(error))
    finally:
        engine.dispose()
