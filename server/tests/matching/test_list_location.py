import pytest

DRUG_FACTS_PANEL = """Drug Facts
Active ingredients Purpose
Avobenzone 3%.......Sunscreen
Oxybenzone 6%.......Sunscreen
Uses helps prevent sunburn
Warnings For external use only. Do not use with retinol.
Inactive ingredients water, glycerin, fragrance
Questions? Call us"""


@pytest.mark.parametrize(
    "transcript",
    [
        "",
        "Retinol Night Serum",
        "RETINOL\nNight Serum\n\n30 ml",
        "Niacinamide 10% + Zinc 1%",
        "Retinol + Hyaluronic Acid + Niacinamide + Vitamin C",
        "Made with natural ingredients\nRetinol",
        "Key ingredients: Retinol, Squalane",
        "Enriched with shea butter, glycerin, panthenol,\nsqualane and vitamin E",
        "Ingredients: Xyzzium, Qwertol",
    ],
)
def test_photo_without_a_matching_list_gives_nothing(match_photos, transcript):
    assert match_photos(transcript) == []


@pytest.mark.parametrize(
    "heading",
    [
        "Ingredients:",
        "INGREDIENTS\n100%",
        "lngredlenls:",
        "Ingredients/Sudėtis:",
        "Skład:",
        "全成分",
    ],
)
def test_heading_makes_one_ingredient_a_list(match_photos, heading):
    assert match_photos(f"{heading} Squalane") == ["squalane"]


def test_one_typed_name_is_a_list(match_text):
    assert match_text("retinol") == ["retinol"]


def test_product_name_beside_a_list_without_heading_is_dropped(match_photos):
    result = match_photos("RETINOL\n\nAqua, Glycerin, Urea, Parfum.\n\nRETINOL\nNight Serum")

    assert result == ["aqua", "glycerin", "urea", "parfum"]


@pytest.mark.parametrize(
    "claim",
    [
        "Free from parabens, retinol and parfum.",
        "Free from D.E.A, styrene, retinol, parfum, talc and alcohol.",
        "Free from synthetic\nfragrance, alcohol and talc.",
        "Free from:\nParfum\nAlcohol\nRetinol.",
        "Alcohol-free. Fragrance free.",
        "Paraben, alcohol and fragrance free.",
        "Our products do not contain irritants including: styrene, talc, PABA, and parfum.",
        "0% Parfum.",
        "本品不含酒精、香精、水杨酸。",
        "無香料、アルコールフリー。",
        "https://example.com/retinol-cream",
        "Sans parfum, sans talc.",
        "Do not use with retinol, salicylic acid or glycolic acid.",
    ],
)
@pytest.mark.parametrize(
    "template", ["{claim}\nAqua, Glycerin, Urea.", "Aqua, Glycerin, Urea. {claim}"]
)
def test_claim_adds_no_entry(match_text, template, claim):
    assert match_text(template.format(claim=claim)) == ["aqua", "glycerin", "urea"]


def test_drug_facts_panel_gives_active_and_inactive_ingredients(match_photos):
    expected_ids = ["butyl-methoxydibenzoylmethane", "benzophenone-3", "aqua", "glycerin", "parfum"]

    assert match_photos(DRUG_FACTS_PANEL) == expected_ids


def test_active_ingredient_needs_no_heading_before_the_inactive_ones(match_text):
    assert match_text("Zinc Oxide 20%. Inactive ingredients: Aqua") == ["zinc-oxide", "aqua"]


def test_list_in_two_languages_gives_each_ingredient_once(match_photos):
    result = match_photos("Ingredients: Water, Glycerin.\n\nIngrédients : Eau, Glycérine.")

    assert result == ["aqua", "glycerin"]


@pytest.mark.parametrize(
    "other_line", ["Made in Italy", "", "Apply to the face every day of the week"]
)
def test_list_continues_after_a_line_of_another_column(match_photos, other_line):
    result = match_photos(f"Ingredients: Aqua, Glycerin,\n{other_line}\nMethylisothiazolinone.")

    assert result[-1] == "methylisothiazolinone"


@pytest.mark.parametrize(
    "text",
    [
        "Talc, Parfum. May contain: Mica",
        "Talc, Parfum, +/- Mica",
        "Talc, [+/- (Peut contenir) Mica], Parfum",
        "Talc, Parfum. May contain: Mica, Talc",
        "May contain: Talc, Mica. Ingredients: Talc, Parfum",
    ],
)
def test_only_undeclared_ingredients_of_the_block_are_may_contain(matcher, text):
    flags = {entry.ingredient_id: entry.may_contain for entry in matcher.match_typed_text(text)}

    assert flags == {"talc": False, "parfum": False, "mica": True}
