"""Counts, for every key at once, the three-character sequences that it shares with a text."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from dewcode.matching.normalization import expand_key

TRIGRAM_LENGTH = 3
# NumPy sorts 16-bit integers in linear time. A collision only adds a key to verify.
BUCKET_BITS = 16
HASH_MULTIPLIER = np.uint32(2_654_435_761)


class TrigramIndex:
    def __init__(self, keys: Sequence[str]) -> None:
        keys = [expand_key(key) for key in keys]
        lengths = np.array([len(key) for key in keys], dtype=np.int32)
        key_indexes = np.repeat(np.arange(len(keys), dtype=np.int32), lengths)
        is_within_key = key_indexes[:-2] == key_indexes[2:]
        buckets = _hash_trigrams("".join(keys))[is_within_key]
        order = np.argsort(buckets, kind="stable")
        buckets, postings = buckets[order], key_indexes[:-2][is_within_key][order]
        # A trigram that a key repeats counts once.
        is_distinct = (np.diff(buckets, prepend=-1) != 0) | (np.diff(postings, prepend=-1) != 0)
        self._postings = postings[is_distinct]
        self._bucket_starts = np.searchsorted(buckets[is_distinct], range((1 << BUCKET_BITS) + 1))
        self.trigram_counts = np.maximum(np.bincount(self._postings, minlength=len(keys)), 1)

    def count_shared_trigrams(self, text: str) -> NDArray[np.intp]:
        """Return, for each key, how many of its trigrams occur in `text`."""
        postings = [
            self._postings[self._bucket_starts[bucket] : self._bucket_starts[bucket + 1]]
            for bucket in set(_hash_trigrams(expand_key(text)).tolist())
        ]
        key_indexes = np.concatenate([self._postings[:0], *postings])
        return np.bincount(key_indexes, minlength=len(self.trigram_counts))


def _hash_trigrams(text: str) -> NDArray[np.uint16]:
    code_points = np.frombuffer(text.encode("utf-32-le"), dtype=np.uint32)
    hashes = code_points[:-2] * HASH_MULTIPLIER
    hashes = (hashes + code_points[1:-1]) * HASH_MULTIPLIER
    hashes = (hashes + code_points[2:]) * HASH_MULTIPLIER
    return (hashes >> (32 - BUCKET_BITS)).astype(np.uint16)
