"""Loads ingredient summaries. A History page has hundreds, so each is built once per process."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from dewcode.catalogue.models import Ingredient, build_id_condition
from dewcode.catalogue.schemas import IngredientSummary

# A checksum covers all of an ingredient's data, so a cached summary is never stale.
_summaries_by_checksum: dict[str, IngredientSummary] = {}


def load_summaries(session: Session, ingredient_ids: Iterable[str]) -> dict[str, IngredientSummary]:
    query = select(Ingredient.id, Ingredient.checksum).where(build_id_condition(ingredient_ids))
    summaries = {}
    uncached_ids = []
    for ingredient_id, checksum in session.execute(query).all():
        if summary := _summaries_by_checksum.get(checksum):
            summaries[ingredient_id] = summary
        else:
            uncached_ids.append(ingredient_id)
    if uncached_ids:
        summaries |= _build_summaries(session, uncached_ids)
    return summaries


def _build_summaries(session: Session, ingredient_ids: list[str]) -> dict[str, IngredientSummary]:
    query = select(Ingredient, Ingredient.checksum).where(build_id_condition(ingredient_ids))
    # An ingredient that `session` loaded earlier could predate the checksum.
    rows = session.execute(query, execution_options={"populate_existing": True})
    summaries = {
        checksum: IngredientSummary.model_validate(ingredient) for ingredient, checksum in rows
    }
    _summaries_by_checksum.update(summaries)
    return {summary.id: summary for summary in summaries.values()}
