import pytest

from tests.support.replies import read_error, read_json


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [("NIACIN", "niacin"), ("fragrance", "parfum"), ("phenoxyethnol", "phenoxyethanol")],
)
def test_search_ranks_the_best_match_first(user, query, expected_id):
    assert read_json(user.get("/ingredients", params={"q": query}))[0]["id"] == expected_id


def test_search_returns_at_most_limit_results(user):
    assert len(read_json(user.get("/ingredients", params={"q": "sodium", "limit": 3}))) == 3


@pytest.mark.parametrize("query", ["", "%", "_", "🧴"])
def test_search_without_letters_returns_nothing(user, query):
    assert read_json(user.get("/ingredients", params={"q": query})) == []


def test_free_users_card_has_no_deep_text_or_advice(user):
    card = read_json(user.get("/ingredients/retinol"))

    assert (card["deepText"], card["pregnancyAdvice"], card["sensitiveAdvice"]) == (None,) * 3


def test_free_users_card_has_the_reason_for_a_flag(user, catalogue):
    [retinol] = [entry for entry in catalogue.entries if entry.id == "retinol"]

    card = read_json(user.get("/ingredients/retinol"))

    assert (card["pregnancyCaution"], card["pregnancyReason"]) == (True, retinol.pregnancy_reason)


def test_premium_users_card_has_deep_text_and_advice(premium_user, catalogue):
    [retinol] = [entry for entry in catalogue.entries if entry.id == "retinol"]

    card = read_json(premium_user.get("/ingredients/retinol"))

    assert card["deepText"] == retinol.deep_text
    assert card["pregnancyAdvice"] == retinol.pregnancy_advice


def test_unknown_ingredient_returns_404(user):
    assert read_error(user.get("/ingredients/unknown")) == (404, "not_found")


def test_family_lists_its_most_frequent_members(user):
    families = {family["id"]: family for family in read_json(user.get("/ingredient-families"))}

    assert families["parabens"]["exampleNames"][0] == "Methylparaben"
