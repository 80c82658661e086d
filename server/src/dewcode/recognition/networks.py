"""PaddleOCR's detection and recognition networks on ONNX Runtime."""

import math
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import onnxruntime
from cv2.typing import MatLike
from numpy.typing import NDArray

from dewcode.recognition.contrast import normalize_contrast

# The detection network requires both input sides to be multiples of its stride.
DETECTION_STRIDE = 32
# About two line heights at the scales that detection runs at.
CONTRAST_WINDOW_SIZE = 45
CROP_HEIGHT = 48
# The recognition network outputs one frame for this many columns of a crop.
FRAME_WIDTH = 8
CTC_BLANK_INDEX = 0


class ModelNotFoundError(FileNotFoundError):
    """A network's ONNX file is missing."""


@dataclass(frozen=True, slots=True)
class Character:
    text: str
    # The horizontal position in the image that the crop was sampled from.
    x: float
    probability: float


class TextDetector:
    def __init__(self, model_path: Path, thread_count: int) -> None:
        self._session = _create_session(model_path, thread_count)

    def detect_text(self, image: MatLike, max_scale: float, max_pixel_count: int) -> MatLike:
        """Return the probability map of line cores, at the largest size within both limits."""
        scale = min(max_scale, math.sqrt(max_pixel_count / math.prod(image.shape[:2])))
        height, width = (
            max(1, round(side * scale / DETECTION_STRIDE)) * DETECTION_STRIDE
            for side in image.shape[:2]
        )
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        resized_image = cv2.resize(image, (width, height), interpolation=interpolation)
        normalized_image = normalize_contrast(resized_image, CONTRAST_WINDOW_SIZE)
        return _run_network(self._session, normalized_image).reshape(height, width)


class TextRecognizer:
    def __init__(self, model_path: Path, thread_count: int) -> None:
        self._session = _create_session(model_path, thread_count)
        characters = self._session.get_modelmeta().custom_metadata_map["character"].splitlines()
        self._alphabet = ["", *characters, " "]

    def read_characters(self, crop: MatLike, column_xs: NDArray[np.float64]) -> list[Character]:
        """Read a straight line, CROP_HEIGHT pixels high, whose columns lie at `column_xs`."""
        probabilities = _run_network(self._session, crop)
        # Greedy CTC decoding: the best class of each frame, without repeats and blanks.
        class_indices = probabilities.argmax(axis=1)
        is_new_class = np.diff(class_indices, prepend=CTC_BLANK_INDEX) != 0
        return [
            Character(
                text=self._alphabet[class_indices[frame_index]],
                x=float(column_xs[frame_index * FRAME_WIDTH]),
                probability=float(probabilities[frame_index, class_indices[frame_index]]),
            )
            for frame_index in np.flatnonzero(is_new_class & (class_indices != CTC_BLANK_INDEX))
        ]


def _create_session(model_path: Path, thread_count: int) -> onnxruntime.InferenceSession:
    if not model_path.is_file():
        raise ModelNotFoundError(
            f"OCR_MODEL_DIRECTORY ({model_path.parent}) has no file {model_path.name}"
        )
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    # Every input has a new shape, so cached memory patterns would only accumulate.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])


def _run_network(session: onnxruntime.InferenceSession, image: MatLike) -> NDArray[np.float32]:
    # Both networks take BGR planes with values from -1 to 1.
    batch = cv2.dnn.blobFromImage(image, scalefactor=1 / 127.5, mean=(127.5,) * 3, swapRB=True)
    outputs = session.run(None, {session.get_inputs()[0].name: batch})
    return np.asarray(outputs[0][0], dtype=np.float32)
