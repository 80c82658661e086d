"""Finds ingredients by a partly typed, misspelled or garbled name."""

import math
import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray
from rapidfuzz import fuzz
from rapidfuzz.distance import OSA

from dewcode.matching.entries import IngredientNames
from dewcode.matching.names import Name, create_ingredient_name, list_ingredient_names
from dewcode.matching.normalization import LAST_CHARACTER, build_key, measure_key
from dewcode.matching.trigram_index import TrigramIndex

MAX_QUERY_LENGTH = 200
CANDIDATE_COUNT = 150
WORD = re.compile(r"\w+")

# A name scores by how it matches, plus FREQUENCY_WEIGHT per unit of log frequency.
EXACT_SCORE = 300
WORD_PREFIX_SCORE = 150
FIRST_WORD_BONUS = 2
MIN_SIMILARITY_SCORE = 72
PARTIAL_WEIGHT = 0.95
FREQUENCY_WEIGHT = 2.0


class IngredientSearch:
    """Immutable once built, so threads can share it."""

    def __init__(self, ingredients: Iterable[IngredientNames]) -> None:
        names = [name for ingredient in ingredients for name in _list_search_names(ingredient)]
        self._names = sorted(names, key=lambda name: name.key)
        self._keys = [name.key for name in self._names]
        self._trigrams = TrigramIndex(self._keys)
        self._frequency_scores = FREQUENCY_WEIGHT * np.log1p(
            [name.frequency for name in self._names]
        )

    def find_ingredient_ids(self, query: str, limit: int) -> list[str]:
        """Return at most `limit` ids: exact names, then word prefixes, then similar names."""
        word_keys = _list_word_keys(query[:MAX_QUERY_LENGTH])
        key = "".join(word_keys)
        if not key:
            return []
        indexes = dict.fromkeys([*self._find_by_prefix(key), *self._find_by_trigrams(key)])
        scores = {
            self._names[index]: _score_name(word_keys, self._names[index]) for index in indexes
        }
        names = sorted(filter(scores.get, scores), key=lambda name: (-scores[name], len(name.key)))
        return list(dict.fromkeys(name.ingredient_id for name in names if name.ingredient_id))[
            :limit
        ]

    def _find_by_prefix(self, key: str) -> NDArray[np.intp]:
        start, end = bisect_left(self._keys, key), bisect_left(self._keys, key + LAST_CHARACTER)
        scores = self._frequency_scores[start:end].copy()
        scores[: bisect_right(self._keys, key) - start] += EXACT_SCORE
        return start + _find_top_indexes(scores)

    def _find_by_trigrams(self, key: str) -> NDArray[np.intp]:
        shared_counts = self._trigrams.count_shared_trigrams(key)
        indexes = np.flatnonzero(shared_counts)
        shared_percentages = 100 * np.minimum(shared_counts[indexes] / measure_key(key), 1)
        return indexes[_find_top_indexes(shared_percentages + self._frequency_scores[indexes])]


def _list_search_names(ingredient: IngredientNames) -> list[Name]:
    names = list_ingredient_names(ingredient)
    if text := ingredient.common_name:
        names.append(create_ingredient_name(ingredient, text))
    return names


def _list_word_keys(text: str) -> list[str]:
    return [build_key(word) for word in WORD.findall(text)]


def _find_top_indexes(scores: NDArray[np.float64]) -> NDArray[np.intp]:
    if len(scores) <= CANDIDATE_COUNT:
        return np.arange(len(scores))
    return np.sort(np.argpartition(-scores, CANDIDATE_COUNT)[:CANDIDATE_COUNT])


def _score_name(word_keys: list[str], name: Name) -> float:
    """Return 0 if `name` does not match the query."""
    key = "".join(word_keys)
    frequency_score = FREQUENCY_WEIGHT * math.log1p(name.frequency)
    if name.key == key:
        return EXACT_SCORE * (1 if name.is_alias else 2) + frequency_score
    if name.key.startswith(key):
        return WORD_PREFIX_SCORE + FIRST_WORD_BONUS + frequency_score
    if _has_word_prefixes(name, word_keys):
        return WORD_PREFIX_SCORE + frequency_score
    similarity = _measure_similarity(key, name.key)
    return similarity + frequency_score if similarity >= MIN_SIMILARITY_SCORE else 0


def _has_word_prefixes(name: Name, prefixes: list[str]) -> bool:
    if not all(prefix in name.key for prefix in prefixes):
        return False
    word_keys = _list_word_keys(name.text)
    return all(any(word.startswith(prefix) for word in word_keys) for prefix in prefixes)


def _measure_similarity(key: str, name_key: str) -> float:
    """Return 0 to 100 for the best of the whole name, its beginning and its closest part."""
    alignment = fuzz.partial_ratio_alignment(key, name_key)
    parts = [name_key[: len(key) + extra_length] for extra_length in (-1, 0, 1)]
    if alignment:
        parts.append(name_key[alignment.dest_start : alignment.dest_end])
    part_similarity = max(OSA.normalized_similarity(key, part) for part in parts)
    return 100 * max(OSA.normalized_similarity(key, name_key), PARTIAL_WEIGHT * part_similarity)
