"""Stage 2 of an analysis: text to ingredient entries."""

import html
from collections.abc import Iterable, Sequence
from dataclasses import replace

from dewcode.matching.closest_name import find_closest_ingredient_id
from dewcode.matching.colorants import list_shortened_colorant_names
from dewcode.matching.entries import IngredientNames, LabelEntry
from dewcode.matching.label_text import parse_label_text
from dewcode.matching.merging import merge_readings
from dewcode.matching.name_index import NameIndex
from dewcode.matching.names import list_ingredient_names, list_keyword_names
from dewcode.matching.reading import ReadEntry, read_label
from dewcode.matching.stitching import stitch_transcripts
from dewcode.matching.unknown_text import UNREAD_TEXT


class IngredientMatcher:
    """Returns entries in label order, each ingredient once, or none if nothing matches."""

    def __init__(self, ingredients: Iterable[IngredientNames]) -> None:
        names = [name for ingredient in ingredients for name in list_ingredient_names(ingredient)]
        self._name_index = NameIndex(
            [*list_keyword_names(), *names, *list_shortened_colorant_names(names)]
        )

    def match_transcripts(self, transcripts: Sequence[str]) -> list[LabelEntry]:
        """Match the recognition passes of one or more photos of one product."""
        labels = [
            parse_label_text(text, is_typed=False) for text in stitch_transcripts(transcripts)
        ]
        readings = [read_label(label, self._name_index) for label in labels]
        if not any(reading.entries for reading in readings):
            return []
        readings = [
            reading
            if reading.entries
            else read_label(label, self._name_index, is_continuation=True)
            for label, reading in zip(labels, readings, strict=True)
        ]
        reading = merge_readings(readings)
        unread_entries = [LabelEntry(UNREAD_TEXT, None)] * reading.unread_entry_count
        return self._finish_entries(reading.entries) + unread_entries

    def match_typed_text(self, text: str) -> list[LabelEntry]:
        """Match a typed or pasted list, which needs no heading however short it is."""
        label = parse_label_text(html.unescape(text), is_typed=True)
        return self._finish_entries(read_label(label, self._name_index).entries)

    def _finish_entries(self, read_entries: list[ReadEntry]) -> list[LabelEntry]:
        return _remove_repeats([self._add_closest_ingredient(entry) for entry in read_entries])

    def _add_closest_ingredient(self, read_entry: ReadEntry) -> LabelEntry:
        if read_entry.ingredient_id:
            return read_entry.entry
        closest_id = find_closest_ingredient_id(read_entry.key, self._name_index)
        return replace(read_entry.entry, closest_ingredient_id=closest_id)


def _remove_repeats(entries: list[LabelEntry]) -> list[LabelEntry]:
    """Keep the first entry of each ingredient, preferring a declared one to a may-contain one."""
    kept_entries: dict[str | None, LabelEntry] = {}
    for entry in sorted(entries, key=lambda entry: entry.may_contain):
        kept_entries.setdefault(entry.ingredient_id, entry)
    return [
        entry
        for entry in entries
        if entry.ingredient_id is None or kept_entries[entry.ingredient_id] is entry
    ]
