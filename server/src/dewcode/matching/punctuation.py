"""Reads the punctuation of a label as evidence of where an entry ends."""

import re
from enum import IntEnum
from itertools import groupby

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


OPENING_BRACKETS = "([{<（［【〔"
CLOSING_BRACKETS = ")]}>）］】〕"
BRACKET = re.compile(f"[{re.escape(OPENING_BRACKETS + CLOSING_BRACKETS)}]")
SEPARATOR = re.compile(r"[,;，、；､•·●・･∙⋅◦▪■◆○|\t]|\s[-–—]\s")
BLANK_LINE = re.compile(r"(\n[^\S\n]*\n)")

# The first pattern found in the punctuation between two characters decides their boundary.
BOUNDARY_PATTERNS = (
    (re.compile("[,，、]"), Boundary.SEPARATOR),
    (BLANK_LINE, Boundary.BLOCK),
    (re.compile(r"[.。!?]|\s\*"), Boundary.SENTENCE),
    (re.compile(rf"{SEPARATOR.pattern}|[:：]|\s\+\s"), Boundary.SEPARATOR),
    (re.compile(r"[/\\／]"), Boundary.SLASH),
    (BRACKET, Boundary.BRACKET),
    (re.compile(r"[-‐‑\xad'’]"), Boundary.HYPHEN),
    (re.compile(r"\n"), Boundary.LINE),
)

LINE_ENDING = re.compile(r"\r\n?|[\v\f\x85\u2028\u2029]")
ENTRY_LINE_BREAK = re.compile(r"(?<!-)\n(?=[^\S\n]*\S)")
INNER_FULL_STOP = re.compile(r"\S{3}(?<!denat)\.(?: \S|\n)", re.IGNORECASE)
WITHIN_ENTRY_PUNCTUATION = re.compile(r"\b\d(?:,\d)+-|\([^()]*\)")
# Fewer lines with no separator, next to lines with one, are a name wrapped in a narrow column.
MIN_SINGLE_ENTRY_LINE_COUNT = 4
NUMBER = r"(?:(?<![\d-])\d{1,3}(?:,\d{1,3}){1,2}|(?<!\d)\d{1,7})(?:\.\d{1,7})?"
QUANTITY = rf"{NUMBER}[^\S\n]?(?:[%％]|(?:pp[mb]|m[lg]|iu/g)(?![a-z]))(?: ?[wv]/[wv])?"
REPLACEMENTS = tuple(
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        (r"\+ ?/ ?[-–−]|\+-", f";{MAY_CONTAIN_SIGN}"),
        (r"(?<![\d.,])0 ?%", ZERO_PERCENT_SIGN),
        (QUANTITY, ";"),
        (r" & ", ";"),
        (r"(?:https?://|www\.)[^\s,;]+", "."),
        # Between the numbers of "1,2-Hexanediol", "PEG/PPG-18/18" and "Pigment Red 57:1".
        (r"(?<=\b\d),(?=\d[-,])|(?<=\d)[/:](?=\d\d?\b)", "-"),
        # The full stops of abbreviations.
        (r"(?<=\b[a-z])\.(?=[a-z]\b)", "-"),
        (r"(?:(?<=\b(?:no|st|c[il]))|(?<=\b(?:vit|var|ext|c-i)))\.(?=[ \d])", " "),
        (r"(?<=denat)\.(?= )", ";"),
    )
)


def standardize_punctuation(text: str) -> str:
    """Every replacement keeps its length, so that offsets also apply to the printed text."""
    text = LINE_ENDING.sub(lambda match: "\n".rjust(len(match[0])), text)
    text = "".join(map(_separate_single_entry_lines, BLANK_LINE.split(text)))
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


def _separate_single_entry_lines(block: str) -> str:
    """Replace line breaks by separators where `block` has one entry a line."""
    lines = block.splitlines(keepends=True)
    texts = []
    for has_separator, group in groupby(lines, key=_has_separator):
        group_lines = list(group)
        text = "".join(group_lines)
        is_long = len(group_lines) >= min(MIN_SINGLE_ENTRY_LINE_COUNT, len(lines))
        texts.append(ENTRY_LINE_BREAK.sub(";", text) if is_long and not has_separator else text)
    return "".join(texts)


def _has_separator(line: str) -> bool:
    text = WITHIN_ENTRY_PUNCTUATION.sub("", line)
    return bool(SEPARATOR.search(text) or INNER_FULL_STOP.search(text))


def _classify_adjacent_characters(left: str, right: str) -> Boundary:
    if left.isdecimal() and right.isdecimal():
        return Boundary.INDIVISIBLE
    is_word_start = left.isalnum() != right.isalnum() or (left.islower() and right.isupper())
    return Boundary.SPACE if is_word_start else Boundary.NONE
