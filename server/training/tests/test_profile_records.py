from datetime import date, timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from sync.tests.payloads import (
    build_profile,
    build_stage,
    get_rejected_fields,
    get_stored,
    post_sync,
)
from training.services import create_profile_records


def get_date(days_from_today):
    return (timezone.now().date() + timedelta(days=days_from_today)).isoformat()


def test_new_profile_has_the_defaults(create_client):
    user = UserFactory(profile_records=False)

    create_profile_records(user=user, stage="general")

    [profile] = get_stored(create_client(user), "profiles")
    del profile["updatedAt"]
    assert profile == {
        "id": str(user.id),
        "deletedAt": None,
        "displayName": "Member",
        "level": "beginner",
        "weightKg": None,
        "units": "metric",
        "preferredAudience": "mothers",
        "hideBodyMetrics": False,
    }


def test_role_and_email_are_not_writable(user, user_client):
    email = user.email

    post_sync(user_client, profiles=[build_profile(user, role="coach", email="new@example.com")])

    user.refresh_from_db()
    assert (user.role, user.email, user.profile.display_name) == ("member", email, "Ana")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " A "),
        ("displayName", "a" * 31),
        ("weightKg", 19.9),
        ("weightKg", 300.1),
        ("level", "pregnancy"),
        ("units", "stone"),
    ],
)
def test_invalid_profile_is_rejected(user, user_client, field, value):
    reply = post_sync(user_client, profiles=[build_profile(user, **{field: value})])

    assert get_rejected_fields(reply) == [field]


def test_profile_edit_leaves_the_stage_alone(user, user_client):
    stage = build_stage(user, stage="postpartum", birthDate=get_date(-3))
    post_sync(user_client, stages=[stage])

    post_sync(user_client, profiles=[build_profile(user, updatedAt="2100-01-01T00:00:00.000Z")])

    assert get_stored(user_client, "stages") == [stage]


@pytest.mark.parametrize(
    ("days_from_today", "expected_fields"),
    [(-16, ["dueDate"]), (-15, []), (295, []), (296, ["dueDate"])],
)
def test_new_due_date_range(user, user_client, days_from_today, expected_fields):
    stage = build_stage(user, stage="pregnant", dueDate=get_date(days_from_today))

    assert get_rejected_fields(post_sync(user_client, stages=[stage])) == expected_fields


@pytest.mark.parametrize(("days_from_today", "expected_fields"), [(1, []), (2, ["birthDate"])])
def test_birth_date_is_not_in_the_future(user, user_client, days_from_today, expected_fields):
    stage = build_stage(user, stage="postpartum", birthDate=get_date(days_from_today))

    assert get_rejected_fields(post_sync(user_client, stages=[stage])) == expected_fields


@pytest.mark.parametrize(("stage", "field"), [("pregnant", "dueDate"), ("postpartum", "birthDate")])
def test_dated_stage_needs_its_date(user, user_client, stage, field):
    reply = post_sync(user_client, stages=[build_stage(user, stage=stage)])

    assert get_rejected_fields(reply) == [field]


def test_stored_due_date_that_has_passed_blocks_no_edit(create_client):
    user = UserFactory(
        profile_records__stage="pregnant", profile_records__due_date=date(2020, 1, 1)
    )
    stage = build_stage(user, stage="postpartum", dueDate="2020-01-01", birthDate="2020-01-03")

    assert post_sync(create_client(user), stages=[stage])["changes"]["stages"] == [stage]


def test_due_date_entered_offline_is_accepted_weeks_later(create_client):
    user = UserFactory(created_at=timezone.now() - timedelta(weeks=10))
    stage = build_stage(user, stage="pregnant", dueDate=get_date(-42))

    assert post_sync(create_client(user), stages=[stage])["changes"]["stages"] == [stage]


def test_loss_clears_the_due_date(create_client):
    user = UserFactory(profile_records__stage="pregnant", profile_records__due_date=get_date(100))
    stage = build_stage(user, stage="general", pregnancyEndedDate=get_date(0))

    assert post_sync(create_client(user), stages=[stage])["changes"]["stages"] == [stage]
