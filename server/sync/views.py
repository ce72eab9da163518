from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from sync.serializers import SyncRequestSerializer, SyncResponseSerializer
from sync.services import sync_records


class SyncView(APIView):
    @extend_schema(
        operation_id="syncRecords", request=SyncRequestSerializer, responses=SyncResponseSerializer
    )
    def post(self, request: Request) -> Response:
        """Stores up to 500 changes and returns the next page of records after `cursor`."""
        serializer = SyncRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        result = sync_records(user=get_request_user(request), **serializer.validated_data)
        return Response(SyncResponseSerializer(result).data)
