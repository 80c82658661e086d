from dataclasses import replace
from datetime import timedelta

import httpx2
import pytest

from dewcode.adapters import Adapters
from dewcode.clock import get_current_time
from dewcode.scheduler import create_scheduler
from dewcode.subscriptions.models import Subscription
from tests.support.database import count_rows
from tests.support.fake_stores import BILLING_PERIOD

QUERY_INTERVAL = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=10)
GRACE_PERIOD = timedelta(days=16)


def run_during_next_request(store, action):
    """Run `action` after the store has prepared its next reply and before the server gets it."""

    def run_action_once():
        store.on_request = lambda: None
        action()

    store.on_request = run_action_once


def test_scheduler_refreshes_subscriptions(app, user, store, time_machine):
    time_machine.move_to(store.subscribe_user(user).expires_at)

    for job in create_scheduler(app.state.context).get_jobs():
        job.func(*job.args)

    assert user.get_account()["plan"] == "free"


def test_trial_converts_at_expiry(user, store, run_refresh_job):
    trial_ends_at = get_current_time() + timedelta(days=3)
    purchase = store.subscribe_user(user, is_trial=True, expires_at=trial_ends_at)
    purchase.is_trial = False
    purchase.expires_at += BILLING_PERIOD

    run_refresh_job(trial_ends_at)

    account = user.get_account()
    assert account["premiumExpiresAt"] == "2027-02-12T00:00:00Z"
    assert not account["entitlement"]["isTrial"]


def test_lapse_applies_at_expiry_between_scheduled_queries(user, store, run_refresh_job):
    purchase = store.subscribe_user(user)
    run_refresh_job(purchase.expires_at - timedelta(minutes=1))

    run_refresh_job(purchase.expires_at)

    account = user.get_account()
    assert (account["plan"], account["premiumExpiresAt"]) == ("free", None)
    assert (account["entitlement"]["active"], account["entitlement"]["willRenew"]) == (False, False)


def test_cancelled_subscription_runs_to_its_expiry(user, store, run_refresh_job):
    store.subscribe_user(user).will_renew = False

    run_refresh_job(QUERY_INTERVAL)

    entitlement = user.get_account()["entitlement"]
    assert (entitlement["active"], entitlement["willRenew"]) == (True, False)


@pytest.mark.parametrize("is_sandbox", [False, True])
def test_refund_applies_within_6_hours(user, store, run_refresh_job, is_sandbox):
    store.subscribe_user(user, is_sandbox=is_sandbox).refunded_at = get_current_time()

    run_refresh_job(QUERY_INTERVAL)

    assert user.get_account()["plan"] == "free"


@pytest.mark.parametrize(("elapsed_days", "expected_plan"), [(15, "premium"), (16, "free")])
def test_grace_period_keeps_premium_until_it_ends(
    user, store, run_refresh_job, elapsed_days, expected_plan
):
    purchase = store.subscribe_user(user)
    purchase.grace_ends_at = purchase.expires_at + GRACE_PERIOD

    run_refresh_job(purchase.expires_at + timedelta(days=elapsed_days))

    assert user.get_account()["plan"] == expected_plan


def test_payment_recovered_after_a_lapse_restores_premium(user, store, run_refresh_job):
    purchase = store.subscribe_user(user)
    run_refresh_job(purchase.expires_at + timedelta(days=50))
    purchase.expires_at = get_current_time() + BILLING_PERIOD

    run_refresh_job(QUERY_INTERVAL)

    assert user.get_account()["plan"] == "premium"


@pytest.mark.parametrize(
    ("overdue_days", "expected_plan"), [(0, "premium"), (6, "premium"), (7, "free")]
)
def test_outage_keeps_premium_until_7_days_after_expiry(
    user, store, run_refresh_job, overdue_days, expected_plan
):
    purchase = store.subscribe_user(user)
    store.failure = httpx2.Response(503)

    run_refresh_job(purchase.expires_at + timedelta(days=overdue_days))

    assert user.get_account()["plan"] == expected_plan


