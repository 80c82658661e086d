"""What a user does with one existing analysis: read, update, cancel and delete."""

from uuid import UUID

from sqlalchemy.orm import Session

from dewcode.accounts.models import User
from dewcode.accounts.users import lock_user
from dewcode.analyses.history import count_visible_favorites, normalize_search_text
from dewcode.analyses.lifecycle import abort_analysis
from dewcode.analyses.models import AnalysisStatus
from dewcode.analyses.schemas import AnalysisRead, AnalysisUpdate
from dewcode.analyses.serialization import serialize_analysis
from dewcode.analyses.visibility import get_visible_analysis
from dewcode.errors import ApiError, ErrorCode

MAX_FREE_FAVORITE_COUNT = 5
CANCELLABLE_STATUSES = {AnalysisStatus.QUEUED, AnalysisStatus.READING, AnalysisStatus.MATCHING}


def get_analysis(session: Session, user_id: UUID, analysis_id: UUID) -> AnalysisRead:
    return serialize_analysis(session, get_visible_analysis(session, user_id, analysis_id))


def update_analysis(
    session: Session, user_id: UUID, analysis_id: UUID, changes: AnalysisUpdate
) -> AnalysisRead:
    user = lock_user(session, user_id)
    analysis = get_visible_analysis(session, user_id, analysis_id)
    if changes.favorite and not analysis.favorite:
        _check_favorite_limit(session, user)
    if changes.favorite is not None:
        analysis.favorite = changes.favorite
    if changes.product_name is not None:
        analysis.product_name = " ".join(changes.product_name.split())
        analysis.search_name = normalize_search_text(analysis.product_name)
    return serialize_analysis(session, analysis)


def cancel_analysis(session: Session, user_id: UUID, analysis_id: UUID) -> AnalysisRead:
    lock_user(session, user_id)
    analysis = get_visible_analysis(session, user_id, analysis_id)
    if analysis.status in CANCELLABLE_STATUSES:
        abort_analysis(session, analysis, AnalysisStatus.CANCELLED)
    elif analysis.status is not AnalysisStatus.CANCELLED:
        raise ApiError(
            ErrorCode.ANALYSIS_NOT_CANCELLABLE,
            f"status is {analysis.status}; cancel is allowed until stage 2 completes",
        )
    return serialize_analysis(session, analysis)


def delete_analysis(session: Session, user_id: UUID, analysis_id: UUID) -> None:
    lock_user(session, user_id)
    analysis = get_visible_analysis(session, user_id, analysis_id)
    if analysis.status in CANCELLABLE_STATUSES:
        abort_analysis(session, analysis, AnalysisStatus.CANCELLED)
    session.delete(analysis)


def _check_favorite_limit(session: Session, user: User) -> None:
    if user.is_premium:
        return
    favorite_count = count_visible_favorites(session, user.id)
    if favorite_count >= MAX_FREE_FAVORITE_COUNT:
        raise ApiError(
            ErrorCode.FAVORITE_LIMIT_REACHED,
            f"user has {favorite_count} favorites; "
            f"MAX_FREE_FAVORITE_COUNT is {MAX_FREE_FAVORITE_COUNT}",
        )
