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
from dewcode.matching.trigram_index import TRIGRAM_LENGTH, TrigramIndex

MAX_QUERY_LENGTH = 200
CANDIDATE_COUNT = 120
MIN_RELATIVE_TRIGRAM_COUNT = 0.3
WORD = re.compile(r"\w+")

# A name scores by how it matches, plus FREQUENCY_WEIGHT per unit of log frequency.
EXACT_SCORE = 300
WORD_PREFIX_SCORE = 150
FREQUENCY_WEIGHT = 2.0
# Keys fold "i", "l" and "1", so the first letter as typed is compared too.
FIRST_LETTER_BONUS = 6
INCI_NAME_BONUS = 4
MAX_COVERAGE_BONUS = 8

# Similarities run from 0 to 100. A long text is unlikely to be similar by chance.
MIN_SIMILARITY = 72
MIN_LONG_QUERY_SIMILARITY = 58
LONG_QUERY_LENGTH = 15
MIN_INNER_PART_LENGTH = 7
PART_WEIGHT = 0.95


class IngredientSearch:
    """Immutable once built, so threads can share it."""

    def __init__(self, ingredients: Iterable[IngredientNames]) -> None:
        names = [name for ingredient in ingredients for name in _list_search_names(ingredient)]
        self._names = sorted(names, key=lambda name: name.key)
        self._keys = [name.key for name in self._names]
        self._trigrams = TrigramIndex(self._keys)
        frequencies = [name.frequency for name in self._names]
        self._frequency_scores = FREQUENCY_WEIGHT * np.log1p(frequencies)

    def find_ingredient_ids(self, query: str, limit: int) -> list[str]:
        """Return at most `limit` ids: exact names, then word prefixes, then similar names."""
        query = query.strip()[:MAX_QUERY_LENGTH]
        key, word_keys = build_key(query), _list_word_keys(query)
        if not key:
            return []
        indexes = np.concatenate(
            [
                self._find_by_prefix(key),
                self._find_by_prefix(key[:TRIGRAM_LENGTH]),
                self._find_by_trigrams(key),
            ]
        )
        scores = {
            name: score + FREQUENCY_WEIGHT * math.log1p(name.frequency)
            for name in (self._names[index] for index in np.unique(indexes))
            if (
                score := _score_completion(query, key, word_keys, name)
                or _score_similarity(key, name.key)
            )
        }
        names = sorted(scores, key=lambda name: (-scores[name], len(name.key)))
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
        indexes = np.flatnonzero(shared_counts > MIN_RELATIVE_TRIGRAM_COUNT * shared_counts.max())
        shared_percentages = 100 * shared_counts[indexes] / measure_key(key)
        return indexes[_find_top_indexes(shared_percentages + self._frequency_scores[indexes])]


def _list_search_names(ingredient: IngredientNames) -> list[Name]:
    names = list_ingredient_names(ingredient)
    if ingredient.common_name:
        names.append(create_ingredient_name(ingredient, ingredient.common_name))
    return names


def _list_word_keys(text: str) -> list[str]:
    return [build_key(word) for word in WORD.findall(text)]


def _find_top_indexes(scores: NDArray[np.float64]) -> NDArray[np.intp]:
    if len(scores) <= CANDIDATE_COUNT:
        return np.arange(len(scores))
    return np.argpartition(-scores, CANDIDATE_COUNT)[:CANDIDATE_COUNT]


def _score_completion(query: str, key: str, word_keys: list[str], name: Name) -> float:
    """Return 0 unless `name` begins with the query or has words that begin with its words."""
    if not (name.key.startswith(key) or _has_word_prefixes(name, word_keys)):
        return 0
    return (
        (EXACT_SCORE if name.key == key else WORD_PREFIX_SCORE)
        + EXACT_SCORE * (name.text.casefold() == query.casefold() and not name.is_alias)
        + FIRST_LETTER_BONUS * (name.text[0].casefold() == query[0].casefold())
        + INCI_NAME_BONUS * (not name.is_alias)
        + MAX_COVERAGE_BONUS * min(len(key) / len(name.key), 1)
    )


def _has_word_prefixes(name: Name, prefixes: list[str]) -> bool:
    if not prefixes or not all(prefix in name.key for prefix in prefixes):
        return False
    word_keys = _list_word_keys(name.text)
    return all(any(word.startswith(prefix) for word in word_keys) for prefix in prefixes)


def _score_similarity(key: str, name_key: str) -> float:
    """Compare the whole name, its beginning and its closest part. Return 0 if none is similar."""
    pairs = [(key, name_key[: len(key) + extra_length]) for extra_length in (0, 1)]
    if measure_key(key) >= MIN_INNER_PART_LENGTH and (
        alignment := fuzz.partial_ratio_alignment(key, name_key, score_cutoff=MIN_SIMILARITY)
    ):
        pairs.append((key, name_key[alignment.dest_start : alignment.dest_end]))
    part_similarity = PART_WEIGHT * max(OSA.normalized_similarity(*pair) for pair in pairs)
    similarity: float = 100 * max(OSA.normalized_similarity(key, name_key), part_similarity)
    if len(name_key) >= MIN_INNER_PART_LENGTH and name_key in key:
        return max(similarity, MIN_SIMILARITY)
    min_similarity = MIN_LONG_QUERY_SIMILARITY if len(key) >= LONG_QUERY_LENGTH else MIN_SIMILARITY
    return similarity if similarity >= min_similarity else 0
