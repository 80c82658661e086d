"""Finds the ingredient list among the other text of a label."""

from dewcode.matching.keywords import SECOND_SECTION_HEADINGS, Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.punctuation import Boundary
from dewcode.matching.runs import Run
from dewcode.matching.segments import Segment

# The ingredients that make a run with no heading a list. Fewer are a product name or a claim.
MIN_SEPARATED_INGREDIENT_COUNT = 4
MIN_INFORMAL_INGREDIENT_COUNT = 8
# The ingredients that attach a run to a list from which a blank line or prose divides it.
MIN_DETACHED_INGREDIENT_COUNT = 2
MAX_LOOKAHEAD_RUN_COUNT = 10


def locate_list(
    label: LabelText, runs: list[Run], *, is_continuation: bool
) -> list[tuple[Segment, bool]]:
    """Return the segments of the list, each with whether it is in a may-contain block."""
    list_indexes = {index for index, run in enumerate(runs) if _is_list(label, run)}
    if not list_indexes and (label.is_typed or is_continuation):
        list_indexes = {index for index, run in enumerate(runs) if _is_short_list(label, run)}
    for index in reversed(range(len(runs) - 1)):
        if index + 1 in list_indexes and _begins_list(label, runs[index], runs[index + 1]):
            list_indexes.add(index)
    for index in range(len(runs)):
        if index in list_indexes:
            list_indexes.update(_find_continuation_indexes(label, runs, index))

    list_segments: list[tuple[Segment, bool]] = []
    may_contain_end = 0
    for index, run in enumerate(runs):
        if run.follows_role(Role.MAY_CONTAIN):
            may_contain_end = label.find_bracket_end(run.segments[0].start)
        elif run.follows_role(Role.HEADING):
            may_contain_end = 0
        if index in list_indexes:
            list_segments += [(part, part.start < may_contain_end) for part in run.segments]
    return list_segments


def _is_list(label: LabelText, run: Run) -> bool:
    if run.has_heading:
        return run.ingredient_count > 0
    is_informal = run.is_in_sentence(label) or not (label.is_typed or _has_separator(label, run))
    return run.ingredient_count >= (
        MIN_INFORMAL_INGREDIENT_COUNT if is_informal else MIN_SEPARATED_INGREDIENT_COUNT
    )


def _is_short_list(label: LabelText, run: Run) -> bool:
    if run.is_in_sentence(label):
        is_first_sentence = run.preamble[0].start == 0
        return (
            label.is_typed
            and is_first_sentence
            and run.ingredient_count >= MIN_SEPARATED_INGREDIENT_COUNT
        )
    if label.is_typed:
        return run.ingredient_count > 0
    if _has_separator(label, run):
        return run.ingredient_count >= MIN_DETACHED_INGREDIENT_COUNT
    return run.ingredient_count > MIN_SEPARATED_INGREDIENT_COUNT


def _has_separator(label: LabelText, run: Run) -> bool:
    return any(label.has_separator(segment.end) for segment in run.segments)


def _is_open(label: LabelText, run: Run) -> bool:
    """Return whether a trailing separator promises more entries."""
    return label.has_separator(run.segments[-1].end)


def _begins_list(label: LabelText, run: Run, list_run: Run) -> bool:
    if any(part.name and part.name.text in SECOND_SECTION_HEADINGS for part in list_run.preamble):
        return run.ingredient_count > 0 and not run.preamble
    if list_run.follows_role(Role.HEADING) or list_run.follows_role(Role.OTHER_HEADING):
        return False
    if run.has_heading and not list_run.preamble:
        return True
    min_count = _get_min_joining_count(label, run, list_run)
    return run.ingredient_count >= min_count and not run.is_in_sentence(label)


def _find_continuation_indexes(label: LabelText, runs: list[Run], list_index: int) -> list[int]:
    """Return the next run with an ingredient, and the unknown text before it, if they belong."""
    list_run = runs[list_index]
    unknown_indexes: list[int] = []
    for index in range(list_index + 1, len(runs))[:MAX_LOOKAHEAD_RUN_COUNT]:
        run = runs[index]
        is_interrupted = run.follows_role(Role.OTHER_HEADING) or (
            run.preamble and not run.ingredient_count
        )
        if run.follows_role(Role.MAY_CONTAIN) and run.has_heading:
            return [index]
        if run.follows_role(Role.HEADING) or (is_interrupted and not _is_open(label, list_run)):
            return []
        if run.ingredient_count:
            min_count = _get_min_joining_count(label, list_run, run)
            is_sentence = run.is_in_sentence(label) and not _is_open(label, list_run)
            is_joined = run.ingredient_count >= min_count and not is_sentence
            return [*unknown_indexes, index] if is_joined else []
        if not run.preamble:
            unknown_indexes.append(index)
    return []


def _get_min_joining_count(label: LabelText, earlier_run: Run, later_run: Run) -> int:
    starts_block = label.boundaries[later_run.segments[0].start] is Boundary.BLOCK
    is_detached = starts_block or later_run.follows_role(Role.PROSE)
    return MIN_DETACHED_INGREDIENT_COUNT if is_detached and not _is_open(label, earlier_run) else 1
