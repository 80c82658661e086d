"""Builds the API's view of stored analyses."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from dewcode.analyses.models import Analysis, AnalysisIngredient
from dewcode.analyses.results import CHECKED_INGREDIENT_ID
from dewcode.analyses.schemas import AnalysisIngredientRead, AnalysisRead, PossibleMatchRead
from dewcode.catalogue.models import Ingredient
from dewcode.catalogue.schemas import IngredientSummary
from dewcode.catalogue.summaries import load_summaries
from dewcode.scoring.ratings import is_highlighted_red
from dewcode.scoring.score import calculate_deductions, get_score_band, is_partly_read


class EntryRow(NamedTuple):
    """A row of ENTRY_QUERY, which loads several times faster than `AnalysisIngredient` objects."""

    analysis_id: UUID
    position: int
    raw_text: str
    may_contain: bool
    ingredient_id: str | None
    alerts: list[str]
    checked_ingredient_id: str | None
    checksum: str | None


ENTRY_QUERY = (
    select(
        AnalysisIngredient.analysis_id,
        AnalysisIngredient.position,
        AnalysisIngredient.raw_text,
        AnalysisIngredient.may_contain,
        AnalysisIngredient.ingredient_id,
        AnalysisIngredient.alerts,
        CHECKED_INGREDIENT_ID,
        select(Ingredient.checksum).where(Ingredient.id == CHECKED_INGREDIENT_ID).scalar_subquery(),
    )
    .where(AnalysisIngredient.analysis_id.in_(bindparam("analysis_ids")))
    .order_by(AnalysisIngredient.position)
)


def serialize_analysis(session: Session, analysis: Analysis) -> AnalysisRead:
    return serialize_analyses(session, [analysis])[0]


def serialize_analyses(session: Session, analyses: Sequence[Analysis]) -> list[AnalysisRead]:
    # An analysis that is still queued or being read has no entries to query.
    matched_ids = [analysis.id for analysis in analyses if analysis.next_position > 0]
    entries = _load_entries(session, matched_ids) if matched_ids else {}
    return [_build_analysis(analysis, entries.get(analysis.id, [])) for analysis in analyses]


def _load_entries(
    session: Session, analysis_ids: list[UUID]
) -> dict[UUID, list[AnalysisIngredientRead]]:
    result = session.execute(ENTRY_QUERY, {"analysis_ids": analysis_ids})
    rows = [EntryRow(*columns) for columns in result.all()]
    checksums_by_id = {
        row.checked_ingredient_id: row.checksum
        for row in rows
        if row.checked_ingredient_id and row.checksum
    }
    summaries = load_summaries(session, checksums_by_id)
    entries = defaultdict(list)
    for row in rows:
        entries[row.analysis_id].append(_build_entry(row, summaries))
    return entries


def _build_analysis(analysis: Analysis, entries: list[AnalysisIngredientRead]) -> AnalysisRead:
    ingredients = [entry.ingredient for entry in entries if entry.ingredient]
    return AnalysisRead(
        id=analysis.id,
        user_id=analysis.user_id,
        product_name=analysis.product_name,
        favorite=analysis.favorite,
        input_kind=analysis.input_kind,
        model_tier=analysis.model_tier,
        status=analysis.status,
        stage=analysis.stage,
        error_code=analysis.error_code,
        created_at=analysis.created_at,
        finished_at=analysis.finished_at,
        score=analysis.score,
        band=None if analysis.score is None else get_score_band(analysis.score),
        deductions=[] if analysis.score is None else calculate_deductions(ingredients),
        recognized_count=len(ingredients),
        partly_read=is_partly_read(recognized_count=len(ingredients), entry_count=len(entries)),
        ingredients=entries,
    )


def _build_entry(
    row: EntryRow, summaries: Mapping[str, IngredientSummary]
) -> AnalysisIngredientRead:
    ingredient = summaries[row.ingredient_id] if row.ingredient_id else None
    return AnalysisIngredientRead(
        position=row.position,
        raw_text=row.raw_text,
        ingredient_id=row.ingredient_id,
        matched=ingredient is not None,
        may_contain=row.may_contain,
        highlight_red=ingredient is not None and is_highlighted_red(ingredient),
        alerts=row.alerts if ingredient else [],
        ingredient=ingredient,
        possible_match=None if ingredient else _build_possible_match(row, summaries),
    )


def _build_possible_match(
    row: EntryRow, summaries: Mapping[str, IngredientSummary]
) -> PossibleMatchRead | None:
    if row.checked_ingredient_id is None:
        return None
    return PossibleMatchRead(ingredient=summaries[row.checked_ingredient_id], alerts=row.alerts)
