from datetime import UTC, datetime

import pytest
import time_machine
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.factories import PASSWORD
from core.tests.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def set_clock():
    with time_machine.travel(datetime(2027, 10, 1, 12, tzinfo=UTC)):
        yield


def sign_up(client, **overrides):
    body = {
        "email": "ana@example.com",
        "password": PASSWORD,
        "stage": "general",
        "healthDataConsent": True,
    }
    return client.post("/auth/signup", body | overrides)


def test_sign_up_stores_the_stage_and_due_date(anonymous_client):
    response = sign_up(anonymous_client, stage="pregnant", dueDate="2028-02-18")

    assert response.status_code == 201
    stage = response.json()["user"]["stage"]
    assert (stage["stage"], stage["dueDate"]) == ("pregnant", "2028-02-18")


def test_sign_up_returns_a_working_access_token(anonymous_client):
    access_token = sign_up(anonymous_client).json()["accessToken"]

    response = anonymous_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}")

    assert response.json()["email"] == "ana@example.com"


def test_new_account_has_no_access_and_an_unused_trial(anonymous_client):
    entitlement = sign_up(anonymous_client).json()["entitlement"]

    assert (entitlement["status"], entitlement["isTrialAvailable"]) == ("none", True)


def test_email_is_trimmed_and_lowercased(anonymous_client):
    response = sign_up(anonymous_client, email=" Ana@Example.com ")

    assert response.json()["user"]["email"] == "ana@example.com"


def test_taken_email_is_a_field_error_in_any_case(anonymous_client):
    sign_up(anonymous_client)

    response = sign_up(anonymous_client, email="ANA@example.com")

    assert response.status_code == 400
    assert response.json()["fieldErrors"] == {
        "email": ["There is already an account with this email. Try signing in."]
    }


@pytest.mark.django_db(transaction=True)
def test_simultaneous_sign_ups_with_one_email_create_one_account():
    responses = run_concurrently(lambda _: sign_up(APIClient()), thread_count=4)

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]


@pytest.mark.parametrize("overrides", [{}, {"displayName": ""}, {"displayName": "  "}])
def test_display_name_defaults_to_member(anonymous_client, overrides):
    response = sign_up(anonymous_client, **overrides)

    assert response.json()["user"]["profile"]["displayName"] == "Member"


def test_profile_choices_are_stored(anonymous_client):
    response = sign_up(
        anonymous_client, displayName=" Tom ", level="advanced", preferredAudience="fathers"
    )

    profile = response.json()["user"]["profile"]
    assert (profile["displayName"], profile["level"], profile["preferredAudience"]) == (
        "Tom",
        "advanced",
        "fathers",
    )


def test_no_account_is_created_without_consent(anonymous_client):
    response = sign_up(anonymous_client, healthDataConsent=False)

    assert list(response.json()["fieldErrors"]) == ["healthDataConsent"]
    assert not User.objects.exists()


def test_time_of_consent_is_recorded(anonymous_client):
    sign_up(anonymous_client)

    assert User.objects.get().health_data_consent_at.date().isoformat() == "2027-10-01"


def test_role_and_staff_flags_in_the_request_are_ignored(anonymous_client):
    sign_up(anonymous_client, role="coach", isStaff=True, isSuperuser=True)

    user = User.objects.get()
    assert (user.role, user.is_staff, user.is_superuser) == ("member", False, False)


def test_dates_of_another_stage_are_not_stored(anonymous_client):
    response = sign_up(anonymous_client, dueDate="2028-02-18", birthDate="2027-09-01")

    stage = response.json()["user"]["stage"]
    assert (stage["dueDate"], stage["birthDate"]) == (None, None)


@pytest.mark.parametrize(
    "overrides",
    [
        {"stage": "pregnant", "dueDate": "2027-09-17"},
        {"stage": "pregnant", "dueDate": "2028-07-21"},
        {"stage": "postpartum", "birthDate": "2027-10-01"},
        {"stage": "postpartum", "birthDate": "2027-10-02"},
    ],
)
def test_dates_at_their_limits_are_accepted(anonymous_client, overrides):
    assert sign_up(anonymous_client, **overrides).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"stage": "pregnant"}, "dueDate"),
        ({"stage": "pregnant", "dueDate": "2027-09-15"}, "dueDate"),
        ({"stage": "pregnant", "dueDate": "2028-07-23"}, "dueDate"),
        ({"stage": "postpartum"}, "birthDate"),
        ({"stage": "postpartum", "birthDate": "2027-10-03"}, "birthDate"),
        ({"email": "ana.example.com"}, "email"),
        ({"displayName": "A"}, "displayName"),
        ({"displayName": "💪" * 31}, "displayName"),
        ({"displayName": "An\x00a"}, "displayName"),
    ],
)
def test_invalid_value_is_an_error_on_its_field(anonymous_client, overrides, field_name):
    response = sign_up(anonymous_client, **overrides)

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [
        ("fern123", "Use at least 8 characters."),
        ("f" * 129, "Use at most 128 characters."),
        ("Password123", "That password is too easy to guess. Try another."),
    ],
)
def test_weak_password_gets_a_message_that_names_the_cause(
    anonymous_client, password, expected_message
):
    response = sign_up(anonymous_client, password=password)

    assert response.json()["fieldErrors"] == {"password": [expected_message]}


def test_sign_ups_from_one_address_are_rate_limited(anonymous_client):
    for index in range(30):
        sign_up(anonymous_client, email=f"ana{index}@example.com")

    assert sign_up(anonymous_client).json()["code"] == "rate_limited"
