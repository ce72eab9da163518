"""Stored files. `default_storage` is public, under /media/; the private storage has no URL."""

import os
from pathlib import Path
from typing import IO, Any
from urllib.parse import quote

from django.conf import settings
from django.core.files.storage import FileSystemStorage, Storage, storages
from django.http import FileResponse, Http404, HttpResponse, HttpResponseBase

# The `internal` location of deploy/nginx.conf that maps to the private storage.
X_ACCEL_REDIRECT_PREFIX = "/private-files/"


class PrivateFileStorage(FileSystemStorage):
    """Photos and videos: files that only `send_private_file` serves, after a view's own check."""

    @property
    def base_location(self) -> Path:
        return settings.STORAGE_ROOT / "private"

    def save(self, name: str | None, content: IO[Any], max_length: int | None = None) -> str:
        """Flushes the file and its directory entry, so that it survives a power failure."""
        stored_name = super().save(name, content, max_length)
        path = Path(self.path(stored_name))
        flush_to_disk(path)
        flush_to_disk(path.parent)
        return stored_name

    def url(self, name: str | None) -> str:
        raise ValueError(f"The private file {name!r} has no URL; use send_private_file.")


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def get_private_storage() -> Storage:
    return storages["private"]


def send_private_file(name: str, *, content_type: str, cache_control: str) -> HttpResponseBase:
    """Responds with the private file `name`, or 404. In production nginx sends the bytes."""
    storage = get_private_storage()
    # path() raises SuspiciousFileOperation (400) for a name outside the storage.
    if not Path(storage.path(name)).is_file():
        raise Http404

    response: HttpResponseBase
    if settings.USE_X_ACCEL_REDIRECT:
        response = HttpResponse(content_type=content_type)
        response["X-Accel-Redirect"] = X_ACCEL_REDIRECT_PREFIX + quote(name)
    else:
        response = FileResponse(storage.open(name), content_type=content_type)
    response["Cache-Control"] = cache_control
    return response
