"""Settings, read from environment variables and then from `server/.env`."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, PositiveInt, SecretStr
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
