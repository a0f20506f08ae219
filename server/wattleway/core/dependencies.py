"""FastAPI dependencies for settings, the database session and per-client rate limits."""

from collections.abc import AsyncIterator, Callable
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session

from wattleway.core.rate_limits import RateLimit, enforce_rate_limit
from wattleway.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def open_session(request: Request) -> AsyncIterator[Session]:
    # A session keeps its connection between calls on the thread pool. Without the semaphore, all
    # threads could block on the connection pool while the connections' holders wait for a thread.
    async with (
        request.app.state.session_semaphore,
        contextmanager_in_threadpool(request.app.state.session_factory()) as session,
    ):
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
# Services commit. Uncommitted work is rolled back before the response is sent.
SessionDep = Annotated[Session, Depends(open_session, scope="function")]


def get_client_key(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, which one subscriber holds."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def create_client_limiter(get_limit: Callable[[Settings], RateLimit]) -> Callable[..., None]:
    """Create a dependency that enforces a rate limit for each client address."""

    def enforce_client_limit(request: Request, settings: SettingsDep) -> None:
        with request.app.state.session_factory() as session:
            enforce_rate_limit(
                session,
                limit=get_limit(settings),
                key=get_client_key(request),
                secret_key=settings.secret_key,
            )

    return enforce_client_limit
