import pytest
from PIL import Image

from dewcode.recognition.transcription import UNREADABLE_CHARACTER
from tests.recognition.images import draw_label, encode_image

FULL_LAST_LINE = "Aqua, Glycerin, Niacinamide,\nDimethicone, Retinol, Kaolin,"
SHORT_LAST_LINE = "Aqua, Glycerin, Niacinamide,\nDimethicone"


def draw_cropped_label(text, bottom_margin):
    """Return a label that ends `bottom_margin` pixels below its lowest print."""
    label = draw_label(text, text_color="white", background_color="black")
    *_, text_bottom = label.convert("1", dither=Image.Dither.NONE).getbbox()
    return label.crop((0, 0, label.width, text_bottom + bottom_margin))


@pytest.mark.parametrize("rotation_degrees", [0, 180])
@pytest.mark.parametrize("text", [FULL_LAST_LINE, SHORT_LAST_LINE], ids=["full", "short"])
def test_last_line_that_the_edge_cuts_is_marked(read_transcript, text, rotation_degrees):
    label = draw_cropped_label(text, bottom_margin=-3).rotate(rotation_degrees)

    assert read_transcript(encode_image(label)).endswith(UNREADABLE_CHARACTER)


@pytest.mark.parametrize("text", [FULL_LAST_LINE, SHORT_LAST_LINE], ids=["full", "short"])
def test_tightly_cropped_last_line_is_not_marked(read_transcript, text):
    label = draw_cropped_label(text, bottom_margin=16)

    assert read_transcript(encode_image(label)) == text
