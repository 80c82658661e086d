"""Validation and decoding of uploaded photos.

The API process imports this module, so it depends on neither ONNX Runtime nor OpenCV.
"""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from PIL import ExifTags, Image

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
# The app uploads 2,000 px; other clients' photos are reduced to bound the worker's memory.
MAX_DECODED_SIDE = 2400
DAMAGED_EXIF_ERRORS = (IndexError, OSError, SyntaxError, TypeError, ValueError, struct.error)
EXIF_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class InvalidPhotoError(Exception):
    """The bytes are not a complete photo in one of PHOTO_FORMATS."""


class PhotoTooLargeError(Exception):
    """The photo exceeds MAX_PHOTO_BYTES or MAX_PIXEL_COUNT."""


def validate_photo(photo_bytes: bytes) -> None:
    """Raise PhotoTooLargeError or InvalidPhotoError unless `decode_photo` would succeed."""
    with _open_photo(photo_bytes) as image:
        # Only decoding finds a truncated file. A JPEG decodes fastest at its smallest scale.
        image.draft(None, (1, 1))
        image.load()


def decode_photo(photo_bytes: bytes) -> Image.Image:
    """Return the photo as an upright RGB image with no side over MAX_DECODED_SIDE."""
    with _open_photo(photo_bytes) as image:
        # Pillow reduces indexed colours by dropping pixels, which breaks thin strokes.
        reduced_image = image.convert("RGBA") if image.mode in ("1", "P") else image
        reduced_image.thumbnail((MAX_DECODED_SIDE, MAX_DECODED_SIDE), reducing_gap=None)
        rgb_image = _convert_to_rgb(reduced_image)
        transposition = _read_transposition(image)
    return rgb_image if transposition is None else rgb_image.transpose(transposition)


@contextmanager
def _open_photo(photo_bytes: bytes) -> Iterator[Image.Image]:
    if len(photo_bytes) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(
            f"photo has {len(photo_bytes)} bytes; MAX_PHOTO_BYTES is {MAX_PHOTO_BYTES}"
        )
    try:
        with Image.open(BytesIO(photo_bytes), formats=PHOTO_FORMATS) as image:
            pixel_count = image.width * image.height
            if pixel_count > MAX_PIXEL_COUNT:
                raise PhotoTooLargeError(
                    f"photo has {pixel_count} pixels; MAX_PIXEL_COUNT is {MAX_PIXEL_COUNT}"
                )
            yield image
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"photo exceeds MAX_PIXEL_COUNT, {MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError("photo is not a complete JPEG, PNG or WebP file") from error


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    # ImageOps.exif_transpose also rewrites the metadata, which fails if any other tag is damaged.
    try:
        return EXIF_TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except DAMAGED_EXIF_ERRORS:
        return None


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256).convert("RGB")
    if image.has_transparency_data:
        rgba_image = image.convert("RGBA")
        # Both black and white text stay legible on grey.
        background = Image.new("RGB", image.size, "grey")
        background.paste(rgba_image, mask=rgba_image)
        return background
    return image.convert("RGB")
