from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(size=(60, 80), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "green"), image_format, **options)


def upload_photo(client, content=None, *, file_name="photo.jpg", **fields):
    image = SimpleUploadedFile(
        file_name, build_image() if content is None else content, "image/jpeg"
    )
    form = {"id": str(uuid4()), "date": "2027-01-09", "pose": "front", "image": image, **fields}
    return client.post("/photos", form, format="multipart")


def download_bytes(client, url):
    response = client.get(url)
    assert response.status_code == 200
    return response.getvalue()


def download_image(client, url):
    return Image.open(BytesIO(download_bytes(client, url)))


def list_stored_files(settings):
    return sorted(path for path in settings.STORAGE_ROOT.rglob("*") if path.is_file())
