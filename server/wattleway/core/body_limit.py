"""Limits request bodies. Starlette's own middleware refuses in plain text, with no error code."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024
MAX_RIDE_BODY_BYTES = 16 * 1024 * 1024


class BodyLimitMiddleware:
    """Refuses a body by its Content-Length, or a chunked body once it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_RIDE_BODY_BYTES if scope["path"].startswith("/rides/") else MAX_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(body_bytes: int, max_bytes: int) -> None:
    if body_bytes > max_bytes:
        # FastAPI turns any other exception from reading the body into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes} bytes"
        )
