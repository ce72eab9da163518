"""Runs ffprobe and ffmpeg on an uploaded file."""

import json
import logging
import subprocess
import tempfile
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

logger = logging.getLogger(__name__)

MASTER_PLAYLIST_NAME = "master.m3u8"
PREVIEW_FILE_NAME = "preview.mp4"
SEGMENT_DURATION_SEC = 6
PROBE_TIMEOUT_SEC = 20
FRAME_SHORT_SIDE_PX = 720
# Pixels on the short side: maximum kilobits per second
BITRATE_BY_RESOLUTION = {360: 700, 720: 2500, 1080: 4500}

# Forcing the MP4/MOV demuxer keeps a playlist under a false name from opening other files or URLs.
INPUT_OPTIONS = ["-protocol_whitelist", "file", "-f", "mov"]
FFMPEG_COMMAND = ["ffmpeg", "-nostdin", "-y", "-loglevel", "error"]

# Phones record HDR by default. Without tone mapping, its colours look grey in an SDR stream.
HDR_TRANSFERS = {"arib-std-b67", "smpte2084"}
TONE_MAPPING_FILTERS = (
    "zscale=transfer=linear:npl=100,format=gbrpf32le,zscale=primaries=bt709,"
    "tonemap=hable:desat=0,zscale=transfer=bt709:matrix=bt709:range=tv,"
)

NOT_A_VIDEO_MESSAGE = "This file is not an MP4 or MOV video, or it is damaged."
CONVERSION_FAILED_MESSAGE = (
    "The video could not be converted. Retry, or export it again as an MP4 and upload that."
)


class VideoError(Exception):
    """Its message is the cause, in words for a coach."""


@dataclass(frozen=True)
class SourceVideo:
    path: Path
    duration_sec: int
    short_side_px: int
    has_audio: bool
    is_hdr: bool

    @property
    def color_filters(self) -> str:
        return (TONE_MAPPING_FILTERS if self.is_hdr else "") + "format=yuv420p"


def run_command(command: list[str], *, failure_message: str, timeout_sec: int = 120) -> bytes:
    try:
        return subprocess.run(command, capture_output=True, check=True, timeout=timeout_sec).stdout
    except FileNotFoundError as error:
        message = f"{command[0]} is not installed on the server. Please tell your administrator."
        raise VideoError(message) from error
    except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
        logger.info("%s failed: %r", command[0], error.stderr)
        raise VideoError(failure_message) from error


def probe_video(path: Path) -> SourceVideo:
    output = run_command(
        [
            "ffprobe",
            "-loglevel",
            "error",
            "-show_streams",
            "-of",
            "json",
            *INPUT_OPTIONS,
            str(path),
        ],
        failure_message=NOT_A_VIDEO_MESSAGE,
        timeout_sec=PROBE_TIMEOUT_SEC,
    )
    streams = json.loads(output)["streams"]
    video_streams = [
        stream
        for stream in streams
        if stream.get("width") and not stream["disposition"]["attached_pic"]
    ]
    if not video_streams:
        raise VideoError("This file has no picture. Please upload a video.")
    stream = video_streams[0]
    return SourceVideo(
        path=path,
        duration_sec=round(float(stream.get("duration", 0))),
        short_side_px=min(stream["width"], stream["height"]),
        has_audio=any(stream.get("codec_type") == "audio" for stream in streams),
        is_hdr=stream.get("color_transfer") in HDR_TRANSFERS,
    )


def choose_renditions(short_side_px: int) -> dict[int, int]:
    """Returns bitrates by resolution, ascending. A rendition is never larger than the source."""
    even_short_side_px = short_side_px // 2 * 2
    renditions: dict[int, int] = {}
    for resolution, bitrate in BITRATE_BY_RESOLUTION.items():
        renditions.setdefault(min(resolution, even_short_side_px), bitrate)
    return renditions


def build_scale_filter(short_side_px: int) -> str:
    # ffmpeg applies the file's rotation first, so iw and ih are the displayed dimensions.
    return f"scale='if(gt(iw,ih),-2,{short_side_px})':'if(gt(iw,ih),{short_side_px},-2)'"


