"""Reduces the names that one entry prints side by side: "Cera Alba/Beeswax/Cire d'abeille"."""

from dewcode.matching.keywords import COMPOUND_WORDS, Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.normalization import build_key
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment

# Slashes that join more ingredients than this separate a list, not synonyms.
MAX_SYNONYM_INGREDIENT_COUNT = 2
MAX_TRANSLATION_LENGTH = 45
# Ids that begin with the same letters, such as retinol and retinyl-palmitate, are related.
RELATED_ID_PREFIX_LENGTH = 5
COMPOUND_KEYS = tuple(map(build_key, COMPOUND_WORDS))


def remove_synonyms(label: LabelText, segments: list[Segment]) -> list[Segment]:
    """`segments` are consecutive, with no separator between them."""
    if len(segments) < 2:
        return segments
    slash_count = sum(label.boundaries[part.start] is Boundary.SLASH for part in segments[1:])
    last_segment = segments[-1]
    if slash_count and last_segment.role is Role.UNKNOWN and is_compound_name(label, last_segment):
        return [Segment(segments[0].start, last_segment.end, Role.UNKNOWN)]
    ingredient_count = len({segment.ingredient_id for segment in segments} - {None})
    ends_list = label.boundaries[last_segment.end] > Boundary.SEPARATOR
    is_list = ingredient_count > MAX_SYNONYM_INGREDIENT_COUNT or (
        ends_list and min(ingredient_count, slash_count) > 1
    )
    return [
        segment
        for index, segment in enumerate(segments)
        if not (ingredient_count and not is_list and _is_translation(label, segment))
        and not any(
            _is_vaguer_name(label, segment, other)
            for other in segments[max(index - 1, 0) : index + 2]
        )
    ]


def is_compound_name(label: LabelText, segment: Segment) -> bool:
    """Return whether slashes in the name join the raw materials of one ingredient."""
    key = label.key[segment.start : segment.end]
    return any(compound_key in key for compound_key in COMPOUND_KEYS)


def _is_acronym(segment: Segment) -> bool:
    return segment.name is not None and segment.name.is_acronym


def _is_translation(label: LabelText, segment: Segment) -> bool:
    edges = (label.boundaries[segment.start], label.boundaries[segment.end])
    is_short = segment.end - segment.start <= MAX_TRANSLATION_LENGTH
    return segment.role is Role.UNKNOWN and Boundary.SLASH in edges and is_short


def _is_vaguer_name(label: LabelText, segment: Segment, neighbor: Segment) -> bool:
    """Compare "Vitamin A (Retinyl Palmitate)", or "Faex Extract/Faex"."""
    own_id, neighbor_id = segment.ingredient_id, neighbor.ingredient_id
    boundary = label.boundaries[max(segment.start, neighbor.start)]
    if not own_id or not neighbor_id or boundary not in (Boundary.SLASH, Boundary.BRACKET):
        return False
    # The "BHA" of "Salicylic Acid (BHA)" is not the antioxidant of that name.
    if boundary is Boundary.BRACKET and _is_acronym(segment) and not _is_acronym(neighbor):
        note = max(segment, neighbor)
        return label.is_whole_note(note.start, note.end)
    id_prefix = own_id[:RELATED_ID_PREFIX_LENGTH]
    is_related = id_prefix.isalpha() and neighbor_id.startswith(id_prefix) and own_id != neighbor_id
    if is_related and not segment.is_inci_name:
        return neighbor.is_inci_name or neighbor.start < segment.start
    return neighbor_id.startswith(f"{own_id}-") and (neighbor.is_inci_name or not is_related)
