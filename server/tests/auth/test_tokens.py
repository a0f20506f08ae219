from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from tests.helpers import advance_clock, get_error, run_concurrently
from wattleway.auth.models import RefreshToken


@pytest.fixture
def post_refresh(client):
    return lambda token: client.post("/auth/refresh", json={"refresh_token": token})


@pytest.fixture
def rotate_token(post_refresh):
    return lambda token: post_refresh(token).raise_for_status().json()["refresh_token"]


@pytest.fixture
def sign_out(client):
    return lambda token: client.post("/auth/sign-out", json={"refresh_token": token})


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic c2FtOnNhbQ=="])
def test_malformed_authorization_header_returns_401(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_access_token_without_the_servers_signature_returns_401(client, rider, key, algorithm):
    token = jwt.encode({"sub": str(rider.user_id), "exp": 2**33}, key, algorithm)

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_expires_after_15_minutes(client, rider, age_minutes, expected_status):
    with advance_clock(timedelta(minutes=age_minutes)):
        assert client.get("/me", headers=rider.headers).status_code == expected_status


def test_refresh_gives_an_access_token_for_the_same_rider(client, rider, post_refresh):
    access_token = post_refresh(rider.refresh_token).json()["access_token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["user_id"] == str(rider.user_id)


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_refresh_token_expires_after_90_days(rider, post_refresh, age_days, expected_status):
    with advance_clock(timedelta(days=age_days)):
        assert post_refresh(rider.refresh_token).status_code == expected_status


def test_refresh_can_be_retried_after_a_lost_response(rider, rotate_token, post_refresh):
    rotate_token(rider.refresh_token)

    successor = rotate_token(rider.refresh_token)

    assert post_refresh(successor).status_code == 200


def test_using_a_successor_revokes_its_predecessor(rider, rotate_token, post_refresh):
    rotate_token(rotate_token(rider.refresh_token))

    assert get_error(post_refresh(rider.refresh_token)) == (401, "invalid_refresh_token")


def test_using_a_successor_revokes_its_siblings(rider, rotate_token, post_refresh):
    sibling = rotate_token(rider.refresh_token)

    rotate_token(rotate_token(rider.refresh_token))

    assert get_error(post_refresh(sibling)) == (401, "invalid_refresh_token")


def test_rotation_keeps_two_rows_for_a_phone(rider, rotate_token, session):
    token = rider.refresh_token
    for _ in range(5):
        token = rotate_token(token)

    assert session.scalar(select(func.count()).select_from(RefreshToken)) == 2


def test_concurrent_refreshes_with_one_token_all_succeed(rider, post_refresh):
    responses = run_concurrently(post_refresh, [rider.refresh_token] * 4)

    assert [response.status_code for response in responses] == [200] * 4


def test_concurrent_refreshes_with_siblings_do_not_fork_the_family(
    rider, rotate_token, post_refresh
):
    siblings = [rotate_token(rider.refresh_token) for _ in range(4)]

    responses = run_concurrently(post_refresh, siblings)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_refresh_token_survives_a_change_of_secret_key(create_client, rider):
    client = create_client(secret_key="n" * 32)

    response = client.post("/auth/refresh", json={"refresh_token": rider.refresh_token})

    assert response.status_code == 200


def test_refresh_token_is_not_stored_in_clear_text(rider, session):
    assert rider.refresh_token.encode() not in session.scalar(select(RefreshToken.token_hash))


def test_sign_out_revokes_every_token_of_the_phone(rider, rotate_token, sign_out, post_refresh):
    successor = rotate_token(rider.refresh_token)

    sign_out(successor)

    assert post_refresh(successor).status_code == 401
    assert post_refresh(rider.refresh_token).status_code == 401


def test_sign_out_leaves_a_second_phone_signed_in(rider, sign_in, sign_out, post_refresh):
    second_phone = sign_in(rider.email)

    sign_out(rider.refresh_token)

    assert post_refresh(second_phone.refresh_token).status_code == 200


def test_sign_out_is_idempotent(rider, sign_out):
    assert [sign_out(rider.refresh_token).status_code for _ in range(2)] == [204, 204]
