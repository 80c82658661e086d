"""Estimates the character pitch, the distance between neighbouring characters.

The recognition network drops characters that get fewer than about two frames each, as in
condensed type or at the edge of a bottle. More frames than that only cost time.
"""

import unicodedata
from collections.abc import Sequence
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from dewcode.recognition.lines import TextLine
from dewcode.recognition.networks import Character

# In line heights.
DEFAULT_PITCH = 0.36
MIN_PITCH = 0.14
MAX_PITCH = 0.5
MIN_GAP = 0.8
HORIZONTAL_BANDWIDTH = 2
VERTICAL_BANDWIDTH = 2.5
HEIGHT_BANDWIDTH = 0.35
# DEFAULT_PITCH has the weight of this many measurements at the same position.
DEFAULT_PITCH_WEIGHT = 1


class PitchEstimator:
    """Predicts the pitch along a line by kernel regression on the lines read so far."""

    def __init__(self) -> None:
        # The columns are x, y, line height and pitch, in pixels.
        self._measurements = np.empty((0, 4))

    def add_line(self, line: TextLine, characters: Sequence[Character]) -> None:
        xs = np.array([(first.x + second.x) / 2 for first, second in pairwise(characters)])
        pitches = np.array([_measure_pitch(*pair) for pair in pairwise(characters)])
        measurements = np.column_stack(
            [xs, np.interp(xs, line.xs, line.ys), np.full_like(xs, line.height), pitches]
        )
        # A longer distance is a gap in the text.
        is_contiguous = pitches < MIN_GAP * line.height
        self._measurements = np.concatenate([self._measurements, measurements[is_contiguous]])

    def estimate_pitches(self, line: TextLine, xs: NDArray[np.float64]) -> NDArray[np.float64]:
        """Return the pitch, in pixels, at each of `xs` on `line`."""
        measured_xs, measured_ys, heights, pitches = self._measurements.T / line.height
        weights = np.exp(
            -(((measured_xs - xs[:, None] / line.height) / HORIZONTAL_BANDWIDTH) ** 2)
            - ((measured_ys - line.ys.mean() / line.height) / VERTICAL_BANDWIDTH) ** 2
            - ((heights - 1) / HEIGHT_BANDWIDTH) ** 2
        )
        estimates = (weights @ pitches + DEFAULT_PITCH_WEIGHT * DEFAULT_PITCH) / (
            weights.sum(axis=1) + DEFAULT_PITCH_WEIGHT
        )
        return np.asarray(estimates.clip(MIN_PITCH, MAX_PITCH) * line.height)


def _measure_pitch(first: Character, second: Character) -> float:
    # A Chinese or Japanese character needs the frames of two Latin letters.
    is_wide = unicodedata.east_asian_width(first.text[0]) in "WF"
    return (second.x - first.x) / (2 if is_wide else 1)
