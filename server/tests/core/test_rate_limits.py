from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.helpers import advance_clock, get_error, run_concurrently


def request_code(client, email="sam@example.com", **options):
    return client.post("/auth/email/request", json={"email": email}, **options)


def test_address_gets_five_codes_an_hour_across_clients(create_client, mail_sender):
    for index in range(6):
        response = request_code(create_client(client_host=f"192.0.2.{index}"))

    assert get_error(response) == (429, "rate_limited")
    assert len(mail_sender.messages) == 5


def test_client_gets_thirty_codes_an_hour(client):
    statuses = [request_code(client, f"sam{index}@example.com").status_code for index in range(31)]

    assert statuses == [204] * 30 + [429]


def test_request_succeeds_after_the_retry_after_interval(create_client):
    client = create_client(email_codes_per_address_per_hour=1)
    request_code(client)

    retry_after_seconds = int(request_code(client).headers["Retry-After"])

    with advance_clock(timedelta(seconds=retry_after_seconds - 60)):
        assert request_code(client).status_code == 429
    with advance_clock(timedelta(seconds=retry_after_seconds)):
        assert request_code(client).status_code == 204


def test_concurrent_requests_do_not_exceed_the_limit(client):
    responses = run_concurrently(request_code, [client] * 9)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 4


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
    ],
)
def test_workers_share_a_counter_for_each_ipv4_address_or_ipv6_network(
    create_client, first_host, second_host, expected_status
):
    for host in (first_host, second_host):
        response = request_code(create_client(client_host=host, email_codes_per_client_per_hour=1))

    assert response.status_code == expected_status


def test_forwarded_header_does_not_reset_the_limit(create_client):
    client = create_client(email_codes_per_client_per_hour=1)
    request_code(client)

    assert request_code(client, headers={"X-Forwarded-For": "192.0.2.9"}).status_code == 429


def test_counters_hold_no_address_in_clear_text(client, session):
    request_code(client)

    keys = b"".join(session.scalars(text("SELECT key_hash FROM rate_limit_counters")))

    assert b"127.0.0.1" not in keys
    assert b"sam@example.com" not in keys


@pytest.fixture
def client_at_write_limit(create_client, rider):
    client = create_client(writes_per_rider_per_minute=1)
    client.put("/me", json={}, headers=rider.headers)
    return client


def test_write_above_the_riders_limit_returns_429(client_at_write_limit, rider):
    assert client_at_write_limit.put("/me", json={}, headers=rider.headers).status_code == 429


def test_write_limit_does_not_apply_to_reads(client_at_write_limit, rider):
    assert client_at_write_limit.get("/me", headers=rider.headers).status_code == 200


def test_write_limit_does_not_apply_to_another_rider(client_at_write_limit, other_rider):
    assert client_at_write_limit.put("/me", json={}, headers=other_rider.headers).status_code == 200
