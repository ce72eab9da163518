import gzip
import re
from itertools import pairwise

import pytest
from django.contrib.auth import authenticate
from django.db import transaction
from django.test import Client, override_settings

from catalogue.choices import Activity, SessionLevel
from catalogue.models import Chapter
from devserver.seed import seed_sample_data
from devserver.seed.media import get_sample_directory
from devserver.seed.sources import read_data_file

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module", autouse=True)
def seed_database(django_db_setup, django_db_blocker, tmp_path_factory):
    """Seeds once for the module, in a transaction that is rolled back afterwards."""
    storage_root = tmp_path_factory.mktemp("storage")
    with (
        override_settings(STORAGE_ROOT=storage_root, MEDIA_ROOT=storage_root / "public"),
        django_db_blocker.unblock(),
        transaction.atomic(),
    ):
        seed_sample_data()
        yield
        transaction.set_rollback(True)


@pytest.fixture
def isolate_storage():
    """Overrides the per-test storage of conftest.py, so that the seeded files stay readable."""


@pytest.fixture
def sessions():
    return Client().get("/catalogue").json()["sessions"]


@pytest.fixture
def programs():
    return {item["title"]: item for item in Client().get("/catalogue").json()["programs"]}


def get_program_sessions(program, sessions, last_week=52):
    return [item for item in sessions if program["weekIndex"].get(item["id"], 99) <= last_week]


def read_segment_names(session_id):
    playlist = (get_sample_directory() / f"{session_id}.m3u8").read_text()
    return re.findall(r"^(.+)\.ts$", playlist, flags=re.MULTILINE)


def test_catalogue_has_960_distinct_titles_and_22_programs(sessions, programs):
    assert len({session["title"].lower() for session in sessions}) == 960
    assert len(programs) == 22


def test_gzipped_catalogue_is_under_100_kb():
    content = Client().get("/catalogue", HTTP_ACCEPT_ENCODING="gzip").content

    assert len(content) < 100_000 < len(gzip.decompress(content))


def test_every_activity_and_level_has_sessions(sessions):
    assert {session["activity"] for session in sessions} == set(Activity.values)
    assert {session["level"] for session in sessions} == set(SessionLevel.values)


@pytest.mark.parametrize(
    ("title", "week_count", "session_count"),
    [
        ("Nine Months Strong", 40, 120),
        ("The First Year", 52, 252),
        ("Four-Week Abs", 4, 20),
        ("Tone and Lighten", 12, 48),
        ("Start Running", 8, 24),
        ("Return to Sport", 12, 36),
        ("First Steps", 1, 3),
    ],
)
def test_program_fills_every_week(programs, title, week_count, session_count):
    assert set(programs[title]["weekIndex"].values()) == set(range(1, week_count + 1))
    assert len(programs[title]["sessionIds"]) == session_count


@pytest.mark.parametrize(("title", "max_sec"), [("Daily Pilates", 840), ("Short and Sweet", 900)])
def test_short_program_keeps_its_time_limit(programs, sessions, title, max_sec):
    program_sessions = get_program_sessions(programs[title], sessions)

    assert max(session["durationSec"] for session in program_sessions) == max_sec


def test_first_eight_postpartum_weeks_are_recovery_sessions(programs, sessions):
    program_sessions = get_program_sessions(programs["The First Year"], sessions, last_week=8)

    assert {session["isRecovery"] for session in program_sessions} == {True}


def test_pregnancy_and_postpartum_sessions_are_low_impact(sessions):
    staged_sessions = [item for item in sessions if item["level"] in {"pregnancy", "postpartum"}]

    assert {session["isLowImpact"] for session in staged_sessions} == {True}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("level", "pregnancy"),
        ("level", "postpartum"),
        ("isRecovery", True),
        ("level", "beginner"),
        ("audience", "fathers"),
        ("audience", "children"),
    ],
)
def test_every_group_has_unlocked_5_10_20_and_40_minute_sessions(sessions, programs, field, value):
    dated_ids = (
        programs["Nine Months Strong"]["weekIndex"] | programs["The First Year"]["weekIndex"]
    )
    group = [item for item in sessions if item[field] == value and item["id"] not in dated_ids]

    assert {session["durationSec"] for session in group} >= {300, 600, 1200, 2400}


def test_general_sessions_never_mention_pregnancy_or_babies():
    chapters = Chapter.objects.exclude(session__level__in=["pregnancy", "postpartum"])
    rows = chapters.values_list("session__title", "session__description", "exercise_name", "cue")
    text = " ".join(" ".join(row) for row in rows)

    assert re.findall(r"(?i)\b(?:bab(?:y|ies)|bump|pregnan|p\w+natal|birth\b)", text) == []


def test_neighbouring_sessions_have_different_thumbnails(sessions):
    assert all(first["thumbUrl"] != second["thumbUrl"] for first, second in pairwise(sessions))


def test_fathers_sessions_of_11_to_20_minutes_and_one_level_have_distinct_thumbnails(sessions):
    thumbnail_urls = [
        item["thumbUrl"]
        for item in sessions
        if (item["audience"], item["level"]) == ("fathers", "intermediate")
        and 600 < item["durationSec"] <= 1200
    ]

    assert len(set(thumbnail_urls)) == len(thumbnail_urls) == 8


def test_every_playlist_lasts_as_long_as_its_session(sessions):
    durations = [len(read_segment_names(session["id"])) * 5 for session in sessions]

    assert durations == [session["durationSec"] for session in sessions]


def test_every_chapter_starts_on_the_loop_of_its_exercise(sessions):
    exercises = read_data_file("exercises.toml")
    segment_names = {session["id"]: read_segment_names(session["id"]) for session in sessions}
    chapters = Chapter.objects.all()

    assert [chapter.exercise_name for chapter in chapters] == [
        exercises[segment_names[chapter.session_id][chapter.start_sec // 5]]["name"]
        for chapter in chapters
    ]


@pytest.mark.parametrize(
    ("name", "status"), [("pregnant", "active"), ("expired", "expired"), ("coach", "active")]
)
def test_demo_account_signs_in_with_its_entitlement(name, status):
    user = authenticate(username=f"{name}@fernwell.example", password="fernwell-demo")

    assert user.entitlement.status == status
