"""Reads the entries of one transcript or typed text."""

from dataclasses import dataclass

from dewcode.matching.colorants import resolve_colorants
from dewcode.matching.cropped_lists import (
    count_cut_lines,
    lacks_active_ingredients,
    lacks_list_end,
    lacks_list_start,
)
from dewcode.matching.entries import LabelEntry
from dewcode.matching.grouping import group_segments
from dewcode.matching.keywords import Role
from dewcode.matching.label_text import LabelText
from dewcode.matching.list_location import locate_list
from dewcode.matching.name_index import NameIndex
from dewcode.matching.normalization import build_key
from dewcode.matching.prose import mark_prose
from dewcode.matching.runs import split_runs
from dewcode.matching.segmentation import segment_label
from dewcode.matching.segments import Segment
from dewcode.matching.unknown_text import replace_unreadable, split_unknown_text


@dataclass(frozen=True, slots=True)
class ReadEntry:
    """An entry with the evidence that merging compares."""

    entry: LabelEntry
    key: str
    edit_cost: float
    # Whether separators on the entry's own line show that no photo edge has cut it.
    is_delimited: bool

    @property
    def ingredient_id(self) -> str | None:
        return self.entry.ingredient_id


@dataclass(frozen=True, slots=True)
class Reading:
    entries: list[ReadEntry]
    # The key of the whole text, also outside the list.
    key: str
    has_heading: bool
    cut_line_count: int
    lacks_list_start: bool
    lacks_list_end: bool
    lacks_active_ingredients: bool

    @property
    def ingredient_ids(self) -> set[str]:
        return {entry.ingredient_id for entry in self.entries if entry.ingredient_id}

    @property
    def unread_entry_count(self) -> int:
        """Each cut line, and each missing part, hides at least one entry outside the photo."""
        missing_parts = (self.lacks_list_start, self.lacks_list_end, self.lacks_active_ingredients)
        return self.cut_line_count + sum(missing_parts)


def read_label(
    label: LabelText, name_index: NameIndex, *, is_continuation: bool = False
) -> Reading:
    """With `is_continuation`, a few names are enough: another photo shows that there is a list."""
    segments = resolve_colorants(label, segment_label(label, name_index), name_index)
    segments = mark_prose(label, segments)
    segments = group_segments(label, segments, name_index)
    runs = split_runs(label, segments, name_index)
    located_segments = locate_list(label, runs, is_continuation=is_continuation)
    list_segments = [segment for segment, _ in located_segments]
    return Reading(
        entries=[
            entry
            for segment, may_contain in located_segments
            for entry in _create_entries(label, segment, may_contain=may_contain)
        ],
        key=label.key,
        has_heading=any(segment.role is Role.HEADING for segment in segments),
        cut_line_count=count_cut_lines(label, list_segments),
        lacks_list_start=lacks_list_start(segments, list_segments),
        lacks_list_end=lacks_list_end(label, segments, list_segments),
        lacks_active_ingredients=lacks_active_ingredients(label, segments, list_segments),
    )


def _create_entries(label: LabelText, segment: Segment, *, may_contain: bool) -> list[ReadEntry]:
    if segment.ingredient_id:
        texts = [label.get_printed_text(segment.start, segment.end)]
    else:
        texts = split_unknown_text(label, segment)
    return [
        ReadEntry(
            entry=LabelEntry(replace_unreadable(text), segment.ingredient_id, may_contain),
            key=build_key(text),
            edit_cost=segment.edit_cost,
            is_delimited=label.is_delimited(segment.start, segment.end),
        )
        for text in texts
    ]
