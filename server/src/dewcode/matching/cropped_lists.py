"""Notices that a photo shows only part of its list, which must then not look fully read."""

from itertools import pairwise

from dewcode.matching.keywords import SECOND_SECTION_HEADINGS
from dewcode.matching.label_text import LabelText
from dewcode.matching.segments import Segment

MIN_FRAGMENT_LINE_COUNT = 2
MIN_BROKEN_LINE_RATIO = 0.4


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


def lacks_active_ingredients(
    label: LabelText, segments: list[Segment], list_segments: list[Segment]
) -> bool:
    """Return whether the list of a photo begins only after "Inactive ingredients"."""
    return not label.is_typed and any(
        segment.name.text in SECOND_SECTION_HEADINGS
        for segment in segments
        if segment.name and list_segments and segment.end <= list_segments[0].start
    )


def _find_line_starts(label: LabelText, segments: list[Segment]) -> set[int]:
    """Return the indexes of the line breaks inside and beside `segments`."""
    return {
        index
        for segment in segments
        for index in range(segment.start, segment.end + 1)
        if "\n" in label.get_punctuation(index)
    }
