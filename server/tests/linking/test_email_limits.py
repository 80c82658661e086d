from datetime import timedelta

import pytest

from dewcode.linking.jobs import delete_expired_link_records
from dewcode.linking.models import AppleNonce, EmailCode, EmailCodeFailure
from tests.support.database import count_rows
from tests.support.mail_server import change_last_digit, request_code, verify_code
from tests.support.replies import read_error


def fail_attempts(user, mail_server, attempt_count):
    """Enter a wrong code `attempt_count` times, and return the correct one."""
    code = mail_server.receive_code(user)
    for _ in range(attempt_count):
        verify_code(user, change_last_digit(code))
    return code


def exhaust_daily_failures(user, mail_server):
    fail_attempts(user, mail_server, 5)
    fail_attempts(user, mail_server, 5)


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (429, "too_many_attempts"))]
)
def test_code_allows_5_attempts(user, mail_server, failure_count, expected):
    code = fail_attempts(user, mail_server, failure_count)

    assert read_error(verify_code(user, code)) == expected


def test_new_code_allows_new_attempts(user, mail_server):
    fail_attempts(user, mail_server, 5)

    assert mail_server.link_user(user).status_code == 200


def test_daily_failures_count_across_users_and_outlast_deletion(user, other_user, mail_server):
    code = mail_server.receive_code(user)
    exhaust_daily_failures(other_user, mail_server)
    other_user.delete("/account")

    assert read_error(verify_code(user, code)) == (429, "too_many_attempts")


def test_no_code_is_sent_after_10_failures(user, mail_server):
    exhaust_daily_failures(user, mail_server)

    assert read_error(request_code(user)) == (429, "too_many_attempts")


def test_daily_failures_leave_other_addresses_usable(user, mail_server):
    exhaust_daily_failures(user, mail_server)

    assert mail_server.link_user(user, "lin@example.com").status_code == 200


def test_daily_failures_expire_after_a_day(user, mail_server, time_machine):
    exhaust_daily_failures(user, mail_server)

    time_machine.move_to(timedelta(days=1))

    assert mail_server.link_user(user).status_code == 200


def test_sixth_mail_of_a_user_in_an_hour_returns_429(user, mail_server):
    for index in range(5):
        mail_server.receive_code(user, f"mei{index}@example.com")

    assert read_error(request_code(user)) == (429, "rate_limited")


def test_sixth_mail_to_a_recipient_in_an_hour_returns_429(user, other_user, mail_server):
    for _ in range(5):
        mail_server.receive_code(other_user)

    assert read_error(request_code(user, "MEI@example.com")) == (429, "rate_limited")


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_cleanup_deletes_link_records_after_a_day(
    user, mail_server, apple_id, session_factory, time_machine, age_hours, expected_count
):
    fail_attempts(user, mail_server, 1)
    apple_id.authorize_user(user)
    time_machine.move_to(timedelta(hours=age_hours))

    delete_expired_link_records(session_factory)

    tables = [EmailCode, EmailCodeFailure, AppleNonce]
    assert {count_rows(session_factory, table) for table in tables} == {expected_count}
