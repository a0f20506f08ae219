"""The dev server: `python -m dev.main`, from the server directory."""

import getpass
import logging
import signal
import sys
from datetime import UTC, datetime
from types import FrameType
from typing import Annotated

import psycopg
import typer
import uvicorn
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.databases import create_database_if_missing, truncate_tables
from dev.fake_mail_sender import FakeMailSender
from dev.fake_platform_token_verifier import FakePlatformTokenVerifier
from dev.fake_routing_service import FakeRoutingService
from dev.map_data import build_missing_map_data
from dev.router import DevState, add_preview_support
from dev.sample_rider.seed import seed_sample_rider
from dev.settings import DevSettings
from wattleway.app import create_app
from wattleway.core.database import create_database_engine
from wattleway.core.logs import access_logger, create_log_config
from wattleway.core.migrations import upgrade_database
from wattleway.core.settings import load_settings
from wattleway.database_setup import migrate_and_seed
from wattleway.places.models import Place, PlaceWord
from wattleway.routing.network_file import RoadNetworkError
from wattleway.routing.protocols import RoutingService
from wattleway.routing.service import load_routing_service

DATABASE_HELP = """\
Cannot use PostgreSQL at DATABASE_URL={database_url}

{error}

If PostgreSQL is not running, start it. If your role is missing or cannot create databases, run:
    sudo -u postgres createuser --createdb {user_name}
To use another server, set DATABASE_URL in server/.env, such as
    DATABASE_URL=postgresql://user:password@localhost:5432/wattleway"""

ResetOption = Annotated[
    bool, typer.Option("--reset-database", help="Delete all rows except the place index first.")
]


class DevServer(uvicorn.Server):
    """Ctrl-C in `npm run dev` delivers SIGINT twice, and Uvicorn's handler aborts on the second."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


def prepare_database(database_url: str, *, should_reset: bool = False) -> None:
    """Create, migrate and seed the database, or exit with instructions."""
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        url = make_url(database_url)
        sys.exit(DATABASE_HELP.format(database_url=url, error=error, user_name=getpass.getuser()))

    engine = create_database_engine(database_url)
    if should_reset:
        upgrade_database(engine)
        truncate_tables(engine, excluded_names={Place.__tablename__, PlaceWord.__tablename__})
    migrate_and_seed(engine)
    engine.dispose()


def select_routing_service(settings: DevSettings) -> RoutingService:
    try:
        return load_routing_service(settings.road_network_directory)
    except RoadNetworkError as error:
        print(f"Routes are SAMPLES and follow no streets. {error}", flush=True)
        return FakeRoutingService()


def create_dev_app(settings: DevSettings, *, has_sample_rider: bool = False) -> FastAPI:
    mail_sender = FakeMailSender()
    routing_service = select_routing_service(settings)
    app = create_app(settings, mail_sender, FakePlatformTokenVerifier(), routing_service)
    state = DevState(
        mail_sender=mail_sender,
        basemap_path=settings.map_data_directory / "sydney-basemap.mbtiles",
        has_road_network=not isinstance(routing_service, FakeRoutingService),
    )
    add_preview_support(app, state)
    if has_sample_rider:
        with app.state.session_factory() as session:
            seed_sample_rider(session, routing_service, datetime.now(UTC))
    return app


def run_dev_server(
    host: str = "127.0.0.1", port: int = 8000, should_reset: ResetOption = False
) -> None:
    """Serve the API with fake mail and test logins."""
    # These handlers apply until the server starts, such as during the map build.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))

    settings = load_settings(DevSettings)
    prepare_database(settings.database_url, should_reset=should_reset)
    build_missing_map_data(settings)
    log_config = create_log_config(logging.Formatter)
    # The preview's polling, tiles and images would hide sign-in codes and errors in the terminal.
    log_config["loggers"][access_logger.name] = {"level": "WARNING"}
    config = uvicorn.Config(
        create_dev_app(settings, has_sample_rider=True),
        host=host,
        port=port,
        proxy_headers=False,
        access_log=False,
        log_config=log_config,
    )
    DevServer(config).run()


if __name__ == "__main__":
    typer.run(run_dev_server)
