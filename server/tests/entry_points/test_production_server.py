"""The documented deployment commands, run as processes."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import pytest

from dev.databases import (
    connect_to_maintenance_database,
    create_temporary_database,
    replace_database_name,
)
from dev.server_process import create_http_client, find_free_port, run_server_process
from tests.auth.smtp_server import SmtpServer, write_self_signed_certificate
from tests.helpers import get_error, serve_in_thread, wait_until
from tests.rides.ride_bodies import create_ride_body
from wattleway.core.database import create_database_engine
from wattleway.core.settings import SERVER_DIRECTORY, load_settings
from wattleway.main import ProductionSettings

EXTRACT_PATH = Path(__file__).with_name("two_streets.osm")
ROUTE_QUERY = {"from": "-33.870,151.101", "to": "-33.879,151.110"}


def run_module(environment, *module_arguments):
    return subprocess.run(
        [sys.executable, "-m", *module_arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=300,
    )


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("production")


@pytest.fixture(scope="module")
def smtp_server(directory):
    write_self_signed_certificate(directory / "smtp.pem")
    with serve_in_thread(SmtpServer("starttls", directory / "smtp.pem")) as server:
        yield server


@pytest.fixture(scope="module")
def environment(database_url, directory, smtp_server):
    """The variables of a deployment that is migrated and has a map."""
    with create_temporary_database(database_url, "wattleway_test") as url:
        variables = {
            "DATABASE_URL": url.replace("postgresql://", "postgres://"),
            "SECRET_KEY": "s" * 32,
            "ROAD_NETWORK_DIRECTORY": str(directory / "road-network"),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_server.server_address[1]),
            "SMTP_SECURITY": "starttls",
            "SSL_CERT_FILE": str(directory / "smtp.pem"),
            "MAIL_FROM_ADDRESS": "hello@example.org",
            "BIND_ADDRESS": "127.0.0.1",
            "APPLE_CLIENT_IDS": "first, second",
            "GOOGLE_CLIENT_IDS": ",",
            "TRUSTED_PROXIES": ",",
            "STATS_REPORTS_PER_CLIENT_PER_MINUTE": "1",
        }
        for arguments in [("wattleway.cli", "migrate"), ("wattleway.map_build", EXTRACT_PATH)]:
            result = run_module(variables, *arguments)
            assert result.returncode == 0, result.stderr
        yield variables


@contextmanager
def start_server(environment, log_path):
    port = find_free_port()
    variables = environment | {"PORT": str(port)}
    with (
        run_server_process(["wattleway.main"], port=port, environment=variables, log_path=log_path),
        create_http_client(port) as client,
    ):
        yield client


@pytest.fixture(scope="module")
def log_path(directory):
    return directory / "server.log"


@pytest.fixture(scope="module")
def server(environment, log_path):
    with start_server(environment, log_path) as client:
        yield client


@pytest.fixture(scope="module")
def rider_headers(server, smtp_server):
    server.post("/auth/email/request", json={"email": "sam@example.com"})
    wait_until(lambda: smtp_server.deliveries)
    code = smtp_server.deliveries[0].message["Subject"].split()[0]
    response = server.post("/auth/email/verify", json={"email": "sam@example.com", "code": code})
    return {"Authorization": f"Bearer {response.json()['access_token']}"}


def post_forwarded_reports(client):
    return [
        client.post("/stats", json={"counts": {}}, headers={"X-Forwarded-For": host}).status_code
        for host in ("192.0.2.1", "192.0.2.2")
    ]


def test_server_lists_the_settings_that_have_no_default(monkeypatch):
    monkeypatch.setattr(os, "environ", {})
    monkeypatch.setitem(ProductionSettings.model_config, "env_file", None)

    with pytest.raises(SystemExit) as exit_info:
        load_settings(ProductionSettings)

    assert set(str(exit_info.value).splitlines()[1:]) == {
        f"  {name}: Field required"
        for name in ("DATABASE_URL", "SECRET_KEY", "SMTP_HOST", "MAIL_FROM_ADDRESS")
    }


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [({"SECRET_KEY": "changeme"}, "SECRET_KEY"), ({"ROAD_NETWORK_DIRECTORY": "x"}, "is missing")],
)
def test_misconfigured_server_exits_with_the_cause(environment, overrides, expected_text):
    result = run_module(environment | overrides, "wattleway.main")

    assert result.returncode == 1
    assert expected_text in result.stderr
    assert "Traceback" not in result.stderr


def test_server_exits_when_the_database_is_not_migrated(environment, database_url):
    with create_temporary_database(database_url, "wattleway_test") as url:
        result = run_module(environment | {"DATABASE_URL": url}, "wattleway.main")

    assert result.returncode == 1
    assert "run `python -m wattleway.cli migrate`" in result.stderr


def test_migration_of_a_missing_database_exits_with_the_cause(database_url):
    variables = {"DATABASE_URL": replace_database_name(database_url, "wattleway_missing")}

    result = run_module(variables, "wattleway.cli", "migrate")

    assert result.stderr.startswith("Cannot connect to DATABASE_URL")
    assert "wattleway_missing" in result.stderr


@pytest.fixture
def latin1_database_url(database_url):
    name = f"wattleway_test_{uuid4().hex}"
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING LATIN1 LOCALE 'C' TEMPLATE template0")
        yield replace_database_name(database_url, name)
        connection.execute(f"DROP DATABASE {name}")


def test_migration_refuses_a_database_that_is_not_utf8(latin1_database_url):
    result = run_module({"DATABASE_URL": latin1_database_url}, "wattleway.cli", "migrate")

    assert "must have encoding UTF8, not LATIN1" in result.stderr


def test_code_sent_by_smtp_signs_a_rider_in(server, rider_headers):
    assert server.get("/me", headers=rider_headers).json()["email"] == "sam@example.com"


def test_routes_follow_the_built_road_network(server):
    [route] = server.get("/routes", params=ROUTE_QUERY).json()

    assert [151.11, -33.87] in route["geometry"]["coordinates"]


def test_providers_come_from_the_client_id_settings(server):
    assert server.get("/auth/methods").json() == {"providers": ["apple"]}


def test_dev_endpoints_are_absent(server):
    assert get_error(server.get("/dev/status")) == (404, "not_found")


def test_forwarded_address_is_ignored_without_a_trusted_proxy(server):
    assert post_forwarded_reports(server) == [204, 429]


def test_forwarded_address_counts_from_a_trusted_proxy(environment, tmp_path):
    variables = environment | {"TRUSTED_PROXIES": "127.0.0.0/8", "WORKER_COUNT": "1"}

    with start_server(variables, tmp_path / "server.log") as client:
        assert post_forwarded_reports(client) == [204, 204]


@pytest.mark.usefixtures("rider_headers")
def test_log_has_no_coordinates_search_text_or_addresses(server, log_path):
    server.get("/routes", params=ROUTE_QUERY)
    server.get("/places", params={"q": "Parramatta"})
    wait_until(lambda: "GET /places 200" in log_path.read_text())

    log = log_path.read_text().replace(f"http://127.0.0.1:{server.base_url.port}", "")

    assert [text for text in ("33.87", "Parramatta", "sam@", "127.0.0.1") if text in log] == []


def test_log_omits_the_row_that_a_database_error_quotes(
    server, environment, rider_headers, log_path
):
    engine = create_database_engine(environment["DATABASE_URL"])
    with engine.begin() as connection:
        connection.exec_driver_sql("ALTER TABLE rides ADD CHECK (kcal <> 13)")
    engine.dispose()

    server.put(
        "/rides/5c0e2f4a-91b7-4e6d-a3c8-7b1d9e0f2a44",
        json=create_ride_body(title="Ride home", kcal=13),
        headers=rider_headers,
    )
    wait_until(lambda: "IntegrityError" in log_path.read_text())

    assert "Ride home" not in log_path.read_text()
