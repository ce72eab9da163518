from datetime import timedelta

import pytest

from billing.access import require_entitlement
from core.errors import ApiError
from core.tests.concurrency import run_concurrently


def test_offer_is_public_and_comes_from_the_settings(anonymous_client):
    assert anonymous_client.get("/billing/offer").json() == {
        "price": 14.99,
        "currency": "EUR",
        "period": "month",
        "trialDays": 7,
        "supportEmail": "support@fernwell.example",
        "termsUrl": "https://fernwell.example/terms",
        "privacyUrl": "https://fernwell.example/privacy",
    }


def test_entitlement_needs_authentication(anonymous_client):
    assert anonymous_client.get("/billing/entitlement").status_code == 401


def test_trial_needs_authentication(anonymous_client):
    assert anonymous_client.post("/billing/trial").status_code == 401


def test_trial_runs_for_seven_days(user_client):
    assert user_client.post("/billing/trial").json() == {
        "status": "trial",
        "trialEndsAt": "2027-03-08T12:00:00Z",
        "periodEndsAt": None,
        "accessEndsAt": "2027-03-08T12:00:00Z",
        "isCancelled": False,
        "isTrialAvailable": False,
        "updatedAt": "2027-03-01T12:00:00Z",
    }


def test_trial_of_one_user_gives_another_no_access(user_client, other_user_client):
    user_client.post("/billing/trial")

    assert other_user_client.get("/billing/entitlement").json()["status"] == "none"


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(days=7, seconds=-1), "trial"), (timedelta(days=7), "expired")],
)
def test_trial_expires_by_the_clock(user_client, read_entitlement, clock, elapsed, expected_status):
    user_client.post("/billing/trial")

    clock.shift(elapsed)

    assert read_entitlement()["status"] == expected_status


def test_expired_trial_gives_no_access(user, user_client, clock):
    user_client.post("/billing/trial")
    clock.shift(timedelta(days=7))

    with pytest.raises(ApiError) as raised:
        require_entitlement(user)

    assert (raised.value.status_code, raised.value.get_codes()) == (403, "entitlement_required")


def test_repeated_request_does_not_extend_the_trial(user_client, clock):
    user_client.post("/billing/trial")
    clock.shift(timedelta(minutes=5))

    assert user_client.post("/billing/trial").json()["trialEndsAt"] == "2027-03-08T12:00:00Z"


def test_second_trial_is_refused(user, user_client, create_client, clock):
    user_client.post("/billing/trial")
    clock.shift(timedelta(days=8))

    response = create_client(user).post("/billing/trial")

    assert (response.status_code, response.json()["code"]) == (409, "trial_already_used")


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_start_one_trial(user, create_client, published_events):
    clients = [create_client(user) for _ in range(6)]

    responses = run_concurrently(
        lambda index: clients[index].post("/billing/trial"), thread_count=6
    )

    assert [response.json()["status"] for response in responses] == ["trial"] * 6
    assert published_events == [(f"user.{user.id}", {"type": "entitlementChanged"})]


@pytest.mark.parametrize("method", ["post", "put", "patch"])
def test_client_cannot_write_the_entitlement(user_client, method):
    response = getattr(user_client, method)("/billing/entitlement", {"status": "active"})

    assert response.status_code == 405
