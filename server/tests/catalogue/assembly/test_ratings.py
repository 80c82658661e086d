import json
from pathlib import Path

import pytest

from dewcode.scoring.ratings import RiskLevel

CASES_PATH = Path(__file__).with_name("ingredient_ratings.jsonl")
RATING_CASES = [json.loads(line) for line in CASES_PATH.read_text("utf-8").splitlines()]
MAX_REASON_LENGTH = 50


def describe_ratings(entry):
    return {
        "riskLevel": entry.risk_level,
        "comedogenic": entry.comedogenic,
        "sensitizer": entry.sensitizer_reason is not None,
        "pregnancyCaution": entry.pregnancy_reason is not None,
        "babyCaution": entry.baby_reason is not None,
        "sensitiveCaution": entry.sensitive_reason is not None,
    }


def list_reasons(entry):
    cautions = [entry.pregnancy_reason, entry.baby_reason, entry.sensitive_reason]
    return list(filter(None, [entry.risk_reason, entry.sensitizer_reason, *cautions]))


@pytest.mark.parametrize("case", RATING_CASES, ids=lambda case: case["name"])
def test_ingredient_has_the_expected_ratings(get_entry, case):
    ratings = describe_ratings(get_entry(case["name"]))

    assert {field: ratings[field] for field in case["expected"]} == case["expected"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [("CBD", True), ("Cannabis Sativa Leaf Extract", True), ("Hemp Seed Oil", False)],
)
def test_only_cannabinoid_sources_have_a_pregnancy_caution(get_entry, name, expected):
    assert describe_ratings(get_entry(name))["pregnancyCaution"] is expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Lilial", ("eu",)),
        ("Sodium Isobutylparaben", ("eu",)),
        ("Cyclotetrasiloxane", ("eu",)),
        ("Pentetic Acid", ("eu",)),
        ("Tagetes Erecta Flower Extract", ("eu",)),
        ("DEA-Cetyl Phosphate", ("eu",)),
        ("4-Methylbenzylidene Camphor", ("eu",)),
        ("Rhododendrol", ("taiwan",)),
        ("Thimerosal", ("japan",)),
        ("Boric Acid", ("eu", "taiwan", "japan")),
    ],
)
def test_prohibited_ingredient_names_its_jurisdictions(get_entry, name, expected):
    assert get_entry(name).prohibited_in == expected


@pytest.mark.parametrize(
    "name",
    [
        "C15-19 Alkane",
        "Isobutane",
        "Citrus Limon Peel Oil",
        "Cyclomethicone",
        "Acrylates/VP Crosspolymer",
        "CI 42053",
        "Ficus Carica Extract",
        "Colloidal Gold",
        "Sodium Hydroxymethylglycinate",
        "Laurus Nobilis Leaf Extract",
        "Melia Azadirachta Leaf Extract",
        "rh-Oligopeptide-1",
        "Barium Sulfate",
        "Bismuth Oxychloride",
        "Hydrochloric Acid",
    ],
)
def test_conditional_or_unrelated_ban_is_not_high_risk(get_entry, name):
    assert get_entry(name).risk_level is not RiskLevel.HIGH


@pytest.mark.parametrize(
    "name",
    [
        "Retinaldehyde",
        "Retinyl Linoleate",
        "Retinyl Retinoate",
        "Sodium Retinoyl Hyaluronate",
        "Methoxy PEG-12 Retinamide",
        "Retinoxytrimethylsilane",
        "Vitamin A Palmitate",
        "Isotretinoin",
        "Tazarotene",
        "视黄醇",
        "레티놀",
    ],
)
def test_retinoid_has_a_pregnancy_caution(get_entry, name):
    assert get_entry(name).pregnancy_reason is not None


@pytest.mark.parametrize(
    "name",
    ["Phloretin", "Hesperetin", "Bakuchiol", "Benzyl Salicylate", "Eclipta Prostrata Extract"],
)
def test_similar_name_has_no_pregnancy_caution(get_entry, name):
    assert get_entry(name).pregnancy_reason is None


@pytest.mark.parametrize(
    "name",
    [
        "Lavender Oil",
        "Citrus Bergamia Fruit Oil",
        "Lemon Essential Oil",
        "Tea Tree Oil",
        "Bronopol",
        "Lanolin",
    ],
)
def test_contact_allergen_is_a_sensitizer(get_entry, name):
    assert get_entry(name).sensitizer_reason is not None


@pytest.mark.parametrize("name", ["Tocopherol", "Methylparaben", "BHT", "Carbomer", "Rosehip Oil"])
def test_rare_allergen_is_not_a_sensitizer(get_entry, name):
    assert get_entry(name).sensitizer_reason is None


@pytest.mark.parametrize("name", ["Beta-Carotene", "Zinc Oxide", "Citric Acid", "Methylparaben"])
def test_mild_relative_of_a_flagged_group_has_no_baby_caution(get_entry, name):
    assert get_entry(name).baby_reason is None


@pytest.mark.parametrize("name", ["Aqua", "Sodium Chloride", "Algae Extract"])
def test_ingredient_without_a_supported_grade_is_not_rated(get_entry, name):
    assert get_entry(name).comedogenic is None


@pytest.mark.parametrize(
    ("name", "expected"), [("Madecassoside", True), ("Glycerin", False), ("Aqua", False)]
)
def test_limited_data_marks_ingredients_without_a_review(get_entry, name, expected):
    assert get_entry(name).limited_data is expected


def test_every_sensitizer_has_a_sensitive_skin_caution(catalogue):
    sensitizers = [entry for entry in catalogue.entries if entry.sensitizer_reason]

    assert [entry.id for entry in sensitizers if not entry.sensitive_reason] == []


def test_every_rating_has_a_citation(catalogue):
    rated_entries = filter(list_reasons, catalogue.entries)

    assert [entry.id for entry in rated_entries if not entry.citations] == []


def test_every_reason_fits_on_one_line(catalogue):
    reasons = {reason for entry in catalogue.entries for reason in list_reasons(entry)}

    assert [reason for reason in reasons if len(reason) > MAX_REASON_LENGTH] == []
