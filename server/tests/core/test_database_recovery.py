"""A restart, as a client sees it: connections close, and new ones are refused for a while."""

from contextlib import contextmanager

import pytest

from dev.databases import connect_to_maintenance_database, terminate_connections
from tests.helpers import get_error, run_concurrently


@pytest.fixture
def stop_database(database_url, engine):
    database_name = engine.url.database

    @contextmanager
    def refuse_connections():
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
            try:
                terminate_connections(connection, database_name)
                yield
            finally:
                connection.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")

    return refuse_connections


@pytest.mark.parametrize("path", ["/health", "/rides", "/auth/methods"])
def test_request_during_an_outage_returns_503(client, rider, stop_database, path):
    with stop_database():
        response = client.get(path, headers=rider.headers)

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize("failed_request_count", [0, 20])
def test_first_request_after_an_outage_succeeds(client, rider, stop_database, failed_request_count):
    with stop_database():
        for _ in range(failed_request_count):
            client.get("/health")

    assert client.get("/rides", headers=rider.headers).status_code == 200


def test_more_concurrent_requests_than_threads_and_connections_all_succeed(create_client, rider):
    client = create_client(database_pool_size=1)

    responses = run_concurrently(
        lambda path: client.get(path, headers=rider.headers), ["/me"] * 120
    )

    assert {response.status_code for response in responses} == {200}
