import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from catalogue.models import VideoUpload
from catalogue.tests.factories import CoachFactory, ProgramFactory, SessionFactory
from comments.models import Comment


def create_rows(name):
    session = SessionFactory(coach=CoachFactory(name=name))
    ProgramFactory(weeks=[[session]])
    VideoUpload.objects.create(session=session, file_name=f"{name}.mp4")
    author = UserFactory(is_entitled=True)
    Comment.objects.create(session=session, author=author, text="Is this safe at 30 weeks?")
    Comment.objects.create(session=session, author=author, status="hidden", report_count=3)


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(f"/console/{path}").status_code == 200
    return len(queries)


@pytest.mark.parametrize(
    "path",
    [
        "",
        "catalogue/session/",
        "catalogue/program/",
        "catalogue/program/add/",
        "catalogue/coach/",
        "accounts/user/",
        "uploads/",
        "spreadsheets/export",
        "comments/reported/",
        "comments/unanswered/",
    ],
)
def test_page_runs_as_many_queries_for_four_rows_as_for_one(administrator_client, path):
    create_rows("Ana")
    count_queries(administrator_client, path)  # Fills Django's content type cache.
    query_count = count_queries(administrator_client, path)
    for name in ["Bea", "Cleo", "Dina"]:
        create_rows(name)

    assert count_queries(administrator_client, path) == query_count
