from fastapi import APIRouter

from dewcode.accounts.authentication import CurrentUserId
from dewcode.accounts.schemas import SessionRead
from dewcode.accounts.tokens import create_session
from dewcode.api.dependencies import Context
from dewcode.linking import apple_service, email_service
from dewcode.linking.schemas import (
    AppleLinkCreate,
    AppleNonceRead,
    EmailCodeCreate,
    EmailCodeCreated,
    EmailLinkCreate,
)

router = APIRouter(prefix="/auth/link", tags=["linking"])


@router.post("/email")
def send_email_code(
    context: Context, user_id: CurrentUserId, recipient: EmailCodeCreate
) -> EmailCodeCreated:
    """Mail a six-digit code, which replaces the caller's previous one."""
    email_service.send_code(context, user_id, recipient.email)
    return EmailCodeCreated(resend_after_seconds=email_service.RESEND_DELAY_SECONDS)


@router.post("/email/verify")
def link_email(context: Context, user_id: CurrentUserId, proof: EmailLinkCreate) -> SessionRead:
    """Link the address. If it has an account, move the caller's data there and sign in to it."""
    account_id = email_service.link_address(context, user_id, proof.email, proof.code)
    return create_session(context.settings, account_id)


@router.post("/apple/nonce")
def create_apple_nonce(context: Context, user_id: CurrentUserId) -> AppleNonceRead:
    """Issue a single-use nonce, which replaces the caller's previous one."""
    return AppleNonceRead(nonce=apple_service.create_nonce(context, user_id))


@router.post("/apple")
def link_apple(context: Context, user_id: CurrentUserId, proof: AppleLinkCreate) -> SessionRead:
    """Link the Apple ID. If it has an account, move the caller's data there and sign in to it."""
    account_id = apple_service.link_apple_id(context, user_id, proof)
    return create_session(context.settings, account_id)
