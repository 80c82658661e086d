"""A transcript as a key, with the punctuation between its characters kept as boundaries."""

import re
from bisect import bisect_left
from dataclasses import dataclass
from itertools import islice, pairwise

from dewcode.matching.normalization import build_key, build_key_offsets
from dewcode.matching.punctuation import (
    BRACKET,
    CLOSING_BRACKETS,
    OPENING_BRACKETS,
    SEPARATOR,
    Boundary,
    classify_boundary,
    standardize_punctuation,
)

MAX_NOTE_LENGTH = 60
MAX_BLOCK_BRACKET_COUNT = 100
OPENING = f"[{re.escape(OPENING_BRACKETS)}]"
CLOSING = f"[{re.escape(CLOSING_BRACKETS)}]"
NOT_BRACKET = f"[^{re.escape(OPENING_BRACKETS + CLOSING_BRACKETS)}]"
NOTE = re.compile(f"{OPENING}{NOT_BRACKET}{{0,{MAX_NOTE_LENGTH}}}{CLOSING}")
UNCLOSED_NOTE = re.compile(f"{OPENING}{NOT_BRACKET}*$")
# A note, or the one word beside a bracket whose partner was not read.
SKIPPABLE_TEXT = re.compile(rf"{NOTE.pattern}|{OPENING}\w+|\b\w+{CLOSING}")


@dataclass(frozen=True, slots=True)
class LabelText:
    """Every index and span refers to `key`. `boundaries[index]` precedes `key[index]`."""

    printed_text: str
    key: str
    offsets: list[int]
    boundaries: list[Boundary]
    is_in_note: list[bool]
    # Whether a name can continue past the character, as in "Zea Mays (Corn) Oil".
    is_skippable: list[bool]
    # Typed text has fewer misspellings and lost separators than a photo's transcript.
    is_typed: bool

    def get_printed_text(self, start: int, end: int) -> str:
        """Return the span as printed, on one line, with the bracket that closes it."""
        end_offset = self.offsets[end - 1] + 1
        text = self.printed_text[self.offsets[start] : end_offset]
        next_character = self.printed_text[end_offset : end_offset + 1]
        if next_character in CLOSING_BRACKETS and UNCLOSED_NOTE.search(text):
            text += next_character
        return " ".join(text.split())

    def get_punctuation(self, index: int) -> str:
        """Return what was printed between `key[index - 1]` and `key[index]`."""
        start_offset = self.offsets[index - 1] + 1 if index else 0
        end_offset = self.offsets[index] if index < len(self.key) else None
        return self.printed_text[start_offset:end_offset]

    def has_separator(self, index: int) -> bool:
        """Unlike `boundaries`, this ignores line breaks, colons and quantities."""
        return SEPARATOR.search(self.get_punctuation(index)) is not None

    def starts_line(self, index: int) -> bool:
        """Return whether a line break with no separator precedes `key[index]`."""
        return "\n" in self.get_punctuation(index) and not self.has_separator(index)

    def is_delimited(self, start: int, end: int) -> bool:
        """Return whether the span and a separator on each side of it are on one line."""
        is_one_line = all("\n" not in self.get_punctuation(index) for index in range(start, end))
        return is_one_line and self.has_separator(start) and self.has_separator(end)

    def is_whole_note(self, start: int, end: int) -> bool:
        return all(self.is_in_note[start:end]) and not any(self.is_in_note[end : end + 1])

    def is_digit(self, index: int) -> bool:
        return self.printed_text[self.offsets[index]].isdecimal()

    def is_lowercase(self, index: int) -> bool:
        return self.printed_text[self.offsets[index]].islower()

    def find_bracket_end(self, start: int) -> int:
        """Return the index at which the bracket around `start` closes, or else the key's end."""
        depth = 0
        brackets = BRACKET.finditer(self.printed_text, self.offsets[start])
        for match in islice(brackets, MAX_BLOCK_BRACKET_COUNT):
            depth += 1 if match[0] in OPENING_BRACKETS else -1
            if depth < 0:
                return bisect_left(self.offsets, match.start())
        return len(self.key)


def parse_label_text(printed_text: str, *, is_typed: bool) -> LabelText:
    text = standardize_punctuation(printed_text)
    offsets = build_key_offsets(text)
    inner_boundaries = [classify_boundary(text, *pair) for pair in pairwise(offsets)]
    return LabelText(
        printed_text=printed_text,
        key=build_key(text),
        offsets=offsets,
        boundaries=[Boundary.BLOCK, *inner_boundaries, Boundary.BLOCK],
        is_in_note=_mark_matches(NOTE, text, offsets),
        is_skippable=_mark_matches(SKIPPABLE_TEXT, text, offsets),
        is_typed=is_typed,
    )


def _mark_matches(pattern: re.Pattern[str], text: str, offsets: list[int]) -> list[bool]:
    matched_offsets = {
        offset for match in pattern.finditer(text) for offset in range(*match.span())
    }
    return [offset in matched_offsets for offset in offsets]
