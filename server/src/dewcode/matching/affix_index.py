"""Statistics on the keys that share a beginning, or an ending."""

from bisect import bisect_left, bisect_right
from collections.abc import Mapping
from itertools import accumulate
from typing import NamedTuple

from rapidfuzz.distance import Prefix

from dewcode.matching.normalization import LAST_CHARACTER


class Extensions(NamedTuple):
    name_count: int
    total_frequency: int

    @property
    def weight(self) -> int:
        """The total frequency, with each name counted once more than it was seen."""
        return self.name_count + self.total_frequency


class AffixIndex:
    """Indexes prefixes, or with `is_reversed` suffixes."""

    def __init__(self, frequencies_by_key: Mapping[str, int], *, is_reversed: bool) -> None:
        self._step = -1 if is_reversed else 1
        self._keys = sorted(key[:: self._step] for key in frequencies_by_key)
        frequencies = (frequencies_by_key[key[:: self._step]] for key in self._keys)
        self._frequency_sums = list(accumulate(frequencies, initial=0))

    def measure_extensions(self, key: str) -> Extensions:
        """Measure the longer keys that have the affix `key`."""
        affix = key[:: self._step]
        start = bisect_right(self._keys, affix)
        end = bisect_left(self._keys, affix + LAST_CHARACTER)
        return Extensions(end - start, self._frequency_sums[end] - self._frequency_sums[start])

    def measure_common_affix(self, key: str, min_key_count: int) -> int:
        """Return the length of the longest affix of `key` that about `min_key_count` keys have."""
        affix = key[:: self._step]
        index = bisect_left(self._keys, affix)
        return max(
            (
                Prefix.similarity(affix, self._keys[other_index])
                for other_index in (index - min_key_count, index + min_key_count)
                if 0 <= other_index < len(self._keys)
            ),
            default=0,
        )
