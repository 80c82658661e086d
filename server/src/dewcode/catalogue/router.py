from typing import Annotated

from fastapi import APIRouter, Query

from dewcode.accounts.authentication import CurrentUserId
from dewcode.api.dependencies import Context
from dewcode.api.schemas import InputText
from dewcode.catalogue import service
from dewcode.catalogue.schemas import IngredientFamilyRead, IngredientRead, IngredientSummary

MAX_QUERY_LENGTH = 200
DEFAULT_RESULT_COUNT = 10
MAX_RESULT_COUNT = 50

router = APIRouter(tags=["catalogue"])


@router.get("/ingredients")
def search_ingredients(
    context: Context,
    _user_id: CurrentUserId,
    query: Annotated[InputText, Query(alias="q", max_length=MAX_QUERY_LENGTH)],
    limit: Annotated[int, Query(ge=1, le=MAX_RESULT_COUNT)] = DEFAULT_RESULT_COUNT,
) -> list[IngredientSummary]:
    """Search by name or alias, tolerating case and typos. Frequent ingredients come first."""
    search = context.search_cache.get_index(context.session_factory)
    with context.session_factory.begin() as session:
        return service.search_ingredients(session, search, query, limit)


@router.get("/ingredients/{ingredient_id}")
def get_ingredient_card(
    context: Context, user_id: CurrentUserId, ingredient_id: InputText
) -> IngredientRead:
    with context.session_factory.begin() as session:
        return service.get_ingredient_card(session, user_id, ingredient_id)


@router.get("/ingredient-families")
def list_families(context: Context, _user_id: CurrentUserId) -> list[IngredientFamilyRead]:
    with context.session_factory.begin() as session:
        return service.list_families(session)
