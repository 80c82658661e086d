"""Decides whether a span is a misspelling of a name, and at what cost."""

import math
import re
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from rapidfuzz.distance import OSA, Editop, Levenshtein

from dewcode.matching.keywords import HEADING_ROLES, Role
from dewcode.matching.name_index import NameIndex
from dewcode.matching.names import Name
from dewcode.matching.normalization import build_key

# Key characters that OCR or a typist exchanges. In a key, "l" also stands for "i" and "1".
SIMILAR_LETTERS = "lt lj lf lr ft fe fp cg ce co eo ae ao od oq og gq uv vy un nm nh hb mh rn sz ly"
SIMILAR_DIGITS = "s5 b8 g6 z2 g9 t7 a4"
SIMILAR_PAIRS = frozenset(map(frozenset, f"{SIMILAR_LETTERS} {SIMILAR_DIGITS}".split()))
SIMILAR_PAIR_COST = 0.6

MIN_CORRECTABLE_LENGTH = 4
# The edit cost allowed per character: a base, and a bonus per unit of log frequency.
TYPED_EDIT_RATIO = 0.09
TRANSCRIPT_EDIT_RATIO = 0.15
FREQUENCY_EDIT_RATIO = 0.028
HEADING_EDIT_RATIO = 0.25
# A word with more edits per character is another word: "Leaf" and "Root", "Cetyl" and "Lauryl".
MAX_WORD_EDIT_RATIO = 0.5
# The letters of "Vitamin A" and "Ceramide NP" identify like a number.
SHORT_WORD_MAX_COSTS = {1: 0.0, 2: SIMILAR_PAIR_COST}
# Edits may be this many times as dense in the stem as in the whole name.
STEM_TOLERANCE = 1.3
# With a stem this long, one edit may replace a valid word: "Caprylic/Capric Triglycerides".
MIN_SLIP_STEM_LENGTH = 8
MAX_OTHER_COMPLETION_RATIO = 0.3
# Names that differ only by these are different substances: "Stearate" and "Distearate".
CHEMICAL_PREFIX = re.compile(
    "|".join(map(build_key, ("mono", "di", "tri", "tetra", "poly", "iso")))
)
WORD = re.compile(r"\d+|[^\W\d]+")
WORD_CACHE_SIZE = 4096


class PrintedSpan(NamedTuple):
    key: str
    word_keys: Sequence[str]
    # Which characters of `key` were printed as digits.
    is_digit: Sequence[bool]
    is_typed: bool


class Word(NamedTuple):
    start: int
    length: int
    is_number: bool


def calculate_max_edit_cost(name: Name, *, is_typed: bool) -> float:
    if len(name.key) < MIN_CORRECTABLE_LENGTH or name.is_acronym:
        return 0
    return _get_edit_ratio(name, is_typed=is_typed) * len(name.key)


def calculate_edit_cost(name: Name, span: PrintedSpan, name_index: NameIndex) -> float:
    """Return the cost of reading `span` as `name`; infinite if it is more likely another name."""
    costs = _list_character_costs(name, span)
    # Two swapped letters are two Levenshtein edits but one mistake.
    swap_count = Levenshtein.distance(name.key, span.key) - OSA.distance(name.key, span.key)
    total_cost = max(sum(costs) - swap_count, SIMILAR_PAIR_COST)
    stem_length = name_index.measure_stem(name.key)
    max_stem_cost = STEM_TOLERANCE * _get_edit_ratio(name, is_typed=span.is_typed) * stem_length
    is_minor_slip = total_cost <= 1 and stem_length >= MIN_SLIP_STEM_LENGTH and name.frequency > 0
    is_another_name = (
        total_cost > calculate_max_edit_cost(name, is_typed=span.is_typed)
        or sum(costs[:stem_length]) - swap_count > max_stem_cost
        or any(
            sum(costs[word.start : word.start + word.length]) - swap_count
            > _get_max_word_cost(word)
            for word in set(_list_character_words(name.text))
        )
        or CHEMICAL_PREFIX.sub("", name.key) == CHEMICAL_PREFIX.sub("", span.key)
        or (_replaces_valid_word(name, span, name_index) and not is_minor_slip)
        or _is_cut_from_other_name(name, span.key, name_index)
    )
    return math.inf if is_another_name else total_cost


def _list_character_costs(name: Name, span: PrintedSpan) -> list[float]:
    costs = [0.0] * len(name.key)
    for edit in Levenshtein.editops(name.key, span.key):
        costs[min(edit.src_pos, len(costs) - 1)] += _get_operation_cost(edit, name, span)
    return costs


def _replaces_valid_word(name: Name, span: PrintedSpan, name_index: NameIndex) -> bool:
    return any(key in name_index.word_keys and key not in name.key for key in span.word_keys)


def _is_cut_from_other_name(name: Name, span_key: str, name_index: NameIndex) -> bool:
    """Return whether the span is rather part of a name, as "Sodium Laure" and "Tocopheryl" are."""
    own_weight = 1 + name.frequency
    other_weight = name_index.measure_completions(span_key).weight
    if name.key.startswith(span_key) or name.key.endswith(span_key):
        other_weight -= own_weight + name_index.measure_completions(name.key).weight
    return name.role is Role.INGREDIENT and other_weight > MAX_OTHER_COMPLETION_RATIO * own_weight


def _get_edit_ratio(name: Name, *, is_typed: bool) -> float:
    if name.role in HEADING_ROLES:
        return HEADING_EDIT_RATIO
    base_ratio = TYPED_EDIT_RATIO if is_typed else TRANSCRIPT_EDIT_RATIO
    return base_ratio + FREQUENCY_EDIT_RATIO * math.log1p(name.frequency)


def _get_max_word_cost(word: Word) -> float:
    if word.is_number:
        return SIMILAR_PAIR_COST * word.length
    return SHORT_WORD_MAX_COSTS.get(word.length, MAX_WORD_EDIT_RATIO * word.length)


def _get_operation_cost(edit: Editop, name: Name, span: PrintedSpan) -> float:
    """A number is never corrected, except from a letter that looks like one of its digits."""
    words = _list_character_words(name.text)
    if edit.tag == "insert":
        adjacent_words = words[max(edit.src_pos - 1, 0) : edit.src_pos + 1]
        extends_number = span.is_digit[edit.dest_pos] and any(
            word.is_number for word in adjacent_words
        )
        return math.inf if extends_number else 1
    if edit.tag == "replace" and {name.key[edit.src_pos], span.key[edit.dest_pos]} in SIMILAR_PAIRS:
        return SIMILAR_PAIR_COST
    return math.inf if words[edit.src_pos].is_number else 1


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _list_character_words(name_text: str) -> list[Word]:
    """Return the word of each character of the name's key."""
    words: list[Word] = []
    for word_text in WORD.findall(name_text):
        length = len(build_key(word_text))
        words += [Word(len(words), length, word_text.isdecimal())] * length
    return words
