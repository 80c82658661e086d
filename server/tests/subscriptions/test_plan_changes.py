"""Upgrades, lapses and refunds around the monthly quota reset."""

from datetime import UTC, datetime, timedelta

from tests.support.replies import read_error

JANUARY_31_EVENING = datetime(2027, 1, 31, 22, tzinfo=UTC)
FEBRUARY_1_MORNING = datetime(2027, 2, 1, 4, tzinfo=UTC)


def submit_analyses(user, analysis_count):
    return [user.submit_text() for _ in range(analysis_count)]


def get_limit_and_remaining(user):
    quota = user.get_quota()
    return quota["limit"], quota["remaining"]


def test_upgrade_keeps_this_months_use(user, store, time_machine):
    time_machine.move_to(JANUARY_31_EVENING)
    submit_analyses(user, 3)

    store.subscribe_user(user)

    assert get_limit_and_remaining(user) == (30, 27)


def test_upgrade_in_january_gives_30_analyses_in_february(user, store, run_refresh_job):
    submit_analyses(user, 3)
    store.subscribe_user(user)

    run_refresh_job(FEBRUARY_1_MORNING)

    assert get_limit_and_remaining(user) == (30, 30)


def test_lapse_after_4_analyses_refuses_more_that_month(user, store, run_refresh_job):
    store.subscribe_user(user, expires_at=JANUARY_31_EVENING)
    submit_analyses(user, 4)

    run_refresh_job(JANUARY_31_EVENING)

    assert read_error(user.post_text()) == (403, "quota_exceeded")


def test_lapse_in_january_gives_3_analyses_in_february(user, store, run_refresh_job):
    store.subscribe_user(user, expires_at=JANUARY_31_EVENING)
    submit_analyses(user, 4)

    run_refresh_job(FEBRUARY_1_MORNING)

    assert get_limit_and_remaining(user) == (3, 3)


def test_january_refund_found_in_february_keeps_februarys_use(
    user, store, run_refresh_job, time_machine
):
    purchase = store.subscribe_user(user)
    submit_analyses(user, 4)
    run_refresh_job(JANUARY_31_EVENING)
    purchase.refunded_at = JANUARY_31_EVENING + timedelta(hours=1)
    time_machine.shift(timedelta(hours=3))
    submit_analyses(user, 2)

    run_refresh_job(FEBRUARY_1_MORNING)

    assert get_limit_and_remaining(user) == (3, 1)


def test_lapse_hides_old_history(user, store, run_refresh_job):
    purchase = store.subscribe_user(user)
    user.analyze_text()

    run_refresh_job(purchase.expires_at + timedelta(days=1))

    history = user.list_analyses()
    assert (history["items"], history["hiddenCount"]) == ([], 1)


def test_new_subscription_shows_the_history_hidden_by_a_lapse(user, store, run_refresh_job):
    purchase = store.subscribe_user(user)
    analysis = user.analyze_text()
    run_refresh_job(purchase.expires_at + timedelta(days=1))

    store.subscribe_user(user)

    assert user.list_analyses()["items"] == [analysis]
