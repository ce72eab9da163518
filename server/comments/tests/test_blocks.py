from unittest.mock import ANY
from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from comments.models import Comment


def block(client, user_id):
    return client.post("/user-blocks", {"userId": user_id})


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("get", "/user-blocks"),
        ("post", "/user-blocks"),
        ("delete", "/user-blocks/7f1c2a34-0b5d-4e6f-8a9b-0c1d2e3f4a5b"),
    ],
)
def test_anonymous_request_is_refused(anonymous_client, method, url):
    assert getattr(anonymous_client, method)(url).status_code == 401


def test_block_is_listed_once_with_the_display_name(user_client, author):
    status_codes = [block(user_client, author.id).status_code for _ in range(2)]

    assert status_codes == [201, 200]
    assert user_client.get("/user-blocks").json() == [
        {"userId": str(author.id), "displayName": "Ana", "createdAt": ANY}
    ]


def test_block_removes_only_that_authors_comments(user_client, author, comment, read_thread):
    Comment.objects.create(session=comment.session, author=None, text="Anonymized")

    block(user_client, author.id)

    assert read_thread("text") == [("Anonymized",)]


def test_unblock_shows_the_comments_again(user_client, author, comment, read_thread):
    block(user_client, author.id)

    assert user_client.delete(f"/user-blocks/{author.id}").status_code == 204
    assert read_thread("text") == [("Loved this one",)]


def test_block_does_not_affect_other_members(other_user_client, author, comment, read_thread):
    block(other_user_client, author.id)

    assert read_thread("text") == [("Loved this one",)]


def test_other_user_cannot_list_the_block(user_client, other_user_client, author):
    block(user_client, author.id)

    assert other_user_client.get("/user-blocks").json() == []


def test_other_user_cannot_remove_the_block(user_client, other_user_client, author):
    block(user_client, author.id)

    other_user_client.delete(f"/user-blocks/{author.id}")

    assert len(user_client.get("/user-blocks").json()) == 1


def test_member_cannot_block_herself(user, user_client):
    response = block(user_client, user.id)

    assert (response.status_code, response.json()["message"]) == (400, "You can’t block yourself.")


def test_unknown_user_cannot_be_blocked(user_client):
    assert block(user_client, uuid4()).status_code == 400


@pytest.mark.parametrize("block_count", [1, 10])
def test_list_query_count_is_constant(user_client, block_count, django_assert_num_queries):
    for blocked_user in UserFactory.create_batch(block_count):
        block(user_client, blocked_user.id)

    with django_assert_num_queries(2):
        user_client.get("/user-blocks")
