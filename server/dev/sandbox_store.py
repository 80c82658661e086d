"""A store for development, which accepts the unsigned receipts of the app's fake Billing."""

from typing import Literal

from pydantic import AwareDatetime, ValidationError

from dewcode.api.schemas import ApiModel, InputText
from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode
from dewcode.subscriptions import app_store, play_store
from dewcode.subscriptions.models import PlanId, Store, Subscription
from dewcode.subscriptions.store_client import SubscriptionState

PRODUCT_IDS = {
    Store.APP_STORE: {plan: product for product, plan in app_store.PLAN_IDS_BY_PRODUCT_ID.items()},
    Store.PLAY_STORE: dict.fromkeys(PlanId, play_store.PRODUCT_ID),
}


class SandboxReceipt(ApiModel):
    sandbox: Literal[True]
    transaction_id: InputText
    plan_id: PlanId
    is_trial: bool
    expires_at: AwareDatetime


class SandboxStoreClient:
    """A subscription lasts until its receipt's `expiresAt`, and then lapses."""

    def __init__(self, store: Store) -> None:
        self._product_ids = PRODUCT_IDS[store]

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        try:
            terms = SandboxReceipt.model_validate_json(receipt)
        except ValidationError:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt is not a SandboxReceipt") from None
        return self._create_state(terms.transaction_id, terms)

    def fetch_state(self, subscription: Subscription) -> SubscriptionState:
        return self._create_state(subscription.external_id, subscription)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Do nothing, because no sandbox purchase is refunded."""

    def _create_state(
        self, external_id: str, terms: SandboxReceipt | Subscription
    ) -> SubscriptionState:
        return SubscriptionState(
            external_id=external_id,
            product_id=self._product_ids[terms.plan_id],
            plan_id=terms.plan_id,
            has_access=get_current_time() < terms.expires_at,
            is_trial=terms.is_trial,
            will_renew=True,
            expires_at=terms.expires_at,
            is_sandbox=True,
        )
