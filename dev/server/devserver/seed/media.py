"""Stores the sample thumbnails, and HLS playlists that repeat the exercise loops."""

import shutil
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from catalogue.playback import VIDEO_ROOT
from catalogue.thumbnails import store_thumbnail
from core.files import get_private_storage
from devserver.seed.sources import MEDIA_DIRECTORY

SEGMENT_DURATION_SEC = 5
SAMPLE_DIRECTORY_NAME = "samples"


def store_pictures() -> dict[str, str]:
    """Returns the thumbnail_key of every thumbnail and illustration, by file stem."""
    paths = sorted(MEDIA_DIRECTORY.glob("*/*.webp"))
    with ThreadPoolExecutor() as executor:
        keys = executor.map(store_thumbnail, paths)
    return {path.stem: key for path, key in zip(paths, keys, strict=True)}


def get_sample_directory() -> Path:
    return Path(get_private_storage().path(f"{VIDEO_ROOT}/{SAMPLE_DIRECTORY_NAME}"))


def store_segments() -> None:
    output_directory = get_sample_directory()
    output_directory.mkdir(parents=True, exist_ok=True)
    for path in MEDIA_DIRECTORY.glob("segments/*.mpegts"):
        shutil.copyfile(path, output_directory / f"{path.stem}.ts")


def store_playlist(session_id: str, segment_names: Iterable[str]) -> str:
    """Writes a playlist of `segment_names` and returns its Session.playlist_path."""
    entries = [f"#EXTINF:{SEGMENT_DURATION_SEC}.0,\n{name}.ts\n" for name in segment_names]
    (get_sample_directory() / f"{session_id}.m3u8").write_text(
        "#EXTM3U\n"
        "#EXT-X-VERSION:3\n"
        "#EXT-X-PLAYLIST-TYPE:VOD\n"
        f"#EXT-X-TARGETDURATION:{SEGMENT_DURATION_SEC}\n"
        # Every loop's timestamps start at zero.
        + "#EXT-X-DISCONTINUITY\n".join(entries)
        + "#EXT-X-ENDLIST\n"
    )
    return f"{SAMPLE_DIRECTORY_NAME}/{session_id}.m3u8"
