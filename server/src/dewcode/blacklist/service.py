"""A user's blacklist. Each change recalculates the alerts of their saved analyses."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from dewcode.accounts.users import lock_user
from dewcode.analyses.results import update_alerts
from dewcode.blacklist.models import BlacklistEntry
from dewcode.blacklist.schemas import BlacklistEntryCreate, BlacklistEntryRead
from dewcode.catalogue.models import Ingredient
from dewcode.catalogue.service import get_family, get_ingredient
from dewcode.errors import ApiError, ErrorCode

MAX_BLACKLIST_SIZE = 500


def list_entries(session: Session, user_id: UUID) -> list[BlacklistEntryRead]:
    entries = session.scalars(
        select(BlacklistEntry)
        .where(BlacklistEntry.user_id == user_id)
        .order_by(BlacklistEntry.created_at.desc())
        .options(joinedload(BlacklistEntry.ingredient), joinedload(BlacklistEntry.family))
    )
    return [BlacklistEntryRead.model_validate(entry) for entry in entries]


def add_entry(session: Session, user_id: UUID, target: BlacklistEntryCreate) -> BlacklistEntryRead:
    user = lock_user(session, user_id)
    entry = session.scalar(select(BlacklistEntry).filter_by(user_id=user_id, **target.model_dump()))
    if entry is None:
        _check_blacklist_size(session, user_id)
        entry = _create_entry(session, user_id, target)
        update_alerts(session, user)
    return BlacklistEntryRead.model_validate(entry)


def delete_entry(session: Session, user_id: UUID, entry_id: UUID) -> None:
    user = lock_user(session, user_id)
    entry = session.scalar(select(BlacklistEntry).filter_by(id=entry_id, user_id=user_id))
    if entry is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"blacklist entry {entry_id} does not exist")
    session.delete(entry)
    update_alerts(session, user)


def _check_blacklist_size(session: Session, user_id: UUID) -> None:
    count_query = select(func.count()).where(BlacklistEntry.user_id == user_id)
    entry_count = session.scalars(count_query).one()
    if entry_count >= MAX_BLACKLIST_SIZE:
        raise ApiError(
            ErrorCode.BLACKLIST_FULL,
            f"blacklist has {entry_count} entries; MAX_BLACKLIST_SIZE is {MAX_BLACKLIST_SIZE}",
        )


def _create_entry(session: Session, user_id: UUID, target: BlacklistEntryCreate) -> BlacklistEntry:
    entry = BlacklistEntry(user_id=user_id, **target.model_dump())
    if target.ingredient_id is not None:
        entry.label = _choose_label(get_ingredient(session, target.ingredient_id))
    if target.family_id is not None:
        entry.label = get_family(session, target.family_id).name
    session.add(entry)
    session.flush()
    return entry


def _choose_label(ingredient: Ingredient) -> str:
    """Prefer a common name that is a true synonym (Fragrance), but not an abbreviation (MIT)."""
    common_name = ingredient.common_name or ""
    is_synonym = common_name.casefold() in (alias.casefold() for alias in ingredient.aliases)
    return common_name if is_synonym and not common_name.isupper() else ingredient.inci_name
