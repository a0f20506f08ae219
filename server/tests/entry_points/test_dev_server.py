import gzip
import shutil
import sqlite3
from contextlib import closing
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.main import create_dev_app, prepare_database
from dev.map_data import build_missing_map_data
from dev.settings import DevSettings
from tests.helpers import get_error
from wattleway.routing.network_file import has_road_network


@pytest.fixture
def settings(engine, database_url, tmp_path):
    """The settings of a checkout with no map data."""
    return DevSettings(
        _env_file=None,
        database_url=database_url,
        dev_data_directory=tmp_path,
        road_network_directory=tmp_path / "road-network",
    )


@pytest.fixture
def dev_client(settings):
    with TestClient(create_dev_app(settings), client=("127.0.0.1", 50000)) as client:
        yield client


@pytest.fixture
def basemap(settings):
    settings.map_data_directory.mkdir()
    path = settings.map_data_directory / "sydney-basemap.mbtiles"
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.execute("INSERT INTO tiles VALUES (6, 58, 25, ?)", [gzip.compress(b"tile")])


@pytest.fixture
def extract(settings):
    settings.map_data_directory.mkdir()
    source_path = Path(__file__).with_name("two_streets.osm")
    shutil.copy(source_path, settings.map_data_directory / "nsw.osm.pbf")


@pytest.mark.usefixtures("extract")
def test_first_run_builds_the_road_network(settings):
    build_missing_map_data(settings)

    assert has_road_network(settings.road_network_directory)


@pytest.mark.usefixtures("extract")
def test_new_database_gets_the_streets_of_an_existing_road_network(settings, session):
    build_missing_map_data(settings)
    session.execute(text("DELETE FROM places"))
    session.commit()

    build_missing_map_data(settings)

    assert session.scalar(text("SELECT count(*) FROM places WHERE kind = 'street'")) == 2


def test_unreachable_database_exits_with_instructions_and_no_password(tmp_path):
    database_url = f"postgresql://sam:s3cret@/wattleway?host={tmp_path}"

    with pytest.raises(SystemExit, match="If PostgreSQL is not running") as exit_info:
        prepare_database(database_url)

    assert "s3cret" not in str(exit_info.value)


@pytest.mark.usefixtures("rider")
@pytest.mark.parametrize(("should_reset", "expected_count"), [(False, 1), (True, 0)])
def test_only_a_reset_deletes_accounts(database_url, session, should_reset, expected_count):
    prepare_database(database_url, should_reset=should_reset)

    assert session.scalar(text("SELECT count(*) FROM users")) == expected_count


def test_terminal_says_that_routes_are_samples_without_a_road_network(settings, capsys):
    create_dev_app(settings)

    assert "Routes are SAMPLES" in capsys.readouterr().out


def test_status_reports_missing_map_data(dev_client):
    assert dev_client.get("/dev/status").json() == {
        "has_road_network": False,
        "has_basemap": False,
        "latest_mail": None,
    }


def test_latest_code_of_an_address_signs_it_in(dev_client):
    for email in ("sam@example.com", "kim@example.com"):
        dev_client.post("/auth/email/request", json={"email": email})

    message = dev_client.get("/dev/mail/latest", params={"email": "Sam@Example.com"}).json()

    assert dev_client.post("/auth/email/verify", json=message).json()["email"] == "sam@example.com"


def test_dev_endpoints_refuse_a_client_on_the_local_network(dev_client):
    lan_client = TestClient(dev_client.app, client=("192.0.2.7", 50000))

    assert get_error(lan_client.get("/dev/status")) == (404, "not_found")


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.com", False), ("null", False)],
)
def test_cors_allows_only_loopback_origins(dev_client, origin, is_allowed):
    response = dev_client.get("/dev/status", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


@pytest.mark.usefixtures("basemap")
@pytest.mark.parametrize(("y", "expected"), [(38, (200, b"tile")), (25, (204, b""))])
def test_basemap_tiles_use_xyz_rows(dev_client, y, expected):
    response = dev_client.get(f"/dev/basemap/6/58/{y}")

    assert (response.status_code, response.content) == expected


def test_localities_are_limited_to_nsw(dev_client):
    features = dev_client.get("/dev/localities").json()["features"]

    names = {feature["properties"]["name"] for feature in features}

    assert names & {"Sydney", "Melbourne"} == {"Sydney"}
