from datetime import timedelta

import pytest
from sqlalchemy import select

from dewcode.linking.models import EmailCode
from tests.support.application import rotate_secret
from tests.support.mail_server import DEFAULT_ADDRESS, change_last_digit, request_code, verify_code
from tests.support.replies import read_error, read_json

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


def test_correct_code_links_the_address_to_the_callers_account(user, mail_server):
    code = mail_server.receive_code(user)

    session = read_json(verify_code(user, code))

    account = user.get_account()
    assert session["userId"] == user.id
    assert (account["email"], account["isAnonymous"]) == (DEFAULT_ADDRESS, False)


def test_linked_address_signs_in_on_a_new_phone(user, other_user, client, mail_server):
    mail_server.link_user(user)

    session = read_json(mail_server.link_user(other_user))

    response = client.get("/account", headers={"Authorization": f"Bearer {session['token']}"})
    assert read_json(response)["id"] == session["userId"] == user.id


@pytest.mark.parametrize(
    "typed_address",
    [
        "Mei@Example.COM",
        "  mei@example.com\n",
        "mei @example. com",
        "\u200emei@example.com\u00a0",
        "ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ",
    ],
)
def test_typed_address_reaches_the_same_account(user, other_user, mail_server, typed_address):
    mail_server.link_user(user)

    assert read_json(mail_server.link_user(other_user, typed_address))["userId"] == user.id


@pytest.mark.parametrize("template", [" {}{}\n", "{} {}", "{}-{}", "{}\u200b{}"])
def test_code_is_accepted_with_separators(user, mail_server, template):
    code = mail_server.receive_code(user)

    assert verify_code(user, template.format(code[:3], code[3:])).status_code == 200


def test_code_is_accepted_in_full_width_digits(user, mail_server):
    code = mail_server.receive_code(user)

    assert verify_code(user, code.translate(FULL_WIDTH_DIGITS)).status_code == 200


@pytest.mark.parametrize(
    "typed_address",
    [
        "",
        "mei",
        "mei@example",
        "mei@example.com, lin@example.com",
        "mei@example.com\r\nBcc: lin@example.com",
        "Mei <mei@example.com>",
        "=?utf-8?q?lin?=@example.com",
        f"{'m' * 300}@example.com",
    ],
)
def test_malformed_address_returns_invalid_email(user, mail_server, typed_address):
    assert read_error(request_code(user, typed_address)) == (422, "invalid_email")
    assert mail_server.envelopes == []


def test_reply_does_not_reveal_whether_the_address_has_an_account(user, other_user, mail_server):
    mail_server.link_user(other_user)

    replies = [request_code(user, address) for address in (DEFAULT_ADDRESS, "new@example.com")]

    assert [read_json(reply) for reply in replies] == [{"resendAfterSeconds": 30}] * 2


def test_wrong_code_links_nothing(user, mail_server):
    code = mail_server.receive_code(user)

    assert read_error(verify_code(user, change_last_digit(code))) == (422, "invalid_code")
    assert user.get_account()["isAnonymous"]


def test_other_users_code_is_refused(user, other_user, mail_server):
    code = mail_server.receive_code(other_user)

    assert read_error(verify_code(user, code)) == (422, "invalid_code")


def test_code_is_refused_for_another_address(user, mail_server):
    code = mail_server.receive_code(user, "lin@example.com")

    assert read_error(verify_code(user, code, DEFAULT_ADDRESS)) == (422, "invalid_code")


def test_code_works_once(user, mail_server):
    code = mail_server.receive_code(user)
    verify_code(user, code)

    assert read_error(verify_code(user, code)) == (409, "already_linked")


def test_new_request_replaces_the_previous_code(user, mail_server):
    previous_code = mail_server.receive_code(user)

    request_code(user, "lin@example.com")

    assert read_error(verify_code(user, previous_code)) == (422, "invalid_code")


@pytest.mark.parametrize(
    ("age_minutes", "expected"), [(9, (200, None)), (10, (422, "code_expired"))]
)
def test_code_is_valid_for_10_minutes(user, mail_server, time_machine, age_minutes, expected):
    code = mail_server.receive_code(user)

    time_machine.move_to(timedelta(minutes=age_minutes))

    assert read_error(verify_code(user, code)) == expected


def test_code_stays_valid_after_secret_rotation(app, user, mail_server):
    code = mail_server.receive_code(user)

    rotate_secret(app)

    assert verify_code(user, code).status_code == 200


def test_equal_codes_are_stored_as_different_digests(
    user, other_user, mail_server, session_factory, monkeypatch
):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 42)

    codes = {mail_server.receive_code(requester) for requester in (user, other_user)}

    with session_factory.begin() as session:
        digests = set(session.scalars(select(EmailCode.code_digest)))
    assert (codes, len(digests)) == ({"000042"}, 2)


def test_user_with_an_address_cannot_request_a_code(user, mail_server):
    mail_server.link_user(user)

    assert read_error(request_code(user, "lin@example.com")) == (409, "already_linked")


def test_user_linked_by_apple_can_add_an_unused_address(user, mail_server, apple_id):
    apple_id.link_user(user)

    mail_server.link_user(user)

    account = user.get_account()
    assert (account["email"], account["isAppleLinked"]) == (DEFAULT_ADDRESS, True)


def test_user_linked_by_apple_cannot_take_a_used_address(user, other_user, mail_server, apple_id):
    mail_server.link_user(other_user)
    apple_id.link_user(user)

    assert read_error(mail_server.link_user(user)) == (409, "already_linked")
    assert user.get_account()["email"] is None
