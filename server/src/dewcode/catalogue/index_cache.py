"""Keeps an in-memory index of the catalogue's names current."""

import gc
import threading
from collections.abc import Callable, Iterable
from typing import Generic, TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from dewcode.catalogue.models import CatalogueVersion, Ingredient
from dewcode.database import SessionFactory
from dewcode.matching.entries import IngredientNames

IndexT = TypeVar("IndexT")

NAMES_QUERY = select(
    Ingredient.id,
    Ingredient.inci_name,
    Ingredient.common_name,
    Ingredient.aliases,
    Ingredient.label_names,
    Ingredient.frequency,
).order_by(Ingredient.id)


def get_stored_fingerprint(session: Session) -> str | None:
    return session.scalar(select(CatalogueVersion.fingerprint))


class CatalogueIndexCache(Generic[IndexT]):
    def __init__(self, build_index: Callable[[Iterable[IngredientNames]], IndexT]) -> None:
        self._build_index = build_index
        self._lock = threading.Lock()
        self._fingerprint: str | None = None
        self._index: IndexT | None = None

    def get_index(self, session_factory: SessionFactory) -> IndexT:
        """Return the index, rebuilt if the catalogue has been seeded since the last call."""
        if self._index is not None and self._lock.locked():
            # Waiting for another thread's rebuild would exhaust the thread pool. The previous
            # index stays valid, because seeding deletes no ingredient.
            return self._index
        with session_factory.begin() as session:
            fingerprint = get_stored_fingerprint(session)
        if self._index is None or fingerprint != self._fingerprint:
            return self._rebuild_index(session_factory, fingerprint)
        return self._index

    def _rebuild_index(self, session_factory: SessionFactory, fingerprint: str | None) -> IndexT:
        with self._lock:
            if self._index is None or fingerprint != self._fingerprint:
                self._index = self._build_index(_load_names(session_factory))
                self._fingerprint = fingerprint
                _freeze_live_objects()
            return self._index


def _load_names(session_factory: SessionFactory) -> Iterable[IngredientNames]:
    with session_factory.begin() as session:
        return session.execute(NAMES_QUERY).all()


def _freeze_live_objects() -> None:
    """Exclude the index from garbage collection, which would pause requests to traverse it."""
    gc.unfreeze()
    gc.collect()
    gc.freeze()
