"""Checking an uploaded image by its header, and re-encoding it without metadata."""

import io
import os
from typing import IO

from pi_heif import register_heif_opener
from PIL import Image, ImageOps

MAX_PHOTO_MEGABYTES = 15
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 60
STORED_SIZE = (2048, 2048)
FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

TOO_MANY_BYTES = f"This photo is larger than {MAX_PHOTO_MEGABYTES} MB. Choose a smaller one."
TOO_MANY_PIXELS = (
    f"This photo has more than {MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller one."
)
NOT_AN_IMAGE = "This file isn’t a photo we can read. Choose a JPEG, PNG, WebP or HEIC photo."

# What Pillow's plugins and libheif raise on malformed data.
_DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)

register_heif_opener()


def check_image(file: IO[bytes]) -> None:
    """Raise ValueError with a message for the guest. No pixel is decoded."""
    if file.seek(0, os.SEEK_END) > MAX_PHOTO_BYTES:
        raise ValueError(TOO_MANY_BYTES)
    try:
        width, height = Image.open(file, formats=FORMATS).size
    except Image.DecompressionBombError as error:
        raise ValueError(TOO_MANY_PIXELS) from error
    except _DECODING_ERRORS as error:
        raise ValueError(NOT_AN_IMAGE) from error
    if width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
        raise ValueError(TOO_MANY_PIXELS)
    file.seek(0)


def reencode_image(content: bytes) -> bytes | None:
    """Return an upright JPEG within STORED_SIZE, or None if `content` cannot be decoded."""
    try:
        with Image.open(io.BytesIO(content), formats=FORMATS) as image:
            # Scaling first lets the JPEG decoder skip most of the pixels.
            image.thumbnail(STORED_SIZE, reducing_gap=1.0)
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except _DECODING_ERRORS:
        return None
    # A new image has no EXIF data, comment or transparency.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=85)
    return output.getvalue()
