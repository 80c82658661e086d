"""The input and output values of matching."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol


class IngredientNames(Protocol):
    """Satisfied by a catalogue entry and by its database row."""

    @property
    def id(self) -> str: ...
    @property
    def inci_name(self) -> str: ...
    @property
    def common_name(self) -> str | None: ...
    @property
    def aliases(self) -> Sequence[str]: ...
    @property
    def label_names(self) -> Sequence[str]: ...
    @property
    def frequency(self) -> int: ...


@dataclass(frozen=True, slots=True)
class LabelEntry:
    """One entry of an ingredient list. `ingredient_id` is None if it is unrecognized."""

    raw_text: str
    ingredient_id: str | None
    may_contain: bool = False
    # Set only on an unrecognized entry whose text resembles a catalogue name.
    closest_ingredient_id: str | None = None
