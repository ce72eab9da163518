from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.serializers import validate_request_body
from sync.serializers import SyncRequestSerializer, SyncResponseSerializer
from sync.services import sync_records


class SyncView(APIView):
    @extend_schema(
        operation_id="syncRecords", request=SyncRequestSerializer, responses=SyncResponseSerializer
    )
    def post(self, request: Request) -> Response:
        """Stores up to 500 changes and returns the next page of records after `cursor`."""
        fields = validate_request_body(SyncRequestSerializer, request)
        result = sync_records(user=get_request_user(request), **fields)
        # A serializer is a reference cycle. Given `result` as its instance, it would keep the
        # page's rows in memory until the next full garbage collection.
        return Response(SyncResponseSerializer().to_representation(result))
