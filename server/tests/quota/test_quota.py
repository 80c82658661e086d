from datetime import UTC, datetime

import pytest

from dewcode.accounts.models import Plan
from tests.support.replies import read_error

END_OF_JANUARY = datetime(2027, 1, 31, 23, 59, 30, tzinfo=UTC)
START_OF_FEBRUARY = datetime(2027, 2, 1, tzinfo=UTC)


def use_quota(user, unit_count):
    for _ in range(unit_count):
        user.submit_text()


def test_submission_takes_one_of_3_free_units(user):
    user.submit_text()

    quota = user.get_quota()
    assert (quota["limit"], quota["used"], quota["remaining"]) == (3, 1, 2)


def test_fourth_free_submission_returns_quota_exceeded(user):
    use_quota(user, 3)

    assert read_error(user.post_text()) == (403, "quota_exceeded")


@pytest.mark.parametrize(
    ("current_time", "expected"),
    [
        (END_OF_JANUARY, "2027-02-01T00:00:00Z"),
        (START_OF_FEBRUARY, "2027-03-01T00:00:00Z"),
        (datetime(2027, 12, 15, tzinfo=UTC), "2028-01-01T00:00:00Z"),
    ],
)
def test_resets_at_is_the_start_of_next_utc_month(user, time_machine, current_time, expected):
    time_machine.move_to(current_time)

    assert user.get_quota()["resetsAt"] == expected


def test_units_and_bonuses_reset_in_a_new_month(user, time_machine):
    time_machine.move_to(END_OF_JANUARY)
    use_quota(user, 3)
    user.post("/quota/rewards")

    time_machine.move_to(START_OF_FEBRUARY)

    quota = user.get_quota()
    assert (quota["used"], quota["bonus"], quota["remaining"]) == (0, 0, 3)


def test_refund_goes_to_the_month_that_was_charged(user, time_machine):
    time_machine.move_to(END_OF_JANUARY)
    january_analysis_id = user.submit_text()
    time_machine.move_to(START_OF_FEBRUARY)
    user.submit_text()

    user.post(f"/analyses/{january_analysis_id}/cancel")

    february_used = user.get_quota()["used"]
    time_machine.move_to(END_OF_JANUARY)
    assert (user.get_quota()["used"], february_used) == (0, 1)


def test_upgrade_raises_the_limit_at_once(user):
    use_quota(user, 3)

    user.set_plan(Plan.PREMIUM)

    assert user.get_quota()["remaining"] == 27


def test_remaining_is_0_after_a_lapse_over_the_free_limit(premium_user):
    use_quota(premium_user, 5)

    premium_user.set_plan(Plan.FREE)

    assert premium_user.get_quota()["remaining"] == 0


def test_acceptance_4_reward_makes_one_analysis_available(user):
    use_quota(user, 3)

    user.post("/quota/rewards")

    assert user.get_quota()["remaining"] == 1


def test_fourth_reward_of_a_month_is_refused(user):
    for _ in range(3):
        user.post("/quota/rewards")

    assert read_error(user.post("/quota/rewards")) == (403, "reward_limit_reached")


def test_repeated_reward_key_grants_one_bonus(user):
    for _ in range(2):
        user.post("/quota/rewards", headers={"Idempotency-Key": "reward-1"})

    assert user.get_quota()["bonus"] == 1


def test_no_reward_is_offered_when_a_bonus_would_add_no_analysis(premium_user):
    use_quota(premium_user, 5)

    premium_user.set_plan(Plan.FREE)

    assert premium_user.get_quota()["rewardsRemaining"] == 0
