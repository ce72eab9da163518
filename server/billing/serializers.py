from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from billing.models import BillingEventType, EntitlementStatus
from core.serializers import CamelCaseSerializer

# An event dated further ahead would make every later event look outdated.
MAX_CLOCK_SKEW_MIN = 5


class EntitlementSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(EntitlementStatus.choices)
    trial_ends_at = serializers.DateTimeField(allow_null=True)
    period_ends_at = serializers.DateTimeField(allow_null=True)
    access_ends_at = serializers.DateTimeField(allow_null=True)
    is_cancelled = serializers.BooleanField()
    is_trial_available = serializers.BooleanField()
    updated_at = serializers.DateTimeField()


class OfferSerializer(CamelCaseSerializer):
    price = serializers.FloatField()
    currency = serializers.CharField()
    period = serializers.ChoiceField(["month"])
    trial_days = serializers.IntegerField()
    support_email = serializers.EmailField()
    terms_url = serializers.URLField()
    privacy_url = serializers.URLField()


class BillingEventRequestSerializer(CamelCaseSerializer):
    event_id = serializers.CharField(max_length=200)
    user_id = serializers.UUIDField()
    type = serializers.ChoiceField(BillingEventType.choices, source="event_type")
    occurred_at = serializers.DateTimeField()
    period_ends_at = serializers.DateTimeField(required=False, allow_null=True)

    def validate_occurred_at(self, occurred_at: datetime) -> datetime:
        if occurred_at > timezone.now() + timedelta(minutes=MAX_CLOCK_SKEW_MIN):
            raise serializers.ValidationError(
                f"occurredAt is more than {MAX_CLOCK_SKEW_MIN} minutes in the future."
            )
        return occurred_at

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        event_type = attrs["event_type"]
        if event_type in {BillingEventType.PURCHASED, BillingEventType.RENEWED}:
            period_ends_at = attrs.get("period_ends_at")
            if period_ends_at is None or period_ends_at <= attrs["occurred_at"]:
                message = f"A {event_type} event needs a periodEndsAt later than occurredAt."
                raise serializers.ValidationError({"period_ends_at": message})
        return attrs
