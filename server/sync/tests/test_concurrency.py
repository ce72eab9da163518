import pytest

from core.tests.concurrency import run_concurrently
from sync.tests.payloads import build_log, build_measurement, build_note, get_stored, post_sync

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_devices_skip_no_record(user, create_client):
    clients = [create_client(user) for _ in range(4)]

    def write_and_collect(index):
        cursor, received_ids = 0, set()
        for _ in range(15):
            reply = post_sync(clients[index], cursor=cursor, measurements=[build_measurement()])
            cursor = reply["cursor"]
            received_ids |= {record["id"] for record in reply["changes"]["measurements"]}
        return cursor, received_ids

    for cursor, received_ids in run_concurrently(write_and_collect, thread_count=4):
        remaining = post_sync(clients[0], cursor=cursor)["changes"].get("measurements", [])
        assert len(received_ids | {record["id"] for record in remaining}) == 60


def test_simultaneous_retries_store_one_log(user, create_client, session):
    clients = [create_client(user) for _ in range(8)]
    log = build_log(session)

    replies = run_concurrently(
        lambda index: post_sync(clients[index], workoutLogs=[log]), thread_count=8
    )

    assert [reply["cursor"] for reply in replies] == [3] * 8
    assert get_stored(clients[0], "workoutLogs") == [log]


def test_latest_of_simultaneous_edits_wins(user, create_client, session):
    clients = [create_client(user) for _ in range(8)]
    notes = [
        build_note(session, text=f"Edit {index}", updatedAt=f"2027-01-10T08:00:0{index}.000Z")
        for index in range(8)
    ]

    run_concurrently(
        lambda index: post_sync(clients[index], sessionNotes=[notes[index]]), thread_count=8
    )

    assert get_stored(clients[0], "sessionNotes") == [notes[7]]
