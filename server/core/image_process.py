"""Runs `core.images.encode_photo` where its memory does no harm.

A 50-megapixel PNG decodes to 200 MB, which an API worker must neither allocate nor keep, so it goes
to a short-lived child process. Unlike a Celery task, that needs no Redis. This module imports no
Django, so that the child starts quickly.
"""

import pickle
import shutil
import subprocess
import sys
import threading
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

from core.images import EncodedPhoto, InvalidImageError, encode_photo, is_small_jpeg
from core.memory import large_allocation_lock

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
TIMEOUT_SEC = 45

# One child for each API worker bounds the memory of the whole machine.
child_process_lock = threading.Lock()


def encode_uploaded_photo(upload: IO[bytes]) -> EncodedPhoto:
    """Raises InvalidImageError for a bad picture, and SubprocessError if the child fails."""
    with large_allocation_lock:
        # Starting a child would take longer than encoding the photo.
        if is_small_jpeg(upload):
            return encode_photo(upload)
    return encode_photo_in_child_process(upload)


def encode_photo_in_child_process(upload: IO[bytes]) -> EncodedPhoto:
    with TemporaryFile() as input_file:
        shutil.copyfileobj(upload, input_file)
        input_file.seek(0)
        with child_process_lock:
            output = subprocess.check_output(
                [sys.executable, "-m", __name__],
                stdin=input_file,
                cwd=SERVER_DIRECTORY,
                timeout=TIMEOUT_SEC,
            )
    result: EncodedPhoto | InvalidImageError = pickle.loads(output)
    if isinstance(result, InvalidImageError):
        raise result
    return result


def main() -> None:
    """The child: reads the picture from stdin, and writes the pickled result to stdout."""
    result: EncodedPhoto | InvalidImageError
    try:
        result = encode_photo(sys.stdin.buffer)
    except InvalidImageError as error:
        result = error
    pickle.dump(result, sys.stdout.buffer)


if __name__ == "__main__":
    main()
