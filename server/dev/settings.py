"""Local defaults for the dev server, the tests and the benchmarks."""

import secrets
from pathlib import Path

from pydantic import Field, SecretStr, field_validator

from wattleway.core.settings import SERVER_DIRECTORY, Settings

BENCHMARK_RATE_LIMIT = 1_000_000


class DevSettings(Settings):
    database_url: str = "postgresql:///wattleway"
    # Refresh tokens do not depend on the key, so a phone stays signed in across restarts.
    secret_key: SecretStr = Field(default_factory=lambda: SecretStr(secrets.token_urlsafe(32)))
    dev_data_directory: Path = Path("../shared")

    email_codes_per_client_per_hour: int = BENCHMARK_RATE_LIMIT
    auth_requests_per_client_per_minute: int = BENCHMARK_RATE_LIMIT
    route_searches_per_client_per_minute: int = BENCHMARK_RATE_LIMIT
    place_searches_per_client_per_minute: int = BENCHMARK_RATE_LIMIT
    stats_reports_per_client_per_minute: int = BENCHMARK_RATE_LIMIT
    writes_per_rider_per_minute: int = BENCHMARK_RATE_LIMIT

    @field_validator("dev_data_directory")
    @classmethod
    def resolve_from_repository_root(cls, directory: Path) -> Path:
        return (SERVER_DIRECTORY.parent / directory.expanduser()).resolve()

    @property
    def map_data_directory(self) -> Path:
        return self.dev_data_directory / "map-data"
