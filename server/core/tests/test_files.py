import pytest
from django.core.exceptions import SuspiciousFileOperation
from django.core.files.base import ContentFile
from django.http import Http404

from core.files import get_private_storage, send_private_file


@pytest.fixture(autouse=True)
def store_file(isolate_storage):
    get_private_storage().save("photos/a b.jpg", ContentFile(b"content"))


def send_file(name):
    return send_private_file(name, content_type="image/jpeg", cache_control="no-store")


def test_django_sends_the_bytes_without_nginx():
    assert send_file("photos/a b.jpg").getvalue() == b"content"


def test_nginx_is_told_which_file_to_send(settings):
    settings.USE_X_ACCEL_REDIRECT = True

    response = send_file("photos/a b.jpg")

    assert (response["X-Accel-Redirect"], response.content) == (
        "/private-files/photos/a%20b.jpg",
        b"",
    )


def test_missing_file_is_not_found():
    with pytest.raises(Http404):
        send_file("photos/missing.jpg")


def test_name_outside_the_storage_is_refused():
    with pytest.raises(SuspiciousFileOperation):
        send_file("../public/thumbnail.webp")


def test_private_file_has_no_url():
    with pytest.raises(ValueError, match="has no URL"):
        get_private_storage().url("photos/a b.jpg")
