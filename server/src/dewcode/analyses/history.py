"""Lists, searches and paginates a user's analyses."""

import base64
import unicodedata
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.orm import Session

from dewcode.accounts.models import User
from dewcode.analyses.models import Analysis, AnalysisStatus
from dewcode.analyses.schemas import AnalysisPage, HistoryQuery
from dewcode.analyses.serialization import serialize_analyses
from dewcode.analyses.visibility import IS_VISIBLE
from dewcode.errors import ApiError, ErrorCode

UNLISTED_STATUSES = [AnalysisStatus.FAILED, AnalysisStatus.CANCELLED]
APOSTROPHES = "'‘’"
SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


def list_analyses(session: Session, user_id: UUID, query: HistoryQuery) -> AnalysisPage:
    matching_query = _select_matching_analyses(user_id, query)
    page_query = (
        matching_query.where(IS_VISIBLE)
        .order_by(Analysis.created_at.desc(), Analysis.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = tuple_(Analysis.created_at, Analysis.id)
        page_query = page_query.where(sort_key < _decode_cursor(query.cursor))
    analyses = session.scalars(page_query).all()
    page = analyses[: query.limit]
    return AnalysisPage(
        items=serialize_analyses(session, page),
        next_cursor=_encode_cursor(page[-1]) if len(analyses) > query.limit else None,
        hidden_count=_count_rows(session, matching_query.where(~IS_VISIBLE)),
    )


def count_visible_favorites(session: Session, user_id: UUID) -> int:
    favorites_query = _select_matching_analyses(user_id, HistoryQuery(favorite=True))
    return _count_rows(session, favorites_query.where(IS_VISIBLE))


def normalize_search_text(text: str) -> str:
    """Remove case, accents and apostrophes, so that "leau" finds "L’Éau"."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKD", text).casefold()
        if not unicodedata.combining(character) and character not in APOSTROPHES
    )


def _select_matching_analyses(user_id: UUID, query: HistoryQuery) -> Select[Analysis]:
    statement = (
        select(Analysis)
        .join(User)
        .where(User.id == user_id, Analysis.status.not_in(UNLISTED_STATUSES))
    )
    if query.favorite:
        statement = statement.where(Analysis.favorite)
    for word in normalize_search_text(query.q).split():
        statement = statement.where(Analysis.search_name.contains(word, autoescape=True))
    return statement


def _count_rows(session: Session, statement: Select[Analysis]) -> int:
    return session.scalars(select(func.count()).select_from(statement.subquery())).one()


def _encode_cursor(analysis: Analysis) -> str:
    sort_key_json = SORT_KEY_ADAPTER.dump_json((analysis.created_at, analysis.id))
    return base64.urlsafe_b64encode(sort_key_json).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return SORT_KEY_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise ApiError(ErrorCode.INVALID_REQUEST, "query.cursor: not a nextCursor value") from None
