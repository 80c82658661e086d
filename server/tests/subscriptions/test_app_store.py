from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from dewcode.clock import get_current_time
from tests.support.certificates import generate_ec_key, issue_app_store_chain, issue_certificate
from tests.support.replies import read_error, read_json

INVALID_RECEIPT = (422, "invalid_receipt")
OTHER_OID = "1.2.3.4"


def post_new_purchase(user, app_store, **fields):
    return app_store.post_purchase(user, app_store.create_purchase(**fields))


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"productId": "app.dewcode.other"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
        {"signedDate": None},
        {"signedDate": -(10**13)},
        {"signedDate": 10**30},
    ],
    ids=str,
)
def test_foreign_transaction_is_refused_without_a_query(user, app_store, overrides):
    assert read_error(post_new_purchase(user, app_store, overrides=overrides)) == INVALID_RECEIPT
    assert app_store.request_count == 0


def test_chain_that_brings_its_own_root_is_refused(user, app_store):
    app_store.chain = issue_app_store_chain(issue_certificate("Root", is_ca=True))

    assert read_error(post_new_purchase(user, app_store)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "chain_options",
    [
        {"leaf_oid": OTHER_OID},
        {"intermediate_oid": OTHER_OID},
        {"is_intermediate_ca": False},
        {"leaf_valid_until": datetime(2026, 1, 1, tzinfo=UTC)},
    ],
    ids=",".join,
)
def test_defective_chain_to_the_trusted_root_is_refused(user, app_store, chain_options):
    app_store.chain = issue_app_store_chain(app_store.root, **chain_options)

    assert read_error(post_new_purchase(user, app_store)) == INVALID_RECEIPT


def test_leaf_that_the_intermediate_did_not_issue_is_refused(user, app_store):
    app_store.chain[0] = issue_app_store_chain(issue_certificate("Root", is_ca=True))[0]

    assert read_error(post_new_purchase(user, app_store)) == INVALID_RECEIPT


def test_chain_of_2_certificates_is_refused(user, app_store):
    app_store.chain.pop()

    assert read_error(post_new_purchase(user, app_store)) == INVALID_RECEIPT


def test_signature_by_a_key_other_than_the_leafs_is_refused(user, app_store):
    app_store.chain[0] = replace(app_store.chain[0], private_key=generate_ec_key())

    assert read_error(post_new_purchase(user, app_store)) == INVALID_RECEIPT


def test_receipt_stays_valid_after_its_leaf_expires(user, app_store, time_machine):
    leaf_valid_until = get_current_time() + timedelta(days=1)
    app_store.chain = issue_app_store_chain(app_store.root, leaf_valid_until=leaf_valid_until)
    receipt = app_store.create_receipt(app_store.create_purchase())
    app_store.chain = issue_app_store_chain(app_store.root)

    time_machine.shift(timedelta(days=2))

    assert read_json(app_store.post_receipt(user, receipt))["plan"] == "premium"


def test_receipt_from_before_an_upgrade_gives_the_current_plan(user, app_store):
    purchase = app_store.create_purchase()
    monthly_receipt = app_store.create_receipt(purchase)
    purchase.plan_id = "annual"

    account = read_json(app_store.post_receipt(user, monthly_receipt))

    assert account["entitlement"]["planId"] == "annual"
