"""Public thumbnails in two sizes. Their names are content hashes, so caches may keep them."""

import hashlib
from io import BytesIO
from pathlib import Path
from typing import IO

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import Image, ImageOps

FULL_SIZE = (1280, 720)
LIST_SIZE = (480, 270)
KEY_LENGTH = 12


def store_thumbnail(source: Path | IO[bytes]) -> str:
    """Stores `source` upright, cropped to 16:9 and without metadata. Returns its thumbnail_key."""
    with Image.open(source) as image:
        full_image = ImageOps.fit(ImageOps.exif_transpose(image).convert("RGB"), FULL_SIZE)
    return store_thumbnail_files(full_image, encode_webp(full_image))


def store_thumbnail_files(full_image: Image.Image, full_content: bytes) -> str:
    """Stores `full_content`, which is `full_image` as WebP, and a list-size copy."""
    key = hashlib.sha256(full_content).hexdigest()[:KEY_LENGTH]
    store_missing_file(get_full_name(key), full_content)
    store_missing_file(
        get_list_name(key), encode_webp(full_image.resize(LIST_SIZE, reducing_gap=1))
    )
    return key


def encode_webp(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "WEBP", quality=85, method=2)
    return buffer.getvalue()


def store_missing_file(name: str, content: bytes) -> None:
    if not default_storage.exists(name):
        default_storage.save(name, ContentFile(content))


def get_full_name(key: str) -> str:
    return f"thumbnails/{key}.webp"


def get_list_name(key: str) -> str:
    return f"thumbnails/{key}-list.webp"


def get_full_url(key: str) -> str:
    return settings.MEDIA_URL + get_full_name(key)


def get_list_url(key: str) -> str:
    return settings.MEDIA_URL + get_list_name(key)
