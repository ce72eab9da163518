import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client

from catalogue.models import Session, VideoUpload
from catalogue.tests.factories import ChapterFactory, SessionFactory
from catalogue.tests.media import create_jpeg, create_video

pytestmark = pytest.mark.django_db


def save_session(client, session, chapters=(), **fields):
    body = {
        "title": "Legs and glutes",
        "description": "Slow squats.",
        "coach": session.coach_id,
        "audience": "mothers",
        "level": "beginner",
        "activity": "strength",
        "equipment": ["mat"],
        "met": "3.5",
        "is_low_impact": "True",
        "is_recovery": "False",
        "chapters-TOTAL_FORMS": len(chapters),
        "chapters-INITIAL_FORMS": 0,
    }
    for index, start in enumerate(chapters):
        body |= {f"chapters-{index}-start_sec": start, f"chapters-{index}-exercise_name": "Squat"}
    response = client.post(
        f"/console/catalogue/session/{session.id}/change/", body | fields, follow=True
    )
    session.refresh_from_db()
    return response


def run_bulk_action(client, action, sessions):
    body = {"action": action, "index": 0, "_selected_action": [item.id for item in sessions]}
    return client.post("/console/catalogue/session/", body, follow=True)


def test_upload_is_transcoded_and_listed_as_ready(coach_client, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        coach_client.put("/console/uploads/file?name=flow.mp4", create_video())

    assert "badge-ready" in coach_client.get("/console/uploads/?fragment").text


def test_refused_upload_answers_with_the_cause(coach_client):
    response = coach_client.put("/console/uploads/file?name=notes.mp4", b"Shopping list")

    assert response.json() == {"message": "This file is not an MP4 or MOV video, or it is damaged."}


def test_upload_over_5_gb_is_refused_unread(coach_client):
    response = coach_client.put("/console/uploads/file?name=a.mp4", CONTENT_LENGTH=5 * 1024**3 + 1)

    assert response.json() == {"message": "This file is larger than 5 GB."}


def test_upload_needs_the_csrf_token(coach):
    client = Client(enforce_csrf_checks=True)
    client.force_login(coach)

    assert client.put("/console/uploads/file?name=flow.mp4", b"video").status_code == 403


def test_failed_upload_shows_its_reason_and_retry(coach_client):
    upload = VideoUpload.objects.create(
        session=SessionFactory(), status="failed", failure_reason="The disk is full."
    )

    html = coach_client.get("/console/uploads/?fragment").text

    assert "The disk is full." in html
    assert f"/console/uploads/{upload.id}/retry" in html


def test_retry_queues_a_failed_upload(coach_client):
    upload = VideoUpload.objects.create(session=SessionFactory(), status="failed")

    coach_client.post(f"/console/uploads/{upload.id}/retry")

    assert VideoUpload.objects.get().status == "processing"


def test_draft_has_a_preview(coach_client):
    session = SessionFactory(status="draft")

    assert (
        "/master.m3u8" in coach_client.get(f"/console/catalogue/session/{session.id}/change/").text
    )


def test_published_session_reaches_the_catalogue(coach_client, anonymous_client):
    assert anonymous_client.get("/catalogue").json()["sessions"] == []

    save_session(coach_client, SessionFactory(status="draft"), _publish="")

    assert anonymous_client.get("/catalogue").json()["sessions"][0]["title"] == "Legs and glutes"


def test_publishing_needs_a_ready_video(coach_client):
    session = SessionFactory(status="draft", playlist_path="", duration_sec=None)

    response = save_session(coach_client, session, _publish="")

    assert session.status == "draft"
    assert "It still needs a ready video." in response.text


def test_publishing_needs_explicit_safety_answers(coach_client):
    session = SessionFactory(status="draft")

    response = save_session(coach_client, session, is_low_impact="", is_recovery="", _publish="")

    assert session.status == "draft"
    assert "needs the low-impact answer and the postnatal answer." in response.text


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"level": ""}, "Members can see this session, so this is needed."),
        ({"equipment": ["none", "mat"]}, "cannot be combined with other equipment"),
        ({"equipment": []}, "Members can see this session, so this is needed."),
        ({"is_low_impact": "False", "is_recovery": "True"}, "Only a low-impact session is safe"),
        ({"met": "35"}, "Enter a number from 1 to 15"),
        ({"picture": SimpleUploadedFile("a.jpg", b"text")}, "Choose a JPEG, PNG or WebP image."),
        ({"chapters": ["90"]}, "Write it like 2:30."),
        ({"chapters": ["10:00"]}, "The video ends at 10:00."),
        ({"chapters": ["1:00", "01:00"]}, "Two chapters start at the same time."),
    ],
)
def test_invalid_edit_is_refused_with_its_cause(coach_client, fields, message):
    session = SessionFactory(title="Unchanged")

    assert message in save_session(coach_client, session, **fields).text
    assert session.title == "Unchanged"


def test_met_accepts_a_decimal_comma(coach_client):
    session = SessionFactory()

    save_session(coach_client, session, met=" 2,8 ")

    assert session.met == 2.8


def test_chapters_are_typed_as_minutes_and_seconds(coach_client):
    session = SessionFactory()

    save_session(coach_client, session, chapters=["2:30", "0:00"])

    assert [chapter.start_sec for chapter in session.chapters.all()] == [0, 150]


def test_coach_replaces_the_thumbnail(coach_client):
    session = SessionFactory(thumbnail_key="old")

    save_session(coach_client, session, picture=create_jpeg())

    assert len(session.thumbnail_key) == 12


def test_bulk_publish_skips_and_names_incomplete_sessions(coach_client):
    sessions = [SessionFactory(status="draft"), SessionFactory(status="draft", title="X", met=None)]

    response = run_bulk_action(coach_client, "publish_selected", sessions)

    assert list(Session.objects.filter(status="published")) == [sessions[0]]
    assert "“X” is not published. It still needs a MET value." in response.text


def test_bulk_unpublish_withdraws_published_sessions_and_leaves_drafts(coach_client):
    run_bulk_action(
        coach_client, "withdraw_selected", [SessionFactory(), SessionFactory(status="draft")]
    )

    assert sorted(Session.objects.values_list("status", flat=True)) == ["draft", "withdrawn"]


@pytest.mark.parametrize(
    ("status", "is_kept"), [("draft", False), ("published", True), ("withdrawn", True)]
)
def test_only_a_draft_can_be_deleted(coach_client, status, is_kept):
    session = ChapterFactory(session__status=status).session

    coach_client.post(f"/console/catalogue/session/{session.id}/delete/", {"post": "yes"})

    assert Session.objects.exists() is is_kept


def test_new_qualifications_reach_the_catalogue(coach_client, anonymous_client):
    body = {"name": "Amara", "qualifications": "Midwife"}

    coach_client.post(f"/console/catalogue/coach/{SessionFactory().coach_id}/change/", body)

    sessions = anonymous_client.get("/catalogue").json()["sessions"]
    assert sessions[0]["coachQualifications"] == "Midwife"


def test_title_stays_text_in_the_list(coach_client):
    SessionFactory(title="<b>Core</b>")

    assert "&lt;b&gt;Core&lt;/b&gt;" in coach_client.get("/console/catalogue/session/").text
