"""Removes bracketed notes such as "(plant origin)", but keeps the ingredients they declare."""

from itertools import groupby, pairwise

from dewcode.matching.keywords import HEADING_ROLES, Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment


def remove_notes(label: LabelText, segments: list[Segment]) -> list[Segment]:
    common_names = {
        left for left, right in pairwise(segments) if _is_common_name(label, left, right)
    }
    kept_segments: list[Segment] = []
    for is_note, group in groupby(segments, key=lambda segment: _is_note(label, segment)):
        parts = [part for part in group if part not in common_names]
        if is_note and kept_segments and not _holds_list(parts):
            parts = [part for part in parts if _is_declared(label, part, kept_segments[-1])]
        kept_segments += parts
    return kept_segments


def _is_note(label: LabelText, segment: Segment) -> bool:
    return all(label.is_in_note[segment.start : segment.end])


def _is_common_name(label: LabelText, segment: Segment, next_segment: Segment) -> bool:
    """Return whether `segment` is the "Shea" of "Shea (Butyrospermum Parkii) Butter"."""
    return (
        segment.role is Role.UNKNOWN
        and label.boundaries[segment.end] is Boundary.BRACKET
        and label.is_in_note[next_segment.start]
        and not label.is_in_note[next_segment.end - 1]
    )


def _holds_list(parts: list[Segment]) -> bool:
    ingredient_ids = {part.ingredient_id for part in parts} - {None}
    return len(ingredient_ids) > 1 or any(part.role in HEADING_ROLES for part in parts)


def _is_declared(label: LabelText, part: Segment, annotated_segment: Segment) -> bool:
    edges = (label.boundaries[part.start], label.boundaries[part.end])
    if min(edges) < Boundary.SLASH:
        return False
    if part.role is Role.CONJUNCTION or (
        label.has_separator(part.start) and label.has_separator(part.end)
    ):
        return True
    if part.role is not Role.INGREDIENT:
        return False
    # "(Coconut Oil)" after an ingredient explains it; an exact INCI name is one of its own.
    is_explanation = annotated_segment.role is not Role.UNKNOWN and not label.has_separator(
        part.start
    )
    return not is_explanation or (part.is_inci_name and not part.edit_cost)
