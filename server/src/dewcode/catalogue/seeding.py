"""Stores a built catalogue, and recalculates the saved results that its changes affect."""

import hashlib
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import asdict, fields
from typing import Any

from sqlalchemy import Text, any_, delete, literal, select, text, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from dewcode.analyses.results import recalculate_stale_results
from dewcode.catalogue.entry import Catalogue, CatalogueEntry
from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.models import CatalogueVersion, Ingredient, IngredientFamily
from dewcode.database import SessionFactory, acquire_advisory_lock
from dewcode.scoring.ratings import has_same_ratings

FAMILY_EXAMPLE_COUNT = 8


def seed_catalogue(session_factory: SessionFactory, catalogue: Catalogue, fingerprint: str) -> int:
    """Return the number of ingredients added or changed.

    `fingerprint` is stored last, so the next run completes an interrupted one.
    """
    with _hold_seeding_lock(session_factory):
        with session_factory.begin() as session:
            _reject_renamed_ids(session, catalogue)
            changed_entries = _list_changed_entries(session, catalogue)
            _mark_changed_ratings(session, changed_entries)
            _upsert_ingredients(session, changed_entries)
            _upsert_families(session, catalogue)
        recalculate_stale_results(session_factory)
        with session_factory.begin() as session:
            _complete_seeding(session, fingerprint)
    return len(changed_entries)


@contextmanager
def _hold_seeding_lock(session_factory: SessionFactory) -> Iterator[None]:
    """Serialize runs, because each one clears every `has_stale_results` flag when it ends."""
    with session_factory.begin() as session:
        session.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
        acquire_advisory_lock(session, "catalogue")
        yield


def _complete_seeding(session: Session, fingerprint: str) -> None:
    session.execute(
        update(Ingredient).where(Ingredient.has_stale_results).values(has_stale_results=False)
    )
    session.execute(delete(CatalogueVersion))
    session.add(CatalogueVersion(fingerprint=fingerprint))


def _reject_renamed_ids(session: Session, catalogue: Catalogue) -> None:
    """A dropped ingredient keeps its row, but a renamed one would silence blacklist entries."""
    current_ids = {entry.id for entry in catalogue.entries}
    ids_by_name = {
        name.casefold(): entry.id
        for entry in catalogue.entries
        for name in (entry.inci_name, *entry.aliases, *entry.label_names)
    }
    for stored_id, inci_name in session.execute(select(Ingredient.id, Ingredient.inci_name)):
        new_id = ids_by_name.get(inci_name.casefold())
        if stored_id not in current_ids and new_id is not None:
            raise CatalogueDataError(
                f"stored ingredient id {stored_id!r} would be renamed to {new_id!r}"
            )


def _calculate_checksum(entry: CatalogueEntry) -> str:
    return hashlib.sha256(repr(entry).encode()).hexdigest()


def _list_changed_entries(session: Session, catalogue: Catalogue) -> list[CatalogueEntry]:
    stored_checksums = set(session.scalars(select(Ingredient.checksum)))
    return [
        entry for entry in catalogue.entries if _calculate_checksum(entry) not in stored_checksums
    ]


def _mark_changed_ratings(session: Session, entries: Sequence[CatalogueEntry]) -> None:
    entries_by_id = {entry.id: entry for entry in entries}
    is_changed = Ingredient.id == any_(literal(list(entries_by_id), ARRAY(Text)))
    for ingredient in session.scalars(select(Ingredient).where(is_changed)):
        if not has_same_ratings(ingredient, entries_by_id[ingredient.id]):
            ingredient.has_stale_results = True


def _create_ingredient_row(entry: CatalogueEntry) -> dict[str, Any]:
    return {field.name: getattr(entry, field.name) for field in fields(entry)} | {
        "sources": list(dict.fromkeys(finding.source.value for finding in entry.findings)),
        "prohibited_in": [jurisdiction.value for jurisdiction in entry.prohibited_in],
        "checksum": _calculate_checksum(entry),
    }


def _upsert_ingredients(session: Session, entries: Sequence[CatalogueEntry]) -> None:
    rows = [_create_ingredient_row(entry) for entry in entries]
    if not rows:
        return
    statement = insert(Ingredient)
    # Assigning `id` would block the foreign key checks of running analyses until the commit.
    new_values = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    session.execute(
        statement.on_conflict_do_update(index_elements=[Ingredient.id], set_=new_values),
        rows,
        # Without this, rows are batched separately for each combination of NULL columns.
        execution_options={"render_nulls": True},
    )


def _upsert_families(session: Session, catalogue: Catalogue) -> None:
    for position, family in enumerate(catalogue.families):
        members = [entry for entry in catalogue.entries if family.id in entry.family_ids]
        members.sort(key=lambda entry: entry.frequency, reverse=True)
        session.merge(
            IngredientFamily(
                **asdict(family),
                position=position,
                member_count=len(members),
                example_names=[entry.inci_name for entry in members[:FAMILY_EXAMPLE_COUNT]],
            )
        )
