"""Unusual but valid photos, through the API and the real reader."""

from dataclasses import replace
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from dev.label_rendering import render_label
from dewcode.recognition.reader import load_label_reader
from tests.faults.final_state import ONE_CHARGED_RESULT, FinalState, read_final_state
from tests.support.photos import create_blank_photo, encode_photo
from tests.support.replies import list_ingredient_ids, read_json

LABEL_TEXT = "Ingredients: Aqua, Glycerin, Panthenol, Retinol"
EXPECTED_IDS = ["aqua", "glycerin", "panthenol", "retinol"]
ROTATE_CLOCKWISE_ORIENTATION = 6
MIRROR_ORIENTATION = 2


def encode_with_orientation(image, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_photo(image, "JPEG", exif=exif)


def encode_as_transparent_png(image):
    """Keep the text in the alpha channel alone, so that dropping that channel leaves black."""
    transparent_image = Image.new("RGB", image.size, "black")
    transparent_image.putalpha(ImageOps.invert(image.convert("L")))
    return encode_photo(transparent_image, "PNG")


ENCODERS = {
    "CMYK": lambda image: encode_photo(image.convert("CMYK"), "JPEG"),
    "greyscale": lambda image: encode_photo(image.convert("L"), "JPEG"),
    "transparent": encode_as_transparent_png,
    "EXIF-rotated": lambda image: encode_with_orientation(
        image.rotate(90, expand=True), ROTATE_CLOCKWISE_ORIENTATION
    ),
    "EXIF-mirrored": lambda image: encode_with_orientation(
        ImageOps.mirror(image), MIRROR_ORIENTATION
    ),
}


@pytest.fixture(scope="module")
def real_reader():
    return load_label_reader()


@pytest.fixture
def real_pipeline(pipeline, real_reader):
    return replace(pipeline, reader=real_reader)


@pytest.mark.parametrize("encoding", ENCODERS)
def test_label_is_read_in_any_encoding(user, real_pipeline, encoding):
    image = Image.open(BytesIO(render_label(LABEL_TEXT)))

    analysis_id = read_json(user.post_photos([ENCODERS[encoding](image)]))["id"]

    assert read_final_state(real_pipeline) == ONE_CHARGED_RESULT
    assert list_ingredient_ids(user.get_analysis(analysis_id)) == EXPECTED_IDS


@pytest.mark.parametrize("size", [(1, 1), (10_000, 1), (1, 10_000)], ids=str)
def test_photo_with_a_side_of_one_pixel_fails_with_no_ingredients(user, real_pipeline, size):
    user.post_photos([create_blank_photo(size=size)])

    assert read_final_state(real_pipeline) == FinalState({"no_ingredients": 1})
