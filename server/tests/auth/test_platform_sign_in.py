"""The real verifier, with locally generated keys on a loopback JWKS server."""

import hashlib
import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest
from hypothesis import given
from hypothesis import strategies as st
from joserfc import jwt
from joserfc.jwk import KeySet, OctKey, RSAKey
from jwt.utils import base64url_encode

from tests.helpers import get_error, run_concurrently, serve_in_thread
from wattleway.auth.platform_verifier import (
    JwksPlatformTokenVerifier,
    ProviderConfig,
    create_key_client,
)
from wattleway.auth.schemas import PlatformProvider

SIGNING_KEY = RSAKey.generate_key(2048, {"kid": "first"})
NEXT_SIGNING_KEY = RSAKey.generate_key(2048, {"kid": "second"})
NONCE = "raw-nonce"
PROVIDER_CLAIMS = {
    "apple": {
        "iss": "https://appleid.apple.com",
        "aud": "apple-client",
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    },
    "google": {"iss": "https://accounts.google.com", "aud": "google-client"},
}


class JwksHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps(KeySet(self.server.keys).as_dict()).encode())


@pytest.fixture
def jwks_server(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with serve_in_thread(HTTPServer(("127.0.0.1", 0), JwksHandler)) as server:
        server.keys = [SIGNING_KEY]
        server.status_code = 200
        server.request_count = 0
        yield server


def create_verifier(jwks_server, *, configured=("apple", "google"), cooldown_seconds=0):
    jwks_url = f"http://127.0.0.1:{jwks_server.server_port}"
    return JwksPlatformTokenVerifier(
        {
            provider: ProviderConfig(
                [f"{provider}-client"] if provider in configured else [],
                create_key_client(jwks_url, cooldown_seconds=cooldown_seconds),
            )
            for provider in PlatformProvider
        }
    )


@pytest.fixture
def client(create_client, jwks_server):
    return create_client(
        platform_token_verifier=create_verifier(jwks_server),
        auth_requests_per_client_per_minute=10_000,
    )


def encode_id_token(provider, *, key=SIGNING_KEY, algorithm="RS256", **claim_overrides):
    claims = PROVIDER_CLAIMS[provider] | {"sub": "subject-1", "exp": int(time.time()) + 600}
    return jwt.encode({"alg": algorithm, "kid": key.kid}, claims | claim_overrides, key)


def post_token(client, provider, *, nonce=NONCE, id_token=None, **token_options):
    id_token = id_token or encode_id_token(provider, **token_options)
    body = {"provider": provider, "id_token": id_token, "nonce": nonce}
    return client.post("/auth/platform", json=body)


@pytest.mark.parametrize("provider", PROVIDER_CLAIMS)
def test_same_subject_opens_the_same_account(client, provider):
    first, second = post_token(client, provider), post_token(client, provider)

    assert first.json()["user_id"] == second.json()["user_id"]


def test_equal_subjects_of_different_providers_are_different_accounts(client):
    apple, google = post_token(client, "apple"), post_token(client, "google")

    assert apple.json()["user_id"] != google.json()["user_id"]


def test_concurrent_first_sign_ins_create_one_account(client):
    responses = run_concurrently(lambda provider: post_token(client, provider), ["apple"] * 4)

    assert len({response.json()["user_id"] for response in responses}) == 1


def test_google_issuer_without_a_scheme_is_accepted(client):
    assert post_token(client, "google", iss="accounts.google.com", nonce=None).status_code == 200


@pytest.mark.parametrize(
    "token_options",
    [
        pytest.param({"iss": "https://accounts.google.com"}, id="other issuer"),
        pytest.param({"aud": "another-app"}, id="other audience"),
        pytest.param({"exp": 1_700_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": ""}, id="no subject"),
        pytest.param({"nonce": "another-nonce"}, id="other nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"nonce": PROVIDER_CLAIMS["apple"]["nonce"]}, id="nonce copied from token"),
        pytest.param({"key": NEXT_SIGNING_KEY}, id="unpublished key"),
        pytest.param({"key": RSAKey.generate_key(2048, {"kid": "first"})}, id="other signature"),
        pytest.param(
            {"key": OctKey.generate_key(256, {"kid": "first"}), "algorithm": "HS256"},
            id="symmetric algorithm",
        ),
        pytest.param({"id_token": "dev:sam@example.com"}, id="test login"),
    ],
)
def test_invalid_token_returns_401(client, token_options):
    response = post_token(client, "apple", **token_options)

    assert get_error(response) == (401, "invalid_platform_token")


@given(
    header_overrides=st.dictionaries(
        st.sampled_from(["alg", "kid", "crit", "typ", "b64", "jwk", "extra"]),
        st.none() | st.booleans() | st.text(max_size=3) | st.lists(st.just([]) | st.just("b64")),
        min_size=1,
    )
)
def test_token_with_a_malformed_header_returns_401(client, header_overrides):
    header = json.dumps({"alg": "RS256", "kid": "first"} | header_overrides)
    _, payload, signature = encode_id_token("google").split(".")
    id_token = f"{base64url_encode(header.encode()).decode()}.{payload}.{signature}"

    assert post_token(client, "google", id_token=id_token).status_code == 401


@pytest.mark.parametrize(
    ("provider", "claims", "is_linked"),
    [
        ("apple", {"email": "Sam@Example.com", "email_verified": True}, True),
        ("apple", {"email": "sam@example.com", "email_verified": "true"}, True),
        ("apple", {"email": "sam@example.com", "email_verified": "false"}, False),
        ("apple", {"email": "sam@example.com"}, False),
        ("google", {"email": "sam@gmail.com", "email_verified": True}, True),
        ("google", {"email": "sam@gmail.com", "email_verified": False}, False),
        ("google", {"email": "sam@example.com", "email_verified": True, "hd": "example.com"}, True),
        ("google", {"email": "sam@example.com", "email_verified": True}, False),
    ],
)
def test_accounts_link_only_on_a_verified_address(client, sign_in, provider, claims, is_linked):
    rider = sign_in(claims["email"])

    response = post_token(client, provider, **claims)

    assert (response.json()["user_id"] == str(rider.user_id)) is is_linked


def test_unverified_address_is_not_stored(client):
    response = post_token(client, "apple", email="sam@example.com", email_verified=False)

    assert response.json()["email"] is None


def test_signing_keys_are_cached(client, jwks_server):
    for _ in range(3):
        post_token(client, "google").raise_for_status()

    assert jwks_server.request_count == 1


def test_rotated_key_is_fetched(client, jwks_server):
    post_token(client, "google")
    jwks_server.keys = [NEXT_SIGNING_KEY]

    assert post_token(client, "google", key=NEXT_SIGNING_KEY).status_code == 200


def test_unknown_key_ids_cause_one_fetch_per_cooldown(create_client, jwks_server):
    verifier = create_verifier(jwks_server, cooldown_seconds=600)
    client = create_client(platform_token_verifier=verifier)

    for _ in range(3):
        post_token(client, "google", key=NEXT_SIGNING_KEY)

    assert jwks_server.request_count == 1


def test_unavailable_key_server_returns_503(client, jwks_server):
    jwks_server.status_code = 500

    assert get_error(post_token(client, "google")) == (503, "service_unavailable")


@pytest.fixture
def apple_only_client(create_client, jwks_server):
    return create_client(platform_token_verifier=create_verifier(jwks_server, configured=["apple"]))


def test_methods_lists_only_configured_providers(apple_only_client):
    assert apple_only_client.get("/auth/methods").json() == {"providers": ["apple"]}


def test_unconfigured_provider_is_refused(apple_only_client):
    assert get_error(post_token(apple_only_client, "google")) == (422, "provider_not_configured")
