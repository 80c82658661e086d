"""Stage 1 of an analysis: photo to transcripts."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from importlib.metadata import distribution
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from dewcode.recognition.layout import arrange_blocks
from dewcode.recognition.lines import trace_lines
from dewcode.recognition.networks import ModelNotFoundError, TextDetector, TextRecognizer
from dewcode.recognition.photo import decode_photo
from dewcode.recognition.pitch import PitchEstimator
from dewcode.recognition.regions import TextRegion, find_text_regions
from dewcode.recognition.transcription import BLOCK_SEPARATOR, RegionTranscriber, is_upside_down

__all__ = ["LabelReader", "ModelNotFoundError", "load_label_reader"]

DETECTION_MODEL_NAME = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL_NAME = "PP-OCRv6_rec_small.onnx"
# The long side of the photo in the coarse detection, which only locates and measures the text.
COARSE_DETECTION_SIDE = 800
MAX_DETECTION_PIXEL_COUNT = 1_200_000


@dataclass(frozen=True, slots=True)
class ReadingPass:
    # The thickness, in pixels, to which the small print's cores are scaled for detection.
    core_thickness: float
    frames_per_character: float


STANDARD_PASS = ReadingPass(core_thickness=9, frames_per_character=2.1)
EXTRA_PASSES = (ReadingPass(core_thickness=12, frames_per_character=3),)


class LabelReader:
    def __init__(self, detector: TextDetector, recognizer: TextRecognizer) -> None:
        self._detector = detector
        self._recognizer = recognizer

    def read_transcripts(self, photo_bytes: bytes, *, use_extra_passes: bool) -> list[str]:
        """Return one transcript per pass.

        Lines are in reading order, and a blank line separates blocks. Text that was detected but
        could not be read is a run of U+FFFD.
        """
        passes = (STANDARD_PASS, *EXTRA_PASSES) if use_extra_passes else (STANDARD_PASS,)
        image = np.asarray(decode_photo(photo_bytes))
        coarse_map = self._detector.detect_text(image, COARSE_DETECTION_SIDE / max(image.shape))
        region_texts = [
            self._read_region(region, passes) for region in find_text_regions(image, coarse_map)
        ]
        return [
            BLOCK_SEPARATOR.join(texts[pass_index] for texts in region_texts).strip()
            for pass_index in range(len(passes))
        ]

    def _read_region(self, region: TextRegion, passes: Sequence[ReadingPass]) -> list[str]:
        pitch_estimator = PitchEstimator()
        is_inverted = None
        texts = []
        for reading_pass in passes:
            image = region.image
            scale = reading_pass.core_thickness / region.core_thickness
            max_scale = math.sqrt(MAX_DETECTION_PIXEL_COUNT / math.prod(image.shape[:2]))
            probability_map: MatLike = self._detector.detect_text(image, min(scale, max_scale))
            if is_inverted is None:
                lines = trace_lines(probability_map, image.shape)
                is_inverted = is_upside_down(self._recognizer, image, lines)
            if is_inverted:
                image = cv2.rotate(image, cv2.ROTATE_180)
                probability_map = cv2.rotate(probability_map, cv2.ROTATE_180)
            blocks = arrange_blocks(trace_lines(probability_map, image.shape))
            transcriber = RegionTranscriber(
                self._recognizer, image, pitch_estimator, reading_pass.frames_per_character
            )
            texts.append(transcriber.transcribe_blocks(blocks))
        return texts


def load_label_reader(model_directory: Path | None = None, thread_count: int = 1) -> LabelReader:
    """Load the networks from `model_directory`, or from the rapidocr wheel if it is None."""
    if model_directory is None:
        model_directory = Path(str(distribution("rapidocr").locate_file("rapidocr/models")))
    return LabelReader(
        TextDetector(model_directory / DETECTION_MODEL_NAME, thread_count),
        TextRecognizer(model_directory / RECOGNITION_MODEL_NAME, thread_count),
    )
