"""Scheduled clean-up of codes, failure counts and nonces."""

from sqlalchemy import delete

from dewcode.clock import get_current_time
from dewcode.database import SessionFactory
from dewcode.linking.email_service import FAILURE_WINDOW
from dewcode.linking.models import AppleNonce, EmailCode, EmailCodeFailure


def delete_expired_link_records(session_factory: SessionFactory) -> None:
    # An expired code stays for the same day, so that a late user is told that it expired.
    cutoff_time = get_current_time() - FAILURE_WINDOW
    for statement in (
        delete(EmailCode).where(EmailCode.expires_at < cutoff_time),
        delete(EmailCodeFailure).where(EmailCodeFailure.created_at < cutoff_time),
        delete(AppleNonce).where(AppleNonce.expires_at < cutoff_time),
    ):
        # One transaction for all tables could deadlock with an account deletion.
        with session_factory.begin() as session:
            session.execute(statement)
