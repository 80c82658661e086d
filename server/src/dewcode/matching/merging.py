"""Merges the entries of several transcripts of one label."""

from collections.abc import Sequence
from functools import reduce

from rapidfuzz import fuzz
from rapidfuzz.distance import LCSseq

from dewcode.matching.reading import ReadEntry

# Two entries whose keys overlap this well (0 to 100) were read from the same print.
MIN_SAME_PRINT_SCORE = 75
EDIT_PENALTY = 4


def merge_readings(readings: Sequence[list[ReadEntry]]) -> list[ReadEntry]:
    return reduce(_merge_pair, readings, [])


def _merge_pair(first: list[ReadEntry], second: list[ReadEntry]) -> list[ReadEntry]:
    """Align the ingredients that both have, and merge the gaps between them."""
    first_ids = [entry.ingredient_id or "unrecognized in first" for entry in first]
    second_ids = [entry.ingredient_id or "unrecognized in second" for entry in second]
    shared_ids = set(first_ids) & set(second_ids)
    merged_entries: list[ReadEntry] = []
    first_start = second_start = 0
    for block in LCSseq.editops(first_ids, second_ids).as_matching_blocks():
        merged_entries += _merge_gap(
            first[first_start : block.a], second[second_start : block.b], shared_ids
        )
        first_start, second_start = block.a + block.size, block.b + block.size
        pairs = zip(first[block.a : first_start], second[block.b : second_start], strict=True)
        merged_entries += [max(pair, key=_measure_evidence) for pair in pairs]
    return merged_entries


def _merge_gap(
    first: list[ReadEntry], second: list[ReadEntry], shared_ids: set[str]
) -> list[ReadEntry]:
    kept_second = [
        entry
        for entry in second
        if entry.ingredient_id not in shared_ids and not _is_superseded(entry, first)
    ]
    kept_first = [
        entry
        for entry in first
        if entry.ingredient_id in shared_ids or not _is_superseded(entry, kept_second)
    ]
    return kept_first + kept_second


def _is_superseded(entry: ReadEntry, rivals: list[ReadEntry]) -> bool:
    return any(
        _measure_evidence(rival) >= _measure_evidence(entry)
        and fuzz.partial_ratio(entry.key, rival.key, score_cutoff=MIN_SAME_PRINT_SCORE)
        for rival in rivals
    )


def _measure_evidence(entry: ReadEntry) -> tuple[bool, float]:
    return entry.ingredient_id is not None, len(entry.key) - EDIT_PENALTY * entry.edit_cost
