from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewcode.clock import get_current_time
from dewcode.database import Base


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class SkinProfile(Base):
    __tablename__ = "skin_profiles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    pregnant: Mapped[bool] = mapped_column(default=False)
    sensitive: Mapped[bool] = mapped_column(default=False)
    acne_prone: Mapped[bool] = mapped_column(default=False)
    baby: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class User(Base):
    """Every table of a user's data references this one with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    premium_expires_at: Mapped[datetime | None]
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    # Apple's refresh token, which is kept only to be revoked at deletion.
    encrypted_apple_token: Mapped[bytes | None]

    profile: Mapped[SkinProfile] = relationship(cascade="all, delete-orphan", passive_deletes=True)

    @property
    def is_premium(self) -> bool:
        return self.plan is Plan.PREMIUM

    @property
    def is_apple_linked(self) -> bool:
        return self.apple_subject is not None

    @property
    def is_anonymous(self) -> bool:
        return self.email is None and not self.is_apple_linked
