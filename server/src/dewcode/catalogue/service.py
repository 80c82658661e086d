"""Reads the stored catalogue."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dewcode.accounts.users import get_user
from dewcode.catalogue.models import Ingredient, IngredientFamily
from dewcode.catalogue.schemas import IngredientFamilyRead, IngredientRead, IngredientSummary
from dewcode.errors import ApiError, ErrorCode
from dewcode.matching.search import IngredientSearch


def search_ingredients(
    session: Session, search: IngredientSearch, query: str, limit: int
) -> list[IngredientSummary]:
    ranked_ids = search.find_ingredient_ids(query, limit)
    ingredients = session.scalars(select(Ingredient).where(Ingredient.id.in_(ranked_ids)))
    return [
        IngredientSummary.model_validate(ingredient)
        for ingredient in sorted(ingredients, key=lambda row: ranked_ids.index(row.id))
    ]


def get_ingredient(session: Session, ingredient_id: str) -> Ingredient:
    ingredient = session.get(Ingredient, ingredient_id)
    if ingredient is None:
        raise ApiError(ErrorCode.NOT_FOUND, "ingredientId is not in the catalogue")
    return ingredient


def get_ingredient_card(session: Session, user_id: UUID, ingredient_id: str) -> IngredientRead:
    card = IngredientRead.model_validate(get_ingredient(session, ingredient_id))
    if not get_user(session, user_id).is_premium:
        card.deep_text = card.pregnancy_advice = card.sensitive_advice = None
    return card


def get_family(session: Session, family_id: str) -> IngredientFamily:
    family = session.get(IngredientFamily, family_id)
    if family is None:
        raise ApiError(ErrorCode.NOT_FOUND, "familyId is not in the catalogue")
    return family


def list_families(session: Session) -> list[IngredientFamilyRead]:
    families = session.scalars(select(IngredientFamily).order_by(IngredientFamily.position))
    return [IngredientFamilyRead.model_validate(family) for family in families]
