"""Sends one-time codes over SMTP."""

import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid
from typing import Protocol

from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode
from dewcode.provider_settings import SmtpSecurity, SmtpSettings
from dewcode.providers import PROVIDER_TIMEOUT_SECONDS, report_outage

CODE_LIFETIME_MINUTES = 10
DEFAULT_PORTS = {SmtpSecurity.STARTTLS: 587, SmtpSecurity.TLS: 465, SmtpSecurity.NONE: 25}
# RFC 3463: bad mailbox, bad domain, bad syntax. Any other refusal is not the user's mistake.
BAD_RECIPIENT_STATUSES = (b"5.1.1", b"5.1.2", b"5.1.3")

SENDER_NAME = "Dewcode"
# Mail servers log subjects, so the code is in the body alone.
SUBJECT = "Your Dewcode sign-in code"
BODY_TEMPLATE = """\
Your Dewcode sign-in code is {code}

Enter it in the app within {minutes} minutes. It works once.
Never share it: anyone who has it can open your account.

If you didn't ask for a code, you can ignore this email.
"""


class Mailer(Protocol):
    def send_code(self, address: str, code: str) -> None:
        """Deliver `code`, or raise `invalid_email` or `mail_unavailable`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # Without a context, smtplib verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()

    def send_code(self, address: str, code: str) -> None:
        message = self._build_message(address, code)
        # The mail server's reply text is never logged, because it can quote the address.
        try:
            with self._open_connection() as connection:
                connection.send_message(message, to_addrs=[address])
        except smtplib.SMTPRecipientsRefused as error:
            status, reply = error.recipients[address]
            if reply.startswith(BAD_RECIPIENT_STATUSES):
                raise ApiError(ErrorCode.INVALID_EMAIL, "email has no mailbox") from None
            raise report_outage(ErrorCode.MAIL_UNAVAILABLE, f"RCPT status is {status}") from None
        except OSError as error:
            cause = f"SMTP delivery raised {type(error).__name__}"
            raise report_outage(ErrorCode.MAIL_UNAVAILABLE, cause) from None

    def _build_message(self, address: str, code: str) -> EmailMessage:
        sender = Address(SENDER_NAME, addr_spec=self._settings.sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = address
        message["Subject"] = SUBJECT
        message["Date"] = get_current_time()
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(BODY_TEMPLATE.format(code=code, minutes=CODE_LIFETIME_MINUTES))
        return message

    @contextmanager
    def _open_connection(self) -> Iterator[smtplib.SMTP]:
        settings = self._settings
        with self._connect_socket() as connection:
            if settings.security is SmtpSecurity.STARTTLS:
                connection.starttls(context=self._tls_context)
            if settings.username and settings.password:
                connection.login(settings.username, settings.password.get_secret_value())
            yield connection

    def _connect_socket(self) -> smtplib.SMTP:
        host = self._settings.host
        port = self._settings.port or DEFAULT_PORTS[self._settings.security]
        if self._settings.security is SmtpSecurity.TLS:
            return smtplib.SMTP_SSL(
                host, port, timeout=PROVIDER_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=PROVIDER_TIMEOUT_SECONDS)
