"""The production server: `python -m wattleway.main`."""

import sys
from typing import Annotated

import uvicorn
from fastapi import FastAPI
from pydantic import BeforeValidator, Field, PositiveInt
from pydantic_settings import NoDecode

from wattleway.app import create_app
from wattleway.auth.platform_verifier import (
    APPLE_JWKS_URL,
    GOOGLE_JWKS_URL,
    JwksPlatformTokenVerifier,
    ProviderConfig,
    create_key_client,
)
from wattleway.auth.schemas import PlatformProvider
from wattleway.auth.smtp_mail_sender import SmtpMailSender, SmtpSettings
from wattleway.core.database import create_engine_or_exit
from wattleway.core.logs import RedactingFormatter, create_log_config
from wattleway.core.migrations import has_pending_migrations
from wattleway.core.settings import Settings, load_settings
from wattleway.routing.network_file import RoadNetworkError, load_road_network
from wattleway.routing.service import load_routing_service


def split_on_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)]


class ProductionSettings(Settings, SmtpSettings):
    bind_address: str = "127.0.0.1"
    port: int = 8000
    worker_count: PositiveInt = 2
    trusted_proxies: CommaSeparatedList = Field(default_factory=list)
    apple_client_ids: CommaSeparatedList = Field(default_factory=list)
    google_client_ids: CommaSeparatedList = Field(default_factory=list)


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    verifier = JwksPlatformTokenVerifier(
        {
            PlatformProvider.APPLE: ProviderConfig(
                settings.apple_client_ids, create_key_client(APPLE_JWKS_URL)
            ),
            PlatformProvider.GOOGLE: ProviderConfig(
                settings.google_client_ids, create_key_client(GOOGLE_JWKS_URL)
            ),
        }
    )
    routing_service = load_routing_service(settings.road_network_directory)
    return create_app(settings, SmtpMailSender(settings), verifier, routing_service)


def check_deployment(settings: ProductionSettings) -> None:
    """Exit with one message for a fault that would otherwise give a traceback in each worker."""
    engine = create_engine_or_exit(settings.database_url)
    if has_pending_migrations(engine):
        sys.exit("The database has pending migrations; run `python -m wattleway.cli migrate`")
    engine.dispose()
    try:
        load_road_network(settings.road_network_directory)
    except RoadNetworkError as error:
        sys.exit(str(error))


def run_server() -> None:
    settings = load_settings(ProductionSettings)
    check_deployment(settings)
    uvicorn.run(
        "wattleway.main:create_production_app",
        factory=True,
        host=settings.bind_address,
        port=settings.port,
        workers=settings.worker_count,
        # The default of 5 s can kill a worker that is still importing numba on a busy host.
        timeout_worker_healthcheck=60,
        forwarded_allow_ips=settings.trusted_proxies,
        # Uvicorn's access and WebSocket log lines hold URLs and client addresses.
        access_log=False,
        ws="none",
        log_config=create_log_config(RedactingFormatter),
    )


if __name__ == "__main__":
    run_server()
