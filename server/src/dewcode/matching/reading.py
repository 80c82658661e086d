"""Reads the entries of one transcript."""

import re
from dataclasses import dataclass
from itertools import pairwise

from dewcode.matching.colorants import resolve_colorants
from dewcode.matching.entries import LabelEntry
from dewcode.matching.grouping import group_segments
from dewcode.matching.label_text import Boundary, LabelText, parse_label_text
from dewcode.matching.list_location import locate_list
from dewcode.matching.name_index import NameIndex
from dewcode.matching.normalization import UNREADABLE_CHARACTER, build_key, measure_key
from dewcode.matching.notes import is_compound_name
from dewcode.matching.prose import mark_prose
from dewcode.matching.segmentation import segment_label
from dewcode.matching.segments import Segment

# Unknown text longer than one name can be counts as one entry for each average name in it.
MAX_ENTRY_LENGTH = 60
MAX_COMPOUND_ENTRY_LENGTH = 200
AVERAGE_ENTRY_LENGTH = 18
# Between the printed length of a Korean name and that of a Latin one.
AVERAGE_UNREADABLE_ENTRY_LENGTH = 10
UNREADABLE_RUN = re.compile(f"{UNREADABLE_CHARACTER}+")
# Text without this, such as "12 M" or a batch code, cannot be a name.
NAME_EVIDENCE = re.compile(
    rf"[^\W\d_]{{3}}|[\u3040-\ud7af{UNREADABLE_CHARACTER}]{{2}}|C[Il1] ?\d{{4}}", re.IGNORECASE
)
# Between two separators, less is enough: "PE-8" or "BH".
SHORT_NAME = re.compile(r"[^\W\d_].")


@dataclass(frozen=True, slots=True)
class ReadEntry:
    """An entry with the evidence that merging compares."""

    entry: LabelEntry
    key: str
    edit_cost: float = 0

    @property
    def ingredient_id(self) -> str | None:
        return self.entry.ingredient_id


def read_entries(text: str, name_index: NameIndex, *, is_typed: bool) -> list[ReadEntry]:
    label = parse_label_text(text, is_typed=is_typed)
    if not label.key:
        return []
    segments = mark_prose(label, resolve_colorants(segment_label(label, name_index)))
    segments = group_segments(label, segments, name_index)
    return [
        ReadEntry(
            LabelEntry(raw_text, segment.ingredient_id, may_contain),
            build_key(raw_text),
            segment.edit_cost,
        )
        for segment, may_contain in locate_list(label, segments)
        for raw_text in _list_raw_texts(label, segment)
    ]


def _list_raw_texts(label: LabelText, segment: Segment) -> list[str]:
    """Return one text for each entry that `segment` stands for."""
    text = label.get_printed_text(segment.start, segment.end)
    if segment.ingredient_id:
        return [text]
    is_listed = (
        label.boundaries[segment.start] is label.boundaries[segment.end] is Boundary.SEPARATOR
    )
    if not (NAME_EVIDENCE.search(text) or (is_listed and SHORT_NAME.match(text))):
        return []
    entry_count = _estimate_entry_count(label, segment)
    words = text.split()
    # Latin text is divided between words, and text with too few words between characters.
    units, joiner = (words, " ") if len(words) >= entry_count else (list("".join(words)), "")
    cuts = sorted({len(units) * index // entry_count for index in range(entry_count + 1)})
    return [UNREADABLE_RUN.sub("…", joiner.join(units[start:end])) for start, end in pairwise(cuts)]


def _estimate_entry_count(label: LabelText, segment: Segment) -> int:
    key = label.key[segment.start : segment.end]
    max_length = MAX_COMPOUND_ENTRY_LENGTH if is_compound_name(label, segment) else MAX_ENTRY_LENGTH
    length = measure_key(key)
    readable_count = length // AVERAGE_ENTRY_LENGTH if length > max_length else 1
    return max(readable_count, key.count(UNREADABLE_CHARACTER) // AVERAGE_UNREADABLE_ENTRY_LENGTH)
