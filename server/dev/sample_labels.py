"""Draws the sample photos: `python -m dev.sample_labels ../dev/sample-labels`."""

from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np
import typer
from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

from dev.label_rendering import curve_image, encode_jpeg, wrap_text

PHOTO_SIZE = (1080, 1920)
CENTRE_X = PHOTO_SIZE[0] // 2
CAP_BOX = (360, 130, 720, 420)
BOTTLE_BOX = (110, 340, 970, 1700)
LABEL_BOX = (110, 500, 970, 1420)
TEXT_WIDTH = 710
TEXT_CENTRE_Y = 950
TEXT_COLOR = "#2f2825"
LABEL_COLOR = "#fbf7f0"
CURVE_DEPTH = 36
EDGE_SHADE = 0.3
# Each half extends this far past the middle of the bottle.
HALF_OVERLAP = 130


@dataclass(frozen=True)
class Product:
    name: str
    bottle_color: str
    text: str
    alignment: str = "left"


NIGHT_CREAM = Product(
    "Night Cream",
    "#6b5670",
    "INGREDIENTS: Aqua, Glycerin, Isopropyl Myristate, Niacinamide, Cetearyl Alcohol, Squalane, "
    "Dimethicone, Panthenol, Retinol, Tocopherol, Sodium Hyaluronate, Xanthan Gum, Carbomer, "
    "Allantoin, Citric Acid, Disodium EDTA, Phenoxyethanol, Parfum, Linalool.",
)
GENTLE_CLEANSER = Product(
    "Gentle Cleanser",
    "#5f8672",
    "INGREDIENTS: Aqua, Glycerin, Sodium Cocoyl Glutamate, Betaine, Panthenol, Allantoin, "
    "Sodium Hyaluronate, Sodium PCA, Xanthan Gum, Sodium Chloride, Caprylyl Glycol.",
)
HAND_CREAM = Product(
    "Hand Cream",
    "#a96b6e",
    "INGREDIENTS: Aqua, Glycerin, Cetearyl Alcohol, Butyrospermum Parkii Butter, Glyceryl "
    "Stearate, Urea, Dimethicone, Tocopheryl Acetate, Carbomer, Phenoxyethanol, Methylparaben, "
    "Parfum, Butylphenyl Methylpropional, Limonene.",
)
BODY_LOTION = Product(
    "Body Lotion",
    "#5a7d9a",
    "INGREDIENTS: Aqua, Glycerin, Paraffinum Liquidum, Cetyl Alcohol, Glyceryl Stearate, "
    "Dimethicone, Niacinamide, Panthenol, Squalane, Tocopherol, Allantoin, Carbomer,\n"
    "Xanthan Gum, Citric Acid, Methylisothiazolinone, Parfum.",
)
FRONT_OF_PACK = replace(
    NIGHT_CREAM,
    name="Retinol Night Cream",
    text="Smooths and renews while you sleep\nFor all skin types\nDermatologically tested",
    alignment="center",
)


def draw_photo(product: Product) -> Image.Image:
    gradient = Image.linear_gradient("L").resize(PHOTO_SIZE)
    photo = ImageOps.colorize(gradient, "#e9e0d8", "#c9bbb0")
    bottle = _shade_cylinder(curve_image(_draw_bottle(product), CURVE_DEPTH))
    shadow = bottle.getchannel("A").filter(ImageFilter.GaussianBlur(36))
    photo.paste("#93847a", (16, 28), shadow)
    photo.paste(bottle, mask=bottle)
    return photo


def _draw_bottle(product: Product) -> Image.Image:
    bottle = Image.new("RGBA", PHOTO_SIZE)
    canvas = ImageDraw.Draw(bottle)
    canvas.rounded_rectangle(CAP_BOX, 36, TEXT_COLOR)
    canvas.rounded_rectangle(BOTTLE_BOX, 130, product.bottle_color)
    canvas.rectangle(LABEL_BOX, LABEL_COLOR)
    for text, y, font_size in ((product.name, 600, 68), ("200 ml", 1330, 34)):
        font = ImageFont.load_default(font_size)
        canvas.text((CENTRE_X, y), text, product.bottle_color, font, anchor="mm")
    font = ImageFont.load_default(32)
    canvas.multiline_text(
        (CENTRE_X, TEXT_CENTRE_Y),
        "\n".join(wrap_text(product.text, font, TEXT_WIDTH)),
        TEXT_COLOR,
        font,
        anchor="mm",
        spacing=18,
        align=product.alignment,
    )
    return bottle


def _shade_cylinder(bottle: Image.Image) -> Image.Image:
    offsets = (np.arange(bottle.width) - CENTRE_X) / (BOTTLE_BOX[2] - CENTRE_X)
    pixels = np.array(bottle)
    pixels[..., :3] = pixels[..., :3] * (1 - EDGE_SHADE * abs(offsets[:, None]) ** 3)
    return Image.fromarray(pixels)


def write_sample_labels(output_directory: Path) -> None:
    width, height = PHOTO_SIZE
    body_lotion = draw_photo(BODY_LOTION)
    photos = {
        "night-cream": draw_photo(NIGHT_CREAM),
        "gentle-cleanser": draw_photo(GENTLE_CLEANSER),
        "hand-cream": draw_photo(HAND_CREAM),
        "body-lotion-left": body_lotion.crop((0, 0, CENTRE_X + HALF_OVERLAP, height)),
        "body-lotion-right": body_lotion.crop((CENTRE_X - HALF_OVERLAP, 0, width, height)),
        "front-of-pack": draw_photo(FRONT_OF_PACK),
    }
    for name, photo in photos.items():
        (output_directory / f"{name}.jpg").write_bytes(encode_jpeg(photo))


if __name__ == "__main__":
    typer.run(write_sample_labels)
