import pytest

from catalogue.tests.factories import ProgramFactory, SessionFactory
from sync.tests import payloads


@pytest.fixture
def session(db):
    return SessionFactory()


@pytest.fixture
def record_of_each_type(user, session):
    program = ProgramFactory()
    return {
        "workoutLogs": payloads.build_log(session, programId=program.id),
        "favourites": payloads.build_favourite(session),
        "sessionNotes": payloads.build_note(session),
        "enrollments": payloads.build_enrollment(program),
        "plannedSessions": payloads.build_plan(session, programId=program.id),
        "measurements": payloads.build_measurement(),
        "profiles": payloads.build_profile(user),
        "stages": payloads.build_stage(user, pregnancyEndedDate="2026-12-01"),
    }
