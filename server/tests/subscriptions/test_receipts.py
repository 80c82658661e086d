from base64 import b64encode
from datetime import UTC, datetime, timedelta

import httpx2
import pytest

from dewcode.clock import get_current_time
from tests.support.replies import read_error, read_json

MONTHLY_PRODUCT_IDS = {"app_store": "app.dewcode.premium.monthly", "play_store": "premium"}
DEEPLY_NESTED_JWS = f"{b64encode(b'[' * 21_000).decode()}.e30.e30"


def test_user_who_never_subscribed_has_no_entitlement(user):
    assert user.get_account()["entitlement"] is None


def test_acceptance_10_trial_purchase_activates_a_trial_entitlement(user, store):
    purchase = store.create_purchase(is_trial=True, expires_at=datetime(2027, 1, 13, tzinfo=UTC))

    account = read_json(store.post_purchase(user, purchase))

    assert account["entitlement"] == {
        "active": True,
        "productId": MONTHLY_PRODUCT_IDS[store.name],
        "planId": "monthly",
        "store": store.name,
        "isTrial": True,
        "willRenew": True,
        "expiresAt": "2027-01-13T00:00:00Z",
    }


def test_acceptance_10_trial_purchase_unlocks_deep_cards(user, store):
    store.subscribe_user(user, is_trial=True)

    assert read_json(user.get("/ingredients/retinol"))["deepText"] is not None


def test_reply_is_the_upgraded_account(user, store):
    account = read_json(store.post_purchase(user, store.create_purchase()))

    assert account == user.get_account()
    assert (account["plan"], account["premiumExpiresAt"]) == ("premium", "2027-02-09T00:00:00Z")


def test_annual_purchase_is_reported_as_annual(user, store):
    store.subscribe_user(user, plan_id="annual")

    entitlement = user.get_account()["entitlement"]
    assert (entitlement["planId"], entitlement["isTrial"]) == ("annual", False)


def test_sandbox_purchase_is_accepted_for_store_review(user, store):
    store.subscribe_user(user, is_sandbox=True)

    assert user.get_account()["plan"] == "premium"


def test_repeated_receipt_changes_nothing(user, store):
    purchase = store.subscribe_user(user)
    account = user.get_account()

    assert read_json(store.post_purchase(user, purchase)) == account


def test_expired_receipt_is_refused(user, store):
    purchase = store.create_purchase(expires_at=get_current_time() - timedelta(minutes=1))

    assert read_error(store.post_purchase(user, purchase)) == (422, "subscription_expired")
    assert user.get_account()["entitlement"] is None


def test_receipt_saved_before_a_refund_is_refused_and_ends_premium(user, store):
    purchase = store.subscribe_user(user)
    saved_receipt = store.create_receipt(purchase)
    purchase.refunded_at = get_current_time()

    assert read_error(store.post_receipt(user, saved_receipt)) == (422, "subscription_expired")
    assert user.get_account()["plan"] == "free"


@pytest.mark.parametrize(
    "receipt",
    ["", "..", "forged", "a.b.c", "e30.e30.", "成分", pytest.param(DEEPLY_NESTED_JWS, id="long")],
)
def test_forged_receipt_is_refused(user, store, receipt):
    assert read_error(store.post_receipt(user, receipt)) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "failure",
    [
        httpx2.ConnectError("refused"),
        httpx2.Response(401),
        httpx2.Response(429),
        httpx2.Response(500),
        httpx2.Response(200, json={}),
    ],
)
def test_outage_returns_503_and_changes_no_plan(user, other_user, store, failure):
    purchase = store.subscribe_user(user)
    store.failure = failure

    assert read_error(store.post_purchase(other_user, purchase)) == (503, "store_unavailable")
    assert (user.get_account()["plan"], other_user.get_account()["plan"]) == ("premium", "free")


@pytest.mark.parametrize("store_name", ["app_store", "play_store"])
def test_unconfigured_store_returns_store_unavailable(user, store_name):
    response = user.post("/subscriptions/receipts", json={"store": store_name, "receipt": "token"})

    assert read_error(response) == (503, "store_unavailable")


def test_receipts_over_the_hourly_limit_return_429(user, app_store, monkeypatch):
    monkeypatch.setattr("dewcode.subscriptions.service.RECEIPTS_PER_HOUR", 1)
    purchase = app_store.subscribe_user(user)

    assert read_error(app_store.post_purchase(user, purchase)) == (429, "rate_limited")


def test_restore_moves_the_subscription_to_the_caller(user, other_user, store):
    purchase = store.subscribe_user(other_user)

    store.post_purchase(user, purchase)

    assert (user.get_account()["plan"], other_user.get_account()["plan"]) == ("premium", "free")


def test_restore_works_after_the_owner_deleted_their_account(user, other_user, store):
    purchase = store.subscribe_user(other_user)
    other_user.delete("/account")

    assert read_json(store.post_purchase(user, purchase))["plan"] == "premium"


def test_second_subscription_keeps_premium_when_the_first_moves(
    user, other_user, app_store, play_store
):
    annual_purchase = app_store.subscribe_user(user, expires_at=datetime(2028, 1, 10, tzinfo=UTC))
    play_store.subscribe_user(user)

    app_store.post_purchase(other_user, annual_purchase)

    account = user.get_account()
    assert (account["plan"], account["entitlement"]["store"]) == ("premium", "play_store")
