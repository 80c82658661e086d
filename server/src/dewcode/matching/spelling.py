"""Decides whether a span is a misspelling of a name, and at what cost."""

import math
import re
from collections import defaultdict
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from rapidfuzz.distance import Levenshtein

from dewcode.matching.keywords import Role
from dewcode.matching.names import Name
from dewcode.matching.normalization import build_key

# Key characters that OCR or a typist exchanges. In a key, "l" also stands for "i" and "1".
SIMILAR_LETTERS = "lt lj lf lr ft fe fp cg ce co eo ae ao od oq og gq uv vy un nm nh hb mh rn sz ly"
SIMILAR_DIGITS = "s5 b8 g6 b6 z2 g9 t7 a4"
SIMILAR_PAIRS = frozenset(map(frozenset, f"{SIMILAR_LETTERS} {SIMILAR_DIGITS}".split()))
SIMILAR_PAIR_COST = 0.6

MIN_CORRECTABLE_LENGTH = 4
# The edit cost allowed per character: a base, and a bonus per unit of log frequency.
BASE_EDIT_RATIO = 0.13
FREQUENCY_EDIT_RATIO = 0.022
HEADING_EDIT_RATIO = 0.25
# A word with more edits per character is another word: "Leaf" and "Root", "Cetyl" and "Lauryl".
MAX_WORD_EDIT_RATIO = 0.5
WORD = re.compile(r"\d+|[^\W\d]+")
WORD_CACHE_SIZE = 4096


class Word(NamedTuple):
    start: int
    length: int
    is_number: bool


def calculate_max_edit_cost(name: Name) -> float:
    if len(name.key) < MIN_CORRECTABLE_LENGTH:
        return 0
    if name.role in (Role.HEADING, Role.MAY_CONTAIN):
        return HEADING_EDIT_RATIO * len(name.key)
    return (BASE_EDIT_RATIO + FREQUENCY_EDIT_RATIO * math.log1p(name.frequency)) * len(name.key)


def calculate_edit_cost(name: Name, span_key: str, is_digit: Sequence[bool]) -> float:
    """Return the cost of reading `span_key` as `name`; infinite if a number or word changes.

    `is_digit` tells which characters of `span_key` were printed as digits.
    """
    words = _list_character_words(name.text)
    word_costs: defaultdict[Word, float] = defaultdict(float)
    for edit in Levenshtein.editops(name.key, span_key):
        word = words[min(edit.src_pos, len(words) - 1)]
        adds_digit = edit.tag != "delete" and is_digit[edit.dest_pos]
        if edit.tag == "insert":
            previous_word = words[max(edit.src_pos - 1, 0)]
            if adds_digit and (word.is_number or previous_word.is_number):
                return math.inf
            word_costs[word] += 1
        elif (
            edit.tag == "replace"
            and {name.key[edit.src_pos], span_key[edit.dest_pos]} in SIMILAR_PAIRS
        ):
            word_costs[word] += SIMILAR_PAIR_COST
        elif word.is_number:
            return math.inf
        else:
            word_costs[word] += 1
    if any(
        cost > max(MAX_WORD_EDIT_RATIO * word.length, SIMILAR_PAIR_COST)
        for word, cost in word_costs.items()
    ):
        return math.inf
    return sum(word_costs.values())


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _list_character_words(name_text: str) -> list[Word]:
    """Return the word of each character of the name's key."""
    words: list[Word] = []
    for word_text in WORD.findall(name_text):
        length = len(build_key(word_text))
        words += [Word(len(words), length, word_text.isdecimal())] * length
    return words
