from unittest.mock import Mock

import numpy as np
import pytest

from dewcode.recognition.regions import find_text_regions

PHOTO_SIDE = 400


def create_detector(core_row_ranges):
    probability_map = np.zeros((PHOTO_SIDE, PHOTO_SIDE), np.float32)
    for top, bottom in core_row_ranges:
        probability_map[top:bottom, 20:-20] = 1
    return Mock(detect_text=Mock(return_value=probability_map))


@pytest.mark.parametrize(
    ("core_row_ranges", "expected_detection_count"),
    [
        pytest.param([(top, top + 8) for top in range(100, 300, 24)], 1, id="separate lines"),
        pytest.param([(100, 140), (260, 300)], 2, id="merged lines"),
    ],
)
def test_detection_is_repeated_only_for_merged_lines(core_row_ranges, expected_detection_count):
    detector = create_detector(core_row_ranges)
    image = np.zeros((PHOTO_SIDE, PHOTO_SIDE, 3), np.uint8)

    find_text_regions(detector, image, pixel_count=PHOTO_SIDE**2)

    assert detector.detect_text.call_count == expected_detection_count
