"""A loopback SMTP server with STARTTLS, implicit TLS and AUTH PLAIN."""

import base64
import email
import email.policy
import ssl
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from ipaddress import IPv4Address
from socketserver import BaseRequestHandler, TCPServer

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


def write_self_signed_certificate(pem_path):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=SMTP test server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .issuer_name(name)
        .subject_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(IPv4Address("127.0.0.1"))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    pem_path.write_bytes(
        key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        + certificate.public_bytes(Encoding.PEM)
    )


@dataclass
class Delivery:
    is_encrypted: bool = False
    credentials: list[str] | None = None
    recipients: list[str] = field(default_factory=list)
    message: email.message.EmailMessage | None = None


class SmtpServer(TCPServer):
    def __init__(self, security, pem_path):
        """`security` is "starttls", "tls" or "none"."""
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.security = security
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(pem_path)
        self.refuses_recipients = False
        self.deliveries = []


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        self.delivery = Delivery()
        self.reader = self.request.makefile("rb")
        if self.server.security == "tls":
            self.start_tls()
        self.send_reply("220 ready")
        while line := self.reader.readline():
            verb, _, argument = line.decode().strip().partition(" ")
            self.handle_command(verb.upper(), argument)

    def finish(self):
        self.request.close()

    def handle_command(self, verb, argument):
        match verb:
            case "EHLO":
                extension = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                self.send_reply(f"250-localhost\r\n{extension}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready for TLS")
                self.start_tls()
            case "AUTH":
                self.delivery.credentials = base64.b64decode(argument[6:]).decode().split("\0")[1:]
                self.send_reply("235 authenticated")
            case "RCPT" if self.server.refuses_recipients:
                self.send_reply(f"550 unknown mailbox {argument}")
            case "RCPT":
                self.delivery.recipients.append(argument.partition("<")[2].removesuffix(">"))
                self.send_reply("250 ok")
            case "DATA":
                self.send_reply("354 ready for data")
                data = b"".join(iter(self.reader.readline, b".\r\n"))
                self.delivery.message = email.message_from_bytes(data, policy=email.policy.default)
                self.server.deliveries.append(self.delivery)
                self.send_reply("250 queued")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 ok")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")
        self.delivery.is_encrypted = True

    def send_reply(self, text):
        self.request.sendall(f"{text}\r\n".encode())
