"""Google Play subscriptions: the Google Play Developer API."""

from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import httpx2
from pydantic import AwareDatetime, BaseModel, Field, SecretBytes

from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode
from dewcode.providers import ProviderApi, SigningKey
from dewcode.subscriptions.models import PlanId, Subscription
from dewcode.subscriptions.store_client import StoreModel, SubscriptionState

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
OAUTH_TOKEN_URL = "https://oauth2.googleapis.com/token"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ACCESS_TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)

PRODUCT_ID = "premium"
# The minimum excludes "." and "..", which would change the request's path.
PURCHASE_TOKEN_LENGTHS = range(3, 2001)
ACCESS_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"}
CANCELED_STATE = "SUBSCRIPTION_STATE_CANCELED"
REFUSAL_CODES: dict[int, ErrorCode] = {
    HTTPStatus.BAD_REQUEST: ErrorCode.INVALID_RECEIPT,
    HTTPStatus.NOT_FOUND: ErrorCode.INVALID_RECEIPT,
    HTTPStatus.GONE: ErrorCode.SUBSCRIPTION_EXPIRED,
}


class ServiceAccount(BaseModel):
    client_email: str
    private_key_id: str
    private_key: SecretBytes


class AccessTokenReply(BaseModel):
    access_token: str
    expires_in: timedelta


class AutoRenewingPlan(StoreModel):
    auto_renew_enabled: bool = False


class OfferDetails(StoreModel):
    base_plan_id: str


class LineItem(StoreModel):
    product_id: str
    offer_details: OfferDetails
    # Absent until the item is paid for.
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = Field(default_factory=AutoRenewingPlan)
    offer_phase: dict[str, Any] = Field(default_factory=dict)

    @property
    def is_premium(self) -> bool:
        return self.product_id == PRODUCT_ID and self.offer_details.base_plan_id in list(PlanId)


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, Any] | None = None


class PlayStoreClient:
    def __init__(
        self, http_client: httpx2.Client, package_name: str, signing_key: SigningKey
    ) -> None:
        self._api = ProviderApi(http_client, ErrorCode.STORE_UNAVAILABLE)
        self._purchases_url = f"{APPLICATIONS_URL}/{package_name}/purchases"
        self._signing_key = signing_key
        self._access_token: str | None = None
        self._access_token_expires_at = get_current_time()

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        if len(receipt) not in PURCHASE_TOKEN_LENGTHS:
            detail = f"receipt has {len(receipt)} characters and is not a purchase token"
            raise ApiError(ErrorCode.INVALID_RECEIPT, detail)
        response = self._api.send_request(
            "GET",
            f"{self._purchases_url}/subscriptionsv2/tokens/{quote(receipt, safe='')}",
            bearer_token=self._get_access_token(),
            handled_statuses=REFUSAL_CODES,
        )
        if not response.is_success:
            detail = f"Google Play refused the purchase token with status {response.status_code}"
            raise ApiError(REFUSAL_CODES[response.status_code], detail)
        return _convert_purchase(receipt, self._api.parse_reply(response, SubscriptionPurchase))

    def fetch_state(self, subscription: Subscription) -> SubscriptionState:
        return self.verify_receipt(subscription.external_id)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        quoted_token = quote(state.external_id, safe="")
        self._api.send_request(
            "POST",
            f"{self._purchases_url}/subscriptions/{PRODUCT_ID}/tokens/{quoted_token}:acknowledge",
            bearer_token=self._get_access_token(),
        )

    def _get_access_token(self) -> str:
        renewal_time = self._access_token_expires_at - ACCESS_TOKEN_RENEWAL_MARGIN
        if self._access_token is None or get_current_time() >= renewal_time:
            assertion = self._signing_key.sign_assertion(aud=OAUTH_TOKEN_URL, scope=OAUTH_SCOPE)
            form = {"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
            response = self._api.send_request("POST", OAUTH_TOKEN_URL, form=form)
            reply = self._api.parse_reply(response, AccessTokenReply)
            self._access_token = reply.access_token
            self._access_token_expires_at = get_current_time() + reply.expires_in
        return self._access_token


def _convert_purchase(purchase_token: str, purchase: SubscriptionPurchase) -> SubscriptionState:
    expires_at, item = _find_current_item(purchase)
    # Cancelling only turns renewal off; the paid period still runs.
    is_paid_up = purchase.subscription_state == CANCELED_STATE and get_current_time() < expires_at
    return SubscriptionState(
        external_id=purchase_token,
        product_id=item.product_id,
        plan_id=PlanId(item.offer_details.base_plan_id),
        has_access=purchase.subscription_state in ACCESS_STATES or is_paid_up,
        is_trial="freeTrial" in item.offer_phase,
        will_renew=item.auto_renewing_plan.auto_renew_enabled,
        expires_at=expires_at,
        is_sandbox=purchase.test_purchase is not None,
        replaced_external_id=purchase.linked_purchase_token,
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )


def _find_current_item(purchase: SubscriptionPurchase) -> tuple[datetime, LineItem]:
    """Return the Premium item that expires last; a deferred plan change lists two."""
    items_by_expiry = {
        item.expiry_time: item
        for item in purchase.line_items
        if item.is_premium and item.expiry_time
    }
    if not items_by_expiry:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "the purchase has no paid Premium plan")
    expires_at = max(items_by_expiry)
    return expires_at, items_by_expiry[expires_at]
