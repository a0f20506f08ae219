"""The dev server: `python -m dev.main`, from the server directory."""

import getpass
import logging
import sys

import psycopg
import typer
import uvicorn
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.databases import create_database_if_missing
from dev.fake_mail_sender import FakeMailSender
from dev.fake_platform_token_verifier import FakePlatformTokenVerifier
from dev.fake_routing_service import FakeRoutingService
from dev.router import DevState, add_preview_support
from dev.settings import DevSettings
from wattleway.app import create_app
from wattleway.core.database import create_database_engine
from wattleway.core.logs import create_log_config
from wattleway.database_setup import migrate_and_seed

DATABASE_HELP = """\
Cannot use PostgreSQL at DATABASE_URL={database_url}

{error}

If PostgreSQL is not running, start it. If your role is missing or cannot create databases, run:
    sudo -u postgres createuser --createdb {user_name}
To use another server, set DATABASE_URL in server/.env, such as
    DATABASE_URL=postgresql://user:password@localhost:5432/wattleway"""


def prepare_database(database_url: str) -> None:
    """Create, migrate and seed the database, or exit with instructions."""
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        sys.exit(
            DATABASE_HELP.format(
                database_url=make_url(database_url), error=error, user_name=getpass.getuser()
            )
        )
    engine = create_database_engine(database_url)
    migrate_and_seed(engine)
    engine.dispose()


def create_dev_app(settings: DevSettings) -> FastAPI:
    mail_sender = FakeMailSender()
    app = create_app(settings, mail_sender, FakePlatformTokenVerifier(), FakeRoutingService())
    basemap_path = settings.dev_data_directory / "map-data" / "sydney-basemap.mbtiles"
    add_preview_support(app, DevState(mail_sender, basemap_path, has_road_network=False))
    return app


def run_dev_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API with fake mail and test logins."""
    settings = DevSettings()
    prepare_database(settings.database_url)
    uvicorn.run(
        create_dev_app(settings),
        host=host,
        port=port,
        proxy_headers=False,
        access_log=False,
        log_config=create_log_config(logging.Formatter),
    )


if __name__ == "__main__":
    typer.run(run_dev_server)
