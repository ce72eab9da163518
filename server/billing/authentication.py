from django.conf import settings
from django.contrib.auth.models import AnonymousUser
from django.utils.crypto import constant_time_compare
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework import status
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from core.errors import ApiError


class BillingSecretAuthentication(BaseAuthentication):
    """Refuses every request whose bearer token is not BILLING_EVENTS_SECRET."""

    def authenticate(self, request: Request) -> tuple[AnonymousUser, None]:
        secret = settings.BILLING_EVENTS_SECRET
        if not secret:
            raise ApiError(
                code="billing_events_disabled",
                message="BILLING_EVENTS_SECRET is not configured.",
                status_code=status.HTTP_403_FORBIDDEN,
            )
        if not constant_time_compare(request.headers.get("Authorization", ""), f"Bearer {secret}"):
            raise ApiError(
                code="not_authenticated",
                message="The bearer token is not BILLING_EVENTS_SECRET.",
                status_code=status.HTTP_401_UNAUTHORIZED,
            )
        return AnonymousUser(), None


class BillingSecretScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = "billing.authentication.BillingSecretAuthentication"
    name = "billingEventsSecret"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}
