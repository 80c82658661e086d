"""A span of a label's key and what it was read as."""

from typing import NamedTuple

from dewcode.matching.keywords import Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.names import Name
from dewcode.matching.punctuation import Boundary


class Segment(NamedTuple):
    start: int
    end: int
    role: Role
    name: Name | None = None
    edit_cost: float = 0

    @property
    def ingredient_id(self) -> str | None:
        return self.name.ingredient_id if self.name else None

    @property
    def is_inci_name(self) -> bool:
        return self.name is not None and self.role is Role.INGREDIENT and not self.name.is_alias

    def convert_to(self, role: Role) -> "Segment":
        return Segment(self.start, self.end, role)


def split_segments(
    label: LabelText, segments: list[Segment], min_boundary: Boundary
) -> list[list[Segment]]:
    """Split `segments` wherever a boundary of at least `min_boundary` separates two of them."""
    groups: list[list[Segment]] = []
    for segment in segments:
        if not groups or get_boundary_between(label, groups[-1][-1], segment) >= min_boundary:
            groups.append([])
        groups[-1].append(segment)
    return groups


def get_boundary_between(label: LabelText, left: Segment, right: Segment) -> Boundary:
    """Return the stronger of the facing edges, which differ if a note between them was removed."""
    return max(label.boundaries[left.end], label.boundaries[right.start])
