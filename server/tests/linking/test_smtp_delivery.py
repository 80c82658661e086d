import socket

import pytest

from tests.support.mail_server import (
    DEFAULT_ADDRESS,
    LOOPBACK_ADDRESS,
    SMTP_CREDENTIALS,
    MailServer,
    request_code,
    verify_code,
)
from tests.support.replies import read_error

MAIL_UNAVAILABLE = (503, "mail_unavailable")


def test_mail_has_the_headers_that_receivers_require(user, mail_server):
    request_code(user)

    message = mail_server.get_last_message()
    assert (message["From"], message["To"]) == ("Dewcode <codes@example.com>", DEFAULT_ADDRESS)
    assert {"Date", "Message-ID", "Subject"} <= set(message)


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("o'neil+skin@example.com", "o'neil+skin@example.com"),
        ("mei@bücher.example.com", "mei@xn--bcher-kva.example.com"),
    ],
)
def test_mail_goes_to_exactly_one_ascii_recipient(user, mail_server, address, expected):
    request_code(user, address)

    assert [envelope.rcpt_tos for envelope in mail_server.envelopes] == [[expected]]


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
def test_each_security_mode_delivers(user, configure_adapters, tmp_path, security):
    with MailServer(tmp_path, security) as server:
        configure_adapters(server.environment | {"SMTP_SECURITY": security})

        assert server.link_user(user).status_code == 200


@pytest.mark.parametrize(
    "server_options",
    [{"security": "none"}, {"certified_address": "127.0.0.2"}],
    ids=["no STARTTLS", "certificate of another host"],
)
def test_unverified_server_gets_no_mail_by_default(
    user, configure_adapters, tmp_path, server_options
):
    with MailServer(tmp_path, **server_options) as server:
        configure_adapters(server.environment)

        assert read_error(request_code(user)) == MAIL_UNAVAILABLE
        assert server.envelopes == []


def test_server_with_untrusted_certificate_gets_no_mail(
    user, mail_server, configure_adapters, monkeypatch
):
    monkeypatch.delenv("SSL_CERT_FILE")
    configure_adapters({})

    assert read_error(request_code(user)) == MAIL_UNAVAILABLE
    assert mail_server.envelopes == []


@pytest.mark.usefixtures("mail_server")
@pytest.mark.parametrize(
    ("overrides", "expected"), [({}, (200, None)), ({"SMTP_PASSWORD": "wrong"}, MAIL_UNAVAILABLE)]
)
def test_configured_credentials_are_presented(user, configure_adapters, overrides, expected):
    configure_adapters(SMTP_CREDENTIALS | overrides)

    assert read_error(request_code(user)) == expected


@pytest.mark.parametrize(
    ("refusal", "expected"),
    [
        ("550 5.1.1 No such mailbox", (422, "invalid_email")),
        ("554 5.7.1 Relay access denied", MAIL_UNAVAILABLE),
        ("451 4.3.0 Try again later", MAIL_UNAVAILABLE),
    ],
)
def test_refused_recipient_names_the_cause(user, mail_server, refusal, expected):
    mail_server.recipient_refusal = refusal

    assert read_error(request_code(user)) == expected


@pytest.mark.usefixtures("mail_server")
def test_unresponsive_server_times_out(user, configure_adapters, monkeypatch):
    monkeypatch.setattr("dewcode.linking.mailer.PROVIDER_TIMEOUT_SECONDS", 0.05)
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        configure_adapters({"SMTP_PORT": str(listener.getsockname()[1])})

        assert read_error(request_code(user)) == MAIL_UNAVAILABLE


def test_outage_leaves_the_previous_code_valid(user, mail_server):
    code = mail_server.receive_code(user)
    mail_server.recipient_refusal = "421 4.3.2 Shutting down"

    request_code(user)

    assert verify_code(user, code).status_code == 200


def test_unconfigured_smtp_returns_mail_unavailable(user):
    assert read_error(request_code(user)) == MAIL_UNAVAILABLE
