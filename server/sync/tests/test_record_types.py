"""The behaviour that every record type shares."""

import pytest

from sync.record_types import RECORD_TYPES, RECORD_TYPES_BY_KEY
from sync.tests.payloads import build_tombstone, get_rejected_fields, get_stored, post_sync

FAR_FUTURE = "2100-01-01T00:00:00.000Z"
ALL_KEYS = [record_type.key for record_type in RECORD_TYPES]
SINGLETON_KEYS = ["profiles", "stages"]
DELETABLE_KEYS = [key for key in ALL_KEYS if key not in SINGLETON_KEYS]


def test_anonymous_request_is_refused(anonymous_client):
    response = anonymous_client.post("/sync", {"cursor": 0, "changes": {}})

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize("key", ALL_KEYS)
def test_record_is_returned_exactly_as_sent(user_client, record_of_each_type, key):
    record = record_of_each_type[key]

    post_sync(user_client, **{key: [record]})

    assert get_stored(user_client, key) == [record]


@pytest.mark.parametrize("key", ALL_KEYS)
def test_reply_to_an_up_to_date_device_holds_its_own_record(user_client, record_of_each_type, key):
    changes = {key: [record_of_each_type[key]]}

    assert post_sync(user_client, cursor=2, **changes)["changes"] == changes


@pytest.mark.parametrize("key", ALL_KEYS)
def test_later_version_replaces_the_stored_one(user_client, record_of_each_type, key):
    later_record = record_of_each_type[key] | {"updatedAt": FAR_FUTURE}
    post_sync(user_client, **{key: [record_of_each_type[key]]})

    post_sync(user_client, **{key: [later_record]})

    assert get_stored(user_client, key) == [later_record]


@pytest.mark.parametrize("key", ALL_KEYS)
def test_other_user_cannot_read_the_record(
    user_client, other_user_client, record_of_each_type, key
):
    record = record_of_each_type[key]
    post_sync(user_client, **{key: [record]})

    assert record["id"] not in [item["id"] for item in get_stored(other_user_client, key)]


@pytest.mark.parametrize("key", ALL_KEYS)
def test_other_user_cannot_overwrite_the_record(
    user_client, other_user_client, record_of_each_type, key
):
    record = record_of_each_type[key]
    post_sync(user_client, **{key: [record]})

    post_sync(other_user_client, **{key: [record | {"updatedAt": FAR_FUTURE}]})

    assert get_stored(user_client, key) == [record]


@pytest.mark.parametrize("key", DELETABLE_KEYS)
def test_other_user_cannot_obtain_the_record_by_losing_to_it(
    user_client, other_user_client, record_of_each_type, key
):
    record = record_of_each_type[key]
    post_sync(user_client, **{key: [record]})
    old_tombstone = build_tombstone(record["id"], "2000-01-01T00:00:00.000Z")

    reply = post_sync(other_user_client, **{key: [old_tombstone]})

    assert reply["changes"][key] == [old_tombstone]


@pytest.mark.parametrize("key", DELETABLE_KEYS)
def test_other_user_cannot_delete_the_record(
    user_client, other_user_client, record_of_each_type, key
):
    record = record_of_each_type[key]
    post_sync(user_client, **{key: [record]})

    post_sync(other_user_client, **{key: [build_tombstone(record["id"])]})

    assert get_stored(user_client, key) == [record]


@pytest.mark.parametrize("key", DELETABLE_KEYS)
def test_tombstone_keeps_no_content(user_client, record_of_each_type, key):
    record = record_of_each_type[key]
    tombstone = build_tombstone(record["id"])
    post_sync(user_client, **{key: [record]})

    post_sync(user_client, **{key: [record | tombstone]})

    assert get_stored(user_client, key) == [tombstone]
    assert not RECORD_TYPES_BY_KEY[key].model.objects.exists()


@pytest.mark.parametrize("key", SINGLETON_KEYS)
def test_singleton_cannot_be_deleted(user, user_client, key):
    reply = post_sync(user_client, **{key: [build_tombstone(str(user.id), FAR_FUTURE)]})

    assert get_rejected_fields(reply) == ["deletedAt"]


@pytest.mark.parametrize("key", SINGLETON_KEYS)
def test_singleton_with_another_users_id_is_rejected(other_user_client, record_of_each_type, key):
    reply = post_sync(other_user_client, **{key: [record_of_each_type[key]]})

    assert get_rejected_fields(reply) == ["id"]


def test_deleting_a_favourite_keeps_the_note_with_the_same_id(user_client, record_of_each_type):
    note = record_of_each_type["sessionNotes"]

    post_sync(user_client, sessionNotes=[note], favourites=[build_tombstone(note["id"])])

    assert get_stored(user_client, "sessionNotes") == [note]


def test_deleting_the_user_deletes_every_record(user, user_client, record_of_each_type):
    post_sync(user_client, **{key: [record] for key, record in record_of_each_type.items()})

    user.delete()

    assert [record_type.model.objects.count() for record_type in RECORD_TYPES] == [0] * 8
