"""Stand-ins for both stores. A test changes a `Purchase`, and the store reports the change."""

import json
import secrets
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from cryptography.hazmat.primitives.serialization import Encoding
from httpx2 import Response

from dewcode.clock import get_current_time
from tests.support import certificates
from tests.support.fake_provider import (
    BUNDLE_ID,
    KEY_ID,
    FakeProvider,
    read_bearer_token,
    read_form,
    write_file,
)
from tests.support.replies import read_json

BILLING_PERIOD = timedelta(days=30)
ISSUER_ID = "test-issuer"
APPLE_STATUSES = {"ACTIVE": 1, "CANCELED": 1, "EXPIRED": 2, "ON_HOLD": 3, "IN_GRACE_PERIOD": 4}
APPLE_REVOKED_STATUS = 5
APPLE_HOSTS = {False: "api.storekit.apple.com", True: "api.storekit-sandbox.apple.com"}
SERVICE_ACCOUNT_EMAIL = "billing@example.com"
PLAY_PURCHASES_PATH = f"/androidpublisher/v3/applications/{BUNDLE_ID}/purchases/"
ACCESS_TOKEN_LIFETIME = timedelta(hours=1)


@dataclass
class Purchase:
    id: str = field(default_factory=lambda: str(secrets.randbits(60)))
    plan_id: str = "monthly"
    expires_at: datetime = field(default_factory=lambda: get_current_time() + BILLING_PERIOD)
    grace_ends_at: datetime | None = None
    refunded_at: datetime | None = None
    is_trial: bool = False
    will_renew: bool = True
    is_sandbox: bool = False
    is_acknowledged: bool = False
    # Fields that replace those of the store's own document.
    overrides: dict = field(default_factory=dict)

    @property
    def state_name(self):
        if self.refunded_at:
            return "EXPIRED"
        if get_current_time() < self.expires_at:
            return "ACTIVE" if self.will_renew else "CANCELED"
        if self.grace_ends_at:
            return "IN_GRACE_PERIOD" if get_current_time() < self.grace_ends_at else "ON_HOLD"
        return "EXPIRED"


class FakeStore(FakeProvider):
    def __init__(self, client_key, client_algorithm):
        super().__init__(client_key, client_algorithm)
        self.purchases = {}

    def create_purchase(self, **fields):
        purchase = Purchase(**fields)
        self.purchases[purchase.id] = purchase
        return purchase

    def post_receipt(self, user, receipt):
        return user.post("/subscriptions/receipts", json={"store": self.name, "receipt": receipt})

    def post_purchase(self, user, purchase):
        return self.post_receipt(user, self.create_receipt(purchase))

    def subscribe_user(self, user, **fields):
        purchase = self.create_purchase(**fields)
        read_json(self.post_purchase(user, purchase))
        return purchase


class FakeAppStore(FakeStore):
    name = "app_store"
    hosts = APPLE_HOSTS.values()

    def __init__(self, directory):
        super().__init__(certificates.generate_ec_key(), "ES256")
        self.root = certificates.issue_certificate("Root", is_ca=True)
        self.chain = certificates.issue_app_store_chain(self.root)
        key_pem = certificates.encode_private_key(self.client_key)
        root_der = self.root.certificate.public_bytes(Encoding.DER)
        self.environment = {
            "APP_STORE_ISSUER_ID": ISSUER_ID,
            "APP_STORE_KEY_ID": KEY_ID,
            "APP_STORE_KEY_FILE": write_file(directory / "app-store.p8", key_pem),
            "APP_STORE_ROOT_CERTIFICATE_FILE": write_file(directory / "root.cer", root_der),
        }

    def create_receipt(self, purchase):
        transaction = {
            "originalTransactionId": purchase.id,
            "bundleId": BUNDLE_ID,
            "environment": "Sandbox" if purchase.is_sandbox else "Production",
            "productId": f"app.dewcode.premium.{purchase.plan_id}",
            "expiresDate": purchase.expires_at,
            "revocationDate": purchase.refunded_at,
            "offerDiscountType": "FREE_TRIAL" if purchase.is_trial else None,
        }
        return self._sign_document(transaction | purchase.overrides)

    def create_response(self, request):
        token = read_bearer_token(request)
        self.verify_assertion(token, iss=ISSUER_ID, aud="appstoreconnect-v1", bid=BUNDLE_ID)
        purchase = self.purchases.get(request.url.path.removeprefix("/inApps/v1/subscriptions/"))
        if purchase is None or request.url.host != APPLE_HOSTS[purchase.is_sandbox]:
            return Response(404, json={"errorCode": 4040010})
        return Response(200, json={"data": [{"lastTransactions": [self._create_status(purchase)]}]})

    def _create_status(self, purchase):
        renewal = {
            "autoRenewStatus": int(purchase.will_renew),
            "gracePeriodExpiresDate": purchase.grace_ends_at,
        }
        status = APPLE_STATUSES[purchase.state_name]
        return {
            "originalTransactionId": purchase.id,
            "status": APPLE_REVOKED_STATUS if purchase.refunded_at else status,
            "signedTransactionInfo": self.create_receipt(purchase),
            "signedRenewalInfo": self._sign_document(renewal),
        }

    def _sign_document(self, fields):
        payload = {
            name: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in ({"signedDate": get_current_time()} | fields).items()
            if value is not None
        }
        return certificates.sign_with_chain(payload, self.chain)