@pytest.mark.parametrize(("overdue_days", "expected_plan"), [(-1, "premium"), (7, "free")])
def test_subscription_unknown_to_the_store_is_treated_as_an_outage(
    user, store, run_refresh_job, overdue_days, expected_plan
):
    purchase = store.subscribe_user(user)
    store.purchases.clear()

    run_refresh_job(purchase.expires_at + timedelta(days=overdue_days))

    assert user.get_account()["plan"] == expected_plan


def test_subscription_of_an_unconfigured_store_ends(app, user, store, run_refresh_job):
    purchase = store.subscribe_user(user)
    app.state.context = replace(app.state.context, adapters=Adapters())

    run_refresh_job(purchase.expires_at + timedelta(days=7))

    assert user.get_account()["plan"] == "free"


def test_renewal_missed_in_a_long_outage_applies_afterwards(user, store, run_refresh_job):
    purchase = store.subscribe_user(user)
    store.failure = httpx2.Response(503)
    run_refresh_job(purchase.expires_at + timedelta(days=8))
    purchase.expires_at += BILLING_PERIOD
    store.failure = None

    run_refresh_job(RETRY_INTERVAL)

    assert user.get_account()["plan"] == "premium"


def test_subscription_is_not_queried_before_it_is_due(user, store, run_refresh_job):
    store.subscribe_user(user, is_acknowledged=True)
    request_count = store.request_count

    run_refresh_job(QUERY_INTERVAL - timedelta(seconds=1))

    assert store.request_count == request_count


@pytest.mark.parametrize("failure", [None, httpx2.Response(503)])
def test_queries_stop_120_days_after_expiry(user, store, run_refresh_job, failure):
    purchase = store.subscribe_user(user)
    store.failure = failure
    run_refresh_job(purchase.expires_at + timedelta(days=120))
    request_count = store.request_count

    run_refresh_job(QUERY_INTERVAL)

    assert store.request_count == request_count


def test_second_process_skips_a_claimed_subscription(user, app_store, run_refresh_job):
    app_store.subscribe_user(user)
    request_count = app_store.request_count
    run_during_next_request(app_store, lambda: run_refresh_job(timedelta(seconds=1)))

    run_refresh_job(QUERY_INTERVAL)

    assert app_store.request_count == request_count + 1


def test_failing_subscription_does_not_delay_others(user, other_user, store, run_refresh_job):
    del store.purchases[store.subscribe_user(other_user).id]
    store.subscribe_user(user).refunded_at = get_current_time()

    run_refresh_job(QUERY_INTERVAL)

    assert user.get_account()["plan"] == "free"


def test_slow_answer_does_not_undo_a_refund(user, app_store, run_refresh_job, time_machine):
    purchase = app_store.subscribe_user(user)

    def report_refund():
        time_machine.shift(1)
        purchase.refunded_at = get_current_time()
        app_store.post_purchase(user, purchase)

    run_during_next_request(app_store, report_refund)

    run_refresh_job(QUERY_INTERVAL)

    assert user.get_account()["plan"] == "free"


def test_restore_during_a_query_keeps_the_new_owner(user, other_user, app_store, run_refresh_job):
    purchase = app_store.subscribe_user(other_user)
    run_during_next_request(app_store, lambda: app_store.post_purchase(user, purchase))

    run_refresh_job(QUERY_INTERVAL)

    assert (user.get_account()["plan"], other_user.get_account()["plan"]) == ("premium", "free")


def test_deletion_during_a_query_leaves_no_row(user, app_store, run_refresh_job, session_factory):
    app_store.subscribe_user(user)
    run_during_next_request(app_store, lambda: user.delete("/account"))

    run_refresh_job(QUERY_INTERVAL)

    assert count_rows(session_factory, Subscription) == 0
