"""Guesses the ingredient behind an unrecognized entry, for the possible-match alert."""

import math

from rapidfuzz import fuzz

from dewcode.matching.name_index import NameIndex
from dewcode.matching.names import Name
from dewcode.matching.normalization import measure_key

CANDIDATE_COUNT = 60
MIN_KEY_LENGTH = 5
# Scores run from 0 to 100. The partial score allows a cut name; the whole score limits the cut.
MIN_PARTIAL_SCORE = 80
MIN_WHOLE_SCORE = 55
FREQUENCY_WEIGHT = 1.5


def find_closest_ingredient_id(key: str, name_index: NameIndex) -> str | None:
    if measure_key(key) < MIN_KEY_LENGTH:
        return None
    similar_names = [
        name
        for name in name_index.find_containing_names(key, CANDIDATE_COUNT)
        if name.ingredient_id
        and fuzz.ratio(key, name.key) >= MIN_WHOLE_SCORE
        and fuzz.partial_ratio(key, name.key) >= MIN_PARTIAL_SCORE
    ]
    closest_name = max(similar_names, key=lambda name: _score_name(key, name), default=None)
    return closest_name.ingredient_id if closest_name else None


def _score_name(key: str, name: Name) -> float:
    similarity = fuzz.ratio(key, name.key) + fuzz.partial_ratio(key, name.key)
    return similarity + FREQUENCY_WEIGHT * math.log1p(name.frequency)
