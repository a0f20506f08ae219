"""Shared fixtures. Each run has a database of its own, and each test starts with empty tables."""

from contextlib import ExitStack
from dataclasses import dataclass
from uuid import UUID

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database, truncate_tables
from dev.fake_mail_sender import FakeMailSender
from dev.fake_platform_token_verifier import FakePlatformTokenVerifier
from dev.fake_routing_service import FakeRoutingService
from dev.settings import DevSettings
from wattleway.app import create_app
from wattleway.core.database import create_database_engine
from wattleway.core.migrations import upgrade_database
from wattleway.core.settings import Settings

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ],
)
hypothesis.settings.load_profile("seeded")


@dataclass(frozen=True)
class Rider:
    user_id: UUID
    email: str
    refresh_token: str
    headers: dict[str, str]


@pytest.fixture(scope="session")
def dev_data_directory():
    directory = DevSettings().dev_data_directory
    if not (directory / "map-data").is_dir():
        pytest.skip(f"DEV_DATA_DIRECTORY={directory} has no map-data directory")
    return directory


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url, "wattleway_test") as url:
        yield url


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    upgrade_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """An engine on the migrated database, with every table empty."""
    truncate_tables(migrated_engine)
    return migrated_engine


@pytest.fixture
def session(engine):
    """A session beside the application's own: commit for a request to see its rows."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def create_client(engine, database_url, mail_sender):
    """A factory of clients. Extra keyword arguments override settings."""
    with ExitStack() as exit_stack:

        def create(
            *,
            routing_service=None,
            platform_token_verifier=None,
            client_host="127.0.0.1",
            **setting_overrides,
        ):
            values = {"database_url": database_url, "secret_key": "k" * 32} | setting_overrides
            app = create_app(
                Settings(_env_file=None, **values),
                mail_sender,
                platform_token_verifier or FakePlatformTokenVerifier(),
                routing_service or FakeRoutingService(),
            )
            return exit_stack.enter_context(TestClient(app, client=(client_host, 50000)))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def sign_in(client, mail_sender):
    """A function that signs an address in by e-mail code and returns its `Rider`."""

    def sign_in_with_email(email):
        client.post("/auth/email/request", json={"email": email}).raise_for_status()
        code = mail_sender.find_latest_message(email).code
        response = client.post("/auth/email/verify", json={"email": email, "code": code})
        tokens = response.raise_for_status().json()
        return Rider(
            user_id=UUID(tokens["user_id"]),
            email=tokens["email"],
            refresh_token=tokens["refresh_token"],
            headers={"Authorization": f"Bearer {tokens['access_token']}"},
        )

    return sign_in_with_email


@pytest.fixture
def rider(sign_in):
    return sign_in("rider@example.com")


@pytest.fixture
def other_rider(sign_in):
    return sign_in("other-rider@example.com")
