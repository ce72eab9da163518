from sync.tests.payloads import (
    EARLIER,
    LATER,
    NOW,
    build_favourite,
    build_log,
    build_note,
    build_tombstone,
    get_stored,
    post_sync,
)


def test_same_log_sent_twice_gives_one(user_client, session):
    log = build_log(session)

    post_sync(user_client, workoutLogs=[log])
    post_sync(user_client, workoutLogs=[log])

    assert get_stored(user_client, "workoutLogs") == [log]


def test_same_session_played_twice_gives_two_logs(user_client, session):
    logs = [build_log(session), build_log(session)]

    post_sync(user_client, workoutLogs=logs)

    assert get_stored(user_client, "workoutLogs") == logs


def test_earlier_edit_loses_and_gets_the_stored_version(user_client, session):
    note = build_note(session)
    cursor = post_sync(user_client, sessionNotes=[note])["cursor"]

    earlier_note = build_note(session, text="Old", updatedAt=EARLIER)
    reply = post_sync(user_client, cursor=cursor, sessionNotes=[earlier_note])

    assert (reply["cursor"], reply["changes"]) == (cursor, {"sessionNotes": [note]})


def test_stored_version_wins_a_tie(user_client, session):
    note = build_note(session)
    cursor = post_sync(user_client, sessionNotes=[note])["cursor"]

    reply = post_sync(user_client, cursor=cursor, sessionNotes=[note | {"text": "Different"}])

    assert reply["changes"] == {"sessionNotes": [note]}


def test_stored_version_appears_once_when_it_is_also_on_the_page(user_client, session):
    note = build_note(session)
    post_sync(user_client, sessionNotes=[note])

    reply = post_sync(user_client, cursor=0, sessionNotes=[note])

    assert reply["changes"]["sessionNotes"] == [note]


def test_instants_are_compared_across_utc_offsets(user_client, session):
    post_sync(user_client, sessionNotes=[build_note(session)])

    note = build_note(session, text="Earlier", updatedAt="2027-01-10T09:30:00+02:00")
    post_sync(user_client, sessionNotes=[note])

    assert get_stored(user_client, "sessionNotes")[0]["text"] == "Use the light band"


def test_updated_at_with_microseconds_is_not_rewritten(user_client, session):
    note = build_note(session, updatedAt="2027-01-10T08:00:00.123456Z")

    post_sync(user_client, sessionNotes=[note])

    assert get_stored(user_client, "sessionNotes") == [note]


def test_late_retry_does_not_restore_a_deleted_record(user_client, session):
    log = build_log(session)
    tombstone = build_tombstone(log["id"])
    cursor = post_sync(user_client, workoutLogs=[tombstone])["cursor"]

    reply = post_sync(user_client, cursor=cursor, workoutLogs=[log])

    assert reply["changes"] == {"workoutLogs": [tombstone]}


def test_earlier_deletion_loses_to_an_edit(user_client, session):
    log = build_log(session)
    post_sync(user_client, workoutLogs=[log])

    post_sync(user_client, workoutLogs=[build_tombstone(log["id"], EARLIER)])

    assert get_stored(user_client, "workoutLogs") == [log]


def test_later_edit_replaces_a_tombstone(user_client, session):
    post_sync(user_client, favourites=[build_tombstone(session.id, NOW)])
    favourite = build_favourite(session, updatedAt=LATER)

    post_sync(user_client, favourites=[favourite])

    assert get_stored(user_client, "favourites") == [favourite]


def test_uppercase_uuid_names_the_same_record(user_client, session):
    log = build_log(session)
    post_sync(user_client, workoutLogs=[log])

    post_sync(user_client, workoutLogs=[build_tombstone(log["id"].upper())])

    assert get_stored(user_client, "workoutLogs") == [build_tombstone(log["id"])]


def test_latest_version_of_an_id_repeated_in_one_request_wins(user_client, session):
    notes = [
        build_note(session, text=instant, updatedAt=instant) for instant in (NOW, LATER, EARLIER)
    ]

    reply = post_sync(user_client, sessionNotes=notes)

    assert reply["changes"]["sessionNotes"] == [notes[1]]


def test_record_and_its_tombstone_in_one_request_leave_the_tombstone(user_client, session):
    log = build_log(session)

    post_sync(user_client, workoutLogs=[log, build_tombstone(log["id"])])

    assert get_stored(user_client, "workoutLogs") == [build_tombstone(log["id"])]
