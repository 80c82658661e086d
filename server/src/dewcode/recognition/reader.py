"""Stage 1 of an analysis: photo to transcripts."""

from dataclasses import dataclass
from importlib.metadata import distribution
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from dewcode.recognition.cut_blocks import mark_cut_end
from dewcode.recognition.layout import arrange_blocks
from dewcode.recognition.lines import fill_missed_cores, trace_lines
from dewcode.recognition.networks import ModelNotFoundError, TextDetector, TextRecognizer
from dewcode.recognition.photo import decode_photo
from dewcode.recognition.regions import TextRegion, find_text_regions
from dewcode.recognition.transcription import RegionTranscriber, is_upside_down

__all__ = ["LabelReader", "ModelNotFoundError", "load_label_reader"]

DETECTION_MODEL_NAME = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL_NAME = "PP-OCRv6_rec_small.onnx"
MAX_DETECTION_PIXEL_COUNT = 1_100_000
BLOCK_SEPARATOR = "\n\n"


@dataclass(frozen=True, slots=True)
class ReadingPass:
    # The size of the first detection, which only locates the text and measures its shape.
    coarse_pixel_count: int
    # The thickness, in pixels, to which cores are scaled for the detection of the flat lines.
    core_thickness: int
    frames_per_character: float


STANDARD_PASS = ReadingPass(coarse_pixel_count=200_000, core_thickness=8, frames_per_character=2)
EXTRA_PASS = ReadingPass(coarse_pixel_count=400_000, core_thickness=11, frames_per_character=2.7)


class LabelReader:
    def __init__(self, detector: TextDetector, recognizer: TextRecognizer) -> None:
        self._detector = detector
        self._recognizer = recognizer

    def read_transcripts(self, photo_bytes: bytes, *, use_extra_passes: bool) -> list[str]:
        """Return one transcript per pass.

        Lines are in reading order, and a blank line separates blocks. Text that was detected but
        could not be read is a run of U+FFFD.
        """
        image = np.asarray(decode_photo(photo_bytes))
        passes = (STANDARD_PASS, EXTRA_PASS) if use_extra_passes else (STANDARD_PASS,)
        return [self._read_image(image, reading_pass) for reading_pass in passes]

    def _read_image(self, image: MatLike, reading_pass: ReadingPass) -> str:
        regions = find_text_regions(self._detector, image, reading_pass.coarse_pixel_count)
        texts = (text for region in regions for text in self._read_blocks(region, reading_pass))
        return BLOCK_SEPARATOR.join(filter(None, texts))

    def _read_blocks(self, region: TextRegion, reading_pass: ReadingPass) -> list[str]:
        image, photo_mask = region.image, region.photo_mask
        scale = reading_pass.core_thickness / region.core_thickness
        fine_map = self._detector.detect_text(image, scale, MAX_DETECTION_PIXEL_COUNT)
        probability_map = fill_missed_cores(fine_map, region.coarse_map)
        fragments = trace_lines(probability_map, image.shape)
        if is_upside_down(self._recognizer, image, fragments):
            image = cv2.rotate(image, cv2.ROTATE_180)
            photo_mask = cv2.rotate(photo_mask, cv2.ROTATE_180)
            fragments = trace_lines(cv2.rotate(probability_map, cv2.ROTATE_180), image.shape)
        transcriber = RegionTranscriber(self._recognizer, image, reading_pass.frames_per_character)
        return [
            mark_cut_end(transcriber.transcribe_block(block), block, photo_mask)
            for block in arrange_blocks(fragments)
        ]


def load_label_reader(model_directory: Path | None = None, thread_count: int = 1) -> LabelReader:
    """Load the networks from `model_directory`, or from the rapidocr wheel if it is None."""
    if model_directory is None:
        model_directory = Path(str(distribution("rapidocr").locate_file("rapidocr/models")))
    cv2.setNumThreads(thread_count)
    return LabelReader(
        TextDetector(model_directory / DETECTION_MODEL_NAME, thread_count),
        TextRecognizer(model_directory / RECOGNITION_MODEL_NAME, thread_count),
    )
