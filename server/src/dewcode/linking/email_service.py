"""Links an email address that the user proves with a one-time code."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dewcode.accounts.models import User
from dewcode.accounts.users import get_user, lock_user
from dewcode.api.dependencies import AppContext
from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode
from dewcode.linking.crypto import calculate_digest, is_matching_digest
from dewcode.linking.identities import lock_caller_and_owner, resolve_account
from dewcode.linking.mailer import CODE_LIFETIME_MINUTES
from dewcode.linking.models import EmailCode, EmailCodeFailure
from dewcode.linking.typed_input import normalize_code, parse_address

CODE_LENGTH = 6
RESEND_DELAY_SECONDS = 30
MAILS_PER_HOUR = 5
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_ADDRESS = 10
FAILURE_WINDOW = timedelta(days=1)


def send_code(context: AppContext, user_id: UUID, typed_address: str) -> None:
    mailer = context.adapters.mailer
    if mailer is None:
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP is not configured")
    recipient = parse_address(typed_address)
    address_digest = calculate_digest(context.settings.session_secret, recipient.normalized)
    with context.session_factory.begin() as session:
        _check_has_no_email(get_user(session, user_id))
        _check_failure_count(session, address_digest)
    for scope, key in (("code mail", str(user_id)), ("code recipient", address_digest)):
        context.rate_limiter.count_request(scope=scope, key=key, hourly_limit=MAILS_PER_HOUR)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    # The mail goes first, so that an outage leaves the previous code valid.
    mailer.send_code(f"{recipient.local_part}@{recipient.ascii_domain}", code)
    _store_code(context, user_id, recipient.normalized, code)


def link_address(context: AppContext, user_id: UUID, typed_address: str, typed_code: str) -> UUID:
    """Return the id of the account that the address signs in to."""
    address = parse_address(typed_address).normalized
    address_digest = calculate_digest(context.settings.session_secret, address)
    message = _format_code_message(user_id, address, normalize_code(typed_code))
    with context.session_factory.begin() as session:
        caller, owner = lock_caller_and_owner(session, user_id, User.email, address)
        _check_has_no_email(caller)
        _check_failure_count(session, address_digest)
        stored_code = _get_usable_code(session, user_id, address)
        if is_matching_digest(context.settings, message, stored_code.code_digest):
            session.delete(stored_code)
            account = resolve_account(session, caller, owner)
            account.email = address
            return account.id
        stored_code.attempt_count += 1
        session.add(EmailCodeFailure(address_digest=address_digest))
    # Raising inside the transaction would roll the counts back.
    raise ApiError(ErrorCode.INVALID_CODE, "code does not match")


def _store_code(context: AppContext, user_id: UUID, address: str, code: str) -> None:
    message = _format_code_message(user_id, address, code)
    with context.session_factory.begin() as session:
        lock_user(session, user_id)
        session.merge(
            EmailCode(
                user_id=user_id,
                address=address,
                code_digest=calculate_digest(context.settings.session_secret, message),
                attempt_count=0,
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )


def _format_code_message(user_id: UUID, address: str, code: str) -> str:
    """Return the HMAC input, which binds `code` to its requester and its recipient."""
    return f"{user_id} {address} {code}"


def _get_usable_code(session: Session, user_id: UUID, address: str) -> EmailCode:
    stored_code = session.scalar(select(EmailCode).filter_by(user_id=user_id, address=address))
    if stored_code is None:
        raise ApiError(ErrorCode.INVALID_CODE, "the caller has no pending code for email")
    if stored_code.expires_at <= get_current_time():
        raise ApiError(
            ErrorCode.CODE_EXPIRED, f"code is older than {CODE_LIFETIME_MINUTES} minutes"
        )
    if stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"code has {stored_code.attempt_count} failed attempts; "
            f"MAX_ATTEMPTS_PER_CODE is {MAX_ATTEMPTS_PER_CODE}",
        )
    return stored_code


def _check_has_no_email(user: User) -> None:
    if user.email is not None:
        raise ApiError(ErrorCode.ALREADY_LINKED, "the caller already has an email address")


def _check_failure_count(session: Session, address_digest: str) -> None:
    failure_count = session.scalars(
        select(func.count()).where(
            EmailCodeFailure.address_digest == address_digest,
            EmailCodeFailure.created_at > get_current_time() - FAILURE_WINDOW,
        )
    ).one()
    if failure_count >= MAX_FAILURES_PER_ADDRESS:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"email has {failure_count} failed attempts in a day; "
            f"MAX_FAILURES_PER_ADDRESS is {MAX_FAILURES_PER_ADDRESS}",
        )
