import io

from PIL import Image


class FakeLabelReader:
    """Returns `transcript` for any photo, and calls `on_read` while stage 1 runs."""

    def __init__(self):
        self.transcript = "Ingredients: Aqua, Glycerin, Panthenol"
        self.on_read = lambda: None
        self.extra_pass_requests = []

    def read_transcripts(self, _photo_bytes, *, use_extra_passes):
        self.extra_pass_requests.append(use_extra_passes)
        self.on_read()
        return [self.transcript]


def create_blank_photo(image_format="JPEG", size=(64, 64)):
    return encode_photo(Image.new("L", size, "white"), image_format)


def encode_photo(image, image_format, **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
