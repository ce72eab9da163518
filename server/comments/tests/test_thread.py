import pytest

from catalogue.choices import PublicationStatus
from catalogue.tests.factories import SessionFactory
from comments.models import Comment, CommentStatus
from sync.tests.payloads import build_profile, post_sync


def create_numbered_comments(session, author, count):
    Comment.objects.bulk_create(
        Comment(session=session, author=author, text=str(index)) for index in range(count)
    )


def get_numbers(page):
    return [int(comment["text"]) for comment in page["comments"]]


def test_anonymous_visitor_cannot_read(anonymous_client, thread_url):
    assert anonymous_client.get(thread_url).status_code == 401


def test_thread_excludes_other_sessions(user_client, author, thread_url):
    create_numbered_comments(SessionFactory(), author, 1)

    page = user_client.get(thread_url).json()

    assert page == {"comments": [], "olderCursor": None, "commentCount": 0}


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [(PublicationStatus.DRAFT, 404), (PublicationStatus.WITHDRAWN, 200)],
)
def test_thread_of_an_unpublished_session(user_client, status, expected_status_code):
    url = f"/sessions/{SessionFactory(status=status).id}/comments"

    assert user_client.get(url).status_code == expected_status_code


def test_first_page_is_the_newest_30_with_the_newest_last(user_client, session, author, thread_url):
    create_numbered_comments(session, author, 35)

    page = user_client.get(thread_url).json()

    assert (get_numbers(page), page["commentCount"]) == (list(range(5, 35)), 35)


def test_older_page_is_unaffected_by_new_comments(user_client, session, author, thread_url):
    create_numbered_comments(session, author, 60)
    cursor = user_client.get(thread_url).json()["olderCursor"]
    create_numbered_comments(session, author, 3)

    page = user_client.get(thread_url, {"before": cursor}).json()

    assert (get_numbers(page), page["olderCursor"]) == (list(range(30)), None)


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 30])
def test_invalid_cursor_is_refused(user_client, thread_url, cursor):
    assert user_client.get(thread_url, {"before": cursor}).status_code == 400


def test_count_includes_only_visible_comments(user_client, session, author, thread_url):
    for status in CommentStatus:
        Comment.objects.create(session=session, author=author, status=status)

    assert user_client.get(thread_url).json()["commentCount"] == 1


def test_comment_shows_the_current_display_name(comment, author, author_client, read_thread):
    post_sync(author_client, profiles=[build_profile(author, displayName="Ana Sofia")])

    assert read_thread("authorName") == [("Ana Sofia",)]


@pytest.mark.parametrize("comment_count", [5, 5000])
def test_query_count_is_constant(
    user_client, session, author, thread_url, comment_count, django_assert_num_queries
):
    create_numbered_comments(session, author, comment_count)

    with django_assert_num_queries(4):
        user_client.get(thread_url)
