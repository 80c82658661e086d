"""Finds the ingredient list among the other text of a label."""

from dewcode.matching.keywords import HEADING_ROLES, Role
from dewcode.matching.label_text import SEPARATOR, Boundary, LabelText
from dewcode.matching.runs import Run, split_runs
from dewcode.matching.segments import Segment

# The ingredients that make a run a list. Fewer are a product name or a claim.
MIN_UNHEADED_INGREDIENT_COUNT = 4
MIN_IN_SENTENCE_INGREDIENT_COUNT = 8
# The ingredients that attach a run to a list from which a blank line or prose divides it.
MIN_DETACHED_INGREDIENT_COUNT = 2
MAX_LOOKAHEAD_RUN_COUNT = 10


def locate_list(
    label: LabelText, segments: list[Segment], *, is_continuation: bool
) -> list[tuple[Segment, bool]]:
    """Return the segments of the list, each with whether it is in a may-contain block."""
    runs = split_runs(label, segments)
    list_indexes = _find_core_indexes(label, runs, is_continuation=is_continuation)
    for index in reversed(range(len(runs) - 1)):
        if index + 1 in list_indexes and _begins_list(label, runs[index], runs[index + 1]):
            list_indexes.add(index)
    for index in range(1, len(runs)):
        if index - 1 in list_indexes and _continues_list(label, runs, index):
            list_indexes.add(index)

    list_segments: list[tuple[Segment, bool]] = []
    may_contain_end = 0
    for index, run in enumerate(runs):
        for heading in run.preamble:
            if heading.role in HEADING_ROLES:
                is_may_contain = heading.role is Role.MAY_CONTAIN
                may_contain_end = (
                    label.find_bracket_end(run.segments[0].start) if is_may_contain else 0
                )
        if index in list_indexes:
            list_segments += [(part, part.start < may_contain_end) for part in run.segments]
    return list_segments


def _find_core_indexes(label: LabelText, runs: list[Run], *, is_continuation: bool) -> set[int]:
    """Return the indexes of the runs that are a list on their own evidence."""
    core_indexes = {
        index
        for index, run in enumerate(runs)
        if run.ingredient_count >= _get_min_count(label, run)
    }
    if core_indexes or not (label.is_typed or is_continuation):
        return core_indexes
    return {index for index, run in enumerate(runs) if _is_short_list(label, run)}


def _is_short_list(label: LabelText, run: Run) -> bool:
    if _is_in_sentence(label, run):
        return False
    if label.is_typed:
        return run.ingredient_count > 0
    text = label.get_printed_text(run.segments[0].start, run.segments[-1].end)
    return run.ingredient_count >= MIN_DETACHED_INGREDIENT_COUNT and bool(SEPARATOR.search(text))


def _get_min_count(label: LabelText, run: Run) -> int:
    if run.has_heading:
        return 1
    if _is_in_sentence(label, run):
        return MIN_IN_SENTENCE_INGREDIENT_COUNT
    return MIN_UNHEADED_INGREDIENT_COUNT


def _is_in_sentence(label: LabelText, run: Run) -> bool:
    """Return whether the run continues a phrase such as "enriched with"."""
    is_attached = label.boundaries[run.segments[0].start] <= Boundary.SPACE
    return is_attached and bool(run.preamble) and not run.has_heading


def _begins_list(label: LabelText, run: Run, list_run: Run) -> bool:
    if list_run.follows_role(Role.HEADING) or list_run.follows_role(Role.OTHER_HEADING):
        return False
    if run.has_heading and not list_run.preamble:
        return True
    return not _is_in_sentence(label, run) and run.ingredient_count >= _get_min_joining_count(
        label, list_run
    )


def _continues_list(label: LabelText, runs: list[Run], index: int) -> bool:
    """A run with no ingredient continues the list if the next run with one does."""
    for run in runs[index : index + MAX_LOOKAHEAD_RUN_COUNT]:
        if run.follows_role(Role.OTHER_HEADING):
            return False
        if run.ingredient_count:
            is_new_list = run.follows_role(Role.HEADING)
            return (
                not is_new_list
                and not _is_in_sentence(label, run)
                and run.ingredient_count >= _get_min_joining_count(label, run)
            )
        if run.preamble:
            return run.follows_role(Role.MAY_CONTAIN)
    return False


def _get_min_joining_count(label: LabelText, run: Run) -> int:
    """Return the ingredients needed to cross the gap that precedes `run`."""
    is_detached = (
        run.follows_role(Role.PROSE) or label.boundaries[run.segments[0].start] is Boundary.BLOCK
    )
    return MIN_DETACHED_INGREDIENT_COUNT if is_detached else 1
