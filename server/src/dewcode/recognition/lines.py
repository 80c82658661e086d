"""Traces the centre lines of text in the detection network's probability map."""

import math
from collections.abc import Iterator
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.polynomial import Polynomial
from numpy.typing import NDArray

# The network marks only a line's core, a strip of about a third of its height.
CORE_THRESHOLD = 0.3
# PaddleOCR's "unclip ratio", which restores a line's height from its core.
CORE_EXPANSION_RATIO = 1.7
LINE_HEIGHT_PER_THICKNESS = 1 + CORE_EXPANSION_RATIO
# In pixels of the photo.
SMALL_PRINT_LINE_HEIGHT = 36
# In pixels of the probability map.
MIN_CORE_WIDTH = 6
MIN_CORE_THICKNESS = 1.5
# A core with more vertical runs per column than this holds several lines that touch.
MAX_MEAN_RUN_COUNT = 1.1
# In line heights.
POINT_SPACING = 0.5
MIN_SLOPED_LENGTH = 2
LENGTH_PER_DEGREE = 4
MAX_DEGREE = 5

Window = tuple[slice, slice]


@dataclass(frozen=True, slots=True, eq=False)
class TextLine:
    """Points along the centre of a line or line fragment, from left to right, in pixels."""

    xs: NDArray[np.float64]
    ys: NDArray[np.float64]
    height: float

    @property
    def left(self) -> float:
        return float(self.xs[0])

    @property
    def right(self) -> float:
        return float(self.xs[-1])

    @property
    def length(self) -> float:
        """The width, in line heights."""
        return (self.right - self.left) / self.height


def trace_lines(probability_map: MatLike, image_shape: tuple[int, ...]) -> list[TextLine]:
    """Return a line for each core, in the coordinates of an image of `image_shape`."""
    scale_y, scale_x = np.divide(image_shape[:2], probability_map.shape)
    mask = (probability_map > CORE_THRESHOLD).astype(np.uint8)
    _separate_touching_cores(mask)
    lines = (_fit_line(window, core) for window, core in _find_cores(mask))
    return [TextLine(line.xs * scale_x, line.ys * scale_y, line.height * scale_y) for line in lines]


def select_interpolation(line_height: float) -> int:
    """Return the faster interpolation, unless its blur would damage print of `line_height`."""
    return cv2.INTER_CUBIC if line_height < SMALL_PRINT_LINE_HEIGHT else cv2.INTER_LINEAR


def fill_missed_cores(fine_map: MatLike, coarse_map: MatLike) -> MatLike:
    """Use `coarse_map` wherever `fine_map` has no line: the network can miss whole patches."""
    is_core = fine_map > CORE_THRESHOLD
    thickness = max(1, np.count_nonzero(is_core) // max(1, _count_runs(is_core).sum()))
    line_height = round(thickness * LINE_HEIGHT_PER_THICKNESS)
    has_line = cv2.dilate(fine_map, np.ones((line_height, thickness), np.uint8)) > CORE_THRESHOLD
    missed_cores = np.where(has_line, 0, cv2.resize(coarse_map, fine_map.shape[::-1]))
    # A paragraph that the coarse map shows as one patch leaves slivers between the lines.
    sliver_radius = thickness // 4
    sliver_kernel = np.ones((2 * sliver_radius + 1, 1), np.uint8)
    return cv2.max(fine_map, cv2.morphologyEx(missed_cores, cv2.MORPH_OPEN, sliver_kernel))


def _count_runs(mask: NDArray[np.bool_]) -> NDArray[np.intp]:
    """Return the number of vertical runs of set pixels in each column."""
    return np.asarray(np.count_nonzero(np.diff(mask, axis=0, prepend=False) & mask, axis=0))


def _find_cores(mask: NDArray[np.uint8]) -> Iterator[tuple[Window, NDArray[np.bool_]]]:
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
    for label, (left, top, width, height, area) in enumerate(statistics[1:].tolist(), start=1):
        if width >= MIN_CORE_WIDTH and MIN_CORE_THICKNESS <= area / width <= width:
            window = (slice(top, top + height), slice(left, left + width))
            yield window, labels[window] == label


def _separate_touching_cores(mask: NDArray[np.uint8]) -> None:
    """Clear the columns at which a core branches, so that each piece lies on one line."""
    for window, core in _find_cores(mask):
        run_counts = _count_runs(core)
        if run_counts.mean() > MAX_MEAN_RUN_COUNT:
            mask[window][core & (np.gradient(run_counts) != 0)] = 0


def _fit_line(window: Window, core: NDArray[np.bool_]) -> TextLine:
    row_centres, column_centres = (np.arange(axis.start, axis.stop) + 0.5 for axis in window)
    thicknesses = core.sum(axis=0)
    thickness = float(np.median(thicknesses))
    width = len(column_centres)
    height = thickness * (1 + CORE_EXPANSION_RATIO * width / (width + thickness))
    length = width / height
    degree = 0 if length < MIN_SLOPED_LENGTH else math.ceil(length / LENGTH_PER_DEGREE)
    curve = Polynomial.fit(
        column_centres, row_centres @ core / thicknesses, min(degree, MAX_DEGREE)
    )
    xs = np.linspace(column_centres[0], column_centres[-1], 2 + round(length / POINT_SPACING))
    return TextLine(xs, curve(xs), height)
