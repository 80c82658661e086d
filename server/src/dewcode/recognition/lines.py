"""The centre lines of printed text, and straight crops along them."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.polynomial import Polynomial
from numpy.typing import NDArray

from dewcode.recognition.networks import CROP_HEIGHT

CORE_THRESHOLD = 0.3
MIN_CORE_WIDTH = 6


@dataclass(frozen=True, slots=True, eq=False)
class TextLine:
    """A centre line in photo pixels, from left to right, and the thickness of its core."""

    xs: NDArray[np.float64]
    ys: NDArray[np.float64]
    thickness: float

    @property
    def width(self) -> float:
        return float(self.xs[-1] - self.xs[0])


def is_text_vertical(probability_map: NDArray[np.float32]) -> bool:
    mask = probability_map > CORE_THRESHOLD
    return bool(np.count_nonzero(np.diff(mask, axis=1)) > np.count_nonzero(np.diff(mask, axis=0)))


def trace_lines(probability_map: NDArray[np.float32], image: MatLike) -> list[TextLine]:
    scale_y, scale_x = np.divide(image.shape[:2], probability_map.shape)
    mask = (probability_map > CORE_THRESHOLD).astype(np.uint8)
    count, labels, stats, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
    lines = []
    for label in range(1, count):
        left, top, width, height, _ = stats[label]
        if width < MIN_CORE_WIDTH:
            continue
        core = labels[top : top + height, left : left + width] == label
        thicknesses = core.sum(axis=0)
        thickness = float(np.median(thicknesses))
        xs = np.arange(width) + left + 0.5
        ys = np.arange(height) @ core / thicknesses + top + 0.5
        degree = 1 if width < 10 * thickness else 2 if width < 25 * thickness else 4
        ys = Polynomial.fit(xs, ys, degree)(xs)
        lines.append(TextLine(xs * scale_x, ys * scale_y, thickness * scale_y))
    return lines


def rectify_line(image: MatLike, line: TextLine, stretch: float = 1.0) -> MatLike:
    band_height = 2.0 * line.thickness
    step = band_height / CROP_HEIGHT
    xs = np.arange(line.xs[0] - line.thickness, line.xs[-1] + line.thickness, step / stretch)
    offsets = (np.arange(CROP_HEIGHT) - CROP_HEIGHT / 2) * step
    map_y = (np.interp(xs, line.xs, line.ys) + offsets[:, None]).astype(np.float32)
    map_x = np.tile(xs.astype(np.float32), (CROP_HEIGHT, 1))
    return cv2.remap(image, map_x, map_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
