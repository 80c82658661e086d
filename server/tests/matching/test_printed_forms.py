import pytest


@pytest.mark.parametrize(
    ("printed_name", "expected_id"),
    [
        ("Zinc Oxide (nano)", "zinc-oxide"),
        ("Organic Aloe Barbadensis Leaf Juice*", "aloe-barbadensis-leaf-juice"),
        ("Glycerin (plant origin)", "glycerin"),
        ("Glycerin (palm free)", "glycerin"),
        ("Cetyl Alcohol (from Coconut Oil)", "cetyl-alcohol"),
        ("Niacinamide 10%", "niacinamide"),
        ("Niacinamide-10%", "niacinamide"),
        ("0.3% Retinol", "retinol"),
        ("Panthenol (10,000 ppm)", "panthenol"),
        ("Rubus Idaeus (Organic Red Raspberry) Seed Oil", "rubus-idaeus-seed-oil"),
        ("Ricinus Communis Ricin) Seed Oil", "ricinus-communis-seed-oil"),
        ("Shea (Butyrospermum Parkii) Butter", "butyrospermum-parkii-butter"),
        ("Tocopheryl Acetate (Vitamin E)", "tocopheryl-acetate"),
        ("Vitamin A (Retinyl Palmitate)", "retinyl-palmitate"),
        ("Salicylic Acid (BHA)", "salicylic-acid"),
        ("BHA (Salicylic Acid)", "salicylic-acid"),
        ("Alcohol 70% v/v", "alcohol"),
        ("PEG-8¹", "peg-8"),
        ("C.I. 19140", "ci-19140"),
        ("Citrus Grandis Peel Oil / Grapefruit Peel Oil", "citrus-grandis-peel-oil"),
        ("Kaolin/Argile Blanche", "kaolin"),
        ("Iron Oxides (CI 77492)", "ci-77492"),
        ("FD&amp;C Yellow 5", "ci-19140"),
        ("Gly\xadcerin", "glycerin"),
        ("Sodium\xa0Benzoate", "sodium-benzoate"),
        ("ＢＨＴ", "bht"),
        ("Encapsulated Retinol", "retinol"),
        ("Phenoxyethanol <ILN12345>", "phenoxyethanol"),
        ("Retinol <1%", "retinol"),
        ("Sodium Sulphite", "sodium-sulfite"),
        ("Palmitato de retinila", "retinyl-palmitate"),
        ("Limonène", "limonene"),
        ("Сitrаl", "citral"),
    ],
)
def test_printed_form_gives_one_ingredient(match_text, printed_name, expected_id):
    assert match_text(f"Aqua, {printed_name}, Urea") == ["aqua", expected_id, "urea"]


@pytest.mark.parametrize(
    "text",
    [
        "aqua glycerin retinol",
        "Aqua, glycerin and retinol",
        "Aqua + Glycerin & Retinol",
        "Water / Glycerin / Retinol",
        "Aqua (and) Glycerin (and) Retinol",
        "Aqua (Glycerin, Retinol)",
        "1. Aqua\n2. Glycerin\n3. Retinol",
        "- Aqua\r\n- Glycerin\r\n- Retinol",
        '"Aqua","Glycerin","Retinol"',
        "\ufeffAqua\tGlycerin\tRetinol",
    ],
)
def test_list_style_gives_the_same_ingredients(match_text, text):
    assert match_text(text) == ["aqua", "glycerin", "retinol"]


@pytest.mark.parametrize(
    ("printed_name", "expected_id"),
    [
        ("水楊酸", "salicylic-acid"),
        ("聚二甲基矽氧烷", "dimethicone"),
        ("牡丹根萃取", "paeonia-suffruticosa-root-extract"),
        ("牡丹根萃取液", "paeonia-suffruticosa-root-extract"),
        ("积雪草（CENTELLA ASIATICA）提取物", "centella-asiatica-extract"),
        ("에틸헥실메톡시신나메이트", "ethylhexyl-methoxycinnamate"),
        ("메칠아이소치아졸리논", "methylisothiazolinone"),
        ("나이아신아마이드(20,000ppm)", "niacinamide"),
        ("ｸﾞﾘｾﾘﾝ", "glycerin"),
        ("フエノキシ工タノ一ル", "phenoxyethanol"),
        ("ジメチコン", "dimethicone"),
        ("シメチコン", "simethicone"),
    ],
)
def test_asian_name_gives_its_inci_ingredient(match_text, printed_name, expected_id):
    assert match_text(f"水、{printed_name}") == ["aqua", expected_id]


@pytest.mark.parametrize(
    ("text", "expected_id"), [("グリセリン、黄5", "ci-15985"), ("甘油、黄5", "ci-19140")]
)
def test_colorant_number_follows_the_language_of_the_list(match_text, text, expected_id):
    assert match_text(text) == ["glycerin", expected_id]


def test_acronym_in_a_bracketed_list_is_an_ingredient(match_text):
    assert match_text("Parfum (BHT, Limonene)") == ["parfum", "bht", "limonene"]


@pytest.mark.parametrize("blend", ["Methylchloroisothiazolinone/MIT", "MCI/MIT"])
def test_slash_joined_blend_keeps_both_ingredients(match_text, blend):
    assert match_text(blend) == ["methylchloroisothiazolinone", "methylisothiazolinone"]


def test_bare_numbers_after_a_colorant_are_colorants(match_text):
    assert match_text("Talc, CI 77491, 77492") == ["talc", "ci-77491", "ci-77492"]


def test_postal_code_is_not_a_colorant(match_text):
    assert "ci-77491" not in match_text("Aqua, Glycerin, Urea. Katy, TX 77491")


def test_names_without_spaces_or_commas_are_divided(match_photos):
    result = match_photos("INGREDIENTS:AQUACETEARYLALCOHOLPARFUMBHTLIMONENE")

    assert result == ["aqua", "cetearyl-alcohol", "parfum", "bht", "limonene"]


def test_name_wrapped_over_three_narrow_lines_stays_whole(match_photos):
    result = match_photos("Ingredients: Aqua,\nPEG-40\nHydrogenated\nCastor Oil, Urea")

    assert result == ["aqua", "peg-40-hydrogenated-castor-oil", "urea"]


def test_comma_inside_a_name_does_not_join_the_lines_around_it(match_text):
    result = match_text("PEG-8\nDimethicone\n1,2-Hexanediol")

    assert result == ["peg-8", "dimethicone", "1-2-hexanediol"]


def test_raw_text_is_what_was_printed(matcher):
    entries = matcher.match_typed_text("GLYCERlN, Zea Mays (Corn)\nStarch")

    assert [entry.raw_text for entry in entries] == ["GLYCERlN", "Zea Mays (Corn) Starch"]
