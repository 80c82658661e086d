from tests.support.replies import collect_alerts, list_ingredient_ids, read_error, read_json

TRUNCATED_LIST = "Aqua, Glycerin, Methylisothia, Panthenol"


def create_entries_path(user, text):
    return f"/analyses/{user.analyze_text(text)['id']}/ingredients"


def test_unrecognized_entry_has_the_alerts_of_its_closest_name(user):
    user.save_profile(sensitive=True)

    possible_match = user.analyze_text(TRUNCATED_LIST)["ingredients"][2]["possibleMatch"]

    assert possible_match["ingredient"]["id"] == "methylisothiazolinone"
    assert possible_match["alerts"] == ["sensitive"]


def test_fixing_an_entry_updates_the_score_and_recognized_count(user):
    path = create_entries_path(user, TRUNCATED_LIST)

    analysis = read_json(user.put(f"{path}/2", json={"ingredientId": "methylisothiazolinone"}))

    assert (analysis["score"], analysis["recognizedCount"]) == (81, 4)


def test_fixed_entry_has_no_possible_match(user):
    path = create_entries_path(user, TRUNCATED_LIST)

    analysis = read_json(user.put(f"{path}/2", json={"ingredientId": "squalane"}))

    assert analysis["ingredients"][2]["possibleMatch"] is None


def test_replacing_a_match_replaces_its_alerts(user):
    user.save_profile(pregnant=True, acneProne=True)
    path = create_entries_path(user, "Aqua, Isopropyl Myristate")

    analysis = read_json(user.put(f"{path}/1", json={"ingredientId": "retinol"}))

    assert collect_alerts(analysis) == {"retinol": ["pregnancy"]}


def test_replacing_with_a_listed_ingredient_lists_it_once(user):
    path = create_entries_path(user, "Aqua, Glycerin, Parfum")

    analysis = read_json(user.put(f"{path}/1", json={"ingredientId": "parfum"}))

    assert list_ingredient_ids(analysis) == ["aqua", "parfum"]


def test_added_ingredient_raises_its_alert(user):
    user.save_profile(pregnant=True)
    path = create_entries_path(user, "Aqua, Glycerin")

    analysis = read_json(user.post(path, json={"ingredientId": "retinol"}))

    assert collect_alerts(analysis) == {"retinol": ["pregnancy"]}


def test_adding_a_listed_ingredient_changes_nothing(user):
    path = create_entries_path(user, "Aqua, Glycerin")

    analysis = read_json(user.post(path, json={"ingredientId": "aqua"}))

    assert list_ingredient_ids(analysis) == ["aqua", "glycerin"]


def test_removing_an_entry_restores_its_points(user):
    path = create_entries_path(user, "Aqua, Parfum")

    assert read_json(user.delete(f"{path}/1"))["score"] == 100


def test_removed_position_is_not_reused(user):
    path = create_entries_path(user, "Aqua, Parfum")
    user.delete(f"{path}/1")

    analysis = read_json(user.post(path, json={"ingredientId": "retinol"}))

    assert [entry["position"] for entry in analysis["ingredients"]] == [0, 2]


def test_removing_the_only_recognized_entry_returns_409(user):
    path = create_entries_path(user, "Squalane")

    assert read_error(user.delete(f"{path}/0")) == (409, "last_ingredient")


def test_correction_uses_no_quota(user):
    path = create_entries_path(user, "Aqua, Glycerin")

    read_json(user.post(path, json={"ingredientId": "retinol"}))

    assert user.get_quota()["used"] == 1


def test_unknown_ingredient_returns_404(user):
    path = create_entries_path(user, "Aqua, Glycerin")

    assert read_error(user.post(path, json={"ingredientId": "unknown"})) == (404, "not_found")


def test_unknown_position_returns_404(user):
    path = create_entries_path(user, "Aqua, Glycerin")

    assert read_error(user.delete(f"{path}/7")) == (404, "not_found")


def test_correcting_a_running_analysis_returns_409(user):
    path = f"/analyses/{user.submit_text()}/ingredients"

    response = user.post(path, json={"ingredientId": "retinol"})

    assert read_error(response) == (409, "analysis_not_done")
