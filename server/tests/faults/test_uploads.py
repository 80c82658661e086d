import struct

import pytest
from PIL import Image
from PIL.PngImagePlugin import MAX_TEXT_CHUNK, PngInfo

from dewcode.recognition.photo import MAX_PHOTO_BYTES
from tests.faults.final_state import FinalState, read_final_state
from tests.support.photos import create_blank_photo, encode_photo
from tests.support.replies import read_error

JPEG_FRAME_MARKER = b"\xff\xc0"
JPEG_SIZE_OFFSET = 5

INVALID_PHOTOS = {
    "empty": b"",
    "text": b"Aqua, Glycerin",
    "GIF": create_blank_photo("GIF"),
    "truncated JPEG": create_blank_photo("JPEG", (512, 512))[:-500],
    "truncated PNG": create_blank_photo("PNG", (512, 512))[:-100],
    "truncated WebP": create_blank_photo("WEBP", (512, 512))[:-100],
}


def create_jpeg_with_declared_size(side):
    photo = bytearray(create_blank_photo())
    struct.pack_into(">HH", photo, photo.index(JPEG_FRAME_MARKER) + JPEG_SIZE_OFFSET, side, side)
    return bytes(photo)


def create_png_with_large_comment():
    metadata = PngInfo()
    metadata.add_text("Comment", "a" * 2 * MAX_TEXT_CHUNK, zip=True)
    return encode_photo(Image.new("L", (64, 64)), "PNG", pnginfo=metadata)


@pytest.mark.parametrize("description", INVALID_PHOTOS)
def test_invalid_photo_returns_422(user, pipeline, description):
    response = user.post_photos([INVALID_PHOTOS[description]])

    assert read_error(response) == (422, "invalid_photo")
    assert read_final_state(pipeline) == FinalState()


def test_png_whose_metadata_is_too_large_to_decompress_returns_422(user):
    assert read_error(user.post_photos([create_png_with_large_comment()])) == (422, "invalid_photo")


def test_valid_photo_is_not_stored_with_an_invalid_one(user, pipeline):
    user.post_photos([create_blank_photo(), b""])

    assert read_final_state(pipeline) == FinalState()


def test_photo_over_the_byte_limit_returns_413(user, pipeline):
    response = user.post_photos([create_blank_photo().ljust(MAX_PHOTO_BYTES + 1)])

    assert read_error(response) == (413, "photo_too_large")
    assert read_final_state(pipeline) == FinalState()


@pytest.mark.parametrize("side", [5001, 65_000])
def test_photo_over_the_pixel_limit_returns_413(user, pipeline, side):
    response = user.post_photos([create_jpeg_with_declared_size(side)])

    assert read_error(response) == (413, "photo_too_large")
    assert read_final_state(pipeline) == FinalState()


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        ("image/jpeg", b"photo"),
        ("multipart/form-data", b"photo"),
        ("multipart/form-data; boundary=part", b"photo"),
        ("multipart/form-data; boundary=part", b"--part\r\nno header\r\n\r\n"),
        (f"multipart/form-data; boundary={'a' * 1000}", b"photo"),
    ],
    ids=["not a form", "no boundary", "no part", "malformed part", "long boundary"],
)
def test_malformed_form_returns_422(user, content_type, body):
    response = user.post("/analyses", content=body, headers={"Content-Type": content_type})

    assert read_error(response) == (422, "invalid_request")
