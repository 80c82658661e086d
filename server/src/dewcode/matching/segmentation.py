"""Chooses the non-overlapping candidates that explain a label best."""

import math
from collections import defaultdict
from itertools import pairwise

from dewcode.matching.candidates import Candidate, find_candidates
from dewcode.matching.keywords import NEGATION_ROLES, Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.name_index import NameIndex
from dewcode.matching.normalization import measure_key
from dewcode.matching.punctuation import Boundary
from dewcode.matching.segments import Segment

# A candidate gains one point for each character that it explains. Penalties are in that unit.
EDIT_PENALTY = 2.5
NOTE_CHARACTER_GAIN = 0.8
MAX_RARITY_PENALTY = 2.5
FREQUENCY_WEIGHT = 0.3
INNER_SEPARATOR_PENALTY = 2.75
# A name is not read across a separator if its part on one side is this much more frequent.
MAX_PART_FREQUENCY_RATIO = 10
EDGE_PENALTIES = {
    Boundary.INDIVISIBLE: math.inf,
    Boundary.NONE: 3.0,
    Boundary.HYPHEN: 1.5,
    Boundary.SPACE: 1.0,
    Boundary.SLASH: 1.0,
    Boundary.BRACKET: 0.5,
    Boundary.LINE: 1.0,
}
# An exact name of whole words is a match however short it is.
MIN_WHOLE_WORD_SCORE = 0.1
# So are frequent names that exactly fill a gap: the "PARFUMBHT" of "GLYCERINPARFUMBHTLIMONENE".
MIN_SHORT_NAME_FREQUENCY = 20
MAX_SHORT_NAMES_LENGTH = 16


def segment_label(label: LabelText, name_index: NameIndex) -> list[Segment]:
    """Return segments that cover the whole key: names, and the unknown text between them."""
    segments: list[Segment] = []
    position = 0
    for start, end, name, edit_cost in _choose_candidates(label, name_index):
        segments += _fill_gap(label, position, start, name_index)
        name = name_index.resolve_homograph(name, label.get_printed_text(start, end))
        segments.append(Segment(start, end, name.role, name, edit_cost))
        position = end
    return segments + _fill_gap(label, position, len(label.key), name_index)


def _choose_candidates(label: LabelText, name_index: NameIndex) -> list[Candidate]:
    candidates_by_end = defaultdict(list)
    for candidate in find_candidates(label, name_index):
        if not _joins_separate_entries(label, candidate, name_index):
            candidates_by_end[candidate.end].append(candidate)

    best_scores = [0.0]
    last_candidates: dict[int, Candidate] = {}
    for end in range(1, len(label.key) + 1):
        best_scores.append(best_scores[-1])
        for candidate in candidates_by_end.get(end, ()):
            score = best_scores[candidate.start] + _score_candidate(label, candidate)
            if score > best_scores[end]:
                best_scores[end] = score
                last_candidates[end] = candidate

    chosen_candidates = []
    position = len(label.key)
    while position > 0:
        if position in last_candidates:
            chosen_candidates.append(last_candidates[position])
            position = last_candidates[position].start
        else:
            position -= 1
    return chosen_candidates[::-1]


def _joins_separate_entries(label: LabelText, candidate: Candidate, name_index: NameIndex) -> bool:
    """A typed "Copper, Tripeptide-1" is two ingredients, although it also spells a third."""
    if not _count_crossed_separators(label, candidate):
        return False
    start, end, joined_name, _ = candidate
    max_frequency = MAX_PART_FREQUENCY_RATIO * (1 + joined_name.frequency)
    for cut in range(start + 1, end):
        if label.boundaries[cut] >= Boundary.SEPARATOR:
            names = [name_index.get_name(key) for key in (label.key[start:cut], label.key[cut:end])]
            frequency = max((name.frequency for name in names if name), default=0)
            if (label.is_typed and all(names)) or frequency > max_frequency:
                return True
    return False


def _score_candidate(label: LabelText, candidate: Candidate) -> float:
    start, end, name, edit_cost = candidate
    edges = (label.boundaries[start], label.boundaries[end])
    # Chinese and Japanese put no space around a word such as 不含 (without).
    is_unspaced_word = name.role in NEGATION_ROLES and not name.key.isascii()
    is_whole_words = min(edges) > (Boundary.INDIVISIBLE if is_unspaced_word else Boundary.NONE)
    crossed_count = _count_crossed_separators(label, candidate)
    is_doubtful = crossed_count or (edit_cost and name.ingredient_id and not name.frequency)
    if is_doubtful and not is_whole_words:
        return -math.inf
    # A name also explains the note inside it, so it outweighs a name within that note.
    note_length = 0 if edit_cost or crossed_count else end - start - len(name.key)
    score = (
        measure_key(name.key)
        + NOTE_CHARACTER_GAIN * note_length
        - EDIT_PENALTY * edit_cost
        - max(MAX_RARITY_PENALTY - FREQUENCY_WEIGHT * math.log1p(name.frequency), 0)
        - INNER_SEPARATOR_PENALTY * crossed_count
        - sum(EDGE_PENALTIES.get(edge, 0) for edge in edges)
    )
    if is_whole_words and not edit_cost and not crossed_count:
        return max(score, MIN_WHOLE_WORD_SCORE)
    return score


def _count_crossed_separators(label: LabelText, candidate: Candidate) -> int:
    """Count the separators and slashes inside the span that the name itself does not have."""
    boundaries = label.boundaries[candidate.start + 1 : candidate.end]
    text = candidate.name.text
    separator_count = sum(boundary >= Boundary.SEPARATOR for boundary in boundaries)
    has_extra_slash = Boundary.SLASH in boundaries and "/" not in text
    return max(separator_count - sum(map(text.count, ",.+")), 0) + has_extra_slash


def _fill_gap(label: LabelText, start: int, end: int, name_index: NameIndex) -> list[Segment]:
    """Return the segments of the text between two chosen candidates."""
    if start == end:
        return []
    if end - start <= MAX_SHORT_NAMES_LENGTH and (
        segments := _find_short_names(label, start, end, name_index)
    ):
        return segments
    cuts = [index for index in range(start + 1, end) if label.boundaries[index] >= Boundary.SLASH]
    return [Segment(*span, Role.UNKNOWN) for span in pairwise([start, *cuts, end])]


def _find_short_names(
    label: LabelText, start: int, end: int, name_index: NameIndex
) -> list[Segment]:
    """Return frequent INCI names that fill the span exactly, or none."""
    for name in name_index.find_names_at(label.key[start:end], 0):
        if name.is_alias or name.frequency < MIN_SHORT_NAME_FREQUENCY:
            continue
        segment = Segment(start, start + len(name.key), name.role, name)
        remaining_segments = _find_short_names(label, segment.end, end, name_index)
        if remaining_segments or segment.end == end:
            return [segment, *remaining_segments]
    return []
