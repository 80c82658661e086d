"""Finds the ingredient list among the other text of a label."""

from dataclasses import dataclass, field

from dewcode.matching.keywords import Role
from dewcode.matching.label_text import Boundary, LabelText
from dewcode.matching.normalization import UNREADABLE_CHARACTER
from dewcode.matching.segments import Segment, get_boundary_between

# Without a heading, fewer consecutive ingredients than this are a product name or a claim.
MIN_UNHEADED_INGREDIENT_COUNT = 4
HEADING_ROLES = (Role.HEADING, Role.MAY_CONTAIN)
ENTRY_ROLES = (Role.INGREDIENT, Role.UNKNOWN)


@dataclass(slots=True)
class Run:
    """Consecutive entries with no heading, prose or sentence end between them."""

    preceding_roles: list[Role]
    segments: list[Segment] = field(default_factory=list)

    @property
    def ingredient_count(self) -> int:
        return len({segment.ingredient_id for segment in self.segments} - {None})

    @property
    def has_heading(self) -> bool:
        return bool(self.preceding_roles) and self.preceding_roles[-1] in HEADING_ROLES


def locate_list(
    label: LabelText, segments: list[Segment], *, is_typed: bool
) -> list[tuple[Segment, bool]]:
    """Return the segments of the list, each with whether it is in a may-contain block."""
    runs = _split_runs(label, segments)
    list_indexes = _find_core_indexes(runs, is_typed=is_typed)
    for index in range(1, len(runs)):
        if index - 1 in list_indexes and _continues_list(label, runs, index, list_indexes):
            list_indexes.add(index)
    for index in reversed(range(len(runs) - 1)):
        is_adjacent = index + 1 in list_indexes and set(runs[index + 1].preceding_roles) <= {
            Role.MAY_CONTAIN
        }
        if is_adjacent and _may_hold_ingredient(label, runs[index]):
            list_indexes.add(index)

    list_segments: list[tuple[Segment, bool]] = []
    may_contain = False
    for index, run in enumerate(runs):
        headings = [role for role in run.preceding_roles if role in HEADING_ROLES]
        may_contain = Role.MAY_CONTAIN in headings if headings else may_contain
        if index in list_indexes:
            list_segments += [(segment, may_contain) for segment in run.segments]
    return list_segments


def _split_runs(label: LabelText, segments: list[Segment]) -> list[Run]:
    runs: list[Run] = []
    preceding_roles: list[Role] = []
    for segment in segments:
        if segment.role not in ENTRY_ROLES:
            preceding_roles.append(segment.role)
            continue
        if preceding_roles or not runs or _is_run_end(label, runs[-1].segments[-1], segment):
            runs.append(Run(preceding_roles))
            preceding_roles = []
        runs[-1].segments.append(segment)
    return runs


def _is_run_end(label: LabelText, left: Segment, right: Segment) -> bool:
    # Between two ingredients, a full stop is a separator or a misread comma.
    is_between_ingredients = left.role is right.role is Role.INGREDIENT
    return (
        get_boundary_between(label, left, right) >= Boundary.SENTENCE and not is_between_ingredients
    )


def _find_core_indexes(runs: list[Run], *, is_typed: bool) -> set[int]:
    """Return the indexes of the runs that are a list on their own evidence."""
    min_count = MIN_UNHEADED_INGREDIENT_COUNT
    if is_typed and not any(run.has_heading and run.ingredient_count for run in runs):
        min_count = min(min_count, max((run.ingredient_count for run in runs), default=0))
    return {
        index
        for index, run in enumerate(runs)
        if run.ingredient_count >= (1 if run.has_heading else min_count)
    }


def _continues_list(label: LabelText, runs: list[Run], index: int, list_indexes: set[int]) -> bool:
    if runs[index].preceding_roles:
        return False
    is_enclosed = index + 1 in list_indexes and not runs[index + 1].preceding_roles
    return is_enclosed or _may_hold_ingredient(label, runs[index])


def _may_hold_ingredient(label: LabelText, run: Run) -> bool:
    key = label.key[run.segments[0].start : run.segments[-1].end]
    return run.ingredient_count > 0 or UNREADABLE_CHARACTER in key
