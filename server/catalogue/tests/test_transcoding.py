import re
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from django.utils import timezone
from kombu.exceptions import OperationalError

from catalogue import ffmpeg, tasks
from catalogue.models import Session, VideoUpload
from catalogue.tests.factories import SessionFactory
from catalogue.tests.media import create_video
from catalogue.transcoding import claim_next_upload, transcode_upload
from catalogue.upload_files import get_output_directory, get_source_path
from catalogue.uploads import receive_upload, retry_upload

pytestmark = pytest.mark.django_db


def upload_video(content=None, session=None):
    content = create_video() if content is None else content
    return receive_upload(
        stream=BytesIO(content), byte_count=len(content), file_name="my-flow.mov", session=session
    )


def run_worker(upload):
    tasks.transcode_next_upload()
    return VideoUpload.objects.get(id=upload.id)


def transcode_short_video(tmp_path, **video_options):
    """Returns the master playlist. Rendition tests skip the five-minute minimum, to stay fast."""
    source_path = tmp_path / "source"
    source_path.write_bytes(create_video(duration_sec=12, **video_options))
    ffmpeg.write_hls(ffmpeg.probe_video(source_path), tmp_path, lambda percent: None)
    return (tmp_path / "master.m3u8").read_text()


def get_resolutions(master_playlist):
    return re.findall(r"RESOLUTION=(\w+)", master_playlist)


def travel_past_the_lease():
    return time_machine.travel(timezone.now() + timedelta(minutes=3))


def test_upload_creates_a_draft_named_after_the_file():
    session = upload_video().session

    assert (session.title, session.status, session.file_name) == ("My flow", "draft", "my-flow.mov")


def test_transcoding_gives_the_session_its_duration_playlist_and_thumbnail():
    upload = run_worker(upload_video())

    assert upload.status == "ready"
    assert upload.session.duration_sec == 300
    assert upload.session.playlist_path == f"{upload.lease_id.hex}/master.m3u8"
    assert len(upload.session.thumbnail_key) == 12


def test_full_hd_source_gets_three_renditions(tmp_path):
    master_playlist = transcode_short_video(tmp_path, size="1920x1080")

    assert get_resolutions(master_playlist) == ["640x360", "1280x720", "1920x1080"]


def test_rotated_mov_is_upright_and_not_enlarged(tmp_path):
    master_playlist = transcode_short_video(
        tmp_path, size="640x480", extension="mov", options=("-metadata:s:v", "rotate=90")
    )

    assert get_resolutions(master_playlist) == ["360x480", "480x640"]


@pytest.mark.parametrize("has_audio", [True, False])
def test_renditions_have_sound_only_when_the_source_has(tmp_path, has_audio):
    assert ("mp4a" in transcode_short_video(tmp_path, has_audio=has_audio)) is has_audio


def test_hdr_source_is_tone_mapped_to_sdr(tmp_path):
    hlg_tags = "colour_primaries=9:transfer_characteristics=18:matrix_coefficients=9"
    transcode_short_video(tmp_path, options=("-bsf:v", f"h264_metadata={hlg_tags}"))

    assert ffmpeg.probe_video(tmp_path / "source").is_hdr
    assert not ffmpeg.write_preview(tmp_path).is_hdr


@pytest.mark.parametrize(("duration_sec", "length"), [(298, "4:58"), (2402, "40:02")])
def test_video_outside_5_to_40_minutes_is_refused(duration_sec, length):
    with pytest.raises(
        ffmpeg.VideoError, match=f"lasts {length}. A session must last from 5 to 40"
    ):
        upload_video(create_video(duration_sec))


def test_video_of_exactly_40_minutes_is_accepted():
    assert upload_video(create_video(2400)).status == "processing"


@pytest.mark.parametrize("content", [b"", b"Shopping list", b"#EXTM3U\n#EXTINF:300,\nother.ts\n"])
def test_file_that_is_not_a_video_is_refused(content):
    with pytest.raises(ffmpeg.VideoError, match="not an MP4 or MOV video"):
        upload_video(content)


