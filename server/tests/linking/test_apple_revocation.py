import httpx2
import pytest

from dewcode.accounts.models import User
from dewcode.accounts.tokens import create_session
from tests.support.application import rotate_secret
from tests.support.database import count_rows


def test_refresh_token_is_stored_encrypted(user, apple_id, session_factory):
    apple_id.link_user(user)

    with session_factory.begin() as session:
        stored_token = session.get_one(User, user.id).encrypted_apple_token
    assert apple_id.refresh_tokens[0].encode() not in stored_token


def test_deletion_revokes_the_latest_refresh_token(user, other_user, apple_id):
    apple_id.link_user(user)
    apple_id.link_user(other_user)

    user.delete("/account")

    assert apple_id.revoked_tokens == [apple_id.refresh_tokens[1]]


def test_deletion_revokes_the_token_after_secret_rotation(app, user, apple_id):
    apple_id.link_user(user)
    rotate_secret(app)

    user.delete("/account")

    assert apple_id.revoked_tokens == [apple_id.refresh_tokens[0]]


def test_deleting_an_anonymous_account_does_not_call_apple(user, apple_id):
    user.delete("/account")

    assert apple_id.request_count == 0


@pytest.mark.parametrize("failure", [httpx2.ReadTimeout("timeout"), httpx2.Response(400)])
def test_failed_revocation_does_not_block_deletion(user, apple_id, session_factory, failure):
    apple_id.link_user(user)
    apple_id.failure = failure

    response = user.delete("/account")

    assert (response.status_code, count_rows(session_factory, User)) == (204, 0)


def test_undecryptable_token_does_not_block_deletion(app, user, apple_id, session_factory):
    apple_id.link_user(user)
    rotate_secret(app, keep_previous=False)
    token = create_session(app.state.context.settings, user.id).token

    response = user.delete("/account", headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, count_rows(session_factory, User)) == (204, 0)
