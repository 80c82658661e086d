"""Queries a store and applies its answer. No transaction is open during a call to a store."""

from contextlib import suppress
from uuid import UUID

from dewcode.accounts.schemas import AccountRead
from dewcode.accounts.service import get_account
from dewcode.api.dependencies import AppContext
from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode
from dewcode.subscriptions.models import Store, Subscription
from dewcode.subscriptions.records import save_state
from dewcode.subscriptions.store_client import StoreClient, SubscriptionState

RECEIPTS_PER_HOUR = 120


def redeem_receipt(context: AppContext, user_id: UUID, store: Store, receipt: str) -> AccountRead:
    client = _get_store_client(context, store)
    context.rate_limiter.count_request(
        scope="receipt", key=str(user_id), hourly_limit=RECEIPTS_PER_HOUR
    )
    queried_at = get_current_time()
    state = client.verify_receipt(receipt)
    with context.session_factory.begin() as session:
        is_active = save_state(session, store, state, queried_at, claimant_id=user_id)
        account = get_account(session, user_id)
    # Raising inside the transaction would discard a refund that this query revealed.
    if not is_active:
        raise ApiError(ErrorCode.SUBSCRIPTION_EXPIRED, "the subscription of receipt has ended")
    _acknowledge_purchase(client, state)
    return account


def refresh_subscription(context: AppContext, snapshot: Subscription) -> None:
    client = _get_store_client(context, snapshot.store)
    queried_at = get_current_time()
    state = client.fetch_state(snapshot)
    with context.session_factory.begin() as session:
        is_active = save_state(session, snapshot.store, state, queried_at)
    if is_active:
        _acknowledge_purchase(client, state)


def _acknowledge_purchase(client: StoreClient, state: SubscriptionState) -> None:
    if state.needs_acknowledgement:
        # The user has paid and keeps Premium; the next scheduled query tries again.
        with suppress(ApiError):
            client.acknowledge_purchase(state)


def _get_store_client(context: AppContext, store: Store) -> StoreClient:
    if store not in context.adapters.stores:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"{store} is not configured")
    return context.adapters.stores[store]
