"""An SMTP server on the loopback interface."""

import re
import socket
import ssl
from email import message_from_bytes, policy
from ipaddress import ip_address

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.certificates import encode_private_key, issue_certificate
from tests.support.fake_provider import write_file
from tests.support.replies import read_json

LOOPBACK_ADDRESS = "127.0.0.1"
DEFAULT_ADDRESS = "mei@example.com"
SMTP_CREDENTIALS = {"SMTP_USERNAME": "dewcode", "SMTP_PASSWORD": "test-password"}


class MailServer:
    def __init__(self, directory, security="starttls", certified_address=LOOPBACK_ADDRESS):
        self.envelopes = []
        self.recipient_refusal = None
        self.on_request = lambda: None
        root = issue_certificate("Mail root", is_ca=True)
        tls_context = _create_tls_context(directory, root, certified_address)
        security_options = {
            "starttls": {"tls_context": tls_context, "require_starttls": True},
            "tls": {"ssl_context": tls_context},
            "none": {},
        }
        self.controller = Controller(
            self,
            hostname=LOOPBACK_ADDRESS,
            port=_find_free_port(),
            server_hostname="localhost",
            authenticator=_check_credentials,
            **security_options[security],
        )
        root_pem = root.certificate.public_bytes(Encoding.PEM)
        self.environment = {
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": str(self.controller.port),
            "SMTP_SENDER": "codes@example.com",
            "SSL_CERT_FILE": write_file(directory / "mail-root.pem", root_pem),
        }

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *_exception_info):
        self.controller.stop()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return f"{self.recipient_refusal} <{address}>" if self.recipient_refusal else "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        self.on_request()
        return "250 OK"

    def get_last_message(self):
        return message_from_bytes(self.envelopes[-1].content, policy=policy.default)

    def receive_code(self, user, address=DEFAULT_ADDRESS):
        """Request a code as `user`, and read it from the delivered mail."""
        read_json(request_code(user, address))
        return re.search(r"\b\d{6}\b", self.get_last_message().get_content())[0]

    def link_user(self, user, address=DEFAULT_ADDRESS):
        return verify_code(user, self.receive_code(user, address), address)


def request_code(user, address=DEFAULT_ADDRESS):
    return user.post("/auth/link/email", json={"email": address})


def verify_code(user, code, address=DEFAULT_ADDRESS):
    return user.post("/auth/link/email/verify", json={"email": address, "code": code})


def change_last_digit(code):
    return f"{code[:-1]}{(int(code[-1]) + 1) % 10}"


def _check_credentials(_server, _session, _envelope, _mechanism, credentials):
    is_valid = [value.decode() for value in credentials] == list(SMTP_CREDENTIALS.values())
    return AuthResult(success=is_valid, handled=False)


def _create_tls_context(directory, root, certified_address):
    names = x509.SubjectAlternativeName([x509.IPAddress(ip_address(certified_address))])
    leaf = issue_certificate("Mail server", root, extension=names)
    leaf_pem = leaf.certificate.public_bytes(Encoding.PEM) + encode_private_key(leaf.private_key)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(write_file(directory / "mail-server.pem", leaf_pem))
    return context


def _find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]
