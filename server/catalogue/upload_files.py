"""Where an upload's files are stored, and which files are accepted."""

import shutil
from pathlib import Path
from uuid import UUID

from catalogue.durations import format_duration
from catalogue.ffmpeg import SourceVideo, VideoError, probe_video
from catalogue.models import MAX_DURATION_SEC, MIN_DURATION_SEC
from catalogue.playback import VIDEO_ROOT
from core.files import get_private_storage


def get_source_path(upload_id: UUID) -> Path:
    return Path(get_private_storage().path(f"video-uploads/{upload_id.hex}"))


def get_output_directory(lease_id: UUID) -> Path:
    """Each attempt has its own directory, so an orphaned ffmpeg cannot damage a later attempt."""
    return Path(get_private_storage().path(f"{VIDEO_ROOT}/{lease_id.hex}"))


def delete_output_directory(lease_id: UUID | None) -> None:
    if lease_id:
        shutil.rmtree(get_output_directory(lease_id), ignore_errors=True)


def read_source_video(upload_id: UUID) -> SourceVideo:
    """Raises VideoError unless the upload's file is a video of an accepted duration."""
    source = probe_video(get_source_path(upload_id))
    if not MIN_DURATION_SEC <= source.duration_sec <= MAX_DURATION_SEC:
        raise VideoError(
            f"This video lasts {format_duration(source.duration_sec)}. A session must last from "
            f"{MIN_DURATION_SEC // 60} to {MAX_DURATION_SEC // 60} minutes."
        )
    return source
