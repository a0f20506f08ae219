"""Verifies Apple and Google id tokens against the providers' published signing keys."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import RSAKey
from jwt import PyJWKClient, PyJWKClientConnectionError, PyJWTError

from wattleway.auth.errors import InvalidPlatformTokenError, ProviderNotConfiguredError
from wattleway.auth.protocols import PlatformClaims
from wattleway.auth.schemas import PlatformProvider
from wattleway.core.errors import ServiceUnavailableError

APPLE_JWKS_URL = "https://appleid.apple.com/auth/keys"
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS = {
    PlatformProvider.APPLE: ["https://appleid.apple.com"],
    PlatformProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
CLOCK_LEEWAY_SECONDS = 60


@dataclass(frozen=True)
class ProviderConfig:
    # The accepted `aud` values. A provider with none is not configured.
    client_ids: list[str]
    key_client: PyJWKClient


def create_key_client(jwks_url: str, *, cooldown_seconds: float = 30) -> PyJWKClient:
    """Create a key cache that refetches hourly, and once per cooldown for an unknown key id."""
    return PyJWKClient(jwks_url, lifespan=3600, timeout=5, cooldown_duration=cooldown_seconds)


class JwksPlatformTokenVerifier:
    def __init__(self, configs: Mapping[PlatformProvider, ProviderConfig]) -> None:
        self.configs = {
            provider: config for provider, config in configs.items() if config.client_ids
        }

    def list_providers(self) -> list[PlatformProvider]:
        return list(self.configs)

    def verify_token(
        self, provider: PlatformProvider, id_token: str, nonce: str | None
    ) -> PlatformClaims:
        config = self.configs.get(provider)
        if config is None:
            raise ProviderNotConfiguredError(f"provider={provider} is not configured")

        signing_key = get_signing_key(config.key_client, id_token)
        claims_registry = jwt.JWTClaimsRegistry(
            leeway=CLOCK_LEEWAY_SECONDS,
            iss={"essential": True, "values": ISSUERS[provider]},
            aud={"essential": True, "values": config.client_ids},
            sub={"essential": True},
            exp={"essential": True},
        )
        try:
            claims = jwt.decode(id_token, signing_key, algorithms=["RS256"]).claims
            claims_registry.validate(claims)
        except (JoseError, ValueError) as error:
            raise InvalidPlatformTokenError(f"id_token is invalid: {error}") from None

        if provider is PlatformProvider.APPLE:
            verify_nonce(claims, nonce)
        return PlatformClaims(claims["sub"], get_verified_email(provider, claims))


def get_signing_key(key_client: PyJWKClient, id_token: str) -> RSAKey:
    try:
        return RSAKey.import_key(key_client.get_signing_key_from_jwt(id_token).key)
    except PyJWKClientConnectionError:
        raise ServiceUnavailableError("The provider's signing keys are unreachable") from None
    except PyJWTError:
        raise InvalidPlatformTokenError("id_token is malformed or has an unknown key id") from None


def verify_nonce(claims: dict[str, Any], nonce: str | None) -> None:
    if not nonce or claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
        raise InvalidPlatformTokenError("The nonce claim is not the SHA-256 digest of nonce")


def get_verified_email(provider: PlatformProvider, claims: dict[str, Any]) -> str | None:
    email: str = claims.get("email", "").lower()
    # Apple sends this claim as a boolean or as a string.
    if not email or claims.get("email_verified") not in (True, "true"):
        return None
    # Google is authoritative only for Gmail and Workspace (`hd`) addresses. Any other address may
    # have changed owner since Google verified it, and must not open the new owner's account.
    if provider is PlatformProvider.GOOGLE and not (email.endswith("@gmail.com") or "hd" in claims):
        return None
    return email
