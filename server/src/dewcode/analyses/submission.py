"""Queues a new analysis. The charge, the analysis and its input commit together."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from dewcode.accounts.models import User
from dewcode.accounts.users import lock_user
from dewcode.analyses.models import (
    MAX_INGREDIENT_COUNT,
    Analysis,
    AnalysisPhoto,
    InputKind,
    ModelTier,
)
from dewcode.analyses.schemas import AnalysisCreated
from dewcode.errors import ApiError, ErrorCode
from dewcode.idempotency import run_once
from dewcode.quota.service import consume_quota_unit

# Typed text, or the encoded photos of one product.
LabelInput = str | Sequence[bytes]


def submit_analysis(
    session: Session, user_id: UUID, label_input: LabelInput, idempotency_key: str | None
) -> AnalysisCreated:
    user = lock_user(session, user_id)
    return run_once(
        session,
        user,
        scope="submission",
        key=idempotency_key,
        reply_type=AnalysisCreated,
        operation=lambda: _create_analysis(session, user, label_input),
    )


def check_ingredient_count(entry_count: int) -> None:
    if entry_count > MAX_INGREDIENT_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_INGREDIENTS,
            f"list has {entry_count} entries; MAX_INGREDIENT_COUNT is {MAX_INGREDIENT_COUNT}",
        )


def _create_analysis(
    session: Session, locked_user: User, label_input: LabelInput
) -> AnalysisCreated:
    analysis = Analysis(
        user_id=locked_user.id,
        model_tier=ModelTier.PRIORITY if locked_user.is_premium else ModelTier.STANDARD,
        quota_period_start=consume_quota_unit(session, locked_user),
    )
    if isinstance(label_input, str):
        analysis.input_kind = InputKind.TEXT
        analysis.transcripts = [label_input]
    else:
        analysis.input_kind = InputKind.PHOTO
        analysis.photos = [
            AnalysisPhoto(position=position, content=content)
            for position, content in enumerate(label_input)
        ]
    session.add(analysis)
    session.flush()
    return AnalysisCreated(id=analysis.id)
