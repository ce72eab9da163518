"""The sessions that program-builder.js offers."""

from typing import Any

from catalogue.choices import Activity, PublicationStatus, SessionLevel
from catalogue.durations import round_to_minutes
from catalogue.models import Session
from catalogue.thumbnails import get_list_url

ACTIVITY_LABELS = dict(Activity.choices)
LEVEL_LABELS = dict(SessionLevel.choices)
STATUS_WARNINGS = dict(PublicationStatus.choices) | {PublicationStatus.PUBLISHED: ""}


def list_library_entries() -> list[dict[str, str]]:
    # Named tuples: building thousands of model instances would take most of the page's time.
    sessions = Session.objects.order_by("-created_at").values_list(
        *("id", "title", "duration_sec", "activity", "level"),
        *("coach__name", "thumbnail_key", "status"),
        named=True,
    )
    return [build_library_entry(session) for session in sessions]


def build_library_entry(session: Any) -> dict[str, str]:
    details = [
        f"{round_to_minutes(session.duration_sec)} min" if session.duration_sec else None,
        ACTIVITY_LABELS.get(session.activity),
        LEVEL_LABELS.get(session.level),
        session.coach__name,
    ]
    return {
        "id": session.id,
        "title": session.title,
        "detail": " · ".join(filter(None, details)),
        "thumbUrl": get_list_url(session.thumbnail_key) if session.thumbnail_key else "",
        "warning": str(STATUS_WARNINGS[session.status]),
    }
