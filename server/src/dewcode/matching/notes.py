"""Removes bracketed notes and slash-joined synonyms, so that an entry counts once."""

from itertools import groupby

from dewcode.matching.keywords import COMPOUND_WORDS, HEADING_ROLES, Role
from dewcode.matching.label_text import Boundary, LabelText
from dewcode.matching.normalization import build_key
from dewcode.matching.segments import Segment

# Slashes that join more ingredients than this separate a list, not synonyms.
MAX_SYNONYM_INGREDIENT_COUNT = 2
COMPOUND_KEYS = tuple(map(build_key, COMPOUND_WORDS))


def remove_notes(label: LabelText, segments: list[Segment]) -> list[Segment]:
    """Drop "(plant origin)" and "(Vitamin E)", but keep the ingredients that brackets declare."""
    kept_segments: list[Segment] = []
    for is_note, group in groupby(segments, key=lambda segment: _is_note(label, segment)):
        parts = list(group)
        if not is_note or not kept_segments or _is_declaration(label, parts):
            kept_segments += parts
            continue
        explains_ingredient = kept_segments[-1].role is Role.INGREDIENT
        kept_segments += [
            part
            for part in parts
            if part.role is Role.CONJUNCTION
            or (part.ingredient_id and not explains_ingredient)
            or (part.is_inci_name and len(parts) == 1)
        ]
    return kept_segments


def remove_synonyms(label: LabelText, segments: list[Segment]) -> list[Segment]:
    """Reduce "Cera Alba/Beeswax/Cire d'abeille" to its ingredient."""
    slash_count = sum(label.boundaries[part.start] is Boundary.SLASH for part in segments[1:])
    if slash_count == 0:
        return segments
    last_segment = segments[-1]
    if last_segment.role is Role.UNKNOWN and is_compound_name(label, last_segment):
        return [Segment(segments[0].start, last_segment.end, Role.UNKNOWN)]
    ingredients = [segment for segment in segments if segment.ingredient_id]
    ingredient_count = len({segment.ingredient_id for segment in ingredients})
    is_list = ingredient_count > MAX_SYNONYM_INGREDIENT_COUNT or (
        min(ingredient_count, slash_count) > 1
        and label.boundaries[last_segment.end] > Boundary.SEPARATOR
    )
    if is_list or not ingredients:
        return segments
    first, *others = ingredients
    return [first, *(other for other in others if not _is_synonym(label, other, first))]


def is_compound_name(label: LabelText, segment: Segment) -> bool:
    """Return whether slashes in the name join the raw materials of one ingredient."""
    key = label.key[segment.start : segment.end]
    return any(compound_key in key for compound_key in COMPOUND_KEYS)


def _is_synonym(label: LabelText, segment: Segment, first_segment: Segment) -> bool:
    """An INCI name is another ingredient, unless it shortens the first: "Faex Extract/Faex"."""
    is_short_form = f"{first_segment.ingredient_id}".startswith(f"{segment.ingredient_id}-")
    return label.boundaries[segment.start] is Boundary.SLASH and (
        is_short_form or not segment.is_inci_name
    )


def _is_note(label: LabelText, segment: Segment) -> bool:
    return all(label.is_in_note[segment.start : segment.end])


def _is_declaration(label: LabelText, parts: list[Segment]) -> bool:
    is_own_entry = (
        min(label.boundaries[parts[0].start], label.boundaries[parts[-1].end]) is Boundary.SEPARATOR
    )
    return (
        (is_own_entry and len(parts) == 1)
        or any(part.role in HEADING_ROLES for part in parts)
        or len({part.ingredient_id for part in parts} - {None}) > 1
    )
