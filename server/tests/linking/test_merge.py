"""`user` is an anonymous account on a new phone, who signs in to the account of `linked_user`."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.support.replies import collect_alerts, read_error, read_json


@pytest.fixture
def linked_user(other_user, mail_server):
    read_json(mail_server.link_user(other_user))
    return other_user


def test_scans_of_both_accounts_are_kept(user, linked_user, mail_server):
    expected_ids = {owner.analyze_text()["id"] for owner in (user, linked_user)}

    mail_server.link_user(user)

    assert {item["id"] for item in linked_user.list_analyses()["items"]} == expected_ids


@pytest.mark.usefixtures("linked_user")
def test_anonymous_account_is_deleted(user, mail_server):
    mail_server.link_user(user)

    assert read_error(user.get("/account")) == (401, "unauthorized")


def test_blacklists_are_combined_without_duplicates(user, linked_user, mail_server):
    for owner in (user, linked_user):
        owner.add_to_blacklist(ingredientId="parfum")
        owner.add_to_blacklist(familyId="parabens")
    user.add_to_blacklist(ingredientId="retinol")
    user.add_to_blacklist(familyId="sulfates")

    mail_server.link_user(user)

    entries = read_json(linked_user.get("/blacklist"))
    target_ids = sorted(entry["ingredientId"] or entry["familyId"] for entry in entries)
    assert target_ids == ["parabens", "parfum", "retinol", "sulfates"]


@pytest.mark.parametrize("flag", ["pregnant", "sensitive", "acneProne", "baby"])
@pytest.mark.parametrize("owner_name", ["user", "linked_user"])
def test_profile_flag_of_either_account_stays_on(
    request, user, linked_user, mail_server, owner_name, flag
):
    expected = request.getfixturevalue(owner_name).save_profile(**{flag: True})

    mail_server.link_user(user)

    assert linked_user.get_account()["profile"] == expected


def test_all_scans_get_the_alerts_of_the_combined_account(user, linked_user, mail_server):
    user.save_profile(pregnant=True)
    linked_user.add_to_blacklist(ingredientId="parfum")
    analysis_ids = [owner.analyze_text("Retinol, Parfum")["id"] for owner in (user, linked_user)]

    mail_server.link_user(user)

    alerts = [collect_alerts(analysis) for analysis in map(linked_user.get_analysis, analysis_ids)]
    assert alerts == [{"retinol": ["pregnancy"], "parfum": ["blacklist"]}] * 2


def test_quota_use_is_added(user, linked_user, mail_server):
    for owner in (user, user, linked_user, linked_user):
        owner.submit_text()

    mail_server.link_user(user)

    quota = linked_user.get_quota()
    assert (quota["used"], quota["remaining"]) == (4, 0)


def test_combined_bonus_stays_within_3_a_month(user, linked_user, mail_server):
    for owner in (user, user, linked_user, linked_user):
        owner.post("/quota/rewards")

    mail_server.link_user(user)

    assert linked_user.get_quota()["bonus"] == 3


def test_subscription_moves_to_the_linked_account(user, linked_user, mail_server, app_store):
    app_store.subscribe_user(user)

    mail_server.link_user(user)

    assert linked_user.get_account()["plan"] == "premium"


def test_linked_accounts_subscription_is_kept(user, linked_user, mail_server, app_store):
    app_store.subscribe_user(linked_user)

    mail_server.link_user(user)

    assert linked_user.get_account()["plan"] == "premium"


def test_submission_repeated_after_the_merge_returns_the_first_reply(
    user, linked_user, mail_server
):
    headers = {"Idempotency-Key": "submission-1"}
    first_reply = read_json(user.post_text(headers=headers))

    mail_server.link_user(user)

    assert read_json(linked_user.post_text(headers=headers)) == first_reply


def test_idempotency_key_used_by_both_accounts_does_not_block_the_merge(
    user, linked_user, mail_server
):
    for owner in (user, linked_user):
        owner.post_text(headers={"Idempotency-Key": "submission-1"})

    assert mail_server.link_user(user).status_code == 200


def test_analysis_running_during_the_merge_finishes_with_the_new_owners_alerts(
    user, linked_user, mail_server, fake_reader
):
    linked_user.save_profile(pregnant=True)
    fake_reader.transcript = "Ingredients: Aqua, Glycerin, Retinol"
    fake_reader.on_read = lambda: mail_server.link_user(user)

    analysis = linked_user.run_analysis(user.submit_photo())

    assert (analysis["status"], collect_alerts(analysis)) == ("done", {"retinol": ["pregnancy"]})


def test_analysis_failing_after_the_merge_is_refunded_to_the_new_owner(
    user, linked_user, mail_server, fake_reader
):
    linked_user.analyze_text()
    fake_reader.transcript = ""
    fake_reader.on_read = lambda: mail_server.link_user(user)

    analysis = linked_user.run_analysis(user.submit_photo())

    assert (analysis["errorCode"], linked_user.get_quota()["used"]) == ("no_ingredients", 1)


def test_analysis_charged_last_month_can_be_cancelled_after_the_merge(
    user, linked_user, mail_server, time_machine
):
    time_machine.move_to(datetime(2027, 1, 31, 23, 59, 30, tzinfo=UTC))
    analysis_id = user.submit_text()
    time_machine.shift(timedelta(minutes=1))
    mail_server.link_user(user)

    response = linked_user.post(f"/analyses/{analysis_id}/cancel")

    assert (read_json(response)["status"], linked_user.get_quota()["used"]) == ("cancelled", 0)