def test_sound_recording_is_refused():
    with pytest.raises(ffmpeg.VideoError, match="has no picture"):
        upload_video(create_video(duration_sec=2, has_audio=True, options=("-vn",)))


def test_refused_file_leaves_nothing_behind(settings):
    with pytest.raises(ffmpeg.VideoError):
        upload_video(b"Shopping list")

    assert not Session.objects.exists()
    assert list((settings.STORAGE_ROOT / "private/video-uploads").iterdir()) == []


def test_interrupted_transfer_is_refused():
    with pytest.raises(ffmpeg.VideoError, match="interrupted"):
        receive_upload(stream=BytesIO(b"half"), byte_count=8, file_name="flow.mp4")


def test_missing_ffmpeg_is_named(monkeypatch):
    content = create_video()
    monkeypatch.setenv("PATH", "")

    with pytest.raises(ffmpeg.VideoError, match="ffprobe is not installed"):
        upload_video(content)


def test_truncated_file_fails_with_the_cause():
    content = create_video()

    upload = run_worker(upload_video(content[: len(content) // 2]))

    assert upload.status == "failed"
    assert upload.failure_reason.startswith("The file is incomplete")


def test_old_video_plays_until_its_replacement_is_ready():
    session = SessionFactory(playlist_path="old/master.m3u8")
    upload = upload_video(session=session)
    assert Session.objects.get().playlist_path == "old/master.m3u8"

    upload = run_worker(upload)

    assert Session.objects.get().playlist_path == f"{upload.lease_id.hex}/master.m3u8"


def test_replacement_keeps_the_chosen_thumbnail():
    upload = run_worker(upload_video(session=SessionFactory(thumbnail_key="chosen")))

    assert upload.session.thumbnail_key == "chosen"


def test_upload_superseded_during_transcoding_is_not_attached():
    session = SessionFactory(playlist_path="old/master.m3u8")
    upload_video(session=session)
    running_upload = claim_next_upload()
    upload_video(session=session)

    transcode_upload(running_upload)

    assert Session.objects.get().playlist_path == "old/master.m3u8"
    assert not get_output_directory(running_upload.lease_id).exists()


def test_one_upload_is_transcoded_at_a_time():
    upload_video()
    upload_video()
    claim_next_upload()

    assert claim_next_upload() is None


def test_upload_of_a_killed_worker_is_transcoded_after_its_lease_expires():
    upload = upload_video()
    claim_next_upload()

    with travel_past_the_lease():
        assert run_worker(upload).status == "ready"


def test_upload_that_keeps_killing_workers_fails():
    upload = upload_video()
    VideoUpload.objects.update(attempt_count=3)

    assert run_worker(upload).failure_reason.startswith("Processing was interrupted")


def test_retry_transcodes_a_failed_upload():
    upload = upload_video()
    VideoUpload.objects.update(status="failed", attempt_count=4)

    retry_upload(upload=upload)

    assert run_worker(upload).status == "ready"


def test_upload_is_kept_while_redis_is_down(monkeypatch, django_capture_on_commit_callbacks):
    def raise_connection_error(**options):
        raise OperationalError

    monkeypatch.setattr(tasks.transcode_next_upload, "apply_async", raise_connection_error)
    with django_capture_on_commit_callbacks(execute=True):
        upload_video()

    assert VideoUpload.objects.get().status == "processing"


@pytest.mark.parametrize(("hour_count", "is_kept"), [(11, True), (13, False)])
def test_replaced_video_outlives_its_tokens(hour_count, is_kept):
    old_upload = run_worker(upload_video())
    run_worker(upload_video(session=old_upload.session))

    with time_machine.travel(timezone.now() + timedelta(hours=hour_count)):
        tasks.delete_unused_videos()

    assert get_output_directory(old_upload.lease_id).exists() is is_kept


def test_files_of_a_deleted_draft_are_deleted():
    upload = upload_video()
    upload.session.delete()

    tasks.delete_unused_videos()

    assert not get_source_path(upload.id).exists()
