"""When a subscription is queried again, and how long it lasts without an answer."""

from datetime import datetime, timedelta

from dewcode.clock import get_current_time
from dewcode.subscriptions.store_client import SubscriptionState

QUERY_INTERVAL = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=10)
MAX_UNCONFIRMED_RENEWAL_PERIOD = timedelta(days=7)
# Longer than Apple's 60 days of billing retries and Google's 3 months of pause.
RECOVERY_PERIOD = timedelta(days=120)


def is_renewal_overdue(expires_at: datetime) -> bool:
    return get_current_time() >= expires_at + MAX_UNCONFIRMED_RENEWAL_PERIOD


def is_recoverable(expires_at: datetime) -> bool:
    return get_current_time() < expires_at + RECOVERY_PERIOD


def calculate_next_query_time(state: SubscriptionState) -> datetime | None:
    current_time = get_current_time()
    if not is_recoverable(state.expires_at):
        return None
    if not state.has_access:
        return current_time + QUERY_INTERVAL
    # A store reports access past the expiry while it is still collecting the renewal.
    if state.needs_acknowledgement or state.expires_at <= current_time:
        return current_time + RETRY_INTERVAL
    return min(current_time + QUERY_INTERVAL, state.expires_at)
