from datetime import timedelta

import pytest

from dewcode.accounts.models import Plan
from tests.support.replies import read_error, read_json


def create_favorites(user, favorite_count):
    return [
        read_json(user.update_analysis(user.submit_text(), favorite=True))["id"]
        for _ in range(favorite_count)
    ]


def test_rename_collapses_whitespace(user):
    response = user.update_analysis(user.submit_text(), productName="  Night \n cream ")

    assert read_json(response)["productName"] == "Night cream"


def test_rename_leaves_favorite_unchanged(user):
    [analysis_id] = create_favorites(user, 1)

    assert read_json(user.update_analysis(analysis_id, productName="Serum"))["favorite"] is True


@pytest.mark.parametrize("product_name", ["a" * 81, "Serum\x00"], ids=["81 characters", "NUL"])
def test_invalid_product_name_returns_422(user, product_name):
    response = user.update_analysis(user.submit_text(), productName=product_name)

    assert read_error(response) == (422, "invalid_request")


def test_free_users_sixth_favorite_is_refused(premium_user):
    create_favorites(premium_user, 5)
    sixth_id = premium_user.submit_text()
    premium_user.set_plan(Plan.FREE)

    response = premium_user.update_analysis(sixth_id, favorite=True)

    assert read_error(response) == (403, "favorite_limit_reached")


def test_lapsed_user_keeps_more_than_5_favorites(premium_user):
    create_favorites(premium_user, 6)

    premium_user.set_plan(Plan.FREE)

    assert len(premium_user.list_analyses(favorite=True)["items"]) == 6


@pytest.mark.time_machine("2027-01-15T12:00:00Z")
def test_hidden_favorites_do_not_count_toward_the_limit(premium_user, time_machine):
    create_favorites(premium_user, 5)
    premium_user.set_plan(Plan.FREE)
    time_machine.shift(timedelta(days=31))

    response = premium_user.update_analysis(premium_user.submit_text(), favorite=True)

    assert read_json(response)["favorite"] is True
