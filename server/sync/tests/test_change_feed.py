from io import StringIO

import pytest
from django.core.management import call_command

from accounts.tests.factories import UserFactory
from sync import services
from sync.tests.payloads import (
    LATER,
    build_favourite,
    build_log,
    build_measurement,
    build_tombstone,
    post_sync,
)


@pytest.fixture
def page_size_of_two(monkeypatch):
    monkeypatch.setattr(services, "PAGE_SIZE", 2)


def test_first_sync_returns_the_profile_and_the_stage(user_client):
    reply = post_sync(user_client)

    assert (reply["cursor"], list(reply["changes"])) == (2, ["profiles", "stages"])


def test_account_without_profile_records_can_sync(create_client):
    reply = post_sync(create_client(UserFactory(profile_records=False)))

    assert (reply["cursor"], reply["changes"]) == (0, {})


def test_idle_sync_returns_nothing(user_client):
    epoch = post_sync(user_client)["syncEpoch"]

    assert post_sync(user_client, cursor=2, sync_epoch=epoch) == {
        "cursor": 2,
        "syncEpoch": epoch,
        "hasMore": False,
        "changes": {},
        "rejectedRecords": [],
    }


def test_only_records_after_the_cursor_are_returned(user_client, session):
    cursor = post_sync(user_client, workoutLogs=[build_log(session)])["cursor"]
    favourite = build_favourite(session)
    post_sync(user_client, favourites=[favourite])

    assert post_sync(user_client, cursor=cursor)["changes"] == {"favourites": [favourite]}


def test_other_users_writes_do_not_advance_the_cursor(user_client, other_user_client):
    post_sync(other_user_client, measurements=[build_measurement()])

    assert post_sync(user_client)["cursor"] == 2


@pytest.mark.usefixtures("page_size_of_two")
def test_pages_follow_the_revision_order_across_types(user_client, session):
    log, measurement = build_log(session), build_measurement()
    tombstone = build_tombstone(session.id)
    post_sync(user_client, measurements=[measurement], favourites=[tombstone], workoutLogs=[log])

    first_page = post_sync(user_client, cursor=2)
    last_page = post_sync(user_client, cursor=first_page["cursor"])

    assert first_page["changes"] == {"measurements": [measurement], "favourites": [tombstone]}
    assert last_page["changes"] == {"workoutLogs": [log]}
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


@pytest.mark.usefixtures("page_size_of_two")
def test_exactly_full_last_page_has_no_more(user_client):
    assert post_sync(user_client)["hasMore"] is False


@pytest.mark.usefixtures("page_size_of_two")
def test_record_edited_between_pages_is_returned_again(user_client):
    measurements = [build_measurement() for _ in range(3)]
    post_sync(user_client, measurements=measurements)
    cursor = post_sync(user_client, cursor=2)["cursor"]
    edited = measurements[0] | {"waistCm": 71, "updatedAt": LATER}
    post_sync(user_client, measurements=[edited])

    reply = post_sync(user_client, cursor=cursor)

    assert reply["changes"] == {"measurements": [measurements[2], edited]}


def test_command_changes_the_sync_epoch(user_client):
    epoch = post_sync(user_client)["syncEpoch"]

    call_command("rotate_sync_epoch", stdout=StringIO())

    assert post_sync(user_client)["syncEpoch"] != epoch


def test_stale_epoch_is_treated_as_cursor_zero(user_client):
    stale_epoch = post_sync(user_client)["syncEpoch"]
    services.rotate_sync_epoch()

    reply = post_sync(user_client, cursor=2, sync_epoch=stale_epoch)

    assert list(reply["changes"]) == ["profiles", "stages"]


def test_cursor_beyond_the_revision_is_treated_as_zero(user_client):
    reply = post_sync(
        user_client, cursor=3, measurements=[build_measurement(), build_measurement()]
    )

    assert list(reply["changes"]) == ["profiles", "stages", "measurements"]


def test_write_publishes_the_new_cursor(
    user, user_client, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_sync(user_client, measurements=[build_measurement()])

    assert published_events == [(f"user.{user.id}", {"type": "dataChanged", "cursor": 3})]


def test_retry_publishes_nothing(user_client, published_events, django_capture_on_commit_callbacks):
    measurement = build_measurement()
    post_sync(user_client, measurements=[measurement])

    with django_capture_on_commit_callbacks(execute=True):
        post_sync(user_client, measurements=[measurement])

    assert published_events == []
