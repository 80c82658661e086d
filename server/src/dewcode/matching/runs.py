"""Divides a label's entries into runs, each of which is in the ingredient list or not."""

from dataclasses import dataclass, field
from itertools import pairwise
from statistics import median_low

from dewcode.matching.closest_name import find_closest_ingredient_id
from dewcode.matching.keywords import HEADING_ROLES, Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.name_index import NameIndex
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment, get_boundary_between

ENTRY_ROLES = (Role.INGREDIENT, Role.UNKNOWN)


@dataclass(slots=True)
class Run:
    """Consecutive entries with no heading, prose or sentence end between them."""

    # The headings and prose between the previous run and this one.
    preamble: list[Segment]
    segments: list[Segment] = field(default_factory=list)

    @property
    def ingredient_count(self) -> int:
        return len({segment.ingredient_id for segment in self.segments} - {None})

    @property
    def has_heading(self) -> bool:
        return bool(self.preamble) and self.preamble[-1].role in HEADING_ROLES

    def follows_role(self, role: Role) -> bool:
        return any(segment.role is role for segment in self.preamble)

    def is_in_sentence(self, label: LabelText) -> bool:
        """Return whether the run continues a phrase such as "enriched with"."""
        if not self.preamble or self.has_heading:
            return False
        start = self.segments[0].start
        is_wrapped = label.starts_line(start) and label.is_lowercase(start)
        return label.boundaries[start] <= Boundary.SPACE or is_wrapped


def split_runs(label: LabelText, segments: list[Segment], name_index: NameIndex) -> list[Run]:
    list_boundary = _find_list_boundary(label, segments)
    runs: list[Run] = []
    preamble: list[Segment] = []
    for segment in segments:
        if segment.role not in ENTRY_ROLES:
            preamble.append(segment)
        elif preamble and _translates_heading(label, preamble[-1], segment):
            preamble.append(segment.convert_to(preamble[-1].role))
        elif preamble or not runs or _ends_run(label, runs[-1], segment, list_boundary, name_index):
            runs.append(Run(preamble, [segment]))
            preamble = []
        else:
            runs[-1].segments.append(segment)
    return runs


def _find_list_boundary(label: LabelText, segments: list[Segment]) -> Boundary:
    """Return what usually separates two ingredients: some lists use full stops or blank lines."""
    boundaries = [
        get_boundary_between(label, left, right)
        for left, right in pairwise(segments)
        if left.role is Role.INGREDIENT and right.role in ENTRY_ROLES
    ]
    if len(boundaries) < 2:
        return Boundary.SEPARATOR
    return max(median_low(boundaries), Boundary.SEPARATOR)


def _translates_heading(label: LabelText, heading: Segment, segment: Segment) -> bool:
    return (
        heading.role in HEADING_ROLES
        and segment.role is Role.UNKNOWN
        and label.boundaries[segment.start] is Boundary.SLASH
    )


def _ends_run(
    label: LabelText, run: Run, segment: Segment, list_boundary: Boundary, name_index: NameIndex
) -> bool:
    boundary = get_boundary_between(label, run.segments[-1], segment)
    punctuation = label.get_punctuation(segment.start)
    if boundary is Boundary.SENTENCE and run.is_in_sentence(label) and "\n" in punctuation:
        return True
    if boundary <= list_boundary:
        return False
    if boundary is not Boundary.SENTENCE or not run.segments[-1].ingredient_id:
        return True
    # Before another name, even a garbled one, a full stop is a misread comma.
    if segment.ingredient_id:
        return False
    is_footnote = "*" in punctuation
    return is_footnote or not find_closest_ingredient_id(
        label.key[segment.start : segment.end], name_index
    )
