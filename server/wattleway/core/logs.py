"""Logging that holds no coordinates, search text, e-mail addresses or client addresses."""

import logging
import time
import traceback
from http import HTTPStatus
from typing import Any

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("wattleway.access")


class AccessLogMiddleware:
    """Logs each request's route template. Uvicorn's access log has its URL and client address."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            access_logger.info(
                "%s %s %d %.0f ms",
                scope["method"],
                scope["route"].path if "route" in scope else "(no route)",
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )


class RedactingFormatter(logging.Formatter):
    """Keeps an exception's type and stack. Its message can quote a request or a database row."""

    def formatException(self, exc_info: Any) -> str:  # noqa: ANN401, N802
        error_type, _error, error_traceback = exc_info
        return "".join([*traceback.format_tb(error_traceback), error_type.__name__])


def create_log_config(formatter_class: type[logging.Formatter]) -> dict[str, Any]:
    """Create a `logging.config.dictConfig` document that writes to stderr."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "default": {
                "()": formatter_class,
                "fmt": "%(asctime)s %(levelname)s %(message)s",
            }
        },
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
        "loggers": {"uvicorn": {"level": "INFO"}, "wattleway": {"level": "INFO"}},
        "root": {"handlers": ["stderr"], "level": "WARNING"},
    }
