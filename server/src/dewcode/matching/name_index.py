"""Exact and approximate lookup of names by key."""

import re
import unicodedata
from bisect import bisect_right
from collections import Counter
from collections.abc import Iterable, Iterator

import numpy as np
from numpy.typing import NDArray
from rapidfuzz import fuzz
from rapidfuzz.distance import Prefix

from dewcode.matching.affix_index import AffixIndex, Extensions
from dewcode.matching.names import Name
from dewcode.matching.normalization import LAST_CHARACTER, build_key, measure_key
from dewcode.matching.trigram_index import TrigramIndex

MIN_SHARED_TRIGRAM_RATIO = 0.45
MIN_FRAGMENT_TRIGRAM_RATIO = 0.3
# Added to a name's ratio per unit of log frequency, so that frequent names survive more damage.
FREQUENCY_RATIO_BONUS = 0.05
# A stem is a name without the ending that it shares with this many others.
MIN_GENERIC_SUFFIX_COUNT = 50
MIN_GENERIC_SUFFIX_LENGTH = 5
WORD = re.compile(r"[a-z]{3,}")
# A word in fewer names may be a typing error of a source.
MIN_WORD_COUNT = 3


class NameIndex:
    def __init__(self, names: Iterable[Name]) -> None:
        self._names_by_key: dict[str, Name] = {}
        self._homographs: dict[str, list[Name]] = {}
        for name in sorted(names, key=lambda name: (name.is_alias, -name.frequency)):
            first_name = self._names_by_key.setdefault(name.key, name)
            if first_name is not name:
                self._homographs.setdefault(name.key, [first_name]).append(name)
        self._keys = sorted(self._names_by_key)
        # Counting aliases too would count an ingredient once for each of its spellings.
        inci_frequencies = {
            key: 0 if name.is_alias else name.frequency for key, name in self._names_by_key.items()
        }
        self.prefixes = AffixIndex(inci_frequencies, is_reversed=False)
        self.suffixes = AffixIndex(inci_frequencies, is_reversed=True)
        self.word_keys = _collect_word_keys(self._names_by_key.values())
        self._max_key_length = max(map(len, self._keys))
        self._trigrams = TrigramIndex(self._keys)
        frequencies = np.array([self._names_by_key[key].frequency for key in self._keys])
        self._ratio_bonuses = FREQUENCY_RATIO_BONUS * np.log1p(frequencies)
        min_ratios = MIN_SHARED_TRIGRAM_RATIO - self._ratio_bonuses
        self._min_shared_counts = np.ceil(min_ratios * self._trigrams.trigram_counts).astype(int)

    def get_name(self, key: str) -> Name | None:
        return self._names_by_key.get(key)

    def resolve_homograph(self, name: Name, printed_text: str) -> Name:
        """Choose among the names with one key, such as PEG/PPG-1/25 and PEG/PPG-12/5."""
        printed_text = unicodedata.normalize("NFKC", printed_text).casefold()
        return max(
            self._homographs.get(name.key, [name]),
            key=lambda homograph: fuzz.ratio(homograph.text.casefold(), printed_text),
        )

    def find_names_at(self, key: str, start: int) -> Iterator[Name]:
        """Yield the names that occur in `key` at index `start`, longest first."""
        prefix = key[start : start + self._max_key_length]
        while prefix and (index := bisect_right(self._keys, prefix)):
            preceding_key = self._keys[index - 1]
            if prefix.startswith(preceding_key):
                yield self._names_by_key[preceding_key]
                prefix = preceding_key[:-1]
            else:
                prefix = prefix[: Prefix.similarity(prefix, preceding_key)]

    def find_contained_names(self, key: str, limit: int) -> list[Name]:
        """Return the `limit` names most likely to occur, misspelled, somewhere in `key`."""
        shared_counts = self._trigrams.count_shared_trigrams(key)
        indexes = np.flatnonzero(shared_counts >= self._min_shared_counts)
        ratios = shared_counts[indexes] / self._trigrams.trigram_counts[indexes]
        return self._rank_names(indexes, ratios, limit)

    def find_containing_names(self, key: str, limit: int) -> list[Name]:
        """Return the `limit` names most likely to contain `key`, which may be a fragment."""
        trigram_count = measure_key(key)
        shared_counts = self._trigrams.count_shared_trigrams(key)
        indexes = np.flatnonzero(shared_counts > MIN_FRAGMENT_TRIGRAM_RATIO * trigram_count)
        return self._rank_names(indexes, shared_counts[indexes] / trigram_count, limit)

    def find_most_frequent_completion(self, prefix: str) -> Name | None:
        start, end = (bisect_right(self._keys, key) for key in (prefix, prefix + LAST_CHARACTER))
        names = [self._names_by_key[key] for key in self._keys[start:end]]
        return max(
            names,
            key=lambda name: (name.frequency > 0, not name.is_alias, name.frequency),
            default=None,
        )

    def measure_completions(self, key: str) -> Extensions:
        """Measure the longer names that begin or end with `key`."""
        following, preceding = (
            self.prefixes.measure_extensions(key),
            self.suffixes.measure_extensions(key),
        )
        return Extensions(
            following.name_count + preceding.name_count,
            following.total_frequency + preceding.total_frequency,
        )

    def measure_stem(self, key: str) -> int:
        """The stem "Rose" is all that tells "Rose Extract" from thousands of other extracts."""
        stem_length = len(key) - self.suffixes.measure_common_affix(key, MIN_GENERIC_SUFFIX_COUNT)
        is_generic = measure_key(key[stem_length:]) >= MIN_GENERIC_SUFFIX_LENGTH
        return stem_length if is_generic else len(key)

    def _rank_names(
        self, indexes: NDArray[np.intp], ratios: NDArray[np.float64], limit: int
    ) -> list[Name]:
        order = np.argsort(-(ratios + self._ratio_bonuses[indexes]), kind="stable")
        return [self._names_by_key[self._keys[index]] for index in indexes[order[:limit]]]


def _collect_word_keys(names: Iterable[Name]) -> frozenset[str]:
    word_counts = Counter(WORD.findall(" ".join(name.text for name in names).lower()))
    return frozenset(
        build_key(word) for word, count in word_counts.items() if count >= MIN_WORD_COUNT
    )
