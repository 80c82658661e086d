from tests.support.application import rotate_secret
from tests.support.replies import read_error


def test_new_account_is_anonymous_and_free(user):
    account = user.get_account()

    assert (account["id"], account["isAnonymous"], account["plan"]) == (user.id, True, "free")


def test_request_without_token_returns_401(client):
    assert read_error(client.get("/account")) == (401, "unauthorized")


def test_token_signed_with_unknown_secret_returns_401(app, user):
    rotate_secret(app, keep_previous=False)

    assert read_error(user.get("/account")) == (401, "unauthorized")


def test_token_stays_valid_after_secret_rotation(app, user):
    rotate_secret(app)

    assert user.get_account()["id"] == user.id


def test_signups_over_the_hourly_limit_return_429(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "signups_per_hour", 1)
    client.post("/auth/anonymous")

    assert read_error(client.post("/auth/anonymous")) == (429, "rate_limited")
