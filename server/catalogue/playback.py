"""Signed video URLs: /videos/<token>/<file name>.

The token names one directory of the private storage. It sits in the path, so the relative URLs in
a playlist inherit it, and a television needs no credentials.
"""

from datetime import timedelta

from django.core.signing import TimestampSigner
from django.urls import reverse

VIDEO_ROOT = "videos"
TOKEN_LIFETIME = timedelta(hours=12)
CONTENT_TYPES = {
    "m3u8": "application/vnd.apple.mpegurl",
    "ts": "video/mp2t",
    "mp4": "video/mp4",
}


def create_signer() -> TimestampSigner:
    return TimestampSigner(salt="catalogue.playback", sep=".")


def sign_video_path(video_path: str) -> str:
    """Returns the root-relative URL of `video_path`, "<directory>/<file name>" under VIDEO_ROOT."""
    directory_name, file_name = video_path.split("/")
    token = create_signer().sign(directory_name)
    return reverse("video-file", kwargs={"token": token, "file_name": file_name})


def read_directory_name(token: str) -> str:
    """Raises BadSignature when `token` is forged or older than TOKEN_LIFETIME."""
    return create_signer().unsign(token, max_age=TOKEN_LIFETIME)
