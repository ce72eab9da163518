import pytest

from catalogue.tests.factories import SessionFactory
from sync.tests.payloads import build_log, build_tombstone, post_sync

# Each count includes the authentication query, and a write includes its savepoint's two.


def test_idle_sync_runs_two_queries(user_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        post_sync(user_client, cursor=2)


@pytest.mark.parametrize("record_count", [1, 500])
def test_download_query_count_is_constant(
    user_client, session, record_count, django_assert_num_queries
):
    post_sync(user_client, workoutLogs=[build_log(session) for _ in range(record_count)])

    with django_assert_num_queries(11):
        post_sync(user_client)


@pytest.mark.parametrize("record_count", [1, 500])
def test_upload_query_count_is_constant(user_client, record_count, django_assert_num_queries):
    sessions = SessionFactory.create_batch(5)
    logs = [build_log(sessions[index % 5]) for index in range(record_count)]

    with django_assert_num_queries(11):
        post_sync(user_client, cursor=2, workoutLogs=logs)


@pytest.mark.parametrize("record_count", [1, 500])
def test_deletion_query_count_is_constant(
    user_client, session, record_count, django_assert_num_queries
):
    logs = [build_log(session) for _ in range(record_count)]
    cursor = post_sync(user_client, cursor=2, workoutLogs=logs)["cursor"]
    tombstones = [build_tombstone(log["id"]) for log in logs]

    with django_assert_num_queries(10):
        post_sync(user_client, cursor=cursor, workoutLogs=tombstones)
