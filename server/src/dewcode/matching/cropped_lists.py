"""Notices that a photo shows only part of its list, which must then not look fully read."""

from itertools import pairwise

from dewcode.matching.keywords import SECOND_SECTION_HEADINGS, Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.normalization import UNREADABLE_CHARACTER, build_key
from dewcode.matching.runs import ENTRY_ROLES
from dewcode.matching.segments import Segment

MIN_FRAGMENT_LINE_COUNT = 2
MIN_BROKEN_LINE_RATIO = 0.4
USUAL_FIRST_INGREDIENT_ID = "aqua"
# The key length of one line: the bottom edge of a photo can leave a garbled one after the list.
MAX_CUT_LINE_LENGTH = 60
FULL_STOPS = frozenset(".。")


def count_cut_lines(label: LabelText, list_segments: list[Segment]) -> int:
    """Return the list's line count if an edge cuts its lines, and otherwise 0.

    In a whole list, a line breaks at a separator or inside a recognized name.
    """
    if label.is_typed or not any(label.has_separator(segment.end) for segment in list_segments):
        return 0
    line_starts = _find_line_starts(label, list_segments) - {
        list_segments[0].start,
        list_segments[-1].end,
    }
    fragments = [segment for segment in list_segments if not segment.ingredient_id]
    fragment_starts = line_starts & _find_line_starts(label, fragments)
    unseparated_starts = {
        right.start
        for left, right in pairwise(list_segments)
        if left.end == right.start and label.starts_line(right.start)
    }
    is_cut = len(fragment_starts) >= MIN_FRAGMENT_LINE_COUNT and (
        len(fragment_starts | unseparated_starts) >= MIN_BROKEN_LINE_RATIO * len(line_starts)
    )
    return len(line_starts) + 1 if is_cut else 0


def lacks_list_start(segments: list[Segment], list_segments: list[Segment]) -> bool:
    """Return whether the text begins inside the list, with neither a heading nor water."""
    matches = [segment for segment in list_segments if segment.ingredient_id]
    if not matches or any(segment.role is Role.HEADING for segment in segments):
        return False
    is_at_text_start = _are_all_entries(segments[: segments.index(matches[0])])
    return is_at_text_start and matches[0].ingredient_id != USUAL_FIRST_INGREDIENT_ID


def lacks_list_end(label: LabelText, segments: list[Segment], list_segments: list[Segment]) -> bool:
    """Return whether the text ends inside the list."""
    matches = [segment for segment in list_segments if segment.ingredient_id]
    if not matches or len(label.key) - matches[-1].end > MAX_CUT_LINE_LENGTH:
        return False
    last_segment = list_segments[-1]
    ends_in_fragment = not last_segment.ingredient_id and FULL_STOPS.isdisjoint(
        label.get_punctuation(last_segment.end)
    )
    is_open = (
        ends_in_fragment
        or label.has_separator(last_segment.end)
        or _ends_inside_cut_line(label, last_segment.end)
    )
    return is_open and _are_all_entries(segments[segments.index(last_segment) :])


def lacks_active_ingredients(
    label: LabelText, segments: list[Segment], list_segments: list[Segment]
) -> bool:
    """Return whether the list of a photo begins only after "Inactive ingredients"."""
    return not label.is_typed and any(
        segment.name.text in SECOND_SECTION_HEADINGS
        for segment in segments
        if segment.name and list_segments and segment.end <= list_segments[0].start
    )


def _ends_inside_cut_line(label: LabelText, list_end: int) -> bool:
    """Return whether more text and an unreadable line follow: a cut comma reads as a full stop."""
    following_text = label.printed_text[label.offsets[list_end - 1] + 1 :]
    line_remainder, _, next_lines = following_text.partition("\n")
    return bool(build_key(line_remainder)) and next_lines.startswith(UNREADABLE_CHARACTER)


def _are_all_entries(segments: list[Segment]) -> bool:
    return all(segment.role in ENTRY_ROLES for segment in segments)


def _find_line_starts(label: LabelText, segments: list[Segment]) -> set[int]:
    """Return the indexes of the line breaks inside and beside `segments`."""
    return {
        index
        for segment in segments
        for index in range(segment.start, segment.end + 1)
        if "\n" in label.get_punctuation(index)
    }
