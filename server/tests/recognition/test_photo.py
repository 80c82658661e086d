import subprocess
import sys

import pytest
from PIL import ExifTags, Image, ImageOps

from dewcode.recognition.photo import (
    MAX_DECODED_SIDE,
    MAX_PHOTO_BYTES,
    PHOTO_FORMATS,
    InvalidPhotoError,
    PhotoTooLargeError,
    decode_photo,
    validate_photo,
)
from tests.recognition.images import draw_label, encode_image


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
def test_complete_photo_is_valid(image_format):
    assert validate_photo(encode_image(draw_label("Aqua"), image_format)) is None


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
def test_truncated_photo_is_invalid(image_format):
    photo = encode_image(draw_label("Aqua"), image_format)

    with pytest.raises(InvalidPhotoError):
        validate_photo(photo[: len(photo) // 2])


@pytest.mark.parametrize(
    "photo",
    [b"", b"Aqua, Glycerin", encode_image(Image.new("L", (8, 8)), "GIF")],
    ids=["empty", "text", "gif"],
)
def test_other_bytes_are_invalid(photo):
    with pytest.raises(InvalidPhotoError):
        validate_photo(photo)


def test_photo_over_the_byte_limit_is_too_large():
    with pytest.raises(PhotoTooLargeError, match="MAX_PHOTO_BYTES"):
        validate_photo(bytes(MAX_PHOTO_BYTES + 1))


@pytest.mark.parametrize("size", [(5001, 5000), (14000, 14000)])
def test_pixel_count_is_checked_before_decoding(size):
    header = encode_image(Image.new("1", size))[:100]

    with pytest.raises(PhotoTooLargeError, match="MAX_PIXEL_COUNT"):
        validate_photo(header)


@pytest.mark.parametrize(
    ("image", "image_format"),
    [
        pytest.param(Image.new("L", (8, 8), 102), "JPEG", id="greyscale"),
        pytest.param(Image.new("CMYK", (8, 8), (0, 0, 0, 153)), "JPEG", id="cmyk"),
        pytest.param(Image.new("I;16", (8, 8), 102 * 257), "PNG", id="16-bit"),
        pytest.param(Image.new("P", (8, 8), (102, 102, 102)), "PNG", id="palette"),
        pytest.param(Image.new("LA", (8, 8), (102, 255)), "PNG", id="alpha"),
    ],
)
def test_every_colour_mode_decodes_to_the_same_rgb_value(image, image_format):
    decoded_image = decode_photo(encode_image(image, image_format))

    assert decoded_image.getpixel((0, 0)) == (102, 102, 102)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied(orientation):
    image = Image.frombytes("RGB", (3, 2), bytes(range(18)))
    image.getexif()[ExifTags.Base.Orientation] = orientation

    decoded_image = decode_photo(encode_image(image, exif=image.getexif()))

    assert decoded_image.tobytes() == ImageOps.exif_transpose(image).tobytes()


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
def test_damaged_exif_is_ignored(image_format):
    photo = encode_image(Image.new("RGB", (3, 2)), image_format, exif=b"Exif\0\0not a TIFF header")

    assert decode_photo(photo).size == (3, 2)


@pytest.mark.parametrize("mode", ["L", "I;16", "P", "RGBA"])
def test_large_photo_is_reduced(mode):
    photo = encode_image(Image.new(mode, (2 * MAX_DECODED_SIDE, 200)))

    assert decode_photo(photo).size == (MAX_DECODED_SIDE, 100)


def test_validation_imports_neither_onnxruntime_nor_opencv():
    script = "import sys, dewcode.recognition.photo; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"onnxruntime", "cv2"}.isdisjoint(module_names)
