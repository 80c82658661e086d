"""Marks the segments that belong to sentences and to free-from claims, not to a list."""

import re

from dewcode.matching.claims import find_claim_indexes
from dewcode.matching.keywords import NEGATION_ROLES, PROSE_WORDS, Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment

WORD = re.compile(r"(?<![\w'-])[^\W\d]+(?![\w'-])")
# Inside a list, a phrase this short is an entry ("Oil of Wintergreen"), whatever its words.
MAX_ENTRY_WORD_COUNT = 5
# An entry is inside a list if a separator and an ingredient are within this many segments of it.
LIST_CONTEXT_SEGMENT_COUNT = 3


def mark_prose(label: LabelText, segments: list[Segment]) -> list[Segment]:
    marked_segments = list(segments)
    for index, segment in enumerate(segments):
        role = marked_segments[index].role
        if role in NEGATION_ROLES:
            # Inside a list, the word may be misread, so it must not hide the entries after it.
            is_entry = _is_inside_list(label, marked_segments, index)
            for claim_index in find_claim_indexes(label, segments, index, is_entry=is_entry):
                claim_role = Role.UNKNOWN if is_entry else Role.PROSE
                marked_segments[claim_index] = segments[claim_index].convert_to(claim_role)
        elif (role is Role.UNKNOWN and _is_sentence(label, marked_segments, index)) or (
            role is Role.HEADING and _is_mention(label, marked_segments, index)
        ):
            marked_segments[index] = segment.convert_to(Role.PROSE)
    return marked_segments


def _is_sentence(label: LabelText, segments: list[Segment], index: int) -> bool:
    segment = segments[index]
    words = WORD.findall(label.get_printed_text(segment.start, segment.end).casefold())
    if PROSE_WORDS.isdisjoint(words):
        return False
    return len(words) > MAX_ENTRY_WORD_COUNT or not _is_inside_list(label, segments, index)


def _is_mention(label: LabelText, segments: list[Segment], index: int) -> bool:
    """Return whether a heading word is part of a phrase: "made with natural ingredients"."""
    heading = segments[index]
    if label.boundaries[heading.start] > Boundary.SPACE or ":" in label.get_punctuation(
        heading.end
    ):
        return False
    is_compound_word = (
        label.boundaries[heading.start] is Boundary.NONE and not label.key[heading.start].isascii()
    )
    return (
        is_compound_word
        or label.is_lowercase(heading.start)
        or segments[index - 1].role is Role.QUALIFIER
    )


def _is_inside_list(label: LabelText, segments: list[Segment], index: int) -> bool:
    has_separator = False
    for current_index in range(index, max(index - LIST_CONTEXT_SEGMENT_COUNT, 0), -1):
        start = segments[current_index].start
        if label.boundaries[start] > Boundary.SEPARATOR or label.starts_line(start):
            return False
        has_separator |= label.boundaries[start] >= Boundary.SLASH
        if segments[current_index - 1].ingredient_id and has_separator:
            return True
    return False
