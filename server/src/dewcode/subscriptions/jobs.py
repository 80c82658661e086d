"""Scheduled store queries, which apply renewals, lapses and refunds while the app is closed."""

import logging
import time

from sqlalchemy import select

from dewcode.accounts.models import User
from dewcode.api.dependencies import AppContext
from dewcode.clock import get_current_time
from dewcode.database import SessionFactory
from dewcode.errors import ApiError, ErrorCode
from dewcode.subscriptions.models import Store, Subscription
from dewcode.subscriptions.records import end_subscription
from dewcode.subscriptions.schedule import RETRY_INTERVAL, is_recoverable, is_renewal_overdue
from dewcode.subscriptions.service import refresh_subscription

logger = logging.getLogger(__name__)

# Shutdown waits for a running job, so a backlog is left to the next run.
MAX_RUN_SECONDS = 15


def refresh_due_subscriptions(context: AppContext, store: Store) -> None:
    deadline = time.monotonic() + MAX_RUN_SECONDS
    while time.monotonic() < deadline:
        snapshot = _claim_due_subscription(context.session_factory, store)
        if snapshot is None:
            return
        try:
            refresh_subscription(context, snapshot)
        except ApiError as error:
            _handle_failed_query(context.session_factory, snapshot, error)


def _claim_due_subscription(session_factory: SessionFactory, store: Store) -> Subscription | None:
    """Postpone the longest-due query, so that no other process repeats it, and return its row."""
    current_time = get_current_time()
    with session_factory.begin() as session:
        subscription = session.scalar(
            select(Subscription)
            # The join makes the lock cover the owner's row too.
            .join(User)
            .where(Subscription.store == store, Subscription.next_query_at <= current_time)
            .order_by(Subscription.next_query_at)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True)
        )
        if subscription is not None:
            subscription.next_query_at = current_time + RETRY_INTERVAL
            session.flush()
            session.expunge(subscription)
        return subscription


def _handle_failed_query(
    session_factory: SessionFactory, snapshot: Subscription, error: ApiError
) -> None:
    is_purged_by_store = error.code is ErrorCode.SUBSCRIPTION_EXPIRED
    if not is_purged_by_store:
        logger.warning("subscription of user %s not refreshed: %s", snapshot.user_id, error.detail)
    if is_purged_by_store or is_renewal_overdue(snapshot.expires_at):
        stop_queries = is_purged_by_store or not is_recoverable(snapshot.expires_at)
        with session_factory.begin() as session:
            end_subscription(session, snapshot, stop_queries=stop_queries)
