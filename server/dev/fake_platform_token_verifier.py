"""Test logins: the id token `dev:<email>` signs in as that address, with either provider."""

from pydantic import TypeAdapter, ValidationError

from wattleway.auth.errors import InvalidPlatformTokenError
from wattleway.auth.protocols import PlatformClaims
from wattleway.auth.schemas import EmailAddress, PlatformProvider

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)


class FakePlatformTokenVerifier:
    def list_providers(self) -> list[PlatformProvider]:
        return list(PlatformProvider)

    def verify_token(
        self, provider: PlatformProvider, id_token: str, nonce: str | None
    ) -> PlatformClaims:
        if not id_token.startswith("dev:"):
            raise InvalidPlatformTokenError("id_token must be dev:<email> on the dev server")
        try:
            email = EMAIL_ADAPTER.validate_python(id_token.removeprefix("dev:"))
        except ValidationError:
            raise InvalidPlatformTokenError("id_token holds no valid e-mail address") from None
        return PlatformClaims(subject=email, verified_email=email)
