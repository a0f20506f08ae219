"""Builds the road network and the place index: `python -m wattleway.map_build --help`."""

import sys
import tempfile
import time
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from wattleway.core.database import create_database_engine, create_engine_or_exit
from wattleway.core.settings import DatabaseSettings, load_settings
from wattleway.database_setup import migrate_and_seed
from wattleway.osm.reader import ExtractError
from wattleway.places.indexing import replace_place_index
from wattleway.routing.builder.pipeline import build_road_network
from wattleway.routing.network_file import FILE_NAME, save_road_network

ExtractArgument = Annotated[
    Path, typer.Argument(metavar="EXTRACT", help="An OpenStreetMap extract: .osm.pbf or .osm")
]
ElevationOption = Annotated[
    Path | None,
    typer.Option("--elevation", metavar="DIRECTORY", help="SRTM tiles: .hgt or .hgt.gz"),
]


def build_map(
    extract_path: Path, *, elevation_directory: Path | None, output_directory: Path, engine: Engine
) -> None:
    """Replace the road network and the place index. After an error, both are as they were."""
    start_time = time.monotonic()

    def report_step(description: str) -> None:
        typer.echo(f"[{time.monotonic() - start_time:3.0f} s] {description}")

    output_directory.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=output_directory) as staging_directory:
        save_road_network(
            build_road_network(extract_path, elevation_directory, report_step),
            Path(staging_directory),
        )
        report_step("Indexing places")
        with Session(engine) as session:
            place_count = replace_place_index(session, extract_path)
        Path(staging_directory, FILE_NAME).replace(output_directory / FILE_NAME)
    report_step(f"Indexed {place_count:,} places; the road network is in {output_directory}")


def build_map_or_exit(
    extract_path: Path, elevation_directory: Path | None, settings: DatabaseSettings
) -> None:
    engine = create_database_engine(settings.database_url)
    try:
        build_map(
            extract_path,
            elevation_directory=elevation_directory,
            output_directory=settings.road_network_directory,
            engine=engine,
        )
    except ExtractError as error:
        sys.exit(f"{error}\nThe road network and the place index are unchanged.")
    finally:
        engine.dispose()


def run_map_build(
    extract_path: ExtractArgument, elevation_directory: ElevationOption = None
) -> None:
    """Build into ROAD_NETWORK_DIRECTORY and DATABASE_URL. Restart the server afterwards."""
    settings = load_settings(DatabaseSettings)
    migrate_and_seed(create_engine_or_exit(settings.database_url))
    build_map_or_exit(extract_path, elevation_directory, settings)


if __name__ == "__main__":
    typer.run(run_map_build)
