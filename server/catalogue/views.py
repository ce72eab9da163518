from django.core.signing import BadSignature
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase, JsonResponse
from django.middleware.gzip import re_accepts_gzip
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.cache import get_conditional_response
from django.views.decorators.http import require_http_methods
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from billing.access import require_entitlement
from catalogue import playback
from catalogue.choices import PublicationStatus
from catalogue.models import Session
from catalogue.serializers import CatalogueSerializer, PlaybackSerializer, SessionDetailSerializer
from catalogue.snapshot import get_current_snapshot
from comments.queries import count_visible_comments
from core.error_views import handle_not_found
from core.files import send_private_file
from core.views import PublicAPIView

# A cast receiver is a web page on another origin.
VIDEO_CORS_HEADERS = {
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Allow-Methods": "GET, HEAD, OPTIONS",
    "Access-Control-Allow-Headers": "Accept-Encoding, Content-Type, Range",
}


class CatalogueView(PublicAPIView):
    @extend_schema(
        operation_id="getCatalogue",
        responses={
            200: CatalogueSerializer,
            304: OpenApiResponse(description="If-None-Match has the current ETag."),
        },
    )
    def get(self, request: Request) -> HttpResponseBase:
        """Every session but drafts, newest first, and the published programs."""
        snapshot = get_current_snapshot()
        headers = {"ETag": snapshot.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        content = snapshot.content
        if re_accepts_gzip.search(request.META.get("HTTP_ACCEPT_ENCODING", "")):
            content = snapshot.gzip_content
            headers["Content-Encoding"] = "gzip"
        response = HttpResponse(content, content_type="application/json", headers=headers)
        return get_conditional_response(request, etag=snapshot.etag, response=response) or response


class SessionDetailView(PublicAPIView):
    @extend_schema(operation_id="getSession", responses=SessionDetailSerializer)
    def get(self, request: Request, session_id: str) -> Response:
        sessions = Session.objects.exclude(status=PublicationStatus.DRAFT).select_related("coach")
        session = get_object_or_404(sessions, id=session_id)
        context = {"comment_count": count_visible_comments(session.id)}
        return Response(SessionDetailSerializer(session, context=context).data)


class PlaybackView(APIView):
    @extend_schema(operation_id="getPlayback", responses=PlaybackSerializer)
    def get(self, request: Request, session_id: str) -> Response:
        """A signed HLS URL of a published session. Answers 403 without an entitlement."""
        require_entitlement(get_request_user(request))
        session = get_object_or_404(Session, id=session_id, status=PublicationStatus.PUBLISHED)
        # The token's timestamp has whole seconds, and is not earlier than this one.
        expires_at = timezone.now().replace(microsecond=0) + playback.TOKEN_LIFETIME
        video_url = request.build_absolute_uri(playback.sign_video_path(session.playlist_path))
        serializer = PlaybackSerializer({"video_url": video_url, "expires_at": expires_at})
        return Response(serializer.data, headers={"Cache-Control": "no-store"})


@require_http_methods(["GET", "HEAD", "OPTIONS"])
def serve_video_file(request: HttpRequest, token: str, file_name: str) -> HttpResponseBase:
    """Serves a playlist or a segment with no database query: the token is the authorisation."""
    response = (
        HttpResponse(status=status.HTTP_204_NO_CONTENT)
        if request.method == "OPTIONS"
        else build_video_response(request, token, file_name)
    )
    for name, value in VIDEO_CORS_HEADERS.items():
        response[name] = value
    return response


def build_video_response(request: HttpRequest, token: str, file_name: str) -> HttpResponseBase:
    try:
        directory_name = playback.read_directory_name(token)
        return send_private_file(
            f"{playback.VIDEO_ROOT}/{directory_name}/{file_name}",
            content_type=playback.CONTENT_TYPES[file_name.rpartition(".")[2]],
            cache_control=f"private, max-age={playback.TOKEN_LIFETIME.total_seconds():.0f}",
        )
    except BadSignature:
        body = {"code": "video_token_invalid", "message": "This video link has expired."}
        return JsonResponse(body, status=status.HTTP_403_FORBIDDEN)
    except Http404 as error:
        return handle_not_found(request, error)
