from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from billing.access import require_entitlement
from catalogue.choices import PublicationStatus
from catalogue.models import Session
from comments import services
from comments.blocks import block_user, unblock_user
from comments.models import Comment, UserBlock
from comments.queries import get_comment_page, get_comments_for_viewer
from comments.serializers import (
    CommentPageQuerySerializer,
    CommentPageSerializer,
    CommentRequestSerializer,
    CommentSerializer,
    UserBlockRequestSerializer,
    UserBlockSerializer,
)
from core.serializers import validate_query_parameters, validate_request_body


class ThreadView(APIView):
    @extend_schema(
        operation_id="listComments",
        parameters=[OpenApiParameter("before", str, description="The previous `olderCursor`.")],
        responses=CommentPageSerializer,
    )
    def get(self, request: Request, pk: str) -> Response:
        """Returns the newest 30 comments, oldest first, without those of blocked authors."""
        query = validate_query_parameters(CommentPageQuerySerializer, request)
        if not Session.objects.filter(pk=pk).exclude(status=PublicationStatus.DRAFT).exists():
            raise Http404
        page = get_comment_page(viewer=get_request_user(request), session_id=pk, **query)
        return Response(CommentPageSerializer(page).data)

    @extend_schema(
        operation_id="createComment",
        request=CommentRequestSerializer,
        responses={200: CommentSerializer, 201: CommentSerializer},
    )
    def post(self, request: Request, pk: str) -> Response:
        """Posts a comment. A repeated `id` gets 200 and the comment that it created."""
        user = get_request_user(request)
        require_entitlement(user)
        if not Session.objects.filter(pk=pk, status=PublicationStatus.PUBLISHED).exists():
            raise Http404
        fields = validate_request_body(CommentRequestSerializer, request)
        comment, is_created = services.post_comment(author=user, session_id=pk, **fields)
        return Response(
            CommentSerializer(get_comments_for_viewer(user).get(pk=comment.pk)).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class CommentView(APIView):
    @extend_schema(operation_id="deleteComment", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        comment = get_object_or_404(Comment, public_id=pk)
        if comment.author_id != get_request_user(request).id:
            raise PermissionDenied("You can only delete your own comments.")
        services.delete_comment(comment=comment)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CommentReportView(APIView):
    @extend_schema(operation_id="reportComment", request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        comment = get_object_or_404(Comment, public_id=pk)
        services.report_comment(comment=comment, reporter=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CommentHideView(APIView):
    @extend_schema(operation_id="hideComment", request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        if not get_request_user(request).is_coach:
            raise PermissionDenied("Only a coach can hide a comment.")
        services.hide_comment(comment=get_object_or_404(Comment, public_id=pk))
        return Response(status=status.HTTP_204_NO_CONTENT)


class UserBlockListView(APIView):
    @extend_schema(operation_id="listUserBlocks", responses=UserBlockSerializer(many=True))
    def get(self, request: Request) -> Response:
        blocks = (
            UserBlock.objects.filter(user=get_request_user(request))
            .select_related("blocked_user__profile")
            .order_by("-pk")
        )
        return Response(UserBlockSerializer(blocks, many=True).data)

    @extend_schema(
        operation_id="createUserBlock",
        request=UserBlockRequestSerializer,
        responses={200: UserBlockSerializer, 201: UserBlockSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_request_body(UserBlockRequestSerializer, request)
        block, is_created = block_user(user=get_request_user(request), **fields)
        return Response(
            UserBlockSerializer(block).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class UserBlockView(APIView):
    @extend_schema(operation_id="deleteUserBlock", responses={204: None})
    def delete(self, request: Request, userId: UUID) -> Response:  # noqa: N803 (OpenAPI name)
        unblock_user(user=get_request_user(request), blocked_user_id=userId)
        return Response(status=status.HTTP_204_NO_CONTENT)
