"""Joins the lines of photos that show overlapping left and right parts of one label."""

from collections.abc import Sequence
from itertools import combinations

from dewcode.matching.line_overlaps import SEED_LENGTH, LineIndexes, Overlap, pair_lines
from dewcode.matching.normalization import build_key, build_key_offsets

# Each of two lines must add this many characters to the other. Passes over one photo add none.
MIN_EXTENSION_LENGTH = 3
# An overlap counts once from about 4 equal characters, since shorter ones occur by chance
# between any two lists, and twice from about 15.
OVERLAP_SCORE_THRESHOLDS = (1.3, 5.2)
MIN_EXTENDED_LINE_COUNT = 3
MIN_EXTENDED_LINE_RATIO = 0.3
# Beyond this many, the lines are mostly other panels, which need not cross the overlap.
MAX_COUNTED_LINE_COUNT = 20


def stitch_transcripts(transcripts: Sequence[str]) -> list[str]:
    """Replace each pair of transcripts that overlap side by side with their joined transcript."""
    stitched_transcripts = list(transcripts)
    unrelated_pairs: set[tuple[str, str]] = set()
    while pair := next(
        (pair for pair in combinations(stitched_transcripts, 2) if pair not in unrelated_pairs),
        None,
    ):
        if joined_transcript := _stitch_pair(*pair):
            stitched_transcripts[stitched_transcripts.index(pair[0])] = joined_transcript
            stitched_transcripts.remove(pair[1])
        else:
            unrelated_pairs.add(pair)
    return stitched_transcripts


def _stitch_pair(first_transcript: str, second_transcript: str) -> str | None:
    first_lines, second_lines = first_transcript.split("\n"), second_transcript.split("\n")
    first_keys, second_keys = list(map(build_key, first_lines)), list(map(build_key, second_lines))
    overlaps = pair_lines(first_keys, second_keys)
    line_count = min(
        sum(len(key) > SEED_LENGTH for key in keys) for keys in (first_keys, second_keys)
    )
    extended_count = abs(
        sum(_get_direction(overlap) * _get_weight(overlap) for overlap in overlaps.values())
    )
    if extended_count < max(
        MIN_EXTENDED_LINE_COUNT, MIN_EXTENDED_LINE_RATIO * min(line_count, MAX_COUNTED_LINE_COUNT)
    ):
        return None
    return _join_transcripts(first_lines, second_lines, overlaps)


def _get_weight(overlap: Overlap) -> int:
    return sum(overlap.score >= threshold for threshold in OVERLAP_SCORE_THRESHOLDS)


def _get_direction(overlap: Overlap) -> int:
    """Return 1 if the second line continues the first, -1 if it precedes it, and otherwise 0."""
    shifts = (overlap.start_shift, overlap.end_shift)
    if min(shifts) >= MIN_EXTENSION_LENGTH:
        return 1
    return -1 if max(shifts) <= -MIN_EXTENSION_LENGTH else 0


def _join_transcripts(
    first_lines: list[str], second_lines: list[str], overlaps: dict[LineIndexes, Overlap]
) -> str:
    """Follow the line order of the first transcript, with the other's own lines inserted."""
    rows = [[line] for line in first_lines]
    first_indexes = {second_index: first_index for first_index, second_index in overlaps}
    unpaired_lines: list[str] = []
    for second_index, line in enumerate(second_lines):
        if second_index not in first_indexes:
            unpaired_lines.append(line)
            continue
        first_index = first_indexes[second_index]
        joined_line = _join_lines(
            first_lines[first_index], line, overlaps[first_index, second_index]
        )
        rows[first_index] = [*unpaired_lines, joined_line] if any(unpaired_lines) else [joined_line]
        unpaired_lines = []
    return "\n".join(line for row in [*rows, unpaired_lines] for line in row)


def _join_lines(first_line: str, second_line: str, overlap: Overlap) -> str:
    first_offset = build_key_offsets(first_line)[overlap.first_cut]
    second_offset = build_key_offsets(second_line)[overlap.second_cut]
    start = max(first_line[:first_offset], second_line[:second_offset], key=len)
    return start + max(first_line[first_offset:], second_line[second_offset:], key=len)
