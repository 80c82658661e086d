import pytest

from dewcode.blacklist import service
from tests.support.replies import collect_alerts, read_error, read_json


def test_acceptance_7_blacklisted_fragrance_alerts_on_parfum(user):
    fragrance = read_json(user.get("/ingredients", params={"q": "fragrance"}))[0]
    user.add_to_blacklist(ingredientId=fragrance["id"])

    analysis = user.analyze_text("Aqua, Parfum")

    assert collect_alerts(analysis) == {"parfum": ["blacklist"]}


def test_family_entry_alerts_on_each_member(user):
    user.add_to_blacklist(familyId="parabens")

    analysis = user.analyze_text("Aqua, Methylparaben, Propylparaben")

    assert list(collect_alerts(analysis)) == ["methylparaben", "propylparaben"]


def test_new_entry_adds_alerts_to_saved_analyses(user):
    analysis_id = user.analyze_text("Water, Fragrance")["id"]

    user.add_to_blacklist(ingredientId="parfum")

    assert collect_alerts(user.get_analysis(analysis_id)) == {"parfum": ["blacklist"]}


def test_deleted_entry_removes_its_alerts_from_saved_analyses(user):
    entry_id = user.add_to_blacklist(ingredientId="parfum")["id"]
    analysis_id = user.analyze_text("Aqua, Parfum")["id"]

    user.delete(f"/blacklist/{entry_id}")

    assert collect_alerts(user.get_analysis(analysis_id)) == {}


def test_entries_are_listed_newest_first(user):
    older_entry = user.add_to_blacklist(ingredientId="parfum")
    newer_entry = user.add_to_blacklist(familyId="parabens")

    assert read_json(user.get("/blacklist")) == [newer_entry, older_entry]


@pytest.mark.parametrize(
    ("target", "expected_label"),
    [
        ({"ingredientId": "parfum"}, "Fragrance"),
        ({"ingredientId": "methylisothiazolinone"}, "Methylisothiazolinone"),
        ({"familyId": "parabens"}, "Parabens"),
    ],
)
def test_label_is_the_name_that_shoppers_know(user, target, expected_label):
    assert user.add_to_blacklist(**target)["label"] == expected_label


def test_repeated_entry_returns_the_existing_one(user):
    entry = user.add_to_blacklist(ingredientId="parfum")

    assert user.add_to_blacklist(ingredientId="parfum") == entry


@pytest.mark.parametrize("target", [{}, {"ingredientId": "parfum", "familyId": "parabens"}])
def test_entry_without_exactly_one_target_returns_422(user, target):
    assert read_error(user.post("/blacklist", json=target)) == (422, "invalid_request")


@pytest.mark.parametrize("target", [{"ingredientId": "unknown"}, {"familyId": "unknown"}])
def test_unknown_target_returns_404(user, target):
    assert read_error(user.post("/blacklist", json=target)) == (404, "not_found")


def test_entry_over_the_size_limit_returns_blacklist_full(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_BLACKLIST_SIZE", 1)
    user.add_to_blacklist(ingredientId="parfum")

    response = user.post("/blacklist", json={"ingredientId": "retinol"})

    assert read_error(response) == (422, "blacklist_full")
