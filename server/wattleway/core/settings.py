"""Settings, read from environment variables and then from `server/.env`."""

import sys
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_ROAD_NETWORK_DIRECTORY = SERVER_DIRECTORY / "data" / "road-network"


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    """What migrations, seeding and the map build need: no secret."""

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]
    road_network_directory: Path = DEFAULT_ROAD_NETWORK_DIRECTORY


class Settings(DatabaseSettings):
    """What `create_app` needs."""

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    database_pool_size: PositiveInt = 8

    email_codes_per_address_per_hour: PositiveInt = 5
    email_codes_per_client_per_hour: PositiveInt = 30
    auth_requests_per_client_per_minute: PositiveInt = 60
    route_searches_per_client_per_minute: PositiveInt = 60
    place_searches_per_client_per_minute: PositiveInt = 600
    stats_reports_per_client_per_minute: PositiveInt = 60
    writes_per_rider_per_minute: PositiveInt = 600


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the settings of an entry point, or exit with a list of the invalid variables."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        sys.exit("\n".join(["Invalid settings (see server/.env.example):", *lines]))
