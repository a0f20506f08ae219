from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks, Depends

from wattleway.auth import service
from wattleway.auth.dependencies import MailSenderDep, PlatformTokenVerifierDep
from wattleway.auth.schemas import (
    AuthMethods,
    EmailCodeRequest,
    EmailVerifyRequest,
    PlatformSignInRequest,
    RefreshTokenRequest,
    TokenResponse,
)
from wattleway.core.dependencies import SessionDep, SettingsDep, create_client_limiter
from wattleway.core.errors import describe_errors
from wattleway.core.rate_limits import RateLimit

limit_auth_requests = create_client_limiter(
    lambda settings: RateLimit("auth", settings.auth_requests_per_client_per_minute)
)
limit_email_codes = create_client_limiter(
    lambda settings: RateLimit(
        "email_code", settings.email_codes_per_client_per_hour, timedelta(hours=1)
    )
)

router = APIRouter(
    prefix="/auth",
    tags=["auth"],
    dependencies=[Depends(limit_auth_requests)],
    responses=describe_errors(429),
)


@router.get("/methods")
def get_auth_methods(verifier: PlatformTokenVerifierDep) -> AuthMethods:
    return AuthMethods(providers=verifier.list_providers())


@router.post("/email/request", status_code=204, dependencies=[Depends(limit_email_codes)])
def request_email_code(
    body: EmailCodeRequest,
    session: SessionDep,
    settings: SettingsDep,
    mail_sender: MailSenderDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Sends a 6-digit code. The response is the same whether or not the account exists."""
    code = service.issue_email_code(session, settings, email=body.email)
    background_tasks.add_task(mail_sender.send_sign_in_code, body.email, code)


@router.post("/email/verify", responses=describe_errors(401))
def verify_email_code(
    body: EmailVerifyRequest, session: SessionDep, settings: SettingsDep
) -> TokenResponse:
    return service.verify_email_code(session, settings, email=body.email, code=body.code)


@router.post("/platform", responses=describe_errors(401))
def sign_in_with_platform(
    body: PlatformSignInRequest,
    session: SessionDep,
    settings: SettingsDep,
    verifier: PlatformTokenVerifierDep,
) -> TokenResponse:
    claims = verifier.verify_token(body.provider, body.id_token, body.nonce)
    return service.sign_in_with_platform(session, settings, provider=body.provider, claims=claims)


@router.post("/refresh", responses=describe_errors(401))
def refresh_tokens(
    body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep
) -> TokenResponse:
    return service.refresh_tokens(session, settings, refresh_token=body.refresh_token)


@router.post("/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest, session: SessionDep) -> None:
    """Revokes this phone's refresh tokens. Idempotent, and needs no access token."""
    service.revoke_token_family(session, refresh_token=body.refresh_token)
