"""A transcript as a key, with the punctuation between its characters kept as boundaries."""

import re
from bisect import bisect_left
from dataclasses import dataclass
from enum import IntEnum
from itertools import pairwise

from dewcode.matching.normalization import (
    MAY_CONTAIN_SIGN,
    UNREADABLE_CHARACTER,
    ZERO_PERCENT_SIGN,
    build_key,
    build_key_offsets,
)


class Boundary(IntEnum):
    """What stands between two key characters, from the weakest evidence to the strongest."""

    INDIVISIBLE = 0
    NONE = 1
    HYPHEN = 2
    SPACE = 3
    SLASH = 4
    BRACKET = 5
    LINE = 6
    SEPARATOR = 7
    SENTENCE = 8
    BLOCK = 9


SEPARATORS = ",;:，、；：､•·●・･∙⋅◦▪■◆○|\t"
OPENING_BRACKETS = "([{（［【〔"
CLOSING_BRACKETS = ")]}）］】〕"
OPENING = f"[{re.escape(OPENING_BRACKETS)}]"
CLOSING = f"[{re.escape(CLOSING_BRACKETS)}]"
NOT_BRACKET = f"[^{re.escape(OPENING_BRACKETS + CLOSING_BRACKETS)}]"
BRACKET = re.compile(f"{OPENING}|{CLOSING}")
MAX_NOTE_LENGTH = 60

# The first pattern found in the punctuation between two characters decides their boundary.
BOUNDARY_PATTERNS = (
    (re.compile("[,，、]"), Boundary.SEPARATOR),
    (re.compile(r"\n[^\S\n]*\n"), Boundary.BLOCK),
    (re.compile(r"[.。!?]|\s\*"), Boundary.SENTENCE),
    (re.compile(rf"[{SEPARATORS}]|\s[-–—+&]\s"), Boundary.SEPARATOR),
    (re.compile(r"[/\\／]"), Boundary.SLASH),
    (BRACKET, Boundary.BRACKET),
    (re.compile(r"[-‐‑\xad'’]"), Boundary.HYPHEN),
    (re.compile(r"\n"), Boundary.LINE),
)
QUANTITY = re.compile(
    r"(?<![\d-])\d{1,3}(?:[.,]\d{1,6}){0,3}\d{0,4} ?(?:[%％]|(?:pp[mb]|m[lg]|iu/g)(?![a-z]))"
    r"(?: ?w/[wv])?",
    re.IGNORECASE,
)
ZERO_PERCENT = re.compile(r"(?<![\d.,])0 ?%")
# The comma of "1,2-Hexanediol" and the second slash of "PEG/PPG-18/18".
NUMBER_JOINER = re.compile(r"(?<=\b\d),(?=\d[-,])|(?<=\d)/(?=\d\d?\b)")
PLUS_MINUS = re.compile(r"\+ ?/ ?[-–−]|\+-")
LINE_ENDING = re.compile(r"\r\n?|[\v\f\x85\u2028\u2029]")
SEPARATOR = re.compile(f"[{SEPARATORS.replace(':', '')}]")
# A bracketed note, or the one word beside a bracket whose partner was not read.
NOTE = re.compile(
    rf"{OPENING}{NOT_BRACKET}{{0,{MAX_NOTE_LENGTH}}}{CLOSING}|{OPENING}\w+|\b\w+{CLOSING}"
)


