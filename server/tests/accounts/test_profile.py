from tests.support.replies import collect_alerts, read_error


def test_saved_profile_is_returned_with_the_account(user):
    user.save_profile(acneProne=True, baby=True)

    assert user.get_account()["profile"] == {
        "pregnant": False,
        "sensitive": False,
        "acneProne": True,
        "baby": True,
    }


def test_profile_with_a_missing_flag_returns_422(user):
    response = user.put("/account/profile", json={"baby": True})

    assert read_error(response) == (422, "invalid_request")


def test_enabling_a_flag_adds_alerts_to_saved_analyses(user):
    analysis_id = user.analyze_text("Aqua, Retinol")["id"]

    user.save_profile(pregnant=True)

    assert collect_alerts(user.get_analysis(analysis_id)) == {"retinol": ["pregnancy"]}


def test_disabling_a_flag_removes_its_alerts_from_saved_analyses(user):
    user.save_profile(pregnant=True)
    analysis_id = user.analyze_text("Aqua, Retinol")["id"]

    user.save_profile(pregnant=False)

    assert collect_alerts(user.get_analysis(analysis_id)) == {}


def test_profile_change_leaves_other_users_alerts_unchanged(user, other_user):
    user.analyze_text("Aqua, Retinol")
    other_analysis_id = other_user.analyze_text("Aqua, Retinol")["id"]

    user.save_profile(pregnant=True)

    assert collect_alerts(other_user.get_analysis(other_analysis_id)) == {}
