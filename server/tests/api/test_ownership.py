import pytest

from tests.support.replies import read_error, read_json


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"favorite": True}),
        ("DELETE", "", None),
        ("POST", "/cancel", None),
        ("POST", "/ingredients", {"ingredientId": "retinol"}),
        ("PUT", "/ingredients/0", {"ingredientId": "retinol"}),
        ("DELETE", "/ingredients/0", None),
    ],
)
def test_other_users_analysis_returns_404(user, other_user, method, path_suffix, body):
    analysis_id = other_user.analyze_text()["id"]

    response = user.request(method, f"/analyses/{analysis_id}{path_suffix}", json=body)

    assert read_error(response) == (404, "not_found")


def test_history_omits_other_users_analyses(user, other_user):
    other_user.analyze_text()

    assert user.list_analyses()["items"] == []


def test_blacklist_omits_other_users_entries(user, other_user):
    other_user.add_to_blacklist(ingredientId="parfum")

    assert read_json(user.get("/blacklist")) == []


def test_deleting_other_users_blacklist_entry_returns_404(user, other_user):
    entry_id = other_user.add_to_blacklist(ingredientId="parfum")["id"]

    assert read_error(user.delete(f"/blacklist/{entry_id}")) == (404, "not_found")
