"""Stores the first reply to an `Idempotency-Key`, so that a repeated request has no effect."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any, Literal, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, delete
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, Session, mapped_column

from dewcode.accounts.models import User
from dewcode.clock import get_current_time
from dewcode.database import Base, SessionFactory

RECORD_LIFETIME = timedelta(days=7)

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    scope: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    reply: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


def run_once(
    session: Session,
    locked_user: User,
    *,
    scope: Literal["submission", "reward"],
    key: str | None,
    reply_type: type[ReplyT],
    operation: Callable[[], ReplyT],
) -> ReplyT:
    """Return the reply stored for `key`, or run `operation` and store its reply."""
    if key is None:
        return operation()
    if record := session.get(IdempotencyRecord, (locked_user.id, scope, key)):
        return reply_type.model_validate(record.reply)
    reply = operation()
    session.add(
        IdempotencyRecord(
            user_id=locked_user.id, scope=scope, key=key, reply=reply.model_dump(mode="json")
        )
    )
    return reply


def delete_expired_idempotency_records(session_factory: SessionFactory) -> None:
    is_expired = IdempotencyRecord.created_at < get_current_time() - RECORD_LIFETIME
    with session_factory.begin() as session:
        session.execute(delete(IdempotencyRecord).where(is_expired))
