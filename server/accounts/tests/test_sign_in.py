from datetime import timedelta

import pytest
import time_machine

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory


@pytest.fixture(autouse=True)
def ana(db):
    return UserFactory(email="ana@example.com", is_entitled=True)


def sign_in(client, email="ana@example.com", password=PASSWORD, **headers):
    return client.post("/auth/signin", {"email": email, "password": password}, **headers)


def test_sign_in_returns_the_user_and_her_entitlement(anonymous_client, ana):
    body = sign_in(anonymous_client).json()

    assert (body["user"]["id"], body["entitlement"]["status"]) == (str(ana.id), "active")


def test_email_ignores_case_and_surrounding_spaces(anonymous_client):
    assert sign_in(anonymous_client, email=" Ana@Example.com ").status_code == 200


def test_password_is_not_trimmed(anonymous_client):
    assert sign_in(anonymous_client, password=f"{PASSWORD} ").status_code == 401


def test_wrong_password_and_unknown_email_get_the_same_reply(anonymous_client):
    wrong_password = sign_in(anonymous_client, password="not her password")
    unknown_email = sign_in(anonymous_client, email="nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json()["code"]) == (
        401,
        "invalid_credentials",
    )
    assert unknown_email.content == wrong_password.content


def test_deactivated_user_cannot_sign_in(anonymous_client):
    User.objects.update(is_active=False)

    assert sign_in(anonymous_client).status_code == 401


def test_stale_bearer_token_does_not_block_sign_in(anonymous_client):
    assert sign_in(anonymous_client, HTTP_AUTHORIZATION="Bearer stale").status_code == 200


def test_superuser_from_the_command_line_can_sign_in(anonymous_client):
    User.objects.create_superuser("admin@example.com", PASSWORD)

    response = sign_in(anonymous_client, email="admin@example.com")

    assert response.json()["user"]["stage"]["stage"] == "general"


def fail_sign_in(client, attempt_count):
    for index in range(attempt_count):
        sign_in(client, password="not her password", REMOTE_ADDR=f"192.0.2.{index}")


def test_ten_failures_from_any_addresses_block_the_email(anonymous_client):
    fail_sign_in(anonymous_client, 10)

    response = sign_in(anonymous_client)

    assert response.status_code == 429
    assert response.json()["message"] == "Too many attempts. Please try again in 15 minutes."


def test_block_ends_after_15_minutes(anonymous_client):
    fail_sign_in(anonymous_client, 10)

    with time_machine.travel(timedelta(minutes=15)):
        assert sign_in(anonymous_client).status_code == 200


def test_successful_sign_in_resets_the_failure_count(anonymous_client):
    fail_sign_in(anonymous_client, 9)
    sign_in(anonymous_client)

    assert sign_in(anonymous_client).status_code == 200


def test_one_address_cannot_try_many_emails(anonymous_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"sign_in_by_address": (1, timedelta(hours=1))}
    sign_in(anonymous_client, email="first@example.com")

    assert sign_in(anonymous_client, email="second@example.com").status_code == 429
