"""What a session or a program needs before members see it."""

from collections.abc import Iterable, Mapping

from django.db import transaction
from django.db.models import QuerySet

from catalogue.choices import Equipment, ProgramSchedule, PublicationStatus
from catalogue.models import MAX_PROGRAM_WEEK, CatalogueItem, Program, ProgramEntry, Session

PREGNANCY_WEEK_COUNT = 40

# Field name: how the console names it in "Still needs …"
REQUIRED_SESSION_FIELDS = {
    "playlist_path": "a ready video",
    "description": "a description",
    "coach": "a coach",
    "level": "a level",
    "activity": "an activity",
    "equipment": "its equipment",
    "met": "a MET value",
    "is_low_impact": "the low-impact answer",
    "is_recovery": "the postnatal answer",
}


def get_missing_session_fields(session: Session) -> dict[str, str]:
    """Returns the entries of REQUIRED_SESSION_FIELDS that `session` leaves empty."""
    return {
        name: label
        for name, label in REQUIRED_SESSION_FIELDS.items()
        if session.serializable_value(name) in (None, "", [])
    }


def get_session_errors(session: Session) -> dict[str, str]:
    """Returns messages by field name for a session that must not be saved as it is."""
    errors = {}
    if session.status != PublicationStatus.DRAFT:
        errors = dict.fromkeys(
            get_missing_session_fields(session), "Members can see this session, so this is needed."
        )
    if Equipment.NONE in session.equipment and len(session.equipment) > 1:
        errors["equipment"] = "“None” cannot be combined with other equipment."
    if session.is_recovery and session.is_low_impact is False:
        errors["is_recovery"] = "Only a low-impact session is safe before the postnatal check."
    return errors


def get_missing_program_parts(program: Program) -> list[str]:
    """Expects `entries__session` to be prefetched."""
    is_present_by_label = {
        "a description": bool(program.description),
        "a picture": bool(program.thumbnail_key),
        "a published session": any(entry.session.is_published for entry in program.entries.all()),
    }
    return [label for label, is_present in is_present_by_label.items() if not is_present]


def get_max_week(schedule: str) -> int:
    return PREGNANCY_WEEK_COUNT if schedule == ProgramSchedule.PREGNANCY else MAX_PROGRAM_WEEK


def publish_sessions(*, sessions: QuerySet[Session]) -> dict[CatalogueItem, list[str]]:
    """Publishes the complete `sessions`. Returns what each of the others is missing."""
    return publish_complete_items(
        sessions, {item: list(get_missing_session_fields(item).values()) for item in sessions}
    )


def publish_programs(*, programs: QuerySet[Program]) -> dict[CatalogueItem, list[str]]:
    """Publishes the complete `programs`. Returns what each of the others is missing."""
    programs = programs.prefetch_related("entries__session")
    return publish_complete_items(
        programs, {item: get_missing_program_parts(item) for item in programs}
    )


def publish_complete_items(
    items: QuerySet[Session] | QuerySet[Program], missing_parts: dict[CatalogueItem, list[str]]
) -> dict[CatalogueItem, list[str]]:
    complete_ids = [item.id for item, parts in missing_parts.items() if not parts]
    items.filter(id__in=complete_ids).update(status=PublicationStatus.PUBLISHED)
    return {item: parts for item, parts in missing_parts.items() if parts}


def withdraw_items(*, items: QuerySet[Session] | QuerySet[Program]) -> int:
    """Unpublishes `items` and keeps their rows, which members' history refers to."""
    return items.filter(status=PublicationStatus.PUBLISHED).update(
        status=PublicationStatus.WITHDRAWN
    )


@transaction.atomic
def replace_program_entries(
    *, entries_by_program_id: Mapping[str, Iterable[tuple[str, int]]]
) -> None:
    """Gives each program exactly the (session id, week) pairs listed for it, in that order."""
    ProgramEntry.objects.filter(program_id__in=entries_by_program_id).delete()
    ProgramEntry.objects.bulk_create(
        ProgramEntry(program_id=program_id, session_id=session_id, week=week, position=position)
        for program_id, entries in entries_by_program_id.items()
        for position, (session_id, week) in enumerate(entries)
    )
