"""PaddleOCR's detection and recognition networks on ONNX Runtime."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import onnxruntime
from cv2.typing import MatLike
from numpy.typing import NDArray

# The detection network requires both input sides to be multiples of its stride.
DETECTION_STRIDE = 32
CROP_HEIGHT = 48
CTC_BLANK_INDEX = 0


class ModelNotFoundError(FileNotFoundError):
    """A network's ONNX file is missing."""


@dataclass(frozen=True, slots=True)
class LineReading:
    text: str
    # The mean probability of the characters of `text`; 0 if it is empty.
    confidence: float


class TextDetector:
    def __init__(self, model_path: Path, thread_count: int) -> None:
        self._session = _create_session(model_path, thread_count)

    def detect_text(self, image: MatLike, scale: float) -> NDArray[np.float32]:
        """Return each pixel's probability of being in a line's core, at about `scale`."""
        height, width = (
            max(1, round(side * scale / DETECTION_STRIDE)) * DETECTION_STRIDE
            for side in image.shape[:2]
        )
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        resized_image = cv2.resize(image, (width, height), interpolation=interpolation)
        return _run_network(self._session, resized_image).reshape(height, width)


class TextRecognizer:
    def __init__(self, model_path: Path, thread_count: int) -> None:
        self._session = _create_session(model_path, thread_count)
        characters = self._session.get_modelmeta().custom_metadata_map["character"].splitlines()
        self._alphabet = ["", *characters, " "]

    def read_crop(self, crop: MatLike) -> LineReading:
        """Read one straight line, CROP_HEIGHT pixels high, by greedy CTC decoding."""
        probabilities = _run_network(self._session, crop)
        class_indices = probabilities.argmax(axis=1)
        is_new_class = np.diff(class_indices, prepend=CTC_BLANK_INDEX) != 0
        frame_indices = np.flatnonzero(is_new_class & (class_indices != CTC_BLANK_INDEX))
        if frame_indices.size == 0:
            return LineReading("", 0.0)
        character_indices = class_indices[frame_indices]
        return LineReading(
            text="".join(self._alphabet[index] for index in character_indices).strip(),
            confidence=float(probabilities[frame_indices, character_indices].mean()),
        )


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
