"""Resamples an image along a centre line into a straight crop for the recognition network."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from dewcode.recognition.lines import POINT_SPACING, TextLine, select_interpolation
from dewcode.recognition.networks import CROP_HEIGHT, FRAME_WIDTH
from dewcode.recognition.pitch import PitchEstimator

# In line heights.
END_PADDING = 0.6
MAX_CROP_WIDTH = 6000
MAX_OVERSAMPLING = 3
COLUMNS_PER_POINT = 8
# Relative to the line's highest contrast.
MIN_PRINT_CONTRAST = 0.3


def calculate_column_xs(
    line: TextLine, pitch_estimator: PitchEstimator, frames_per_character: float
) -> NDArray[np.float64]:
    """Return the x of each crop column, spaced so that all characters come out equally wide."""
    padding = END_PADDING * line.height
    xs = np.linspace(line.left - padding, line.right + padding, math.ceil(line.length) + 2)
    pitches = pitch_estimator.estimate_pitches(line, (xs[:-1] + xs[1:]) / 2)
    character_offsets = np.cumulative_sum(np.diff(xs) / pitches, include_initial=True)
    character_count = character_offsets[-1]
    crop_width = round(character_count * frames_per_character * FRAME_WIDTH)
    crop_width = min(max(crop_width, CROP_HEIGHT), MAX_CROP_WIDTH)
    return np.interp(np.linspace(0, character_count, crop_width), character_offsets, xs)


def sample_crop(image: MatLike, line: TextLine, column_xs: NDArray[np.float64]) -> MatLike:
    """Return the band around `line`, CROP_HEIGHT pixels high, with a column at each x."""
    # cv2.remap does not average, so large print is sampled densely and then reduced.
    oversampling = min(math.ceil(line.height / CROP_HEIGHT), MAX_OVERSAMPLING)
    row_offsets = np.linspace(-0.5, 0.5, CROP_HEIGHT)[:, None] * line.height
    xs, ys = np.broadcast_arrays(column_xs, np.interp(column_xs, line.xs, line.ys) + row_offsets)
    # A pixel's centre lies half a pixel past its index.
    sample_points = (np.dstack([xs, ys]) - 0.5).astype(np.float32)
    sample_points = cv2.resize(sample_points, None, fx=oversampling, fy=oversampling)
    band = cv2.remap(
        image,
        sample_points[..., 0],
        sample_points[..., 1],
        select_interpolation(line.height),
        borderMode=cv2.BORDER_REPLICATE,
    )
    return cv2.resize(band, (len(column_xs), CROP_HEIGHT), interpolation=cv2.INTER_AREA)


def find_printed_xs(image: MatLike, line: TextLine) -> NDArray[np.float64]:
    """Return the points of `line` that lie on print, and not in a wide space."""
    offsets = np.linspace(-0.5, 0.5, COLUMNS_PER_POINT) * POINT_SPACING * line.height
    crop = sample_crop(image, line, np.add.outer(line.xs, offsets).ravel())
    core = crop[CROP_HEIGHT // 3 : -CROP_HEIGHT // 3].astype(np.float32)
    patches = core.reshape(len(core), len(line.xs), COLUMNS_PER_POINT, -1)
    contrasts = patches.std(axis=(0, 2)).max(axis=1)
    return np.extract(contrasts > MIN_PRINT_CONTRAST * contrasts.max(), line.xs)
