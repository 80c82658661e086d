"""Joins the lines of photos that show overlapping left and right parts of one label."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import combinations
from statistics import median_low
from typing import NamedTuple

from rapidfuzz.distance import Indel

from dewcode.matching.normalization import UNREADABLE_CHARACTER, build_key, build_key_offsets

SEED_LENGTH = 4
# A seed that occurs more often, such as "extr", says little and would make the time quadratic.
MAX_SEED_OCCURRENCE_COUNT = 20
MIN_OVERLAP_SIMILARITY = 0.65
# Each of two lines must add this many characters to the other. Passes over one photo add none.
MIN_EXTENSION_LENGTH = 3
MIN_EXTENDED_LINE_COUNT = 2
MIN_EXTENDED_LINE_RATIO = 0.15


class Line(NamedTuple):
    text: str
    key: str

    def split_text(self, key_index: int) -> tuple[str, str]:
        offset = build_key_offsets(self.text)[key_index]
        return self.text[:offset], self.text[offset:]


class Overlap(NamedTuple):
    """A printed line that two transcripts share. The cuts are key indexes of one character."""

    score: float
    first_cut: int
    second_cut: int
    # 1 if the second line continues the first, -1 if it precedes it, 0 if one holds the other.
    direction: int


LineIndexes = tuple[int, int]


def stitch_transcripts(transcripts: Sequence[str]) -> list[str]:
    """Replace each pair of transcripts that overlap side by side with their joined transcript."""
    for first_index, second_index in combinations(range(len(transcripts)), 2):
        first_lines = _split_lines(transcripts[first_index])
        second_lines = _split_lines(transcripts[second_index])
        overlaps = _pair_lines(first_lines, second_lines)
        line_count = min(
            sum(len(line.key) >= SEED_LENGTH for line in lines)
            for lines in (first_lines, second_lines)
        )
        extended_count = abs(sum(overlap.direction for overlap in overlaps.values()))
        if extended_count >= max(MIN_EXTENDED_LINE_COUNT, MIN_EXTENDED_LINE_RATIO * line_count):
            remaining_transcripts = list(transcripts)
            remaining_transcripts[first_index] = _join_transcripts(
                first_lines, second_lines, overlaps
            )
            del remaining_transcripts[second_index]
            return stitch_transcripts(remaining_transcripts)
    return list(transcripts)


def _split_lines(transcript: str) -> list[Line]:
    return [Line(text, build_key(text)) for text in transcript.split("\n")]


def _pair_lines(first_lines: list[Line], second_lines: list[Line]) -> dict[LineIndexes, Overlap]:
    """Pair each line with at most one other, the longest overlaps first."""
    candidates = [
        (overlap, (first_index, second_index))
        for (first_index, second_index, shift), cuts in _find_seeds(
            first_lines, second_lines
        ).items()
        if (
            overlap := _measure_overlap(
                first_lines[first_index].key,
                second_lines[second_index].key,
                shift,
                median_low(cuts),
            )
        )
    ]
    overlaps: dict[LineIndexes, Overlap] = {}
    for overlap, (first_index, second_index) in sorted(candidates, reverse=True):
        if all(first != first_index and second != second_index for first, second in overlaps):
            overlaps[first_index, second_index] = overlap
    return overlaps


def _find_seeds(
    first_lines: list[Line], second_lines: list[Line]
) -> dict[tuple[int, int, int], list[int]]:
    """Group the shared seeds by line indexes and shift. Values index the second line's key."""
    occurrences = defaultdict(list)
    for first_index, start, seed in _list_seeds(first_lines):
        occurrences[seed].append((first_index, start))
    seed_starts = defaultdict(list)
    for second_index, start, seed in _list_seeds(second_lines):
        if len(occurrences[seed]) <= MAX_SEED_OCCURRENCE_COUNT:
            for first_index, first_start in occurrences[seed]:
                seed_starts[first_index, second_index, first_start - start].append(
                    start + SEED_LENGTH // 2
                )
    return seed_starts


def _list_seeds(lines: list[Line]) -> list[tuple[int, int, str]]:
    return [
        (line_index, start, seed)
        for line_index, line in enumerate(lines)
        for start in range(len(line.key) - SEED_LENGTH + 1)
        if UNREADABLE_CHARACTER not in (seed := line.key[start : start + SEED_LENGTH])
    ]


def _measure_overlap(
    first_key: str, second_key: str, shift: int, second_cut: int
) -> Overlap | None:
    """Compare the keys with `second_key` starting at index `shift` of `first_key`."""
    end_shift = shift + len(second_key) - len(first_key)
    first_part = first_key[max(shift, 0) : shift + len(second_key)]
    second_part = second_key[max(-shift, 0) : len(first_key) - shift]
    similarity = Indel.normalized_similarity(first_part, second_part)
    if similarity < MIN_OVERLAP_SIMILARITY:
        return None
    direction = (min(shift, end_shift) >= MIN_EXTENSION_LENGTH) - (
        max(shift, end_shift) <= -MIN_EXTENSION_LENGTH
    )
    score = len(first_part) * (similarity - MIN_OVERLAP_SIMILARITY)
    return Overlap(score, second_cut + shift, second_cut, direction)


def _join_transcripts(
    first_lines: list[Line], second_lines: list[Line], overlaps: dict[LineIndexes, Overlap]
) -> str:
    """Follow the line order of the first transcript, with the other's own lines inserted."""
    rows = [[line.text] for line in first_lines]
    first_indexes = {second_index: first_index for first_index, second_index in overlaps}
    unpaired_texts: list[str] = []
    for second_index, line in enumerate(second_lines):
        if second_index not in first_indexes:
            unpaired_texts.append(line.text)
            continue
        first_index = first_indexes[second_index]
        joined_text = _join_lines(
            first_lines[first_index], line, overlaps[first_index, second_index]
        )
        rows[first_index] = [*unpaired_texts, joined_text] if any(unpaired_texts) else [joined_text]
        unpaired_texts = []
    return "\n".join(text for row in [*rows, unpaired_texts] for text in row)


def _join_lines(first_line: Line, second_line: Line, overlap: Overlap) -> str:
    first_start, first_end = first_line.split_text(overlap.first_cut)
    second_start, second_end = second_line.split_text(overlap.second_cut)
    return max(first_start, second_start, key=len) + max(first_end, second_end, key=len)
