from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from billing.models import BillingEventType
from billing.services import record_billing_event


def deliver_events(user, event_types, delivery_order):
    """Delivers events that occurred an hour apart, and returns the resulting access."""
    with transaction.atomic():
        for index in delivery_order:
            occurred_at = timezone.now() - timedelta(hours=len(event_types) - index)
            entitlement = record_billing_event(
                user=user,
                event_id=f"event-{index}",
                event_type=event_types[index],
                occurred_at=occurred_at,
                period_ends_at=occurred_at + timedelta(days=30),
            )
        transaction.set_rollback(True)
    return entitlement.status, entitlement.access_ends_at, entitlement.is_cancelled


@pytest.mark.django_db
@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    event_types=st.lists(st.sampled_from(BillingEventType), min_size=1, max_size=5), data=st.data()
)
def test_redelivering_any_events_changes_nothing(user, event_types, data):
    indexes = list(range(len(event_types)))
    redelivered_indexes = data.draw(st.lists(st.sampled_from(indexes), max_size=5))

    result = deliver_events(user, event_types, indexes + redelivered_indexes)

    assert result == deliver_events(user, event_types, indexes)


@pytest.mark.django_db
@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(earlier_types=st.lists(st.sampled_from(BillingEventType), max_size=4), data=st.data())
def test_latest_renewal_decides_in_any_delivery_order(user, earlier_types, data):
    event_types = [*earlier_types, BillingEventType.RENEWED]
    delivery_order = data.draw(st.permutations(range(len(event_types))))

    result = deliver_events(user, event_types, delivery_order)

    assert result == ("active", timezone.now() + timedelta(days=30, hours=-1), False)
