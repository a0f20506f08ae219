"""Logs sign-in codes and keeps them in memory, instead of sending them."""

import logging
from collections import deque
from dataclasses import dataclass

logger = logging.getLogger("wattleway.fake_mail")

MAX_MESSAGE_COUNT = 10_000


@dataclass(frozen=True)
class SentMessage:
    email: str
    code: str


class FakeMailSender:
    def __init__(self) -> None:
        self.messages: deque[SentMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    def send_sign_in_code(self, email: str, code: str) -> None:
        self.messages.append(SentMessage(email, code))
        logger.info("Sign-in code: %s", code)

    def find_latest_message(self, email: str = "") -> SentMessage | None:
        """Return the latest message to `email`, or to any address if `email` is empty."""
        normalized_email = email.strip().lower()
        for message in reversed(self.messages.copy()):
            if normalized_email in ("", message.email):
                return message
        return None
