"""Builds the API's view of stored analyses."""

from collections.abc import Callable, Sequence
from functools import cache

from dewcode.analyses.models import Analysis, AnalysisIngredient
from dewcode.analyses.schemas import AnalysisIngredientRead, AnalysisRead, PossibleMatchRead
from dewcode.catalogue.models import Ingredient
from dewcode.catalogue.schemas import IngredientSummary
from dewcode.scoring.ratings import is_highlighted_red
from dewcode.scoring.score import calculate_deductions, get_score_band, is_partly_read

IngredientSerializer = Callable[[Ingredient], IngredientSummary]


def serialize_analyses(analyses: Sequence[Analysis]) -> list[AnalysisRead]:
    # Products share most of their ingredients, so each one is serialized once.
    serialize_ingredient = cache(IngredientSummary.model_validate)
    return [serialize_analysis(analysis, serialize_ingredient) for analysis in analyses]


def serialize_analysis(
    analysis: Analysis,
    serialize_ingredient: IngredientSerializer = IngredientSummary.model_validate,
) -> AnalysisRead:
    ingredients = analysis.matched_ingredients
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
        partly_read=is_partly_read(
            recognized_count=len(ingredients), entry_count=len(analysis.entries)
        ),
        ingredients=[_serialize_entry(entry, serialize_ingredient) for entry in analysis.entries],
    )


def _serialize_entry(
    entry: AnalysisIngredient, serialize_ingredient: IngredientSerializer
) -> AnalysisIngredientRead:
    ingredient = entry.ingredient
    return AnalysisIngredientRead(
        position=entry.position,
        raw_text=entry.raw_text,
        ingredient_id=entry.ingredient_id,
        matched=ingredient is not None,
        may_contain=entry.may_contain,
        highlight_red=ingredient is not None and is_highlighted_red(ingredient),
        alerts=entry.alerts if ingredient else [],
        ingredient=serialize_ingredient(ingredient) if ingredient else None,
        possible_match=_serialize_possible_match(entry, serialize_ingredient),
    )


def _serialize_possible_match(
    entry: AnalysisIngredient, serialize_ingredient: IngredientSerializer
) -> PossibleMatchRead | None:
    if entry.closest_ingredient is None:
        return None
    return PossibleMatchRead(
        ingredient=serialize_ingredient(entry.closest_ingredient), alerts=entry.alerts
    )
