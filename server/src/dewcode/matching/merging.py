"""Merges the readings of several passes or photos by aligning their ingredient sequences."""

from collections.abc import Sequence
from functools import reduce

from rapidfuzz import fuzz
from rapidfuzz.distance import LCSseq

from dewcode.matching.reading import ReadEntry, Reading

# Keys that overlap this well (0 to 100) were read from the same print.
MIN_SAME_PRINT_SCORE = 72
# An exact name yields only to a name that holds nearly all of it.
MIN_CUT_NAME_SCORE = 90
EDIT_PENALTY = 4
# Unrecognized text is resolved by recognized text of this share of its length at its position.
MIN_RESOLVED_LENGTH_RATIO = 0.6


def merge_readings(readings: Sequence[Reading]) -> Reading:
    """At least one of `readings` must have entries."""
    return reduce(_merge_pair, [reading for reading in readings if reading.entries])


def _merge_pair(first: Reading, second: Reading) -> Reading:
    if first.ingredient_ids.isdisjoint(second.ingredient_ids):
        start, end = sorted(
            (first, second),
            key=lambda reading: (not reading.has_heading, reading.lacks_active_ingredients),
        )
        entries = start.entries + end.entries
        cut_line_count = max(first.cut_line_count, second.cut_line_count)
    else:
        base, other = sorted((first, second), key=lambda reading: -len(reading.ingredient_ids))
        entries = _merge_overlapping(base, other)
        cut_line_count = base.cut_line_count
    headed_readings = [reading for reading in (first, second) if reading.has_heading]
    return Reading(
        entries=entries,
        key=first.key + second.key,
        has_heading=bool(headed_readings),
        cut_line_count=cut_line_count,
        lacks_list_start=first.lacks_list_start and second.lacks_list_start,
        lacks_list_end=first.lacks_list_end and second.lacks_list_end,
        lacks_active_ingredients={reading.lacks_active_ingredients for reading in headed_readings}
        == {True},
    )


def _merge_overlapping(base: Reading, other: Reading) -> list[ReadEntry]:
    """Align the ingredients that both readings have, and merge the gaps between them."""
    base_ids = [entry.ingredient_id or "unrecognized in base" for entry in base.entries]
    other_ids = [entry.ingredient_id or "unrecognized in other" for entry in other.entries]
    merged_entries: list[ReadEntry] = []
    base_start = other_start = 0
    for block in LCSseq.editops(base_ids, other_ids).as_matching_blocks():
        base_gap, other_gap = (
            base.entries[base_start : block.a],
            other.entries[other_start : block.b],
        )
        merged_entries += _merge_gap(base_gap, other_gap, base, other)
        base_start, other_start = block.a + block.size, block.b + block.size
        pairs = zip(
            base.entries[block.a : base_start], other.entries[block.b : other_start], strict=True
        )
        merged_entries += [_choose_entry(*pair) for pair in pairs]
    return merged_entries


def _choose_entry(*entries: ReadEntry) -> ReadEntry:
    """Prefer may-contain: a reading can lose that heading, but does not invent it."""
    return max(entries, key=lambda entry: (entry.entry.may_contain, _measure_evidence(entry)))


def _merge_gap(
    base_gap: list[ReadEntry], other_gap: list[ReadEntry], base: Reading, other: Reading
) -> list[ReadEntry]:
    base_matches = _list_exclusive_matches(base_gap, other)
    added_matches = [
        entry
        for entry in _list_exclusive_matches(other_gap, base)
        if not _is_misread(entry, base_matches)
    ]
    kept_entries = [
        entry
        for entry in _remove_resolved(base_gap, added_matches, other)
        if not (entry in base_matches and _is_misread(entry, added_matches))
    ]
    # Of unrecognized text that both transcripts hold, the better reading is the judge.
    added_entries = [
        entry
        for entry in _remove_resolved(other_gap, base_gap, base)
        if entry in added_matches
        or not (entry.ingredient_id or _is_same_print(entry.key, base.key))
    ]
    return kept_entries + added_entries


def _list_exclusive_matches(entries: list[ReadEntry], other: Reading) -> list[ReadEntry]:
    other_ids = other.ingredient_ids
    return [
        entry for entry in entries if entry.ingredient_id and entry.ingredient_id not in other_ids
    ]


def _is_misread(entry: ReadEntry, rivals: list[ReadEntry]) -> bool:
    """Return whether a rival is a better reading of the same print."""
    if entry.is_delimited and not entry.edit_cost:
        return False
    min_score = MIN_SAME_PRINT_SCORE if entry.edit_cost else MIN_CUT_NAME_SCORE
    return any(
        _measure_evidence(rival) >= _measure_evidence(entry)
        and fuzz.partial_ratio(entry.key, rival.key) >= min_score
        for rival in rivals
    )


def _remove_resolved(
    gap: list[ReadEntry], replacements: list[ReadEntry], other: Reading
) -> list[ReadEntry]:
    """Drop the unrecognized entries that `other` recognizes or `replacements` account for."""
    recognized_key = "".join(entry.key for entry in other.entries if entry.ingredient_id)
    available_length = sum(len(entry.key) for entry in replacements)
    remaining_entries = []
    for entry in gap:
        if entry.ingredient_id:
            remaining_entries.append(entry)
        elif available_length >= MIN_RESOLVED_LENGTH_RATIO * len(entry.key):
            available_length -= len(entry.key)
        elif fuzz.partial_ratio(entry.key, recognized_key) < MIN_CUT_NAME_SCORE:
            remaining_entries.append(entry)
    return remaining_entries


def _is_same_print(key: str, transcript_key: str) -> bool:
    return fuzz.partial_ratio(key, transcript_key) >= MIN_SAME_PRINT_SCORE


def _measure_evidence(entry: ReadEntry) -> float:
    return len(entry.key) - EDIT_PENALTY * entry.edit_cost
