from collections.abc import Mapping
from typing import IO, Any

from rest_framework import status
from rest_framework.parsers import DataAndFiles, MultiPartParser

from core.errors import ApiError
from core.images import MAX_PHOTO_BYTES, TOO_LARGE_MESSAGE

MAX_FORM_OVERHEAD_BYTES = 16 * 1024


class PhotoUploadParser(MultiPartParser):
    """Refuses a photo above MAX_PHOTO_BYTES, by Content-Length where that is conclusive."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> "DataAndFiles[Any, Any]":
        assert parser_context is not None
        content_length = int(parser_context["request"].META["CONTENT_LENGTH"])
        check_photo_size(content_length - MAX_FORM_OVERHEAD_BYTES)
        form = super().parse(stream, media_type, parser_context)
        for image in form.files.getlist("image"):
            check_photo_size(image.size)
        return form


def check_photo_size(byte_count: int) -> None:
    if byte_count > MAX_PHOTO_BYTES:
        raise ApiError(
            code="photo_too_large",
            message=TOO_LARGE_MESSAGE,
            status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
        )
