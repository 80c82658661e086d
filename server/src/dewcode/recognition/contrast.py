"""Evens out shadows, glare and faint print."""

import cv2
import numpy as np
from cv2.typing import MatLike

# In 8-bit grey levels.
OUTPUT_MEAN = 128
OUTPUT_DEVIATION = 55
# Limits the gain, so that the noise of a blank area is not amplified into text.
NOISE_DEVIATION = 5


def normalize_contrast(image: MatLike, window_size: int) -> MatLike:
    """Give every square of `window_size` pixels the same mean and standard deviation."""
    window = (window_size, window_size)
    pixels = image.astype(np.float32)
    differences = pixels - cv2.blur(pixels, window)
    # One gain for all channels keeps print that differs from its background only in hue.
    variances = cv2.blur(cv2.cvtColor(np.square(differences), cv2.COLOR_RGB2GRAY), window)
    gains = OUTPUT_DEVIATION / np.sqrt(variances + NOISE_DEVIATION**2)
    return np.asarray((OUTPUT_MEAN + differences * gains[..., None]).clip(0, 255), dtype=np.uint8)