@dataclass(frozen=True, slots=True)
class LabelText:
    """Spans are indexes into `key`. `boundaries[index]` precedes `key[index]`."""

    printed_text: str
    key: str
    offsets: list[int]
    boundaries: list[Boundary]
    is_in_note: list[bool]
    # Typed text has fewer misspellings and lost separators than a photo's transcript.
    is_typed: bool

    def get_printed_text(self, start: int, end: int) -> str:
        """Return the span as printed, on one line, with the bracket that closes it."""
        end_offset = self.offsets[end - 1] + 1
        text = self.printed_text[self.offsets[start] : end_offset]
        next_character = self.printed_text[end_offset : end_offset + 1]
        if next_character in CLOSING_BRACKETS and re.search(f"{OPENING}{NOT_BRACKET}*$", text):
            text += next_character
        return " ".join(text.split())

    def is_digit(self, index: int) -> bool:
        return self.printed_text[self.offsets[index]].isdecimal()

    def is_delimited(self, start: int, end: int) -> bool:
        """Return whether the span and a separator on each side of it are on one line."""
        if start == 0 or end == len(self.key):
            return False
        surroundings = self.printed_text[self.offsets[start - 1] : self.offsets[end - 1]]
        is_separated = min(self.boundaries[start], self.boundaries[end]) >= Boundary.SEPARATOR
        return is_separated and "\n" not in surroundings and not self.starts_line(end)

    def starts_line(self, index: int) -> bool:
        """Return whether a line break with no comma precedes `key[index]`."""
        punctuation = self.printed_text[self.offsets[index - 1] + 1 : self.offsets[index]]
        return "\n" in punctuation and not SEPARATOR.search(punctuation)

    def find_bracket_end(self, start: int) -> int:
        """Return the index at which the bracket around `start` closes, or else the key's end."""
        depth = 0
        for match in BRACKET.finditer(self.printed_text, self.offsets[start]):
            depth += 1 if match[0] in OPENING_BRACKETS else -1
            if depth < 0:
                return bisect_left(self.offsets, match.start())
        return len(self.key)

    def split_span(self, start: int, end: int, min_boundary: Boundary) -> list[tuple[int, int]]:
        cuts = [index for index in range(start + 1, end) if self.boundaries[index] >= min_boundary]
        return list(pairwise([start, *cuts, end])) if start < end else []


def parse_label_text(printed_text: str, *, is_typed: bool) -> LabelText:
    text = _standardize_punctuation(printed_text)
    offsets = build_key_offsets(text)
    inner_boundaries = [_classify_boundary(text, *pair) for pair in pairwise(offsets)]
    note_offsets = {offset for match in NOTE.finditer(text) for offset in range(*match.span())}
    return LabelText(
        printed_text=printed_text,
        key=build_key(text),
        offsets=offsets,
        boundaries=[Boundary.BLOCK, *inner_boundaries, Boundary.BLOCK],
        is_in_note=[offset in note_offsets for offset in offsets],
        is_typed=is_typed,
    )


def _standardize_punctuation(text: str) -> str:
    """Every replacement keeps its length, so that offsets also apply to the printed text."""
    text = LINE_ENDING.sub(lambda match: "\n".rjust(len(match[0])), text)
    text = PLUS_MINUS.sub(lambda match: f",{MAY_CONTAIN_SIGN}".ljust(len(match[0])), text)
    text = ZERO_PERCENT.sub(lambda match: ZERO_PERCENT_SIGN.ljust(len(match[0])), text)
    text = NUMBER_JOINER.sub("-", text)
    text = _separate_single_entry_lines(text)
    return QUANTITY.sub(lambda match: "," * len(match[0]), text)


def _separate_single_entry_lines(text: str) -> str:
    """Replace a line break by a comma if neither of its lines has a separator."""
    lines = text.split("\n")
    is_single_entry = [bool(line.strip()) and not SEPARATOR.search(line) for line in lines]
    joiners = ["," if all(pair) else "\n" for pair in pairwise(is_single_entry)]
    return "".join(line + joiner for line, joiner in zip(lines, [*joiners, ""], strict=True))


def _classify_boundary(text: str, left_offset: int, right_offset: int) -> Boundary:
    if left_offset == right_offset:
        return Boundary.INDIVISIBLE
    left, right = text[left_offset], text[right_offset]
    punctuation = text[left_offset + 1 : right_offset]
    if not punctuation:
        return _classify_adjacent_characters(left, right)
    # Unless a full stop ends the list, unreadable lines next to it may be more of it.
    if UNREADABLE_CHARACTER in (left, right) and "." not in punctuation:
        punctuation = punctuation.replace("\n\n", "\n")
    for pattern, boundary in BOUNDARY_PATTERNS:
        if pattern.search(punctuation):
            return boundary
    return Boundary.SPACE


def _classify_adjacent_characters(left: str, right: str) -> Boundary:
    if left.isdecimal() and right.isdecimal():
        return Boundary.INDIVISIBLE
    if (left == UNREADABLE_CHARACTER) != (right == UNREADABLE_CHARACTER):
        return Boundary.SPACE
    return Boundary.SPACE if left.islower() and right.isupper() else Boundary.NONE
