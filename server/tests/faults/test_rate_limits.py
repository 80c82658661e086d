from dataclasses import replace

import pytest

from dewcode.api.rate_limiter import RateLimiter
from tests.faults.final_state import ONE_CHARGED_RESULT, read_final_state
from tests.support.photos import create_blank_photo
from tests.support.replies import read_error


@pytest.fixture(autouse=True)
def allow_one_submission(monkeypatch):
    monkeypatch.setattr("dewcode.analyses.router.SUBMISSIONS_PER_HOUR", 1)


@pytest.fixture
def unreachable_redis(app, tmp_path):
    rate_limiter = RateLimiter(f"redis+unix://{tmp_path}/missing")
    app.state.context = replace(app.state.context, rate_limiter=rate_limiter)


def test_rate_limited_upload_is_not_charged(user, pipeline):
    user.submit_photo()

    response = user.post_photos([create_blank_photo()])

    assert read_error(response) == (429, "rate_limited")
    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


@pytest.mark.time_machine("2027-01-15T12:00:00Z")
def test_request_succeeds_after_the_retry_after_interval(user, time_machine):
    user.submit_text()
    time_machine.shift(int(user.post_text().headers["Retry-After"]))

    assert user.post_text().status_code == 202


def test_rate_limit_leaves_other_users_unaffected(user, other_user):
    other_user.submit_text()

    assert user.post_text().status_code == 202


@pytest.mark.usefixtures("unreachable_redis")
def test_requests_are_served_and_limited_during_a_redis_outage(user):
    assert [user.post_text().status_code for _ in range(2)] == [202, 429]


@pytest.mark.usefixtures("unreachable_redis")
def test_redis_outage_is_logged_with_its_setting(client, caplog):
    client.post("/auth/anonymous")

    assert caplog.messages == [
        "RATE_LIMIT_STORAGE_URL raised ConnectionError; counting in this process"
    ]
