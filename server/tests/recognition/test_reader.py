from pathlib import Path

import numpy as np
import pytest
from PIL import Image

from dev.label_rendering import render_label
from dewcode.recognition import transcription
from dewcode.recognition.reader import ModelNotFoundError, load_label_reader
from dewcode.recognition.transcription import UNREADABLE_CHARACTER
from tests.recognition.images import compose_photo, draw_label, encode_image

# Rendered in Noto Sans CJK, because Pillow's bundled font has only Latin letters.
PHOTO_DIRECTORY = Path(__file__).parent / "photos"
LABEL_TEXT = (
    "Aqua, Glycerin, Niacinamide, Cetearyl Alcohol, Squalane, Dimethicone, Panthenol, Retinol, "
    "Tocopherol, Xanthan Gum, Carbomer, Phenoxyethanol, Parfum"
)
DIRECTIONS = (
    "Apply to clean skin every evening and massage gently. Avoid contact with the eyes and keep "
    "out of the reach of children."
)


def remove_whitespace(text):
    return "".join(text.split())


def split_blocks(transcript):
    return [" ".join(block.split()) for block in transcript.split("\n\n")]


def test_printed_lines_are_separated_by_newlines(read_transcript):
    text = "Aqua, Glycerin, Niacinamide,\nSqualane, Retinol, Parfum"

    assert read_transcript(render_label(text)) == text


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"curve_depth": 120}, id="curved-down"),
        pytest.param({"curve_depth": -120}, id="curved-up"),
        pytest.param({"rotation_degrees": 90}, id="sideways-left"),
        pytest.param({"rotation_degrees": 270}, id="sideways-right"),
        pytest.param({"rotation_degrees": 180}, id="upside-down"),
        pytest.param({"rotation_degrees": 140, "curve_depth": 60}, id="diagonal-and-curved"),
        pytest.param({"text_color": "white", "background_color": "navy"}, id="light-on-dark"),
        pytest.param({"text_color": "#222222", "background_color": "#303030"}, id="dim"),
    ],
)
def test_label_is_read_completely(read_transcript, options):
    assert split_blocks(read_transcript(render_label(LABEL_TEXT, **options))) == [LABEL_TEXT]


@pytest.mark.parametrize("rotation_degrees", [0, 90, 180])
def test_single_word_is_read(read_transcript, rotation_degrees):
    photo = render_label("Squalane", width=300, rotation_degrees=rotation_degrees)

    assert read_transcript(photo) == "Squalane"


def test_condensed_capitals_lose_no_letter(read_transcript):
    label = draw_label(LABEL_TEXT.upper(), width=2000, font_size=64)
    photo = encode_image(label.resize((700, label.height)))

    assert remove_whitespace(read_transcript(photo)) == remove_whitespace(LABEL_TEXT.upper())


def test_small_print_under_a_large_title_is_read(read_transcript):
    title = draw_label("Night Cream", width=1300, font_size=200)
    small_print = draw_label(LABEL_TEXT, width=520, font_size=17)
    photo = compose_photo((1500, 2000), {(100, 100): title, (500, 1600): small_print})

    assert remove_whitespace(LABEL_TEXT) in remove_whitespace(read_transcript(photo))


def test_distant_list_that_extends_past_a_logo_is_read_whole(read_transcript):
    small_print = draw_label(LABEL_TEXT, width=1200, font_size=16)
    logo = draw_label("Cream", width=300, font_size=50)
    photo = compose_photo((1500, 2000), {(150, 900): small_print, (1100, 1000): logo})

    assert remove_whitespace(LABEL_TEXT) in remove_whitespace(read_transcript(photo))


def test_columns_are_separate_blocks_from_left_to_right(read_transcript):
    left_column, right_column = (draw_label(text, width=520) for text in (DIRECTIONS, LABEL_TEXT))
    photo = compose_photo((1000, 440), {(0, 5): left_column, (460, 0): right_column})

    assert split_blocks(read_transcript(photo)) == [DIRECTIONS, LABEL_TEXT]


def test_list_printed_across_the_other_text_is_read(read_transcript):
    directions = draw_label(f"{DIRECTIONS} {DIRECTIONS}", width=600)
    sideways_list = draw_label(LABEL_TEXT, width=800, rotation_degrees=90)
    photo = compose_photo((950, 800), {(0, 100): directions, (600, 0): sideways_list})

    assert LABEL_TEXT in split_blocks(read_transcript(photo))


@pytest.mark.parametrize("text_color", ["black", "white"])
def test_text_on_a_transparent_background_is_read(read_transcript, text_color):
    mask = draw_label("Aqua, Glycerin", text_color="white", background_color="black").convert("L")
    image = Image.new("RGB", mask.size, text_color)
    image.putalpha(mask)

    assert read_transcript(encode_image(image)) == "Aqua, Glycerin"


@pytest.mark.parametrize(
    ("file_name", "expected_text"),
    [
        ("simplified-chinese.jpg", "透明质酸钠、视黄醇、苯氧乙醇、香精"),
        ("traditional-chinese.jpg", "玻尿酸鈉、視黃醇、苯氧乙醇、香精"),
        ("japanese.jpg", "トコフェロール、フェノキシエタノール、香料"),
    ],
)
def test_chinese_and_japanese_are_read(read_transcript, file_name, expected_text):
    assert expected_text in read_transcript((PHOTO_DIRECTORY / file_name).read_bytes())


def test_korean_is_marked_unreadable(read_transcript):
    transcript = read_transcript((PHOTO_DIRECTORY / "korean.jpg").read_bytes())

    assert transcript.count(UNREADABLE_CHARACTER) > 0.8 * len(transcript)


def test_upside_down_list_beside_korean_text_is_read(read_transcript):
    korean_text = Image.open(PHOTO_DIRECTORY / "korean.jpg").rotate(180)
    english_list = draw_label(LABEL_TEXT, width=700, rotation_degrees=180)
    photo = compose_photo((900, 600), {(0, 0): english_list, (0, 360): korean_text})

    assert LABEL_TEXT in split_blocks(read_transcript(photo))


def test_lines_past_the_work_limit_are_marked_unreadable(read_transcript, monkeypatch):
    monkeypatch.setattr(transcription, "MAX_TOTAL_CROP_WIDTH", 1)

    transcript = read_transcript(render_label("Aqua, Glycerin,\nSqualane, Retinol"))

    assert transcript.startswith(f"Aqua, Glycerin,\n{UNREADABLE_CHARACTER}")


@pytest.mark.parametrize("size", [(1, 1), (20000, 10), (1, 10000), (300, 200)])
def test_blank_photo_has_an_empty_transcript(read_transcript, size):
    assert read_transcript(encode_image(Image.new("RGB", size, "white"))) == ""


def test_noise_has_no_words(read_transcript):
    pixels = np.random.default_rng(seed=1).integers(256, size=(300, 400, 3), dtype=np.uint8)

    transcript = read_transcript(encode_image(Image.fromarray(pixels)))

    assert sum(character.isalpha() for character in transcript) < 3


def test_extra_pass_adds_a_transcript(label_reader):
    photo = render_label("Aqua, Glycerin", width=400)

    transcripts = label_reader.read_transcripts(photo, use_extra_passes=True)

    assert transcripts == ["Aqua, Glycerin", "Aqua, Glycerin"]


def test_missing_model_names_the_setting(tmp_path):
    with pytest.raises(ModelNotFoundError, match="OCR_MODEL_DIRECTORY"):
        load_label_reader(tmp_path)
