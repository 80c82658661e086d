"""Keeps an in-memory index of the catalogue's names current."""

import threading
from collections.abc import Callable, Iterable
from typing import Generic, TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from dewcode.catalogue.models import CatalogueVersion, Ingredient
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

    def get_index(self, session: Session) -> IndexT:
        """Return the index, rebuilt if the catalogue has been seeded since the last call."""
        fingerprint = get_stored_fingerprint(session)
        with self._lock:
            if self._index is None or fingerprint != self._fingerprint:
                self._index = self._build_index(session.execute(NAMES_QUERY).all())
                self._fingerprint = fingerprint
            return self._index
