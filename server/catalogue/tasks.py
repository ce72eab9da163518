import logging

from celery import shared_task
from django.db.models import Q
from django.utils import timezone
from kombu.exceptions import OperationalError

from catalogue.models import VideoUpload
from catalogue.playback import TOKEN_LIFETIME
from catalogue.transcoding import claim_next_upload, transcode_upload
from catalogue.upload_files import delete_output_directory, get_source_path

logger = logging.getLogger(__name__)


@shared_task(time_limit=6 * 60 * 60)
def transcode_next_upload() -> None:
    """Also runs on a schedule, which recovers from a killed worker or a lost message."""
    if upload := claim_next_upload():
        transcode_upload(upload)
        request_transcoding()


def request_transcoding() -> None:
    try:
        transcode_next_upload.apply_async(retry=False)
    except OperationalError:
        logger.warning("Redis is unreachable; the scheduler will start the transcoding.")


@shared_task
def delete_unused_videos() -> None:
    """Deletes the videos of deleted drafts, and replaced ones that no valid token can name."""
    unused_uploads = VideoUpload.objects.filter(
        Q(session=None) | Q(superseded_at__lt=timezone.now() - TOKEN_LIFETIME)
    )
    lease_id_by_upload_id = dict(unused_uploads.values_list("id", "lease_id"))
    for upload_id, lease_id in lease_id_by_upload_id.items():
        get_source_path(upload_id).unlink(missing_ok=True)
        delete_output_directory(lease_id)
    VideoUpload.objects.filter(id__in=lease_id_by_upload_id).delete()
