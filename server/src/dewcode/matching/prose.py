"""Marks the segments that belong to sentences and to free-from claims, not to a list."""

import re

from dewcode.matching.keywords import PROSE_WORDS, Role
from dewcode.matching.label_text import Boundary, LabelText
from dewcode.matching.segments import Segment

WORD = re.compile(r"(?<![\w'-])[^\W\d]+(?![\w'-])")


def mark_prose(label: LabelText, segments: list[Segment]) -> list[Segment]:
    prose_indexes: set[int] = set()
    for index, segment in enumerate(segments):
        if segment.role is Role.NEGATION_PREFIX and index not in prose_indexes:
            prose_indexes.update(range(index, _find_claim_end(label, segments, index)))
        elif segment.role is Role.NEGATION_SUFFIX:
            is_attached = label.boundaries[segment.start] <= Boundary.SPACE
            prose_indexes.update((index - 1, index) if is_attached else (index,))
        elif segment.role is Role.UNKNOWN and _has_prose_word(label, segment):
            prose_indexes.add(index)
    return [
        Segment(segment.start, segment.end, Role.PROSE) if index in prose_indexes else segment
        for index, segment in enumerate(segments)
    ]


def _has_prose_word(label: LabelText, segment: Segment) -> bool:
    words = WORD.findall(label.get_printed_text(segment.start, segment.end).casefold())
    return len(words) > 1 and not PROSE_WORDS.isdisjoint(words)


def _find_claim_end(label: LabelText, segments: list[Segment], negation_index: int) -> int:
    """Return the index after the last segment that a word such as "without" negates."""
    # A misread word inside a list must not negate the rest of that list.
    is_inside_list = label.boundaries[segments[negation_index].start] not in (
        Boundary.LINE,
        Boundary.SENTENCE,
        Boundary.BLOCK,
    ) and any(
        segment.ingredient_id for segment in segments[max(negation_index - 2, 0) : negation_index]
    )
    end_boundary = Boundary.SEPARATOR if is_inside_list else Boundary.SENTENCE
    for index in range(negation_index + 1, len(segments)):
        boundary = label.boundaries[segments[index].start]
        is_continued = Role.CONJUNCTION in (segments[index - 1].role, segments[index].role)
        ends_line = boundary is Boundary.LINE and index > negation_index + 1 and not is_continued
        if boundary >= end_boundary or ends_line or segments[index].role is Role.HEADING:
            return index
    return len(segments)
