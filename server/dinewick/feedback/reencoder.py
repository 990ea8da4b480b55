"""A program that reads an image from stdin and writes an upright JPEG without metadata to stdout.

It runs in a process of its own, because a damaged HEIC file can crash the native decoder.
"""

import io
import sys
from contextlib import suppress

from pi_heif import register_heif_opener
from PIL import Image, ImageOps

from dinewick.feedback.images import PILLOW_FORMATS

MAX_SIZE = (2048, 2048)


def reencode(content: bytes) -> bytes:
    image = Image.open(io.BytesIO(content), formats=[*PILLOW_FORMATS, "HEIF"])
    # Scaling first lets the JPEG decoder skip most of the pixels.
    image.thumbnail(MAX_SIZE, reducing_gap=1.0)
    image.load()
    # After turning the image, this rewrites the tags, and raises various errors on malformed ones.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    # A new image has no EXIF data, comment or transparency.
    canvas = Image.new("RGB", image.size, "white")
    foreground = image.convert("RGBA")
    canvas.paste(foreground, mask=foreground)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=85)
    return output.getvalue()


if __name__ == "__main__":
    register_heif_opener()
    sys.stdout.buffer.write(reencode(sys.stdin.buffer.read()))
