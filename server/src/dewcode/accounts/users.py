"""Reads and locks the user row.

Every transaction that writes a user's data locks this row first and reads afterwards. One lock
order prevents deadlocks, and no transaction acts on a stale profile or quota.
"""

from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session

from dewcode.accounts.models import User
from dewcode.database import acquire_advisory_lock
from dewcode.errors import ApiError, ErrorCode


def get_user(session: Session, user_id: UUID) -> User:
    return _require_user(session.get(User, user_id))


def lock_user(session: Session, user_id: UUID) -> User:
    return _require_user(lock_user_if_exists(session, user_id))


def lock_user_if_exists(session: Session, user_id: UUID) -> User | None:
    # `key_share` renders FOR NO KEY UPDATE, which does not block foreign key checks.
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_owners(
    session: Session, owner_id_query: Select[UUID], caller_id: UUID | None = None
) -> list[User]:
    """Lock the users of `owner_id_query` and `caller_id` in id order; return those that exist."""
    caller_ids = {caller_id} if caller_id else set()
    while True:
        with session.begin_nested() as savepoint:
            user_ids = caller_ids.union(session.scalars(owner_id_query))
            users = [lock_user_if_exists(session, user_id) for user_id in sorted(user_ids)]
            if user_ids.issuperset(session.scalars(owner_id_query)):
                return [user for user in users if user]
            # An owner changed during the wait. Releasing the locks preserves the id order.
            savepoint.rollback()


def lock_external_id(session: Session, namespace: str, external_id: str) -> None:
    """Serialize the claims to an address, Apple ID or subscription, which may have no row yet.

    A transaction takes at most one such lock, before it locks any user.
    """
    acquire_advisory_lock(session, f"{namespace}:{external_id}")


def _require_user(user: User | None) -> User:
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the token's account does not exist")
    return user
