"""Links an Apple ID, and revokes its authorization when the account is deleted."""

import logging
import secrets
from datetime import timedelta
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy.orm import Session

from dewcode.accounts.models import User
from dewcode.accounts.users import get_user, lock_user
from dewcode.api.dependencies import AppContext
from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode
from dewcode.linking.apple_client import AppleIdentity, AppleSignInClient
from dewcode.linking.crypto import create_cipher
from dewcode.linking.identities import lock_caller_and_owner, resolve_account
from dewcode.linking.models import AppleNonce
from dewcode.linking.schemas import AppleLinkCreate

logger = logging.getLogger(__name__)

NONCE_LIFETIME = timedelta(minutes=10)
LINK_ATTEMPTS_PER_HOUR = 30


def create_nonce(context: AppContext, user_id: UUID) -> str:
    # Failing here spares the user an Apple prompt that cannot lead to a link.
    _get_apple_client(context)
    nonce = secrets.token_urlsafe()
    expires_at = get_current_time() + NONCE_LIFETIME
    with context.session_factory.begin() as session:
        _check_has_no_apple_id(lock_user(session, user_id))
        session.merge(AppleNonce(user_id=user_id, nonce=nonce, expires_at=expires_at))
    return nonce


def link_apple_id(context: AppContext, user_id: UUID, proof: AppleLinkCreate) -> UUID:
    """Return the id of the account that the Apple ID signs in to."""
    client = _get_apple_client(context)
    context.rate_limiter.count_request(
        scope="Apple link", key=str(user_id), hourly_limit=LINK_ATTEMPTS_PER_HOUR
    )
    identity = client.verify_identity_token(proof.identity_token)
    # The authorization code works once, so it is not spent on a request with a wrong nonce.
    with context.session_factory.begin() as session:
        _get_matching_nonce(session, get_user(session, user_id), identity)
    refresh_token = client.exchange_authorization_code(proof.authorization_code, identity.subject)
    encrypted_token = create_cipher(context.settings).encrypt(refresh_token.encode())
    with context.session_factory.begin() as session:
        return _store_link(session, user_id, identity, encrypted_token)


def revoke_authorization(context: AppContext, encrypted_token: bytes) -> None:
    """Revoke a deleted account's refresh token. A failure is logged and not raised."""
    try:
        refresh_token = create_cipher(context.settings).decrypt(encrypted_token).decode()
        _get_apple_client(context).revoke_refresh_token(refresh_token)
    except InvalidToken:
        logger.warning("Apple revocation failed: its secret is not in PREVIOUS_SESSION_SECRETS")
    except ApiError as error:
        logger.warning("Apple revocation failed: %s", error.detail)


def _store_link(
    session: Session, user_id: UUID, identity: AppleIdentity, encrypted_token: bytes
) -> UUID:
    caller, owner = lock_caller_and_owner(session, user_id, User.apple_subject, identity.subject)
    session.delete(_get_matching_nonce(session, caller, identity))
    account = resolve_account(session, caller, owner)
    account.apple_subject = identity.subject
    account.encrypted_apple_token = encrypted_token
    return account.id


def _get_matching_nonce(session: Session, user: User, identity: AppleIdentity) -> AppleNonce:
    _check_has_no_apple_id(user)
    stored_nonce = session.get(AppleNonce, user.id)
    if stored_nonce is None or stored_nonce.nonce != identity.nonce:
        raise ApiError(ErrorCode.INVALID_APPLE_TOKEN, "identityToken lacks the caller's nonce")
    if stored_nonce.expires_at <= get_current_time():
        raise ApiError(ErrorCode.INVALID_APPLE_TOKEN, "the nonce of identityToken has expired")
    return stored_nonce


def _check_has_no_apple_id(user: User) -> None:
    if user.is_apple_linked:
        raise ApiError(ErrorCode.ALREADY_LINKED, "the caller already has an Apple ID")


def _get_apple_client(context: AppContext) -> AppleSignInClient:
    if context.adapters.apple_sign_in is None:
        raise ApiError(ErrorCode.APPLE_UNAVAILABLE, "Sign in with Apple is not configured")
    return context.adapters.apple_sign_in
