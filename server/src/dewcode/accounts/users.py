"""Reads and locks the user row.

Every transaction that writes a user's data locks this row first and reads afterwards. One lock
order prevents deadlocks, and no transaction acts on a stale profile or quota.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from dewcode.accounts.models import User
from dewcode.errors import ApiError, ErrorCode


def get_user(session: Session, user_id: UUID) -> User:
    return _require_user(session.get(User, user_id))


def lock_user(session: Session, user_id: UUID) -> User:
    return _require_user(lock_user_if_exists(session, user_id))


def lock_user_if_exists(session: Session, user_id: UUID) -> User | None:
    # `key_share` renders FOR NO KEY UPDATE, which does not block foreign key checks.
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def _require_user(user: User | None) -> User:
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the token's account does not exist")
    return user
