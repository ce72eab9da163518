"""Past workouts, favourites, plans and measurements of the demo accounts."""

import math
import uuid
from datetime import datetime, timedelta
from itertools import cycle

from django.utils import timezone

from accounts.models import User
from catalogue.models import Program, Session
from devserver.seed.accounts import DAYS_SINCE_BIRTH
from devserver.seed.sessions import derive_id
from progress.models import Measurement
from sync.models import SyncState, UserRecord
from training.choices import EnrollmentStatus, PlanStatus
from training.models import Enrollment, Favourite, PlannedSession, SessionNote, WorkoutLog

DEFAULT_WEIGHT_KG = 60
# (feeling, note, exercise to rework), in turn
LOG_DETAILS = [
    (4, "", ""),
    (5, "Felt so much better afterwards.", ""),
    (3, "Tired today, took the easier options.", ""),
    (4, "", ""),
    (None, "", ""),
    (4, "", "Breathing out on the effort"),
    (5, "", ""),
]


def create_histories(users: dict[str, User]) -> None:
    store_records(users["pregnant"], build_pregnancy_history(users["pregnant"]))
    store_records(users["postpartum"], build_postpartum_history(users["postpartum"]))
    store_records(users["expired"], build_expired_history(users["expired"]))


def build_pregnancy_history(user: User) -> list[UserRecord]:
    """Joined in week 12, and has done the first session of week 20."""
    program = Program.objects.get(title="Nine Months Strong")
    sessions = get_program_sessions(program, first_week=12, last_week=20)
    # Week 20 began three days ago.
    days_ago = [3 + 7 * week - day for week in range(8, 0, -1) for day in (0, 2, 5)] + [1]
    completed_sessions = list(zip(sessions, days_ago, strict=False))
    del completed_sessions[10]  # One skipped session.
    return [
        build_enrollment(program, days_ago=60),
        *build_logs(user, completed_sessions, program),
        build_plan(sessions[-2], program, days_ahead=1, hour=18),
        build_plan(sessions[-1], program, days_ahead=3, hour=8),
        *build_favourites(["Breath and deep core", "Quick back relief", "Happy hips"]),
        SessionNote(session_id=derive_id("Happy hips"), text="A cushion under the knees helps."),
        *build_measurements(
            [(58, 63.5, 74), (44, 64.2, 76), (30, 65, 79), (16, 66.1, 82), (2, 67, 85)]
        ),
    ]


def build_postpartum_history(user: User) -> list[UserRecord]:
    """Started in the first week, and has done everything up to the last session of week 6."""
    program = Program.objects.get(title="The First Year")
    sessions = get_program_sessions(program, first_week=1, last_week=7)
    days_ago = [DAYS_SINCE_BIRTH - 7 * week - day for week in range(6) for day in (2, 3, 5, 6)]
    return [
        build_enrollment(program, days_ago=DAYS_SINCE_BIRTH - 1),
        *build_logs(user, list(zip(sessions, days_ago, strict=False)), program),
        build_plan(sessions[-4], program, days_ahead=1, hour=10),
        build_plan(sessions[-3], program, days_ahead=2, hour=14),
        *build_favourites(["Shoulders after feeding", "The 3 a.m. breath", "Instead of a nap"]),
        SessionNote(session_id=derive_id("First little bridges"), text="Stay low for now."),
        *build_measurements([(29, 73.4, 91), (15, 72, 88), (8, 71.6, 87.5), (1, 71, 86)]),
    ]


def build_expired_history(user: User) -> list[UserRecord]:
    titles = ["Morning yoga", "Legs and glutes", "Wake-up core", "Calm before sleep"]
    sessions = Session.objects.filter(title__in=titles).order_by("title")
    return [
        *build_logs(user, list(zip(sessions, [32, 27, 20, 13], strict=True)), program=None),
        *build_favourites(["Morning yoga"]),
    ]


def get_program_sessions(program: Program, *, first_week: int, last_week: int) -> list[Session]:
    entries = program.entries.filter(week__range=(first_week, last_week))
    return [entry.session for entry in entries.select_related("session")]


def get_relative_time(*, days_ahead: int, hour: int) -> datetime:
    day = timezone.now() + timedelta(days=days_ahead)
    return day.replace(hour=hour, minute=0, second=0, microsecond=0)


def build_enrollment(program: Program, *, days_ago: int) -> Enrollment:
    started_at = get_relative_time(days_ahead=-days_ago, hour=9)
    return Enrollment(program=program, started_at=started_at, status=EnrollmentStatus.ACTIVE)


def build_logs(
    user: User, completed_sessions: list[tuple[Session, int]], program: Program | None
) -> list[WorkoutLog]:
    """Builds one completed log for each (session, days ago)."""
    user.profile.refresh_from_db()
    weight_kg = user.profile.weight_kg
    logs = []
    for (session, days_ago), (feeling, note, rework) in zip(completed_sessions, cycle(LOG_DETAILS)):
        active_sec = session.duration_sec or 0
        calories = (session.met or 0) * (weight_kg or DEFAULT_WEIGHT_KG) * active_sec / 3600
        logs.append(
            WorkoutLog(
                record_id=uuid.uuid4(),
                session=session,
                program=program,
                started_at=get_relative_time(days_ahead=-days_ago, hour=9 + days_ago % 9),
                active_sec=active_sec,
                is_completed=True,
                feeling=feeling,
                note=note,
                rework=rework,
                calories=math.floor(calories + 0.5),
                is_calories_estimated=weight_kg is None,
            )
        )
    return logs


def build_plan(session: Session, program: Program, *, days_ahead: int, hour: int) -> PlannedSession:
    return PlannedSession(
        record_id=uuid.uuid4(),
        session=session,
        program=program,
        at=get_relative_time(days_ahead=days_ahead, hour=hour),
        reminder_min=15,
        status=PlanStatus.PLANNED,
    )


def build_favourites(titles: list[str]) -> list[Favourite]:
    return [
        Favourite(
            session_id=derive_id(title),
            created_at=get_relative_time(days_ahead=-14 - index, hour=12),
        )
        for index, title in enumerate(titles)
    ]


def build_measurements(entries: list[tuple[int, float, float]]) -> list[Measurement]:
    """Builds one measurement for each (days ago, weight in kg, waist in cm)."""
    return [
        Measurement(
            record_id=uuid.uuid4(),
            date=timezone.localdate() - timedelta(days=days_ago),
            weight_kg=weight_kg,
            waist_cm=waist_cm,
        )
        for days_ago, weight_kg, waist_cm in entries
    ]


def store_records(user: User, records: list[UserRecord]) -> None:
    """Appends `records` to the user's change feed."""
    sync_state = SyncState.objects.get(user=user)
    for record in records:
        sync_state.revision += 1
        record.user = user
        record.revision = sync_state.revision
        record.updated_at = get_relative_time(days_ahead=-1, hour=20)
        record.save()
    sync_state.save(update_fields=["revision"])
