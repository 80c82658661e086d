from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from dewcode.accounts.authentication import CurrentUserId
from dewcode.api.dependencies import Context
from dewcode.blacklist import service
from dewcode.blacklist.schemas import BlacklistEntryCreate, BlacklistEntryRead

router = APIRouter(prefix="/blacklist", tags=["blacklist"])


@router.get("")
def list_blacklist_entries(context: Context, user_id: CurrentUserId) -> list[BlacklistEntryRead]:
    with context.session_factory.begin() as session:
        return service.list_entries(session, user_id)


@router.post("", status_code=HTTPStatus.CREATED)
def add_blacklist_entry(
    context: Context, user_id: CurrentUserId, target: BlacklistEntryCreate
) -> BlacklistEntryRead:
    """Add an ingredient or a family. A repeat returns the existing entry."""
    with context.session_factory.begin() as session:
        return service.add_entry(session, user_id, target)


@router.delete("/{entry_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_blacklist_entry(context: Context, user_id: CurrentUserId, entry_id: UUID) -> None:
    with context.session_factory.begin() as session:
        service.delete_entry(session, user_id, entry_id)
