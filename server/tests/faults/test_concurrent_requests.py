from collections import Counter
from functools import partial

from dewcode.accounts.models import Plan
from tests.faults.final_state import ONE_CHARGED_RESULT, FinalState, read_final_state
from tests.support.api_user import drain_queue
from tests.support.concurrency import run_overlapping, send_concurrently
from tests.support.photos import create_blank_photo
from tests.support.replies import read_error, read_json

KEY_HEADER = {"Idempotency-Key": "request-1"}


def test_20_concurrent_submissions_get_the_3_remaining_units(user, pipeline):
    responses = send_concurrently([partial(user.post_photos, [create_blank_photo()])] * 20)

    assert Counter(map(read_error, responses)) == {(202, None): 3, (403, "quota_exceeded"): 17}
    assert read_final_state(pipeline) == FinalState({"done": 3}, used_unit_count=3)


def test_concurrent_submissions_with_one_key_create_one_analysis(user, pipeline, session_factory):
    post_photo = partial(user.post_photos, [create_blank_photo()], KEY_HEADER)

    first_response, second_response = run_overlapping(session_factory, post_photo, post_photo)

    assert read_json(first_response) == read_json(second_response)
    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


def test_concurrent_cancellations_refund_once(user, pipeline, session_factory):
    user.analyze_text()
    cancel_analysis = partial(user.post, f"/analyses/{user.submit_photo()}/cancel")

    run_overlapping(session_factory, cancel_analysis, cancel_analysis)

    assert read_final_state(pipeline) == FinalState({"done": 1, "cancelled": 1}, used_unit_count=1)


def test_submission_during_account_deletion_returns_401(user, pipeline, session_factory):
    delete_account = partial(user.delete, "/account")
    post_photo = partial(user.post_photos, [create_blank_photo()])

    _, response = run_overlapping(session_factory, delete_account, post_photo)

    assert read_error(response) == (401, "unauthorized")
    assert read_final_state(pipeline) == FinalState()


def test_concurrent_rewards_grant_3_bonuses(user):
    responses = send_concurrently([partial(user.post, "/quota/rewards")] * 10)

    assert Counter(map(read_error, responses)) == {(200, None): 3, (403, "reward_limit_reached"): 7}
    assert user.get_quota()["bonus"] == 3


def test_concurrent_rewards_with_one_key_grant_one_bonus(user, session_factory):
    post_reward = partial(user.post, "/quota/rewards", headers=KEY_HEADER)

    responses = run_overlapping(session_factory, post_reward, post_reward)

    assert [read_json(response)["bonus"] for response in responses] == [1, 1]


def test_concurrent_fifth_and_sixth_favorites_keep_5(premium_user, session_factory):
    *earlier_requests, fifth_request, sixth_request = (
        partial(premium_user.update_analysis, premium_user.submit_text(), favorite=True)
        for _ in range(6)
    )
    premium_user.set_plan(Plan.FREE)
    send_concurrently(earlier_requests)

    run_overlapping(session_factory, fifth_request, sixth_request)

    assert len(premium_user.list_analyses(favorite=True)["items"]) == 5


def test_concurrent_workers_read_each_photo_once(premium_user, pipeline, fake_reader):
    for _ in range(8):
        premium_user.submit_photo()

    send_concurrently([partial(drain_queue, pipeline)] * 4)

    assert len(fake_reader.extra_pass_requests) == 8
    assert read_final_state(pipeline) == FinalState({"done": 8}, used_unit_count=8)
