import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from catalogue.tests.factories import SessionFactory
from comments.models import Comment


@pytest.fixture
def create_comment(user):
    session = SessionFactory()
    return lambda text="Question", **fields: Comment.objects.create(
        **{"session": session, "author": user, "text": text} | fields
    )


def get_queue_texts(client, queue_name):
    page = client.get(f"/console/comments/{queue_name}/").context["page"]
    return [comment.text for comment in page]


def send_reply(client, comment, text, reply_id=None):
    body = {"text": text, "reply_id": reply_id or uuid.uuid4()}
    return client.post(f"/console/comments/{comment.pk}/reply", body)


def test_reported_queue_lists_the_most_reported_first(coach_client, create_comment):
    create_comment("Three reports", report_count=3, status="hidden")
    create_comment("One report", report_count=1)
    create_comment("No report")

    assert get_queue_texts(coach_client, "reported") == ["Three reports", "One report"]


def test_restore_shows_the_comment_and_clears_the_queue(coach_client, create_comment):
    comment = create_comment(report_count=3, status="hidden")

    coach_client.post(f"/console/comments/{comment.pk}/restore")

    assert Comment.objects.get().status == "visible"
    assert get_queue_texts(coach_client, "reported") == []


def test_hide_moves_the_comment_to_the_hidden_list(coach_client, create_comment):
    comment = create_comment("Rude", report_count=1)

    coach_client.post(f"/console/comments/{comment.pk}/hide")

    assert get_queue_texts(coach_client, "hidden") == ["Rude"]


def test_member_cannot_restore(member_client, create_comment):
    member_client.post(f"/console/comments/{create_comment(status='hidden').pk}/restore")

    assert Comment.objects.get().status == "hidden"


def test_unanswered_list_has_recent_comments_after_the_last_coach_comment(
    coach, coach_client, create_comment
):
    create_comment("Answered")
    create_comment("Answer", author=coach)
    create_comment("Old", created_at=timezone.now() - timedelta(days=31))
    create_comment("Anonymized", author=None)
    create_comment("Waiting")

    assert get_queue_texts(coach_client, "unanswered") == ["Waiting", "Anonymized"]


def test_reply_is_posted_as_the_coach(coach_client, create_comment):
    send_reply(coach_client, create_comment(), " Yes, you can. ")

    reply = Comment.objects.latest("pk")
    assert (reply.text, reply.author_name, reply.is_coach) == ("Yes, you can.", "Amara", True)


def test_reply_submitted_twice_is_posted_once(coach, coach_client, create_comment):
    comment, reply_id = create_comment(), uuid.uuid4()

    send_reply(coach_client, comment, "Yes.", reply_id)
    send_reply(coach_client, comment, "Yes.", reply_id)

    assert coach.comments.count() == 1


def test_overlong_reply_is_refused_and_kept_in_the_form(coach_client, create_comment):
    response = send_reply(coach_client, create_comment(), "💪" * 1001)

    assert "This one has 1,001." in response.text
    assert "💪" * 1001 in response.text


def test_queue_shows_text_as_text_and_no_email(coach_client, create_comment, user):
    create_comment("<b>Hi</b>", report_count=1)

    html = coach_client.get("/console/comments/reported/").text

    assert "&lt;b&gt;Hi&lt;/b&gt;" in html
    assert user.email not in html
