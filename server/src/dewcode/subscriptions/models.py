from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dewcode.database import Base


class Store(StrEnum):
    APP_STORE = auto()
    PLAY_STORE = auto()


class PlanId(StrEnum):
    MONTHLY = auto()
    ANNUAL = auto()


class Subscription(Base):
    """A store's last answer about one subscription, and the one user who owns it."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's original transaction id, or Google's purchase token.
    external_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Google issues a new token for a plan change, and may still report the old one as paid.
    replaced_external_id: Mapped[str | None] = mapped_column(index=True)
    is_sandbox: Mapped[bool]

    product_id: Mapped[str]
    plan_id: Mapped[PlanId]
    active: Mapped[bool]
    is_trial: Mapped[bool]
    will_renew: Mapped[bool]
    # The end of the paid period, or of the store's grace period.
    expires_at: Mapped[datetime]

    # When the query that gave this answer began.
    queried_at: Mapped[datetime]
    next_query_at: Mapped[datetime | None] = mapped_column(index=True)
