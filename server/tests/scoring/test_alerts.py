import pytest

from dewcode.scoring.alerts import AlertCriteria, calculate_alerts
from tests.support.ingredients import create_ingredient

FLAGGED_INGREDIENT = create_ingredient(
    "retinol",
    family_ids=("retinoids",),
    comedogenic=3,
    pregnancy_reason="Usually avoided",
    sensitive_reason="Can sting",
    baby_reason="Not for children",
)


@pytest.mark.parametrize(
    ("criteria", "expected_alert"),
    [
        (AlertCriteria(pregnant=True), "pregnancy"),
        (AlertCriteria(sensitive=True), "sensitive"),
        (AlertCriteria(acne_prone=True), "acne"),
        (AlertCriteria(baby=True), "baby"),
        (AlertCriteria(blacklisted_ingredient_ids=frozenset({"retinol"})), "blacklist"),
        (AlertCriteria(blacklisted_family_ids=frozenset({"retinoids"})), "blacklist"),
    ],
)
def test_each_criterion_raises_only_its_own_alert(criteria, expected_alert):
    assert calculate_alerts(FLAGGED_INGREDIENT, criteria) == (expected_alert,)


def test_empty_criteria_raise_no_alert():
    assert calculate_alerts(FLAGGED_INGREDIENT, AlertCriteria()) == ()


def test_unflagged_ingredient_raises_no_alert():
    criteria = AlertCriteria(pregnant=True, sensitive=True, acne_prone=True, baby=True)

    assert calculate_alerts(create_ingredient(comedogenic=2), criteria) == ()
