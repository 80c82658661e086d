"""Reduces the segments of each printed entry to one."""

from itertools import groupby

from dewcode.matching.keywords import Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.name_index import NameIndex
from dewcode.matching.notes import remove_notes
from dewcode.matching.partial_names import reject_partial_names
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment, split_segments
from dewcode.matching.synonyms import remove_synonyms

NAME_ROLES = (Role.INGREDIENT, Role.UNKNOWN, Role.QUALIFIER)


def group_segments(
    label: LabelText, segments: list[Segment], name_index: NameIndex
) -> list[Segment]:
    """Return `segments` without notes, synonyms, partial names, qualifiers and conjunctions."""
    grouped_segments: list[Segment] = []
    for chunk in split_segments(label, remove_notes(label, segments), Boundary.SEPARATOR):
        for is_name, group in groupby(chunk, key=lambda segment: segment.role in NAME_ROLES):
            if is_name:
                parts = reject_partial_names(label, list(group), name_index)
                grouped_segments += remove_synonyms(label, _join_unknown(parts))
            else:
                grouped_segments += [part for part in group if part.role is not Role.CONJUNCTION]
    return grouped_segments


def _join_unknown(segments: list[Segment]) -> list[Segment]:
    joined_segments: list[Segment] = []
    for role, group in groupby(segments, key=lambda segment: segment.role):
        parts = list(group)
        if role is Role.UNKNOWN:
            joined_segments.append(Segment(parts[0].start, parts[-1].end, role))
        elif role is Role.INGREDIENT:
            joined_segments += parts
    return joined_segments
