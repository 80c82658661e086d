"""Decides which account a proven email address or Apple ID signs in to."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, Session

from dewcode.accounts.models import User
from dewcode.accounts.users import get_user, lock_external_id, lock_owners
from dewcode.errors import ApiError, ErrorCode
from dewcode.linking.merge import merge_accounts


def lock_caller_and_owner(
    session: Session, caller_id: UUID, column: InstrumentedAttribute[str | None], identity: str
) -> tuple[User, User | None]:
    """Return the caller, and the user whose `column` equals `identity` if there is one."""
    lock_external_id(session, column.key, identity)
    lock_owners(session, select(User.id).where(column == identity), caller_id)
    return get_user(session, caller_id), session.scalar(select(User).where(column == identity))


def resolve_account(session: Session, locked_caller: User, locked_owner: User | None) -> User:
    """Return the account that the caller continues with, after moving their data to it."""
    if locked_owner is None:
        return locked_caller
    if not locked_caller.is_anonymous:
        raise ApiError(
            ErrorCode.ALREADY_LINKED, "the caller is linked, and the identity has another account"
        )
    merge_accounts(session, source=locked_caller, target=locked_owner)
    return locked_owner
