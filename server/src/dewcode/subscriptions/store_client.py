"""What the server needs from a store, in terms that fit both."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from dewcode.subscriptions.models import PlanId, Subscription


class StoreModel(BaseModel):
    """The base class of the stores' JSON documents."""

    model_config = ConfigDict(alias_generator=to_camel, val_temporal_unit="milliseconds")


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    external_id: str
    product_id: str
    plan_id: PlanId
    has_access: bool
    is_trial: bool
    will_renew: bool
    expires_at: datetime
    is_sandbox: bool
    replaced_external_id: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    """Each method raises `store_unavailable` during an outage.

    A query raises `invalid_receipt` for a purchase that is not this app's, and
    `subscription_expired` for one that the store no longer keeps.
    """

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        """Return the current state of the subscription that `receipt` proves."""

    def fetch_state(self, subscription: Subscription) -> SubscriptionState:
        """Return the current state of a stored subscription."""

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Tell the store that access was granted."""
