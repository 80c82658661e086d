from io import BytesIO

from PIL import Image

from dev.label_rendering import render_label


def draw_label(text, **options):
    return Image.open(BytesIO(render_label(text, **options)))


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def compose_photo(size, images_by_position):
    """Return a PNG of the images on the background colour of the first."""
    background_color = next(iter(images_by_position.values())).getpixel((0, 0))
    photo = Image.new("RGB", size, background_color)
    for position, image in images_by_position.items():
        photo.paste(image, position)
    return encode_image(photo)
