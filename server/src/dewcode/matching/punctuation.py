"""Reads the punctuation of a label as evidence of where an entry ends."""

import re
from enum import IntEnum
from itertools import pairwise

from dewcode.matching.normalization import MAY_CONTAIN_SIGN, UNREADABLE_CHARACTER, ZERO_PERCENT_SIGN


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


OPENING_BRACKETS = "([{（［【〔"
CLOSING_BRACKETS = ")]}）］】〕"
BRACKET = re.compile(f"[{re.escape(OPENING_BRACKETS + CLOSING_BRACKETS)}]")
SEPARATOR = re.compile(r"[,;，、；､•·●・･∙⋅◦▪■◆○|\t]|\s[-–—]\s")

# The first pattern found in the punctuation between two characters decides their boundary.
BOUNDARY_PATTERNS = (
    (re.compile("[,，、]"), Boundary.SEPARATOR),
    (re.compile(r"\n[^\S\n]*\n"), Boundary.BLOCK),
    (re.compile(r"[.。!?]|\s\*"), Boundary.SENTENCE),
    (re.compile(rf"{SEPARATOR.pattern}|[:：]|\s\+\s"), Boundary.SEPARATOR),
    (re.compile(r"[/\\／]"), Boundary.SLASH),
    (BRACKET, Boundary.BRACKET),
    (re.compile(r"[-‐‑\xad'’]"), Boundary.HYPHEN),
    (re.compile(r"\n"), Boundary.LINE),
)

LINE_ENDING = re.compile(r"\r\n?|[\v\f\x85\u2028\u2029]")
NUMBER = r"(?:(?<![\d-])\d{1,3}(?:,\d{1,3}){1,2}|(?<!\d)\d{1,7})(?:\.\d{1,7})?"
QUANTITY = rf"{NUMBER}[^\S\n]?(?:[%％]|(?:pp[mb]|m[lg]|iu/g)(?![a-z]))(?: ?w/[wv])?"
REPLACEMENTS = tuple(
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        (r"\+ ?/ ?[-–−]|\+-", f";{MAY_CONTAIN_SIGN}"),
        (r"(?<![\d.,])0 ?%", ZERO_PERCENT_SIGN),
        (QUANTITY, ";"),
        (r" & ", ";"),
        # The comma of "1,2-Hexanediol" and the second slash of "PEG/PPG-18/18".
        (r"(?<=\b\d),(?=\d[-,])|(?<=\d)/(?=\d\d?\b)", "-"),
        # The full stop of an abbreviation.
        (r"(?:(?<=\b(?:no|st))|(?<=\b(?:vit|var|ext)))\.(?= )", " "),
        (r"(?<=denat)\.(?= )", ";"),
    )
)


def standardize_punctuation(text: str) -> str:
    """Every replacement keeps its length, so that offsets also apply to the printed text."""
    text = LINE_ENDING.sub(lambda match: "\n".rjust(len(match[0])), text)
    text = _separate_single_entry_lines(text)
    for pattern, replacement in REPLACEMENTS:
        text = _replace_padded(pattern, replacement, text)
    return text


def classify_boundary(text: str, left_offset: int, right_offset: int) -> Boundary:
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


def _replace_padded(pattern: re.Pattern[str], replacement: str, text: str) -> str:
    return pattern.sub(lambda match: replacement.ljust(len(match[0])), text)


def _separate_single_entry_lines(text: str) -> str:
    """Replace a line break by a separator if neither of its lines has one."""
    lines = text.split("\n")
    is_single_entry = [bool(line.strip()) and not SEPARATOR.search(line) for line in lines]
    joiners = [";" if all(pair) else "\n" for pair in pairwise(is_single_entry)]
    return "".join(line + joiner for line, joiner in zip(lines, [*joiners, ""], strict=True))


def _classify_adjacent_characters(left: str, right: str) -> Boundary:
    if left.isdecimal() and right.isdecimal():
        return Boundary.INDIVISIBLE
    is_word_start = left.isalnum() != right.isalnum() or (left.islower() and right.isupper())
    return Boundary.SPACE if is_word_start else Boundary.NONE
