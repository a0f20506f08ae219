"""Sends sign-in codes by SMTP, always over TLS with a verified certificate."""

import logging
import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path
from string import Template
from typing import Literal

from pydantic import EmailStr, SecretStr

from wattleway.auth.email_codes import CODE_LIFETIME_MINUTES
from wattleway.core.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from_address: EmailStr


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        self.tls_context = ssl.create_default_context()

    def send_sign_in_code(self, email: str, code: str) -> None:
        settings = self.settings
        message = build_message(sender=settings.mail_from_address, recipient=email, code=code)
        try:
            with self.open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self.tls_context)
                if settings.smtp_username:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                # The envelope must not come from the header, whose parser decodes encoded words.
                connection.send_message(message, to_addrs=[email])
        except OSError as error:
            # The text of an SMTP error can quote the recipient, so it is not logged.
            logger.error(
                "Sign-in code not sent: smtp_host=%s error=%s",
                settings.smtp_host,
                type(error).__name__,
            )

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def build_message(*, sender: str, recipient: str, code: str) -> EmailMessage:
    sender_address = Address("Wattleway", addr_spec=sender)
    message = EmailMessage()
    message["From"] = sender_address
    message["To"] = recipient
    message["Subject"] = f"{code} is your Wattleway sign-in code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template("sign_in_code.txt", code))
    message.add_alternative(render_template("sign_in_code.html", code), subtype="html")
    return message


def render_template(file_name: str, code: str) -> str:
    template = Template((TEMPLATE_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return template.substitute(code=code, lifetime_minutes=CODE_LIFETIME_MINUTES)
