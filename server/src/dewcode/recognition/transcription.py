"""Turns the lines of a level image into text."""

from collections.abc import Sequence
from statistics import fmean

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from dewcode.recognition.crops import calculate_column_xs, find_printed_xs, sample_crop
from dewcode.recognition.layout import TextBlock
from dewcode.recognition.lines import TextLine
from dewcode.recognition.networks import CROP_HEIGHT, Character, TextRecognizer
from dewcode.recognition.pitch import PitchEstimator

UNREADABLE_CHARACTER = "\N{REPLACEMENT CHARACTER}"
MIN_LINE_CONFIDENCE = 0.65
# In points of a centre line, each of which stands for about one character.
MIN_UNREADABLE_COUNT = 6
# A line is read again if its measured pitch calls for a crop this much wider.
REREAD_WIDTH_RATIO = 1.2
# About 6,000 characters. It bounds the time that a page of dense text takes.
MAX_TOTAL_CROP_WIDTH = 100_000

ORIENTATION_SAMPLE_COUNT = 10
# In line heights.
ORIENTATION_SAMPLE_LENGTH = 4
CERTAIN_PROBABILITY = 0.95
DECISIVE_CHARACTER_COUNT = 6


def is_upside_down(recognizer: TextRecognizer, image: MatLike, lines: Sequence[TextLine]) -> bool:
    """Read samples of `lines` both ways, until one way has given clearly more characters."""
    long_lines = [line for line in lines if line.length >= ORIENTATION_SAMPLE_LENGTH] or lines
    # The samples are spread over the label, because parts of it may be in an unreadable script.
    samples = long_lines[:: 1 + len(long_lines) // ORIENTATION_SAMPLE_COUNT]
    upright_lead = 0
    for line in sorted(samples, key=lambda line: line.length, reverse=True):
        offsets = np.linspace(-0.5, 0.5, ORIENTATION_SAMPLE_LENGTH * CROP_HEIGHT)
        xs = (line.left + line.right) / 2 + offsets * ORIENTATION_SAMPLE_LENGTH * line.height
        crop = sample_crop(image, line, xs)
        inverted_crop = cv2.rotate(crop, cv2.ROTATE_180)
        upright_lead += _count_certain_letters(recognizer.read_characters(crop, xs))
        upright_lead -= _count_certain_letters(recognizer.read_characters(inverted_crop, xs))
        if abs(upright_lead) >= DECISIVE_CHARACTER_COUNT:
            break
    return upright_lead < 0


class RegionTranscriber:
    """Reads the lines of one image in one pass."""

    def __init__(
        self, recognizer: TextRecognizer, image: MatLike, frames_per_character: float
    ) -> None:
        self._recognizer = recognizer
        self._image = image
        self._pitch_estimator = PitchEstimator()
        self._frames_per_character = frames_per_character
        self._total_crop_width = 0

    def transcribe_block(self, block: TextBlock) -> str:
        return "\n".join(filter(None, map(self._transcribe_line, block)))

    def _transcribe_line(self, line: TextLine) -> str:
        characters: list[Character] = []
        crop_width = 0
        while self._total_crop_width < MAX_TOTAL_CROP_WIDTH:
            xs = calculate_column_xs(line, self._pitch_estimator, self._frames_per_character)
            if len(xs) < crop_width * REREAD_WIDTH_RATIO:
                break
            crop_width = len(xs)
            self._total_crop_width += crop_width
            reading = self._recognizer.read_characters(sample_crop(self._image, line, xs), xs)
            if not _is_legible(reading):
                break
            characters = reading
            self._pitch_estimator.add_line(line, characters)
        return _format_line(characters, find_printed_xs(self._image, line))


def _format_line(characters: Sequence[Character], printed_xs: NDArray[np.float64]) -> str:
    """Join `characters`, marking each run of `printed_xs` in which none was read."""
    point_indices = np.searchsorted(printed_xs, [character.x for character in characters])
    skipped_counts = np.diff(point_indices, prepend=0, append=len(printed_xs)).tolist()
    texts = [*(character.text for character in characters), ""]
    return "".join(
        UNREADABLE_CHARACTER * count + text if count >= MIN_UNREADABLE_COUNT else text
        for count, text in zip(skipped_counts, texts, strict=True)
    ).strip()


def _is_legible(characters: Sequence[Character]) -> bool:
    probabilities = [character.probability for character in characters if character.text.strip()]
    return bool(probabilities) and fmean(probabilities) >= MIN_LINE_CONFIDENCE


def _count_certain_letters(characters: Sequence[Character]) -> int:
    return sum(
        character.text.isalpha() and character.probability >= CERTAIN_PROBABILITY
        for character in characters
    )
