"""Reduces the names that one entry prints side by side: "Cera Alba/Beeswax/Cire d'abeille"."""

from itertools import pairwise, permutations

from rapidfuzz.distance import Prefix

from dewcode.matching.keywords import COMPOUND_WORDS, Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.names import Name
from dewcode.matching.normalization import build_key
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment

# Slashes that join more ingredients than this separate a list, not synonyms.
MAX_SYNONYM_INGREDIENT_COUNT = 2
MAX_TRANSLATION_LENGTH = 45
# The ids of a vitamin's forms begin alike: retinol and retinyl-palmitate.
VITAMIN_ID_PREFIX_LENGTH = 5
COMPOUND_KEYS = tuple(map(build_key, COMPOUND_WORDS))


def remove_synonyms(label: LabelText, segments: list[Segment]) -> list[Segment]:
    """`segments` are consecutive, with no separator between them."""
    if len(segments) < 2:
        return segments
    slash_starts = [
        part.start for part in segments[1:] if label.boundaries[part.start] is Boundary.SLASH
    ]
    ingredient_count = len({segment.ingredient_id for segment in segments} - {None})
    last_segment = segments[-1]
    is_spaced = all(label.get_punctuation(start).startswith(" ") for start in slash_starts)
    if (
        not is_spaced
        and last_segment.role is Role.UNKNOWN
        and is_compound_name(label, last_segment)
    ):
        return [Segment(segments[0].start, last_segment.end, Role.UNKNOWN)]
    ends_list = label.boundaries[last_segment.end] > Boundary.SEPARATOR
    max_ingredient_count = (
        1 if ends_list and len(slash_starts) > 1 else MAX_SYNONYM_INGREDIENT_COUNT
    )
    if 0 < ingredient_count <= max_ingredient_count:
        segments = [segment for segment in segments if not _is_translation(label, segment)]
    informal_names = {
        segment
        for pair in pairwise(segments)
        for segment, neighbor in permutations(pair)
        if _is_informal_name(label, segment, neighbor)
    }
    return [segment for segment in segments if segment not in informal_names]


def is_compound_name(label: LabelText, segment: Segment) -> bool:
    """Return whether slashes in the name join the raw materials of one ingredient."""
    key = label.key[segment.start : segment.end]
    return any(compound_key in key for compound_key in COMPOUND_KEYS)


def _is_translation(label: LabelText, segment: Segment) -> bool:
    edges = (label.boundaries[segment.start], label.boundaries[segment.end])
    is_short = segment.end - segment.start <= MAX_TRANSLATION_LENGTH
    return segment.role is Role.UNKNOWN and Boundary.SLASH in edges and is_short


def _is_informal_name(label: LabelText, segment: Segment, neighbor: Segment) -> bool:
    """Return whether `segment` only restates `neighbor`, although it names another ingredient."""
    later_segment = max(segment, neighbor)
    boundary = label.boundaries[later_segment.start]
    if not segment.name or not neighbor.name or boundary not in (Boundary.SLASH, Boundary.BRACKET):
        return False
    if segment.name.is_acronym:
        # The "BHA" of "Salicylic Acid (BHA)" is not the antioxidant of that name.
        is_note = label.is_whole_note(later_segment.start, later_segment.end)
        return is_note and boundary is Boundary.BRACKET and not neighbor.name.is_acronym
    return _is_vitamin_of(segment.name, neighbor.name) or _is_english_name_of(
        segment.name, neighbor.name
    )


def _is_vitamin_of(name: Name, form_name: Name) -> bool:
    """As in "Vitamin A (Retinyl Palmitate)"."""
    prefix_length = Prefix.similarity(name.ingredient_id or "", form_name.ingredient_id or "")
    is_vitamin = name.text.startswith("Vit") and name.is_alias
    return is_vitamin and not form_name.is_alias and prefix_length >= VITAMIN_ID_PREFIX_LENGTH


def _is_english_name_of(name: Name, latin_name: Name) -> bool:
    """As in "Citrus Grandis Peel Oil/Grapefruit Peel Oil", where the species is in dispute."""
    latin_words = latin_name.text.lower().split()
    id_words = (name.ingredient_id or "").split("-")
    has_same_genus_and_form = (id_words[0], id_words[-1]) == (latin_words[0], latin_words[-1])
    return has_same_genus_and_form and not name.text.lower().startswith(latin_words[0])
