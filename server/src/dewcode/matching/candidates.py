"""Finds every span of a label that could be a name. Spans overlap; segmentation chooses."""

import math
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise, product
from typing import NamedTuple

from rapidfuzz import fuzz
from rapidfuzz.distance import Levenshtein

from dewcode.matching.label_text import LabelText
from dewcode.matching.name_index import NameIndex
from dewcode.matching.names import Name
from dewcode.matching.punctuation import Boundary
from dewcode.matching.spelling import (
    MIN_CORRECTABLE_LENGTH,
    SIMILAR_PAIR_COST,
    PrintedSpan,
    calculate_edit_cost,
    calculate_max_edit_cost,
)

# Text with no separator is searched in overlapping windows, which keeps the time linear.
WINDOW_LENGTH = 80
WINDOW_STEP = 35
# A misspelled name may continue past a stray separator by this many characters.
WINDOW_MARGIN = 8
NAMES_PER_WINDOW = 40
MIN_ALIGNMENT_SCORE = 65
CHARACTERS_PER_SLIP = 7
MAX_SLIP_COUNT = 2


class Candidate(NamedTuple):
    start: int
    end: int
    name: Name
    edit_cost: float = 0


@dataclass(frozen=True, slots=True)
class KeyView:
    """A subsequence of a label's key. `indexes` maps it back to the whole key."""

    label: LabelText
    key: str
    indexes: Sequence[int]

    def get_boundary(self, position: int) -> Boundary:
        is_end = position == len(self.key)
        return Boundary.BLOCK if is_end else self.label.boundaries[self.indexes[position]]

    def get_span(self, start: int, end: int) -> PrintedSpan:
        cuts = [cut for cut in range(start + 1, end) if self.get_boundary(cut) > Boundary.NONE]
        return PrintedSpan(
            key=self.key[start:end],
            word_keys=[self.key[left:right] for left, right in pairwise([start, *cuts, end])],
            is_digit=[self.label.is_digit(index) for index in self.indexes[start:end]],
            is_typed=self.label.is_typed,
        )

    def create_candidate(self, start: int, end: int, name: Name, edit_cost: float) -> Candidate:
        return Candidate(self.indexes[start], self.indexes[end - 1] + 1, name, edit_cost)


def find_candidates(label: LabelText, name_index: NameIndex) -> list[Candidate]:
    views = _create_views(label)
    candidates = [candidate for view in views for candidate in _find_exact(view, name_index)]
    settled_indexes = {
        index
        for start, end, _, _ in candidates
        if min(label.boundaries[start], label.boundaries[end]) >= Boundary.SEPARATOR
        for index in range(start, end)
    }
    # Most windows hold no note and are the same in both views.
    windows = {
        tuple(view.indexes[start:end]): (view, start, end)
        for view in views
        for start, end in _generate_windows(view, settled_indexes)
    }
    for view, start, end in windows.values():
        candidates += _find_misspelled(view, start, end, name_index)
    return list(dict.fromkeys(candidates))


def _create_views(label: LabelText) -> list[KeyView]:
    """Return the whole key, and the key without notes: "Zea Mays (Corn) Oil" needs the latter."""
    views = [KeyView(label, label.key, range(len(label.key)))]
    if any(label.is_skippable):
        indexes = [
            index for index, is_skippable in enumerate(label.is_skippable) if not is_skippable
        ]
        views.append(KeyView(label, "".join(label.key[index] for index in indexes), indexes))
    return views


def _find_exact(view: KeyView, name_index: NameIndex) -> Iterator[Candidate]:
    for start in range(len(view.key)):
        if view.get_boundary(start) is not Boundary.INDIVISIBLE:
            for name in name_index.find_names_at(view.key, start):
                yield view.create_candidate(start, start + len(name.key), name, 0)


def _generate_windows(view: KeyView, settled_indexes: set[int]) -> Iterator[tuple[int, int]]:
    """Yield the spans between separators that no exact name fills."""
    cuts = [
        position
        for position in range(1, len(view.key) + 1)
        if view.get_boundary(position) >= Boundary.SEPARATOR
    ]
    for start, end in pairwise([0, *cuts]):
        if view.indexes[start] in settled_indexes or end - start < MIN_CORRECTABLE_LENGTH:
            continue
        last_start = max(start, end - WINDOW_LENGTH + WINDOW_STEP - 1)
        for window_start in range(start, last_start + 1, WINDOW_STEP):
            yield window_start, min(window_start + WINDOW_LENGTH, end)


def _find_misspelled(view: KeyView, start: int, end: int, name_index: NameIndex) -> list[Candidate]:
    window_key = view.key[start:end]
    names = name_index.find_contained_names(window_key, NAMES_PER_WINDOW)
    # Most windows are one name with a slip, and then need no search within them.
    max_distance = min(len(window_key) // CHARACTERS_PER_SLIP, MAX_SLIP_COUNT)
    whole_spans = [
        (start, end, name)
        for name in names
        if Levenshtein.distance(name.key, window_key) <= max_distance
    ]
    inner_spans = ((*span, name) for name in names for span in _align_name(view, start, end, name))
    return _verify_spans(view, whole_spans, name_index) or _verify_spans(
        view, inner_spans, name_index
    )


def _align_name(
    view: KeyView, window_start: int, window_end: int, name: Name
) -> list[tuple[int, int]]:
    """Return the spans near the best alignment of `name` that are few enough edits from it."""
    offset = max(window_start - WINDOW_MARGIN, 0)
    window_key = view.key[offset : window_end + WINDOW_MARGIN]
    alignment = fuzz.partial_ratio_alignment(name.key, window_key, score_cutoff=MIN_ALIGNMENT_SCORE)
    if alignment is None:
        return []
    max_cost = calculate_max_edit_cost(name, is_typed=view.label.is_typed)
    starts = _list_nearby_cuts(view, offset + alignment.dest_start, math.ceil(max_cost))
    ends = _list_nearby_cuts(view, offset + alignment.dest_end, math.ceil(max_cost))
    return [
        (start, end)
        for start, end in product(starts, ends)
        if SIMILAR_PAIR_COST * Levenshtein.distance(name.key, view.key[start:end]) <= max_cost
    ]


def _verify_spans(
    view: KeyView, spans: Iterable[tuple[int, int, Name]], name_index: NameIndex
) -> list[Candidate]:
    candidates = []
    for start, end, name in spans:
        # A valid name is never corrected into another.
        if name_index.get_name(view.key[start:end]) is None:
            edit_cost = calculate_edit_cost(name, view.get_span(start, end), name_index)
            if math.isfinite(edit_cost):
                candidates.append(view.create_candidate(start, end, name, edit_cost))
    return candidates


def _list_nearby_cuts(view: KeyView, center: int, radius: int) -> list[int]:
    """Return `center` and the word boundaries within `radius` of it."""
    positions = range(max(center - radius, 0), min(center + radius, len(view.key)) + 1)
    return [
        position
        for position in positions
        if position == center or view.get_boundary(position) > Boundary.NONE
    ]
