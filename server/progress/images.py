"""Decodes an uploaded picture and re-encodes it as upright JPEGs with no metadata."""

import struct
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
FULL_SIZE_PX = 2048
LIST_SIZE_PX = 480
JPEG_QUALITY = 85

# Pillow's decoders and its EXIF writer raise these for malformed data.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, TypeError, struct.error)

UNSUPPORTED_MESSAGE = "We can’t read this picture. Choose a JPEG, PNG or WebP image."
TOO_MANY_PIXELS_MESSAGE = f"Choose a picture of {MAX_MEGAPIXELS} megapixels or less."


class InvalidImageError(Exception):
    """The upload is not a usable picture. The message is shown to the member."""


@dataclass(frozen=True)
class EncodedPhoto:
    full_jpeg: bytes
    list_jpeg: bytes
    width: int
    height: int


def encode_photo(upload: IO[bytes]) -> EncodedPhoto:
    try:
        image = decode_image(upload)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE) from error
    except DECODING_ERRORS as error:
        raise InvalidImageError(UNSUPPORTED_MESSAGE) from error

    width, height = image.size
    full_jpeg = encode_jpeg(image)
    image.thumbnail((LIST_SIZE_PX, LIST_SIZE_PX))
    return EncodedPhoto(full_jpeg, encode_jpeg(image), width, height)


def decode_image(upload: IO[bytes]) -> Image.Image:
    """Return the picture as upright RGB pixels, at most FULL_SIZE_PX on its longer side."""
    with Image.open(upload, formats=SUPPORTED_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE)

        # Draft mode makes the JPEG decoder scale down, so the full bitmap is never in memory.
        scale = min(1, FULL_SIZE_PX / max(source.size))
        source.draft(None, (max(1, int(source.width * scale)), max(1, int(source.height * scale))))
        source.thumbnail((FULL_SIZE_PX, FULL_SIZE_PX))
        ImageOps.exif_transpose(source, in_place=True)

        # A new canvas inherits no EXIF, XMP or comment, and turns transparency white.
        pixels = source.convert("RGBA")
        canvas = Image.new("RGB", pixels.size, "white")
        canvas.paste(pixels, mask=pixels)
        if source.mode in {"RGB", "RGBA"}:
            canvas.info["icc_profile"] = source.info.get("icc_profile")
        return canvas


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
