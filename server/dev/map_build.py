"""`npm run map:build`: the map build with the dev server's default settings."""

import typer

from dev.main import prepare_database
from dev.settings import DevSettings
from wattleway.core.settings import load_settings
from wattleway.map_build import ElevationOption, ExtractArgument, build_map_or_exit


def run_dev_map_build(
    extract_path: ExtractArgument, elevation_directory: ElevationOption = None
) -> None:
    """Build the road network and the place index. Restart `npm run dev` afterwards."""
    settings = load_settings(DevSettings)
    prepare_database(settings.database_url)
    build_map_or_exit(extract_path, elevation_directory, settings)


if __name__ == "__main__":
    typer.run(run_dev_map_build)
