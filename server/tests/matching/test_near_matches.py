import pytest


@pytest.mark.parametrize(
    ("printed_name", "expected_id"),
    [
        ("Gylcerin", "glycerin"),
        ("Xantham Gum", "xanthan-gum"),
        ("Methylisothiozolinone", "methylisothiazolinone"),
        ("Phenoxyethano", "phenoxyethanol"),
        ("Ceteayl Alcohol", "cetearyl-alcohol"),
        ("Simmondsia Chinesis (Jojoba) Seed Oil", "simmondsia-chinensis-seed-oil"),
    ],
)
def test_typing_error_is_corrected(match_text, printed_name, expected_id):
    assert match_text(f"Aqua, {printed_name}, Urea") == ["aqua", expected_id, "urea"]


@pytest.mark.parametrize(
    ("printed_name", "expected_id"),
    [
        ("CLYCERYL SIEARAIE", "glyceryl-stearate"),
        ("Sodiurn Saccharin", "sodium-saccharin"),
        ("Polysorbate B0", "polysorbate-80"),
        ("Sodium. Benzoate", "sodium-benzoate"),
        ("C42051", "ci-42051"),
        ("Cety/ Alcohol", "cetyl-alcohol"),
        ("氢氯化钠", "sodium-hydroxide"),
    ],
)
def test_recognition_error_is_corrected(match_photos, printed_name, expected_id):
    assert match_photos(f"Ingredients: Aqua, {printed_name}, Urea") == ["aqua", expected_id, "urea"]


@pytest.mark.parametrize(
    "printed_name",
    [
        pytest.param("Polyquaternium-999", id="other number"),
        pytest.param("PEG-1001 Stearate", id="longer number"),
        pytest.param("CI 77490", id="other colorant number"),
        pytest.param("Vitamin Q", id="other letter"),
        pytest.param("Xyzzyl Alcohol", id="ends with a name"),
        pytest.param("Sodium Hyaluronate Xyzzate", id="begins with a name"),
        pytest.param("Hydrolyzed Bakuchiol", id="chemical modifier"),
        pytest.param("Zinc Betaine", id="two names"),
        pytest.param("Dimethicone/Xyzzyl Copolymer", id="copolymer of a name"),
        pytest.param("Sodium Dibenzoate", id="multiplying prefix"),
        pytest.param("Leaf Extract", id="valid word near another"),
        pytest.param("Sodium Laure", id="cut name near a shorter one"),
        pytest.param("某某乙醇", id="Chinese name that ends with a name"),
        pytest.param("가나다에탄올", id="Korean name that ends with a name"),
    ],
)
def test_near_match_stays_unrecognized(match_text, printed_name):
    assert match_text(f"Aqua, {printed_name}, Urea") == ["aqua", f"?{printed_name}", "urea"]


def test_similar_valid_names_stay_distinct(match_text):
    result = match_text("Ethylparaben, Methylparaben, Retinal, Retinol, Squalene")

    assert result == ["ethylparaben", "methylparaben", "retinal", "retinol", "squalene"]


def test_separated_names_are_not_joined_into_a_third(match_text):
    assert match_text("Copper, Tripeptide-1") == ["copper", "tripeptide-1"]


def test_names_cut_by_the_top_and_bottom_of_a_photo_are_unrecognized(match_photos):
    result = match_photos("Glycol, Urea, Talc,\nMica, Parfum, Zinc")

    assert result[:6] == ["?Glycol", "urea", "talc", "mica", "parfum", "?Zinc"]


def test_frequent_name_is_not_joined_with_a_cut_entry(match_photos):
    result = match_photos("Ingredients: Methylparaben, Sodium")

    assert result[:2] == ["methylparaben", "?Sodium"]


def test_end_of_a_name_cut_on_the_previous_line_is_not_a_match(match_photos):
    assert "alcohol" not in match_photos("Ingredients: Aqua, Ce\nAlcohol, Urea")


@pytest.mark.parametrize(
    ("printed_name", "expected_id"),
    [
        ("Methylisothiaz", "methylisothiazolinone"),
        ("Methylis", "methylisothiazolinone"),
        ("Butylphen", "butylphenyl-methylpropional"),
        ("Retnyl Palm", "retinyl-palmitate"),
        ("Time-Release Retinol", "retinol"),
        ("Xqzwvk", None),
        ("Sodium", None),
        ("Xyzzy Leaf Extract", None),
    ],
)
def test_unrecognized_entry_names_only_a_plausible_ingredient(matcher, printed_name, expected_id):
    _, entry = matcher.match_typed_text(f"Aqua, {printed_name}")

    assert (entry.ingredient_id, entry.closest_ingredient_id) == (None, expected_id)


def test_free_from_claim_inside_a_list_is_not_a_possible_match(matcher):
    *_, entry = matcher.match_typed_text("Aqua, Glycerin, Fragrance free")

    assert (entry.ingredient_id, entry.closest_ingredient_id) == (None, None)
