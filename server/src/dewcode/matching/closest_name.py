"""Guesses the ingredient behind an unrecognized entry, for the possible-match alert."""

import math

from rapidfuzz import fuzz

from dewcode.matching.keywords import KEYWORDS, Role
from dewcode.matching.name_index import NameIndex
from dewcode.matching.names import Name
from dewcode.matching.normalization import build_key, measure_key

CANDIDATE_COUNT = 40
MIN_KEY_LENGTH = 5
# Scores run from 0 to 100. The partial score allows a cut name; the whole score limits the cut.
MIN_PARTIAL_SCORE = 80
MIN_WHOLE_SCORE = 50
MIN_STEM_SCORE = 70
FREQUENCY_WEIGHT = 2.5
# Text that begins or ends more names than this, such as "Sodium", points to none of them.
MAX_COMPLETION_COUNT = 100
# "Fragrance-free" names an ingredient, but must not raise its alerts.
NEGATION_SUFFIX_KEYS = tuple(build_key(suffix) for suffix in KEYWORDS[Role.NEGATION_SUFFIX])


def find_closest_ingredient_id(key: str, name_index: NameIndex) -> str | None:
    if (
        measure_key(key) < MIN_KEY_LENGTH
        or key.endswith(NEGATION_SUFFIX_KEYS)
        or name_index.measure_completions(key).name_count > MAX_COMPLETION_COUNT
    ):
        return None
    completion = name_index.find_most_frequent_completion(key)
    if completion and completion.frequency:
        return completion.ingredient_id
    candidates = name_index.find_containing_names(
        key, CANDIDATE_COUNT
    ) + name_index.find_contained_names(key, CANDIDATE_COUNT)
    similar_names = [name for name in candidates if _is_similar(key, name, name_index)]
    closest_name = max(similar_names, key=lambda name: _score_name(key, name), default=None)
    return closest_name.ingredient_id if closest_name else None


def _is_similar(key: str, name: Name, name_index: NameIndex) -> bool:
    stem, name_stem = (text[: name_index.measure_stem(text)] for text in (key, name.key))
    return (
        name.ingredient_id is not None
        and measure_key(name.key) >= MIN_KEY_LENGTH
        and (
            fuzz.ratio(key, name.key) >= MIN_WHOLE_SCORE or (name.frequency > 0 and name.key in key)
        )
        and max(fuzz.ratio(key, name.key), fuzz.partial_ratio(key, name.key)) >= MIN_PARTIAL_SCORE
        and fuzz.partial_ratio(stem, name_stem) >= MIN_STEM_SCORE
    )


def _score_name(key: str, name: Name) -> float:
    similarity = fuzz.ratio(key, name.key) + fuzz.partial_ratio(key, name.key)
    return similarity + FREQUENCY_WEIGHT * math.log1p(name.frequency)
