from datetime import timedelta

import pytest
import time_machine
from rest_framework.test import APIClient

from accounts.deletion import delete_account
from accounts.models import DeviceSession, User
from accounts.tasks import purge_expired_records
from accounts.tokens import start_device_session
from core.tests.concurrency import run_concurrently


@pytest.fixture
def tokens(user):
    return start_device_session(user=user)


def get_me(access_token):
    return APIClient().get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}")


def refresh(refresh_token):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token})


def sign_out(refresh_token):
    return APIClient().post("/auth/signout", {"refreshToken": refresh_token})


def get_error(response):
    return response.status_code, response.json()["code"]


def test_request_without_a_token_is_not_authenticated(anonymous_client):
    assert get_error(anonymous_client.get("/me")) == (401, "not_authenticated")


@pytest.mark.parametrize("access_token", ["garbage", "two words", "", "é"])
def test_malformed_access_token_is_invalid(db, access_token):
    assert get_error(get_me(access_token)) == (401, "token_invalid")


def test_access_token_expires_after_15_minutes(tokens):
    with time_machine.travel(timedelta(minutes=16)):
        assert get_error(get_me(tokens.access_token)) == (401, "token_invalid")


def test_refresh_token_is_not_an_access_token(tokens):
    assert get_me(tokens.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(tokens):
    assert refresh(tokens.access_token).status_code == 401


def test_refresh_returns_a_working_access_token(tokens):
    with time_machine.travel(timedelta(hours=1)):
        access_token = refresh(tokens.refresh_token).json()["accessToken"]

        assert get_me(access_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_reply(tokens):
    refresh(tokens.refresh_token)

    with time_machine.travel(timedelta(days=30)):
        assert refresh(tokens.refresh_token).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_every_reply_of_simultaneous_refreshes_is_usable(tokens):
    responses = run_concurrently(lambda _: refresh(tokens.refresh_token), thread_count=5)

    next_responses = [refresh(response.json()["refreshToken"]) for response in responses]

    assert [response.status_code for response in next_responses] == [200] * 5


def test_refresh_token_is_invalid_once_its_successor_has_been_used(tokens):
    refresh(refresh(tokens.refresh_token).json()["refreshToken"])

    assert get_error(refresh(tokens.refresh_token)) == (401, "token_invalid")


def test_active_member_stays_signed_in_for_years(tokens):
    refresh_token = tokens.refresh_token
    for day_count in range(170, 1100, 170):
        with time_machine.travel(timedelta(days=day_count)):
            response = refresh(refresh_token)
        assert response.status_code == 200
        refresh_token = response.json()["refreshToken"]


def test_session_expires_after_180_days_without_a_refresh(tokens):
    with time_machine.travel(timedelta(days=181)):
        assert get_error(refresh(tokens.refresh_token)) == (401, "token_invalid")


def test_sign_out_revokes_both_tokens(tokens):
    assert sign_out(tokens.refresh_token).status_code == 204

    assert refresh(tokens.refresh_token).status_code == 401
    assert get_me(tokens.access_token).status_code == 401


def test_sign_out_revokes_a_successor_whose_reply_was_lost(tokens):
    successor = refresh(tokens.refresh_token).json()["refreshToken"]

    sign_out(tokens.refresh_token)

    assert refresh(successor).status_code == 401


def test_sign_out_leaves_her_other_phone_signed_in(user, tokens):
    sign_out(start_device_session(user=user).refresh_token)

    assert refresh(tokens.refresh_token).status_code == 200


def test_sign_out_with_an_invalid_token_succeeds(db):
    assert sign_out("garbage").status_code == 204


def test_deactivated_user_loses_access_at_once(tokens):
    User.objects.update(is_active=False)

    assert get_error(get_me(tokens.access_token)) == (401, "token_invalid")


def test_access_token_of_a_deleted_user_reports_the_deletion(user, tokens):
    delete_account(user=user)

    assert get_error(get_me(tokens.access_token)) == (401, "account_deleted")


def test_refresh_token_reports_the_deletion_a_year_later(user, tokens):
    delete_account(user=user)

    with time_machine.travel(timedelta(days=365)):
        assert get_error(refresh(tokens.refresh_token)) == (401, "account_deleted")


def test_user_missing_from_a_restored_backup_is_not_reported_as_deleted(user, tokens):
    user.delete()

    assert get_error(refresh(tokens.refresh_token)) == (401, "token_invalid")


def test_purge_removes_only_expired_sessions(tokens, other_user):
    with time_machine.travel(timedelta(days=181)):
        start_device_session(user=other_user)
        purge_expired_records()

    assert [session.user for session in DeviceSession.objects.all()] == [other_user]
