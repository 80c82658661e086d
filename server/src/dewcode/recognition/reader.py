"""Stage 1 of an analysis: photo to transcripts."""

from importlib.metadata import distribution
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from dewcode.recognition.lines import TextLine, is_text_vertical, rectify_line, trace_lines
from dewcode.recognition.networks import ModelNotFoundError, TextDetector, TextRecognizer
from dewcode.recognition.photo import decode_photo

__all__ = ["LabelReader", "ModelNotFoundError", "load_label_reader"]

DETECTION_MODEL_NAME = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL_NAME = "PP-OCRv6_rec_small.onnx"
DETECTION_SIDE = 1280


class LabelReader:
    def __init__(self, detector: TextDetector, recognizer: TextRecognizer) -> None:
        self._detector = detector
        self._recognizer = recognizer

    def read_transcripts(self, photo_bytes: bytes, *, use_extra_passes: bool) -> list[str]:
        """Return one transcript per pass, with its lines in reading order."""
        image: MatLike = np.asarray(decode_photo(photo_bytes))
        probability_map = self._detector.detect_text(image, DETECTION_SIDE / max(image.shape))
        if is_text_vertical(probability_map):
            image = cv2.rotate(image, cv2.ROTATE_90_COUNTERCLOCKWISE)
            probability_map = np.rot90(probability_map)
        if self._is_upside_down(image, trace_lines(probability_map, image)):
            image = cv2.rotate(image, cv2.ROTATE_180)
            probability_map = np.rot90(probability_map, 2)
        lines = sorted(trace_lines(probability_map, image), key=lambda line: line.ys[0])
        return [
            "\n".join(
                self._recognizer.read_crop(rectify_line(image, line, stretch)).text
                for line in lines
            )
            for stretch in ((1.0, 1.5) if use_extra_passes else (1.0,))
        ]

    def _is_upside_down(self, image: MatLike, lines: list[TextLine]) -> bool:
        margin = 0.0
        for line in sorted(lines, key=lambda line: line.width)[-3:]:
            crop = rectify_line(image, line)[:, :320]
            margin += self._recognizer.read_crop(crop).confidence
            margin -= self._recognizer.read_crop(cv2.rotate(crop, cv2.ROTATE_180)).confidence
        return margin < 0


def load_label_reader(model_directory: Path | None = None, thread_count: int = 1) -> LabelReader:
    """Load the networks from `model_directory`, or from the rapidocr wheel if it is None."""
    if model_directory is None:
        model_directory = Path(str(distribution("rapidocr").locate_file("rapidocr/models")))
    return LabelReader(
        TextDetector(model_directory / DETECTION_MODEL_NAME, thread_count),
        TextRecognizer(model_directory / RECOGNITION_MODEL_NAME, thread_count),
    )
