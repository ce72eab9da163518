import random
import struct
import subprocess
import zlib
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms, ImageFile

from core.images import MAX_PHOTO_BYTES, InvalidImageError, encode_photo
from progress.tests.uploads import (
    build_image,
    download_bytes,
    download_image,
    encode_image,
    upload_photo,
)


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "private-camera"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (48.0, 51.0, 24.0),
    }
    return exif


def build_png_claiming_size(width, height):
    """Returns a PNG whose header states the size and whose pixel data cannot fill it."""
    png = build_image(image_format="PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


def store_and_download(client, content):
    return download_image(client, upload_photo(client, content).json()["imageUrl"])


def test_4032_by_3024_with_orientation_6_is_stored_upright_at_1536_by_2048(user_client):
    source = Image.new("L", (4032, 3024), "black")
    source.paste("white", (0, 0, 2016, 3024))

    photo = upload_photo(user_client, encode_image(source, exif=build_exif(orientation=6))).json()

    stored = download_image(user_client, photo["imageUrl"])
    assert (photo["width"], photo["height"]) == stored.size == (1536, 2048)
    assert (stored.getpixel((10, 10)), stored.getpixel((10, 2000))) == ((255, 255, 255), (0, 0, 0))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_small_rotated_picture_is_stored_upright(user_client, image_format):
    content = build_image((80, 60), image_format, exif=build_exif(orientation=8))

    assert store_and_download(user_client, content).size == (60, 80)


def test_smaller_picture_is_not_enlarged(user_client):
    assert store_and_download(user_client, build_image((300, 400))).size == (300, 400)


def test_list_size_is_480_pixels(user_client):
    photo = upload_photo(user_client, build_image((900, 1200))).json()

    assert download_image(user_client, photo["listImageUrl"]).size == (360, 480)


@pytest.mark.parametrize("url_field", ["imageUrl", "listImageUrl"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_gps_and_other_metadata_are_removed(user_client, image_format, url_field):
    content = build_image(
        image_format=image_format, exif=build_exif(), xmp=b"private-xmp", comment="private-comment"
    )

    stored = download_bytes(user_client, upload_photo(user_client, content).json()[url_field])

    assert dict(Image.open(BytesIO(stored)).getexif()) == {}
    assert b"private" not in stored


def test_colour_profile_is_kept(user_client):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    stored = store_and_download(user_client, build_image(icc_profile=profile))

    assert stored.info["icc_profile"] == profile


@pytest.mark.parametrize(
    ("mode", "colour", "image_format", "expected_pixel"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("P", (128, 128, 128), "PNG", (128, 128, 128)),
        ("I;16", 0x8080, "PNG", (128, 128, 128)),
        ("CMYK", (0, 0, 0, 255), "JPEG", (0, 0, 0)),
    ],
)
def test_other_colour_modes_become_rgb(user_client, mode, colour, image_format, expected_pixel):
    content = encode_image(Image.new(mode, (8, 8), colour), image_format)

    assert store_and_download(user_client, content).getpixel((4, 4)) == expected_pixel


def test_png_named_jpg_is_stored_as_jpeg(user_client):
    assert store_and_download(user_client, build_image(image_format="PNG")).format == "JPEG"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(b"%PDF-1.7", id="pdf"),
        pytest.param(b"\x00\x00\x00\x18ftypheic", id="heic"),
        pytest.param(build_image(image_format="GIF"), id="gif"),
        pytest.param(build_image((600, 800))[:4000], id="truncated-jpeg"),
        pytest.param(build_image((600, 800), "PNG")[:500], id="truncated-png"),
    ],
)
def test_unsupported_file_named_jpg_is_refused(user_client, content):
    response = upload_photo(user_client, content)

    assert response.status_code == 400
    assert response.json()["fieldErrors"] == {
        "image": ["We can’t read this picture. Choose a JPEG, PNG or WebP image."]
    }


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_000, 5001), (13_000, 13_000), (60_000, 60_000)])
def test_picture_above_50_megapixels_is_refused_before_decoding(user_client, size):
    response = upload_photo(user_client, build_png_claiming_size(*size))

    assert response.status_code == 400
    assert response.json()["message"] == "Choose a picture of 50 megapixels or less."


def test_50_megapixel_jpeg_is_decoded_at_a_quarter_of_its_size(monkeypatch):
    content = encode_image(Image.new("L", (10_000, 5000)))
    decoded_sizes = set()
    load = ImageFile.ImageFile.load

    def record_size_and_load(image):
        if image.tile:
            decoded_sizes.add(image.size)
        return load(image)

    monkeypatch.setattr(ImageFile.ImageFile, "load", record_size_and_load)

    photo = encode_photo(BytesIO(content))

    assert decoded_sizes == {(2500, 1250)}
    assert (photo.width, photo.height) == (2048, 1024)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image(image_format="PNG"), id="png"),
        pytest.param(build_image((2049, 8)), id="large-jpeg"),
        pytest.param(build_image(progressive=True), id="progressive-jpeg"),
        pytest.param(build_image(comment="a" * 9000), id="jpeg-with-long-header"),
    ],
)
def test_api_process_decodes_no_other_picture_than_the_apps(user_client, monkeypatch, content):
    monkeypatch.delattr(ImageFile.ImageFile, "load")

    assert upload_photo(user_client, content).status_code == 201


def test_photo_from_the_app_starts_no_child_process(user_client, monkeypatch):
    monkeypatch.delattr(subprocess, "Popen")

    assert upload_photo(user_client, build_image((1536, 2048))).status_code == 201


def test_large_transparent_picture_keeps_its_first_and_last_rows():
    source = Image.new("RGBA", (4099, 131), "black")
    source.paste((0, 0, 0, 0), (0, 0, 4099, 66))

    stored = Image.open(BytesIO(encode_photo(BytesIO(encode_image(source, "PNG"))).full_jpeg))

    assert stored.size == (2048, 65)
    assert (stored.getpixel((0, 0)), stored.getpixel((2047, 64))) == ((255, 255, 255), (0, 0, 0))


def test_file_of_15_mb_is_accepted(user_client):
    assert upload_photo(user_client, build_image().ljust(MAX_PHOTO_BYTES)).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_above_15_mb_is_refused(user_client, excess_bytes):
    response = upload_photo(user_client, build_image().ljust(MAX_PHOTO_BYTES + excess_bytes))

    assert response.status_code == 413
    assert response.json()["message"] == "Choose a picture of 15 MB or less."


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(max_examples=300)
@given(image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]), seed=st.integers())
def test_corrupted_file_is_refused_or_becomes_a_valid_jpeg(image_format, seed):
    content = bytearray(build_image((16, 8), image_format, exif=build_exif(orientation=6)))
    generator = random.Random(seed)
    for _ in range(3):
        content[generator.randrange(min(len(content), 160))] = generator.randrange(256)

    try:
        photo = encode_photo(BytesIO(content))
    except InvalidImageError:
        return

    assert Image.open(BytesIO(photo.full_jpeg)).size == (photo.width, photo.height)
