"""Decodes an uploaded picture and re-encodes it as upright JPEGs with no metadata."""

import struct
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PHOTO_MB = 15
MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024
MAX_MEGAPIXELS = 50
FULL_SIZE_PX = 2048
# Slightly below FULL_SIZE_PX, so that the 4000 to 4080 px of most cameras decode at half scale.
MIN_DECODED_SIZE_PX = 2000
LIST_SIZE_PX = 480
JPEG_QUALITY = 85

# Pillow's decoders and its EXIF writer raise these for malformed data.
DECODING_ERRORS = (
    OSError,
    EOFError,
    SyntaxError,
    ValueError,
    TypeError,
    LookupError,
    AttributeError,
    struct.error,
)

UNSUPPORTED_MESSAGE = "We can’t read this picture. Choose a JPEG, PNG or WebP image."
TOO_LARGE_MESSAGE = f"Choose a picture of {MAX_PHOTO_MB} MB or less."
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
    """Returns the picture as upright RGB pixels, at most FULL_SIZE_PX on its longer side."""
    image: Image.Image = Image.open(upload, formats=SUPPORTED_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE)

    output_size = fit_size(image.size, FULL_SIZE_PX)
    # Draft mode makes the JPEG decoder scale down, so the full bitmap is never in memory.
    image.draft(None, fit_size(image.size, MIN_DECODED_SIZE_PX))
    if image.mode == "I;16":
        # convert() alone would clip 16-bit greyscale to white instead of scaling it.
        image = image.point(lambda value: value / 256).convert("L")
    if image.size != output_size:
        image = image.resize(output_size, reducing_gap=2)
    ImageOps.exif_transpose(image, in_place=True)
    return convert_to_plain_rgb(image)


def fit_size(size: tuple[int, int], max_side_px: int) -> tuple[int, int]:
    scale = min(1, max_side_px / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def convert_to_plain_rgb(image: Image.Image) -> Image.Image:
    """Turns transparency white and drops all metadata but an RGB colour profile."""
    icc_profile = image.info.get("icc_profile") if image.mode in {"RGB", "RGBA"} else None
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    rgb_copy = image.convert("RGB")
    rgb_copy.info = {"icc_profile": icc_profile}
    return rgb_copy


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
