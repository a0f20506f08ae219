"""Administrative commands: `python -m wattleway.cli --help`."""

import json
from pathlib import Path
from typing import Annotated

import typer

from wattleway.api import create_api
from wattleway.core.database import create_engine_or_exit
from wattleway.core.settings import SERVER_DIRECTORY, DatabaseSettings, load_settings
from wattleway.database_setup import migrate_and_seed

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Migrate the database at DATABASE_URL, and seed the bundled content."""
    migrate_and_seed(create_engine_or_exit(load_settings(DatabaseSettings).database_url))
    typer.echo("The database is migrated and seeded.")


@cli.command()
def export_openapi(output_path: Annotated[Path, typer.Argument()] = OPENAPI_PATH) -> None:
    """Write the OpenAPI document. Needs no database or settings."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
