"""Rules that hold for every call to the mail server, Apple and Google."""

import logging
from datetime import timedelta

import httpx2
import pytest

from dewcode.subscriptions.jobs import refresh_due_subscriptions
from dewcode.subscriptions.models import Store
from tests.support.mail_server import DEFAULT_ADDRESS, change_last_digit, request_code, verify_code


@pytest.fixture
def server_log(caplog):
    caplog.set_level(logging.DEBUG, logger="dewcode")
    return caplog


def find_logged_values(server_log, values):
    return [value for value in values if value in server_log.text]


def test_no_database_connection_is_held_during_a_call(
    app, user, session_factory, mail_server, apple_id, app_store, play_store, time_machine
):
    pool = session_factory().get_bind().pool
    connection_counts = set()
    for provider in (mail_server, apple_id, app_store, play_store):
        provider.on_request = lambda: connection_counts.add(pool.checkedout())

    mail_server.link_user(user)
    apple_id.link_user(user)
    for store in (app_store, play_store):
        store.subscribe_user(user)
        time_machine.move_to(timedelta(days=1))
        refresh_due_subscriptions(app.state.context, Store(store.name))
    user.delete("/account")

    assert connection_counts == {0}


def test_email_linking_logs_no_address_or_code(user, mail_server, server_log):
    code = mail_server.receive_code(user)
    mail_server.recipient_refusal = "451 4.3.0 Try again later"

    request_code(user)
    verify_code(user, change_last_digit(code))
    verify_code(user, code)

    assert "RCPT status is 451" in server_log.text
    assert find_logged_values(server_log, [DEFAULT_ADDRESS, code, change_last_digit(code)]) == []


def test_apple_linking_and_revocation_log_no_token(user, apple_id, server_log):
    credential = apple_id.authorize_user(user, "apple-subject")
    session = user.post("/auth/link/apple", json=credential).json()
    apple_id.failure = httpx2.Response(500, text=apple_id.refresh_tokens[0])

    user.delete("/account")

    secrets = [*credential.values(), *apple_id.refresh_tokens, session["token"], "apple-subject"]
    assert "Apple revocation failed" in server_log.text
    assert find_logged_values(server_log, secrets) == []


@pytest.mark.parametrize("store_name", Store)
def test_store_outage_logs_no_receipt(request, app, user, server_log, time_machine, store_name):
    store = request.getfixturevalue(store_name)
    purchase = store.subscribe_user(user)
    receipt = store.create_receipt(purchase)
    store.failure = httpx2.ReadTimeout(f"timeout for {purchase.id}")

    store.post_receipt(user, receipt)
    time_machine.move_to(purchase.expires_at)
    refresh_due_subscriptions(app.state.context, store_name)

    assert "not refreshed" in server_log.text
    assert find_logged_values(server_log, [receipt, purchase.id]) == []
