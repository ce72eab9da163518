from uuid import UUID

from django.http import Http404, HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.files import send_private_file
from core.serializers import validate_query_parameters, validate_request_body
from progress.models import Photo
from progress.parsers import PhotoUploadParser
from progress.serializers import (
    PhotoImageQuerySerializer,
    PhotoSerializer,
    PhotoUploadRequestSerializer,
)
from progress.services import create_photo, delete_photo


class PhotoListView(APIView):
    parser_classes = [PhotoUploadParser]

    @extend_schema(operation_id="listPhotos", responses=PhotoSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the user's photos, latest date first."""
        photos = Photo.objects.filter(user=get_request_user(request)).order_by("-date", "-pk")
        return Response(PhotoSerializer(photos, many=True).data)

    @extend_schema(
        operation_id="createPhoto",
        request=PhotoUploadRequestSerializer,
        responses={200: PhotoSerializer, 201: PhotoSerializer},
    )
    def post(self, request: Request) -> Response:
        """Stores a photo. A repeated id gets 200, and the id of a deleted photo gets 410."""
        fields = validate_request_body(PhotoUploadRequestSerializer, request)
        photo, is_created = create_photo(user=get_request_user(request), **fields)
        return Response(
            PhotoSerializer(photo).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class PhotoView(APIView):
    @extend_schema(operation_id="deletePhoto", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        if not delete_photo(user=get_request_user(request), record_id=pk):
            raise Http404
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoImageView(APIView):
    @extend_schema(
        operation_id="getPhotoImage",
        parameters=[PhotoImageQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, pk: UUID) -> HttpResponseBase:
        query = validate_query_parameters(PhotoImageQuerySerializer, request)
        photo = get_object_or_404(Photo, user=get_request_user(request), record_id=pk)
        return send_private_file(
            photo.get_file_name(query["size"]),
            content_type="image/jpeg",
            cache_control="private, no-store",
        )
