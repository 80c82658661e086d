"""Joins fragments into lines and lines into blocks, in reading order."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from dewcode.recognition.lines import TextLine

# Distances, in line heights.
MAX_ROW_OFFSET = 0.45
MAX_LINE_SPACING = 1.9
MAX_FRAGMENT_OVERLAP = 1
MAX_WORD_GAP = 1.5
MAX_JUSTIFIED_GAP = 12
MAX_ALIGNMENT_OFFSET = 0.4

JOIN_ITERATION_COUNT = 3
MAX_HEIGHT_RATIO = 1.7
MIN_COLUMN_LINE_COUNT = 3
# Shares of a line's width. A line that spans several columns continues only a main one.
MIN_COLUMN_SHARE = 0.2
MIN_MAIN_COLUMN_SHARE = 0.55
# Bounds the pairwise matrices on a photo of noise or texture.
MAX_FRAGMENT_COUNT = 1000

TextBlock = list[TextLine]


class _LinePairs:
    """Matrices in which element [a, b] describes line b as seen from line a, in line heights."""

    def __init__(self, lines: Sequence[TextLine]) -> None:
        lefts, rights, heights = np.array(
            [(line.left, line.right, line.height) for line in lines]
        ).T
        mean_heights = np.add.outer(heights, heights) / 2
        overlap_lefts = np.maximum.outer(lefts, lefts)
        overlap_rights = np.minimum.outer(rights, rights)
        overlaps = overlap_rights - overlap_lefts
        # Two lines are compared in the middle of their overlap, or else at their facing ends.
        middle_xs = (overlap_lefts + overlap_rights) / 2
        ys = np.array(
            [np.interp(xs, line.xs, line.ys) for line, xs in zip(lines, middle_xs, strict=True)]
        )
        self.vertical_offset = (ys.T - ys) / mean_heights
        self.left_offset = (lefts - lefts[:, None]) / mean_heights
        self.gap = -overlaps / mean_heights
        self.overlap_share = overlaps / np.maximum.outer(rights - lefts, rights - lefts)
        height_ratios = np.divide.outer(heights, heights)
        self.has_similar_height = np.maximum(height_ratios, height_ratios.T) < MAX_HEIGHT_RATIO
        is_below = (
            (self.vertical_offset > MAX_ROW_OFFSET)
            & (self.vertical_offset < MAX_LINE_SPACING)
            & (overlaps > 0)
        )
        self.is_in_next_row = is_below & ~_find_two_step_pairs(is_below)


def arrange_blocks(fragments: Sequence[TextLine]) -> list[TextBlock]:
    """Return the paragraphs and columns that `fragments` form, in reading order."""
    if not fragments:
        return []
    lines = sorted(fragments, key=lambda line: line.length)[-MAX_FRAGMENT_COUNT:]
    # Each joined line lets its neighbours join, which closes a patch of glare row by row.
    for _ in range(JOIN_ITERATION_COUNT):
        lines = _join_fragments(lines)
    return _order_blocks(_group_lines(lines))


def _join_fragments(fragments: Sequence[TextLine]) -> list[TextLine]:
    pairs = _LinePairs(fragments)
    # A wide gap is a space of justified text if a line above or below spans it.
    is_spanned = _find_two_step_pairs(pairs.is_in_next_row | pairs.is_in_next_row.T)
    max_gaps = np.where(is_spanned, MAX_JUSTIFIED_GAP, MAX_WORD_GAP)
    can_link = (
        (pairs.left_offset > 0)
        & (pairs.gap > -MAX_FRAGMENT_OVERLAP)
        & (pairs.gap < max_gaps)
        & (abs(pairs.vertical_offset) < MAX_ROW_OFFSET)
        & pairs.has_similar_height
    )
    can_link[:, _find_column_starts(pairs)] = False
    return [
        _concatenate_fragments([fragments[index] for index in chain])
        for chain in _link_chains(can_link, costs=pairs.gap + abs(pairs.vertical_offset))
    ]


def _find_column_starts(pairs: _LinePairs) -> list[int]:
    """Return the indices of the fragments whose left ends line up over several rows."""
    is_aligned = pairs.is_in_next_row & (abs(pairs.left_offset) < MAX_ALIGNMENT_OFFSET)
    chains = _link_chains(is_aligned, costs=pairs.vertical_offset)
    return [index for chain in chains if len(chain) >= MIN_COLUMN_LINE_COUNT for index in chain]


def _concatenate_fragments(fragments: Sequence[TextLine]) -> TextLine:
    xs, indices = np.unique(np.concatenate([line.xs for line in fragments]), return_index=True)
    ys = np.concatenate([line.ys for line in fragments])[indices]
    height = np.average(
        [line.height for line in fragments], weights=[line.length for line in fragments]
    )
    return TextLine(xs, ys, float(height))


def _group_lines(lines: Sequence[TextLine]) -> list[TextBlock]:
    pairs = _LinePairs(lines)
    can_link = pairs.is_in_next_row & pairs.has_similar_height
    is_column = can_link & (pairs.overlap_share >= MIN_COLUMN_SHARE)
    spans_columns = (is_column.sum(axis=0) > 1) | (is_column.sum(axis=1, keepdims=True) > 1)
    can_link &= ~spans_columns | (pairs.overlap_share >= MIN_MAIN_COLUMN_SHARE)
    chains = _link_chains(can_link, costs=-pairs.overlap_share)
    return [[lines[index] for index in chain] for chain in chains]


def _find_two_step_pairs(is_related: NDArray[np.bool_]) -> NDArray[np.bool_]:
    """Return the pairs [a, b] for which some c has is_related[a, c] and is_related[c, b]."""
    adjacency = is_related.astype(np.float32)
    return adjacency @ adjacency > 0


def _link_chains(can_link: NDArray[np.bool_], costs: NDArray[np.float64]) -> list[list[int]]:
    """Partition the indices into chains, taking the permitted links cheapest first."""
    chains_by_first = {index: [index] for index in range(len(can_link))}
    chains_by_last = dict(chains_by_first)
    for source, target in np.argwhere(can_link)[np.argsort(costs[can_link])].tolist():
        head, tail = chains_by_last.get(source), chains_by_first.get(target)
        if head and tail and head is not tail:
            del chains_by_last[source], chains_by_first[target]
            head.extend(tail)
            chains_by_last[head[-1]] = head
    return list(chains_by_first.values())


def _order_blocks(blocks: Sequence[TextBlock]) -> list[TextBlock]:
    """Order columns from left to right, and the blocks of a column from top to bottom."""
    extents = [
        (min(line.left for line in block), max(line.right for line in block)) for block in blocks
    ]
    remaining_indices = sorted(range(len(blocks)), key=lambda index: extents[index])
    ordered_blocks = []
    while remaining_indices:
        column_size = _count_first_column([extents[index] for index in remaining_indices])
        top_index = min(remaining_indices[:column_size], key=lambda index: blocks[index][0].ys[0])
        remaining_indices.remove(top_index)
        ordered_blocks.append(blocks[top_index])
    return ordered_blocks


def _count_first_column(sorted_extents: Sequence[tuple[float, float]]) -> int:
    """Return how many of the (left, right) extents precede the first gutter."""
    column_right = sorted_extents[0][1]
    for index, (left, right) in enumerate(sorted_extents):
        if left > column_right:
            return index
        column_right = max(column_right, right)
    return len(sorted_extents)
