"""The ratings of an ingredient that the score and the alerts depend on."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Protocol

COMEDOGENIC_THRESHOLD = 3


class RiskLevel(StrEnum):
    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"


class IngredientRatings(Protocol):
    """Satisfied by a catalogue entry and by its database row."""

    @property
    def id(self) -> str: ...
    @property
    def family_ids(self) -> Sequence[str]: ...
    @property
    def risk_level(self) -> RiskLevel: ...
    @property
    def comedogenic(self) -> int | None: ...
    @property
    def sensitizer_reason(self) -> str | None: ...
    @property
    def pregnancy_reason(self) -> str | None: ...
    @property
    def baby_reason(self) -> str | None: ...
    @property
    def sensitive_reason(self) -> str | None: ...


def is_comedogenic(ingredient: IngredientRatings) -> bool:
    return ingredient.comedogenic is not None and ingredient.comedogenic >= COMEDOGENIC_THRESHOLD


def is_sensitizer(ingredient: IngredientRatings) -> bool:
    return ingredient.sensitizer_reason is not None


def is_highlighted_red(ingredient: IngredientRatings) -> bool:
    return is_sensitizer(ingredient) or is_comedogenic(ingredient)


def has_same_ratings(first: IngredientRatings, second: IngredientRatings) -> bool:
    return (
        set(first.family_ids) == set(second.family_ids)
        and first.risk_level == second.risk_level
        and first.comedogenic == second.comedogenic
        and first.sensitizer_reason == second.sensitizer_reason
        and first.pregnancy_reason == second.pregnancy_reason
        and first.baby_reason == second.baby_reason
        and first.sensitive_reason == second.sensitive_reason
    )
