"""Marks the segments that belong to sentences and to free-from claims, not to a list."""

import re

from dewcode.matching.keywords import PROSE_WORDS, Role
from dewcode.matching.label_text import Boundary, LabelText
from dewcode.matching.segments import Segment

WORD = re.compile(r"(?<![\w'-])[^\W\d]+(?![\w'-])")
# Inside a list, a phrase this short is an entry ("Oil of Wintergreen"), whatever its words.
MAX_ENTRY_WORD_COUNT = 5
MAX_CLAIM_INGREDIENT_COUNT = 7
MAX_CLAIM_SEGMENT_COUNT = 80
LIST_BOUNDARIES = (Boundary.SLASH, Boundary.BRACKET, Boundary.SEPARATOR)


def mark_prose(label: LabelText, segments: list[Segment]) -> list[Segment]:
    marked_segments = list(segments)
    for index in range(len(segments)):
        for prose_index in _find_prose_indexes(label, marked_segments, index):
            marked_segments[prose_index] = segments[prose_index].convert_to(Role.PROSE)
    return marked_segments


def _find_prose_indexes(label: LabelText, segments: list[Segment], index: int) -> range:
    """Return the indexes of the segments that `segments[index]` shows to be prose."""
    segment = segments[index]
    if segment.role is Role.NEGATION_PREFIX:
        return range(index, _find_claim_end(label, segments, index))
    if segment.role is Role.NEGATION_SUFFIX:
        is_attached = label.boundaries[segment.start] <= Boundary.SPACE
        return range(index - is_attached, index + 1)
    is_prose = (segment.role is Role.UNKNOWN and _is_sentence(label, segments, index)) or (
        segment.role is Role.HEADING and _is_mention(label, segments, index)
    )
    return range(index, index + is_prose)


def _is_sentence(label: LabelText, segments: list[Segment], index: int) -> bool:
    segment = segments[index]
    words = WORD.findall(label.get_printed_text(segment.start, segment.end).casefold())
    if len(words) <= MAX_ENTRY_WORD_COUNT and _is_inside_list(label, segments, index):
        return False
    return not PROSE_WORDS.isdisjoint(words)


def _is_mention(label: LabelText, segments: list[Segment], index: int) -> bool:
    """Return whether a heading word is part of a phrase: "made with natural ingredients"."""
    heading = segments[index]
    return (
        label.boundaries[heading.start] <= Boundary.SPACE
        and segments[index - 1].role in (Role.PROSE, Role.QUALIFIER)
        and label.boundaries[heading.end] not in LIST_BOUNDARIES
    )


def _is_inside_list(label: LabelText, segments: list[Segment], index: int) -> bool:
    return label.boundaries[segments[index].start] in LIST_BOUNDARIES and any(
        segment.ingredient_id for segment in segments[max(index - 2, 0) : index]
    )


def _find_claim_end(label: LabelText, segments: list[Segment], negation_index: int) -> int:
    """Return the index after the last segment that a word such as "without" negates."""
    first_index = negation_index + 1
    last_index = min(first_index + MAX_CLAIM_SEGMENT_COUNT, len(segments))
    end_index = next(
        (
            index
            for index in range(first_index, last_index)
            if _ends_claim(label, segments, negation_index, index)
        ),
        last_index,
    )
    ingredient_count = sum(bool(part.ingredient_id) for part in segments[first_index:end_index])
    if ingredient_count <= MAX_CLAIM_INGREDIENT_COUNT:
        return end_index
    # Too long for a claim: a misread word or a lost full stop must not negate a whole list.
    return next(
        (
            index
            for index in range(first_index, end_index)
            if label.boundaries[segments[index].start] >= Boundary.LINE
        ),
        first_index,
    )


def _ends_claim(label: LabelText, segments: list[Segment], negation_index: int, index: int) -> bool:
    segment = segments[index]
    boundary = label.boundaries[segment.start]
    leaves_note = (
        label.is_in_note[segments[negation_index].start] and not label.is_in_note[segment.start]
    )
    is_continued = index == negation_index + 1 or Role.CONJUNCTION in (
        segments[index - 1].role,
        segment.role,
    )
    starts_line = label.starts_line(segment.start) and not is_continued
    return (
        boundary >= Boundary.SENTENCE or starts_line or leaves_note or segment.role is Role.HEADING
    )
