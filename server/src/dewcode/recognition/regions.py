"""Finds the text in a photo, and returns it cropped, level and flat."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from dewcode.recognition.curvature import flatten_image
from dewcode.recognition.lines import CORE_THRESHOLD, MIN_CORE_WIDTH, trace_lines

# In core thicknesses. A shorter core has no reliable direction.
MIN_ELONGATION = 5
# Less text than this across the main direction is a batch code or a barcode, not a list.
MIN_CROSSWISE_ELONGATION = 100
# The horizontal margin is wide because the faint ends of lines are often not detected.
REGION_MARGINS = (40, 12)
# An ingredient list is usually among the smallest print of a label.
SMALL_PRINT_QUANTILE = 0.3
# Rotation blurs, so a smaller skew is left to flattening.
MIN_SKEW_DEGREES = 2


@dataclass(frozen=True, slots=True, eq=False)
class TextRegion:
    """An image whose lines are horizontal, though possibly upside down."""

    image: MatLike
    # Of the small print, in pixels of `image`.
    core_thickness: float


@dataclass(frozen=True, slots=True, eq=False)
class _Core:
    corners: MatLike
    angle_radians: float
    thickness: float
    elongation: float


def find_text_regions(image: MatLike, probability_map: MatLike) -> list[TextRegion]:
    """Return a region for the main text direction, and one for any text printed across it."""
    cores = _measure_cores(probability_map, image.shape)
    if not cores:
        return []
    long_cores = [core for core in cores if core.elongation >= MIN_ELONGATION] or cores
    main_angle = _calculate_mean_angle(long_cores)
    crosswise_cores = [
        core for core in long_cores if math.cos(2 * (core.angle_radians - main_angle)) < 0
    ]
    core_groups = [[core for core in cores if core not in crosswise_cores]]
    if sum(core.elongation for core in crosswise_cores) >= MIN_CROSSWISE_ELONGATION:
        core_groups.append(crosswise_cores)
    return [_extract_region(image, probability_map, group) for group in core_groups]


def _measure_cores(probability_map: MatLike, image_shape: tuple[int, ...]) -> list[_Core]:
    pixel_size = np.divide(image_shape[:2], probability_map.shape)[::-1]
    mask = (probability_map > CORE_THRESHOLD).astype(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return [
        _measure_core(((contour + 0.5) * pixel_size).astype(np.float32), pixel_size.mean())
        for contour in contours
        if cv2.arcLength(contour, closed=True) > 2 * MIN_CORE_WIDTH
    ]


def _measure_core(contour: MatLike, pixel_size: float) -> _Core:
    corners = cv2.boxPoints(cv2.minAreaRect(contour))
    side_x, side_y = max(np.diff(corners, axis=0).tolist(), key=lambda side: math.hypot(*side))
    # A contour runs through the centres of the outer pixels, so it is one pixel too small.
    length = math.hypot(side_x, side_y) + pixel_size
    thickness = 2 * cv2.contourArea(contour) / cv2.arcLength(contour, closed=True) + pixel_size
    return _Core(corners, math.atan2(side_y, side_x), thickness, length / thickness)


def _calculate_mean_angle(cores: Sequence[_Core]) -> float:
    # Doubling the angles makes opposite directions equal.
    direction = sum(core.elongation * np.exp(2j * core.angle_radians) for core in cores)
    return float(np.angle(direction)) / 2


def _extract_region(image: MatLike, probability_map: MatLike, cores: Sequence[_Core]) -> TextRegion:
    long_cores = [core for core in cores if core.elongation >= MIN_ELONGATION] or cores
    core_thickness = float(
        np.quantile(
            [core.thickness for core in long_cores],
            SMALL_PRINT_QUANTILE,
            weights=[core.elongation for core in long_cores],
            method="inverted_cdf",
        )
    )
    transform = _create_rotation(math.degrees(_calculate_mean_angle(long_cores)))
    left, top, width, height = _calculate_bounds(image.shape, cores, transform, core_thickness)
    transform[:, 2] = (-left, -top)
    level_image = cv2.warpAffine(
        image, transform, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    # The map keeps its own, lower resolution.
    scale = max(probability_map.shape) / max(image.shape[:2])
    scale_y, scale_x = np.divide(image.shape[:2], probability_map.shape)
    level_map = cv2.warpAffine(
        probability_map,
        scale * transform * (scale_x, scale_y, 1),
        (math.ceil(width * scale), math.ceil(height * scale)),
    )
    lines = trace_lines(level_map, level_image.shape)
    return TextRegion(flatten_image(level_image, lines), core_thickness)


def _create_rotation(angle_degrees: float) -> MatLike:
    skew_degrees = math.remainder(angle_degrees, 90)
    if abs(skew_degrees) < MIN_SKEW_DEGREES:
        angle_degrees -= skew_degrees
    return cv2.getRotationMatrix2D((0, 0), angle_degrees, 1)


def _calculate_bounds(
    image_shape: tuple[int, ...], cores: Sequence[_Core], rotation: MatLike, core_thickness: float
) -> tuple[int, int, int, int]:
    """Return left, top, width and height of the rotated `cores` with margins, within the image."""
    height, width = image_shape[:2]
    image_corners = np.array([(0, 0), (width, 0), (0, height), (width, height)]) @ rotation[:, :2].T
    text_corners = np.concatenate([core.corners for core in cores]) @ rotation[:, :2].T
    margins = np.multiply(REGION_MARGINS, core_thickness)
    left, top = np.maximum(text_corners.min(axis=0) - margins, image_corners.min(axis=0))
    right, bottom = np.minimum(text_corners.max(axis=0) + margins, image_corners.max(axis=0))
    return round(left), round(top), math.ceil(right - left), math.ceil(bottom - top)
