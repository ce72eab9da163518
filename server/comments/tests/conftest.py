import pytest

from accounts.tests.factories import UserFactory
from catalogue.tests.factories import SessionFactory
from comments.models import Comment


@pytest.fixture
def session(db):
    return SessionFactory()


@pytest.fixture
def thread_url(session):
    return f"/sessions/{session.id}/comments"


@pytest.fixture
def author(db):
    return UserFactory(is_entitled=True, profile_records__display_name="Ana")


@pytest.fixture
def author_client(create_client, author):
    return create_client(author)


@pytest.fixture
def coach_client(create_client):
    return create_client(UserFactory(is_coach=True, is_entitled=True))


@pytest.fixture
def comment(session, author):
    return Comment.objects.create(session=session, author=author, text="Loved this one")


@pytest.fixture
def comment_url(comment):
    return f"/comments/{comment.public_id}"


@pytest.fixture
def read_thread(user_client, thread_url):
    """Returns a function that gives the named fields of each comment, as `user` sees them."""

    def read_fields(*names):
        comments = user_client.get(thread_url).json()["comments"]
        return [tuple(comment[name] for name in names) for comment in comments]

    return read_fields
