"""The encoded body of GET /catalogue, cached in each process until CatalogueVersion changes."""

import gzip
import hashlib
import threading
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

import orjson
from django.db import connection
from django.db.models import Prefetch

from catalogue.choices import PublicationStatus
from catalogue.models import Program, ProgramEntry, Session
from catalogue.serializers import CatalogueSerializer
from core.lookups import IsAnyOf

# Concurrent requests after a change wait for one build instead of each running their own.
build_lock = threading.Lock()


@dataclass(frozen=True)
class CatalogueSnapshot:
    content: bytes
    gzip_content: bytes
    etag: str


def get_current_snapshot() -> CatalogueSnapshot:
    # The version is read before the rows, so a snapshot is never older than its version.
    version_token = read_version_token()
    with build_lock:
        return build_snapshot(version_token)


def read_version_token() -> UUID | None:
    # Plain SQL: on this path, compiling the ORM query would cost more than running it.
    with connection.cursor() as cursor:
        cursor.execute("SELECT token FROM catalogue_catalogueversion")
        row = cursor.fetchone()
    return row[0] if row else None


@lru_cache(maxsize=1)
def build_snapshot(version_token: UUID | None) -> CatalogueSnapshot:
    """Encodes the current rows. `version_token` is only the cache key."""
    sessions = list(
        Session.objects.exclude(status=PublicationStatus.DRAFT)
        .select_related("coach")
        .order_by("-created_at", "id")
    )
    programs = load_programs([session.id for session in sessions if session.is_published])
    catalogue = {"sessions": sessions, "programs": programs}
    content = orjson.dumps(CatalogueSerializer().to_representation(catalogue))
    return CatalogueSnapshot(
        content=content,
        gzip_content=gzip.compress(content, compresslevel=6, mtime=0),
        etag=f'W/"{hashlib.sha256(content).hexdigest()[:32]}"',
    )


def load_programs(session_ids: list[str]) -> list[Program]:
    """Returns the published programs that contain any of `session_ids`, with only those entries."""
    entries = Prefetch("entries", ProgramEntry.objects.filter(IsAnyOf("session_id", session_ids)))
    programs = (
        Program.objects.filter(status=PublicationStatus.PUBLISHED)
        .prefetch_related(entries)
        .order_by("created_at", "id")
    )
    return [program for program in programs if program.entries.all()]
