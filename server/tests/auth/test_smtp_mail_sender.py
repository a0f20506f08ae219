from contextlib import ExitStack

import pytest

from tests.auth.smtp_server import SmtpServer, write_self_signed_certificate
from tests.helpers import serve_in_thread
from wattleway.auth.smtp_mail_sender import SmtpMailSender, SmtpSettings

RECIPIENT = "sam@example.com"
CODE = "042917"


@pytest.fixture
def start_server(tmp_path, monkeypatch):
    pem_path = tmp_path / "server.pem"
    write_self_signed_certificate(pem_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))
    with ExitStack() as exit_stack:
        yield lambda security="starttls": exit_stack.enter_context(
            serve_in_thread(SmtpServer(security, pem_path))
        )


def send_code(server, recipient=RECIPIENT, **setting_overrides):
    settings = SmtpSettings(
        _env_file=None,
        smtp_host="127.0.0.1",
        smtp_port=server.server_address[1],
        mail_from_address="hello@example.org",
        **setting_overrides,
    )
    SmtpMailSender(settings).send_sign_in_code(recipient, CODE)
    return server.deliveries


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_message_is_delivered_over_tls(start_server, security):
    [delivery] = send_code(start_server(security), smtp_security=security)

    assert (delivery.is_encrypted, delivery.recipients) == (True, [RECIPIENT])


def test_sender_authenticates_with_the_configured_credentials(start_server):
    [delivery] = send_code(start_server(), smtp_username="mailer", smtp_password="secret")

    assert delivery.credentials == ["mailer", "secret"]


def test_headers_name_the_app_and_the_code(start_server):
    [delivery] = send_code(start_server())

    assert delivery.message["From"] == "Wattleway <hello@example.org>"
    assert delivery.message["Subject"] == "042917 is your Wattleway sign-in code"


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_body_states_the_code_and_its_lifetime(start_server, subtype):
    [delivery] = send_code(start_server())

    body = delivery.message.get_body([subtype]).get_content()

    assert CODE in body
    assert "10 minutes" in body


def test_address_that_resembles_an_encoded_word_is_not_decoded(start_server):
    recipient = "=?utf-8?q?kim?=@example.com"

    [delivery] = send_code(start_server(), recipient)

    assert delivery.recipients == [recipient]


def test_nothing_is_sent_to_a_server_without_tls(start_server):
    assert send_code(start_server("none")) == []


def test_nothing_is_sent_to_a_server_with_an_untrusted_certificate(start_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert send_code(start_server()) == []


def test_failure_is_logged_without_the_recipient(start_server, caplog):
    server = start_server()
    server.refuses_recipients = True

    send_code(server)

    assert caplog.messages == [
        "Sign-in code not sent: smtp_host=127.0.0.1 error=SMTPRecipientsRefused"
    ]
