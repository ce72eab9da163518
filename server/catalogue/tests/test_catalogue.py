import gzip
import json

import pytest
from django.db import connection

from catalogue.models import Coach, ProgramEntry, Session
from catalogue.tests.factories import ChapterFactory, ProgramFactory, SessionFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def get_catalogue(anonymous_client):
    return lambda: anonymous_client.get("/catalogue").json()


def test_visitor_gets_session_details_without_video_url(get_catalogue):
    SessionFactory(id="abcdefgh", title="Legs and glutes")

    assert get_catalogue()["sessions"] == [
        {
            "id": "abcdefgh",
            "title": "Legs and glutes",
            "description": "Slow squats.",
            "coachName": "Amara",
            "coachQualifications": "Certified pre- and postnatal coach",
            "durationSec": 600,
            "level": "beginner",
            "activity": "strength",
            "equipment": ["mat"],
            "met": 3.5,
            "audience": "mothers",
            "isLowImpact": True,
            "isRecovery": False,
            "thumbUrl": "/media/thumbnails/thumbnail.webp",
            "listThumbUrl": "/media/thumbnails/thumbnail-list.webp",
            "published": True,
        }
    ]


def test_drafts_are_left_out(get_catalogue):
    SessionFactory(status="draft")
    ProgramFactory(status="draft")

    assert get_catalogue() == {"sessions": [], "programs": []}


def test_withdrawn_session_stays_as_unpublished(get_catalogue):
    SessionFactory(status="withdrawn")

    assert get_catalogue()["sessions"][0]["published"] is False


def test_program_lists_its_sessions_in_order_with_their_weeks(get_catalogue):
    ProgramFactory(
        weeks=[[SessionFactory(id="b"), SessionFactory(id="a")], [SessionFactory(id="c")]]
    )

    program = get_catalogue()["programs"][0]

    assert program["sessionIds"] == ["b", "a", "c"]
    assert program["weekIndex"] == {"b": 1, "a": 1, "c": 2}
    assert program["weeks"] == 2


def test_program_counted_in_sessions_has_no_weeks(get_catalogue):
    ProgramFactory(kind="sessions", weeks=[[SessionFactory()]])

    assert get_catalogue()["programs"][0]["weeks"] is None


@pytest.mark.parametrize("status", ["draft", "withdrawn"])
def test_unpublished_session_cannot_block_program_completion(get_catalogue, status):
    ProgramFactory(weeks=[[SessionFactory(id="a"), SessionFactory(status=status)]])

    assert get_catalogue()["programs"][0]["sessionIds"] == ["a"]


def test_program_without_published_sessions_is_left_out(get_catalogue):
    ProgramFactory(weeks=[[SessionFactory(status="withdrawn")]])

    assert get_catalogue()["programs"] == []


def rename_programs_with_sql():
    with connection.cursor() as cursor:
        cursor.execute("UPDATE catalogue_program SET title = 'Renamed'")


@pytest.mark.parametrize(
    "change_catalogue",
    [
        SessionFactory,
        lambda: Session.objects.update(title="Renamed"),
        lambda: Coach.objects.update(qualifications="Midwife"),
        lambda: ProgramEntry.objects.all().delete(),
        rename_programs_with_sql,
    ],
    ids=["insert", "bulk update", "coach", "entry deletion", "plain SQL"],
)
def test_any_write_shows_in_the_next_response(get_catalogue, change_catalogue):
    ProgramFactory(weeks=[[SessionFactory()]])
    cached_catalogue = get_catalogue()

    change_catalogue()

    assert get_catalogue() != cached_catalogue


def test_matching_etag_gives_304(anonymous_client):
    etag = anonymous_client.get("/catalogue")["ETag"]

    assert anonymous_client.get("/catalogue", HTTP_IF_NONE_MATCH=etag).status_code == 304


def test_editing_a_draft_keeps_the_etag(anonymous_client):
    etag = anonymous_client.get("/catalogue")["ETag"]

    SessionFactory(status="draft")

    assert anonymous_client.get("/catalogue")["ETag"] == etag


def test_body_is_gzipped_when_the_client_accepts_it(anonymous_client):
    response = anonymous_client.get("/catalogue", HTTP_ACCEPT_ENCODING="gzip, br")

    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content)) == {"sessions": [], "programs": []}


def test_cached_response_takes_one_query(get_catalogue, django_assert_num_queries):
    SessionFactory()
    get_catalogue()

    with django_assert_num_queries(1):
        get_catalogue()


@pytest.mark.parametrize("program_count", [1, 10])
def test_rebuild_takes_four_queries(get_catalogue, django_assert_num_queries, program_count):
    for _ in range(program_count):
        ProgramFactory(weeks=[SessionFactory.create_batch(2)])

    with django_assert_num_queries(4):
        get_catalogue()


def test_session_detail_has_chapters_in_order(anonymous_client):
    session = SessionFactory()
    ChapterFactory(session=session, start_sec=60, exercise_name="Bridge", cue="Lift.")
    ChapterFactory(session=session, start_sec=0, exercise_name="Squat", cue="")

    assert anonymous_client.get(f"/sessions/{session.id}").json()["chapters"] == [
        {"startSec": 0, "exerciseName": "Squat", "cue": ""},
        {"startSec": 60, "exerciseName": "Bridge", "cue": "Lift."},
    ]


def test_session_detail_leaves_out_chapters_past_the_end(anonymous_client):
    chapter = ChapterFactory(session__duration_sec=300, start_sec=300)

    assert anonymous_client.get(f"/sessions/{chapter.session_id}").json()["chapters"] == []


@pytest.mark.parametrize(("status", "status_code"), [("draft", 404), ("withdrawn", 200)])
def test_session_detail_exists_once_published(anonymous_client, status, status_code):
    session = SessionFactory(status=status)

    assert anonymous_client.get(f"/sessions/{session.id}").status_code == status_code


def test_session_detail_counts_visible_comments(anonymous_client, user):
    session = SessionFactory()
    for status in ["visible", "visible", "hidden"]:
        session.comments.create(author=user, text="Thank you!", status=status)

    assert anonymous_client.get(f"/sessions/{session.id}").json()["commentCount"] == 2
