"""The personal alerts that an ingredient raises for one user."""

from dataclasses import dataclass
from enum import StrEnum

from dewcode.scoring.ratings import IngredientRatings, is_comedogenic


class Alert(StrEnum):
    PREGNANCY = "pregnancy"
    SENSITIVE = "sensitive"
    ACNE = "acne"
    BABY = "baby"
    BLACKLIST = "blacklist"


@dataclass(frozen=True, kw_only=True)
class AlertCriteria:
    """A user's skin profile and blacklist."""

    pregnant: bool = False
    sensitive: bool = False
    acne_prone: bool = False
    baby: bool = False
    blacklisted_ingredient_ids: frozenset[str] = frozenset()
    blacklisted_family_ids: frozenset[str] = frozenset()


def is_blacklisted(ingredient: IngredientRatings, criteria: AlertCriteria) -> bool:
    if ingredient.id in criteria.blacklisted_ingredient_ids:
        return True
    return not criteria.blacklisted_family_ids.isdisjoint(ingredient.family_ids)


def calculate_alerts(ingredient: IngredientRatings, criteria: AlertCriteria) -> tuple[Alert, ...]:
    conditions = {
        Alert.PREGNANCY: criteria.pregnant and ingredient.pregnancy_reason is not None,
        Alert.SENSITIVE: criteria.sensitive and ingredient.sensitive_reason is not None,
        Alert.ACNE: criteria.acne_prone and is_comedogenic(ingredient),
        Alert.BABY: criteria.baby and ingredient.baby_reason is not None,
        Alert.BLACKLIST: is_blacklisted(ingredient, criteria),
    }
    return tuple(alert for alert, applies in conditions.items() if applies)
