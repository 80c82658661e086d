"""Simultaneous requests for one address, Apple ID or subscription."""

from collections import Counter
from functools import partial

from dewcode.accounts import users
from tests.support.concurrency import send_concurrently
from tests.support.mail_server import change_last_digit, verify_code
from tests.support.replies import read_error, read_json


def test_concurrent_wrong_codes_get_5_attempts(user, mail_server):
    wrong_code = change_last_digit(mail_server.receive_code(user))

    responses = send_concurrently([partial(verify_code, user, wrong_code)] * 12)

    assert Counter(map(read_error, responses)) == {
        (422, "invalid_code"): 5,
        (429, "too_many_attempts"): 7,
    }


def test_concurrent_links_of_one_address_end_in_one_account(user, other_user, mail_server):
    requests = [
        partial(verify_code, caller, mail_server.receive_code(caller))
        for caller in (user, other_user)
    ]

    first_session, second_session = map(read_json, send_concurrently(requests))

    assert first_session["userId"] == second_session["userId"]


def test_concurrent_links_of_one_apple_id_end_in_one_account(user, other_user, apple_id):
    requests = [
        partial(caller.post, "/auth/link/apple", json=apple_id.authorize_user(caller))
        for caller in (user, other_user)
    ]

    first_session, second_session = map(read_json, send_concurrently(requests))

    assert first_session["userId"] == second_session["userId"]


def test_concurrent_claims_leave_one_premium_user(user, other_user, app_store):
    purchase = app_store.create_purchase()
    callers = [user, other_user]

    responses = send_concurrently(
        [partial(app_store.post_purchase, caller, purchase) for caller in callers * 5]
    )

    assert {response.status_code for response in responses} == {200}
    assert sorted(caller.get_account()["plan"] for caller in callers) == ["free", "premium"]


def test_restores_in_opposite_directions_do_not_deadlock(user, other_user, app_store):
    callers = [user, other_user]
    purchases = [app_store.subscribe_user(caller) for caller in callers]
    requests = [
        partial(app_store.post_purchase, caller, purchase)
        for caller in callers
        for purchase in purchases
    ]

    responses = send_concurrently(requests * 5)

    assert {response.status_code for response in responses} == {200}


def test_restore_downgrades_an_owner_who_got_the_subscription_by_a_concurrent_merge(
    user, other_user, premium_user, apple_id, app_store, monkeypatch
):
    apple_id.link_user(premium_user)
    purchase = app_store.subscribe_user(other_user)
    lock_user_if_exists = users.lock_user_if_exists

    def merge_before_first_lock(session, user_id):
        monkeypatch.setattr(users, "lock_user_if_exists", lock_user_if_exists)
        read_json(apple_id.link_user(other_user))
        return lock_user_if_exists(session, user_id)

    monkeypatch.setattr(users, "lock_user_if_exists", merge_before_first_lock)

    app_store.post_purchase(user, purchase)

    assert (user.get_account()["plan"], premium_user.get_account()["plan"]) == ("premium", "free")
