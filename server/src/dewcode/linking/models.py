from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dewcode.clock import get_current_time
from dewcode.database import Base


class EmailCode(Base):
    """The latest one-time code that a user requested."""

    __tablename__ = "email_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    address: Mapped[str]
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class EmailCodeFailure(Base):
    """One wrong code. It references no user, so that deleting an account resets no limit."""

    __tablename__ = "email_code_failures"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    address_digest: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class AppleNonce(Base):
    """The value that a user's next Apple identity token must carry."""

    __tablename__ = "apple_nonces"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    nonce: Mapped[str]
    expires_at: Mapped[datetime]
