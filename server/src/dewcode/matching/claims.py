"""Finds how far a claim such as "free from parabens and parfum" or "alcohol-free" reaches."""

from dewcode.matching.keywords import Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment

MAX_CLAIM_INGREDIENT_COUNT = 7
MAX_CLAIM_SEGMENT_COUNT = 80
MAX_SUFFIXED_CLAIM_SEGMENT_COUNT = 6


def find_claim_indexes(
    label: LabelText, segments: list[Segment], negation_index: int, *, is_entry: bool
) -> range:
    """Return the indexes of the claim's segments. With `is_entry`, it stays within one entry."""
    if segments[negation_index].role is Role.NEGATION_SUFFIX:
        return range(_find_claim_start(label, segments, negation_index), negation_index + 1)
    indexes = range(negation_index + 1, len(segments))[:MAX_CLAIM_SEGMENT_COUNT]
    min_end_boundary = Boundary.SEPARATOR if is_entry else Boundary.SENTENCE
    end_indexes = (
        index
        for index in indexes
        if label.boundaries[segments[index].start] >= min_end_boundary
        or _starts_other_text(label, segments, negation_index, index)
    )
    indexes = range(indexes.start, next(end_indexes, indexes.stop))
    if sum(bool(segments[index].ingredient_id) for index in indexes) <= MAX_CLAIM_INGREDIENT_COUNT:
        return range(negation_index, indexes.stop)
    # Too long for a claim: a lost full stop must not negate the list on the next line.
    line_indexes = (
        index for index in indexes if "\n" in label.get_punctuation(segments[index].start)
    )
    return range(negation_index, next(line_indexes, indexes.stop))


def _find_claim_start(label: LabelText, segments: list[Segment], negation_index: int) -> int:
    if label.boundaries[segments[negation_index].start] > Boundary.SPACE:
        return negation_index
    negated_index = negation_index - 1
    if segments[negated_index - 1].role is not Role.CONJUNCTION:
        return negated_index
    # "Paraben, alcohol and fragrance free" negates its whole sentence.
    indexes = range(negated_index, -1, -1)[:MAX_SUFFIXED_CLAIM_SEGMENT_COUNT]
    for index in indexes:
        start = segments[index].start
        if label.boundaries[start] >= Boundary.SENTENCE or label.starts_line(start):
            return index
    return negated_index


def _starts_other_text(
    label: LabelText, segments: list[Segment], negation_index: int, index: int
) -> bool:
    negation, segment = segments[negation_index], segments[index]
    leaves_note = label.is_in_note[negation.start] and not label.is_in_note[segment.start]
    if leaves_note or segment.role is Role.HEADING:
        return True
    continues_claim = (
        label.starts_line(negation.end)
        or label.is_lowercase(segment.start)
        or Role.CONJUNCTION in (segments[index - 1].role, segment.role)
    )
    return label.starts_line(segment.start) and not continues_claim
