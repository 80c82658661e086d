"""Derives a user's entitlement and plan from their subscriptions."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dewcode.accounts.models import Plan, User
from dewcode.subscriptions.models import Subscription
from dewcode.subscriptions.schemas import EntitlementRead


def get_entitlement(session: Session, user: User) -> EntitlementRead | None:
    """Return the active subscription that lasts longest, or else the last one to expire."""
    subscription = session.scalar(
        select(Subscription)
        .filter_by(user_id=user.id)
        .order_by(Subscription.active.desc(), Subscription.expires_at.desc())
        .limit(1)
    )
    return EntitlementRead.model_validate(subscription) if subscription else None


def update_plan(session: Session, locked_user: User) -> None:
    entitlement = get_entitlement(session, locked_user)
    if entitlement and entitlement.active:
        locked_user.plan = Plan.PREMIUM
        locked_user.premium_expires_at = entitlement.expires_at
    else:
        locked_user.plan = Plan.FREE
        locked_user.premium_expires_at = None
