from datetime import timedelta

import pytest

from dewcode.accounts.models import Plan
from tests.support.replies import read_error, read_json

pytestmark = pytest.mark.time_machine("2027-01-15T12:00:00Z")


def list_ids(page):
    return [analysis["id"] for analysis in page["items"]]


def create_named_analysis(user, product_name):
    return read_json(user.update_analysis(user.submit_text(), productName=product_name))["id"]


def test_history_lists_finished_and_running_analyses_newest_first(user):
    finished_id = user.analyze_text()["id"]
    running_id = user.submit_text()

    assert list_ids(user.list_analyses()) == [running_id, finished_id]


def test_history_omits_failed_and_cancelled_analyses(user):
    user.analyze_text("Apply every evening")
    user.post(f"/analyses/{user.submit_text()}/cancel")

    assert user.list_analyses()["items"] == []


def test_history_item_equals_the_single_analysis(user):
    analysis = user.analyze_text("Aqua, Parfum")

    assert user.list_analyses()["items"] == [analysis]


def test_cursor_continues_after_the_previous_page(user):
    oldest_id, *_ = [user.submit_text() for _ in range(3)]
    cursor = user.list_analyses(limit=2)["nextCursor"]

    last_page = user.list_analyses(limit=2, cursor=cursor)

    assert (list_ids(last_page), last_page["nextCursor"]) == ([oldest_id], None)


def test_malformed_cursor_returns_422(user):
    response = user.get("/analyses", params={"cursor": "é"})

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("query", ["nuit", "CREME", " nuit  crème ", "l'eau", "leau"])
def test_search_ignores_case_accents_apostrophes_and_word_order(user, query):
    expected_id = create_named_analysis(user, "L’Eau Crème de Nuit")
    create_named_analysis(user, "Day lotion")

    assert list_ids(user.list_analyses(q=query)) == [expected_id]


@pytest.mark.parametrize("character", ["%", "_", "\\", "🧴"])
def test_search_matches_special_characters_literally(user, character):
    expected_id = create_named_analysis(user, f"Serum {character}")
    create_named_analysis(user, "Day lotion")

    assert list_ids(user.list_analyses(q=character)) == [expected_id]


def test_favorite_filter_lists_only_favorites(user):
    favorite_id = user.submit_text()
    user.update_analysis(favorite_id, favorite=True)
    user.submit_text()

    assert list_ids(user.list_analyses(favorite=True)) == [favorite_id]


def test_free_history_hides_and_counts_analyses_older_than_30_days(user, time_machine):
    user.analyze_text()
    time_machine.shift(timedelta(days=2))
    recent_id = user.analyze_text()["id"]
    time_machine.shift(timedelta(days=29))

    page = user.list_analyses()

    assert (list_ids(page), page["hiddenCount"]) == ([recent_id], 1)


def test_hidden_analysis_returns_404(user, time_machine):
    analysis_id = user.analyze_text()["id"]
    time_machine.shift(timedelta(days=31))

    assert read_error(user.get(f"/analyses/{analysis_id}")) == (404, "not_found")


def test_upgrade_shows_hidden_analyses_again(user, time_machine):
    analysis_id = user.analyze_text()["id"]
    time_machine.shift(timedelta(days=31))

    user.set_plan(Plan.PREMIUM)

    assert list_ids(user.list_analyses()) == [analysis_id]
