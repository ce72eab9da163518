"""Decodes an uploaded picture and re-encodes it as upright JPEGs with no metadata."""

import math
import struct
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PHOTO_MB = 15
MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024
MAX_MEGAPIXELS = 50
FULL_SIZE_PX = 2048
# Slightly below FULL_SIZE_PX, so that the 4000 to 4080 px of most cameras decode at half scale.
MIN_DECODED_SIZE_PX = 2000
LIST_SIZE_PX = 480
JPEG_QUALITY = 85
STRIP_HEIGHT_PX = 32
MAX_SMALL_JPEG_BYTES = 4 * 1024 * 1024
MAX_SMALL_JPEG_HEADER_BYTES = 8 * 1024
JPEG_START_OF_SCAN = b"\xff\xda"

SIZE_ERRORS = (Image.DecompressionBombError, Image.DecompressionBombWarning)
# Pillow's decoders and its EXIF reader raise these for malformed data.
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
    except SIZE_ERRORS as error:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE) from error
    except DECODING_ERRORS as error:
        raise InvalidImageError(UNSUPPORTED_MESSAGE) from error

    width, height = image.size
    full_jpeg = encode_jpeg(image)
    image.thumbnail((LIST_SIZE_PX, LIST_SIZE_PX), reducing_gap=1)
    return EncodedPhoto(full_jpeg, encode_jpeg(image), width, height)


def is_small_jpeg(upload: IO[bytes]) -> bool:
    """Whether it is a photo as the app sends it, which decodes quickly and to 17 MB at most."""
    content = upload.read(MAX_SMALL_JPEG_BYTES + 1)
    upload.seek(0)
    # The decoder's time and memory grow with the scan count and with the header's length.
    if len(content) > MAX_SMALL_JPEG_BYTES or content.count(JPEG_START_OF_SCAN) != 1:
        return False
    try:
        image = Image.open(BytesIO(content[:MAX_SMALL_JPEG_HEADER_BYTES]), formats=["JPEG"])
    except (*SIZE_ERRORS, *DECODING_ERRORS):
        return False
    return image.format == "JPEG" and image.mode == "RGB" and max(image.size) <= FULL_SIZE_PX


def decode_image(upload: IO[bytes]) -> Image.Image:
    """Returns upright RGB pixels of at most FULL_SIZE_PX, with no metadata but a colour profile."""
    image: Image.Image = Image.open(upload, formats=SUPPORTED_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE)

    output_size = fit_size(image.size, FULL_SIZE_PX)
    # Draft mode makes the JPEG decoder scale down, so the full bitmap is never in memory.
    image.draft(None, fit_size(image.size, MIN_DECODED_SIZE_PX))
    image.load()
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    icc_profile = image.info.get("icc_profile") if image.mode in {"RGB", "RGBA"} else None

    if image.format != "JPEG" or image.mode != "RGB":
        image = reduce_to_rgb(image, factor=max(1, max(image.size) // FULL_SIZE_PX))
    if image.size != output_size:
        image = image.resize(output_size, reducing_gap=2)
    image.info = {"icc_profile": icc_profile}
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def fit_size(size: tuple[int, int], max_side_px: int) -> tuple[int, int]:
    scale = min(1, max_side_px / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def reduce_to_rgb(image: Image.Image, *, factor: int) -> Image.Image:
    """Divides the size by `factor`. Converting in strips avoids copies of the full bitmap."""
    output = Image.new("RGB", (math.ceil(image.width / factor), math.ceil(image.height / factor)))
    for output_top in range(0, output.height, STRIP_HEIGHT_PX):
        bottom = min((output_top + STRIP_HEIGHT_PX) * factor, image.height)
        strip = image.crop((0, output_top * factor, image.width, bottom))
        output.paste(convert_to_rgb(strip).reduce(factor), (0, output_top))
    return output


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Turns transparency white."""
    if image.mode == "I;16":
        # convert() alone would clip 16-bit greyscale to white instead of scaling it.
        image = image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
