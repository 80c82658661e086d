from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dewcode.database import Base


class QuotaPeriod(Base):
    """A user's use in one UTC month. The limit is not stored, because it follows the plan."""

    __tablename__ = "quota_periods"
    __table_args__ = (CheckConstraint("used >= 0", name="used_not_negative"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    period_start: Mapped[date] = mapped_column(primary_key=True)
    used: Mapped[int]
    bonus: Mapped[int]
