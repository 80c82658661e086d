"""Rejects a match that is only part of a longer, unknown name: "Alcohol" in "Xyz Alcohol"."""

from itertools import pairwise

from dewcode.matching.affix_index import AffixIndex
from dewcode.matching.keywords import Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.name_index import NameIndex
from dewcode.matching.names import Name
from dewcode.matching.normalization import UNREADABLE_CHARACTER, measure_key
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment

# The length of a stray mark that OCR reads beside a name, by their boundary.
MAX_STRAY_LENGTHS = {Boundary.NONE: 1, Boundary.HYPHEN: 0}
DEFAULT_MAX_STRAY_LENGTH = 2
# More segments than this with no separator are a list that has none, not one name.
MAX_NAME_SEGMENT_COUNT = 4
# Text that begins or ends this many names, such as "Hydrolyzed" or "Extract", is an affix.
MIN_AFFIX_NAME_COUNT = 3
MIN_CROPPED_NAME_ODDS = 4


def reject_partial_names(
    label: LabelText, segments: list[Segment], name_index: NameIndex
) -> list[Segment]:
    """`segments` are consecutive, with no separator between them."""
    partial_segments = {part for part in segments if _is_cut_by_crop(label, part, name_index)}
    for left, right in pairwise(segments):
        if label.is_in_note[left.end - 1] != label.is_in_note[right.start]:
            continue
        if Role.UNKNOWN in (left.role, right.role):
            is_one_name = _is_name_with_fragment(label, left, right, name_index)
        else:
            is_one_name = len(segments) <= MAX_NAME_SEGMENT_COUNT and _is_split_name(
                label, left, right, name_index
            )
        if is_one_name:
            partial_segments.update((left, right))
    return [
        part.convert_to(Role.UNKNOWN) if part in partial_segments else part for part in segments
    ]


def _is_cut_by_crop(label: LabelText, segment: Segment, name_index: NameIndex) -> bool:
    """A photo that begins with "Glycol" or ends with "Zinc" has lost the rest of the name."""
    if label.is_typed or segment.name is None or segment.role is not Role.INGREDIENT:
        return False
    is_last = segment.end == len(label.key) and not label.get_punctuation(segment.end).strip(" -")
    if segment.start > 0 and not is_last:
        return False
    affixes = name_index.prefixes if is_last else name_index.suffixes
    return _calculate_extension_odds(segment.name, affixes) > MIN_CROPPED_NAME_ODDS


def _is_split_name(label: LabelText, left: Segment, right: Segment, name_index: NameIndex) -> bool:
    """Tell "Zinc Betaine", likely one name, from "Glycerin Betaine", which lacks a comma."""
    if not (left.name and right.name and left.role is right.role is Role.INGREDIENT):
        return False
    if label.boundaries[right.start] in (Boundary.SLASH, Boundary.LINE):
        return False
    left_odds = _calculate_extension_odds(left.name, name_index.prefixes)
    return left_odds * _calculate_extension_odds(right.name, name_index.suffixes) > 1


def _is_name_with_fragment(
    label: LabelText, left: Segment, right: Segment, name_index: NameIndex
) -> bool:
    """One of `left` and `right` is unknown text."""
    sides = [(left, name_index.prefixes), (right, name_index.suffixes)]
    (match, match_affixes), (fragment, fragment_affixes) = sides if left.name else sides[::-1]
    boundary = label.boundaries[right.start]
    if match.name is None:
        return False
    # Within a word, only an exact name is evidence of a lost separator.
    if boundary is Boundary.NONE and match.edit_cost:
        return True
    fragment_key = label.key[fragment.start : fragment.end]
    odds = _calculate_extension_odds(match.name, match_affixes)
    # A separator is often lost here, so the more frequent reading wins.
    if boundary is Boundary.LINE or UNREADABLE_CHARACTER in fragment_key:
        return odds > 1 and not _is_number(label, fragment)
    if _is_stray_mark(label, fragment, boundary):
        joined_key = label.key[left.start : right.end]
        return match_affixes.measure_extensions(joined_key).total_frequency > 0
    is_affix = fragment_affixes.measure_extensions(fragment_key).name_count >= MIN_AFFIX_NAME_COUNT
    if boundary is Boundary.SLASH:
        return is_affix and odds > 1
    return (
        is_affix
        or match.role is Role.QUALIFIER
        or (boundary is Boundary.NONE and not match.name.key.isascii())
        or any(map(label.has_separator, range(match.start + 1, match.end)))
        # Typed text rarely loses a separator, so there any longer name is reason for doubt.
        or odds > (0 if label.is_typed else 1)
    )


def _is_number(label: LabelText, fragment: Segment) -> bool:
    return all(map(label.is_digit, range(fragment.start, fragment.end)))


def _is_stray_mark(label: LabelText, fragment: Segment, boundary: Boundary) -> bool:
    if _is_number(label, fragment):
        return boundary is not Boundary.HYPHEN
    max_length = MAX_STRAY_LENGTHS.get(boundary, DEFAULT_MAX_STRAY_LENGTH)
    return measure_key(label.key[fragment.start : fragment.end]) <= max_length


def _calculate_extension_odds(name: Name, affixes: AffixIndex) -> float:
    """Return how much more often labels print `name` within a longer name than alone."""
    return affixes.measure_extensions(name.key).weight / (1 + name.frequency)
