"""Turns unmatched text inside a list into about as many entries as it hides."""

import re
from itertools import pairwise

from dewcode.matching.label_text import LabelText
from dewcode.matching.normalization import UNREADABLE_CHARACTER, measure_key
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment
from dewcode.matching.synonyms import is_compound_name

MAX_ENTRY_LENGTH = 60
MAX_COMPOUND_ENTRY_LENGTH = 200
AVERAGE_ENTRY_LENGTH = 18
# Between the printed length of a Korean name and that of a Latin one.
AVERAGE_UNREADABLE_ENTRY_LENGTH = 10
UNREAD_TEXT = "…"
UNREADABLE_RUN = re.compile(f"{UNREADABLE_CHARACTER}+")
# Text without this, such as "12 M" or a batch code, cannot be a name.
NAME_EVIDENCE = re.compile(
    rf"[^\W\d_]{{3}}|[\u3040-\ud7af{UNREADABLE_CHARACTER}]{{2}}|C[Il1] ?\d{{4}}", re.IGNORECASE
)
# Between two separators, less is enough: "PE-8" or "BH".
SHORT_NAME = re.compile(r"[^\W\d_].|[\u4e00-\ud7af]")


def split_unknown_text(label: LabelText, segment: Segment) -> list[str]:
    text = label.get_printed_text(segment.start, segment.end)
    is_listed = (
        label.boundaries[segment.start] is label.boundaries[segment.end] is Boundary.SEPARATOR
    )
    if not (NAME_EVIDENCE.search(text) or (is_listed and SHORT_NAME.match(text))):
        return []
    entry_count = _estimate_entry_count(label, segment)
    words = text.split()
    # Text with too few words is divided between characters.
    units, joiner = (words, " ") if len(words) >= entry_count else (list("".join(words)), "")
    cuts = sorted({len(units) * index // entry_count for index in range(entry_count + 1)})
    return [joiner.join(units[start:end]) for start, end in pairwise(cuts)]


def replace_unreadable(text: str) -> str:
    return UNREADABLE_RUN.sub(UNREAD_TEXT, text)


def _estimate_entry_count(label: LabelText, segment: Segment) -> int:
    key = label.key[segment.start : segment.end]
    length = measure_key(key)
    max_length = MAX_COMPOUND_ENTRY_LENGTH if is_compound_name(label, segment) else MAX_ENTRY_LENGTH
    readable_count = length // AVERAGE_ENTRY_LENGTH if length > max_length else 1
    return max(readable_count, key.count(UNREADABLE_CHARACTER) // AVERAGE_UNREADABLE_ENTRY_LENGTH)
