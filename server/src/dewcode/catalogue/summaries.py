"""Loads ingredient summaries. A History page has hundreds, so each is built once per process."""

from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from dewcode.catalogue.models import Ingredient
from dewcode.catalogue.schemas import IngredientSummary

# A checksum covers all of an ingredient's data, so a cached summary is never stale.
_summaries_by_checksum: dict[str, IngredientSummary] = {}


def load_summaries(
    session: Session, checksums_by_id: Mapping[str, str]
) -> dict[str, IngredientSummary]:
    """Return the summary of each id in `checksums_by_id`."""
    summaries = {
        ingredient_id: _summaries_by_checksum[checksum]
        for ingredient_id, checksum in checksums_by_id.items()
        if checksum in _summaries_by_checksum
    }
    if uncached_ids := checksums_by_id.keys() - summaries.keys():
        for ingredient, checksum in session.execute(
            select(Ingredient, Ingredient.checksum).where(Ingredient.id.in_(uncached_ids)),
            # An ingredient that `session` loaded earlier could predate the checksum.
            execution_options={"populate_existing": True},
        ):
            summaries[ingredient.id] = IngredientSummary.model_validate(ingredient)
            _summaries_by_checksum[checksum] = summaries[ingredient.id]
    return summaries
