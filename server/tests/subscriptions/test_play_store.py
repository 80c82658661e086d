from datetime import timedelta

import pytest

from dewcode.clock import get_current_time
from tests.support.replies import read_error, read_json

UNPAID_ITEM = {"productId": "premium", "offerDetails": {"basePlanId": "monthly"}}
PAID_ITEM = UNPAID_ITEM | {"expiryTime": "2027-02-09T00:00:00Z"}


def test_granted_purchase_is_acknowledged(user, play_store):
    assert play_store.subscribe_user(user).is_acknowledged


def test_failed_acknowledgement_still_grants_premium(user, play_store):
    play_store.accepts_acknowledgements = False

    play_store.subscribe_user(user)

    assert user.get_account()["plan"] == "premium"


def test_failed_acknowledgement_is_retried_after_10_minutes(user, play_store, run_refresh_job):
    play_store.accepts_acknowledgements = False
    purchase = play_store.subscribe_user(user)
    play_store.accepts_acknowledgements = True

    run_refresh_job(timedelta(minutes=10))

    assert purchase.is_acknowledged


@pytest.mark.parametrize(
    "overrides",
    [
        {"subscriptionState": "SUBSCRIPTION_STATE_PENDING", "lineItems": [UNPAID_ITEM]},
        {"lineItems": [PAID_ITEM | {"productId": "other"}]},
        {"lineItems": [PAID_ITEM | {"offerDetails": {"basePlanId": "weekly"}}]},
    ],
    ids=["pending payment", "other product", "other base plan"],
)
def test_unpaid_or_foreign_purchase_is_refused_and_not_acknowledged(user, play_store, overrides):
    purchase = play_store.create_purchase(overrides=overrides)

    assert read_error(play_store.post_purchase(user, purchase)) == (422, "invalid_receipt")
    assert not purchase.is_acknowledged


@pytest.mark.parametrize("state_name", ["PENDING", "ON_HOLD", "PAUSED", "EXPIRED", "UNSPECIFIED"])
def test_state_without_access_is_refused_before_its_expiry_time(user, play_store, state_name):
    overrides = {"subscriptionState": f"SUBSCRIPTION_STATE_{state_name}"}

    response = play_store.post_purchase(user, play_store.create_purchase(overrides=overrides))

    assert read_error(response) == (422, "subscription_expired")


@pytest.mark.parametrize(("state_name", "expected"), [("ACTIVE", "premium"), ("CANCELED", "free")])
def test_only_a_pending_renewal_outlasts_the_expiry_time(
    user, play_store, run_refresh_job, state_name, expected
):
    overrides = {"subscriptionState": f"SUBSCRIPTION_STATE_{state_name}"}
    purchase = play_store.subscribe_user(user, overrides=overrides)

    run_refresh_job(purchase.expires_at)

    assert user.get_account()["plan"] == expected


def test_deferred_plan_change_reports_the_paid_item(user, play_store):
    annual_item = PAID_ITEM | {"offerDetails": {"basePlanId": "annual"}}

    play_store.subscribe_user(user, overrides={"lineItems": [UNPAID_ITEM, annual_item]})

    assert user.get_account()["entitlement"]["planId"] == "annual"


def test_purged_token_ends_premium_and_is_not_queried_again(user, play_store, run_refresh_job):
    del play_store.purchases[play_store.subscribe_user(user).id]
    play_store.unknown_token_status = 410
    run_refresh_job(timedelta(days=1))
    request_count = play_store.request_count

    run_refresh_job(timedelta(days=1))

    assert (user.get_account()["plan"], play_store.request_count) == ("free", request_count)


@pytest.mark.parametrize("template", ["{}?copy=1", "{}#copy", "copy/../{}"])
def test_token_with_url_syntax_is_not_a_second_subscription(user, play_store, template):
    receipt = template.format(play_store.create_purchase().id)

    assert read_error(play_store.post_receipt(user, receipt)) == (422, "invalid_receipt")


def test_plan_change_ends_the_replaced_tokens_entitlement(user, other_user, play_store):
    replaced_purchase = play_store.subscribe_user(other_user)

    play_store.subscribe_user(user, overrides={"linkedPurchaseToken": replaced_purchase.id})

    assert (user.get_account()["plan"], other_user.get_account()["plan"]) == ("premium", "free")


def test_replaced_token_cannot_be_restored(user, other_user, play_store):
    replaced_purchase = play_store.subscribe_user(user)
    play_store.subscribe_user(user, overrides={"linkedPurchaseToken": replaced_purchase.id})

    response = play_store.post_purchase(other_user, replaced_purchase)

    assert read_error(response) == (422, "subscription_expired")


def test_failed_plan_change_leaves_the_previous_token_valid(user, play_store):
    purchase = play_store.subscribe_user(user)
    failed_change = play_store.create_purchase(
        expires_at=get_current_time(), overrides={"linkedPurchaseToken": purchase.id}
    )

    play_store.post_purchase(user, failed_change)

    assert read_json(play_store.post_purchase(user, purchase))["plan"] == "premium"
