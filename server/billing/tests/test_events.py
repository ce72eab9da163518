import uuid
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from billing.services import grant_access, start_trial

SECRET = "billing-secret-" * 4
PERIOD_END = "2027-04-01T12:00:00Z"


@pytest.fixture(autouse=True)
def configure_secret(settings):
    settings.BILLING_EVENTS_SECRET = SECRET


@pytest.fixture
def send_event(user):
    def send(event_type, client=None, **overrides):
        client = client or APIClient(HTTP_AUTHORIZATION=f"Bearer {SECRET}")
        body = {
            "eventId": str(uuid.uuid4()),
            "userId": str(user.id),
            "type": event_type,
            "occurredAt": timezone.now().isoformat(),
            "periodEndsAt": PERIOD_END if event_type == "purchased" else None,
        }
        return client.post("/billing/events", body | overrides)

    return send


def test_event_without_the_secret_is_refused(send_event, anonymous_client):
    assert send_event("purchased", anonymous_client).status_code == 401


def test_member_cannot_send_an_event_with_her_token(send_event, user_client, read_entitlement):
    assert send_event("purchased", user_client).status_code == 401
    assert read_entitlement()["status"] == "none"


def test_events_are_refused_while_no_secret_is_configured(send_event, settings):
    settings.BILLING_EVENTS_SECRET = ""

    response = send_event("purchased", APIClient(HTTP_AUTHORIZATION="Bearer "))

    assert (response.status_code, response.json()["code"]) == (403, "billing_events_disabled")


def test_event_for_an_unknown_user_is_not_found(send_event):
    assert send_event("purchased", userId=str(uuid.uuid4())).status_code == 404


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"periodEndsAt": None}, "periodEndsAt"),
        ({"periodEndsAt": "2027-02-01T12:00:00Z"}, "periodEndsAt"),
        ({"occurredAt": "2027-03-01T13:00:00Z"}, "occurredAt"),
    ],
)
def test_inconsistent_time_is_an_error_on_its_field(send_event, overrides, field_name):
    assert list(send_event("purchased", **overrides).json()["fieldErrors"]) == [field_name]


def test_purchase_activates_until_the_period_ends(send_event):
    entitlement = send_event("purchased").json()

    assert (entitlement["status"], entitlement["accessEndsAt"]) == ("active", PERIOD_END)


def test_purchase_during_the_trial_activates(send_event, user):
    start_trial(user=user)

    assert send_event("purchased").json()["status"] == "active"


def test_subscription_expires_by_the_clock(send_event, read_entitlement, clock):
    send_event("purchased")

    clock.shift(timedelta(days=31))

    assert read_entitlement()["status"] == "expired"


def test_renewal_reactivates_an_expired_subscription(send_event, clock):
    send_event("purchased")
    clock.shift(timedelta(days=32))

    response = send_event("renewed", periodEndsAt="2027-05-01T12:00:00Z")

    assert response.json()["status"] == "active"


def test_cancellation_keeps_access_until_the_period_ends(send_event):
    send_event("purchased")

    entitlement = send_event("cancelled").json()

    assert (entitlement["status"], entitlement["isCancelled"], entitlement["accessEndsAt"]) == (
        "active",
        True,
        PERIOD_END,
    )


def test_renewal_clears_a_cancellation(send_event):
    send_event("purchased")
    send_event("cancelled")

    assert send_event("renewed", periodEndsAt=PERIOD_END).json()["isCancelled"] is False


def test_billing_issue_starts_a_grace_of_seven_days(send_event):
    send_event("purchased")

    entitlement = send_event("billing_issue").json()

    assert (entitlement["status"], entitlement["accessEndsAt"]) == ("grace", "2027-03-08T12:00:00Z")


def test_second_billing_issue_does_not_extend_the_grace(send_event, read_entitlement, clock):
    send_event("purchased")
    send_event("billing_issue")
    clock.shift(timedelta(days=6))
    send_event("billing_issue")

    clock.shift(timedelta(days=1))

    assert read_entitlement()["status"] == "expired"


def test_renewal_ends_the_grace(send_event):
    send_event("purchased")
    send_event("billing_issue")

    assert send_event("renewed", periodEndsAt=PERIOD_END).json()["status"] == "active"


@pytest.mark.parametrize("earlier_type", ["purchased", "billing_issue"])
def test_expiry_ends_access_at_once(send_event, user, earlier_type):
    start_trial(user=user)
    send_event(earlier_type)

    assert send_event("expired").json()["status"] == "expired"


def test_repeated_event_changes_nothing(send_event):
    send_event("purchased", eventId="purchase-1")
    send_event("expired")

    assert send_event("purchased", eventId="purchase-1").json()["status"] == "expired"


def test_older_event_changes_nothing(send_event):
    send_event("purchased")

    assert send_event("expired", occurredAt="2027-02-28T12:00:00Z").json()["status"] == "active"


def test_cancellation_that_overtakes_its_purchase_keeps_the_paid_period(send_event):
    send_event("cancelled", periodEndsAt=PERIOD_END)

    entitlement = send_event("purchased", occurredAt="2027-03-01T11:00:00Z").json()

    assert (entitlement["status"], entitlement["isCancelled"]) == ("active", True)


def test_console_grant_activates_until_its_end(user, read_entitlement):
    grant_access(user=user, ends_at=datetime(2027, 6, 1, tzinfo=UTC))

    entitlement = read_entitlement()

    assert (entitlement["status"], entitlement["periodEndsAt"]) == (
        "active",
        "2027-06-01T00:00:00Z",
    )


def test_store_expiry_does_not_end_a_console_grant(send_event, user):
    grant_access(user=user, ends_at=datetime(2027, 6, 1, tzinfo=UTC))

    assert send_event("expired").json()["status"] == "active"


def test_withdrawn_grant_ends_access(user):
    grant_access(user=user, ends_at=datetime(2027, 6, 1, tzinfo=UTC))

    assert grant_access(user=user, ends_at=None).status == "expired"
