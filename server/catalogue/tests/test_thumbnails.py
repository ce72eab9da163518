from django.core.files.storage import default_storage
from PIL import Image

from catalogue.tests.media import create_jpeg
from catalogue.thumbnails import store_thumbnail


def open_stored_image(name):
    return Image.open(default_storage.path(f"thumbnails/{name}.webp"))


def test_thumbnail_is_stored_in_two_sizes():
    key = store_thumbnail(create_jpeg())

    assert open_stored_image(key).size == (1280, 720)
    assert open_stored_image(f"{key}-list").size == (480, 270)


def test_thumbnail_keeps_no_exif():
    assert dict(open_stored_image(store_thumbnail(create_jpeg())).getexif()) == {}


def test_another_picture_gets_another_url():
    assert store_thumbnail(create_jpeg("green")) != store_thumbnail(create_jpeg("red"))
