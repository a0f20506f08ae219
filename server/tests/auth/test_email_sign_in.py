import re
from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.helpers import advance_clock, get_error, run_concurrently

EMAIL = "sam@example.com"


@pytest.fixture
def request_code(client, mail_sender):
    def request(email=EMAIL):
        client.post("/auth/email/request", json={"email": email}).raise_for_status()
        return mail_sender.find_latest_message().code

    return request


@pytest.fixture
def verify_code(client):
    def verify(code, email=EMAIL):
        return client.post("/auth/email/verify", json={"email": email, "code": code})

    return verify


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_code_has_six_digits(request_code):
    assert re.fullmatch(r"\d{6}", request_code())


def test_correct_code_gives_an_access_token_for_the_address(client, request_code, verify_code):
    tokens = verify_code(request_code()).json()

    response = client.get("/me", headers={"Authorization": f"Bearer {tokens['access_token']}"})

    assert (response.json()["user_id"], response.json()["email"]) == (tokens["user_id"], EMAIL)


def test_request_does_not_reveal_whether_the_account_exists(client, rider):
    known = client.post("/auth/email/request", json={"email": rider.email})
    unknown = client.post("/auth/email/request", json={"email": EMAIL})

    assert (known.status_code, known.headers) == (unknown.status_code, unknown.headers)


@pytest.mark.parametrize("typed_email", [" Sam@Example.com\n", "Sam Lee <SAM@example.com>"])
def test_differently_typed_address_opens_the_same_account(request_code, verify_code, typed_email):
    expected_user_id = verify_code(request_code()).json()["user_id"]

    response = verify_code(request_code(typed_email), typed_email)

    assert response.json()["user_id"] == expected_user_id


@pytest.mark.parametrize(
    "email", ["", "sam", "sam@", "sam@example.com\r\nBcc: kim@example.com", "a" * 300 + "@x.com"]
)
def test_malformed_address_is_refused(client, email):
    response = client.post("/auth/email/request", json={"email": email})

    assert get_error(response) == (422, "invalid_request")


def test_spaces_in_a_pasted_code_are_ignored(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


def test_incorrect_code_returns_401(request_code, verify_code):
    assert get_error(verify_code(get_incorrect_code(request_code()))) == (401, "invalid_code")


def test_code_is_invalid_for_another_address(request_code, verify_code):
    assert get_error(verify_code(request_code(), "kim@example.com")) == (401, "invalid_code")


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(request_code, verify_code, age_minutes, expected_status):
    code = request_code()

    with advance_clock(timedelta(minutes=age_minutes)):
        assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_pending_code(request_code, verify_code):
    first_code = request_code()
    request_code()

    assert get_error(verify_code(first_code)) == (401, "invalid_code")


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (429, "too_many_attempts"))]
)
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected):
    code = request_code()
    for _ in range(failure_count):
        verify_code(get_incorrect_code(code))

    assert get_error(verify_code(code)) == expected


def test_new_code_resets_the_attempt_count(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(get_incorrect_code(code))

    assert verify_code(request_code()).status_code == 200


def test_concurrent_verifications_consume_the_code_once(request_code, verify_code):
    responses = run_concurrently(verify_code, [request_code()] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_concurrent_incorrect_codes_get_only_five_attempts(request_code, verify_code):
    responses = run_concurrently(verify_code, [get_incorrect_code(request_code())] * 8)

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 3


def test_neither_the_address_nor_the_code_is_stored_in_clear_text(request_code, session):
    code = request_code()

    stored = b"".join(session.execute(text("SELECT email_hash, code_hash FROM email_codes")).one())

    assert EMAIL.encode() not in stored
    assert code.encode() not in stored
