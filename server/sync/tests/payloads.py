"""Builders of sync request items, and a client call."""

import json
from uuid import uuid4

EARLIER = "2027-01-10T07:00:00.000Z"
NOW = "2027-01-10T08:00:00.123Z"
LATER = "2027-01-10T09:00:00.000Z"


def build_record(**fields):
    return {"id": str(uuid4()), "updatedAt": NOW, "deletedAt": None, **fields}


def build_tombstone(record_id, updated_at=LATER):
    return {"id": record_id, "updatedAt": updated_at, "deletedAt": updated_at}


def build_log(session, **fields):
    record = build_record(
        sessionId=session.id,
        programId=None,
        startedAt=EARLIER,
        activeSec=1200,
        isCompleted=True,
        feeling=4,
        loadsKg=2.5,
        note="Felt strong",
        rework="Side plank",
        calories=140,
        isCaloriesEstimated=False,
    )
    return record | fields


def build_favourite(session, **fields):
    return build_record(id=session.id, createdAt=EARLIER) | fields


def build_note(session, **fields):
    return build_record(id=session.id, text="Use the light band") | fields


def build_enrollment(program, **fields):
    return build_record(id=program.id, startedAt=EARLIER, status="active") | fields


def build_plan(session, **fields):
    record = build_record(
        sessionId=session.id, programId=None, at=LATER, reminderMin=15, status="planned"
    )
    return record | fields


def build_measurement(**fields):
    record = build_record(
        date="2027-01-09",
        weightKg=None,
        waistCm=72,
        hipsCm=None,
        chestCm=None,
        thighCm=None,
        armCm=None,
    )
    return record | fields


def build_profile(user, **fields):
    record = build_record(
        id=str(user.id),
        updatedAt=get_next_instant(user.profile),
        displayName="Ana",
        level="advanced",
        weightKg=70,
        units="imperial",
        preferredAudience="fathers",
        hideBodyMetrics=True,
    )
    return record | fields


def build_stage(user, **fields):
    record = build_record(
        id=str(user.id),
        updatedAt=get_next_instant(user.stage),
        stage="general",
        dueDate=None,
        birthDate=None,
        deliveryType=None,
        medicalClearanceDate=None,
        pregnancyEndedDate=None,
    )
    return record | fields


def get_next_instant(row):
    return row.updated_at.strftime("%Y-%m-%dT%H:%M:%S.001Z")


def post_sync(client, *, cursor=0, sync_epoch=None, **changes):
    body = {"cursor": cursor, "changes": changes, "syncEpoch": sync_epoch}
    # json.dumps escapes a lone surrogate as JSON.stringify does; the API's renderer cannot.
    response = client.post("/sync", json.dumps(body), content_type="application/json")
    assert response.status_code == 200, response.content
    return response.json()


def get_stored(client, key):
    return post_sync(client)["changes"].get(key, [])


def get_rejected_fields(reply):
    return [field for record in reply["rejectedRecords"] for field in record["fieldErrors"]]
