"""App Store subscriptions: signed transactions and the App Store Server API."""

import httpx2
from cryptography import x509
from pydantic import AwareDatetime

from dewcode.errors import ApiError, ErrorCode
from dewcode.providers import ProviderApi, SigningKey, report_outage
from dewcode.subscriptions.apple_signatures import verify_signed_payload
from dewcode.subscriptions.models import PlanId, Subscription
from dewcode.subscriptions.store_client import StoreModel, SubscriptionState

PRODUCTION_URL = "https://api.storekit.apple.com"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
# App Review buys in the sandbox with the production build.
ACCEPTED_ENVIRONMENTS = {"Production", "Sandbox"}
PLAN_IDS_BY_PRODUCT_ID = {
    "app.dewcode.premium.monthly": PlanId.MONTHLY,
    "app.dewcode.premium.annual": PlanId.ANNUAL,
}
ACTIVE_STATUS = 1
GRACE_PERIOD_STATUS = 4


class Transaction(StoreModel):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    offer_discount_type: str | None = None

    @property
    def is_sandbox(self) -> bool:
        return self.environment == "Sandbox"


class RenewalInfo(StoreModel):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class SubscriptionStatus(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[SubscriptionStatus]


class StatusReply(StoreModel):
    data: list[SubscriptionGroup]


class AppStoreClient:
    def __init__(
        self,
        http_client: httpx2.Client,
        bundle_id: str,
        signing_key: SigningKey,
        root_certificate: x509.Certificate,
    ) -> None:
        self._api = ProviderApi(http_client, ErrorCode.STORE_UNAVAILABLE)
        self._bundle_id = bundle_id
        self._signing_key = signing_key
        self._root_certificate = root_certificate

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        transaction = self._verify_transaction(receipt)
        # A transaction saved before a refund still verifies, so Apple is asked for its state.
        return self._query_state(transaction.original_transaction_id, transaction.is_sandbox)

    def fetch_state(self, subscription: Subscription) -> SubscriptionState:
        return self._query_state(subscription.external_id, subscription.is_sandbox)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Do nothing, because the app finishes an App Store transaction on the phone."""

    def _query_state(self, original_transaction_id: str, is_sandbox: bool) -> SubscriptionState:
        base_url = SANDBOX_URL if is_sandbox else PRODUCTION_URL
        token = self._signing_key.sign_assertion(aud="appstoreconnect-v1", bid=self._bundle_id)
        # Apple signed this id, so even a 404 is a fault of the store and worth a retry.
        response = self._api.send_request(
            "GET",
            f"{base_url}/inApps/v1/subscriptions/{original_transaction_id}",
            bearer_token=token,
        )
        for group in self._api.parse_reply(response, StatusReply).data:
            for status in group.last_transactions:
                if status.original_transaction_id == original_transaction_id:
                    return self._convert_status(status)
        raise report_outage(ErrorCode.STORE_UNAVAILABLE, "StatusReply omits the subscription")

    def _convert_status(self, status: SubscriptionStatus) -> SubscriptionState:
        transaction = self._verify_transaction(status.signed_transaction_info)
        renewal = verify_signed_payload(
            status.signed_renewal_info, RenewalInfo, self._root_certificate
        )
        paid_until = transaction.expires_date
        access_ends_at = max(paid_until, renewal.grace_period_expires_date or paid_until)
        is_current = status.status in (ACTIVE_STATUS, GRACE_PERIOD_STATUS)
        return SubscriptionState(
            external_id=status.original_transaction_id,
            product_id=transaction.product_id,
            plan_id=PLAN_IDS_BY_PRODUCT_ID[transaction.product_id],
            has_access=is_current and transaction.revocation_date is None,
            is_trial=transaction.offer_discount_type == "FREE_TRIAL",
            will_renew=renewal.auto_renew_status,
            expires_at=transaction.revocation_date or access_ends_at,
            is_sandbox=transaction.is_sandbox,
        )

    def _verify_transaction(self, document: str) -> Transaction:
        transaction = verify_signed_payload(document, Transaction, self._root_certificate)
        if transaction.bundle_id != self._bundle_id:
            detail = f"bundleId is {transaction.bundle_id}; expected {self._bundle_id}"
            raise ApiError(ErrorCode.INVALID_RECEIPT, detail)
        if transaction.environment not in ACCEPTED_ENVIRONMENTS:
            detail = f"environment {transaction.environment} is not accepted"
            raise ApiError(ErrorCode.INVALID_RECEIPT, detail)
        if transaction.product_id not in PLAN_IDS_BY_PRODUCT_ID:
            detail = f"productId {transaction.product_id} is not a Premium plan"
            raise ApiError(ErrorCode.INVALID_RECEIPT, detail)
        return transaction
