"""Transcodes pending uploads. The VideoUpload table is the queue, so Redis holds no state.

A worker takes a lease on an upload and renews it as ffmpeg reports progress. When the worker is
killed, the lease expires and another worker starts again.
"""

import logging
import uuid
from io import BytesIO

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from catalogue import ffmpeg
from catalogue.choices import UploadStatus
from catalogue.durations import format_duration
from catalogue.models import Session, VideoUpload
from catalogue.thumbnails import store_thumbnail
from catalogue.upload_files import (
    delete_output_directory,
    get_output_directory,
    get_source_path,
    read_source_video,
)

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
DURATION_TOLERANCE_SEC = 2


class LeaseLostError(Exception):
    """The upload was superseded, its session was deleted, or another worker took it over."""


@transaction.atomic
def claim_next_upload() -> VideoUpload | None:
    """Leases the oldest pending upload, unless MAX_CONCURRENT_TRANSCODES leases are running."""
    now = timezone.now()
    uploads = list(
        VideoUpload.objects.filter(status=UploadStatus.PROCESSING, session__isnull=False)
        .select_for_update()
        .order_by("created_at", "id")
    )
    pending_uploads = [item for item in uploads if (item.lease_ends_at or now) <= now]
    running_count = len(uploads) - len(pending_uploads)
    if not pending_uploads or running_count >= settings.MAX_CONCURRENT_TRANSCODES:
        return None

    upload = pending_uploads[0]
    delete_output_directory(upload.lease_id)
    upload.lease_id = uuid.uuid4()
    upload.lease_ends_at = now + settings.TRANSCODE_LEASE_DURATION
    upload.attempt_count += 1
    upload.progress_percent = 0
    upload.save(update_fields=["lease_id", "lease_ends_at", "attempt_count", "progress_percent"])
    return upload


def transcode_upload(upload: VideoUpload) -> None:
    """Leaves the leased `upload` ready or failed, unless its lease is lost."""
    try:
        convert_and_attach_video(upload)
    except LeaseLostError:
        delete_output_directory(upload.lease_id)
    except ffmpeg.VideoError as error:
        fail_upload(upload, reason=str(error))
    except OSError:
        logger.exception("Transcoding upload %s failed.", upload.id)
        fail_upload(upload, reason="The server could not store the video. Its disk may be full.")


def convert_and_attach_video(upload: VideoUpload) -> None:
    if upload.attempt_count > MAX_ATTEMPT_COUNT:
        raise ffmpeg.VideoError("Processing was interrupted several times. Please retry.")
    if upload.lease_id is None:
        raise LeaseLostError
    source = read_source_video(upload.id)
    output_directory = get_output_directory(upload.lease_id)
    output_directory.mkdir(parents=True)
    ffmpeg.write_hls(source, output_directory, lambda percent: renew_lease(upload, percent))

    # ffmpeg exits with 0 on a truncated file.
    converted_sec = ffmpeg.write_preview(output_directory).duration_sec
    if converted_sec < source.duration_sec - DURATION_TOLERANCE_SEC:
        raise ffmpeg.VideoError(
            f"The file is incomplete: it stops at {format_duration(converted_sec)} of "
            f"{format_duration(source.duration_sec)}. Copy it from the camera and upload it again."
        )

    attach_video(
        upload,
        playlist_path=f"{output_directory.name}/{ffmpeg.MASTER_PLAYLIST_NAME}",
        duration_sec=source.duration_sec,
        thumbnail_key=store_thumbnail(BytesIO(ffmpeg.extract_frame(source))),
    )
    get_source_path(upload.id).unlink(missing_ok=True)


def select_leased_upload(upload: VideoUpload) -> QuerySet[VideoUpload]:
    return VideoUpload.objects.filter(
        id=upload.id,
        lease_id=upload.lease_id,
        status=UploadStatus.PROCESSING,
        session__isnull=False,
    )


def renew_lease(upload: VideoUpload, progress_percent: int) -> None:
    if not select_leased_upload(upload).update(
        lease_ends_at=timezone.now() + settings.TRANSCODE_LEASE_DURATION,
        progress_percent=progress_percent,
    ):
        raise LeaseLostError


def fail_upload(upload: VideoUpload, *, reason: str) -> None:
    select_leased_upload(upload).update(status=UploadStatus.FAILED, failure_reason=reason)
    delete_output_directory(upload.lease_id)


@transaction.atomic
def attach_video(
    upload: VideoUpload, *, playlist_path: str, duration_sec: int, thumbnail_key: str
) -> None:
    """Switches the session to the new video. It keeps a thumbnail that it already has."""
    sessions = Session.objects.filter(id=upload.session_id)
    sessions.update(playlist_path=playlist_path, duration_sec=duration_sec)
    sessions.filter(thumbnail_key="").update(thumbnail_key=thumbnail_key)
    VideoUpload.objects.filter(session_id=upload.session_id, status=UploadStatus.READY).update(
        status=UploadStatus.SUPERSEDED, superseded_at=timezone.now()
    )
    if not select_leased_upload(upload).update(status=UploadStatus.READY, progress_percent=100):
        raise LeaseLostError
