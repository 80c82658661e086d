"""Finds the printed lines that two transcripts share, wholly or in part."""

from collections import defaultdict
from statistics import median_low
from typing import NamedTuple

from rapidfuzz.distance import Indel

from dewcode.matching.normalization import UNREADABLE_CHARACTER

SEED_LENGTH = 3
# A seed that occurs more often, such as "ate", says little and would make the time quadratic.
MAX_SEED_OCCURRENCE_COUNT = 15
MIN_OVERLAP_SIMILARITY = 0.65
# "Extract" overlaps anywhere, so a pair also earns this share of the pairs above and below it.
NEIGHBOR_WEIGHT = 0.7
MIN_PAIR_SCORE = 2

LineIndexes = tuple[int, int]


class Overlap(NamedTuple):
    score: float
    # The index of one shared character in each key.
    first_cut: int
    second_cut: int
    # How many characters after the first line the second one starts, and ends.
    start_shift: int
    end_shift: int


def pair_lines(first_keys: list[str], second_keys: list[str]) -> dict[LineIndexes, Overlap]:
    """Pair each line with at most one line of the other transcript, the best pairs first."""
    overlaps = _find_overlaps(first_keys, second_keys)
    scores = {indexes: _score_pair(indexes, overlaps) for indexes in overlaps}
    pairs: dict[LineIndexes, Overlap] = {}
    for indexes in sorted(scores, key=lambda indexes: -scores[indexes]):
        if scores[indexes] < MIN_PAIR_SCORE:
            break
        if all(first != indexes[0] and second != indexes[1] for first, second in pairs):
            pairs[indexes] = overlaps[indexes]
    return pairs


def _score_pair(indexes: LineIndexes, overlaps: dict[LineIndexes, Overlap]) -> float:
    neighbors = [overlaps.get((indexes[0] + step, indexes[1] + step)) for step in (-1, 1)]
    own_score = overlaps[indexes].score
    return own_score + NEIGHBOR_WEIGHT * sum(neighbor.score for neighbor in neighbors if neighbor)


def _find_overlaps(first_keys: list[str], second_keys: list[str]) -> dict[LineIndexes, Overlap]:
    """Return the best overlap of each two lines that share a seed."""
    occurrences = defaultdict(list)
    for first_index, start, seed in _list_seeds(first_keys):
        occurrences[seed].append((first_index, start))
    cuts_by_alignment = defaultdict(list)
    for second_index, start, seed in _list_seeds(second_keys):
        if len(occurrences[seed]) <= MAX_SEED_OCCURRENCE_COUNT:
            for first_index, first_start in occurrences[seed]:
                alignment = (first_index, second_index, first_start - start)
                cuts_by_alignment[alignment].append(start + SEED_LENGTH // 2)

    overlaps: dict[LineIndexes, Overlap] = {}
    for (first_index, second_index, shift), cuts in cuts_by_alignment.items():
        overlap = _measure_overlap(
            first_keys[first_index], second_keys[second_index], shift, median_low(cuts)
        )
        if overlap.score > 0:
            indexes = (first_index, second_index)
            overlaps[indexes] = max(overlap, overlaps.get(indexes, overlap))
    return overlaps


def _list_seeds(keys: list[str]) -> list[tuple[int, int, str]]:
    return [
        (line_index, start, seed)
        for line_index, key in enumerate(keys)
        for start in range(len(key) - SEED_LENGTH + 1)
        if UNREADABLE_CHARACTER not in (seed := key[start : start + SEED_LENGTH])
    ]


def _measure_overlap(first_key: str, second_key: str, shift: int, second_cut: int) -> Overlap:
    """Compare the keys with `second_key` starting at index `shift` of `first_key`."""
    first_part = first_key[max(shift, 0) : shift + len(second_key)]
    second_part = second_key[max(-shift, 0) : len(first_key) - shift]
    similarity = Indel.normalized_similarity(first_part, second_part)
    return Overlap(
        score=len(first_part) * (similarity - MIN_OVERLAP_SIMILARITY),
        first_cut=second_cut + shift,
        second_cut=second_cut,
        start_shift=shift,
        end_shift=shift + len(second_key) - len(first_key),
    )
