from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from dewcode.accounts.authentication import CurrentUserId, TokenUserId
from dewcode.analyses import corrections, history, service, submission
from dewcode.analyses.schemas import (
    AnalysisCreated,
    AnalysisPage,
    AnalysisRead,
    AnalysisUpdate,
    Correction,
    HistoryQuery,
    TextSubmission,
)
from dewcode.analyses.uploads import OPENAPI_REQUEST_BODY, read_photos
from dewcode.api.dependencies import Context, IdempotencyKey

SUBMISSIONS_PER_HOUR = 60

router = APIRouter(prefix="/analyses", tags=["analyses"])


def limit_submission_rate(context: Context, user_id: CurrentUserId) -> None:
    context.rate_limiter.count_request(
        scope="submission", key=str(user_id), hourly_limit=SUBMISSIONS_PER_HOUR
    )


@router.post(
    "",
    status_code=HTTPStatus.ACCEPTED,
    dependencies=[Depends(limit_submission_rate)],
    openapi_extra=OPENAPI_REQUEST_BODY,
)
def submit_photos(
    context: Context,
    user_id: CurrentUserId,
    photos: Annotated[list[bytes], Depends(read_photos)],
    idempotency_key: IdempotencyKey = None,
) -> AnalysisCreated:
    """Queue up to 3 photos of one product, for one quota unit."""
    with context.session_factory.begin() as session:
        return submission.submit_analysis(session, user_id, photos, idempotency_key)


@router.post(
    "/text", status_code=HTTPStatus.ACCEPTED, dependencies=[Depends(limit_submission_rate)]
)
def submit_text(
    context: Context,
    user_id: CurrentUserId,
    body: TextSubmission,
    idempotency_key: IdempotencyKey = None,
) -> AnalysisCreated:
    """Queue a typed or pasted ingredient list, for one quota unit."""
    matcher = context.matcher_cache.get_index(context.session_factory)
    submission.check_ingredient_count(len(matcher.match_typed_text(body.text)))
    with context.session_factory.begin() as session:
        return submission.submit_analysis(session, user_id, body.text, idempotency_key)


@router.get("")
def list_analyses(
    context: Context, user_id: CurrentUserId, query: Annotated[HistoryQuery, Query()]
) -> AnalysisPage:
    """List finished and running analyses, newest first."""
    with context.session_factory.begin() as session:
        return history.list_analyses(session, user_id, query)


@router.get("/{analysis_id}")
def get_analysis(context: Context, user_id: TokenUserId, analysis_id: UUID) -> AnalysisRead:
    """Return the status and the results so far. A deleted account's token gets 404."""
    with context.session_factory.begin() as session:
        return service.get_analysis(session, user_id, analysis_id)


@router.patch("/{analysis_id}")
def update_analysis(
    context: Context, user_id: CurrentUserId, analysis_id: UUID, changes: AnalysisUpdate
) -> AnalysisRead:
    with context.session_factory.begin() as session:
        return service.update_analysis(session, user_id, analysis_id, changes)


@router.delete("/{analysis_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_analysis(context: Context, user_id: CurrentUserId, analysis_id: UUID) -> None:
    """Delete an analysis. Its unit is refunded only if it could still be cancelled."""
    with context.session_factory.begin() as session:
        service.delete_analysis(session, user_id, analysis_id)


@router.post("/{analysis_id}/cancel")
def cancel_analysis(context: Context, user_id: CurrentUserId, analysis_id: UUID) -> AnalysisRead:
    """Cancel an analysis before stage 2 completes, and refund its unit."""
    with context.session_factory.begin() as session:
        return service.cancel_analysis(session, user_id, analysis_id)


@router.post("/{analysis_id}/ingredients")
def add_analysis_ingredient(
    context: Context, user_id: CurrentUserId, analysis_id: UUID, body: Correction
) -> AnalysisRead:
    """Append an ingredient, unless the analysis already lists it."""
    with context.session_factory.begin() as session:
        return corrections.add_entry(session, user_id, analysis_id, body.ingredient_id)


@router.put("/{analysis_id}/ingredients/{position}")
def replace_analysis_ingredient(
    context: Context, user_id: CurrentUserId, analysis_id: UUID, position: int, body: Correction
) -> AnalysisRead:
    """Set an entry's ingredient. The entry is removed if another one lists that ingredient."""
    with context.session_factory.begin() as session:
        return corrections.replace_entry(
            session, user_id, analysis_id, position, body.ingredient_id
        )


@router.delete("/{analysis_id}/ingredients/{position}")
def remove_analysis_ingredient(
    context: Context, user_id: CurrentUserId, analysis_id: UUID, position: int
) -> AnalysisRead:
    with context.session_factory.begin() as session:
        return corrections.remove_entry(session, user_id, analysis_id, position)
