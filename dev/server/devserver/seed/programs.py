from datetime import timedelta
from itertools import cycle, islice
from typing import Any

from django.utils import timezone

from catalogue.choices import PublicationStatus
from catalogue.models import MAX_DURATION_SEC, Program, ProgramEntry, Session
from devserver.seed.sessions import derive_id
from devserver.seed.sources import read_data_file


def create_programs(
    sessions_by_series: dict[str, list[Session]], thumbnail_keys: dict[str, str]
) -> None:
    first_created_at = timezone.now() - timedelta(days=365)
    programs = []
    entries = []
    for index, table in enumerate(read_data_file("programs.toml")["programs"]):
        phases = table.pop("phases")
        max_duration_sec = table.pop("max_duration_sec", MAX_DURATION_SEC)
        program = Program(
            id=derive_id(table["title"]),
            thumbnail_key=thumbnail_keys[table.pop("picture")],
            status=PublicationStatus.PUBLISHED,
            created_at=first_created_at + timedelta(days=index),
            **table,
        )
        programs.append(program)
        entries += [
            ProgramEntry(program=program, session=session, week=week, position=position)
            for week, sessions in enumerate(
                fill_weeks(phases, sessions_by_series, max_duration_sec), start=1
            )
            for position, session in enumerate(sessions)
        ]
    Program.objects.bulk_create(programs)
    ProgramEntry.objects.bulk_create(entries)


def fill_weeks(
    phases: list[dict[str, Any]],
    sessions_by_series: dict[str, list[Session]],
    max_duration_sec: int,
) -> list[list[Session]]:
    unused_sessions = {
        key: iter([item for item in sessions if (item.duration_sec or 0) <= max_duration_sec])
        for key, sessions in sessions_by_series.items()
    }
    weeks = []
    for phase in phases:
        series_keys = cycle(phase["series"])
        for _ in range(phase["weeks"]):
            week_keys = islice(series_keys, phase["per_week"])
            weeks.append([next(unused_sessions[key]) for key in week_keys])
    return weeks
