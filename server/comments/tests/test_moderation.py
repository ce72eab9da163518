import pytest

from accounts.tests.factories import UserFactory
from comments import services
from core.tests.concurrency import run_concurrently

VISIBLE = [("visible", "Loved this one")]
HIDDEN = [("hidden", "")]
DELETED = [("deleted", "")]


@pytest.fixture
def reporter_clients(create_client):
    return [create_client(UserFactory()) for _ in range(3)]


def send_reports(clients, comment_url):
    for client in clients:
        assert client.post(f"{comment_url}/report").status_code == 204


@pytest.mark.parametrize(
    ("method", "path"), [("delete", ""), ("post", "/report"), ("post", "/hide")]
)
def test_anonymous_request_is_refused(anonymous_client, comment_url, method, path):
    assert getattr(anonymous_client, method)(comment_url + path).status_code == 401


def test_author_deletes_her_comment(author_client, comment_url, read_thread):
    assert author_client.delete(comment_url).status_code == 204
    assert read_thread("status", "text") == DELETED


def test_deletion_erases_the_stored_text(author_client, comment, comment_url):
    author_client.delete(comment_url)

    comment.refresh_from_db()
    assert comment.text == ""


@pytest.mark.parametrize("client_fixture", ["other_user_client", "coach_client"])
def test_only_the_author_can_delete(request, client_fixture, comment_url, read_thread):
    assert request.getfixturevalue(client_fixture).delete(comment_url).status_code == 403
    assert read_thread("status", "text") == VISIBLE


def test_coach_hides_a_comment(coach_client, comment_url, read_thread):
    assert coach_client.post(f"{comment_url}/hide").status_code == 204
    assert read_thread("status", "text") == HIDDEN


@pytest.mark.parametrize("client_fixture", ["other_user_client", "author_client"])
def test_member_cannot_hide(request, client_fixture, comment_url, read_thread):
    assert request.getfixturevalue(client_fixture).post(f"{comment_url}/hide").status_code == 403
    assert read_thread("status", "text") == VISIBLE


def test_two_reports_do_not_hide(reporter_clients, comment_url, read_thread):
    send_reports(reporter_clients[:2], comment_url)

    assert read_thread("status", "text") == VISIBLE


def test_three_reports_hide(reporter_clients, comment_url, read_thread):
    send_reports(reporter_clients, comment_url)

    assert read_thread("status", "text") == HIDDEN


@pytest.mark.django_db(transaction=True)
def test_three_simultaneous_reports_hide(reporter_clients, comment_url, read_thread):
    run_concurrently(
        lambda index: reporter_clients[index].post(f"{comment_url}/report"), thread_count=3
    )

    assert read_thread("status", "text") == HIDDEN


def test_repeated_reports_of_one_user_count_once(user_client, comment_url, read_thread):
    send_reports([user_client] * 3, comment_url)

    assert read_thread("status", "text") == VISIBLE


def test_author_cannot_report_her_comment(author_client, comment_url):
    response = author_client.post(f"{comment_url}/report")

    assert (response.status_code, response.json()["code"]) == (400, "own_comment")


def test_reporter_sees_her_report(user_client, comment_url, read_thread):
    send_reports([user_client], comment_url)

    assert read_thread("isReportedByMe") == [(True,)]


def test_other_members_do_not_see_a_report(other_user_client, comment_url, read_thread):
    send_reports([other_user_client], comment_url)

    assert read_thread("isReportedByMe") == [(False,)]


def test_restored_comment_is_not_hidden_by_the_same_reports(
    reporter_clients, other_user_client, comment, comment_url, read_thread
):
    send_reports(reporter_clients, comment_url)
    services.restore_comment(comment=comment)

    send_reports([*reporter_clients, other_user_client], comment_url)

    assert read_thread("status", "text") == VISIBLE


def test_restored_comment_is_hidden_by_three_new_reports(
    reporter_clients, create_client, comment, comment_url, read_thread
):
    send_reports(reporter_clients, comment_url)
    services.restore_comment(comment=comment)

    send_reports([create_client(UserFactory()) for _ in range(3)], comment_url)

    assert read_thread("status", "text") == HIDDEN


def test_coachs_hide_closes_the_reports(reporter_clients, coach_client, comment, comment_url):
    send_reports(reporter_clients, comment_url)

    coach_client.post(f"{comment_url}/hide")

    comment.refresh_from_db()
    assert (comment.status, comment.report_count) == ("hidden", 0)


@pytest.mark.parametrize("moderate", [services.hide_comment, services.restore_comment])
def test_deleted_comment_stays_deleted(author_client, comment, comment_url, read_thread, moderate):
    author_client.delete(comment_url)

    moderate(comment=comment)

    assert read_thread("status", "text") == DELETED


def test_anonymized_comment_keeps_its_text(author, comment, read_thread):
    services.anonymize_user_comments(user=author)

    assert read_thread("authorId", "authorName", "text") == [
        (None, "Former member", "Loved this one")
    ]


def test_erased_comment_keeps_neither_author_nor_text(author, comment):
    services.erase_user_comments(user=author)

    comment.refresh_from_db()
    assert (comment.author, comment.status, comment.text) == (None, "deleted", "")


def test_erasing_keeps_other_users_comments(other_user, comment, read_thread):
    services.erase_user_comments(user=other_user)

    assert read_thread("status", "text") == VISIBLE


@pytest.mark.parametrize(
    "change_comment", [services.hide_comment, services.restore_comment, services.delete_comment]
)
def test_status_change_publishes_an_event(
    comment, change_comment, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        change_comment(comment=comment)

    assert [group for group, _ in published_events] == [f"thread.{comment.session_id}"]


def test_only_the_hiding_report_publishes_an_event(
    reporter_clients, comment, comment_url, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        send_reports(reporter_clients, comment_url)

    assert [group for group, _ in published_events] == [f"thread.{comment.session_id}"]
