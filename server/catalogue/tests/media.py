"""Real video files that are small enough to transcode in about a second."""

import subprocess
from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import ExifTags, Image


def run_ffmpeg(*arguments):
    subprocess.run(["ffmpeg", "-nostdin", "-loglevel", "error", *arguments], check=True)


@cache
def create_video(duration_sec=300, size="64x36", extension="mp4", has_audio=False, options=()):
    inputs = ["-f", "lavfi", "-i", f"testsrc2=size={size}:rate=1/2"]
    if has_audio:
        inputs += ["-f", "lavfi", "-i", "anullsrc=sample_rate=8000:channel_layout=mono"]
    with TemporaryDirectory() as directory:
        encoded_path = Path(directory, f"encoded.{extension}")
        output_path = Path(directory, f"output.{extension}")
        run_ffmpeg(*inputs, "-t", str(duration_sec), "-preset", "ultrafast", encoded_path)
        run_ffmpeg(
            "-i", encoded_path, "-c", "copy", "-movflags", "faststart", *options, output_path
        )
        return output_path.read_bytes()


def create_jpeg(color="green"):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Phone"
    buffer = BytesIO()
    Image.new("RGB", (300, 400), color).save(buffer, "JPEG", exif=exif)
    buffer.seek(0)
    buffer.name = "picture.jpg"
    return buffer
