import json
from dataclasses import replace
from datetime import timedelta

import pytest

from dev.sandbox_store import SandboxStoreClient
from dewcode.adapters import Adapters
from dewcode.subscriptions.models import Store
from tests.support.replies import read_error, read_json

SANDBOX_RECEIPT = json.dumps(
    {
        "sandbox": True,
        "transactionId": "sandbox-1",
        "planId": "monthly",
        "isTrial": True,
        "expiresAt": "2027-01-13T00:00:00.000Z",
    }
)


@pytest.fixture(params=Store)
def post_to_dev_server(request, app, user):
    adapters = Adapters(stores={request.param: SandboxStoreClient(request.param)})
    app.state.context = replace(app.state.context, adapters=adapters)
    return lambda receipt: user.post(
        "/subscriptions/receipts", json={"store": request.param, "receipt": receipt}
    )


def test_production_verifier_refuses_the_fakes_receipt(user, store):
    assert read_error(store.post_receipt(user, SANDBOX_RECEIPT)) == (422, "invalid_receipt")


def test_dev_verifier_grants_the_fakes_trial(post_to_dev_server):
    entitlement = read_json(post_to_dev_server(SANDBOX_RECEIPT))["entitlement"]

    assert (entitlement["active"], entitlement["isTrial"]) == (True, True)


def test_dev_verifier_refuses_any_other_receipt(post_to_dev_server):
    assert read_error(post_to_dev_server("token")) == (422, "invalid_receipt")


@pytest.mark.parametrize(("elapsed_days", "expected_plan"), [(2, "premium"), (3, "free")])
def test_dev_subscription_lasts_until_its_expiry(
    user, post_to_dev_server, run_refresh_job, elapsed_days, expected_plan
):
    post_to_dev_server(SANDBOX_RECEIPT)

    run_refresh_job(timedelta(days=elapsed_days))

    assert user.get_account()["plan"] == expected_plan
