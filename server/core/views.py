from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import CamelCaseSerializer


class PublicAPIView(APIView):
    """A view for anyone. It ignores the Authorization header, so a stale token causes no 401."""

    authentication_classes = []
    permission_classes = [AllowAny]


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class HealthView(PublicAPIView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 200 while PostgreSQL is reachable. The API serves requests without Redis."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
