"""Checking an uploaded image by its header, and re-encoding it without metadata."""

import io
import logging
import re
import signal
import struct
import subprocess
import sys
from typing import IO

from PIL import Image

logger = logging.getLogger(__name__)

MAX_PHOTO_MEGABYTES = 15
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 60
PILLOW_FORMATS = ("JPEG", "PNG", "WEBP")
REENCODING_TIMEOUT_SECONDS = 60

TOO_MANY_BYTES_MESSAGE = (
    f"This photo is larger than {MAX_PHOTO_MEGABYTES} MB. Choose a smaller one."
)
TOO_MANY_PIXELS_MESSAGE = (
    f"This photo has more than {MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller one."
)
NOT_AN_IMAGE_MESSAGE = (
    "This file isn’t a photo we can read. Choose a JPEG, PNG, WebP or HEIC photo."
)

# ISO/IEC 23008-12: the file type box with a HEIF brand, and the box of an image's dimensions.
_HEIF_SIGNATURE = re.compile(rb".{4}ftyp(?:hei[cxms]|hev[cx]|mif1|msf1)", re.DOTALL)
_HEIF_SIZE_BOX = re.compile(rb"\x00\x00\x00\x14ispe\x00{4}(.{8})", re.DOTALL)


def check_image(file: IO[bytes]) -> None:
    """Raise ValueError with a message for the guest. No pixel is decoded."""
    content = file.read(MAX_PHOTO_BYTES + 1)
    file.seek(0)
    if len(content) > MAX_PHOTO_BYTES:
        raise ValueError(TOO_MANY_BYTES_MESSAGE)
    try:
        pixel_count = _count_pixels(content)
    except Image.DecompressionBombError as error:
        raise ValueError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, ValueError) as error:
        raise ValueError(NOT_AN_IMAGE_MESSAGE) from error
    if pixel_count > MAX_PHOTO_MEGAPIXELS * 1_000_000:
        raise ValueError(TOO_MANY_PIXELS_MESSAGE)


def reencode_image(content: bytes) -> bytes | None:
    """Return the output of the `reencoder` program, or None if it cannot decode `content`."""
    try:
        result = subprocess.run(
            [sys.executable, "-m", "dinewick.feedback.reencoder"],
            input=content,
            stdout=subprocess.PIPE,
            timeout=REENCODING_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired:
        logger.warning("The reencoder timed out after %d s", REENCODING_TIMEOUT_SECONDS)
        return None
    if -result.returncode in (signal.SIGINT, signal.SIGTERM):
        raise InterruptedError("The reencoder was stopped by a shutdown; its job will be retried")
    return result.stdout if result.returncode == 0 else None


def _count_pixels(content: bytes) -> int:
    if not _HEIF_SIGNATURE.match(content):
        image = Image.open(io.BytesIO(content), formats=PILLOW_FORMATS)
        return image.width * image.height
    # Not pi-heif, which a damaged header can crash, and the web process with it.
    sizes: list[tuple[int, int]] = [
        struct.unpack(">II", box) for box in _HEIF_SIZE_BOX.findall(content)
    ]
    if not sizes:
        raise ValueError("The HEIF file has no ispe box")
    return max(width * height for width, height in sizes)
