from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from wattleway.core.schemas import ApiModel, SafeText

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Token = Annotated[SafeText, Field(max_length=8192)]


class PlatformProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class AuthMethods(ApiModel):
    """The configured platform providers. Sign-in by e-mail code is always available."""

    providers: list[PlatformProvider]


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[SafeText, Field(max_length=32, description="Spaces and hyphens are ignored.")]


class PlatformSignInRequest(ApiModel):
    provider: PlatformProvider
    id_token: Token
    nonce: Token | None = Field(
        default=None,
        description="Required for Apple: the raw nonce whose SHA-256 hex digest is in the token.",
    )


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    user_id: UUID
    email: str | None