def build_hls_command(source: SourceVideo, output_directory: Path) -> list[str]:
    renditions = choose_renditions(source.short_side_px)
    filter_graph = (
        f"[0:V:0]{build_scale_filter(max(renditions))},{source.color_filters},"
        f"split={len(renditions)}" + "".join(f"[in{resolution}]" for resolution in renditions)
    )
    stream_options = []
    variants = []
    for index, (resolution, bitrate) in enumerate(renditions.items()):
        filter_graph += f";[in{resolution}]{build_scale_filter(resolution)}[out{resolution}]"
        stream_options += ["-map", f"[out{resolution}]"]
        stream_options += [f"-maxrate:v:{index}", f"{bitrate}k"]
        stream_options += [f"-bufsize:v:{index}", f"{bitrate * 2}k"]
        if source.has_audio:
            stream_options += ["-map", "0:a:0"]
        variants.append(f"v:{index},a:{index}" if source.has_audio else f"v:{index}")
    return [
        *FFMPEG_COMMAND,
        *("-progress", "pipe:1", "-stats_period", "2"),
        *(*INPUT_OPTIONS, "-i", str(source.path)),
        *("-filter_complex", filter_graph, *stream_options),
        *("-map_metadata", "-1"),  # A phone's file records where it was filmed.
        *("-c:v", "libx264", "-preset", "veryfast", "-crf", "23", "-fpsmax", "30"),
        *("-force_key_frames", f"expr:gte(t,n_forced*{SEGMENT_DURATION_SEC})"),
        *("-c:a", "aac", "-b:a", "128k", "-ac", "2", "-ar", "48000"),
        *("-f", "hls", "-hls_time", str(SEGMENT_DURATION_SEC), "-hls_playlist_type", "vod"),
        *("-hls_flags", "independent_segments", "-var_stream_map", " ".join(variants)),
        *("-master_pl_name", MASTER_PLAYLIST_NAME),
        *("-hls_segment_filename", str(output_directory / "rendition-%v-%04d.ts")),
        str(output_directory / "rendition-%v.m3u8"),
    ]


def write_hls(
    source: SourceVideo, output_directory: Path, report_progress: Callable[[int], None]
) -> None:
    """Writes the renditions. An exception from `report_progress(percent)` stops ffmpeg."""
    command = build_hls_command(source, output_directory)
    with (
        tempfile.TemporaryFile() as error_log,
        subprocess.Popen(command, stdout=subprocess.PIPE, stderr=error_log, text=True) as process,
    ):
        try:
            for line in process.stdout or []:
                name, _, value = line.strip().partition("=")
                if name == "out_time_us" and value.isdigit():
                    report_progress(min(int(value) // (source.duration_sec * 10_000), 99))
        except BaseException:
            process.kill()
            raise
        if process.wait() != 0:
            error_log.seek(0)
            logger.warning("ffmpeg failed on %s: %r", source.path, error_log.read(2000))
            raise VideoError(CONVERSION_FAILED_MESSAGE)


def write_preview(output_directory: Path) -> SourceVideo:
    """Copies the smallest rendition into an MP4, for console browsers that cannot play HLS."""
    preview_path = output_directory / PREVIEW_FILE_NAME
    run_command(
        [
            *FFMPEG_COMMAND,
            *("-protocol_whitelist", "file", "-i", str(output_directory / "rendition-0.m3u8")),
            *("-c", "copy", "-movflags", "faststart", str(preview_path)),
        ],
        failure_message=CONVERSION_FAILED_MESSAGE,
    )
    return probe_video(preview_path)


def extract_frame(source: SourceVideo) -> bytes:
    """Returns a PNG of a representative frame from a third of the way in, past any intro."""
    scale_filter = build_scale_filter(min(source.short_side_px, FRAME_SHORT_SIDE_PX))
    filters = f"{scale_filter},{source.color_filters},thumbnail=30"
    return run_command(
        [
            *FFMPEG_COMMAND,
            *("-ss", str(source.duration_sec // 3), *INPUT_OPTIONS, "-i", str(source.path)),
            *("-map", "0:V:0", "-vf", filters, "-frames:v", "1"),
            *("-c:v", "png", "-f", "image2pipe", "pipe:1"),
        ],
        failure_message=CONVERSION_FAILED_MESSAGE,
    )
