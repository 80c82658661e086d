"""Writes a store's answers, and the plans of the users whom they affect."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dewcode.accounts.users import get_user, lock_external_id, lock_owners
from dewcode.subscriptions.entitlements import update_plan
from dewcode.subscriptions.models import Store, Subscription
from dewcode.subscriptions.schedule import calculate_next_query_time, is_renewal_overdue
from dewcode.subscriptions.store_client import SubscriptionState


def save_state(
    session: Session,
    store: Store,
    state: SubscriptionState,
    queried_at: datetime,
    claimant_id: UUID | None = None,
) -> bool:
    """Store `state`, and return whether it is active. If so, `claimant_id` becomes the owner."""
    lock_external_id(session, store, state.external_id)
    external_ids = [state.external_id, state.replaced_external_id]
    with _change_subscriptions(session, store, external_ids, claimant_id):
        subscription = session.get(Subscription, (store, state.external_id)) or Subscription(
            store=store, external_id=state.external_id, queried_at=queried_at
        )
        # A slow answer from before a refund must not overwrite one from after it.
        if queried_at >= subscription.queried_at:
            subscription.queried_at = queried_at
            _apply_state(subscription, state, is_replaced=_is_replaced(session, subscription))
        if subscription.active and claimant_id:
            subscription.user_id = get_user(session, claimant_id).id
            session.add(subscription)
            _deactivate_replaced_subscription(session, subscription)
        return subscription.active


def end_subscription(session: Session, snapshot: Subscription, *, stop_queries: bool) -> None:
    """End access, unless the store has answered since `snapshot` was read."""
    with _change_subscriptions(session, snapshot.store, [snapshot.external_id]):
        subscription = session.get(Subscription, (snapshot.store, snapshot.external_id))
        if subscription and subscription.queried_at == snapshot.queried_at:
            _deactivate_subscription(subscription)
            if stop_queries:
                subscription.next_query_at = None


@contextmanager
def _change_subscriptions(
    session: Session, store: Store, external_ids: list[str | None], claimant_id: UUID | None = None
) -> Iterator[None]:
    """Lock the owners and the claimant before the block, and update their plans after it."""
    owner_id_query = select(Subscription.user_id).where(
        Subscription.store == store, Subscription.external_id.in_(external_ids)
    )
    locked_users = lock_owners(session, owner_id_query, claimant_id)
    yield
    for user in locked_users:
        update_plan(session, user)


def _apply_state(
    subscription: Subscription, state: SubscriptionState, *, is_replaced: bool
) -> None:
    is_active = state.has_access and not is_replaced and not is_renewal_overdue(state.expires_at)
    subscription.active = is_active
    subscription.will_renew = is_active and state.will_renew
    subscription.product_id = state.product_id
    subscription.plan_id = state.plan_id
    subscription.is_trial = state.is_trial
    subscription.expires_at = state.expires_at
    subscription.is_sandbox = state.is_sandbox
    subscription.replaced_external_id = state.replaced_external_id
    subscription.next_query_at = calculate_next_query_time(state)


def _is_replaced(session: Session, subscription: Subscription) -> bool:
    replacement_query = select(Subscription).filter_by(
        store=subscription.store, replaced_external_id=subscription.external_id
    )
    return session.scalar(replacement_query) is not None


def _deactivate_replaced_subscription(session: Session, replacement: Subscription) -> None:
    replaced_query = select(Subscription).filter_by(
        store=replacement.store, external_id=replacement.replaced_external_id
    )
    if replaced_subscription := session.scalar(replaced_query):
        _deactivate_subscription(replaced_subscription)


def _deactivate_subscription(subscription: Subscription) -> None:
    subscription.active = False
    subscription.will_renew = False
