import shutil
from contextlib import suppress
from datetime import date
from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from rest_framework import status
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_user
from accounts.models import User
from core.errors import ApiError
from core.events import publish_user_event
from core.files import get_private_storage
from core.image_process import encode_uploaded_photo
from core.images import InvalidImageError
from progress.models import (
    DeletedPhoto,
    Photo,
    PhotoSize,
    get_photo_directory,
    get_photo_file_name,
)

PHOTOS_CHANGED_EVENT = {"type": "photosChanged"}


def create_photo(
    *, user: User, record_id: UUID, date: date, pose: str, image: IO[bytes]
) -> tuple[Photo, bool]:
    """Returns the photo and whether it is new. A retry with the same id changes nothing."""
    try:
        encoded = encode_uploaded_photo(image)
    except InvalidImageError as error:
        raise ValidationError({"image": str(error)}) from error

    with transaction.atomic():
        lock_user(user)
        if DeletedPhoto.objects.filter(user=user, record_id=record_id).exists():
            raise ApiError(
                code="photo_deleted",
                message="This photo was deleted.",
                status_code=status.HTTP_410_GONE,
            )
        photo, is_created = Photo.objects.get_or_create(
            user=user,
            record_id=record_id,
            defaults={"date": date, "pose": pose, "width": encoded.width, "height": encoded.height},
        )
        if is_created:
            # An attempt that failed before its commit can have left files with these names.
            delete_photo_files(user_id=user.id, record_id=record_id)
            storage = get_private_storage()
            storage.save(photo.get_file_name(PhotoSize.FULL), ContentFile(encoded.full_jpeg))
            storage.save(photo.get_file_name(PhotoSize.LIST), ContentFile(encoded.list_jpeg))
            publish_user_event(user.id, PHOTOS_CHANGED_EVENT)
    return photo, is_created


def delete_photo(*, user: User, record_id: UUID) -> bool:
    """Returns whether the photo existed. An upload of `record_id` still in flight is refused."""
    with transaction.atomic():
        lock_user(user)
        DeletedPhoto.objects.get_or_create(user=user, record_id=record_id)
        deleted_count, _ = Photo.objects.filter(user=user, record_id=record_id).delete()
        if deleted_count:
            publish_user_event(user.id, PHOTOS_CHANGED_EVENT)
    # Unconditional, so that a retry completes a deletion interrupted after its commit.
    delete_photo_files(user_id=user.id, record_id=record_id)
    return deleted_count > 0


def delete_photo_files(*, user_id: UUID, record_id: UUID) -> None:
    for size in PhotoSize:
        get_private_storage().delete(get_photo_file_name(user_id, record_id, size))


def delete_user_photo_files(*, user_id: UUID) -> None:
    """Deletes every photo file of the user. It needs no database row and can be repeated."""
    with suppress(FileNotFoundError):
        shutil.rmtree(get_private_storage().path(get_photo_directory(user_id)))
