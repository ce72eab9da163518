import json

import pytest

from catalogue.choices import PublicationStatus
from catalogue.tests.factories import ProgramFactory, SessionFactory
from sync.tests.payloads import (
    EARLIER,
    LATER,
    build_enrollment,
    build_favourite,
    build_log,
    build_measurement,
    build_note,
    build_plan,
    build_tombstone,
    get_rejected_fields,
    get_stored,
    post_sync,
)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "not-a-uuid"),
        ("id", "\ud800"),
        ("sessionId", "unknown"),
        ("sessionId", "a\x00b"),
        ("sessionId", None),
        ("programId", "unknown"),
        ("updatedAt", "yesterday"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
        ("startedAt", 5),
        ("activeSec", 59),
        ("activeSec", 86_401),
        ("activeSec", 60.5),
        ("activeSec", [60]),
        ("isCompleted", "perhaps"),
        ("feeling", 0),
        ("feeling", 6),
        ("loadsKg", -1),
        ("loadsKg", 501),
        ("loadsKg", "NaN"),
        ("loadsKg", "Infinity"),
        pytest.param("loadsKg", 10**400, id="loadsKg-overflow"),
        ("calories", 2**40),
        ("note", "a\x00b"),
        ("note", "\ud83d"),
        ("note", {"text": "a"}),
        pytest.param("note", "💪" * 501, id="note-501-code-points"),
        pytest.param("rework", "a" * 201, id="rework-201"),
    ],
    ids=ascii,
)
def test_invalid_log_is_rejected_and_blocks_no_other(user_client, session, field, value):
    valid_log = build_log(session)

    reply = post_sync(user_client, workoutLogs=[build_log(session, **{field: value}), valid_log])

    assert get_rejected_fields(reply) == [field]
    assert reply["changes"]["workoutLogs"] == [valid_log]


@pytest.mark.parametrize(
    "fields",
    [{"activeSec": 60}, {"loadsKg": 0}, {"note": "💪" * 500}, {"note": "<b>'; --"}, {"note": ""}],
)
def test_log_at_a_limit_is_stored(user_client, session, fields):
    log = build_log(session, **fields)

    assert post_sync(user_client, workoutLogs=[log])["changes"]["workoutLogs"] == [log]


def test_omitted_optional_fields_are_stored_as_not_given(user_client, session):
    log = build_log(session)
    del log["feeling"], log["note"]

    post_sync(user_client, workoutLogs=[log])

    assert get_stored(user_client, "workoutLogs") == [log | {"feeling": None, "note": ""}]


def test_rejected_record_names_its_type_id_and_errors(user_client):
    measurement = build_measurement(waistCm=500)

    assert post_sync(user_client, measurements=[measurement])["rejectedRecords"] == [
        {
            "recordType": "measurements",
            "id": measurement["id"],
            "fieldErrors": {"waistCm": ["Enter a value from 20 to 250 cm."]},
        }
    ]


def test_rejected_edit_leaves_the_stored_version(user_client, session):
    note = build_note(session)
    post_sync(user_client, sessionNotes=[note])

    post_sync(user_client, sessionNotes=[build_note(session, text=" ", updatedAt=LATER)])

    assert get_stored(user_client, "sessionNotes") == [note]


@pytest.mark.parametrize("item", [None, 7, "text", [], {}, {"deletedAt": "never"}, {"id": 7}])
def test_item_without_an_id_is_rejected(user_client, item):
    reply = post_sync(user_client, workoutLogs=[item])

    assert [record["id"] for record in reply["rejectedRecords"]] == [""]


def test_tombstone_with_a_malformed_uuid_is_rejected(user_client):
    reply = post_sync(user_client, workoutLogs=[build_tombstone("not-a-uuid")])

    assert get_rejected_fields(reply) == ["id"]


def test_withdrawn_session_still_syncs(user_client):
    session = SessionFactory(status=PublicationStatus.WITHDRAWN)

    reply = post_sync(
        user_client,
        cursor=2,
        workoutLogs=[build_log(session)],
        favourites=[build_favourite(session)],
    )

    assert list(reply["changes"]) == ["workoutLogs", "favourites"]


def test_favourite_of_a_draft_session_is_rejected(user_client):
    favourite = build_favourite(SessionFactory(status=PublicationStatus.DRAFT))

    assert get_rejected_fields(post_sync(user_client, favourites=[favourite])) == ["id"]


def test_enrollment_with_an_unknown_status_is_rejected(user_client):
    enrollment = build_enrollment(ProgramFactory(), status="\ud800")

    assert get_rejected_fields(post_sync(user_client, enrollments=[enrollment])) == ["status"]


def test_plan_made_offline_syncs_after_its_time(user_client, session):
    plan = build_plan(session, at="2020-01-01T08:00:00.000Z", updatedAt=EARLIER)

    assert post_sync(user_client, plannedSessions=[plan])["changes"]["plannedSessions"] == [plan]


@pytest.mark.parametrize(("field", "value"), [("reminderMin", 30), ("status", "missed")])
def test_invalid_plan_is_rejected(user_client, session, field, value):
    reply = post_sync(user_client, plannedSessions=[build_plan(session, **{field: value})])

    assert get_rejected_fields(reply) == [field]


def test_calendar_event_id_is_not_synced(user_client, session):
    plan = build_plan(session)

    post_sync(user_client, plannedSessions=[plan | {"calendarEventId": "event-1"}])

    assert get_stored(user_client, "plannedSessions") == [plan]


def test_500_changes_are_accepted(user_client):
    measurements = [build_measurement() for _ in range(500)]

    assert post_sync(user_client, cursor=2, measurements=measurements)["cursor"] == 502


def test_501_changes_are_refused_with_the_limit(user_client):
    changes = {"workoutLogs": [{}] * 500, "favourites": [{}]}

    response = user_client.post("/sync", {"cursor": 0, "changes": changes})

    assert response.status_code == 400
    assert response.json()["message"] == "changes has 501 records; the limit is 500 per request."


@pytest.mark.parametrize(
    "body",
    [
        [],
        {"changes": {}},
        {"cursor": -1, "changes": {}},
        {"cursor": 0, "changes": []},
        {"cursor": 0, "changes": None},
        {"cursor": 0, "changes": {"workoutLogs": {}}},
        {"cursor": 0, "changes": {"unknownType": []}},
    ],
    ids=json.dumps,
)
def test_malformed_request_is_refused(user_client, body):
    assert user_client.post("/sync", body).status_code == 400
