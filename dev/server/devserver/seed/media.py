"""Stores the sample thumbnails, and HLS playlists that repeat the exercise loops."""

import shutil
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from PIL import Image, ImageOps

from catalogue.playback import VIDEO_ROOT
from catalogue.thumbnails import FULL_SIZE, encode_webp, store_thumbnail, store_thumbnail_files
from core.files import get_private_storage
from devserver.seed.sources import MEDIA_DIRECTORY

SEGMENT_DURATION_SEC = 5
SAMPLE_DIRECTORY_NAME = "samples"


def store_pictures() -> dict[str, str]:
    """Returns the thumbnail_key of every thumbnail and illustration, by file stem."""
    paths = sorted(MEDIA_DIRECTORY.glob("*/*.webp"))
    with ThreadPoolExecutor() as executor:
        keys = dict(
            zip((path.stem for path in paths), executor.map(store_picture, paths), strict=True)
        )
    # Fathers have too few pictures to fill a row of suggestions.
    return keys | {
        f"{path.stem}-mirrored": store_mirrored_picture(path)
        for path in paths
        if path.stem.startswith("father")
    }


def store_picture(path: Path) -> str:
    with Image.open(path) as image:
        if image.size == FULL_SIZE:
            # Re-encoding these would take most of the seed's time.
            return store_thumbnail_files(image, path.read_bytes())
    return store_thumbnail(path)


def store_mirrored_picture(path: Path) -> str:
    with Image.open(path) as image:
        mirrored_image = ImageOps.mirror(image.resize(FULL_SIZE))
    return store_thumbnail_files(mirrored_image, encode_webp(mirrored_image))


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
