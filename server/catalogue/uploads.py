"""Receives video files."""

import re
import shutil
import uuid
from pathlib import PurePath
from typing import Protocol

from django.db import transaction
from django.utils import timezone
from django.utils.text import capfirst

from catalogue.choices import UploadStatus
from catalogue.ffmpeg import VideoError
from catalogue.models import MAX_TITLE_LENGTH, Session, VideoUpload
from catalogue.tasks import request_transcoding
from catalogue.upload_files import get_source_path, read_source_video

MAX_UPLOAD_GIGABYTES = 5
MAX_UPLOAD_BYTES = MAX_UPLOAD_GIGABYTES * 1024**3
TOO_LARGE_MESSAGE = f"This file is larger than {MAX_UPLOAD_GIGABYTES} GB."


class ByteStream(Protocol):
    def read(self, size: int = ..., /) -> bytes: ...


def receive_upload(
    *, stream: ByteStream, byte_count: int, file_name: str, session: Session | None = None
) -> VideoUpload:
    """Streams a video to disk and queues it for `session`, or for a new draft.

    Raises VideoError, and keeps nothing, when the file is refused.
    """
    if byte_count > MAX_UPLOAD_BYTES:
        raise VideoError(TOO_LARGE_MESSAGE)
    upload_id = uuid.uuid4()
    source_path = get_source_path(upload_id)
    source_path.parent.mkdir(parents=True, exist_ok=True)
    try:
        with source_path.open("wb") as source_file:
            shutil.copyfileobj(stream, source_file)
        if source_path.stat().st_size != byte_count:
            raise VideoError("The upload was interrupted. Please try again.")
        read_source_video(upload_id)
        upload = create_upload(upload_id=upload_id, file_name=file_name, session=session)
    except BaseException:
        source_path.unlink(missing_ok=True)
        raise
    transaction.on_commit(request_transcoding)
    return upload


@transaction.atomic
def create_upload(*, upload_id: uuid.UUID, file_name: str, session: Session | None) -> VideoUpload:
    if session is None:
        session = Session.objects.create(title=derive_title(file_name), file_name=file_name)
    else:
        session.file_name = file_name
        session.save(update_fields=["file_name"])
        session.uploads.filter(status__in=[UploadStatus.PROCESSING, UploadStatus.FAILED]).update(
            status=UploadStatus.SUPERSEDED, superseded_at=timezone.now()
        )
    return VideoUpload.objects.create(id=upload_id, session=session, file_name=file_name)


def derive_title(file_name: str) -> str:
    """Turns "morning-yoga_flow.mov" into "Morning yoga flow"."""
    words = re.sub(r"[\s_-]+", " ", PurePath(file_name).stem).strip()
    return capfirst(words)[:MAX_TITLE_LENGTH] or "Untitled"


def retry_upload(*, upload: VideoUpload) -> None:
    VideoUpload.objects.filter(id=upload.id, status=UploadStatus.FAILED).update(
        status=UploadStatus.PROCESSING,
        failure_reason="",
        progress_percent=0,
        attempt_count=0,
        lease_ends_at=None,
    )
    transaction.on_commit(request_transcoding)
