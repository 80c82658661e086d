import pytest

from dewcode.scoring.ratings import RiskLevel, is_highlighted_red
from dewcode.scoring.score import (
    Deduction,
    DeductionReason,
    calculate_deductions,
    calculate_score,
    get_score_band,
    is_partly_read,
)
from tests.support.ingredients import create_ingredient


@pytest.mark.parametrize(
    ("ratings", "expected_score"),
    [
        ({}, 100),
        ({"risk_level": RiskLevel.HIGH}, 85),
        ({"risk_level": RiskLevel.MODERATE}, 95),
        ({"comedogenic": 2}, 100),
        ({"comedogenic": 3}, 97),
        ({"sensitizer_reason": "Allergen"}, 96),
        ({"risk_level": RiskLevel.HIGH, "comedogenic": 5, "sensitizer_reason": "Allergen"}, 78),
    ],
)
def test_score_subtracts_every_deduction_of_an_ingredient(ratings, expected_score):
    assert calculate_score([create_ingredient(**ratings)]) == expected_score


def test_repeated_ingredient_counts_once():
    ingredient = create_ingredient(risk_level=RiskLevel.HIGH)

    assert calculate_score([ingredient, ingredient]) == 85


def test_score_is_clamped_at_0():
    ingredients = [create_ingredient(str(index), risk_level=RiskLevel.HIGH) for index in range(7)]

    assert calculate_score(ingredients) == 0


def test_breakdown_groups_deductions_by_reason():
    ingredients = [
        create_ingredient("parfum", risk_level=RiskLevel.MODERATE, sensitizer_reason="Allergen"),
        create_ingredient("linalool", sensitizer_reason="Allergen"),
    ]

    assert calculate_deductions(ingredients) == [
        Deduction(DeductionReason.MODERATE_RISK, ingredient_count=1, points=5),
        Deduction(DeductionReason.SENSITIZER, ingredient_count=2, points=8),
    ]


@pytest.mark.parametrize(
    ("score", "expected_band"),
    [(100, "good"), (80, "good"), (79, "caution"), (50, "caution"), (49, "poor"), (0, "poor")],
)
def test_band_boundaries(score, expected_band):
    assert get_score_band(score) == expected_band


@pytest.mark.parametrize(("recognized_count", "expected"), [(69, True), (70, False)])
def test_list_under_70_percent_recognized_is_partly_read(recognized_count, expected):
    assert is_partly_read(recognized_count=recognized_count, entry_count=100) is expected


@pytest.mark.parametrize(
    ("ratings", "expected"),
    [
        ({"sensitizer_reason": "Allergen"}, True),
        ({"comedogenic": 3}, True),
        ({"comedogenic": 2}, False),
        ({"risk_level": RiskLevel.HIGH}, False),
    ],
)
def test_only_sensitizers_and_comedogenic_ingredients_are_red(ratings, expected):
    assert is_highlighted_red(create_ingredient(**ratings)) is expected
