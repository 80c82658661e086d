import pytest

from dewcode.matching.search import IngredientSearch


@pytest.fixture(scope="module")
def ingredient_search(catalogue):
    return IngredientSearch(catalogue.entries)


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        pytest.param("retinal", "retinal", id="exact name before frequent ones"),
        pytest.param("gly", "glycerin", id="most frequent completion"),
        pytest.param("FRAGRANCE", "parfum", id="alias"),
        pytest.param("shea", "butyrospermum-parkii-butter", id="common name"),
        pytest.param("glycérin", "glycerin", id="accent"),
        pytest.param("niacinimide", "niacinamide", id="typing error"),
        pytest.param("retniol", "retinol", id="swapped letters"),
        pytest.param("sod hyal", "sodium-hyaluronate", id="word prefixes"),
        pytest.param("parkii", "butyrospermum-parkii-butter", id="inner word"),
        pytest.param("Sod um Hyalu", "sodium-hyaluronate", id="garbled text"),
        pytest.param("Retnyl Palm", "retinyl-palmitate", id="misspelled prefix"),
        pytest.param("Encapsulated Retinol", "retinol", id="name with another word"),
        pytest.param("水楊酸", "salicylic-acid", id="Traditional Chinese"),
        pytest.param("나이아신아", "niacinamide", id="Korean prefix"),
    ],
)
def test_best_result_is_first(ingredient_search, query, expected_id):
    assert ingredient_search.find_ingredient_ids(query, 5)[0] == expected_id


def test_end_of_a_word_finds_its_family(ingredient_search):
    assert {"methylparaben", "propylparaben"} <= set(
        ingredient_search.find_ingredient_ids("paraben", 10)
    )


@pytest.mark.parametrize("query", ["", "  ", "%_", "qzxwvk", "asdfghjkl", "hello world", "\ud800"])
def test_nonsense_finds_nothing(ingredient_search, query):
    assert ingredient_search.find_ingredient_ids(query, 5) == []


def test_limit_counts_distinct_ingredients(ingredient_search):
    assert len(set(ingredient_search.find_ingredient_ids("yellow", 7))) == 7
