"""Draws ingredient labels for tests and sample photos."""

from io import BytesIO

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

Font = ImageFont.FreeTypeFont | ImageFont.ImageFont

JPEG_QUALITY = 80
MARGIN = 60
LINE_SPACING = 1.35


def render_label(
    text: str,
    *,
    width: int = 1000,
    font_size: int = 32,
    curve_depth: int = 0,
    rotation_degrees: float = 0,
    text_color: str = "#2b2522",
    background_color: str = "#f7f2ea",
) -> bytes:
    """Return a JPEG of `text`, wrapped to `width` pixels.

    The middle of each line is `curve_depth` pixels below its ends, as on a bottle seen from
    above. `rotation_degrees` is counter-clockwise.
    """
    font = ImageFont.load_default(font_size)
    lines = wrap_text(text, font, width - 2 * MARGIN)
    line_pitch = round(font_size * LINE_SPACING)
    top = MARGIN + abs(curve_depth)
    image = Image.new("RGB", (width, len(lines) * line_pitch + 2 * top), background_color)
    canvas = ImageDraw.Draw(image)
    for index, line in enumerate(lines):
        canvas.text((MARGIN, top + index * line_pitch), line, text_color, font)
    image = curve_image(image, curve_depth).rotate(
        rotation_degrees, Image.Resampling.BICUBIC, expand=True, fillcolor=background_color
    )
    return encode_jpeg(image)


def wrap_text(text: str, font: Font, max_width: int) -> list[str]:
    """Break `text` at its newlines, and at spaces so that each line fits `max_width` pixels."""
    lines = []
    for paragraph in text.split("\n"):
        line = ""
        for word in paragraph.split():
            if line and font.getlength(f"{line} {word}") > max_width:
                lines.append(line)
                line = ""
            line = f"{line} {word}".strip()
        lines.append(line)
    return lines


def curve_image(image: Image.Image, curve_depth: int) -> Image.Image:
    """Bend the rows of `image` into parabolas whose middle is `curve_depth` pixels lower."""
    map_y, map_x = np.indices((image.height, image.width), dtype=np.float32)
    map_y -= curve_depth * (1 - (2 * map_x / image.width - 1) ** 2)
    pixels = cv2.remap(
        np.asarray(image), map_x, map_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    return Image.fromarray(pixels)


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
