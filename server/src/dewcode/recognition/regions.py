"""Finds the text in a photo, and returns it cropped, level and flat."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from dewcode.recognition.curvature import flatten_image
from dewcode.recognition.lines import (
    CORE_THRESHOLD,
    LINE_HEIGHT_PER_THICKNESS,
    MIN_CORE_WIDTH,
    select_interpolation,
    trace_lines,
)
from dewcode.recognition.networks import TextDetector

# In pixels. No legible line fits into a narrower photo.
MIN_PHOTO_SIDE = 12
MAX_ENLARGEMENT = 2
# Cores cover about a quarter of a close-up. Far less suggests print too small to resolve, so
# detection is repeated at a higher resolution.
MIN_LINE_COVERAGE = 0.06
SMALL_PRINT_PIXEL_COUNT = 900_000
# Text within this share of the photo's area belongs to a distant product, and is magnified.
MAX_DISTANT_AREA_SHARE = 0.4
# Shares of the photo's long side. A thicker core may be a paragraph whose lines have merged.
CROP_MARGIN_SHARE = 0.1
MAX_CORE_THICKNESS_SHARE = 0.055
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
    coarse_map: MatLike
    # 0 where levelling has padded `image` beyond the edge of the photo.
    photo_mask: MatLike
    # Of the small print, in pixels of `image`.
    core_thickness: float


@dataclass(frozen=True, slots=True, eq=False)
class _Core:
    corners: MatLike
    angle_radians: float
    thickness: float
    length: float

    @property
    def elongation(self) -> float:
        return self.length / self.thickness


def find_text_regions(detector: TextDetector, image: MatLike, pixel_count: int) -> list[TextRegion]:
    """Return a region for the main text direction, and one for any text printed across it.

    The text is located in a copy of `image` with about `pixel_count` pixels.
    """
    if min(image.shape[:2]) < MIN_PHOTO_SIDE:
        return []
    probability_map = detector.detect_text(image, MAX_ENLARGEMENT, pixel_count)
    cores = _measure_cores(probability_map, image.shape)
    if _calculate_line_coverage(cores, image.shape) < MIN_LINE_COVERAGE:
        image, probability_map = _detect_small_print(detector, image)
        cores = _measure_cores(probability_map, image.shape)
    return [_extract_region(image, probability_map, group) for group in _group_by_direction(cores)]


def _calculate_line_coverage(cores: Sequence[_Core], image_shape: tuple[int, ...]) -> float:
    max_thickness = MAX_CORE_THICKNESS_SHARE * max(image_shape)
    line_cores = [core for core in _select_long_cores(cores) if core.thickness <= max_thickness]
    return sum(core.length * core.thickness for core in line_cores) / math.prod(image_shape[:2])


def _detect_small_print(detector: TextDetector, image: MatLike) -> tuple[MatLike, MatLike]:
    """Return `image`, cropped if its text is distant, and the probability map of that image."""
    probability_map = detector.detect_text(image, MAX_ENLARGEMENT, SMALL_PRINT_PIXEL_COUNT)
    text_image = _crop_to_cores(image, _measure_cores(probability_map, image.shape))
    if text_image.size > MAX_DISTANT_AREA_SHARE * image.size:
        return image, probability_map
    return text_image, detector.detect_text(text_image, MAX_ENLARGEMENT, SMALL_PRINT_PIXEL_COUNT)


def _crop_to_cores(image: MatLike, cores: Sequence[_Core]) -> MatLike:
    if not cores:
        return image
    left, top, width, height = cv2.boundingRect(np.concatenate([core.corners for core in cores]))
    margin = round(CROP_MARGIN_SHARE * max(image.shape))
    return image[
        max(0, top - margin) : top + height + margin, max(0, left - margin) : left + width + margin
    ]


def _group_by_direction(cores: Sequence[_Core]) -> list[list[_Core]]:
    if not cores:
        return []
    long_cores = _select_long_cores(cores) or cores
    main_angle = _calculate_mean_angle(long_cores)
    crosswise_cores = [
        core for core in long_cores if math.cos(2 * (core.angle_radians - main_angle)) < 0
    ]
    core_groups = [[core for core in cores if core not in crosswise_cores]]
    if sum(core.elongation for core in crosswise_cores) >= MIN_CROSSWISE_ELONGATION:
        core_groups.append(crosswise_cores)
    return core_groups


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
    return _Core(corners, math.atan2(side_y, side_x), thickness, length)


def _select_long_cores(cores: Sequence[_Core]) -> list[_Core]:
    return [core for core in cores if core.elongation >= MIN_ELONGATION]


def _calculate_mean_angle(cores: Sequence[_Core]) -> float:
    # Doubling the angles makes opposite directions equal.
    direction = sum(core.elongation * np.exp(2j * core.angle_radians) for core in cores)
    return float(np.angle(direction)) / 2


def _extract_region(image: MatLike, probability_map: MatLike, cores: Sequence[_Core]) -> TextRegion:
    long_cores = _select_long_cores(cores) or cores
    core_thickness = float(
        np.quantile(
            [core.thickness for core in long_cores],
            SMALL_PRINT_QUANTILE,
            weights=[core.length for core in long_cores],
            method="inverted_cdf",
        )
    )
    transform = _create_rotation(math.degrees(_calculate_mean_angle(long_cores)))
    left, top, width, height = _calculate_bounds(image.shape, cores, transform, core_thickness)
    transform[:, 2] = (-left, -top)
    # The map is a fourth channel, so that it is warped exactly as the image is.
    map_channel = cv2.resize(cv2.convertScaleAbs(probability_map, alpha=255), image.shape[1::-1])
    layers = cv2.merge([image, map_channel])
    interpolation = select_interpolation(core_thickness * LINE_HEIGHT_PER_THICKNESS)
    # A replicated border would draw out cut letters into stripes, which suppress detection.
    border_color = cv2.mean(image)
    layers = cv2.warpAffine(
        layers, transform, (width, height), flags=interpolation, borderValue=border_color
    )
    map_scale = max(probability_map.shape) / max(image.shape)
    lines = trace_lines(_extract_map(layers, map_scale), layers.shape)
    layers = flatten_image(layers, lines, border_color)
    photo_mask = cv2.warpAffine(np.ones_like(map_channel), transform, (width, height))
    return TextRegion(
        image=cv2.cvtColor(layers, cv2.COLOR_RGBA2RGB),
        coarse_map=_extract_map(layers, map_scale),
        photo_mask=flatten_image(photo_mask, lines, border_color=0),
        core_thickness=core_thickness,
    )


def _extract_map(layers: MatLike, scale: float) -> MatLike:
    height, width = (math.ceil(side * scale) for side in layers.shape[:2])
    return cv2.resize(layers[..., 3], (width, height)) / np.float32(255)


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