class FakePlayStore(FakeStore):
    name = "play_store"
    hosts = ("androidpublisher.googleapis.com", "oauth2.googleapis.com")

    def __init__(self, directory):
        super().__init__(certificates.get_rsa_key("service-account"), "RS256")
        self.accepts_acknowledgements = True
        self.unknown_token_status = 404
        self._access_token_expiries = {}
        account = {
            "client_email": SERVICE_ACCOUNT_EMAIL,
            "private_key_id": KEY_ID,
            "private_key": certificates.encode_private_key(self.client_key).decode(),
        }
        account_file = write_file(directory / "account.json", json.dumps(account).encode())
        self.environment = {"PLAY_STORE_SERVICE_ACCOUNT_FILE": account_file}

    def create_receipt(self, purchase):
        return purchase.id

    def create_response(self, request):
        if request.url.path == "/token":
            return self._issue_access_token(request)
        if self._access_token_expiries[read_bearer_token(request)] <= get_current_time():
            return Response(401)
        match request.method, request.url.path.removeprefix(PLAY_PURCHASES_PATH).split("/"):
            case "GET", ["subscriptionsv2", "tokens", token] if token in self.purchases:
                return Response(200, json=_describe_play_purchase(self.purchases[token]))
            case "POST", ["subscriptions", "premium", "tokens", action]:
                return self._acknowledge_purchase(*action.split(":"))
        return Response(self.unknown_token_status)

    def _acknowledge_purchase(self, token, method_name):
        assert method_name == "acknowledge"
        self.purchases[token].is_acknowledged = self.accepts_acknowledgements
        return Response(204 if self.accepts_acknowledgements else 503)

    def _issue_access_token(self, request):
        form = read_form(request)
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        self.verify_assertion(
            form["assertion"],
            iss=SERVICE_ACCOUNT_EMAIL,
            aud=str(request.url),
            scope="https://www.googleapis.com/auth/androidpublisher",
        )
        token = secrets.token_hex()
        self._access_token_expiries[token] = get_current_time() + ACCESS_TOKEN_LIFETIME
        reply = {"access_token": token, "expires_in": ACCESS_TOKEN_LIFETIME.seconds}
        return Response(200, json=reply)


def _describe_play_purchase(purchase):
    expires_at = purchase.refunded_at or purchase.grace_ends_at or purchase.expires_at
    line_item = {
        "productId": "premium",
        "expiryTime": expires_at.strftime("%Y-%m-%dT%H:%M:%S.%f000Z"),
        "autoRenewingPlan": {"autoRenewEnabled": True} if purchase.will_renew else {},
        "offerDetails": {"basePlanId": purchase.plan_id},
        "offerPhase": {"freeTrial" if purchase.is_trial else "basePrice": {}},
    }
    acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{purchase.state_name}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
        "lineItems": [line_item],
        **({"testPurchase": {}} if purchase.is_sandbox else {}),
        **purchase.overrides,
    }
