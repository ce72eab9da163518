from django.conf import settings
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import User
from billing.access import get_entitlement
from billing.authentication import BillingSecretAuthentication
from billing.serializers import (
    BillingEventRequestSerializer,
    EntitlementSerializer,
    OfferSerializer,
)
from billing.services import TRIAL_DURATION, record_billing_event, start_trial
from core.serializers import validate_request_body
from core.views import PublicAPIView


class OfferView(PublicAPIView):
    @extend_schema(operation_id="getOffer", responses=OfferSerializer)
    def get(self, request: Request) -> Response:
        offer = {
            "price": settings.SUBSCRIPTION_PRICE,
            "currency": settings.SUBSCRIPTION_CURRENCY,
            "period": "month",
            "trial_days": TRIAL_DURATION.days,
            "support_email": settings.SUPPORT_EMAIL,
            "terms_url": settings.TERMS_URL,
            "privacy_url": settings.PRIVACY_URL,
        }
        return Response(OfferSerializer(offer).data)


class EntitlementView(APIView):
    @extend_schema(operation_id="getEntitlement", responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        return Response(EntitlementSerializer(get_entitlement(get_request_user(request))).data)


class TrialView(APIView):
    @extend_schema(operation_id="startTrial", request=None, responses=EntitlementSerializer)
    def post(self, request: Request) -> Response:
        """Starts the trial. Safe to repeat while she has access; 409 once it has expired."""
        return Response(EntitlementSerializer(start_trial(user=get_request_user(request))).data)


class BillingEventView(APIView):
    authentication_classes = [BillingSecretAuthentication]
    permission_classes = []

    @extend_schema(
        operation_id="recordBillingEvent",
        request=BillingEventRequestSerializer,
        responses=EntitlementSerializer,
    )
    def post(self, request: Request) -> Response:
        """Applies a store's notification. A repeated or older event changes nothing."""
        event_fields = validate_request_body(BillingEventRequestSerializer, request)
        user = get_object_or_404(User, id=event_fields.pop("user_id"))
        return Response(EntitlementSerializer(record_billing_event(user=user, **event_fields)).data)
