"""The shorthand of colorant lists: "Iron Oxides (CI 77491, 77492, 77499)"."""

import re
from collections.abc import Iterable

from dewcode.matching.keywords import Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.name_index import NameIndex
from dewcode.matching.names import Name
from dewcode.matching.normalization import build_key
from dewcode.matching.segments import Segment

COLOR_INDEX_NAME = re.compile(r"(?:CI |C|I)(\d{5})")
KATAKANA = re.compile("[ァ-ヶｦ-ﾝ]")
# China follows the US, whose Yellow 5 is CI 19140. Japan has its own numbers.
JAPANESE_COLORANT_KEYS = {build_key("黄5"): build_key("CI 15985")}
IRON_OXIDES_ID = "iron-oxides"
IRON_OXIDE_PIGMENT_IDS = frozenset({"ci-77489", "ci-77491", "ci-77492", "ci-77499"})


def list_shortened_colorant_names(names: Iterable[Name]) -> list[Name]:
    """Return each number bare, and with one letter of "CI" lost, as OCR often reads it."""
    return [
        name._replace(key=build_key(prefix + match[1]), text=prefix + match[1])
        for name in names
        if (match := COLOR_INDEX_NAME.fullmatch(name.text))
        for prefix in ("", "C", "I")
    ]


def resolve_colorants(
    label: LabelText, segments: list[Segment], name_index: NameIndex
) -> list[Segment]:
    if KATAKANA.search(label.printed_text):
        segments = [_apply_japanese_number(segment, name_index) for segment in segments]
    return _replace_iron_oxides(_reject_stray_numbers(segments))


def _apply_japanese_number(segment: Segment, name_index: NameIndex) -> Segment:
    if segment.name and segment.name.key in JAPANESE_COLORANT_KEYS:
        return segment._replace(name=name_index.get_name(JAPANESE_COLORANT_KEYS[segment.name.key]))
    return segment


def _reject_stray_numbers(segments: list[Segment]) -> list[Segment]:
    """A bare number is a colorant only after another number; elsewhere it is a postal code."""
    checked_segments: list[Segment] = []
    follows_colorant = False
    for segment in segments:
        name_text = segment.name.text if segment.name else ""
        if not name_text.isdecimal():
            follows_colorant = COLOR_INDEX_NAME.fullmatch(name_text) is not None
        is_stray = name_text.isdecimal() and not follows_colorant
        checked_segments.append(segment.convert_to(Role.UNKNOWN) if is_stray else segment)
    return checked_segments


def _replace_iron_oxides(segments: list[Segment]) -> list[Segment]:
    """Read the class name as the pigment beside it, so that it is not an extra ingredient."""
    resolved_segments = list(segments)
    for index, segment in enumerate(segments):
        if segment.ingredient_id != IRON_OXIDES_ID:
            continue
        for neighbor in segments[max(index - 1, 0) : index + 2]:
            if neighbor.ingredient_id in IRON_OXIDE_PIGMENT_IDS:
                resolved_segments[index] = segment._replace(name=neighbor.name)
    return resolved_segments
