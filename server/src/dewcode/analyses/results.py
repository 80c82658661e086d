"""Writes scores and alerts: in stages 3 and 4, and again whenever their inputs change."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, cast, func, select, text, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session, selectinload

from dewcode.accounts.models import User
from dewcode.accounts.users import lock_owners
from dewcode.analyses.models import Analysis, AnalysisIngredient
from dewcode.blacklist.models import BlacklistEntry
from dewcode.catalogue.models import Ingredient
from dewcode.database import SessionFactory
from dewcode.scoring.alerts import AlertCriteria, calculate_alerts
from dewcode.scoring.score import calculate_score

# The ingredient that an entry's alerts are calculated from.
CHECKED_INGREDIENT_ID = func.coalesce(
    AnalysisIngredient.ingredient_id, AnalysisIngredient.closest_ingredient_id
)
RATINGS_QUERY = select(
    Ingredient.id,
    Ingredient.family_ids,
    Ingredient.risk_level,
    Ingredient.comedogenic,
    Ingredient.sensitizer_reason,
    Ingredient.pregnancy_reason,
    Ingredient.baby_reason,
    Ingredient.sensitive_reason,
)


def update_score(analysis: Analysis) -> None:
    analysis.score = calculate_score(analysis.matched_ingredients)


def update_alerts(session: Session, locked_user: User, analysis_id: UUID | None = None) -> None:
    """Recalculate the alerts of one analysis, or of all the user's if `analysis_id` is None."""
    entry_conditions: list[ColumnElement[bool]] = [
        AnalysisIngredient.analysis_id == Analysis.id,
        Analysis.user_id == locked_user.id,
    ]
    if analysis_id is not None:
        entry_conditions.append(Analysis.id == analysis_id)

    criteria = _load_alert_criteria(session, locked_user)
    listed_ids = select(CHECKED_INGREDIENT_ID).where(*entry_conditions)
    ingredients = session.execute(RATINGS_QUERY.where(Ingredient.id.in_(listed_ids))).all()
    alerts_by_id = {row.id: calculate_alerts(row, criteria) for row in ingredients}

    # One statement for the whole history: each entry looks its alerts up in a JSON object.
    new_alerts = cast(alerts_by_id, JSONB).op("->")(CHECKED_INGREDIENT_ID)
    session.execute(
        update(AnalysisIngredient)
        .where(*entry_conditions, AnalysisIngredient.alerts != new_alerts)
        .values(alerts=new_alerts),
        execution_options={"synchronize_session": False},
    )


def recalculate_stale_results(session_factory: SessionFactory) -> None:
    """Update every analysis that lists an ingredient whose ratings changed, a user at a time."""
    stale_ids = select(Ingredient.id).where(Ingredient.has_stale_results)
    is_stale = Analysis.entries.any(CHECKED_INGREDIENT_ID.in_(stale_ids))
    with session_factory.begin() as session:
        # Waits for the transactions that may have read the previous ratings.
        session.execute(text(f"LOCK TABLE {User.__tablename__} IN EXCLUSIVE MODE"))
    with session_factory.begin() as session:
        id_groups = session.scalars(
            select(func.array_agg(Analysis.id)).where(is_stale).group_by(Analysis.user_id)
        ).all()
    for analysis_ids in id_groups:
        with session_factory.begin() as session:
            _recalculate_results(session, analysis_ids)


def _recalculate_results(session: Session, analysis_ids: Sequence[UUID]) -> None:
    is_listed = Analysis.id.in_(analysis_ids)
    # Linking may have moved the analyses to another user since they were listed.
    owners = lock_owners(session, select(Analysis.user_id).where(is_listed))
    for analysis in session.scalars(
        select(Analysis)
        .where(is_listed, Analysis.score.is_not(None))
        .options(selectinload(Analysis.entries))
    ):
        update_score(analysis)
    for owner in owners:
        update_alerts(session, owner)


def _load_alert_criteria(session: Session, user: User) -> AlertCriteria:
    blacklist = session.scalars(select(BlacklistEntry).filter_by(user_id=user.id)).all()
    return AlertCriteria(
        pregnant=user.profile.pregnant,
        sensitive=user.profile.sensitive,
        acne_prone=user.profile.acne_prone,
        baby=user.profile.baby,
        blacklisted_ingredient_ids=frozenset(
            entry.ingredient_id for entry in blacklist if entry.ingredient_id
        ),
        blacklisted_family_ids=frozenset(entry.family_id for entry in blacklist if entry.family_id),
    )
