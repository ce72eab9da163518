from datetime import timedelta
from unittest.mock import ANY

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from catalogue.choices import PublicationStatus
from catalogue.tests.factories import SessionFactory
from comments.models import Comment
from core.tests.concurrency import run_concurrently

COMMENT_ID = "7f1c2a34-0b5d-4e6f-8a9b-0c1d2e3f4a5b"


def post_comments(client, thread_url, count):
    return [client.post(thread_url, {"text": f"Comment {index}"}) for index in range(count)]


def test_member_posts_a_trimmed_comment(author, author_client, session, thread_url):
    response = author_client.post(thread_url, {"id": COMMENT_ID, "text": "  So good \n"})

    assert response.status_code == 201
    assert response.json() == {
        "id": COMMENT_ID,
        "sessionId": session.id,
        "authorId": str(author.id),
        "authorName": "Ana",
        "isCoach": False,
        "text": "So good",
        "status": "visible",
        "createdAt": ANY,
        "isReportedByMe": False,
    }


def test_coachs_comment_has_the_badge(coach_client, thread_url):
    assert coach_client.post(thread_url, {"text": "Well done"}).json()["isCoach"] is True


def test_author_without_a_profile_is_named_member(create_client, thread_url):
    client = create_client(UserFactory(is_entitled=True, profile_records=False))

    assert client.post(thread_url, {"text": "Hello"}).json()["authorName"] == "Member"


def test_anonymous_visitor_cannot_post(anonymous_client, thread_url):
    assert anonymous_client.post(thread_url, {"text": "Hello"}).status_code == 401


def test_posting_needs_an_entitlement(user_client, thread_url):
    response = user_client.post(thread_url, {"text": "Hello"})

    assert (response.status_code, response.json()["code"]) == (403, "entitlement_required")


@pytest.mark.parametrize("status", [PublicationStatus.DRAFT, PublicationStatus.WITHDRAWN])
def test_posting_needs_a_published_session(author_client, status):
    url = f"/sessions/{SessionFactory(status=status).id}/comments"

    assert author_client.post(url, {"text": "Hello"}).status_code == 404


@pytest.mark.parametrize("text", ["💪" * 1000, "<b>a</b> & '; --\nb"], ids=["1000", "markup"])
def test_valid_text_is_stored_unchanged(author_client, thread_url, read_thread, text):
    author_client.post(thread_url, {"text": text})

    assert read_thread("text") == [(text,)]


def test_1001_code_points_get_a_length_message(author_client, thread_url):
    response = author_client.post(thread_url, {"text": "💪" * 1001})

    assert response.status_code == 400
    assert response.json()["message"] == "A comment can have up to 1,000 characters."


@pytest.mark.parametrize("text", ["", " \n ", "a\x00b", None, ["a"]])
def test_invalid_text_is_refused(author_client, thread_url, text):
    response = author_client.post(thread_url, {"text": text})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["text"])


def test_retry_does_not_post_twice(author_client, thread_url, read_thread):
    body = {"id": COMMENT_ID, "text": "Hello"}
    author_client.post(thread_url, body)

    assert author_client.post(thread_url, body).status_code == 200
    assert read_thread("id") == [(COMMENT_ID,)]


def test_late_retry_does_not_restore_a_deleted_comment(
    author_client, thread_url, comment, comment_url, read_thread
):
    author_client.delete(comment_url)

    author_client.post(thread_url, {"id": comment.public_id, "text": comment.text})

    assert read_thread("status", "text") == [("deleted", "")]


def test_id_of_another_users_comment_is_refused(coach_client, thread_url, comment):
    response = coach_client.post(thread_url, {"id": comment.public_id, "text": "Replaced"})

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_sixth_comment_in_a_minute_gets_a_friendly_message(author_client, thread_url):
    response = post_comments(author_client, thread_url, 6)[-1]

    assert response.status_code == 429
    assert response.json() == {
        "code": "rate_limited",
        "message": "You can post 5 comments a minute. Please try again in a moment.",
    }
    assert Comment.objects.count() == 5


def test_rate_limit_ends_after_a_minute(author_client, thread_url):
    post_comments(author_client, thread_url, 5)
    Comment.objects.update(created_at=timezone.now() - timedelta(minutes=1))

    assert author_client.post(thread_url, {"text": "Hello"}).status_code == 201


def test_rate_limit_spans_threads(author_client, thread_url):
    post_comments(author_client, f"/sessions/{SessionFactory().id}/comments", 5)

    assert author_client.post(thread_url, {"text": "Hello"}).status_code == 429


def test_rate_limit_is_per_user(author_client, coach_client, thread_url):
    post_comments(author_client, thread_url, 5)

    assert coach_client.post(thread_url, {"text": "Hello"}).status_code == 201


def test_deleted_comments_count_toward_the_rate_limit(author_client, thread_url):
    for response in post_comments(author_client, thread_url, 5):
        author_client.delete(f"/comments/{response.json()['id']}")

    assert author_client.post(thread_url, {"text": "Hello"}).status_code == 429


def test_retry_is_not_rate_limited(author_client, thread_url):
    fifth_comment = post_comments(author_client, thread_url, 5)[-1].json()

    assert author_client.post(thread_url, fifth_comment).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_20_simultaneous_requests_post_5_comments(author, create_client, thread_url):
    clients = [create_client(author) for _ in range(20)]

    responses = run_concurrently(
        lambda index: clients[index].post(thread_url, {"text": "Hello"}), thread_count=20
    )

    assert sorted(response.status_code for response in responses) == [201] * 5 + [429] * 15
    assert Comment.objects.count() == 5


def test_posting_publishes_an_event(
    author_client, session, thread_url, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        author_client.post(thread_url, {"text": "Hello"})

    assert published_events == [
        (f"thread.{session.id}", {"type": "commentsChanged", "sessionId": session.id})
    ]
