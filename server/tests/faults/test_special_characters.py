import base64
import json

import pytest

from tests.faults.final_state import ONE_CHARGED_RESULT, read_final_state
from tests.support.replies import list_ingredient_ids, read_error


@pytest.mark.parametrize(
    "path", ["/analyses?q=a%00", "/analyses?cursor=%00", "/ingredients?q=a%00", "/ingredients/a%00"]
)
def test_nul_in_a_url_returns_422(user, path):
    assert read_error(user.get(path)) == (422, "invalid_request")


@pytest.mark.parametrize("field_name", ["ingredientId", "familyId"])
def test_nul_in_a_blacklist_target_returns_422(user, field_name):
    response = user.post("/blacklist", json={field_name: "a\x00"})

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("ingredient_id", ["%25", "aqu_", "🧴"])
def test_special_characters_in_an_ingredient_id_return_404(user, ingredient_id):
    assert read_error(user.get(f"/ingredients/{ingredient_id}")) == (404, "not_found")


@pytest.mark.parametrize(
    "product_name",
    ["🧴" * 80, "👩\u200d🔬 10% serum_2", "%(name)s {0} \\u0000 \"a'"],
    ids=["80 emoji", "wildcards", "placeholders"],
)
def test_product_name_is_stored_as_typed(user, product_name):
    analysis_id = user.submit_text()

    user.update_analysis(analysis_id, productName=product_name)

    assert user.get_analysis(analysis_id)["productName"] == product_name


@pytest.mark.parametrize(
    "characters", ["🧴", "%_", "&#0;", "&#xD83D;", "\\u0000", '{"}', "\uffff\x1b"], ids=ascii
)
def test_special_characters_in_an_entry_keep_the_other_ingredients(user, characters):
    analysis = user.analyze_text(f"Aqua, Zorblax{characters}complex, Retinol")

    assert {"aqua", "retinol"} <= set(list_ingredient_ids(analysis))


@pytest.mark.parametrize("character", ["\x00", "\ud83d"], ids=["NUL", "lone surrogate"])
def test_transcript_with_an_unstorable_character_is_analyzed(
    user, pipeline, fake_reader, character
):
    fake_reader.transcript = f"Ingredients: Aqua, Zorblax{character}complex, Glycerin, Retinol"

    user.submit_photo()

    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_cursor_with_an_extreme_time_returns_a_page(user, timestamp):
    cursor = base64.urlsafe_b64encode(json.dumps([timestamp, user.id]).encode()).decode()

    assert user.list_analyses(cursor=cursor)["items"] == []
