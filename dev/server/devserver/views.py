"""Routes for the fake Billing and the end-to-end tests. Production has none of them."""

import uuid
from datetime import timedelta

from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from billing.models import BillingEventType
from billing.serializers import EntitlementSerializer
from billing.services import record_billing_event
from core.serializers import CamelCaseSerializer, validate_request_body
from core.views import PublicAPIView
from devserver.mail import read_mailbox

SUBSCRIPTION_PERIOD = timedelta(days=30)


class FakeBillingEventSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(BillingEventType.choices)


class FakeBillingEventView(APIView):
    def post(self, request: Request) -> Response:
        """Records a store event for the signed-in user, as POST /billing/events would."""
        event_type = validate_request_body(FakeBillingEventSerializer, request)["type"]
        starts_period = event_type in {BillingEventType.PURCHASED, BillingEventType.RENEWED}
        now = timezone.now()
        entitlement = record_billing_event(
            user=get_request_user(request),
            event_id=f"fake-{uuid.uuid4()}",
            event_type=event_type,
            occurred_at=now,
            period_ends_at=now + SUBSCRIPTION_PERIOD if starts_period else None,
        )
        return Response(EntitlementSerializer(entitlement).data)


class MailboxView(PublicAPIView):
    def get(self, request: Request) -> Response:
        return Response(read_mailbox(request.query_params.get("to", "")))
