"""The general score of an ingredient list."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum

from dewcode.scoring.ratings import IngredientRatings, RiskLevel, is_comedogenic, is_sensitizer

MIN_SCORE = 0
MAX_SCORE = 100
MIN_GOOD_SCORE = 80
MIN_CAUTION_SCORE = 50
MIN_RECOGNIZED_PERCENT = 70


class ScoreBand(StrEnum):
    GOOD = "good"
    CAUTION = "caution"
    POOR = "poor"


class DeductionReason(StrEnum):
    HIGH_RISK = "high_risk"
    MODERATE_RISK = "moderate_risk"
    SENSITIZER = "sensitizer"
    COMEDOGENIC = "comedogenic"


DEDUCTION_POINTS = {
    DeductionReason.HIGH_RISK: 15,
    DeductionReason.MODERATE_RISK: 5,
    DeductionReason.SENSITIZER: 4,
    DeductionReason.COMEDOGENIC: 3,
}


@dataclass(frozen=True)
class Deduction:
    reason: DeductionReason
    ingredient_count: int
    points: int


def list_deduction_reasons(ingredient: IngredientRatings) -> list[DeductionReason]:
    conditions = {
        DeductionReason.HIGH_RISK: ingredient.risk_level is RiskLevel.HIGH,
        DeductionReason.MODERATE_RISK: ingredient.risk_level is RiskLevel.MODERATE,
        DeductionReason.SENSITIZER: is_sensitizer(ingredient),
        DeductionReason.COMEDOGENIC: is_comedogenic(ingredient),
    }
    return [reason for reason, applies in conditions.items() if applies]


def calculate_deductions(ingredients: Iterable[IngredientRatings]) -> list[Deduction]:
    """Return the score breakdown. An ingredient counts once, however often it is listed."""
    ingredients_by_id = {ingredient.id: ingredient for ingredient in ingredients}
    counts = Counter(
        reason
        for ingredient in ingredients_by_id.values()
        for reason in list_deduction_reasons(ingredient)
    )
    return [
        Deduction(reason, counts[reason], counts[reason] * points)
        for reason, points in DEDUCTION_POINTS.items()
        if counts[reason]
    ]


def calculate_score(ingredients: Iterable[IngredientRatings]) -> int:
    deducted_points = sum(deduction.points for deduction in calculate_deductions(ingredients))
    return max(MIN_SCORE, MAX_SCORE - deducted_points)


def get_score_band(score: int) -> ScoreBand:
    if score >= MIN_GOOD_SCORE:
        return ScoreBand.GOOD
    if score >= MIN_CAUTION_SCORE:
        return ScoreBand.CAUTION
    return ScoreBand.POOR


def is_partly_read(*, recognized_count: int, entry_count: int) -> bool:
    return recognized_count * 100 < entry_count * MIN_RECOGNIZED_PERCENT
