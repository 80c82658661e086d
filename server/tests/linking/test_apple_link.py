from datetime import timedelta

import httpx2
import jwt
import pytest

from tests.support.certificates import get_rsa_key
from tests.support.replies import read_error, read_json

INVALID_APPLE_TOKEN = (422, "invalid_apple_token")
APPLE_UNAVAILABLE = (503, "apple_unavailable")


def post_credential(user, credential):
    return user.post("/auth/link/apple", json=credential)


def test_valid_token_links_the_callers_account(user, apple_id):
    session = read_json(apple_id.link_user(user))

    account = user.get_account()
    assert session["userId"] == user.id
    assert (account["isAppleLinked"], account["isAnonymous"]) == (True, False)


def test_linked_apple_id_signs_in_on_a_new_phone(user, other_user, apple_id):
    apple_id.link_user(user)

    assert read_json(apple_id.link_user(other_user))["userId"] == user.id


def test_email_claim_does_not_select_the_account(user, other_user, apple_id, mail_server):
    mail_server.link_user(other_user, "lin@example.com")

    assert read_json(apple_id.link_user(user, email="lin@example.com"))["userId"] == user.id


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://example.com"},
        {"aud": "com.example.other"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": None},
        {"nonce": "chosen-by-the-client"},
    ],
    ids=str,
)
def test_token_with_a_wrong_claim_is_refused(user, apple_id, claims):
    assert read_error(apple_id.link_user(user, **claims)) == INVALID_APPLE_TOKEN


def test_token_signed_with_another_key_is_refused(user, apple_id):
    key = jwt.Key.load(get_rsa_key("apple-key-2"), "RS256")

    assert read_error(apple_id.link_user(user, key=key)) == INVALID_APPLE_TOKEN


def test_token_with_another_algorithm_is_refused(user, apple_id):
    key = jwt.Key.from_secret("s" * 32, "HS256")

    assert read_error(apple_id.link_user(user, key=key)) == INVALID_APPLE_TOKEN


def test_token_with_an_unpublished_key_id_is_refused(user, apple_id):
    credential = apple_id.authorize_user(user)
    apple_id.signing_key_id = "apple-key-2"

    assert read_error(post_credential(user, credential)) == INVALID_APPLE_TOKEN


@pytest.mark.parametrize("identity_token", ["", "token", "a.b.c", "é.é.é"])
def test_malformed_token_is_refused(user, apple_id, identity_token):
    credential = apple_id.authorize_user(user) | {"identityToken": identity_token}

    assert read_error(post_credential(user, credential)) == INVALID_APPLE_TOKEN


def test_apples_new_signing_key_is_accepted_at_once(user, other_user, apple_id):
    apple_id.link_user(other_user, "other-subject")

    apple_id.signing_key_id = "apple-key-2"

    assert apple_id.link_user(user).status_code == 200


def test_token_with_other_users_nonce_is_refused(user, other_user, apple_id):
    apple_id.authorize_user(user)
    credential = apple_id.authorize_user(other_user)

    assert read_error(post_credential(user, credential)) == INVALID_APPLE_TOKEN


def test_nonce_expires_after_10_minutes(user, apple_id, time_machine):
    credential = apple_id.authorize_user(user)

    time_machine.move_to(timedelta(minutes=10))

    assert read_error(post_credential(user, credential)) == INVALID_APPLE_TOKEN


def test_unknown_authorization_code_links_nothing(user, apple_id):
    credential = apple_id.authorize_user(user) | {"authorizationCode": "unknown"}

    assert read_error(post_credential(user, credential)) == INVALID_APPLE_TOKEN
    assert user.get_account()["isAnonymous"]


def test_authorization_code_of_another_apple_id_is_refused(user, apple_id):
    other_code = apple_id.authorize_user(user, "other-subject")["authorizationCode"]
    credential = apple_id.authorize_user(user) | {"authorizationCode": other_code}

    assert read_error(post_credential(user, credential)) == INVALID_APPLE_TOKEN


@pytest.mark.parametrize("has_cached_keys", [False, True])
@pytest.mark.parametrize(
    "failure",
    [
        httpx2.ConnectTimeout("timeout"),
        httpx2.Response(500),
        httpx2.Response(200, text="<html>"),
        httpx2.Response(200, json={"keys": []}),
        httpx2.Response(400, json={"error": "invalid_client"}),
    ],
)
def test_outage_returns_503_and_links_nothing(user, other_user, apple_id, failure, has_cached_keys):
    if has_cached_keys:
        apple_id.link_user(other_user, "other-subject")
    apple_id.failure = failure

    assert read_error(apple_id.link_user(user)) == APPLE_UNAVAILABLE
    assert user.get_account()["isAnonymous"]


def test_same_credential_works_after_an_outage(user, apple_id):
    credential = apple_id.authorize_user(user)
    apple_id.failure = httpx2.Response(503)
    post_credential(user, credential)

    apple_id.failure = None

    assert post_credential(user, credential).status_code == 200


def test_user_with_an_apple_id_gets_no_nonce(user, apple_id):
    apple_id.link_user(user)

    assert read_error(user.post("/auth/link/apple/nonce")) == (409, "already_linked")


def test_user_linked_by_email_can_add_an_unused_apple_id(user, apple_id, mail_server):
    mail_server.link_user(user)

    assert read_json(apple_id.link_user(user))["userId"] == user.id


def test_user_linked_by_email_cannot_take_a_used_apple_id(user, other_user, apple_id, mail_server):
    apple_id.link_user(other_user)
    mail_server.link_user(user)

    assert read_error(apple_id.link_user(user)) == (409, "already_linked")
    assert not user.get_account()["isAppleLinked"]


@pytest.mark.parametrize("path", ["/auth/link/apple/nonce", "/auth/link/apple"])
def test_unconfigured_sign_in_returns_apple_unavailable(user, path):
    response = user.post(path, json={"identityToken": "a.b.c", "authorizationCode": "code"})

    assert read_error(response) == APPLE_UNAVAILABLE
