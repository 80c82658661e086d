"""Reduces the segments of each printed entry to one: notes, synonyms and partial names go."""

from itertools import groupby

from dewcode.matching.keywords import Role
from dewcode.matching.label_text import Boundary, LabelText
from dewcode.matching.name_index import NameIndex
from dewcode.matching.normalization import UNREADABLE_CHARACTER, build_key, measure_key
from dewcode.matching.segments import Segment, split_segments

# A stray mark that OCR reads beside a name is at most this long.
MAX_STRAY_LENGTH = 2
# Slashes that join more ingredients than this separate a list, not synonyms.
MAX_SYNONYM_INGREDIENT_COUNT = 2
# In a name with one of these words, slashes join the raw materials of one ingredient.
COMPOUND_KEYS = tuple(
    map(
        build_key,
        ("polymer", "ferment", "ester", "폴리머", "발효", "聚合物", "共聚物", "发酵", "ポリマー"),
    )
)
ENTRY_ROLES = (Role.INGREDIENT, Role.UNKNOWN, Role.QUALIFIER)


def group_segments(
    label: LabelText, segments: list[Segment], name_index: NameIndex
) -> list[Segment]:
    grouped_segments: list[Segment] = []
    for chunk in split_segments(label, _remove_notes(label, segments), Boundary.SEPARATOR):
        for is_entry, run in groupby(chunk, key=lambda segment: segment.role in ENTRY_ROLES):
            if is_entry:
                entry_segments = _reject_partial_names(label, list(run), name_index)
                grouped_segments += _join_unknown(label, _remove_synonyms(label, entry_segments))
            else:
                grouped_segments += [
                    segment for segment in run if segment.role is not Role.CONJUNCTION
                ]
    return grouped_segments


def _remove_notes(label: LabelText, segments: list[Segment]) -> list[Segment]:
    """Drop "(plant origin)" and "(Vitamin E)", but keep the ingredients that brackets declare."""
    kept_segments: list[Segment] = []
    for is_note, run in groupby(segments, key=lambda s: all(label.is_in_note[s.start : s.end])):
        note = list(run)
        ingredient_ids = {segment.ingredient_id for segment in note} - {None}
        has_heading = any(segment.role in (Role.HEADING, Role.MAY_CONTAIN) for segment in note)
        if not is_note or has_heading or len(ingredient_ids) > 1:
            kept_segments += note
            continue
        is_gloss = (
            label.boundaries[note[0].start] < Boundary.SEPARATOR
            and kept_segments[-1].role is Role.INGREDIENT
        )
        kept_segments += [
            segment
            for segment in note
            if segment.role is Role.CONJUNCTION
            or (segment.ingredient_id and (_is_inci_name(segment) or not is_gloss))
        ]
    return kept_segments


def _reject_partial_names(
    label: LabelText, segments: list[Segment], name_index: NameIndex
) -> list[Segment]:
    """Turn "Alcohol" into unknown text if it follows an unknown word, and likewise its neighbors."""
    checked_segments = list(segments)
    index_pairs = [(index, index - 1) for index in range(1, len(segments))]
    for index, neighbor_index in index_pairs + [pair[::-1] for pair in reversed(index_pairs)]:
        segment = checked_segments[index]
        if _is_partial_name(label, segment, checked_segments[neighbor_index], name_index):
            checked_segments[index] = Segment(segment.start, segment.end, Role.UNKNOWN)
    return checked_segments


def _is_partial_name(
    label: LabelText, segment: Segment, neighbor: Segment, name_index: NameIndex
) -> bool:
    if segment.name is None or neighbor.role is not Role.UNKNOWN:
        return False
    boundary = label.boundaries[max(segment.start, neighbor.start)]
    neighbor_key = label.key[neighbor.start : neighbor.end]
    if boundary is Boundary.SLASH or UNREADABLE_CHARACTER in neighbor_key:
        return False
    if label.is_in_note[segment.start] != label.is_in_note[neighbor.start]:
        return False
    is_number = all(map(label.is_digit, range(neighbor.start, neighbor.end)))
    if (
        is_number or measure_key(neighbor_key) <= MAX_STRAY_LENGTH
    ) and boundary is not Boundary.HYPHEN:
        return False
    if segment.role is Role.QUALIFIER:
        return True
    if neighbor.start < segment.start:
        return name_index.ends_longer_name(segment.name.key)
    return name_index.starts_longer_name(segment.name.key)


def _remove_synonyms(label: LabelText, segments: list[Segment]) -> list[Segment]:
    """Reduce "Cera Alba/Beeswax/Cire d'abeille" to its ingredient."""
    if not any(label.boundaries[segment.start] is Boundary.SLASH for segment in segments[1:]):
        return segments
    ingredients = [segment for segment in segments if segment.ingredient_id]
    ingredient_count = len({segment.ingredient_id for segment in ingredients})
    last_key = label.key[segments[-1].start : segments[-1].end]
    if segments[-1].role is Role.UNKNOWN and any(key in last_key for key in COMPOUND_KEYS):
        return [Segment(segments[0].start, segments[-1].end, Role.UNKNOWN)]
    if not 0 < ingredient_count <= MAX_SYNONYM_INGREDIENT_COUNT:
        return segments
    return [ingredients[0], *filter(_is_inci_name, ingredients[1:])]


def _join_unknown(label: LabelText, segments: list[Segment]) -> list[Segment]:
    joined_segments: list[Segment] = []
    for role, run in groupby(segments, key=lambda segment: segment.role):
        parts = list(run)
        if role is Role.UNKNOWN:
            joined_segments.append(Segment(parts[0].start, parts[-1].end, role))
        elif role is Role.INGREDIENT:
            joined_segments += parts
    return joined_segments


def _is_inci_name(segment: Segment) -> bool:
    return segment.name is not None and not segment.name.is_alias
