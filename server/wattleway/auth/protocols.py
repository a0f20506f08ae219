"""The external services of sign-in, which an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import Protocol

from wattleway.auth.schemas import PlatformProvider


class MailSender(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None: ...


@dataclass(frozen=True)
class PlatformClaims:
    subject: str
    verified_email: str | None


class PlatformTokenVerifier(Protocol):
    def list_providers(self) -> list[PlatformProvider]: ...

    def verify_token(
        self, provider: PlatformProvider, id_token: str, nonce: str | None
    ) -> PlatformClaims:
        """Return the claims of `id_token`, or raise `InvalidPlatformTokenError`."""
        ...
